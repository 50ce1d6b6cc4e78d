import { byId, draft, paid, type Samples } from './records';

export const paymentSamples: Samples = {
  async payOrder(shop) {
    const order = await draft(shop);
    const card = await shop.call('saveCard', { body: { contactId: order.contactId!, cardToken: 'test_succeeded' } });
    return {
      ...byId(order),
      body: { method: 'card', savedCardId: card.id, amountCents: order.totalCents, label: 'Card' },
    };
  },
  async voidPayment(shop) {
    const { id, payments } = await paid(shop);
    return { params: { id, paymentId: payments[0]!.id } };
  },
  async cancelPayment(shop) {
    const { id, payments } = await shop.pay(await draft(shop), { cardToken: 'test_confirm' });
    return { params: { id, paymentId: payments[0]!.id } };
  },
  async markRefunded(shop) {
    const { id, refunds } = await shop.call('cancelOrder', byId(await paid(shop)));
    return { params: { id, refundId: refunds[0]!.id }, body: { method: 'other', label: 'Venmo' } };
  },
  async markRefundDue(shop) {
    const { id, refunds } = await shop.call('cancelOrder', byId(await paid(shop)));
    const params = { id, refundId: refunds[0]!.id };
    await shop.call('markRefunded', { params, body: {} });
    return { params };
  },
  saveCard: async (shop) => ({ body: { contactId: await shop.contact(), cardToken: 'test_succeeded' } }),
  async listCards(shop) {
    const { contactId } = await shop.call('saveCard', {
      body: { contactId: await shop.contact(), cardToken: 'test_succeeded' },
    });
    return { query: { contactId } };
  },
  removeCard: async (shop) => byId(await shop.call('saveCard', { body: { brand: 'Visa', last4: '1111' } })),
};
