import { formatMoney, type Refund } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { OrderVisit } from './order-visit';
import { OrderSummary, Problem } from './parts';

export function Refunds({ books, order }: OrderVisit): JSX.Element {
  const fates: Record<Refund['status'], string> = {
    pending: 'is on its way to you',
    due: `is due to you from ${books.account.settings.displayName}`,
    succeeded: 'was sent to you',
  };
  return (
    <>
      {order.refunds.map(({ amountCents, status, unasked }) => (
        <p class="card">
          {unasked === 'dispute'
            ? `Your bank took back ${formatMoney(amountCents)} in a dispute.`
            : `A refund of ${formatMoney(amountCents)} ${fates[status]}.`}
        </p>
      ))}
    </>
  );
}

/** An order that takes no payment just now, and why. */
export function ClosedOrder({ books, order, stage }: OrderVisit): JSX.Element {
  const seller = books.account.settings.displayName;
  const noun = order.invoiceId ? 'invoice' : 'order';
  if (stage === 'ended') {
    const fate = order.invoiceId ? 'is void' : order.status === 'cancelled' ? 'was cancelled' : 'is closed';
    return (
      <Problem message={`This ${noun} ${fate}, so there is nothing to pay. Ask ${seller} if you have a question.`} />
    );
  }
  if (stage === 'empty') return <p class="card">This cart is empty. Ask {seller} to add what you would like.</p>;
  return (
    <>
      {stage === 'paid' && <p class="card success">This {noun} is paid. Thank you!</p>}
      {stage === 'unsent' && <p class="card">This invoice is a draft. You can pay it once {seller} sends it.</p>}
      {stage === 'pending' && !order.payments.some(({ nextStepUrl }) => nextStepUrl) && (
        <p class="card">Your payment is being processed, so do not pay again. Reload this page to see the outcome.</p>
      )}
      <OrderSummary order={order} />
    </>
  );
}
