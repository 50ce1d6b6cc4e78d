import { routes, type Route, type RouteName } from '@direct-sales/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { PUBLIC_PAGES } from '../src/pages';
import { leavesOf, replaced } from './support/leaves';
import { planParty } from './support/parties';
import { sampleRequest } from './support/route-samples';
import { visitorChat } from './support/route-samples/chat';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

const cursorOf = (values: unknown[]) => Buffer.from(JSON.stringify(values)).toString('base64url');

const ODD_TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '😀'.repeat(90),
    'ß'.repeat(60),
    '각'.repeat(190),
    'x'.repeat(3000),
    "'",
    '%',
    '\r\nBcc: x',
  ],
  ...[
    '__proto__',
    'constructor',
    'self',
    'operator',
    '<b>',
    '0000-01-01',
    '9999-12-31',
    '2027-02-30',
    '1970-01-01T00:00:00+23:59',
  ],
];
const ODD_NUMBERS = [0, -1, 0.1, 1e6, 1e8, 1e9, 2 ** 31, 2 ** 53 - 1, 1e308];
const ODD_SHAPES = [null, undefined, true, [], {}, [null], [[]], { length: 1 }];
const oddValue = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom<unknown>(...ODD_TEXTS, ...ODD_NUMBERS, ...ODD_SHAPES) },
  fc.jsonValue({ maxDepth: 2 }),
);
const ODD_CURSORS = [[], [null, null], ['\0', '\0'], [1e308, 1], [2 ** 53 - 1, 'x'], ['x', 'x', 'x'], [1, 1]].map(
  cursorOf,
);

const TRIES = Number(process.env.BAD_INPUT_TRIES ?? 25);

async function expectNoCrash(response: Response, sent: unknown) {
  await response.arrayBuffer();
  expect(response.status, JSON.stringify(sent)?.slice(0, 600)).toBeLessThan(500);
}

const takesInput = (route: Route) => route.body || route.query || route.uploadBytes || route.path.includes(':');

describe.each((Object.keys(routes) as RouteName[]).filter((name) => takesInput(routes[name])))('%s', (name) => {
  const route: Route = routes[name];
  test('never answers bad input with a 500', async () => {
    const shop = await openShop(server, { practice: true });
    const valid: object = { query: {}, ...(await sampleRequest(name, shop)) };
    const queryPaths = Object.keys(route.query?.shape ?? {}).map((field) => ['query', field]);
    const parents = leavesOf(valid).flatMap(({ path }) =>
      path[0] === 'body' && path.length > 1 ? [path.slice(0, -1)] : [],
    );
    const paths = [...leavesOf(valid).map(({ path }) => path), ...parents, ...queryPaths];

    for (const [path, odd] of fc.sample(fc.tuple(fc.constantFrom(...paths), oddValue), { seed: 8, numRuns: TRIES })) {
      const text = typeof odd === 'string' ? odd : JSON.stringify(odd ?? null);
      const value = path[0] !== 'body' ? Buffer.from(text).toString() : route.uploadBytes ? Buffer.from(text) : odd;
      const request = replaced(valid, path, value);
      await expectNoCrash(await shop.send(name, request as never), request);
    }
    for (const cursor of route.query?.shape.cursor ? ODD_CURSORS : []) {
      await expectNoCrash(await shop.send(name, replaced(valid, ['query', 'cursor'], cursor) as never), cursor);
    }
  });
});

test('a body nested as deep as its size allows is refused', async () => {
  const { token } = await openShop(server);
  const body = `{"lines":${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  const response = await fetch(`${server.url}/orders`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}` },
  });
  expect(response.status).toBe(422);
});

test('no public page answers a bad address or form with a 500', async () => {
  const shop = await openShop(server, { practice: true });
  const { id } = await shop.call('createInvoice', await sampleRequest('createInvoice', shop));
  const livePages = [
    (await shop.call('sendInvoice', { params: { id } })).url,
    (await shop.call('createLink', await sampleRequest('createLink', shop))).url,
    (await planParty(shop)).rsvpUrl,
    (await shop.call('getSalesPage')).url,
    (await shop.call('getMerchant')).testPaymentsUrl!,
    (await visitorChat(shop)).url,
  ];
  const deadPages = PUBLIC_PAGES.flatMap(({ path }) =>
    ['x', '%00', '%E0%A4%A'].map((id) => server.url + path.replace(/:\w+/g, id)),
  );
  const sound = {
    name: 'Guest',
    email: 'guest@example.com',
    address: '1 St',
    response: 'yes',
    way: 'card',
    text: 'Hi',
    key: 'k',
  };
  const fields = [
    ...Object.keys(sound),
    'phone',
    'cardToken',
    'totalCents',
    'qty',
    'decision',
    'paymentId',
    'password',
    'name[a]',
  ];
  const oddField = fc.tuple(fc.constantFrom(...fields), fc.constantFrom(...ODD_TEXTS, ...ODD_NUMBERS.map(String)));

  for (const url of [...livePages, ...deadPages]) {
    const page = await (await fetch(url)).text();
    const hidden = Object.fromEntries(
      [...page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g)].map(([, key, value]) => [key, value]),
    );
    for (const [field, value] of fc.sample(oddField, { seed: 9, numRuns: livePages.includes(url) ? TRIES * 2 : 2 })) {
      const body = new URLSearchParams({ ...sound, ...hidden, [field]: value });
      await expectNoCrash(await fetch(url, { method: 'POST', body, redirect: 'manual' }), [url, field, value]);
      await expectNoCrash(await fetch(`${url}?${new URLSearchParams({ [field]: value })}`, { redirect: 'manual' }), [
        url,
        field,
        value,
      ]);
    }
  }
});
