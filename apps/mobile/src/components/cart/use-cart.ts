import type { Fulfillment } from '@direct-sales/domain';
import { useMemo } from 'react';
import type { Cart, EditCart } from './cart';
import { toOrderInput, type CartInput } from './conversions';
import { priceCart, type PricedCart, type Pricing } from './price-cart';
import { usePricing } from './use-pricing';

/** What every cart part takes. */
export interface CartEditor extends PricedCart {
  cart: Cart;
  edit: EditCart;
  pricing: Pricing;
  /** The cart for the server, without the coupons that cannot apply. */
  input: CartInput;
  /** Why the cart cannot be sent as it is. */
  obstacle: string | null;
}

/** Prices a cart on the phone as it changes. `fulfillment` sets one method for every line, and hides the choice. */
export function useCart(cart: Cart, edit: EditCart, { fulfillment }: { fulfillment?: Fulfillment } = {}): CartEditor {
  const pricing = usePricing(cart, fulfillment);
  return useMemo(() => {
    const priced = priceCart(cart, pricing);
    const { lines, creditCents } = priced.totals;
    const input = toOrderInput({
      ...cart,
      lines: lines.map((line) => ({ ...line.entered, fulfillment: line.fulfillment })),
      // Codes that the phone cannot check are left for the server to judge.
      couponCodes: priced.coupons.filter(({ problem }) => !problem || !pricing.coupons).map(({ code }) => code),
      creditCents,
    });
    const faulty = lines.find(({ problem }) => problem);
    const fault = faulty ? `${faulty.product.name}. ${faulty.problem}.` : null;
    return { ...priced, cart, edit, pricing, input, obstacle: lines.length === 0 ? 'Add a product first.' : fault };
  }, [cart, edit, pricing]);
}
