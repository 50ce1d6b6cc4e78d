import type { LineInput } from '@direct-sales/contract';
import { dueQty, latestReturn, payableCents, PLAIN_AMOUNT, type Order, type OrderAction } from '@direct-sales/domain';
import { toLineInput } from '../../../src/services/orders/entered-lines';
import { inDays } from '../route-samples/records';
import type { Aims, World } from './world';

function line(world: World): LineInput {
  if (world.oneIn(12)) return { productId: PLAIN_AMOUNT, qty: 1, unitCents: 450 };
  return {
    productId: world.pick(world.products),
    qty: 1 + world.roll(3),
    fulfillment: world.pick(['inventory', 'inventory', 'inventory', 'inventory', 'openOrder', 'dropship'] as const),
    unitCents: world.rarely(6, 101 * world.roll(20)),
    discount: world.rarely(5, { type: 'percent', value: 12.5 } as const),
  };
}

const lines = (world: World) => Array.from({ length: 1 + world.roll(3) }, () => line(world));

function terms(world: World) {
  const contactId = world.pick([null, ...world.contacts]);
  return {
    contactId,
    partyId: world.rarely(3, world.pick(world.parties)),
    couponCodes: world.rarely(4, [world.pick(world.coupons).code]),
    discount: world.rarely(8, { type: 'amount', value: 250 } as const),
    creditCents: contactId === world.contacts[0] ? world.rarely(2, 701) : undefined,
    handOver: world.oneIn(2),
  };
}

const hasDropship = (order: Order) => order.lines.some((each) => each.fulfillment === 'dropship');

/** A request about one order, if there is one for it. */
function about<Rest extends object>(order: Order | undefined, rest: (order: Order) => Rest) {
  return order && { params: { id: order.id }, ...rest(order) };
}

const plain = (action: OrderAction, fits?: (order: Order) => boolean) => (world: World) =>
  about(world.orderFor(action, undefined, fits), () => ({}));

function refundWith(world: World, status: string) {
  const refunds = world.orders.flatMap(({ id, refunds }) => refunds.map((refund) => ({ ...refund, orderId: id })));
  const refund = world.pick(refunds.filter((each) => each.status === status));
  return refund && { params: { id: refund.orderId, refundId: refund.id } };
}

function invoiceOf(world: World, action: OrderAction) {
  const id = world.orderFor(action, 'customer', (order) => order.invoiceId !== null)?.invoiceId;
  return id ? { params: { id } } : undefined;
}

/** A sale, made with no signal, of a cart that may have come to be anything since. */
function saleOfStored(world: World) {
  const order = world.pick(world.orders.filter((each) => each.kind === 'customer' && !hasDropship(each)));
  if (!order) return undefined;
  const more = world.oneIn(3) ? [{ ...line(world), fulfillment: 'inventory' as const }] : [];
  return { orderId: order.id, lines: [...order.lines.map(toLineInput), ...more], soldAt: world.earlier() };
}

