import { beforeEach, expect, test } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;
let productId: string;

beforeEach(async () => {
  shop = await openShop(server, { practice: true });
  productId = await shop.product({ qty: 5 });
});

const charge = async (cardToken: string) => shop.pay(await shop.order([{ productId, qty: 1 }]), { cardToken });

async function decide(paymentId: string, decision: string) {
  const answer = await shop.postForm((await shop.call('getMerchant')).testPaymentsUrl!, { paymentId, decision });
  expect(answer.status).toBe(200);
  return answer.text();
}

test('a card that needs confirming is paid from the bank’s page, which then says goodbye', async () => {
  const order = await charge('test_confirm');
  const page = await shop.postForm(order.payments[0]!.nextStepUrl!, { decision: 'approve' });
  expect(await page.text()).toContain('You can close this page');
  expect((await shop.reload(order)).status).toBe('paid');
});

test('a cancelled confirmation can no longer be given', async () => {
  const order = await charge('test_confirm');
  const { id: paymentId, nextStepUrl } = order.payments[0]!;
  await shop.call('cancelPayment', { params: { id: order.id, paymentId } });
  await shop.postForm(nextStepUrl!, { decision: 'approve' });
  expect(await shop.reload(order)).toMatchObject({ paidCents: 0, payments: [{ status: 'failed', stopped: true }] });
});

test('pay later needs approving from $1,000', async () => {
  const order = await shop.order([{ productId, qty: 50, fulfillment: 'dropship' }]);
  expect((await shop.pay(order, { method: 'payLater' })).payments[0]!.nextStepUrl).toContain('/sandbox/confirm/');
});

test('a pending card that she cancels can still come late, and goes back', async () => {
  const order = await charge('test_pending');
  const paymentId = order.payments[0]!.id;
  await shop.call('cancelPayment', { params: { id: order.id, paymentId } });
  await decide(paymentId, 'approve');
  const late = { frozen: false, paidCents: 0, payments: [{ status: 'late' }], refunds: [{ status: 'succeeded' }] };
  expect(await shop.reload(order)).toMatchObject(late);
  expect((await shop.item(productId)).qty).toBe(5);
});

test('refunds fail or wait by the card', async () => {
  const failed = await shop.call('cancelOrder', { params: await charge('test_refund_failed') });
  expect(failed.refunds).toMatchObject([{ status: 'due', gateway: { failure: 'The card is closed.' } }]);
  const waiting = await shop.call('cancelOrder', { params: await charge('test_refund_pending') });
  expect(waiting.refunds[0]!.status).toBe('pending');
  await decide(waiting.refunds[0]!.id, 'approve');
  expect((await shop.reload(waiting)).refunds[0]!.status).toBe('succeeded');
});

test('a charge can be disputed, and the dispute lost', async () => {
  const order = await charge('test_succeeded');
  const paymentId = order.payments[0]!.id;
  expect(await decide(paymentId, 'dispute')).toContain('Lose the $20.00 dispute');
  await decide(`${paymentId}-dispute`, 'approve');
  expect(await shop.reload(order)).toMatchObject({ status: 'awaitingPayment', balanceCents: 2000 });
  expect(await decide(paymentId, 'payout')).toContain('changes nothing');
});

test('the application opens in a web view until it asks for the browser', async () => {
  const applicant = await openShop(server);
  const accounts = server.app.database.writer.updateTable('accounts');
  await accounts.set({ practice: 1 }).where('id', '=', applicant.user.id).execute();
  const { url, inBrowser } = await applicant.call('applyForMerchant');
  await applicant.postForm(url, { decision: 'browser' });
  expect([inBrowser, (await applicant.call('applyForMerchant')).inBrowser]).toEqual([false, true]);
});
