import type { ChatClient, ChatState } from '@direct-sales/api-client';
import type { EventInput } from '@direct-sales/contract';
import { useCallback, useSyncExternalStore } from 'react';
import { useIsOffline } from '../connection/hooks';
import { useAppDispatch, useAppSelector, useServices } from '../hooks';
import { newEntry, type ChatEvent } from '../outbox/entries';
import { useSendEntry } from '../outbox/hooks';
import type { RootState } from '../root-reducer';
import { useShowError } from '../use-show-error';

/** The session's socket, which `LiveConnection` opens and closes. */
export function useChat(): ChatClient {
  const { chat } = useServices();
  if (!chat) throw new Error('Nobody is signed in.');
  return chat;
}

/** A socket can take a while to notice a dead network, so a call that went unanswered counts as well. */
export function useChatState(): ChatState {
  const chat = useChat();
  const subscribe = useCallback((changed: () => void) => chat.on('state', changed), [chat]);
  const state = useSyncExternalStore(subscribe, () => chat.state);
  return useIsOffline() ? 'reconnecting' : state;
}

interface ChatWrite<Name extends ChatEvent> {
  run: (content: Omit<EventInput<Name>, 'conversationId' | 'clientId'>, onDone: () => void) => void;
  busy: boolean;
  /** Chat is not connected. */
  blocked: boolean;
}

/** Sends into a conversation through the outbox, one at a time. */
export function useChatWrite<Name extends ChatEvent>(name: Name, conversationId: string): ChatWrite<Name> {
  const dispatch = useAppDispatch();
  const sendEntry = useSendEntry();
  const showError = useShowError();
  const blocked = useChatState() !== 'connected';
  const subject = `${name}/${conversationId}`;
  const isBusy = ({ outbox }: RootState): boolean =>
    outbox.entries.some((entry) => entry.subject === subject && entry.state === 'waiting');

  const run: ChatWrite<Name>['run'] = (content, onDone) => {
    if (blocked || dispatch((_, getState) => isBusy(getState()))) return;
    sendEntry(newEntry(name, { body: { ...content, conversationId } }, { subject })).then(onDone, showError);
  };
  return { run, busy: useAppSelector(isBusy), blocked };
}
