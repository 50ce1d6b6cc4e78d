import { dayOf } from '@direct-sales/domain';
import { expect, expectAccessible, shown } from './support';
import { Consultant } from './support/consultant';
import { handedOn } from './support/other-apps';
import { startServer, startServerAt } from './support/server';
import { approveMerchant } from './support/selling';
import { expectGoodPage, test } from './support/shopping';
import { stockProduct } from './support/stock';

const DAY = 86_400_000;

test('she writes and sends an invoice, and her customer pays it by card', async ({
  page,
  practiceConsultant: consultant,
  newCustomer,
  taps,
}) => {
  const { api } = consultant;
  await approveMerchant(consultant);
  await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  await api.call('createContact', { body: { name: 'Maya Chen', email: 'maya@example.com' } });
  await consultant.open('invoices');
  await taps.on('Create an invoice');
  await taps.on('Send invoice');
  await expect(shown(page, 'Choose who the invoice is for.')).toBeVisible();
  await taps.on(/^Customer/);
  await taps.on(/Maya Chen/);
  await taps.on('Add products');
  await taps.on(page.getByRole('button', { name: /^Rose soap/ }).first());
  await taps.on('Done');
  await expectAccessible(page);
  await taps.on('Save');
  await expect(page.getByRole('heading', { name: 'Invoice #1' })).toBeVisible();

  await taps.on('Edit');
  await taps.on(page.getByRole('button', { name: /^Rose soap/ }));
  await taps.on('One more');
  await taps.on('Done');
  await taps.on('Send invoice');
  await expect(shown(page, 'Waiting in Ready to send')).toBeVisible();
  await expectAccessible(page);

  const [message] = (await api.call('listOutbox')).items;
  const customer = await newCustomer();
  await customer.goto(/http\S+/.exec(message!.text)![0]);
  await expectGoodPage(customer, 'Amount due');
  await customer.getByRole('button', { name: 'Pay by card' }).click();
  await customer.getByRole('button', { name: /4242/ }).click();
  await expectGoodPage(customer, 'Confirm your payment');
  await customer.getByRole('button', { name: 'Pay $40.00 by card' }).click();
  await expectGoodPage(customer, 'This invoice is paid');

  await taps.on('Back');
  await expect(page.getByRole('button', { name: /Maya Chen/ })).toContainText('Paid');
  await expectAccessible(page);
});

test('an invoice due yesterday turns overdue when the job runs, and she is told', async ({
  page,
  server,
  newCustomer,
  taps,
}) => {
  const yesterday = await startServerAt(Date.now() - DAY, { DATA_DIR: server.dataDir });
  const earlier = await Consultant.signUp(page, yesterday.url, false);
  try {
    const { id: contactId } = await earlier.api.call('createContact', { body: { name: 'Maya Chen' } });
    const lines = [{ productId: await stockProduct(earlier.api, 'Rose soap', { qty: 5 }), qty: 2 }];
    const dueDate = dayOf(Date.now() - DAY, earlier.session.user.timeZone);
    const { id } = await earlier.api.call('createInvoice', { body: { contactId, lines, dueDate } });
    expect((await earlier.api.call('sendInvoice', { params: { id } })).status).toBe('sent');
  } finally {
    await yesterday.stop();
  }
  // A server runs its jobs as it starts.
  await (await startServer({ DATA_DIR: server.dataDir })).stop();

  const consultant = new Consultant(page, server.url, earlier.session);
  const { items: notices } = await consultant.api.call('listNotifications');
  expect(notices).toMatchObject([{ kind: 'invoiceOverdue' }]);
  await consultant.open();
  await taps.on(/Unpaid invoices/);
  await expect(page.getByRole('button', { name: /^Maya Chen/ })).toContainText('Overdue');
  await taps.on(/^Maya Chen/);

  const customer = await newCustomer();
  await customer.goto((await consultant.api.call('getInvoice', { params: { id: notices[0]!.refId } })).url);
  await expectGoodPage(customer, /This invoice was due on/);
  await taps.on('More actions');
  await taps.on('Void invoice');
  await taps.on('Void');
  await expect(page.getByRole('button', { name: 'Open the order' })).toBeVisible();
  await customer.reload();
  await expectGoodPage(customer, 'This invoice is void');
});

test('she texts an invoice to a corrected number, and takes cash for it', async ({ page, consultant, taps }) => {
  const { api, session } = consultant;
  const { id: contactId } = await api.call('createContact', { body: { name: 'Maya Chen', phone: '202 555 0143' } });
  const lines = [{ productId: await stockProduct(api, 'Rose soap', { qty: 5 }), qty: 2 }];
  const dueDate = dayOf(Date.now() + DAY, session.user.timeZone);
  const { id } = await api.call('createInvoice', { body: { contactId, lines, dueDate } });
  await consultant.open(`invoices/${id}`);
  await taps.on('Send invoice');
  await expect(shown(page, 'Waiting in Ready to send')).toBeVisible();
  await api.call('updateContact', { params: { id: contactId }, body: { phone: '202 555 0199' } });
  expect(await handedOn(page, taps, 'Text: Maya Chen')).toMatch(/^sms:2025550199.*invoice #1 for \$40\.00/s);
  await page.reload();
  await taps.on('I sent it');
  await expect(shown(page, /^You sent it to Maya Chen/)).toBeVisible();
  await taps.on('Take payment');
  await taps.on(/^Cash/);
  await taps.on('Record payment');
  await taps.on('Done');
  await expect(shown(page, /^Paid \w+ \d+, \d+$/)).toBeVisible();
});
