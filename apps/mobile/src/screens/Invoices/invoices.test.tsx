import type { Invoice, OutgoingMessage } from '@direct-sales/contract';
import { blankOrder } from '@direct-sales/domain';
import { onePage } from '@direct-sales/stand-ins';
import { screen, within } from '@testing-library/react-native';
import { press, renderScreen, wait } from '../../test/render-app';

const AT = '2027-03-01T18:00:00.000Z';

const DRAFT: Invoice = {
  ...blankOrder({ id: 'invoice', number: 7, kind: 'customer', createdAt: AT }),
  ...{ orderId: 'order', contactId: 'contact', contactName: 'Maya Chen', totalCents: 4000, balanceCents: 4000 },
  ...{ status: 'draft', fulfillment: 'inventory', dueDate: '2027-03-10' },
  ...{ sentAt: null, lastReminderAt: null, nextReminderOn: null },
  ...{ url: 'https://shop.example.com/pay/secret', urlIsPublic: true, messageState: 'none' },
};
const SENT: Invoice = {
  ...DRAFT,
  status: 'sent',
  messageState: 'sent',
  frozen: true,
  sentAt: AT,
  nextReminderOn: '2027-03-07',
};

const QUEUED: OutgoingMessage = {
  ...{ id: 'message', refId: 'invoice', name: 'Maya Chen', email: 'maya@example.com', phone: null },
  ...{ subject: 'Invoice', text: 'Hello', status: 'queued', problem: null, createdAt: AT, sentAt: null },
  ...{ kind: 'invoice', openedAt: null },
};

test('an empty list leads to the editor, which asks for a customer', async () => {
  await renderScreen('Invoices', {
    answers: { listInvoices: onePage(), listOutbox: onePage(), listCoupons: onePage() },
  });
  await press('Create an invoice');
  await press('Send invoice');
  expect(screen.getByText('Choose who the invoice is for.')).toBeTruthy();
});

test('a sent invoice shows as mailed only once the server has mailed it', async () => {
  const api = await renderScreen('InvoiceDetail', {
    params: { invoiceId: 'invoice' },
    answers: { getInvoice: DRAFT, listOutbox: onePage() },
  });
  api.answer({ sendInvoice: SENT, getInvoice: SENT, listReportedPayments: onePage(), listOutbox: onePage(QUEUED) });
  await press('Send invoice');
  expect(await screen.findByText('Being mailed to maya@example.com.')).toBeTruthy();
  expect(screen.getByText('Next reminder Mar 7, 2027')).toBeTruthy();

  api.answer({ listOutbox: onePage({ ...QUEUED, status: 'mailed', sentAt: AT }) });
  await wait(3500);
  expect(await screen.findByText(/^Mailed to maya@example.com/)).toBeTruthy();
});

test('R4: an invoice reads "Sent" only once its message has left, in the list and on its screen', async () => {
  const listOutbox = onePage<OutgoingMessage>({ ...QUEUED, status: 'ready' });
  const waiting: Invoice = { ...SENT, messageState: 'ready' };
  const listInvoices = onePage(waiting, { ...SENT, id: 'other', number: 8, contactName: 'Zoë Park' });
  await renderScreen('Invoices', {
    answers: { listInvoices, listOutbox, getInvoice: waiting, listReportedPayments: onePage() },
  });
  expect(within(await screen.findByRole('button', { name: /Zoë Park/ })).getByText('Sent')).toBeTruthy();
  await press('Ready to send');
  expect(await screen.findByText('Waiting in Ready to send')).toBeTruthy();
  expect(screen.getByText('Ready to send')).toBeTruthy();
  expect(screen.queryByText('Sent')).toBeNull();
});

test('a dismissed invoice reads "Not sent", and a void one shows the refund that is due', async () => {
  const refunds = [{ id: 'refund', paymentId: 'payment', amountCents: 1500, status: 'due' as const, at: AT }];
  const voided: Invoice = { ...SENT, id: 'void', contactName: 'Zoë Park', status: 'void', refunds };
  const listInvoices = onePage<Invoice>({ ...SENT, messageState: 'none' }, voided);
  await renderScreen('Invoices', { answers: { listInvoices, getInvoice: voided } });
  expect(await screen.findByText('Not sent')).toBeTruthy();
  await press(/Zoë Park/);
  expect(await screen.findByText('$15.00 is still to be refunded to Zoë Park.')).toBeTruthy();
});
