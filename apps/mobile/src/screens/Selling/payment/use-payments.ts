import { ApiError } from '@direct-sales/api-client';
import type { PaymentInput } from '@direct-sales/contract';
import { describeTender, formatMoney, type Order } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useState } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { messageOf, useOutbox, useWrite } from '../../../store';
import { isLeftToOutbox } from '../../../store/use-show-error';

/** One tender, and what follows from it if it is taken. */
export interface Tendered {
  input: PaymentInput;
  changeCents?: number;
  /** Of an even split, the shares that are left after this one. */
  sharesLeft?: number;
}

interface Failure {
  tendered: Tendered;
  code: string;
  message: string;
}

export interface Payments {
  take: (tendered: Tendered) => void;
  /** Takes the refused tender after all. */
  retry: () => void;
  /** The tender that is in the outbox, also from an earlier visit. One in doubt may have been taken. */
  sending: { title: string; inDoubt: boolean } | undefined;
  /** Nothing was taken. */
  failure: Failure | undefined;
  /** The latest tender that was taken on this screen. */
  taken: Tendered | undefined;
}

/** Takes an order's tenders, one at a time, each against the total that she saw. */
export function usePayments(order: Order): Payments {
  const navigation = useAppNavigation();
  const toast = useToast();
  const payOrder = useWrite('payOrder');
  const entry = useOutbox('payOrder').find(
    ({ request, state }) => request.params.id === order.id && state === 'waiting',
  );
  const [failure, setFailure] = useState<Failure>();
  const [taken, setTaken] = useState<Tendered>();
  const params = { id: order.id };

  function take(tendered: Tendered): void {
    if (entry) return;
    setFailure(undefined);
    setTaken((previous) => previous && { ...previous, changeCents: 0 });
    const body = { ...tendered.input, expectedTotalCents: order.totalCents };
    const title = `${describeTender(body)}, ${formatMoney(body.amountCents)}`;
    payOrder.send({ params, body }, { title }).then(
      (answer) => {
        if (answer.payment.status !== 'failed') setTaken(tendered);
      },
      (error: unknown) => {
        const code = error instanceof ApiError ? error.code : 'unknown';
        if (code === 'givenUp' || isLeftToOutbox(error)) return;
        setFailure({ tendered, code, message: messageOf(error) });
        if (!navigation.isFocused()) toast(`Not recorded: ${title}. ${messageOf(error)}`, { tone: 'danger' });
      },
    );
  }

  return {
    take,
    retry: () => failure && take(failure.tendered),
    sending: entry && { title: entry.title, inDoubt: entry.problem !== undefined },
    failure,
    taken,
  };
}
