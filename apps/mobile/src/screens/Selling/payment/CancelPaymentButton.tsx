import { formatMoney, type Order, type Payment } from '@direct-sales/domain';
import { Button, useConfirm, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { putRead, useAppDispatch, useWrite } from '../../../store';

/** Stops waiting for a pending payment. */
export function CancelPaymentButton({ payment }: { payment: Payment }): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const cancelling = useWrite('cancelPayment');

  function showOutcome(order: Order): void {
    dispatch(putRead('getOrder', { params: { id: order.id } }, order));
    const wentThrough = order.payments.some(({ id, status }) => id === payment.id && status === 'succeeded');
    toast(wentThrough ? 'It had already gone through' : 'Payment cancelled');
  }

  async function askAndCancel(): Promise<void> {
    const agreed = await confirm({
      title: `Cancel the ${formatMoney(payment.amountCents)} payment?`,
      message: 'If the bank sends the money after all, it goes straight back to the payer.',
      confirmLabel: 'Cancel payment',
      cancelLabel: 'Keep waiting',
      destructive: true,
    });
    if (agreed) cancelling.run({ params: { id: payment.orderId, paymentId: payment.id } }, showOutcome);
  }

  return (
    <Button
      compact
      destructive
      variant="text"
      label="Cancel this payment"
      loading={cancelling.busy}
      onPress={() => void askAndCancel()}
    />
  );
}
