import { ApiError } from '@direct-sales/api-client';
import { useEffect, useRef, useState } from 'react';
import { useShowError } from '../../components';
import { randomId } from '../../device/random-id';
import { useChat, useChatState } from '../../store/chat/hooks';

interface Sender {
  send: (content: string) => void;
  busy: boolean;
  /** Chat is not connected. */
  blocked: boolean;
}

/**
 * Sends something that must arrive exactly once. Until its outcome is known it keeps its client id, and goes again
 * after a reconnect or a second tap.
 */
export function useSendOnce(deliver: (content: string, clientId: string) => Promise<unknown>): Sender {
  const chat = useChat();
  const showError = useShowError();
  const blocked = useChatState() !== 'connected';
  const unsettled = useRef<{ content: string; clientId: string; underWay: boolean }>(null);
  const [busy, setBusy] = useState(false);

  async function send(content: string): Promise<void> {
    const earlier = unsettled.current;
    if (earlier?.underWay || blocked) return;
    const attempt = { content, clientId: earlier?.content === content ? earlier.clientId : randomId(), underWay: true };
    unsettled.current = attempt;
    setBusy(true);
    try {
      await deliver(content, attempt.clientId);
      unsettled.current = null;
    } catch (error) {
      unsettled.current = error instanceof ApiError && error.isRefusal ? null : { ...attempt, underWay: false };
      // A dropped connection has its own notice, and the reconnect sends this again.
      if (chat.state === 'connected') showError(error);
    }
    setBusy(false);
  }

  const latestSend = useRef(send);
  useEffect(() => {
    latestSend.current = send;
  });
  useEffect(() => {
    if (!blocked && unsettled.current) void latestSend.current(unsettled.current.content);
  }, [blocked]);

  return { send: (content) => void send(content), busy, blocked };
}
