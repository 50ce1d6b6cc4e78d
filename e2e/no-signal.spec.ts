import { dayOf } from '@direct-sales/domain';
import { expect, expectAccessible, field, PASSWORD, shown } from './support';
import { approveMerchant, openPayment, ordersOf, row, stockUp, total } from './support/selling';
import { test } from './support/shopping';
import { keyIn, stockProduct } from './support/stock';
import { storedOutbox, untilCopied } from './support/till';

const DAY = 24 * 60 * 60_000;
const CASH = /^Cash, exactly/;

test('ten sales with no signal are recorded in one tap the next day, each once', async ({
  page,
  practiceConsultant: consultant,
  network,
  newCustomer,
  taps,
}) => {
  test.slow();
  const { api, session } = consultant;
  const day = (at: number) => dayOf(at, session.user.timeZone);
  const fair = Date.parse(`${day(Date.now() - DAY)}T18:00:00Z`);
  async function shelve(name: string, priceCents: number, counted: number) {
    const productId = await stockProduct(api, name, { priceCents, wholesaleCents: 300 });
    const countedAt = new Date(fair - DAY).toISOString();
    await api.call('addStockMove', { body: { kind: 'count', productId, counted, countedAt } });
    return productId;
  }
  const [balm, cream, soap, candle] = [
    await shelve('Rose balm', 700, 20),
    await shelve('Night cream', 3000, 5),
    await shelve('Oat soap', 500, 3),
    await shelve('Fig candle', 1800, 1),
  ] as const;
  await approveMerchant(consultant);
  await api.call('updateSettings', { body: { taxPercent: 10, minShippingCents: 700 } });
  const link = await api.call('createLink', { body: { cartLines: [{ productId: candle, qty: 1 }] } });
  await consultant.open();
  await untilCopied(page);

  await network.disconnect();
  await page.clock.setSystemTime(fair);
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  const pick = (name: string) => taps.on(page.getByRole('button', { name: new RegExp(`^${name}`) }).first());

  await taps.on('New sale');
  await pick('Rose balm');
  await taps.on(page.getByRole('radio', { name: 'Hand over' }).last());
  await taps.on(CASH);
  await expect(shown(page, 'Ready: $7.70, Cash.')).toBeVisible();
  for (const tender of [CASH, CASH, /^Venmo, exactly/, /^Venmo, exactly/]) {
    await pick('Rose balm');
    await taps.on(tender);
  }
  expect(taps.count).toBe(4 + 4 * 2);
  await expect(row(page, '15 available')).toContainText('Rose balm');

  // Cash with change.
  await pick('Rose balm');
  await taps.on('Take payment');
  await expect(shown(page, 'No payment can be taken offline')).toBeVisible();
  await taps.on('Cash');
  await taps.on('$10');
  await taps.on('Add');
  await expect(shown(page, /^Change due$/).locator('../..')).toContainText('$2.30');
  await expectAccessible(page);
  await taps.on('Mark as ready');
  await expect(shown(page, 'Change due $2.30.')).toBeVisible();

  // Split.
  await pick('Night cream');
  await taps.on('Take payment');
  await taps.on('Cash');
  await keyIn(page, 20);
  await taps.on('Add');
  await taps.on('Check');
  await taps.on('Add');
  await taps.on('Mark as ready');

  // A new customer, whose sale starts as shipped.
  await pick('Night cream');
  await taps.on('Review cart');
  await taps.on('New customer');
  await field(page, 'Name').fill('Lena Novak');
  await taps.on('Add customer');
  await expect(total(page)).toContainText('$40.00');
  await taps.on(page.getByRole('radio', { name: 'Hand over' }));
  await taps.on(CASH);

  // One more than the books have, and the last candle.
  for (let units = 0; units < 4; units += 1) await pick('Oat soap');
  await taps.on(CASH);
  await pick('Fig candle');
  await taps.on(CASH);
  await expect(shown(page, 'Ready: $19.80, Cash.')).toBeVisible();
  await taps.on('Close');
  await taps.on('Back');

  await taps.on(page.getByRole('tab', { name: 'Inventory' }));
  await taps.on(/^Rose balm/);
  await taps.on('Count');
  await keyIn(page, 13);
  await taps.on(/^Save/);
  await expect.poll(() => storedOutbox(page, consultant)).toHaveLength(11);
  await page.goto('/app/');
  await expect(row(page, '10 sales to record')).toContainText('$154.00');

  // Meanwhile a link sells the last candle, and a price goes up.
  const customer = await newCustomer();
  await customer.goto(link.url);
  await customer.getByLabel('Your name').fill('Maya Chen');
  await customer.getByLabel('E-mail', { exact: true }).fill('maya@example.com');
  await customer.getByLabel('Delivery address').fill('12 Elm Street');
  for (const name of ['Pay by card', /4242/, 'Pay $26.80 by card'])
    await customer.getByRole('button', { name }).click();
  await expect(customer.getByText('This order is paid')).toBeVisible();
  await api.call('updateProduct', { params: { id: balm }, body: { priceCents: 900 } });

  await page.clock.setSystemTime(Date.now());
  await network.reconnect();
  await expect.poll(() => storedOutbox(page, consultant)).toHaveLength(10);
  expect(await ordersOf(consultant)).toHaveLength(1);
  await taps.on(page.getByRole('tab', { name: 'Inventory' }));
  await expect(page.getByRole('button', { name: /^Rose balm/ })).toContainText('13');
  await taps.on(page.getByRole('tab', { name: 'Home' }));
  await network.loseNextAnswer(/\/sales$/);
  await taps.on('Record 10 sales');
  await expect(shown(page, '10 recorded · 2 to check')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('Walk-up sale').first().hover();
  await page.mouse.wheel(0, 2000);
  await expect(row(page, '4 × Oat soap')).toContainText(/Oat soap.*Recorded as #10.*Oat soap/s);
  await expect(row(page, '1 × Fig candle')).toContainText('meant for order #1, now open-order');
  await taps.on('Done');
  await expect.poll(() => storedOutbox(page, consultant)).toEqual([]);

  const takingsOn = (at: number) => api.call('getTakings', { query: { from: day(at), to: day(at) } });
  const takings = await takingsOn(fair);
  expect(takings).toMatchObject({ takenCents: 15_400, sales: { orders: 10, taxCents: 1400, shippingCents: 0 } });
  const byTender = takings.tenders.map(({ method, label, paidCents }) => [label ?? method, paidCents]);
  expect(Object.fromEntries(byTender)).toEqual({ cash: 12_560, check: 1300, Venmo: 1540 });
  expect(await takingsOn(Date.now())).toMatchObject({ takenCents: 2680 });
  const stock = [balm, cream, soap, candle].map((productId) => api.call('getInventoryItem', { params: { productId } }));
  expect((await Promise.all(stock)).map(({ qty }) => qty)).toEqual([13, 3, 0, -1]);
  expect((await ordersOf(consultant)).filter(({ contactName }) => contactName === 'Lena Novak')).toHaveLength(1);
});

test('a ready sale is corrected or dropped, and outlasts a 401 without passing to another account', async ({
  page,
  consultant,
  practiceConsultant: other,
  network,
  taps,
}) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open();
  await untilCopied(page);
  await network.disconnect();
  await page.reload();
  await taps.on('New sale');
  for (const units of [1, 2]) {
    for (let each = 0; each < units; each += 1) await taps.on(row(page, 'Rose balm'));
    await taps.on(CASH);
  }
  await taps.on('Close');
  await taps.on('Back');
  await taps.on(row(page, '2 sales to record'));
  await taps.on(row(page, '2 × Rose balm'));
  await taps.on('Drop it');
  await taps.on(row(page, '1 × Rose balm'));
  await taps.on('Correct it');
  await taps.on(row(page, '1 × $20.00'));
  await field(page, 'Price each').fill('15');
  await taps.on('Done');
  await taps.on('Check what you were handed');
  await expect(shown(page, '$5.00 above the total')).toBeVisible();
  await taps.on('Remove Cash, $20.00');
  await taps.on('Check');
  await taps.on('Add');
  await taps.on('Save the correction');
  await expect(row(page, '1 × Rose balm')).toContainText(/Check.*\$15\.00/s);

  await consultant.api.call('signOut');
  await network.reconnect();
  await expect(shown(page, 'Your session has ended')).toBeVisible();
  await other.open('ready-sales');
  await expect(shown(page, 'No sales are waiting')).toBeVisible();
  expect(await ordersOf(other)).toEqual([]);
  await other.open('settings');
  await taps.on('Sign out');
  await field(page, 'E-mail').fill(consultant.session.user.email);
  await field(page, 'Password').fill(PASSWORD);
  await taps.on('Sign in');
  await expect(
    page.getByRole('tab', { name: 'Home' }).or(page.getByRole('button', { name: 'Sign out' })),
  ).toBeVisible();
  await page.goto('/app/');
  await taps.on('Record 1 sale');
  await expect(row(page, 'Recorded as #1')).toContainText('$15.00');
});

test('a cart that was stored, or being stored, as the signal went is sold as that same order', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  const { id } = await openPayment(consultant, [{ productId, qty: 2 }], { handOver: true });
  await untilCopied(page);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('getOrder');
  await network.disconnect();
  await page.reload();
  await taps.on('Note what you were handed');
  await taps.on(row(page, 'Cash'));
  await taps.on('Add');
  await taps.on('Mark as ready');
  await expect.poll(() => storedOutbox(page, consultant)).toHaveLength(1);
  await page.goto(`/app/orders/${id}/payment`);
  await expect(shown(page, 'You have sold this cart')).toBeVisible();

  await network.reconnect();
  await consultant.open('sale');
  await taps.on(/^Rose balm/);
  await page.waitForLoadState('networkidle');
  await page.route(/\/orders$/, (route) => network.disconnect().then(() => route.abort('internetdisconnected')), {
    times: 1,
  });
  await taps.on('Take payment');
  await taps.on('Note what you were handed');
  await taps.on(row(page, 'Cash'));
  await taps.on('Add');
  await taps.on('Mark as ready');

  await network.reconnect();
  await expect.poll(() => ordersOf(consultant)).toHaveLength(2);
  await taps.on('Record 2 sales');
  await expect(shown(page, /^2 recorded$/)).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([
    { status: 'completed', paidCents: 2000 },
    { id, status: 'completed', paidCents: 4000 },
  ]);
});

