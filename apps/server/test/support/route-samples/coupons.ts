import { byId, coupon, inDays, stocked, unique, type Samples } from './records';

export const couponSamples: Samples = {
  getCoupon: async (shop) => byId(await coupon(shop)),
  createCoupon: async (shop) => ({
    body: {
      code: unique(),
      scope: 'product',
      type: 'percent',
      value: 5,
      productIds: [await stocked(shop)],
      endsAt: inDays(9),
    },
  }),
  updateCoupon: async (shop) => ({ ...byId(await coupon(shop)), body: { productIds: [await stocked(shop)] } }),
  deleteCoupon: async (shop) => byId(await coupon(shop)),
};
