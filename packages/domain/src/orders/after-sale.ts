import { Conflict } from '../errors';
import { sumOf } from '../money';
import { countOf } from '../text';
import { dueQty, keptOf, lineById, withLine } from './lines';
import type { Order, OrderLine, Payment, Refund } from './model';
import { assertAction } from './states';

export interface LineUnits {
  lineId: string;
  qty: number;
}

export interface ReturnedUnits extends LineUnits {
  restock: boolean;
  /** Take delivered units first. Otherwise the undelivered ones go first. */
  delivered?: boolean;
}

/** The time and the ids that new refunds get. */
export interface Stamp {
  at: string;
  newId: () => string;
}

export function deliver(order: Order, units: readonly LineUnits[]): Order {
  assertAction(order, 'deliver');
  return units.reduce((current, { lineId, qty }, index) => {
    const line = lineById(current, lineId, `lines.${index}.lineId`);
    if (qty > dueQty(line)) {
      throw new Conflict('tooMany', `${line.name} has ${countOf(dueQty(line), 'unit')} left to deliver.`);
    }
    return withLine(current, { ...line, deliveredQty: line.deliveredQty + qty });
  }, order);
}

/** Everything still due on the lines that pass the test. */
export function dueUnits(order: Order, include: (line: OrderLine) => boolean = () => true): LineUnits[] {
  return order.lines
    .filter((line) => dueQty(line) > 0 && include(line))
    .map((line) => ({ lineId: line.id, qty: dueQty(line) }));
}

function returnFromLine(line: OrderLine, { qty, restock, delivered }: ReturnedUnits): OrderLine {
  const left = line.qty - line.returnedQty;
  if (qty > left) throw new Conflict('tooMany', `${line.name} has ${countOf(left, 'unit')} left to return.`);
  const undelivered = delivered ? Math.max(0, qty - (left - dueQty(line))) : Math.min(qty, dueQty(line));
  return {
    ...line,
    returnedQty: line.returnedQty + qty,
    withdrawnQty: line.withdrawnQty + undelivered,
    restockedQty: line.restockedQty + (restock ? qty : undelivered),
  };
}

function keptMoney(order: Order): number {
  return sumOf(order.lines, (line) => keptOf(line, line.netCents) + keptOf(line, line.taxCents));
}

/** Takes units off an order and says what money goes back for them. The refund itself is a step of its own. */
export function takeBack(order: Order, units: readonly ReturnedUnits[]): { order: Order; refundCents: number } {
  assertAction(order, 'return');
  const next = units.reduce(
    (current, each, index) =>
      withLine(current, returnFromLine(lineById(current, each.lineId, `lines.${index}.lineId`), each)),
    order,
  );
  return { order: next, refundCents: keptMoney(order) - keptMoney(next) };
}

function refundableOf(order: Order, payment: Payment): number {
  const refunds = order.refunds.filter((refund) => refund.paymentId === payment.id);
  return payment.status === 'succeeded' ? payment.amountCents - sumOf(refunds, (refund) => refund.amountCents) : 0;
}

/** Gives money back, up to what was paid: to cards first, and the rest as a refund due from her. */
export function refund(order: Order, cents: number, { at, newId }: Stamp): Order {
  const refunds: Refund[] = [];
  let left = cents;
  for (const payment of [...order.payments].sort((a, b) => Number(b.viaGateway) - Number(a.viaGateway))) {
    const amountCents = Math.min(left, refundableOf(order, payment));
    if (amountCents === 0) continue;
    refunds.push({
      id: newId(),
      paymentId: payment.id,
      amountCents,
      status: payment.viaGateway ? 'pending' : 'due',
      at,
    });
    left -= amountCents;
  }
  return { ...order, refunds: [...order.refunds, ...refunds] };
}

export function refundAll(order: Order, stamp: Stamp): Order {
  return refund(order, Infinity, stamp);
}

export function cancel(order: Order, stamp: Stamp): Order {
  assertAction(order, 'cancel');
  return refundAll({ ...order, status: 'cancelled' }, stamp);
}
