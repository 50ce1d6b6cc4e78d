import type { orderRoutes } from '@direct-sales/contract';
import {
  cancelOrder,
  deliverOrder,
  returnOrder,
  setOrderStatus,
  undoLatest,
  undoLatestReturn,
} from '../services/orders/after-sale';
import { createOrder, currentOrder, updateOrder } from '../services/orders/building';
import { listFulfillmentQueue, listOrders, orderProgress } from '../services/orders/lists';
import { placeOrder, reopenOrder, writeOffOrder } from '../services/orders/on-account';
import { recordSale } from '../services/orders/sales';
import { voidSale } from '../services/orders/void-sale';
import { coverShortages, makeDropshipOpenOrder, splitOffDropship } from '../services/orders/ways-out';
import { sendRefunds } from '../services/payments/refunds';
import { loadCart } from '../services/wholesale/cart';
import { changeCart } from '../services/wholesale/cart-changes';
import type { Handlers } from './handler';

export const orderHandlers: Handlers<typeof orderRoutes> = {
  listOrders: ({ books, query }) => listOrders(books, query),
  listFulfillmentQueue: ({ books, query }) => listFulfillmentQueue(books, query),
  createOrder: ({ body, commit }) => commit((tx) => createOrder(tx, body)),
  recordSale: ({ body, commit }) => commit((tx) => recordSale(tx, body)),
  getOrder: ({ books, params: { id } }) => (id === books.account.cart.id ? loadCart(books) : currentOrder(books, id)),
  getOrderProgress: ({ books, params }) => orderProgress(books, params.id),
  updateOrder: async ({ books, params: { id }, body, commit }) =>
    sendRefunds(
      books,
      await commit((tx) => (id === tx.account.cart.id ? changeCart(tx, body) : updateOrder(tx, id, body))),
    ),
  setOrderStatus: async ({ books, params, body, commit }) =>
    sendRefunds(books, await commit((tx) => setOrderStatus(tx, params.id, body.status))),
  cancelOrder: async ({ books, params, commit }) =>
    sendRefunds(books, await commit((tx) => cancelOrder(tx, params.id))),
  placeOrder: ({ params, body, commit }) => commit((tx) => placeOrder(tx, params.id, body)),
  writeOffOrder: ({ params, commit }) => commit((tx) => writeOffOrder(tx, params.id)),
  voidSale: ({ params, commit }) => commit((tx) => voidSale(tx, params.id)),
  reopenOrder: ({ params, commit }) => commit((tx) => reopenOrder(tx, params.id)),
  undoOrderStep: ({ params, commit }) => commit((tx) => undoLatest(tx, params.id)),
  deliverOrder: ({ params, body, commit }) => commit((tx) => deliverOrder(tx, params.id, body.lines)),
  async returnOrder({ books, params, body, commit }) {
    const { refundCents, order } = await commit((tx) => returnOrder(tx, params.id, body));
    return { refundCents, order: await sendRefunds(books, order) };
  },
  undoReturn: async ({ books, params, commit }) =>
    sendRefunds(books, await commit((tx) => undoLatestReturn(tx, params.id))),
  coverShortages: ({ params, commit }) => commit((tx) => coverShortages(tx, params.id)),
  splitOffDropship: ({ params, commit }) => commit((tx) => splitOffDropship(tx, params.id)),
  makeDropshipOpenOrder: async ({ books, params, commit }) =>
    sendRefunds(books, await commit((tx) => makeDropshipOpenOrder(tx, params.id))),
};
