import type { Settings } from '@direct-sales/contract';
import { chooseCoupon, computeTotals, findShortages, saleObstacle } from '@direct-sales/domain';
import type { Coupon, CouponOutcome, Fulfillment, PriceableLine, Totals } from '@direct-sales/domain';
import type { Cart, CartLine, CartProduct } from './cart';

export interface Pricing {
  settings: Pick<Settings, 'taxPercent' | 'shippingRateCents' | 'minShippingCents' | 'fulfillmentOptions'>;
  /** Products as they are now; null for one that is gone. A line whose product is not here uses its own copy. */
  products: ReadonlyMap<string, CartProduct | null>;
  /** Undefined until her coupons are known. */
  coupons: readonly Coupon[] | undefined;
  today: string;
  /** One method for every line. */
  fulfillment?: Fulfillment;
}

interface Line extends PriceableLine {
  entered: CartLine;
  product: CartProduct;
  /** Why the line cannot be ordered as it is. */
  problem: string | null;
}

export interface PricedCart {
  totals: Totals<Line>;
  /** What came of each code, as entered. */
  coupons: CouponOutcome[];
  /** By line key, the units that are free for each inventory line that wants more. */
  shortOf: ReadonlyMap<string, number>;
}

export type PricedLine = PricedCart['totals']['lines'][number];

function currentLine(entered: CartLine, { products, settings, ...pricing }: Pricing): Line {
  const known = products.get(entered.product.id);
  const product = known ?? entered.product;
  const { qty, discount, halfPriceQty } = entered;
  const fulfillment = pricing.fulfillment ?? entered.fulfillment;

  const obstacle = saleObstacle(product, fulfillment, settings.fulfillmentOptions);
  const problem = known === null ? 'No longer in your catalog' : (obstacle?.message ?? null);
  const unitCents = product.priceCents;
  return { entered, product, problem, productId: product.id, unitCents, qty, fulfillment, discount, halfPriceQty };
}

function lookUpCoupon(code: string, { coupons, today }: Pricing): Coupon | string {
  return coupons
    ? chooseCoupon(code, coupons, 'customer', today)
    : `${code} cannot be checked until your coupons load.`;
}

function shortagesOf(lines: Line[], { products }: Pricing): Map<string, number> {
  const own = new Map(lines.map(({ product }) => [product.id, product]));
  const shortages = findShortages(
    lines.map(({ entered, product, ...line }) => ({ ...product, ...line, id: entered.key })),
    (productId) => (products.get(productId) ?? own.get(productId))?.available ?? Number.MAX_SAFE_INTEGER,
  );
  return new Map(shortages.map(({ lineId, available }) => [lineId, available]));
}

/** The cart as the server would price it. A coupon that cannot apply saves nothing, and says why. */
export function priceCart(cart: Cart, pricing: Pricing): PricedCart {
  const { settings } = pricing;
  const lines = cart.lines.map((line) => currentLine(line, pricing));
  const found = cart.couponCodes.map((code) => ({ code, coupon: lookUpCoupon(code, pricing) }));
  const totals = computeTotals({
    lines,
    coupons: found.flatMap(({ coupon }) => (typeof coupon === 'string' ? [] : [coupon])),
    creditCents: cart.creditCents,
    taxPercent: cart.taxPercent ?? settings.taxPercent,
    shippingRateCents: cart.shippingRateCents ?? settings.shippingRateCents,
    minShippingCents: settings.minShippingCents,
    handOver: cart.handOver,
  });
  const coupons = found.flatMap(({ code, coupon }) =>
    typeof coupon === 'string'
      ? [{ code, savedCents: 0, problem: coupon }]
      : totals.coupons.filter((outcome) => outcome.code === code),
  );
  return { totals, coupons, shortOf: shortagesOf(lines, pricing) };
}
