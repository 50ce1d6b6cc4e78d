import type { wholesaleRoutes } from '@direct-sales/contract';
import { asSeen } from '../services/orders/as-seen';
import { loadCart } from '../services/wholesale/cart';
import { addToCart, changeCartRow, checkOut } from '../services/wholesale/cart-changes';
import { receiveOrder } from '../services/wholesale/receiving';
import type { Handlers } from './handler';

export const wholesaleHandlers: Handlers<typeof wholesaleRoutes> = {
  getWholesaleCart: ({ books }) => loadCart(books),
  addToWholesaleCart: ({ body, commit }) => commit((tx) => addToCart(tx, body.productId, body.qty)),
  changeWholesaleCartRow: ({ params, body, commit }) => commit((tx) => changeCartRow(tx, params.productId, body)),
  checkOutWholesaleCart: ({ body, commit }) => commit((tx) => checkOut(tx, body)),
  receiveOrder: ({ params, query, body, commit }) =>
    commit(async (tx) => receiveOrder(tx, await asSeen(tx, params.id, query), body)),
};
