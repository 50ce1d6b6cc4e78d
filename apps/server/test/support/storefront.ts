import type { LinkInput } from '@direct-sales/contract';
import { openShop } from './shop';
import { BUYER, Shopper } from './shopper';

const WAYS_TO_PAY = [
  { name: 'Venmo', address: '@test-shop' },
  { name: 'Zelle', address: 'zelle@example.com' },
];

/** An account with ways to be paid, and a link for one $20 item. */
export async function openStorefront(server: { url: string }, { practice = false, stock = 5 } = {}) {
  const shop = await openShop(server, { practice });
  await shop.call('updateSettings', { body: { waysToPay: WAYS_TO_PAY } });
  const productId = await shop.product({ name: 'Rose soap', qty: stock });
  const { id, url } = await shop.call('createLink', { body: { cartLines: [{ productId, qty: 1 }] } });
  const orders = async () => (await shop.call('listOrders')).items;
  return {
    ...{ shop, productId, url, orders },
    editLink: (body: Partial<LinkInput>) => shop.call('updateLink', { params: { id }, body }),
    notices: async () => (await shop.call('listNotifications')).items,
    reports: async () => (await shop.call('listReportedPayments')).items,

    /** A new visitor places the link's order. */
    async request(fields: Record<string, string> = {}) {
      const browser = new Shopper(server);
      const page = await browser.submit(await browser.open(url), { ...BUYER, ...fields });
      return { browser, page, order: (await orders())[0]! };
    },

    /** A sent invoice for $40. */
    async invoice() {
      const body = { contactId: await shop.contact(), lines: [{ productId, qty: 2 }], dueDate: '2099-01-01' };
      return shop.call('sendInvoice', { params: { id: (await shop.call('createInvoice', { body })).id } });
    },
  };
}
