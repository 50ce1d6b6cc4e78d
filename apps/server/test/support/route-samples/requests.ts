import type { Shop } from '../shop';
import { BUYER, Shopper } from '../shopper';
import { byId, lines, type Samples } from './records';

/** A visitor's request from a link, and her word that she has paid it. */
async function reported(shop: Shop) {
  await shop.call('updateSettings', { body: { waysToPay: [{ name: 'Venmo', address: '@test-shop' }] } });
  const { url } = await shop.call('createLink', { body: { cartLines: await lines(shop) } });
  const shopper = new Shopper(shop.server);
  const page = await shopper.submit(await shopper.open(url), BUYER);
  await shopper.submit(page, { report: 'paid', paidBy: 'Venmo' });
  const [order] = (await shop.call('listOrders', { query: { q: /Order (#\d+)/.exec(page.html)![1], limit: 1 } })).items;
  return (await shop.call('listReportedPayments', { query: { orderId: order!.id } })).items[0]!;
}

export const requestSamples: Samples = {
  answerRequests: async (shop) => ({ body: { orderIds: [(await reported(shop)).orderId], answer: 'accept' } }),
  recordReportedPayment: async (shop) => byId(await reported(shop)),
  dismissReportedPayment: async (shop) => byId(await reported(shop)),
};
