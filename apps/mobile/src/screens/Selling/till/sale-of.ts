import { dayOf, partsOf, PLAIN_AMOUNT, termsOf, type Coupon } from '@direct-sales/domain';
import type { CartEditor } from '../../../components/cart';
import type { Handed, Sale, SaleToKeep } from '../../../store/till';
import type { OpenDraft } from '../builder/use-draft';
import { orderInputOf } from '../builder/use-send-draft';

type Pricing = CartEditor['pricing'];

function couponsUsed({ input, pricing }: CartEditor): Coupon[] {
  const hers = pricing.coupons?.filter(({ owner }) => owner === 'consultant') ?? [];
  return input.couponCodes.flatMap((code) => hers.find((coupon) => coupon.code === code) ?? []);
}

/** The cart as a sale that has happened, with every price, rate and coupon fixed as she saw it. */
export function saleOf(
  open: Pick<OpenDraft, 'draft' | 'editor'>,
  handed: Handed[],
  key: string,
  soldAt: string,
): SaleToKeep {
  const { draft, editor } = open;
  const { totals, rates } = editor;
  const { minShippingCents: _minimum, taxShipping: _onShipping, ...orderRates } = rates;
  const couponCodes = editor.coupons.flatMap(({ code, problem }) => (problem ? [] : [code]));
  const coupons = couponsUsed(editor).filter(({ code }) => couponCodes.includes(code));
  const lines = totals.lines.map(({ entered, product, unitCents }) => ({ ...entered, product, unitCents }));
  const input = orderInputOf(open);
  return {
    key,
    body: {
      ...input,
      ...rates,
      orderId: draft.order?.id,
      lines: input.lines.map((line, index) => ({ ...line, id: undefined, unitCents: lines[index]?.unitCents })),
      couponCodes,
      couponTerms: coupons.map(termsOf),
      payments: handed.map(({ changeCents: _, ...payment }) => payment),
      soldAt,
      expectedTotalCents: totals.totalCents,
    },
    takes: lines
      .filter(({ product, fulfillment }) => fulfillment === 'inventory' && product.id !== PLAIN_AMOUNT)
      .flatMap(({ product, qty }) =>
        partsOf({ productId: product.id, components: product.components }).map((part) => ({
          productId: part.productId,
          qty: part.qty * qty,
        })),
      ),
    memo: {
      draftId: draft.id,
      draft,
      asSold: {
        ...draft.cart,
        ...orderRates,
        couponCodes,
        lines: draft.cart.lines.map((line, index) => ({ ...line, unitCents: lines[index]?.unitCents })),
      },
      handed,
      coupons,
    },
  };
}

/** Prices a correction by the day, the coupons and the shipping terms of the sale itself. */
export function pricingAsSold({ request: { body }, memo }: Sale, timeZone: string): (current: Pricing) => Pricing {
  const isUsed = ({ code }: Coupon): boolean => memo.coupons.some((used) => used.code === code);
  return (current) => ({
    ...current,
    today: dayOf(Date.parse(body.soldAt), timeZone),
    settings: {
      ...current.settings,
      minShippingCents: body.minShippingCents ?? current.settings.minShippingCents,
      taxShipping: body.taxShipping ?? current.settings.taxShipping,
    },
    coupons: [...memo.coupons, ...(current.coupons ?? []).filter((coupon) => !isUsed(coupon))],
  });
}
