import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredLine {
  id: string;
  qty: number;
  netCents: number;
  taxCents: number;
  deliveredQty: number;
  returnedQty: number;
}

interface StoredOrder {
  kind: string;
  status: string;
  frozen: boolean;
  lines: StoredLine[];
  couponIds: string[];
  coupons: { code: string; savedCents: number }[];
  payments: { status: string; at: string }[];
  shippingRateCents: number;
  shippingCents: number;
  createdAt: string;
  paidAt: string | null;
}

interface CouponRow {
  accountId: string;
  id: string;
  owner: string;
  terms: string;
}

/** 0.1.0 kept only what a coupon saved. One that has gone since stands as that amount. */
function couponEntries({ coupons, couponIds }: StoredOrder, known: Map<string, CouponRow>): object[] {
  return coupons.map(({ code, savedCents }, index) => {
    const row = known.get(couponIds[index] ?? '');
    const asAmount = { scope: 'product', productIds: [], type: 'amount', value: savedCents };
    const { scope, productIds, type, value } = row ? (JSON.parse(row.terms) as typeof asAmount) : asAmount;
    const terms = { code, scope, productIds, type, value, owner: row?.owner, minSpendCents: null };
    return { code, couponId: couponIds[index] ?? null, terms, problem: null };
  });
}

function returnedCents({ qty, returnedQty, netCents, taxCents }: StoredLine): number {
  const share = (cents: number): number => Math.floor(cents / qty) * returnedQty + Math.min(cents % qty, returnedQty);
  return share(netCents) + share(taxCents);
}

/** 0.1.0 did not keep deliveries apart, so all that an order has delivered is one. */
function deliveries({ kind, lines, paidAt, createdAt }: StoredOrder): object[] {
  const units = lines.flatMap(({ id, deliveredQty }) => (deliveredQty > 0 ? [{ lineId: id, qty: deliveredQty }] : []));
  return kind === 'customer' && units.length > 0 ? [{ at: paidAt ?? createdAt, lines: units }] : [];
}

/** Coupons get their limits and their uses so far, and orders the terms that let them change once they are frozen. */
export async function upgradeOrderTerms(schema: SchemaBuilder): Promise<void> {
  await schema.addColumns('coupons', { uses: ['int', 0] });
  const known = new Map<string, CouponRow>();
  await schema.rewrite<object>('coupons', ['accountId', 'id'], 'terms', (terms, row) => {
    known.set(String(row.id), row as unknown as CouponRow);
    return { ...terms, minSpendCents: null, maxUses: null };
  });

  const uses = new Map<CouponRow, number>();
  await schema.rewrite<StoredOrder>('orders', ['accountId', 'id'], 'document', (order, { accountId }) => {
    for (const id of order.frozen && order.status !== 'cancelled' ? order.couponIds : []) {
      const coupon = known.get(id);
      if (coupon && coupon.accountId === accountId) uses.set(coupon, (uses.get(coupon) ?? 0) + 1);
    }
    return {
      ...order,
      request: null,
      splitWith: null,
      couponEntries: couponEntries(order, known),
      discount: null,
      orderDiscountCents: 0,
      minShippingCents: order.shippingCents > order.shippingRateCents ? order.shippingCents : 0,
      returnedCents: order.lines.reduce((cents, line) => cents + returnedCents(line), 0),
      shippingReturned: false,
      writtenOffCents: 0,
      deliveries: deliveries(order),
      placedAt: order.payments.find(({ status }) => status === 'succeeded')?.at ?? null,
      writtenOffAt: null,
    };
  });
  for (const [{ accountId, id }, count] of uses) {
    await sql`update coupons set uses = ${count} where "accountId" = ${accountId} and id = ${id}`.execute(schema.db);
  }
}
