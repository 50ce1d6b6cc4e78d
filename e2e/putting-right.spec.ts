import { expect, expectAccessible, field, shown, test } from './support';
import { openPayment, ordersOf, row, stockUp, total } from './support/selling';
import { keyIn } from './support/stock';

test('P10, T10, P14: an order goes on account, is changed, undone, returned and written off', async ({
  page,
  consultant,
  taps,
}) => {
  const { api } = consultant;
  const [productId] = [await stockUp(consultant, 'Gift set', 2500), await stockUp(consultant, 'Soap', 1000)];
  await api.call('createContact', { body: { name: 'Maya Chen' } });
  const { id } = await openPayment(consultant, [{ productId, qty: 2 }], { handOver: true });
  const menu = async (action: string | RegExp) => {
    await taps.on('More actions');
    await taps.on(action);
  };
  await taps.on(row(page, 'Cash'));
  await keyIn(page, 20);
  await taps.on('Record payment');
  await expect(shown(page, '$20.00 of $50.00 paid')).toBeVisible();

  await api.call('updateProduct', { params: { id: productId }, body: { priceCents: 3000 } });
  await menu('Change the order');
  await taps.on(row(page, 'Add products'));
  await taps.on(row(page, 'Soap'));
  await taps.on('Review cart');
  await expect(shown(page, '$20.00 is paid, which leaves $40.00.')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Take payment');
  await expect(shown(page, '$20.00 of $60.00 paid')).toBeVisible();
  await taps.on('Finish later');
  await taps.on('Hand the items over now');
  await expect(shown(page, '$40.00 is on account')).toBeVisible();

  await consultant.open(`orders/${id}`);
  await taps.on('Name the customer');
  await taps.on(/Maya Chen/);
  await menu('Undo last delivery');
  await taps.on('Undo delivery');
  await expect(shown(page, 'All delivered')).toHaveCount(0);
  await menu('Deliver');
  await taps.on('Mark 3 units delivered');
  await menu('Return items');
  await taps.on('Increase Soap');
  await expect(shown(page, '$10.00 comes off what is owed.')).toBeVisible();
  await taps.on('Return 1 unit');
  await menu('Write off $30.00');
  await expect(shown(page, 'You keep the $20.00 that was paid')).toBeVisible();
  await taps.on('Write it off');
  await expect(shown(page, '$30.00 was never paid')).toBeVisible();
  await expectAccessible(page);
  await menu('Take back the write-off');
  await expect(page.getByRole('button', { name: 'Take payment · $30.00' })).toBeVisible();
  await consultant.open('balances');
  await expect(page.getByRole('button', { name: /Maya Chen.*\$30\.00/ })).toBeVisible();
});

test('P4, P7, P11: dropship becomes open-order, a split is paid off on its day, and all of it comes back', async ({
  page,
  consultant,
  taps,
}) => {
  const productId = await stockUp(consultant, 'Gift set', 5795);
  const { id, createdAt } = await openPayment(consultant, [{ productId, qty: 1, fulfillment: 'dropship' }], {
    shippingRateCents: 700,
  });
  await expect(row(page, 'Cash')).toBeDisabled();
  await expect(row(page, 'Move dropship items')).toBeHidden();
  await taps.on(row(page, 'Make them open-order'));
  await taps.on('More actions');
  await taps.on('Paid on an earlier day');
  await taps.on(/^Check/);
  await taps.on(page.getByRole('radio', { name: '÷ 3' }));
  await taps.on('Record payment');
  await expect(shown(page, '$21.65 of $64.95 paid')).toBeVisible();
  await taps.on(row(page, 'Cash'));
  await page.keyboard.type('43.30');
  await taps.on('Record payment');
  await expect(shown(page, 'Paid in full: $64.95')).toBeVisible();
  expect((await ordersOf(consultant))[0]!.paidAt! < createdAt).toBe(true);

  await consultant.open(`orders/${id}/return`);
  await taps.on('Select everything');
  await taps.on(page.getByRole('radio', { name: 'Venmo' }));
  await expect(shown(page, 'You hand back $64.95 now: Venmo.')).toBeVisible();
  await expectAccessible(page);
  await taps.on('Return 1 unit');
  await expect.poll(async () => (await ordersOf(consultant))[0]?.refundedCents).toBe(6495);
  expect((await consultant.api.call('getTakings')).tenders).toContainEqual(
    expect.objectContaining({ label: 'Venmo', refundedCents: 6495 }),
  );
});

test('T2, T9, P11, P13: her own prices on a past sale of more than the books have', async ({
  page,
  consultant,
  taps,
}) => {
  const productId = await stockUp(consultant, 'Rose balm', 2000, 0);
  await consultant.open(`sale?productId=${productId}`);
  await taps.on(row(page, '1 × $20.00'));
  await field(page, 'Price each').fill('16');
  await taps.on('Done');
  await taps.on(row(page, 'Add an amount'));
  await keyIn(page, 4);
  await taps.on('Add to the cart');
  await taps.on(row(page, 'Discount the whole order'));
  await keyIn(page, 10);
  await taps.on('Done');
  await expect(total(page)).toContainText('$18.00');

  await taps.on(page.getByRole('radio', { name: 'Hand over' }));
  await taps.on('More actions');
  await taps.on('Record as a past sale');
  await expectAccessible(page);
  await taps.on('Record the sale');
  await expect(shown(page, 'You sold 1 more unit of Rose balm')).toBeVisible();
  await taps.on('Done');
  await expect(shown(page, 'Sale recorded afterwards: Cash $18.00 paid')).toBeVisible();
  expect(await ordersOf(consultant)).toMatchObject([
    { status: 'completed', totalCents: 1800, orderDiscountCents: 200 },
  ]);
});

test('a sale that is undone at the till gives its cart back, also when the answer is lost', async ({
  page,
  consultant,
  network,
  taps,
}) => {
  await stockUp(consultant, 'Rose balm', 2000);
  await consultant.open('sale');
  await taps.on(/^Rose balm/);
  await taps.on('Cash, exactly $20.00');
  await expect(shown(page, 'Recorded as #1')).toBeVisible();
  await network.loseNextAnswer(/\/void$/);
  await taps.on('Undo');
  await expect(row(page, '1 × $20.00')).toBeVisible();
  await expect(shown(page, 'Recorded as #1')).toBeHidden();
  expect(await ordersOf(consultant)).toMatchObject([{ status: 'cancelled', paidCents: 0 }]);
});
