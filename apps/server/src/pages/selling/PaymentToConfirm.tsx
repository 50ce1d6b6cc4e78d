import { formatMoney, isGivenUp, type Payment } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { OrderVisit } from './order-visit';

export function paymentToConfirm({ order }: OrderVisit): Payment | undefined {
  return isGivenUp(order) ? undefined : order.payments.find(({ nextStepUrl }) => nextStepUrl);
}

/** A charge that waits for the customer herself, with the way on and the way out. */
export function PaymentToConfirm(visit: OrderVisit): JSX.Element | null {
  const payment = paymentToConfirm(visit);
  if (!payment) return null;
  return (
    <form method="post">
      <p class="card">
        Your payment of {formatMoney(payment.amountCents)} waits for you to confirm it. If you just did, reload this
        page.
      </p>
      <a class="button" href={payment.nextStepUrl}>
        Confirm the payment
      </a>
      <button name="cancel" value={payment.id} class="outlined">
        Cancel it and pay another way
      </button>
    </form>
  );
}
