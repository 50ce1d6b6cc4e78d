import { useMemo } from 'react';
import type { Cart, EditCart } from './cart';
import { toOrderInput, type CartInput } from './conversions';
import { priceCart, type PricedCart, type Pricing } from './price-cart';
import { usePricing, type Whose } from './use-pricing';

/** What every cart part takes. */
export interface CartEditor extends PricedCart {
  cart: Cart;
  edit: EditCart;
  pricing: Pricing;
  /** The cart for the server, without the new coupons that cannot apply. */
  input: CartInput;
  /** Why the cart cannot be sent as it is. */
  obstacle: string | null;
}

export interface CartOptions extends Pick<Pricing, 'fulfillment' | 'stored'> {
  /** The codes that the cart was saved with, where it is no order. They stay on it even while they do not apply. */
  savedCodes?: readonly string[];
  /** Those of the stored order, unless given. */
  whose?: Whose;
  /** For a sale that has been made: what its price depended on then, in place of today's. */
  asSold?: (current: Pricing) => Pricing;
}

/** Prices a cart on the phone as it changes. `fulfillment` sets one method for every line, and hides the choice. */
export function useCart(cart: Cart, edit: EditCart, options: CartOptions = {}): CartEditor {
  const { fulfillment, stored, savedCodes, whose, asSold } = options;
  const current = usePricing(cart, fulfillment, whose ?? stored ?? {});
  return useMemo(() => {
    const pricing = { ...(asSold?.(current) ?? current), stored };
    const saved = savedCodes ?? stored?.couponEntries.map(({ code }) => code) ?? [];
    const priced = priceCart(cart, pricing);
    const { lines, creditCents } = priced.totals;
    const input = toOrderInput({
      ...cart,
      lines: lines.map((line) => ({ ...line.entered, fulfillment: line.fulfillment })),
      // Codes that the phone cannot check are left for the server to judge.
      couponCodes: priced.coupons
        .filter(({ code, problem }) => !problem || !pricing.coupons || saved.includes(code))
        .map(({ code }) => code),
      creditCents,
    });
    const faulty = lines.find(({ problem }) => problem);
    const fault = faulty ? `${faulty.product.name}. ${faulty.problem}`.replace(/\.?$/, '.') : null;
    return { ...priced, cart, edit, pricing, input, obstacle: lines.length === 0 ? 'Add a product first.' : fault };
  }, [cart, edit, current, stored, savedCodes, asSold]);
}
