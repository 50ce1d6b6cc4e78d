import { formatMoney, type Fulfillment } from '@direct-sales/domain';
import { ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import { memo, type ReactElement } from 'react';
import { ProductPicture } from '../products/ProductPicture';
import type { CartLine, CartProduct } from './cart';
import { FULFILLMENT_LABELS } from './fulfillment';

interface Props {
  line: CartLine;
  product: CartProduct;
  fulfillment: Fulfillment | undefined;
  unitCents: number;
  discountCents: number;
  totalCents: number;
  problem: string | null;
  /** The units that are free, where the line wants more. */
  free: number | undefined;
  onOpen: (key: string) => void;
}

function describeDiscount({ discount, halfPriceQty }: CartLine, cents: number): string {
  if (halfPriceQty > 0) return `${halfPriceQty} at half price`;
  return `${discount?.type === 'percent' ? `${discount.value}%` : formatMoney(cents)} off`;
}

/** Takes plain figures, so that a change to one line of a long cart draws that line alone. */
export const CartLineRow = memo(function CartLineRow(props: Props): ReactElement {
  const { line, product, fulfillment, discountCents, problem, free } = props;
  const badges: BadgeProps[] = [];
  if (fulfillment) badges.push({ label: FULFILLMENT_LABELS[fulfillment], tone: 'info' });
  if (discountCents > 0) badges.push({ label: describeDiscount(line, discountCents), tone: 'success' });
  if (free !== undefined)
    badges.push({ label: free > 0 ? `Only ${free} available` : 'None in stock', tone: 'warning' });
  if (problem) badges.push({ label: problem, tone: 'danger' });

  return (
    <ListRow
      leading={<ProductPicture product={{ imageUrl: product.imageUrl ?? null, source: product.source }} />}
      title={product.name}
      subtitle={`${line.qty} × ${formatMoney(props.unitCents)}`}
      badges={badges}
      figure={formatMoney(props.totalCents)}
      chevron
      onPress={() => props.onOpen(line.key)}
    />
  );
});
