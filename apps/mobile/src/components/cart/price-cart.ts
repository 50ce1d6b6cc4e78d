import type { Settings } from '@direct-sales/contract';
import {
  chooseCoupon,
  chooseTax,
  computeTotals,
  countOf,
  findShortages,
  fixedQty,
  heldUnits,
} from '@direct-sales/domain';
import { keepsAmounts, matchLines, PLAIN_AMOUNT, saleObstacle } from '@direct-sales/domain';
import type {
  Coupon,
  CouponOutcome,
  CouponTerms,
  Fulfillment,
  Order,
  OrderLine,
  PriceableLine,
  TaxSources,
  Totals,
} from '@direct-sales/domain';
import type { Cart, CartLine, CartProduct } from './cart';

export interface Pricing {
  settings: Pick<
    Settings,
    'taxPercent' | 'taxRates' | 'taxShipping' | 'shippingRateCents' | 'minShippingCents' | 'fulfillmentOptions'
  >;
  /** Products as they are now; null for one that is gone. A line whose product is not here uses its own copy. */
  products: ReadonlyMap<string, CartProduct | null>;
  /** Undefined until her coupons are known. */
  coupons: readonly Coupon[] | undefined;
  today: string;
  /** The named tax rates of the cart's customer and party. */
  places?: Pick<TaxSources, 'contactRateId' | 'partyRateId'>;
  /** One method for every line. */
  fulfillment?: Fulfillment;
  /** The order that the cart changes. One that is frozen keeps its prices, its rates and its coupons' terms. */
  stored?: Order | null;
}

interface Line extends PriceableLine {
  /** Of the frozen order's line that it continues. */
  id?: string;
  entered: CartLine;
  product: CartProduct;
  /** Its price unless she sets her own. */
  usualCents: number;
  /** Its units that were delivered or returned, and so have to stay. */
  fixedQty: number;
  /** Why the line cannot be ordered as it is. */
  problem: string | null;
}

export interface PricedCart {
  totals: Totals<Line>;
  rates: { taxRateId: string | null } & Pick<
    Order,
    'taxPercent' | 'taxShipping' | 'shippingRateCents' | 'minShippingCents'
  >;
  taxName: string | null;
  /** What came of each code, as entered. */
  coupons: CouponOutcome[];
  /** By line key, the units that are free for each inventory line that wants more. */
  shortOf: ReadonlyMap<string, number>;
}

export type PricedLine = PricedCart['totals']['lines'][number];

function problemWith(line: Omit<Line, 'problem'>, stays: OrderLine | undefined, { products, settings }: Pricing) {
  if (line.qty < line.fixedQty) return `${countOf(line.fixedQty, 'unit')} must stay: use a return`;
  if (line.productId === PLAIN_AMOUNT || (stays && line.qty <= stays.qty)) return null;
  if (products.get(line.productId) === null) return 'No longer in your catalog';
  return saleObstacle(line.product, line.fulfillment, settings.fulfillmentOptions)?.message ?? null;
}

function currentLines({ lines }: Cart, pricing: Pricing): Line[] {
  const wanted = lines.map((entered) => {
    const productId = entered.product.id;
    const fulfillment = productId === PLAIN_AMOUNT ? 'inventory' : (pricing.fulfillment ?? entered.fulfillment);
    return { entered, id: entered.lineId, productId, fulfillment };
  });
  const staying = matchLines(pricing.stored?.frozen ? pricing.stored.lines : [], wanted);
  return wanted.map(({ entered, productId, fulfillment }, index) => {
    const stays = staying[index];
    const product = pricing.products.get(productId) ?? entered.product;
    const usualCents = stays?.unitCents ?? product.priceCents;
    const { qty, discount, halfPriceQty } = entered;
    const line = {
      ...{ id: stays?.id, entered, product, productId, fulfillment, qty, discount, halfPriceQty },
      ...{ usualCents, unitCents: entered.unitCents ?? usualCents, fixedQty: stays ? fixedQty(stays) : 0 },
    };
    return { ...line, problem: problemWith(line, stays, pricing) };
  });
}

