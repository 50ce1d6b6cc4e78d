import { ApiError } from '@direct-sales/api-client';
import type { PaymentInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { randomId } from '../../../device/random-id';
import { markStale, messageOf, putRead, useAppDispatch, useIsOffline, useWrite } from '../../../store';

/** One tender, and what follows from it if it is taken. */
export interface Tendered {
  input: PaymentInput;
  changeCents?: number;
  /** Of an even split, the shares that are left after this one. */
  sharesLeft?: number;
}

interface Attempt extends Tendered {
  idempotencyKey: string;
}

export interface Failure {
  attempt: Attempt;
  code: string;
  message: string;
  /** No refusal came back, so the payment may have been taken. */
  inDoubt: boolean;
}

export interface Payments {
  take: (tendered: Tendered) => void;
  /** Sends the failed tender again. One in doubt keeps its key, so it counts once whether or not it had arrived. */
  retry: () => void;
  /** The tender that is on its way. */
  sending: Tendered | undefined;
  failure: Failure | undefined;
  /** The latest tender that was taken on this screen. */
  taken: Tendered | undefined;
}

/** Takes an order's tenders, one at a time, each against the total that she saw. */
export function usePayments(order: Order): Payments {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const payOrder = useWrite('payOrder');
  const [sending, setSending] = useState<Tendered>();
  const [failure, setFailure] = useState<Failure>();
  const [taken, setTaken] = useState<Tendered>();
  const isSending = useRef(false);
  const params = { id: order.id };

  async function send(attempt: Attempt, wasInDoubt: boolean): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setSending(attempt);
    setFailure(undefined);
    setTaken((previous) => previous && { ...previous, changeCents: 0 });
    try {
      const { idempotencyKey, input } = attempt;
      const answer = await payOrder.send({ params, body: input }, { idempotencyKey });
      // A repeated request gets its first answer again, which the order may have moved on from.
      if (!wasInDoubt || answer.order.revision > order.revision) {
        dispatch(putRead('getOrder', { params }, answer.order));
      }
      if (answer.payment.status !== 'failed') setTaken(attempt);
    } catch (error) {
      const refusal = error instanceof ApiError && error.isRefusal ? error : null;
      const inDoubt = !refusal && (wasInDoubt || !offline);
      setFailure({ attempt, code: refusal?.code ?? 'noAnswer', message: messageOf(error), inDoubt });
      dispatch(markStale());
    } finally {
      isSending.current = false;
      setSending(undefined);
    }
  }

  function take({ input, ...rest }: Tendered): void {
    const attempt = { ...rest, input: { ...input, expectedTotalCents: order.totalCents }, idempotencyKey: randomId() };
    void send(attempt, false);
  }

  function retry(): void {
    if (failure?.inDoubt) void send(failure.attempt, true);
    else if (failure) take(failure.attempt);
  }

  const settleDoubt = useEffectEvent(() => failure?.inDoubt && retry());
  useEffect(() => {
    if (!offline) settleDoubt();
  }, [offline]);

  return { take, retry, sending, failure, taken };
}
