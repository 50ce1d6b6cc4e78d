import type { orderRoutes } from '@direct-sales/contract';
import { cancelOrder, deliverOrder, returnOrder, setOrderStatus } from '../services/orders/after-sale';
import { createOrder, currentOrder, updateOrder } from '../services/orders/building';
import { listFulfillmentQueue, listOrders, orderProgress } from '../services/orders/lists';
import { coverShortages, splitOffDropship } from '../services/orders/ways-out';
import { sendRefunds } from '../services/payments/settle';
import { loadCart } from '../services/wholesale/cart';
import { changeCart } from '../services/wholesale/cart-changes';
import type { Handlers } from './handler';

export const orderHandlers: Handlers<typeof orderRoutes> = {
  listOrders: ({ books, query }) => listOrders(books, query),
  listFulfillmentQueue: ({ books, query }) => listFulfillmentQueue(books, query),
  createOrder: ({ body, commit }) => commit((tx) => createOrder(tx, body)),
  getOrder: ({ books, params: { id } }) => (id === books.account.cart.id ? loadCart(books) : currentOrder(books, id)),
  getOrderProgress: ({ books, params }) => orderProgress(books, params.id),
  updateOrder: ({ params: { id }, body, commit }) =>
    commit((tx) => (id === tx.account.cart.id ? changeCart(tx, body) : updateOrder(tx, id, body))),
  setOrderStatus: async ({ books, params, body, commit }) =>
    sendRefunds(books, await commit((tx) => setOrderStatus(tx, params.id, body.status))),
  cancelOrder: async ({ books, params, commit }) =>
    sendRefunds(books, await commit((tx) => cancelOrder(tx, params.id))),
  deliverOrder: ({ params, body, commit }) => commit((tx) => deliverOrder(tx, params.id, body.lines)),
  async returnOrder({ books, params, body, commit }) {
    const { refundCents, order } = await commit((tx) => returnOrder(tx, params.id, body.lines));
    return { refundCents, order: await sendRefunds(books, order) };
  },
  coverShortages: ({ params, commit }) => commit((tx) => coverShortages(tx, params.id)),
  splitOffDropship: ({ params, commit }) => commit((tx) => splitOffDropship(tx, params.id)),
};
