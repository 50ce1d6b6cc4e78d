import { fateOf, formatMoney, type Order } from '@direct-sales/domain';
import { Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { LapsedCoupons } from '../../../components/cart';
import { isUnstored } from '../../../components/order-words';
import { PendingPayment } from './PendingPayment';
import { ShortageNotice } from './ShortageNotice';
import type { Payments } from './use-payments';

interface Props {
  order: Order;
  payments: Payments;
  changeCents: number;
  dropshipOrder: Order | undefined;
  testPaymentsUrl: string | null | undefined;
  waitsForSignal: boolean;
  onEdit: (() => void) | undefined;
}

/** What has just happened to the payment, and what she can do about it. */
export function PaymentNotices(props: Props): ReactElement {
  const { order, payments, changeCents, dropshipOrder, testPaymentsUrl } = props;
  const { sending, failure } = payments;
  const isShort = failure?.code === 'outOfStock';
  const latest = order.payments.at(-1);
  const [cartCents] = useState(isUnstored(order) ? order.totalCents : undefined);
  // Only as it was first stored: a later change to the total is her own doing.
  const isRepriced = cartCents !== undefined && cartCents !== order.totalCents && order.revision === 1;

  return (
    <>
      {props.waitsForSignal && !sending && (
        <Notice
          tone="warning"
          icon="wifi-off"
          message="Payment needs a connection. The order is kept, and can be paid when you are back online."
        />
      )}
      {sending && (!sending.inDoubt || isUnstored(order)) && (
        <Notice icon="timer-sand" title="Taking the payment" message={sending.title} />
      )}
      {failure && !isShort && <Notice tone="danger" title="Nothing was taken" message={failure.message} />}
      {isRepriced && !latest && !failure && (
        <Notice
          tone="warning"
          title={`The total is now ${formatMoney(order.totalCents)}`}
          message={`The cart showed ${formatMoney(cartCents)}, but a price, coupon or rate has changed.`}
        />
      )}
      {!sending && (
        <ShortageNotice
          order={order}
          refusal={isShort ? failure.message : undefined}
          onCovered={() => isShort && payments.retry()}
          onEdit={props.onEdit}
        />
      )}
      <LapsedCoupons order={order} />
      {latest?.status === 'failed' && !sending && !failure && (
        <Notice
          tone="danger"
          title={`${formatMoney(latest.amountCents)} was ${fateOf(latest)}`}
          message={`${latest.failure ?? ''} Nothing was charged. Try another way to pay.`.trim()}
        />
      )}
      {changeCents > 0 && (
        <Notice tone="success" title={`Give ${formatMoney(changeCents)} change`} message="That share is paid." />
      )}
      {order.payments
        .filter(({ status }) => status === 'pending')
        .map((payment) => (
          <PendingPayment key={payment.id} payment={payment} testPaymentsUrl={testPaymentsUrl} />
        ))}
      {dropshipOrder && (
        <Notice
          message={`The dropship items are now order #${dropshipOrder.number}, ${formatMoney(dropshipOrder.totalCents)}. It comes next.`}
        />
      )}
    </>
  );
}
