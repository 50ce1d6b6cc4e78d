import { join } from 'node:path';
import type { Order } from '@direct-sales/domain';
import { afterAll, afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { paymentJobs } from '../src/jobs/payments';
import { DAY, HOUR } from '../src/time';
import { startProcessor } from './support/processor/processor';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const processor = await startProcessor();
Object.assign(process.env, processor.env);
const server = useServer({ PAYMENT_GATEWAY: join(import.meta.dirname, 'support/processor/gateway.js') });
afterAll(() => processor.stop());

let shop: Shop;
let productId: string;

beforeEach(async () => {
  Object.assign(processor, { noticeUrl: `${server.url}/gateways/processor/notices`, refundsStart: 'paid', faults: {} });
  processor.forgetNotices();
  shop = await openShop(server);
  const accounts = server.app.database.writer.updateTable('accounts');
  await accounts.set({ merchantStatus: 'active' }).where('id', '=', shop.user.id).execute();
  productId = await shop.product({ qty: 5 });
});
afterEach(() => void vi.useRealTimers());

/** A $20 order, charged to one of the stand-in's cards. */
const charge = async (cardToken: string) => shop.pay(await shop.order([{ productId, qty: 1 }]), { cardToken });
const paymentOf = (order: Order) => ({ id: order.id, paymentId: order.payments[0]!.id });
const refundOf = (order: Order) => ({ id: order.id, refundId: order.refunds[0]!.id });
const latestNotice = async () => (await shop.call('listNotifications')).items[0]!.text;

async function runJob(afterMs = 0) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + afterMs });
  await paymentJobs[0]!.run(server.app);
}

async function returnAll(order: Order) {
  const lines = [{ lineId: order.lines[0]!.id, qty: 1, restock: true }];
  return (await shop.call('returnOrder', { params: order, body: { lines } })).order;
}

test('B1: the processor’s fee comes off her profit once, also when a later notice brings it', async () => {
  const order = await charge('approved');
  const { netCents } = await shop.call('getProfit');
  processor.endCharge(paymentOf(order).paymentId, 'paid', 88);
  await processor.deliver();
  await processor.repeatAll();
  expect((await shop.call('listExpenses')).items).toMatchObject([{ category: 'Card fees', amountCents: 88 }]);
  expect((await shop.call('getProfit')).netCents).toBe(netCents - 88);
});

describe('a charge that waits for the customer', () => {
  test('gives its page, and is paid by the notice, in whatever order and however often notices come', async () => {
    const order = await charge('needsStep');
    expect(order.payments[0]).toMatchObject({ status: 'pending', nextStepUrl: expect.stringContaining('/step/') });

    processor.endCharge(paymentOf(order).paymentId, 'paid');
    expect(await processor.deliver({ newestFirst: true })).toEqual([204, 204, 204]);
    await processor.repeatAll();
    const paid = await shop.reload(order);
    expect(paid).toMatchObject({ status: 'paid', paidCents: 2000, refunds: [] });
    expect(paid.payments[0]!.nextStepUrl).toBeUndefined();
    expect((await shop.item(productId)).qty).toBe(4);
  });

  test('is cancelled at the processor after an hour, which frees the balance and the stock', async () => {
    const order = await charge('needsStep');
    await runJob(HOUR / 2);
    expect((await shop.reload(order)).pendingCents).toBe(2000);
    await runJob(HOUR);
    expect((await shop.reload(order)).payments[0]).toMatchObject({ status: 'failed', stopped: true });
    expect(await latestNotice()).toContain('$20.00 cancelled');
    expect(processor.callCounts.cancel).toBeGreaterThan(0);
    expect((await shop.sell([{ productId, qty: 5 }])).status).toBe('paid');
  });

  test('does not run out once the customer has confirmed it and the bank is deciding', async () => {
    const order = await charge('needsStep');
    processor.endCharge(paymentOf(order).paymentId, 'processing');
    await runJob(DAY);
    const { payments } = await shop.reload(order);
    expect([payments[0]!.status, payments[0]!.nextStepUrl]).toEqual(['pending', undefined]);
  });

  test('stands as paid if her cancellation comes too late', async () => {
    const order = await charge('needsStep');
    processor.endCharge(paymentOf(order).paymentId, 'paid');
    expect((await shop.call('cancelPayment', { params: paymentOf(order) })).status).toBe('paid');
    expect((await shop.refused('cancelPayment', { params: paymentOf(order) })).status).toBe(409);
  });
});

test.each(['refuse', 'fail', 'hang', 'lose'] as const)(
  'a processor that would %s charges at most once',
  async (fault) => {
    processor.faults.charge = fault;
    const order = await charge('approved');
    expect(order.payments[0]!.status).toBe('pending');
    await runJob(HOUR);
    const arrived = fault === 'lose';
    expect((await shop.reload(order)).payments[0]!.status).toBe(arrived ? 'succeeded' : 'failed');
    expect(processor.netCents(paymentOf(order).paymentId)).toBe(arrived ? 2000 : 0);
  },
);

