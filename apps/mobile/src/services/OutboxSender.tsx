import { useToast } from '@direct-sales/ui-kit';
import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector, useIsOffline } from '../store';
import { useChatState } from '../store/chat/hooks';
import { noticeOf } from '../store/outbox/entries';
import { sendWaiting } from '../store/outbox/sending';

const RETRY_MS = 5000;

/** Sends what waits in the outbox whenever there is a connection, and tells her when a count needs a look. */
export function OutboxSender(): null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const chatting = useChatState() === 'connected';
  const replies = useAppSelector(
    ({ outbox }) => outbox.entries.filter((entry) => entry.group === 'counts' && noticeOf(entry)).length,
  );
  const repliesSeen = useRef(0);

  useEffect(() => {
    if (offline) return;
    const send = (): void => void dispatch(sendWaiting());
    send();
    const timer = setInterval(send, RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, offline, chatting]);

  useEffect(() => {
    if (replies > repliesSeen.current) toast('A count needs your attention. See Inventory.', { tone: 'danger' });
    repliesSeen.current = replies;
  }, [toast, replies]);

  return null;
}
