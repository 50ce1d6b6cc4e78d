import type { LineInput, OrderInput } from '@direct-sales/contract';
import type { Order, OrderLine } from '@direct-sales/domain';
import { EMPTY_CART, type Cart } from './cart';

type StoredLine = Pick<OrderLine, 'productId' | 'name' | 'qty' | 'unitCents' | 'fulfillment'> &
  Partial<Pick<OrderLine, 'source' | 'components' | 'discount' | 'halfPriceQty'>>;

/** What an order takes of a cart. Whose it is, the caller adds. */
export type CartInput = Required<Omit<OrderInput, 'contactId' | 'newContact' | 'partyId' | 'discount'>>;

export function cartFromLines(lines: readonly StoredLine[]): Cart {
  return {
    ...EMPTY_CART,
    lines: lines.map(({ productId, name, source = 'custom', components = [], unitCents, ...line }, index) => ({
      key: String(index + 1),
      product: { id: productId, name, source, components, priceCents: unitCents },
      qty: line.qty,
      fulfillment: line.fulfillment,
      discount: line.discount ?? null,
      halfPriceQty: line.halfPriceQty ?? 0,
    })),
  };
}

export function cartFromOrder(order: Order): Cart {
  const { creditCents, handOver, address, note, overrides } = order;
  return {
    ...cartFromLines(order.lines),
    couponCodes: order.couponEntries.map(({ code }) => code),
    taxPercent: overrides.taxPercent ?? null,
    shippingRateCents: overrides.shippingRateCents ?? null,
    creditCents,
    handOver,
    address,
    note,
  };
}

export function toOrderInput({ lines, ...rest }: Cart): CartInput {
  const inputs = lines.map(({ product, qty, fulfillment, discount, halfPriceQty }): LineInput => ({
    productId: product.id,
    qty,
    fulfillment,
    discount,
    halfPriceQty,
  }));
  return { ...rest, lines: inputs };
}
