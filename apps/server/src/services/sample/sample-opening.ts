import type { Settings } from '@direct-sales/contract';
import type { Transaction } from '../../db/books';
import { newSecret } from '../../ids';
import { updateSettings } from '../accounts/accounts';
import { setProductPicture } from '../catalog/pictures';
import { createProduct } from '../catalog/products';
import { createContact } from '../contacts/contacts';
import { createCoupon } from '../coupons/coupons';
import { count } from '../stock/counts';
import { setMinimums } from '../stock/inventory';
import { SAMPLE_BUNDLE, SAMPLE_CATEGORIES, SAMPLE_CUSTOMERS, SAMPLE_PRODUCTS, SAMPLE_SHADES } from './sample-catalog';
import type { SampleCustomer } from './sample-catalog';
import { pictureOf } from './sample-pictures';
import type { SampleShop } from './sample-shop';

/** The made-up places of two customers who live out of town. */
const TAX_RATES: Partial<Record<SampleCustomer, Settings['taxRates'][number]>> = {
  'Iris Patel': { id: 'lakeside', name: 'Lakeside', percent: 8.25 },
  'Hana Novak': { id: 'millbrook', name: 'Millbrook', percent: 6.5 },
};

async function chooseSettings(tx: Transaction): Promise<void> {
  await tx.updateAccount({ merchantStatus: 'active', merchantAccountId: newSecret() });
  await updateSettings(tx, {
    taxPercent: 7.25,
    taxRates: Object.values(TAX_RATES),
    minShippingCents: 700,
    wholesaleDiscountPercent: 45,
    wholesaleTarget: { period: 'quarter', amountCents: 60_000 },
    paymentInstructions: 'Cash, check or Venmo.',
    // A Venmo or PayPal handle would open the page of whoever really has it.
    waysToPay: [{ name: 'Zelle', address: 'payments@example.com' }],
  });
}

async function stockShelf(tx: Transaction, shop: SampleShop): Promise<void> {
  for (const [sku, [name, priceCents, wholesaleCents, counted, minQty]] of Object.entries(SAMPLE_PRODUCTS)) {
    const source = sku.startsWith('OWN') ? 'custom' : 'corporate';
    const grouping = { category: SAMPLE_CATEGORIES[sku.slice(0, 3)] ?? null, variant: SAMPLE_SHADES[sku] ?? null };
    const { id } = await createProduct(tx, { source, sku, name, priceCents, wholesaleCents, ...grouping });
    await count(tx, { productId: id, kind: 'count', counted });
    await setMinimums(tx, [id], minQty);
    shop.ids.set(sku, id);
  }
  const { parts, picture, ...bundle } = SAMPLE_BUNDLE;
  const components = parts.map((sku) => ({ productId: shop.idOf(sku), qty: 1 }));
  shop.ids.set(bundle.sku, (await createProduct(tx, { ...bundle, source: 'bundle', components })).id);
}

async function addCustomers(tx: Transaction, shop: SampleShop): Promise<void> {
  for (const [index, name] of SAMPLE_CUSTOMERS.entries()) {
    const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
    const details = { email, phone: `(202) 555-01${10 + index}`, address: `${12 + 7 * index} Sample Street` };
    const tags = [...(index < 3 ? ['VIP'] : []), ...(index % 4 === 0 ? ['Book club'] : [])];
    shop.ids.set(name, (await createContact(tx, { name, ...details, tags, taxRateId: TAX_RATES[name]?.id })).id);
  }
}

async function addCoupons(tx: Transaction, shop: SampleShop): Promise<void> {
  await createCoupon(tx, { code: 'WELCOME10', scope: 'cart', type: 'percent', value: 10 });
  await createCoupon(tx, { code: 'MELTS', scope: 'bogo', productIds: [shop.idOf('WAX-201'), shop.idOf('WAX-202')] });
  await createCoupon(tx, { code: 'RESTOCK5', owner: 'corporate', scope: 'cart', type: 'percent', value: 5 });
}

/** Her settings, shelf, contacts and coupons. */
export async function openSampleShop(shop: SampleShop): Promise<void> {
  // Drawn first, since every other account waits for a transaction on SQLite.
  const pictures = new Map<string, Buffer>([[SAMPLE_BUNDLE.sku, await pictureOf(SAMPLE_BUNDLE.picture)]]);
  for (const [sku, [, , , , , drawing]] of Object.entries(SAMPLE_PRODUCTS)) pictures.set(sku, await pictureOf(drawing));

  await shop.books.transact(async (tx) => {
    await chooseSettings(tx);
    await stockShelf(tx, shop);
    for (const [sku, id] of shop.ids) {
      const picture = pictures.get(sku);
      if (picture) await setProductPicture(tx, id, picture);
    }
    await addCustomers(tx, shop);
    await addCoupons(tx, shop);
  });
}
