import { createApiClient } from '@direct-sales/api-client';
import type { Session } from '@direct-sales/contract';
import { dayOf, dayStart } from '@direct-sales/domain';
import { test as base } from '../support';
import { Consultant } from '../support/consultant';
import { startServerAt, workerServer, type TestServer } from '../support/server';

const TIME_ZONE = 'America/Chicago';
const EVENING_MS = 19.5 * 3_600_000;

function pick<Item>(items: Item[], matches: (item: Item) => boolean = () => true): Item {
  const item = items.find(matches);
  if (!item) throw new Error(`The sample account has nothing for ${matches.toString()}`);
  return item;
}

/** Starts a server on which it is this evening, so that the sample's times of day are likely ones. */
export function startEveningServer(env?: Record<string, string>): Promise<TestServer> {
  return startServerAt(dayStart(dayOf(Date.now(), TIME_ZONE), TIME_ZONE) + EVENING_MS, env);
}

/** Opens an account with a month of business, and finds the records that the tour shows. */
async function openSample(serverUrl: string): Promise<Sample> {
  const body = { timeZone: TIME_ZONE };
  const session = await createApiClient({ serverUrl: () => serverUrl }).call('openSampleAccount', { body });
  const api = createApiClient({ serverUrl: () => serverUrl, token: session.token });
  const orders = (await api.call('listOrders')).items;
  const sales = orders.filter(({ kind }) => kind === 'customer');
  const products = (await api.call('listProducts')).items;
  const parties = (await api.call('listParties')).items;
  const party = pick(parties, ({ status }) => status === 'active');
  const invoice = pick((await api.call('listInvoices')).items);
  const link = pick((await api.call('listLinks')).items);
  const lines = [{ productId: pick(products, ({ sku }) => sku === 'WAX-201').id, qty: 1 }];
  const loan = await api.call('createLoan', { body: { consultant: 'Tess Morgan', direction: 'lent', lines } });

  return {
    session,
    loan: loan.id,
    product: pick(products, ({ sku }) => sku === 'CAN-101').id,
    bundle: pick(products, ({ source }) => source === 'bundle').id,
    host: pick((await api.call('listContacts')).items, ({ name }) => name === 'Ana Ruiz').id,
    partPaidOrder: pick(sales, (order) => order.balanceCents > 0 && order.balanceCents < order.totalCents).id,
    paidOrder: pick(sales, ({ status }) => status === 'paid').id,
    completedOrder: pick(sales, ({ status, lines }) => status === 'completed' && lines.length === 3).id,
    wholesaleOrder: pick(orders, ({ kind, status }) => kind === 'wholesale' && status !== 'completed').id,
    party: party.id,
    completedParty: pick(parties, ({ status }) => status === 'completed').id,
    invoice: invoice.id,
    link: link.id,
    conversation: pick((await api.call('listConversations')).items).id,
    urls: {
      invoice: invoice.url,
      link: link.url,
      rsvp: party.rsvpUrl,
      host: pick((await api.call('getParty', { params: party })).hosts).pageUrl,
      sales: (await api.call('getSalesPage')).url,
    },
  };
}

type OrderName = `${'partPaid' | 'paid' | 'completed' | 'wholesale'}Order`;
type RecordName = 'product' | 'bundle' | 'host' | 'party' | 'completedParty' | 'invoice' | 'link' | 'conversation';

/** The sample account: the ids of its records, and the addresses of its public pages. */
export interface Sample extends Record<OrderName | RecordName | 'loan', string> {
  session: Session;
  urls: Record<'invoice' | 'link' | 'rsvp' | 'host' | 'sales', string>;
}

/** The tests of a worker share one `sample`, which `shopkeeper` opens. */
export const test = base.extend<{ shopkeeper: Consultant }, { sample: Sample }>({
  server: workerServer(startEveningServer),
  sample: [async ({ server }, use) => use(await openSample(server.url)), { scope: 'worker', timeout: 120_000 }],
  shopkeeper: ({ page, server, sample }, use) => use(new Consultant(page, server.url, sample.session)),
});