export const orderAims: Aims = {
  createOrder: (world) => ({ body: { ...terms(world), lines: lines(world) } }),
  recordSale: (world) => ({
    body: {
      ...terms(world),
      lines: lines(world),
      payments: world.rarely(2, [{ method: 'check', amountCents: 150 }]),
      soldAt: world.rarely(2, world.earlier()),
      ...(world.oneIn(4) && saleOfStored(world)),
    },
  }),
  updateOrder: (world) =>
    about(world.orderFor(world.oneIn(4) ? 'return' : 'edit', 'customer'), (order) => {
      if (order.paidAt) return { body: { partyId: world.pick([null, ...world.parties]) } };
      const kept = order.lines.filter(() => !world.oneIn(4)).map(toLineInput);
      const changed = kept.map((each) => ({ ...each, qty: Math.max(1, each.qty + world.roll(3) - 1) }));
      const more = world.oneIn(2) ? [line(world)] : [];
      return { body: { ...world.rarely(3, terms(world)), lines: [...changed, ...more] } };
    }),
  payOrder: (world) =>
    about(world.orderFor('pay'), (order) => {
      const amountCents = world.oneIn(3) ? Math.ceil(payableCents(order) / 2) : payableCents(order);
      const cardToken = world.pick([
        'test_succeeded',
        'test_succeeded',
        'test_failed',
        'test_pending',
        'test_confirm',
        'test_refund_failed',
      ]);
      const tender =
        hasDropship(order) || world.oneIn(4)
          ? { method: 'card' as const, cardToken }
          : { method: world.pick(['cash', 'check'] as const), receivedAt: world.rarely(3, world.earlier()) };
      return { body: { ...tender, amountCents, deliver: world.oneIn(3) } };
    }),
  placeOrder: (world) => about(world.orderFor('place'), () => ({ body: { deliver: world.oneIn(2) } })),
  deliverOrder: (world) =>
    about(world.orderFor('deliver'), (order) => {
      const chosen = world.pick(order.lines.filter((each) => dueQty(each) > 0)) ?? order.lines[0]!;
      return { body: { lines: [{ lineId: chosen.id, qty: 1 + world.roll(Math.max(1, dueQty(chosen))) }] } };
    }),
  returnOrder: (world) =>
    about(world.orderFor('return'), (order) => {
      const left = order.lines.filter((each) => each.returnedQty < each.qty);
      const chosen = world.oneIn(4) ? left : left.slice(world.roll(left.length || 1)).slice(0, 1);
      const units = chosen.map(({ id, qty, returnedQty }) => ({
        ...{ lineId: id, qty: world.oneIn(2) ? 1 : qty - returnedQty },
        ...{ restock: world.oneIn(2), delivered: world.oneIn(2) },
      }));
      return { body: { lines: units, refundShipping: world.oneIn(4), refundMethod: world.rarely(3, 'cash' as const) } };
    }),
  voidPayment(world) {
    const payments = world.orders.flatMap((order) => order.payments);
    const payment = world.pick(payments.filter(({ viaGateway, status }) => !viaGateway && status === 'succeeded'));
    return payment && { params: { id: payment.orderId, paymentId: payment.id } };
  },
  cancelPayment(world) {
    const payment = world.pick(
      world.orders.flatMap((order) => order.payments).filter(({ status }) => status === 'pending'),
    );
    return payment && { params: { id: payment.orderId, paymentId: payment.id } };
  },
  markRefunded(world) {
    const request = refundWith(world, 'due');
    return request && { ...request, body: { method: world.rarely(2, 'other' as const) } };
  },
  markRefundDue: (world) => refundWith(world, 'succeeded'),
  setOrderStatus: (world) =>
    about(world.pick(world.orders), () => ({
      body: { status: world.pick(['awaitingPayment', 'fulfilling', 'completed', 'completed'] as const) },
    })),
  cancelOrder: plain('cancel'),
  writeOffOrder: plain('writeOff'),
  reopenOrder: plain('reopen'),
  voidSale: plain('void'),
  undoOrderStep: plain('undo'),
  undoReturn: plain('void', (order) => latestReturn(order) !== undefined),
  coverShortages: plain('pay'),
  splitOffDropship: plain('edit', hasDropship),
  makeDropshipOpenOrder: plain('edit', hasDropship),

  createInvoice: (world) => ({
    body: { contactId: world.pick(world.contacts), lines: lines(world), dueDate: inDays(world.roll(3)) },
  }),
  updateInvoice(world) {
    const request = invoiceOf(world, 'edit');
    return request && { ...request, body: { lines: lines(world) } };
  },
  sendInvoice: (world) => invoiceOf(world, 'edit'),
  voidInvoice: (world) => invoiceOf(world, 'cancel'),
  createLink: (world) => ({ body: { cartLines: lines(world), partyId: world.rarely(2, world.pick(world.parties)) } }),
};
