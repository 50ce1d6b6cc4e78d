import type { couponRoutes } from '@direct-sales/contract';
import { createCoupon, deleteCoupon, listCoupons, loadCoupon, updateCoupon } from '../services/coupons/coupons';
import type { Handlers } from './handler';

export const couponHandlers: Handlers<typeof couponRoutes> = {
  listCoupons: ({ books, query }) => listCoupons(books, query),
  getCoupon: ({ books, params }) => loadCoupon(books, params.id),
  createCoupon: ({ body, commit }) => commit((tx) => createCoupon(tx, body)),
  updateCoupon: ({ params, body, commit }) => commit((tx) => updateCoupon(tx, params.id, body)),
  deleteCoupon: ({ params, commit }) => commit((tx) => deleteCoupon(tx, params.id)),
};
