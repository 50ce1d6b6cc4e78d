import type { LineInput, OrderInput } from '@direct-sales/contract';
import { PLAIN_AMOUNT, type Order, type OrderLine } from '@direct-sales/domain';
import { EMPTY_CART, type Cart, type CartLine } from './cart';

type StoredLine = Pick<OrderLine, 'productId' | 'name' | 'qty' | 'unitCents' | 'fulfillment'> &
  Partial<Pick<OrderLine, 'id' | 'source' | 'components' | 'discount' | 'halfPriceQty' | 'ownPrice'>>;

/** What an order takes of a cart. Whose it is, the caller adds. */
export type CartInput = Required<Omit<OrderInput, 'contactId' | 'newContact' | 'partyId'>>;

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
      unitCents: line.ownPrice ? unitCents : null,
      lineId: line.id,
    })),
  };
}

export function cartFromOrder(order: Order): Cart {
  const { discount, creditCents, handOver, address, note, overrides } = order;
  return {
    ...cartFromLines(order.lines),
    couponCodes: order.couponEntries.map(({ code }) => code),
    taxPercent: overrides.taxPercent ?? null,
    taxRateId: overrides.taxRateId ?? null,
    shippingRateCents: overrides.shippingRateCents ?? null,
    discount,
    creditCents,
    handOver,
    address,
    note,
  };
}

function toLineInput({ product, qty, fulfillment, discount, halfPriceQty, unitCents, lineId }: CartLine): LineInput {
  const plain = product.id === PLAIN_AMOUNT && { name: product.name, unitCents: unitCents ?? product.priceCents };
  return { id: lineId, productId: product.id, qty, unitCents, fulfillment, discount, halfPriceQty, ...plain };
}

export function toOrderInput({ lines, discount = null, taxRateId = null, ...rest }: Cart): CartInput {
  return { ...rest, discount, taxRateId, lines: lines.map(toLineInput) };
}
