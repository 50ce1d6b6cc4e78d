import { expect, expectAccessible, shown, test } from './support';
import { ordersOf, row, stockUp, total } from './support/selling';
import { untilCopied } from './support/till';

const CASH = /^Cash, exactly/;

test('from Home an exact sale is at most 4 taps and the next 2, and none waits for the server', async ({
  page,
  consultant,
  taps,
}) => {
  await stockUp(consultant, 'Rose balm', 700);
  await consultant.api.call('updateSettings', { body: { taxPercent: 8.25, minShippingCents: 700 } });
  await consultant.open();
  await untilCopied(page);
  const writes: string[] = [];
  let answer = (): void => undefined;
  const answering = new Promise<void>((resolve) => (answer = resolve));
  await page.route(/\/(sales|orders|products|coupons)\b/, async (route) => {
    if (route.request().method() !== 'GET') writes.push(new URL(route.request().url()).pathname);
    await answering;
    await route.fallback();
  });

  await taps.on('New sale');
  await taps.on(/^Rose balm/);
  await expect(page.getByRole('button', { name: CASH })).toBeDisabled();
  await expectAccessible(page);
  await taps.on(page.getByRole('radio', { name: 'Hand over' }).last());
  await taps.on('Cash, exactly $7.58');
  await expect(shown(page, 'Sending: $7.58, Cash.')).toBeVisible();
  expect(taps.count).toBe(4);
  answer();
  await expect(shown(page, 'Recorded as #1: $7.58, Cash.')).toBeVisible();

  await taps.on(/^Rose balm/);
  await page.getByRole('button', { name: 'Venmo, exactly $7.58' }).dblclick();
  await expect(shown(page, 'Recorded as #2: $7.58, Venmo.')).toBeVisible();
  expect(writes).toEqual([expect.stringMatching(/\/sales$/), expect.stringMatching(/\/sales$/)]);

  await consultant.open();
  await expect(shown(page, /sales? (to record|recorded)/)).toBeHidden();
  taps.count = 0;
  await taps.on('New sale');
  await taps.on(/^Rose balm/);
  await taps.on('Cash, exactly $7.58');
  await expect(shown(page, 'Recorded as #3')).toBeVisible();
  expect(taps.count).toBe(3);
  const sold = { status: 'completed', totalCents: 758 };
  expect(await ordersOf(consultant)).toMatchObject([sold, { ...sold, payments: [{ label: 'Venmo' }] }, sold]);
  expect((await consultant.api.call('listFulfillmentQueue')).items).toEqual([]);
});

test('the next sale starts at the top of the list, with no search', async ({ page, consultant, taps }) => {
  for (let shade = 10; shade < 40; shade += 1) await stockUp(consultant, `Balm ${shade}`, 2000);
  await consultant.open('sale');
  await page.getByRole('searchbox').fill('Balm');
  await row(page, 'Balm 10').hover();
  await page.mouse.wheel(0, 3000);
  await taps.on(/^Balm 39/);
  await taps.on(CASH);
  await expect(shown(page, 'Recorded as #1')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
  await expect(row(page, 'Balm 10')).toBeInViewport();
});

test('a mistaken sale is undone at the till or taken back later, and a new app gets its button', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const productId = await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open('sale');
  await taps.on(/^Rose balm/);
  await taps.on(CASH);
  await taps.on('Undo');
  await expect(total(page)).toContainText('$20.00');
  await expect(row(page, '1 × $20.00')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([{ status: 'cancelled', paidCents: 0 }]);

  await taps.on('Split it, or give change');
  await taps.on(/^Other/);
  await taps.on('Zelle');
  await taps.on('Add');
  await taps.on('Record the sale');
  await expect(shown(page, 'Recorded as #2: $20.00, Zelle.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Zelle, exactly/ })).toBeVisible();

  await consultant.open(`orders/${(await ordersOf(consultant))[0]!.id}`);
  await taps.on('More actions');
  await taps.on('Rung up by mistake');
  await taps.on('Take it back');
  await expect(shown(page, 'Sale taken back')).toBeVisible();
  expect(await api.call('getInventoryItem', { params: { productId } })).toMatchObject({ qty: 5, held: 0 });
  expect(await api.call('getTakings')).toMatchObject({ takenCents: 0, sales: { orders: 0, costCents: 0 } });
});

test('a small phone asks once how she delivers, and then gives that room to the products', async ({
  page,
  consultant,
  taps,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  for (const shade of 'ABCDE') await stockUp(consultant, `Shade ${shade}`, 700);
  await consultant.api.call('updateSettings', { body: { minShippingCents: 700 } });
  await consultant.open('sale');
  await taps.on(/^Shade A/);
  await taps.on(page.getByRole('radio', { name: 'Hand over' }).last());
  await expect(row(page, 'Shade E')).toBeInViewport({ ratio: 1 });
  await taps.on('Review cart');
  await expect(page.getByRole('radio', { name: 'Hand over' })).toBeChecked();
});
