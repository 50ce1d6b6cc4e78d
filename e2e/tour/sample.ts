import { createApiClient } from '@direct-sales/api-client';
import type { Session } from '@direct-sales/contract';
import type { Page } from '@playwright/test';
import { test as base } from '../support';
import { Consultant } from '../support/consultant';

function pick<Item>(items: Item[], matches: (item: Item) => boolean = () => true): Item {
  const item = items.find(matches);
  if (!item) throw new Error(`The sample account has nothing for ${matches.toString()}`);
  return item;
}

/** A time zone where it is now evening, so that the sample's times of day are likely ones. */
function eveningZone(): string {
  const hourIn = (timeZone: string): number =>
    Number(new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' }));
  return pick(Intl.supportedValuesOf('timeZone'), (zone) => hourIn(zone) >= 18 && hourIn(zone) <= 20);
}

/** Opens an account with a month of business, and finds the records that the tour shows. */
async function openSample(serverUrl: string): Promise<Sample> {
  const body = { timeZone: eveningZone() };
  const session = await createApiClient({ serverUrl: () => serverUrl }).call('openSampleAccount', { body });
  const api = createApiClient({ serverUrl: () => serverUrl, token: session.token });
  const orders = (await api.call('listOrders')).items;
  const sales = orders.filter(({ kind }) => kind === 'customer');
  const products = (await api.call('listProducts')).items;
  const parties = (await api.call('listParties')).items;
  const party = pick(parties, ({ status }) => status === 'active');
  const invoice = pick((await api.call('listInvoices')).items);
  const link = pick((await api.call('listLinks')).items);

  return {
    session,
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
    urls: { invoice: invoice.url, link: link.url, rsvp: party.rsvpUrl, sales: (await api.call('getSalesPage')).url },
  };
}

type OrderName = `${'partPaid' | 'paid' | 'completed' | 'wholesale'}Order`;
type RecordName = 'product' | 'bundle' | 'host' | 'party' | 'completedParty' | 'invoice' | 'link' | 'conversation';

/** The sample account: the ids of its records, and the addresses of its public pages. */
export interface Sample extends Record<OrderName | RecordName, string> {
  session: Session;
  urls: Record<'invoice' | 'link' | 'rsvp' | 'sales', string>;
}

/** The tour changes no books, so the tests of a worker share one `sample`, which `shopkeeper` opens. */
export const test = base.extend<{ shopkeeper: Consultant }, { sample: Sample }>({
  sample: [async ({ server }, use) => use(await openSample(server.url)), { scope: 'worker', timeout: 120_000 }],
  shopkeeper: ({ page, server, sample }, use) => use(new Consultant(page, server.url, sample.session)),
});

/** Waits until the screen has its answers and its icons. */
export async function settled(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(() => !document.querySelector('[aria-label="Loading"]')?.checkVisibility());
  await page.evaluate(() => document.fonts.ready);
}
