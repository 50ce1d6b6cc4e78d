import sharp from 'sharp';
import { byId, lines, stocked, unique, type Samples } from './records';

export const picture = () =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export const catalogSamples: Samples = {
  listProducts: async () => ({ query: { q: 'e', limit: 50 } }),
  getProduct: async (shop) => byId({ id: await stocked(shop) }),
  createProduct: async (shop) => ({
    body: { source: 'bundle', sku: unique(), name: 'Set', priceCents: 900, components: await lines(shop) },
  }),
  updateProduct: async (shop) => ({
    ...byId({ id: await stocked(shop) }),
    body: { name: 'Renamed', priceCents: 1234, barcode: unique() },
  }),
  updateProducts: async (shop) => ({
    body: { productIds: [await stocked(shop)], category: 'Lips', packSize: 6, discontinued: true },
  }),
  deleteProduct: async (shop) => byId({ id: await stocked(shop) }),
  setProductPicture: async (shop) => ({ ...byId({ id: await stocked(shop) }), body: await picture() }),
  removeProductPicture: async (shop) => byId({ id: await stocked(shop) }),
};
