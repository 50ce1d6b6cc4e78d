import type { Shop } from './shop';

/** A placed wholesale order with so many units added by hand, on top of whatever the cart had. */
export async function place(shop: Shop, productId: string, qty: number) {
  await shop.call('addToWholesaleCart', { body: { productId, qty } });
  return shop.checkOut();
}

/** Orders some units and receives them at a price. */
export async function buy(shop: Shop, productId: string, qty: number, unitCents: number) {
  const params = await place(shop, productId, qty);
  return shop.call('receiveOrder', { params, body: { lines: [{ productId, qty, unitCents }] } });
}

/** The value on each line of the ledger, as her export gives it. Lines that come to nothing are left out. */
export async function ledgerOf(shop: Shop) {
  const sheet = await shop.call('exportSheet', { params: { name: 'stock-moves' } });
  const sums: Record<string, number> = {};
  for (const row of sheet.toString().trim().split(/\r?\n/).slice(1)) {
    const [entry, value] = row.split(',').slice(-2);
    sums[entry!] = (sums[entry!] ?? 0) + Math.round(Number(value) * 100);
  }
  return Object.fromEntries(Object.entries(sums).filter(([, cents]) => cents !== 0));
}
