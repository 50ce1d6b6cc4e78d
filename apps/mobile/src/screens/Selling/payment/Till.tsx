import { actionObstacle, isSold, payableCents, type Order } from '@direct-sales/domain';
import { Button, CheckboxRow, Notice, type MenuAction } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components';
import { CartFooter } from '../../../components/cart';
import { counterpartOf } from '../../../components/order-words';
import { useIsOffline, useRead } from '../../../store';
import { PayCodes } from '../../WaysToPay/components/PayCodes';
import { Balance } from './Balance';
import { handOverLines } from './hand-over';
import { Paid } from './Paid';
import { PaymentList } from './PaymentList';
import { PaymentNotices } from './PaymentNotices';
import { Tenders } from './Tenders';
import { useExits } from './use-exits';
import { usePayments, type Tendered } from './use-payments';

/** Takes payment for one order, tender by tender, until it is paid. */
export function Till({ order }: { order: Order }): ReactElement {
  const offline = useIsOffline();
  const merchant = useRead('getMerchant').data;
  const payments = usePayments(order);
  const exits = useExits(order);
  const [handsOver, setHandsOver] = useState(true);
  const [dropshipOrder, setDropshipOrder] = useState<Order>();

  const frame = { title: 'Payment', subtitle: `Order #${order.number} · ${counterpartOf(order)}`, onBack: exits.back };
  const changeCents = payments.taken?.changeCents ?? 0;
  if (isSold(order)) return <Paid {...{ order, frame, changeCents, dropshipOrder, exits }} />;

  const obstacle = actionObstacle(order, 'pay');
  const offersHandOver = order.handOver && handOverLines(order).length > 0;
  const blocked = offline || payments.sending !== undefined;
  const take = ({ input, ...rest }: Tendered): void =>
    payments.take({ ...rest, input: { ...input, deliver: offersHandOver && handsOver } });
  const confirmFree = {
    label: 'Confirm the order',
    disabled: offline,
    loading: Boolean(payments.sending),
    onPress: () => take({ input: { method: 'other', label: 'No charge', amountCents: 0 } }),
  };
  const menu: MenuAction[] = [
    { label: 'Open the order', icon: 'clipboard-text-outline', onPress: exits.openOrder },
    ...(exits.edit ? [{ label: 'Change the order', icon: 'pencil-outline', onPress: exits.edit } as const] : []),
  ];

  return (
    <Screen
      {...frame}
      menu={menu}
      toolbar={<Balance order={order} />}
      footer={<CartFooter totals={order} action={order.totalCents === 0 && !obstacle ? confirmFree : undefined} />}
    >
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <PaymentNotices
        {...{ order, payments, changeCents, dropshipOrder }}
        onEdit={exits.edit}
        testPaymentsUrl={merchant?.testPaymentsUrl}
      />
      {order.payments.length > 0 && <PaymentList payments={order.payments} />}
      {offersHandOver && !obstacle && (
        <CheckboxRow
          label="Hand over now"
          hint="Marks the items from your inventory as delivered once it is paid."
          value={handsOver}
          onChange={setHandsOver}
        />
      )}
      {!obstacle && payableCents(order) > 0 && (
        <Tenders
          {...{ order, merchant, blocked }}
          shares={payments.taken?.sharesLeft || 1}
          onTake={take}
          onSplitOff={setDropshipOrder}
        />
      )}
      {!obstacle && <PayCodes order={order} disabled={blocked} onRecord={(input) => take({ input })} />}
      <Button label="Finish later" variant="text" onPress={exits.done} />
    </Screen>
  );
}