function lookUpCoupon(code: string, { coupons, today, stored }: Pricing): CouponTerms | string {
  const entry = stored?.frozen ? stored.couponEntries.find((each) => each.code === code) : undefined;
  if (entry) return entry.terms ?? entry.problem ?? '';
  return coupons
    ? chooseCoupon(code, coupons, 'customer', today)
    : `${code} cannot be checked until your coupons load.`;
}

/** A frozen order keeps a rate until she changes it. */
function ratesOf(cart: Cart, { settings, stored, places }: Pricing): Pick<PricedCart, 'rates' | 'taxName'> {
  const frozen = stored?.frozen ? stored : undefined;
  const keeping = (...rates: (keyof Order['overrides'])[]): Order | undefined =>
    rates.every((rate) => (cart[rate] ?? undefined) === frozen?.overrides[rate]) ? frozen : undefined;
  const { taxPercent, taxName } =
    keeping('taxPercent', 'taxRateId') ?? chooseTax({ settings, own: cart, handOver: cart.handOver, ...places });
  const taxRateId = settings.taxRates.find(({ name }) => name === taxName)?.id ?? null;
  const shippingRateCents =
    keeping('shippingRateCents')?.shippingRateCents ?? cart.shippingRateCents ?? settings.shippingRateCents;
  const { minShippingCents, taxShipping } = frozen ?? settings;
  return { rates: { taxPercent, taxRateId, taxShipping, shippingRateCents, minShippingCents }, taxName };
}

/** What the stored order holds is its own to use. */
function shortagesOf(lines: Line[], { products, stored }: Pricing): Map<string, number> {
  const own = new Map(lines.map(({ product }) => [product.id, product]));
  const held = heldUnits(stored);
  const shortages = findShortages(
    lines.map(({ entered, product, ...line }) => ({
      ...product,
      ...line,
      qty: line.qty - line.fixedQty,
      id: entered.key,
    })),
    (productId) =>
      ((products.get(productId) ?? own.get(productId))?.available ?? Infinity) + (held.get(productId) ?? 0),
  );
  return new Map(shortages.map(({ lineId, available }) => [lineId, available]));
}

function storedTotals(stored: Order, lines: Line[]): Totals<Line> {
  const savedBy = new Map(stored.coupons.map(({ code, savedCents }) => [code, savedCents]));
  return {
    ...stored,
    lines: stored.lines.flatMap((line, index) => (lines[index] ? { ...line, ...lines[index] } : [])),
    coupons: stored.couponEntries.map(({ code, problem }) => ({ code, problem, savedCents: savedBy.get(code) ?? 0 })),
  };
}

/** The cart as the server would price it. A coupon that cannot apply saves nothing, and says why. */
export function priceCart(cart: Cart, pricing: Pricing): PricedCart {
  const { stored } = pricing;
  const lines = currentLines(cart, pricing);
  const found = cart.couponCodes.map((code) => ({ code, coupon: lookUpCoupon(code, pricing) }));
  const { rates, taxName } = ratesOf(cart, pricing);
  const terms = {
    lines,
    ...rates,
    discount: cart.discount ?? null,
    creditCents: cart.creditCents,
    handOver: cart.handOver,
  };
  const totals =
    stored && keepsAmounts(stored, { ...terms, couponEntries: found })
      ? storedTotals(stored, lines)
      : computeTotals({
          ...terms,
          coupons: found.flatMap(({ coupon }) => (typeof coupon === 'string' ? [] : [coupon])),
        });
  const coupons = found.flatMap(({ code, coupon }) =>
    typeof coupon === 'string'
      ? [{ code, savedCents: 0, problem: coupon }]
      : totals.coupons.filter((outcome) => outcome.code === code),
  );
  return { totals, rates, taxName, coupons, shortOf: shortagesOf(lines, pricing) };
}