test('money for a payment that she gave up is stored as a refund first, and sent until it goes', async () => {
  const order = await charge('slow');
  const { paymentId } = paymentOf(order);
  await shop.pay(await shop.call('cancelPayment', { params: paymentOf(order) }));

  processor.faults.refund = 'fail';
  processor.endCharge(paymentId, 'paid');
  await processor.deliver();
  await processor.repeatAll();
  expect(await shop.reload(order)).toMatchObject({
    ...{ status: 'paid', paidCents: 2000, balanceCents: 0 },
    payments: [{ status: 'late' }, { method: 'cash' }],
    refunds: [{ paymentId, amountCents: 2000, status: 'pending' }],
  });
  expect(await latestNotice()).toContain('goes back as a refund');

  processor.faults = {};
  await runJob();
  expect((await shop.reload(order)).refunds).toMatchObject([{ status: 'succeeded' }]);
  expect(processor.netCents(paymentId)).toBe(0);
});

describe('a refund', () => {
  test('stays pending while the processor has it, and is looked up, not sent again', async () => {
    processor.refundsStart = 'pending';
    const order = await returnAll(await charge('approved'));
    const sent = processor.callCounts.refund;
    await runJob(2 * DAY);
    expect((await shop.reload(order)).refunds[0]!.status).toBe('pending');
    processor.endRefund(refundOf(order).refundId, 'paid');
    await runJob();
    expect((await shop.reload(order)).refunds[0]!.status).toBe('succeeded');
    expect(processor.callCounts.refund).toBe(sent);
  });

  test('that the bank sends back is hers to pay, and older notices do not undo that', async () => {
    const order = await returnAll(await charge('approved'));
    processor.endRefund(refundOf(order).refundId, 'declined');
    await processor.deliver({ newestFirst: true });
    expect((await shop.reload(order)).refunds).toMatchObject([{ status: 'due', gateway: { status: 'failed' } }]);
    expect(await latestNotice()).toContain('failed, so it is yours to pay');

    await shop.call('markRefunded', { params: refundOf(order), body: { method: 'cash' } });
    await processor.repeatAll();
    expect((await shop.reload(order)).refunds).toMatchObject([{ status: 'succeeded', givenAs: { method: 'cash' } }]);
  });

  test('that is never answered is left to her after a day', async () => {
    const paid = await charge('approved');
    processor.faults.refund = 'refuse';
    const order = await returnAll(paid);
    await runJob(DAY + HOUR);
    expect((await shop.reload(order)).refunds[0]!.status).toBe('due');
    const sent = processor.callCounts.refund;
    await runJob();
    expect(processor.callCounts.refund).toBe(sent);
  });

  test('that she paid by hand and that then goes through is booked twice, until she takes her tick back', async () => {
    processor.refundsStart = 'pending';
    const order = await returnAll(await charge('approved'));
    expect((await shop.refused('markRefunded', { params: refundOf(order), body: {} })).status).toBe(409);
    await shop.call('markRefunded', { params: refundOf(order), body: { method: 'cash' } });
    processor.endRefund(refundOf(order).refundId, 'paid');
    await processor.deliver();
    await processor.repeatAll();
    expect(await shop.reload(order)).toMatchObject({ refundedCents: 4000, balanceCents: 2000 });
    expect(await latestNotice()).toContain('refunded twice');

    const mended = await shop.call('markRefundDue', { params: refundOf(order) });
    expect(mended).toMatchObject({ refundedCents: 2000, balanceCents: 0, refunds: [{ status: 'succeeded' }] });
  });
});

describe('a dispute', () => {
  test('only marks the payment while it is open, and when it is won', async () => {
    const order = await charge('approved');
    processor.dispute(paymentOf(order).paymentId, 'open');
    await processor.deliver();
    expect(await latestNotice()).toContain('disputes $20.00');
    processor.dispute(paymentOf(order).paymentId, 'won');
    await processor.deliver();
    await processor.repeatAll();
    const won = { status: 'paid', refunds: [], payments: [{ dispute: { status: 'won' } }] };
    expect(await shop.reload(order)).toMatchObject(won);
  });

  test('that is lost makes the order owe the money again, once, and she can write it off', async () => {
    const order = await charge('approved');
    await shop.call('deliverOrder', { params: order, body: { lines: [{ lineId: order.lines[0]!.id, qty: 1 }] } });
    processor.dispute(paymentOf(order).paymentId, 'open');
    processor.dispute(paymentOf(order).paymentId, 'lost');
    await processor.deliver({ newestFirst: true });
    await processor.repeatAll();
    const owing = { status: 'awaitingPayment', balanceCents: 2000, refunds: [{ unasked: 'dispute' }] };
    expect(await shop.reload(order)).toMatchObject(owing);
    expect(await shop.call('writeOffOrder', { params: order })).toMatchObject({ writtenOffCents: 2000 });
    expect((await shop.item(productId)).qty).toBe(4);
  });

  test('that is lost on a cancelled order takes the place of the refund that was due', async () => {
    processor.refundsStart = 'declined';
    const order = await shop.call('cancelOrder', { params: await charge('approved') });
    expect(order.refunds[0]!.status).toBe('due');
    processor.dispute(paymentOf(order).paymentId, 'lost');
    await processor.deliver();
    expect(await shop.reload(order)).toMatchObject({ refundedCents: 2000, refunds: [{ unasked: 'dispute' }] });
  });
});

test('a signed notice that the books do not need is accepted, and a forged one is not', async () => {
  await charge('approved');
  await server.app.database.writer.deleteFrom('accounts').where('id', '=', shop.user.id).execute();
  expect(await processor.deliver()).toEqual([204, 204]);
  expect((await fetch(processor.noticeUrl, { method: 'POST', body: '{"type":"balance"}' })).status).toBe(401);
});

test('the application says when the processor asks for the phone’s browser', async () => {
  expect((await (await openShop(server)).call('applyForMerchant')).inBrowser).toBe(true);
});
