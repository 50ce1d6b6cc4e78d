import type { Wait } from '@direct-sales/contract';
import { actionObstacle, formatMoney, isDeliverable, type Order, type OrderLine } from '@direct-sales/domain';
import { IconButton, ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture } from '../../../components';
import { FULFILLMENT_LABELS } from '../../../components/cart';
import { CART_TAG_LABELS } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { waitBadge, waitsOf } from '../waits';

function progressBadge({ qty, deliveredQty }: OrderLine, verb: string): BadgeProps | false {
  const label = deliveredQty === qty ? `All ${verb}` : `${deliveredQty} of ${qty} ${verb}`;
  return deliveredQty > 0 && { label, tone: 'success', icon: 'check' };
}

function saleBadges(line: OrderLine, waits: readonly Wait[]): (BadgeProps | false)[] {
  return [
    !line.stockless && { label: FULFILLMENT_LABELS[line.fulfillment], tone: 'info' },
    progressBadge(line, 'delivered'),
    line.returnedQty > 0 && { label: `${line.returnedQty} returned`, tone: 'danger' },
    ...waitsOf(line, waits).map((wait) => waitBadge(wait, line.name)),
  ];
}

function wholesaleBadges(line: OrderLine): (BadgeProps | false)[] {
  const { tag, shipTo, damagedQty = 0, withdrawnQty } = line;
  return [
    shipTo
      ? { label: `Dropship to ${shipTo.name ?? 'the customer'}, #${shipTo.orderNumber}` }
      : tag !== null && { label: CART_TAG_LABELS[tag] },
    progressBadge(line, shipTo ? 'shipped' : 'received'),
    damagedQty > 0 && { label: `${damagedQty} damaged`, tone: 'danger' },
    withdrawnQty > damagedQty && { label: `${withdrawnQty - damagedQty} short`, tone: 'danger' },
  ];
}

interface Props {
  order: Order;
  line: OrderLine;
  waits: readonly Wait[];
}

export function OrderLineRow({ order, line, waits }: Props): ReactElement {
  const navigation = useAppNavigation();
  const badges = order.kind === 'customer' ? saleBadges(line, waits) : wholesaleBadges(line);
  const discount =
    line.discountCents === 0
      ? ''
      : `, ${formatMoney(Math.abs(line.discountCents))} ${line.discountCents > 0 ? 'off' : 'more'}`;
  const deliverable = order.lines.length > 1 && isDeliverable(order, line) && !actionObstacle(order, 'deliver');

  return (
    <ListRow
      leading={<ProductPicture product={{ imageUrl: null, source: line.source }} />}
      title={line.name}
      subtitle={`${line.qty} × ${formatMoney(line.unitCents)}${discount}`}
      badges={badges.filter((badge) => badge !== false)}
      figure={formatMoney(line.totalCents)}
      trailing={
        deliverable && (
          <IconButton
            icon="package-variant-closed-check"
            label={`Deliver ${line.name}`}
            onPress={() => navigation.push('Deliver', { orderId: order.id, lineId: line.id })}
          />
        )
      }
    />
  );
}
