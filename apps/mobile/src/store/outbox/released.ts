import AsyncStorage from '@react-native-async-storage/async-storage';
import { getStoredState, type PersistConfig } from 'redux-persist';
import { accountKey } from '../account-keys';
import { countEntry } from '../counts/entry';
import type { Count } from '../counts/slice';
import { draftEntryOptions } from '../drafts/sent';
import { newEntry } from './entries';
import type { Entry, Outbox } from './stored';

interface ReleasedCounts {
  waiting?: Count[];
  replies?: (Count & { refused: boolean; message: string })[];
}

interface ReleasedDrafts {
  byId?: Record<string, { id: string; firstTry?: { key: string; body: unknown } }>;
}

async function read<Stored>(accountId: string, name: string): Promise<Stored | undefined> {
  const config = { key: accountKey(accountId, name), keyPrefix: '', storage: AsyncStorage } as PersistConfig<Stored>;
  return (await getStoredState(config).catch(() => undefined)) as Stored | undefined;
}

/** What 0.1.0 kept with the counts and the drafts, as the outbox's first state. Their migrations then let go of it. */
export async function releasedOutbox(accountId: string): Promise<Outbox> {
  const { waiting = [], replies = [] } = (await read<ReleasedCounts>(accountId, 'countQueue')) ?? {};
  const { byId = {} } = (await read<ReleasedDrafts>(accountId, 'drafts')) ?? {};
  const answered = replies.map(({ refused, message, ...count }): Entry => {
    const problem = { status: 409, code: 'refused', message };
    return {
      ...countEntry(count),
      ...(refused ? { state: 'refused', problem } : { state: 'sent', answer: { notice: message } }),
    };
  });
  const orders = Object.values(byId).flatMap(({ id, firstTry }) =>
    firstTry ? newEntry('createOrder', { body: firstTry.body }, { ...draftEntryOptions(id), key: firstTry.key }) : [],
  );
  return { entries: [...answered, ...waiting.map(countEntry), ...orders] };
}
