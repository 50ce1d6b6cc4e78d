import { Notice, useConfirm } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { entriesDropped, useAppDispatch, useAppSelector } from '../store';
import { MARKS_GROUP, noticeOf } from '../store/outbox/entries';
import type { Entry } from '../store/outbox/stored';

/** A first try that is on its way needs no word. */
const needsWord = ({ group, state, problem }: Entry): boolean =>
  group ? group === MARKS_GROUP && state === 'refused' : state !== 'waiting' || problem !== undefined;

/** The oldest write that has no answer yet, or whose answer came after she had left its screen. */
export function OutboxNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const entry = useAppSelector(({ outbox }) => outbox.entries.find(needsWord));
  const more = useAppSelector(({ outbox }) => outbox.entries.filter(needsWord).length - 1);
  if (!entry) return null;

  const { key, title, state, problem } = entry;
  const drop = (): void => void dispatch(entriesDropped([key]));
  const andMore = (message: string): string => (more > 0 ? `${message} ${more} more after this.` : message);
  async function giveUp(): Promise<void> {
    const message = 'It may have been saved already. Look before you enter it again.';
    if (await confirm({ title: 'Stop sending this?', message, confirmLabel: 'Stop sending', destructive: true }))
      drop();
  }

  if (state !== 'waiting') {
    const refused = state === 'refused';
    return (
      <Notice
        banner
        tone={refused ? 'danger' : 'info'}
        title={`${refused ? 'Not saved' : 'Sent'}: ${title}`}
        message={andMore(noticeOf(entry) ?? 'It was saved.')}
        onDismiss={drop}
      />
    );
  }
  const serverFailed = (problem?.status ?? 0) >= 500;
  return (
    <Notice
      banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${serverFailed ? 'The server failed' : 'No answer yet'}: ${title}`}
      message={andMore('Your phone keeps sending it, and it counts once. Do not enter it again.')}
      action={serverFailed ? { label: 'Stop', onPress: () => void giveUp() } : undefined}
    />
  );
}
