import type { ReturnInput } from '@direct-sales/contract';
import type { Order } from '@direct-sales/domain';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';
import { buy } from './support/stock';

const server = useServer();
let shop: Shop;
let productId: string;

const on = (day: string) => vi.setSystemTime(`2026-${day}T12:00:00Z`);
const undo = (params: Order) => shop.call('undoReturn', { params });
const giveBack = (params: Order, qty: number, more: Partial<ReturnInput> = {}) =>
  shop.call('returnOrder', { params, body: { lines: [{ lineId: params.lines[0]!.id, qty, restock: true }], ...more } });

async function booksOf(day: string) {
  const query = { from: `2026-${day}`, to: `2026-${day}` };
  const { takenCents, sales } = await shop.call('getTakings', { query });
  return { takenCents, sales, tax: (await shop.call('getSalesTax', { query })).total };
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  on('03-01');
  shop = await openShop(server, { practice: true });
  productId = await shop.product({ qty: 3 });
});
afterEach(() => vi.useRealTimers());

describe('P14: undoing a return', () => {
  test('takes it off its own day with its refund, and leaves the return before it', async () => {
    const cart = await shop.order([{ productId, qty: 3 }], { taxPercent: 8, shippingRateCents: 500 });
    const { order } = await giveBack(await shop.pay(cart, { deliver: true }), 1);
    const quietDay = await booksOf('03-02');
    on('03-02');
    await giveBack(order, 2, { refundMethod: 'cash', refundShipping: true });
    on('03-03');
    expect(await undo(order)).toEqual({ ...order, revision: order.revision + 2 });
    expect([await booksOf('03-02'), await booksOf('03-03')]).toEqual([quietDay, quietDay]);
    expect((await shop.item(productId)).qty).toBe(1);
  });

  test('leaves the sale at the cost that it had, whatever she has paid since', async () => {
    const order = await shop.pay(await shop.order([{ productId, qty: 3 }]), { deliver: true });
    await buy(shop, productId, 1, 1600);
    await giveBack(order, 1);
    on('03-02');
    expect((await undo(order)).lines).toEqual(order.lines);
    expect((await shop.call('getShelfValue')).costCents).toBe(1600);
  });

  test('opens the debt that it had closed', async () => {
    const order = await shop.place(await shop.order([{ productId, qty: 2 }]), true);
    expect((await giveBack(order, 2)).order.status).toBe('completed');
    expect(await undo(order)).toMatchObject({ status: 'awaitingPayment', balanceCents: 4000 });
    expect((await shop.refused('undoReturn', { params: order })).message).toMatch(/no return/);
  });

  test('is refused once a card has been refunded, or the units are sold again', async () => {
    const byCard = await shop.pay(await shop.order([{ productId, qty: 1 }]), { cardToken: 'test_succeeded' });
    await giveBack(byCard, 1);
    expect((await shop.refused('undoReturn', { params: byCard })).message).toMatch(/card processor/);

    const cart = await shop.order([{ productId, qty: 3 }]);
    const { order } = await giveBack(await shop.pay(cart, { deliver: true }), 1);
    await shop.sell([{ productId, qty: 1 }]);
    expect(await shop.refused('undoReturn', { params: order })).toMatchObject({ status: 409, code: 'outOfStock' });
  });
});
