import type { Shop } from '../shop';
import { byId, inDays, lines, party, type Samples } from './records';

async function invoiceBody(shop: Shop) {
  return {
    contactId: await shop.contact('Billed', { email: 'billed@example.com' }),
    lines: await lines(shop),
    dueDate: inDays(9),
  };
}
const invoice = async (shop: Shop) => shop.call('createInvoice', { body: await invoiceBody(shop) });

async function message(shop: Shop) {
  const { id: refId } = await shop.call('sendInvoice', byId(await invoice(shop)));
  return byId((await shop.call('listOutbox', { query: { refId } })).items[0]!);
}

export const invoiceSamples: Samples = {
  createInvoice: async (shop) => ({ body: { ...(await invoiceBody(shop)), partyId: (await party(shop)).id } }),
  getInvoice: async (shop) => byId(await invoice(shop)),
  updateInvoice: async (shop) => ({ ...byId(await invoice(shop)), body: await invoiceBody(shop) }),
  sendInvoice: async (shop) => byId(await invoice(shop)),
  voidInvoice: async (shop) => byId(await invoice(shop)),
  openMessage: message,
  markMessage: async (shop) => ({ ...(await message(shop)), body: { status: 'sentByHand' } }),
};
