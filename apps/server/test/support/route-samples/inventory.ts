import { inDays, paid, stocked, type Samples } from './records';

export const inventorySamples: Samples = {
  getInventoryItem: async (shop) => ({ params: { productId: await stocked(shop) } }),
  getItemInsight: async (shop) => ({ params: { productId: (await paid(shop)).lines[0]!.productId } }),
  getShelfValue: async () => ({ query: { date: inDays(-30) } }),
  setMinimum: async (shop) => ({ params: { productId: await stocked(shop) }, body: { minQty: 4 } }),
  setMinimums: async (shop) => ({ body: { productIds: [await stocked(shop)], minQty: 4 } }),
  listStockMoves: async (shop) => ({ query: { productId: await stocked(shop) } }),
  listOwedUnits: async (shop) => ({ query: { productId: await stocked(shop) } }),
  async setCountEntry(shop) {
    const { productId, id } = await shop.count(await stocked(shop), 3);
    return { params: { productId, id }, body: { entry: 'opening' } };
  },
  adjustMany: async (shop) => ({ body: { cause: 'sample', lines: [{ productId: await stocked(shop), delta: -2 }] } }),
  addStockMove: async (shop) => ({
    body: {
      productId: await stocked(shop),
      kind: 'count',
      counted: 7,
      countedAt: new Date(Date.now() + 1000).toISOString(),
    },
  }),
};
