import { ChatClient, type ChatState } from '@direct-sales/api-client';
import { useCallback, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import { useIsOffline } from '../connection/hooks';
import { selectSession } from '../session/selectors';
import type { RootState } from '../root-reducer';

/** Each session has a store of its own, and so a socket of its own. */
const clients = new WeakMap<object, ChatClient>();

/** The session's socket, which `LiveConnection` opens and closes. */
export function useChat(): ChatClient {
  const store = useStore<RootState>();
  let client = clients.get(store);
  if (!client) {
    const { serverUrl, token } = selectSession(store.getState());
    clients.set(store, (client = new ChatClient(serverUrl, token)));
  }
  return client;
}

/** A socket can take a while to notice a dead network, so a call that went unanswered counts as well. */
export function useChatState(): ChatState {
  const chat = useChat();
  const subscribe = useCallback((changed: () => void) => chat.on('state', changed), [chat]);
  const state = useSyncExternalStore(subscribe, () => chat.state);
  return useIsOffline() ? 'reconnecting' : state;
}
