import { useEffect } from 'react';
import { AppState } from 'react-native';
import { markStale, useAppDispatch, useIsOffline } from '../store';
import { useChat } from '../store/chat/hooks';
import { usePush } from './use-push';

const CONVERSATIONS = ['listConversations', 'getConversation'] as const;

/** Holds the socket for chat and notifications, and makes stale whatever its events have changed. */
export function LiveConnection(): null {
  const chat = useChat();
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  usePush();

  useEffect(() => {
    let wasAway = false;
    const stops = [
      chat.on('state', (state) => {
        if (state === 'reconnecting') wasAway = true;
        // Whatever was sent meanwhile is lost. A refused token shows at the next read, which leads to Sign in.
        else dispatch(markStale(wasAway || state === 'refused' ? undefined : [...CONVERSATIONS, 'listChatMessages']));
      }),
      chat.on('message', () => dispatch(markStale([...CONVERSATIONS, 'listChatMessages']))),
      chat.on('unread', () => dispatch(markStale([...CONVERSATIONS, 'getHome', 'listNotifications']))),
      chat.on('cart', () => dispatch(markStale())),
      chat.on('notification', ({ kind }) =>
        dispatch(markStale(kind === 'chatMessage' ? ['getHome', 'listNotifications'] : undefined)),
      ),
    ];
    return () => {
      for (const stop of stops) stop();
      chat.close();
    };
  }, [chat, dispatch]);

  // The back-off is cut short when the server answers again, and when she comes back to the app.
  useEffect(() => {
    if (offline) return;
    chat.open();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && chat.open());
    return () => subscription.remove();
  }, [chat, offline]);

  return null;
}
