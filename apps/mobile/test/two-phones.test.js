import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { useServer } from '../../server/test/support/server';
import { partyBody } from '../../server/test/support/parties';
import { openShop } from '../../server/test/support/shop';

/* Two of the app's own stores against a real server, over a network that loses requests and answers. */

const server = useServer();
const PAGE = 3;

vi.mock('../src/device/default-server', () => ({ defaultServerUrl: () => '' }));
vi.mock('../src/device/random-id', () => ({ randomId: () => crypto.randomUUID() }));
afterEach(() => vi.doUnmock('@react-native-async-storage/async-storage'));

function memoryStorage() {
  const texts = new Map();
  return {
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
    getAllKeys: async () => [...texts.keys()],
    multiGet: async (keys) => keys.map((key) => [key, texts.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => texts.delete(key)),
  };
}

/** The app's modules, loaded afresh around a storage of their own. */
async function installApp() {
  const storage = memoryStorage();
  vi.resetModules();
  vi.doMock('@react-native-async-storage/async-storage', () => ({ default: storage }));
  const app = {};
  const store = ['store', 'connection/slice', 'copy/hooks', 'copy/lists', 'copy/sync', 'counts/thunks'];
  for (const path of [...store, 'outbox/entries', 'outbox/sending', 'outbox/writes'])
    Object.assign(app, await import(/* @vite-ignore */ `../src/store/${path}.ts`));
  return app;
}

class Phone {
  /** What befalls its next calls, in turn: `request` or `answer` is lost, or `nothing`. */
  cuts = [];

  constructor(app, { token, user }) {
    this.app = app;
    this.session = { token, user, serverUrl: server.url };
  }

  adapter = async ({ url, method, params, headers, data }) => {
    const lost = this.cuts.shift();
    if (lost === 'request') throw new Error('No signal.');
    const query = url === '/changes' ? `?${new URLSearchParams({ since: params.since ?? '', limit: PAGE })}` : '';
    const response = await fetch(server.url + url + query, { method, headers: headers.toJSON(), body: data });
    const text = await response.text();
    if (lost === 'answer') throw new Error('No signal.');
    return { status: response.status, headers: {}, data: text };
  };

  async restart() {
    await this.store?.dispatch((_dispatch, _getState, { persistence }) => persistence.close());
    this.store = await this.app.openStore({ session: this.session, adapter: this.adapter, onExpired: expect.fail });
  }

  /** A write from a screen that she leaves at once. */
  write(name, request) {
    const sent = this.app.sendAndAwait(this.app.newEntry(name, request), AbortSignal.abort());
    return this.store.dispatch(sent).then(
      () => 'taken',
      ({ code, isRefusal }) => (code === 'waiting' ? 'taken' : isRefusal || code === 'heldBack' ? 'refused' : code),
    );
  }

  async reconnect() {
    const { app, store } = this;
    store.dispatch(app.connectionNoted({ reachable: true }));
    const ready = store.getState().outbox.entries.filter(({ state }) => state === 'ready');
    await store.dispatch(app.release(ready.map(({ key }) => key)));
  }

  sync() {
    return this.store.dispatch(this.app.syncCopy.initiate(undefined, { subscribe: false, forceRefetch: true }));
  }

  rows(name, query) {
    const shop = this.app.selectShop(this.store.getState());
    return this.app.localRows(shop, name, query, Infinity, { now: Date.now(), timeZone: this.session.user.timeZone });
  }
}

const LISTS = [
  ['listProducts', {}],
  ['listProducts', { q: 'item 1' }],
  ['listInventory', {}],
  ['listInventory', { low: true }],
  ['listInventory', { out: true }],
  ['listContacts', {}],
  ['listCoupons', {}],
  ['listParties', { open: true }],
];

const ACTIONS = [
  'sell',
  'sell',
  'sell',
  'count',
  'adjust',
  'addContact',
  'credit',
  'addCoupon',
  'reprice',
  'comeAndGo',
];
const step = fc.record({
  phone: fc.nat(1),
  action: fc.constantFrom(...ACTIONS, 'sync', 'sync', 'reconnect', 'reconnect', 'restart'),
  product: fc.nat(3),
  units: fc.integer({ min: 1, max: 4 }),
  cuts: fc.array(fc.constantFrom('nothing', 'request', 'answer'), { maxLength: 3 }),
});

test('two phones with random cuts end with copies equal to the server, and nothing recorded twice', async () => {
  const apps = [await installApp(), await installApp()];

  async function walk(steps) {
    const shop = await openShop(server);
    const ids = [];
    for (const name of ['Item 0', 'Item 1', 'Item 2'])
      ids.push(await shop.product({ name, priceCents: 700, qty: 6, minQty: 3 }));
    const components = [ids[0], ids[1]].map((productId) => ({ productId, qty: 1 }));
    ids.push(
      (
        await shop.call('createProduct', {
          body: { source: 'bundle', sku: 'SET', name: 'Set', priceCents: 700, components },
        })
      ).id,
    );
    const host = await shop.call('createContact', { body: { name: 'Host' } });
    const party = await shop.call('createParty', { body: partyBody([host.id]) });
    const phones = apps.map((app) => new Phone(app, shop));
    for (const phone of phones) await phone.restart();

    const meant = { sales: [], counts: 0, adjustments: 0, contacts: ['Host'], creditCents: 0, coupons: [] };
    let passing;
    for (const [index, { action, units, cuts, ...chosen }] of steps.entries()) {
      const phone = phones[chosen.phone];
      const { app, store } = phone;
      const productId = ids[chosen.product];
      const itemId = ids[chosen.product % 3];
      const write = async (name, body) => {
        const outcome = await phone.write(name, { body });
        expect(['taken', 'refused']).toContain(outcome);
        return outcome === 'taken';
      };
      phone.cuts = [...cuts];
      const actions = {
        async sell() {
          const lines = [{ productId, qty: units, unitCents: 700, fulfillment: 'inventory' }];
          const payments = [{ method: 'cash', amountCents: 700 * units }];
          const body = { lines, payments, handOver: true, note: `sale ${index}`, soldAt: new Date().toISOString() };
          const options = { group: 'sales', takes: [{ productId, qty: units }] };
          await store.dispatch(app.holdForTap('recordSale', { body: { ...body, partyId: party.id } }, options));
          meant.sales.push(body.note);
        },
        async count() {
          await store.dispatch(
            app.saveCounts([store.dispatch(app.makeCount({ productId: itemId, name: 'Item' }, 100 + index))]),
          );
          meant.counts += 1;
        },
        async adjust() {
          const body = { kind: 'adjust', productId: itemId, delta: units, cause: 'correction', note: `found ${index}` };
          if (await write('addStockMove', body)) meant.adjustments += 1;
        },
        async addContact() {
          if (await write('createContact', { name: `Guest ${index}` })) meant.contacts.push(`Guest ${index}`);
        },
        async credit() {
          const body = { contactId: host.id, amountCents: 100 + index, reason: 'Thanks' };
          if (await write('addHostCredit', body)) meant.creditCents += body.amountCents;
        },
        async addCoupon() {
          if (await write('createCoupon', { code: `C${index}`, scope: 'bogo' })) meant.coupons.push(`C${index}`);
        },
        reprice: () =>
          shop.call('updateProduct', {
            params: { id: itemId },
            body: { priceCents: 800 + index, wholesaleCents: index },
          }),
        async comeAndGo() {
          passing = passing
            ? await shop.call('deleteProduct', { params: { id: passing } })
            : await shop.product({ name: `Passing ${index}` });
        },
        sync: () => phone.sync(),
        reconnect: () => phone.reconnect(),
        restart: () => phone.restart(),
      };
      await actions[action]();
    }

    for (const phone of phones) {
      phone.cuts = [];
      await phone.reconnect();
    }
    const all = async (name, query) => (await shop.call(name, { query: { ...query, limit: 200 } })).items;
    for (const phone of phones) {
      await phone.sync();
      for (const place of ['in memory', 'from its storage']) {
        for (const [name, query] of LISTS)
          expect(phone.rows(name, query), `${name} ${place}`).toMatchObject(await all(name, query));
        await phone.restart();
      }
      const left = phone.store.getState().outbox.entries.filter(({ state }) => state !== 'sent');
      expect(left.filter(({ problem }) => problem?.code !== 'countSuperseded')).toEqual([]);
      meant.counts -= left.length;
    }

    const moves = await all('listStockMoves');
    expect({
      sales: (await all('listOrders', { kind: 'customer' })).map(({ note }) => note).sort(),
      counts: moves.filter(({ counted }) => counted >= 100).length,
      adjustments: moves.filter(({ note }) => note?.startsWith('found ')).length,
      contacts: (await all('listContacts')).map(({ name }) => name).sort(),
      creditCents: (await shop.call('getContact', { params: { id: host.id } })).creditBalanceCents,
      coupons: (await all('listCoupons')).map(({ code }) => code).sort(),
    }).toEqual({ ...meant, sales: meant.sales.sort(), contacts: meant.contacts.sort(), coupons: meant.coupons.sort() });
  }

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), walk), {
    seed: 16,
    numRuns: 5,
    endOnFailure: true,
  });
});
