import type { paymentRoutes } from '@direct-sales/contract';
import { listCards, readCard, removeCard, storeCard } from '../services/payments/cards';
import { applyForMerchant, merchantState } from '../services/payments/merchant';
import { payOrder, voidOrderPayment } from '../services/payments/paying';
import { markRefundDue, markRefunded } from '../services/payments/refunds';
import { cancelPayment } from '../services/payments/waiting';
import type { Handlers } from './handler';

export const paymentHandlers: Handlers<typeof paymentRoutes> = {
  payOrder: ({ books, params, body, commit }) => payOrder(books, params.id, body, commit),
  voidPayment: ({ params, commit }) => commit((tx) => voidOrderPayment(tx, params.id, params.paymentId)),
  cancelPayment: ({ books, params }) => cancelPayment(books, params.id, params.paymentId),
  markRefunded: ({ params, body, commit }) => commit((tx) => markRefunded(tx, params.id, params.refundId, body)),
  markRefundDue: ({ params, commit }) => commit((tx) => markRefundDue(tx, params.id, params.refundId)),
  listCards: ({ books, query }) => listCards(books, query),
  async saveCard({ books, body, commit }) {
    const card = await readCard(books, body);
    return commit((tx) => storeCard(tx, body.contactId, card));
  },
  removeCard: ({ params, commit }) => commit((tx) => removeCard(tx, params.id)),
  applyForMerchant: ({ books }) => applyForMerchant(books),
  getMerchant: async ({ books }) => merchantState(books),
};
