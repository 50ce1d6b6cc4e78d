import { useToast } from '@direct-sales/ui-kit';
import { useEffect, useRef } from 'react';
import { useAppDispatch, useAppSelector, useIsOffline } from '../store';
import { sendWaitingCounts } from '../store/count-queue/thunks';

const RETRY_MS = 5000;

/** Sends the queued counts whenever there are any and a connection, and tells her when one needs a look. */
export function CountQueueSync(): null {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const newest = useAppSelector(({ countQueue }) => countQueue.waiting.at(-1)?.key);
  const replies = useAppSelector(({ countQueue }) => countQueue.replies.length);
  const sending = useRef(false);
  const repliesSeen = useRef(0);

  useEffect(() => {
    if (offline || !newest) return;
    function send(): void {
      if (sending.current) return;
      sending.current = true;
      void dispatch(sendWaitingCounts()).finally(() => (sending.current = false));
    }
    send();
    const timer = setInterval(send, RETRY_MS);
    return () => clearInterval(timer);
  }, [dispatch, offline, newest]);

  useEffect(() => {
    if (replies > repliesSeen.current) toast('A count needs your attention. See Inventory.', { tone: 'danger' });
    repliesSeen.current = replies;
  }, [toast, replies]);

  return null;
}