test('at a party that she never opened, a new guest and the host buy with a coupon that then ends', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  const { api } = consultant;
  await stockUp(consultant, 'Rose balm', 2000);
  const host = await api.call('createContact', { body: { name: 'Maya Chen' } });
  await api.call('addHostCredit', { body: { contactId: host.id, amountCents: 500, reason: 'Thanks' } });
  const coupon = await api.call('createCoupon', { body: { code: 'TEN', scope: 'cart', type: 'percent', value: 10 } });
  const creditRule = { percent: 10, thresholdCents: 0 };
  const party = await api.call('createParty', {
    body: {
      type: 'inPerson',
      title: 'Spring night',
      startsAt: new Date().toISOString(),
      hostIds: [host.id],
      creditRule,
    },
  });
  await consultant.open();
  await untilCopied(page);
  await network.disconnect();
  await page.goto(`/app/parties/${party.id}`);

  await taps.on('New cart');
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Review cart');
  await taps.on('New customer');
  await field(page, 'Name').fill('Lena Novak');
  await taps.on('Add customer');
  await taps.on(row(page, 'Add a coupon'));
  await field(page, 'Coupon code').fill('ten');
  await taps.on('Apply');
  await taps.on(CASH);
  await taps.on(page.getByRole('button', { name: /^Lena Novak/ }));
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Review cart');
  await taps.on('New customer');
  await field(page, 'Name').fill('lena novak');
  await taps.on('Use Lena Novak');
  await taps.on(CASH);
  await expect(row(page, 'Lena Novak')).toContainText(/\$38\.00\s*to record/);
  await taps.on(row(page, 'Maya Chen'));
  await taps.on(row(page, 'Rose balm'));
  await taps.on('Apply');
  await taps.on('Cash, exactly $15.00');
  await taps.on(row(page, 'Maya Chen'));
  await taps.on(row(page, 'Rose balm'));
  await expect(total(page)).toContainText('$20.00');
  await expect(shown(page, 'of host credit')).toBeHidden();

  await api.call('updateCoupon', { params: { id: coupon.id }, body: { active: false, value: 50 } });
  await expect.poll(() => storedOutbox(page, consultant)).toHaveLength(3);
  await network.reconnect();
  await consultant.open();
  await taps.on('Record 3 sales');
  await expect(shown(page, /^3 recorded/)).toBeVisible();
  expect((await ordersOf(consultant)).map(({ paidCents, status }) => [paidCents, status])).toEqual([
    [1500, 'completed'],
    [2000, 'completed'],
    [1800, 'completed'],
  ]);
  expect((await api.call('listContacts')).items.map(({ name }) => name)).toEqual(['Lena Novak', 'Maya Chen']);
});
