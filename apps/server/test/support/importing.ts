import type { ExportName, ImportChoices, ImportKind } from '@direct-sales/contract';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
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

export async function productsOf(shop: Shop) {
  return (await shop.call('listProducts', { query: { limit: 200 } })).items;
}

export async function exportOf(shop: Shop, name: ExportName) {
  return Buffer.from(await shop.call('exportSheet', { params: { name } }));
}

/** An export as she saves it after changing some cells. A row that `edit` turns into several is copied. */
export function edited(file: Buffer, edit: (row: Record<string, string>) => object | object[]) {
  return stringify(parse<Record<string, string>>(file, { bom: true, columns: true }).flatMap(edit), { header: true });
}
