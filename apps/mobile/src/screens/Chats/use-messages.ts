import type { ChatMessage, Conversation } from '@direct-sales/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { usePages, type Pages } from '../../store';
import { useChat, useChatState } from '../../store/chat/hooks';

function watchAppState(changed: () => void): () => void {
  const subscription = AppState.addEventListener('change', changed);
  return () => subscription.remove();
}

/** A conversation's messages, oldest first. While she looks at them, they are marked as read. */
export function useMessages({ id: conversationId, unread }: Conversation): Pages<ChatMessage> {
  const chat = useChat();
  const pages = usePages('listChatMessages', { params: { id: conversationId } });
  const [arrived, setArrived] = useState<ChatMessage[]>([]);

  useEffect(
    () =>
      chat.on('message', (message) => {
        if (message.conversationId === conversationId) setArrived((earlier) => [...earlier, message]);
      }),
    [chat, conversationId],
  );

  const stored = pages.data;
  const data = useMemo(() => {
    if (!stored) return undefined;
    const newest = stored[0]?.seq ?? 0;
    return [...stored, ...arrived.filter(({ seq }) => seq > newest)].sort((a, b) => a.seq - b.seq);
  }, [stored, arrived]);

  const inFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const looking = useIsFocused() && inFront;
  const connected = useChatState() === 'connected';
  const seq = data?.at(-1)?.seq;
  useEffect(() => {
    // If this fails they stay unread, and the reconnect tries again.
    if (looking && connected && unread > 0 && seq) chat.send('read', { conversationId, seq }).catch(() => undefined);
  }, [chat, conversationId, looking, connected, unread, seq]);

  return { ...pages, data };
}
