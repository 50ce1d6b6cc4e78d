import type { CartRow, CartRowChange, WholesaleCart } from '@direct-sales/contract';
import { computeTotals, type Coupon, type OrderLine, type Totals } from '@direct-sales/domain';
import { useMemo } from 'react';
import { putRead, useAppDispatch, useAppSelector, usePages, useWrite } from '../../store';
import { leftOutChanged } from '../../store/left-out/slice';

export interface CartEntry extends CartRow {
  lines: OrderLine[];
}

/** A row per product with its lines: the company's first, by name, so that no row moves when she changes it. */
export function useCartEntries({ rows, lines }: WholesaleCart): CartEntry[] {
  return useMemo(() => {
    const entries = new Map(rows.map((row): [string, CartEntry] => [row.productId, { ...row, lines: [] }]));
    for (const line of lines) entries.get(line.productId)?.lines.push(line);
    return [...entries.values()].sort((a, b) => Number(a.custom) - Number(b.custom) || a.name.localeCompare(b.name));
  }, [rows, lines]);
}

interface LeftOutRows {
  leaveOut: string[];
  setLeftOut: (productId: string, leftOut: boolean) => void;
}

/** The rows that she leaves out of this checkout, which the phone remembers until the order is placed. */
export function useLeftOut({ id: cartId, rows }: WholesaleCart): LeftOutRows {
  const dispatch = useAppDispatch();
  const kept = useAppSelector((state) => state.leftOut);
  const inCart = (id: string): boolean => rows.some(({ productId }) => productId === id);
  const leaveOut = kept.cartId === cartId ? kept.productIds.filter(inCart) : [];

  function setLeftOut(productId: string, leftOut: boolean): void {
    const others = leaveOut.filter((id) => id !== productId);
    dispatch(leftOutChanged({ cartId, productIds: leftOut ? [...others, productId] : others }));
  }

  return { leaveOut, setLeftOut };
}

export function useCorporateCoupons(): Coupon[] {
  return usePages('listCoupons', { query: { owner: 'corporate', limit: 200 } }).data ?? [];
}

export interface Charges {
  shippingRateCents: number;
  taxCents: number;
}

/** Prices the cart on the phone, less what she leaves out, and with any shipping and tax that she is typing. */
export function useCartPricing(
  cart: WholesaleCart,
  leaveOut: readonly string[],
): (charges?: Charges) => Totals<OrderLine> {
  const known = useCorporateCoupons();
  const coupons = cart.couponIds.flatMap((id) => known.find((coupon) => coupon.id === id) ?? []);
  const lines = cart.lines.filter(({ productId }) => !leaveOut.includes(productId));
  const { shippingRateCents, taxPercent, taxCents } = cart;
  const stored = taxPercent > 0 ? { shippingRateCents, taxPercent } : { shippingRateCents, taxCents };
  return (charges) => computeTotals({ lines, coupons, ...(charges ?? stored) });
}

interface RowChanges {
  change: (productId: string, body: CartRowChange, onDone?: () => void) => void;
  busy: boolean;
}

export function useRowChanges(): RowChanges {
  const dispatch = useAppDispatch();
  const { run, busy } = useWrite('changeWholesaleCartRow');
  return {
    busy,
    change: (productId, body, onDone) =>
      run({ params: { productId }, body }, (cart) => {
        dispatch(putRead('getWholesaleCart', {}, cart));
        onDone?.();
      }),
  };
}
