import type { ImportChoices, ImportKind } from '@direct-sales/contract';
import type { Shop } from './shop';

const ROUTES = { products: 'previewProducts', contacts: 'previewContacts', coupons: 'previewCoupons' } as const;

export function preview(shop: Shop, kind: ImportKind, file: string | Buffer) {
  return shop.call(ROUTES[kind], { body: Buffer.from(file) });
}

/** Previews a file and applies it. */
export async function importFile(shop: Shop, kind: ImportKind, file: string | Buffer, body: ImportChoices = {}) {
  const previewed = await preview(shop, kind, file);
  return { ...previewed, ...(await shop.call('applyImport', { params: { id: previewed.id }, body })) };
}

export async function inventoryOf(shop: Shop) {
  return (await shop.call('listInventory', { query: { limit: 200 } })).items;
}

export async function contactsOf(shop: Shop) {
  return (await shop.call('listContacts')).items;
}
