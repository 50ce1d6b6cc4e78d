import type { Shop } from '../shop';
import { byId, unique, type Samples } from './records';

const sheet = (text: string) => ({ query: { filename: 'sheet.csv' }, body: Buffer.from(text) });
const productSheet = () => sheet(`SKU,Name,Price,On hand\n${unique()},Imported,12.50,3`);
const preview = (shop: Shop) => shop.call('previewProducts', productSheet());

export const fileSamples: Samples = {
  previewProducts: async () => productSheet(),
  previewContacts: async () => sheet('Name,Email\nImported,imported@example.com'),
  previewCoupons: async () => sheet('Code,Discount\nIMPORTED,10%'),
  correctImport: async (shop) => ({ ...byId(await preview(shop)), body: { mapping: { qty: 3 }, headerRow: 1 } }),
  applyImport: async (shop) => ({ ...byId(await preview(shop)), body: { mapping: { price: 'Price' } } }),
  getImportReport: async (shop) => byId(await preview(shop)),
  getImportProgress: async (shop) => byId(await preview(shop)),
  getImportTemplate: async () => ({ params: { kind: 'products' } }),
  exportSheet: async () => ({ params: { name: 'orders' } }),
};
