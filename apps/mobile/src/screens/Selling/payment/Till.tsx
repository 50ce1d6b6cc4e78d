import {
  actionObstacle,
  isBareCart,
  isSold,
  payableCents,
  shiftDay,
  sumOf,
  tenderObstacle,
  type Order,
} from '@direct-sales/domain';
import { Button, CheckboxRow, DateField, Notice, type MenuAction } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen, useDates } from '../../../components';
import { CartFooter } from '../../../components/cart';
import { counterpartOf, isUnstored } from '../../../components/order-words';
import { NotedPayments, useNotedPayments } from '../../../components/sales/NotedPayments';
import { useAppDispatch, useIsOffline, useRead, useUser } from '../../../store';
import { tenderUsed } from '../../../store/till';
import { PayCodes } from '../../WaysToPay/components/PayCodes';
import { MarkOrderReady } from '../till/MarkOrderReady';
import { NotePayment } from '../till/NotePayment';
import { Balance } from './Balance';
import { handOverLines } from './hand-over';
import { Paid } from './Paid';
import { PaymentList } from './PaymentList';
import { PaymentNotices } from './PaymentNotices';
import { Tenders } from './Tenders';
import { useExits } from './use-exits';
import { useFinishLater } from './use-finish-later';
import { usePayments, type Tendered } from './use-payments';

/** Takes payment for one order, tender by tender, until it is paid. */
export function Till({ order }: { order: Order }): ReactElement {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const user = useUser();
  const noted = useNotedPayments(order.id).filter(({ state }) => state === 'ready');
  const merchant = useRead('getMerchant').data;
  const payments = usePayments(order);
  const exits = useExits(order);
  const [handsOver, setHandsOver] = useState(true);
  const [dropshipOrder, setDropshipOrder] = useState<Order>();
  /** The day of her outside payments, once she has asked to set it. */
  const [receivedOn, setReceivedOn] = useState<string>();
  const dates = useDates();
  const offersHandOver = order.handOver && handOverLines(order).length > 0;
  const later = useFinishLater(order, offersHandOver && handsOver, exits.done);

  const name = isUnstored(order) ? 'New sale' : `Order #${order.number}`;
  const frame = { title: 'Payment', subtitle: `${name} · ${counterpartOf(order)}`, onBack: exits.back };
  const changeCents = payments.taken?.changeCents ?? 0;
  if (isSold(order))
    return <Paid {...{ order, frame, changeCents, dropshipOrder, exits }} refused={payments.failure?.tendered.input} />;

  const obstacle = actionObstacle(order, 'pay');
  const blocked = offline || payments.sending !== undefined;
  // What she has noted holds its part of the balance, as a pending payment does.
  const notedCents = sumOf(noted, ({ request }) => request.body.amountCents);
  const unnoted = { ...order, balanceCents: Math.max(0, order.balanceCents - notedCents) };
  const isPayable = !obstacle && payableCents(unnoted) > 0;
  const isAllNoted = notedCents > 0 && !isPayable;
  const notes = offline && !payments.sending && !isBareCart(order) && !tenderObstacle(order, 'cash', user);
  const earlier = receivedOn && receivedOn < dates.today() ? dates.at(receivedOn, '12:00') : undefined;
  function take({ input, ...rest }: Tendered): void {
    const movesMoney = input.method === 'payLater' || (input.method === 'card' && merchant?.gatewayConnected);
    const receivedAt = movesMoney ? undefined : earlier;
    if (order.kind === 'customer' && input.amountCents > 0) dispatch(tenderUsed(input));
    payments.take({ ...rest, input: { ...input, receivedAt, deliver: offersHandOver && handsOver } });
  }
  const confirmFree = {
    label: 'Confirm the order',
    disabled: offline,
    loading: Boolean(payments.sending),
    onPress: () => take({ input: { method: 'other', label: 'No charge', amountCents: 0 } }),
  };
  const menu: MenuAction[] = [
    {
      label: 'Open the order',
      icon: 'clipboard-text-outline',
      disabledReason: isUnstored(order) ? 'It is still being saved.' : null,
      onPress: exits.openOrder,
    },
    ...(exits.edit ? [{ label: 'Change the order', icon: 'pencil-outline', onPress: exits.edit } as const] : []),
    {
      label: 'Paid on an earlier day',
      icon: 'calendar-arrow-left',
      onPress: () => setReceivedOn(shiftDay(dates.today(), -1)),
    },
  ];

  return (
    <Screen
      {...frame}
      menu={menu}
      toolbar={<Balance order={unnoted} notedCents={notedCents} />}
      footer={<CartFooter totals={order} action={order.balanceCents === 0 && !obstacle ? confirmFree : undefined} />}
    >
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <PaymentNotices
        {...{ order, payments, changeCents, dropshipOrder }}
        waitsForSignal={offline && !notes}
        onEdit={exits.edit}
        testPaymentsUrl={merchant?.testPaymentsUrl}
      />
      {offline && <MarkOrderReady order={order} onSold={exits.done} />}
      {order.payments.length > 0 && <PaymentList payments={order.payments} />}
      <NotedPayments orderId={order.id} />
      {receivedOn && !obstacle && (
        <DateField
          label="Paid on"
          hint="For cash, checks and other payments that you record here."
          max={dates.today()}
          value={receivedOn}
          onChange={setReceivedOn}
          onClear={() => setReceivedOn(undefined)}
        />
      )}
      {offersHandOver && !obstacle && !isAllNoted && (
        <CheckboxRow
          label="Hand over now"
          hint="Marks the items from your inventory as delivered once it is paid."
          value={handsOver}
          onChange={setHandsOver}
        />
      )}
      {isPayable && notes && <NotePayment order={unnoted} earlier={earlier} deliver={offersHandOver && handsOver} />}
      {isPayable && !notes && (
        <Tenders
          // An amount that she began to enter was for the total that she saw.
          key={order.totalCents}
          {...{ merchant, blocked }}
          order={unnoted}
          shares={payments.taken?.sharesLeft || 1}
          onTake={take}
          onSplitOff={setDropshipOrder}
        />
      )}
      {!obstacle && <PayCodes order={unnoted} disabled={blocked} onRecord={(input) => take({ input })} />}
      {isAllNoted ? (
        <Button label="Done" onPress={exits.done} />
      ) : (
        <Button label="Finish later" variant="text" loading={later.busy} onPress={later.finish} />
      )}
    </Screen>
  );
}
