import { formatMoney, isRequest, type Order, type OrderLine, type OrderStatus } from '@direct-sales/domain';
import { ListRow, type BadgeProps, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../navigation/hooks';
import { putRead, useAppDispatch } from '../store';
import { counterpartOf, standingOf } from './order-words';
import { unitsByProduct } from './units-by-product';

export const ORDER_STATUS_TONES: Record<OrderStatus, Tone> = {
  draft: 'neutral',
  awaitingPayment: 'warning',
  paid: 'info',
  fulfilling: 'info',
  completed: 'success',
  cancelled: 'danger',
};

export function toneOf({ status, writtenOffAt }: Order): Tone {
  return writtenOffAt ? 'neutral' : ORDER_STATUS_TONES[status];
}

function badgesOf(order: Order): BadgeProps[] {
  const { kind, lines, refunds, pendingCents } = order;
  const badges: BadgeProps[] = [{ label: standingOf(order), tone: toneOf(order) }];
  if (pendingCents > 0) badges.push({ label: 'Payment pending' });
  if (refunds.some((refund) => refund.status === 'due')) {
    badges.push({ label: kind === 'customer' ? 'Refund due' : 'Refund expected', tone: 'warning' });
  } else if (lines.some((line) => line.returnedQty > 0)) badges.push({ label: 'Has a return' });
  return badges;
}

interface Props {
  order: Order;
  /** In place of its number and whom it is with. */
  title?: string;
  /** In place of its status. */
  badges?: BadgeProps[];
  /** In place of what is due. */
  caption?: string;
  /** In place of all that was ordered. */
  unitsOf?: (line: OrderLine) => number;
}

/** An order in a list, which opens it. */
export function OrderRow({ order, title, badges, caption, unitsOf }: Props): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { id, status, lines } = order;
  const piles = unitsByProduct(lines, unitsOf ?? ((line) => line.qty));
  const products = piles.slice(0, 2).map(({ units, name }) => `${units} × ${name}`);
  if (piles.length > 2) products.push(`${piles.length - 2} more`);

  function open(): void {
    dispatch(putRead('getOrder', { params: { id } }, order));
    navigation.push('OrderDetail', { orderId: id });
  }

  const due =
    status !== 'draft' && !isRequest(order) && order.balanceCents > 0 ? `${formatMoney(order.balanceCents)} due` : null;
  return (
    <ListRow
      icon={order.kind === 'wholesale' ? 'truck-delivery' : 'clipboard-text'}
      iconTone={order.kind === 'wholesale' ? 'primary' : 'accent'}
      title={title ?? `#${order.number} · ${counterpartOf(order)}`}
      subtitle={products.join(', ')}
      subtitleLines={2}
      badges={badges ?? badgesOf(order)}
      figure={formatMoney(order.totalCents)}
      caption={caption ?? due}
      captionTone={caption ? 'secondary' : 'warning'}
      onPress={open}
    />
  );
}
