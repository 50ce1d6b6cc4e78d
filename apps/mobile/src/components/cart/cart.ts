import { PLAIN_AMOUNT, sumOf, type Fulfillment } from '@direct-sales/domain';
import type { Cart, CartLine, CartProduct } from '../../store/drafts';

export type { Cart, CartLine, CartProduct };

/** Applies a change to the cart as it stands. The setter of `useState<Cart>` fits. */
export type EditCart = (change: (cart: Cart) => Cart) => void;

export const EMPTY_CART: Cart = {
  lines: [],
  couponCodes: [],
  creditCents: 0,
  handOver: false,
  taxPercent: null,
  shippingRateCents: null,
  address: null,
  note: null,
};

export function qtyInCart({ lines }: Cart, productId: string): number {
  return sumOf(lines, (line) => (line.product.id === productId ? line.qty : 0));
}

/** Puts a line at `index`, under a key that no other line has. */
export function insertLine(cart: Cart, line: Omit<CartLine, 'key'>, index = cart.lines.length): Cart {
  const key = String(Math.max(0, ...cart.lines.map((each) => Number(each.key))) + 1);
  return { ...cart, lines: [...cart.lines.slice(0, index), { ...line, key }, ...cart.lines.slice(index)] };
}

export function changeLine(cart: Cart, key: string, change: Partial<CartLine>): Cart {
  const changed = (line: CartLine): CartLine => ({ ...line, halfPriceQty: Math.min(line.halfPriceQty, line.qty) });
  return { ...cart, lines: cart.lines.map((line) => (line.key === key ? changed({ ...line, ...change }) : line)) };
}

export function removeLine(cart: Cart, key: string): Cart {
  return { ...cart, lines: cart.lines.filter((line) => line.key !== key) };
}

/** Sets how many of a product the cart holds. Where it has several lines, the last one gives or takes first. */
export function setProductQty(cart: Cart, product: CartProduct, qty: number, fulfillment: Fulfillment): Cart {
  const more = qty - qtyInCart(cart, product.id);
  if (more === 0) return cart;
  const last = cart.lines.filter((line) => line.product.id === product.id).at(-1);
  if (last) {
    if (last.qty + more > 0) return changeLine(cart, last.key, { qty: last.qty + more });
    return setProductQty(removeLine(cart, last.key), product, qty, fulfillment);
  }
  const { id, name, source, components, priceCents, imageUrl, discontinued, available } = product;
  return insertLine(cart, {
    product: { id, name, source, components, priceCents, imageUrl, discontinued, available },
    qty,
    fulfillment: discontinued ? 'inventory' : fulfillment,
    discount: null,
    halfPriceQty: 0,
  });
}

/** Adds a line that no product is behind. */
export function addPlainAmount(cart: Cart, name: string, priceCents: number): Cart {
  return insertLine(cart, {
    product: { id: PLAIN_AMOUNT, name, source: 'custom', components: [], priceCents },
    ...{ qty: 1, fulfillment: 'inventory', discount: null, halfPriceQty: 0 },
  });
}

export function addCoupon(cart: Cart, code: string): Cart {
  return { ...cart, couponCodes: [...removeCoupon(cart, code).couponCodes, code] };
}

export function removeCoupon(cart: Cart, code: string): Cart {
  return { ...cart, couponCodes: cart.couponCodes.filter((each) => each !== code) };
}

/** The cart without a host's credit and half-price items, as when it goes to another customer. */
export function withoutRewards(cart: Cart): Cart {
  return { ...cart, creditCents: 0, lines: cart.lines.map((line) => ({ ...line, halfPriceQty: 0 })) };
}
