import type { Shop } from '../shop';
import { byId, stocked, type Samples } from './records';

async function placed(shop: Shop) {
  const productId = await stocked(shop);
  await shop.call('addToWholesaleCart', { body: { productId, qty: 2 } });
  return { ...(await shop.checkOut()), productId };
}

export const wholesaleSamples: Samples = {
  addToWholesaleCart: async (shop) => ({ body: { productId: await stocked(shop), qty: 2 } }),
  changeWholesaleCartRow: async (shop) => ({ params: { productId: await stocked(shop) }, body: { manualQty: 0 } }),
  async checkOutWholesaleCart(shop) {
    const { totalCents } = await shop.call('addToWholesaleCart', { body: { productId: await stocked(shop), qty: 2 } });
    return { body: { expectedTotalCents: totalCents } };
  },
  async receiveOrder(shop) {
    const order = await placed(shop);
    return { ...byId(order), body: { lines: [{ productId: order.productId, qty: 1, damagedQty: 1 }] } };
  },
  getOrderSheetCsv: async (shop) => byId(await placed(shop)),
  getOrderSheetPdf: async (shop) => byId(await placed(shop)),
};
