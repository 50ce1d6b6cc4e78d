import type { orderRoutes } from '@direct-sales/contract';
import {
  cancelOrder,
  deliverOrder,
  returnOrder,
  setOrderStatus,
  undoLatest,
  undoLatestReturn,
} from '../services/orders/after-sale';
import { asSeen } from '../services/orders/as-seen';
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
  setOrderStatus: async ({ books, params, query, body, commit }) =>
    sendRefunds(books, await commit(async (tx) => setOrderStatus(tx, await asSeen(tx, params.id, query), body.status))),
  cancelOrder: async ({ books, params, query, commit }) =>
    sendRefunds(books, await commit(async (tx) => cancelOrder(tx, await asSeen(tx, params.id, query)))),
  placeOrder: ({ params, body, commit }) => commit((tx) => placeOrder(tx, params.id, body)),
  writeOffOrder: ({ params, query, commit }) =>
    commit(async (tx) => writeOffOrder(tx, await asSeen(tx, params.id, query))),
  voidSale: ({ params, query, commit }) => commit(async (tx) => voidSale(tx, await asSeen(tx, params.id, query))),
  reopenOrder: ({ params, commit }) => commit((tx) => reopenOrder(tx, params.id)),
  undoOrderStep: ({ params, query, commit }) =>
    commit(async (tx) => undoLatest(tx, await asSeen(tx, params.id, query))),
  deliverOrder: ({ params, query, body, commit }) =>
    commit(async (tx) => deliverOrder(tx, await asSeen(tx, params.id, query), body.lines)),
  async returnOrder({ books, params, query, body, commit }) {
    const { refundCents, order } = await commit(async (tx) =>
      returnOrder(tx, await asSeen(tx, params.id, query), body),
    );
    return { refundCents, order: await sendRefunds(books, order) };
  },
  undoReturn: async ({ books, params, query, commit }) =>
    sendRefunds(books, await commit(async (tx) => undoLatestReturn(tx, await asSeen(tx, params.id, query)))),
  coverShortages: ({ params, commit }) => commit((tx) => coverShortages(tx, params.id)),
  splitOffDropship: ({ params, commit }) => commit((tx) => splitOffDropship(tx, params.id)),
  makeDropshipOpenOrder: async ({ books, params, commit }) =>
    sendRefunds(books, await commit((tx) => makeDropshipOpenOrder(tx, params.id))),
};
