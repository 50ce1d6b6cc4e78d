import { Conflict } from '../errors';
import { countOf } from '../text';
import { returnedOf, unpaidOf } from './balance';
import type { LineUnits } from './deliveries';
import { dueQty, lineById, withCustomerQty, withLine } from './lines';
import type { Order, OrderLine } from './model';
import { hasDelivered } from './progress';
import { refundExcess, type Stamp } from './refunds';
import { assertAction } from './states';

export interface ReturnedUnits extends LineUnits {
  restock: boolean;
  /** Take delivered units first. Otherwise the undelivered ones go first. */
  delivered?: boolean;
}

export interface Return {
  order: Order;
  /** What comes off the order. It lowers the balance first, and the rest is `refundCents`. */
  valueCents: number;
  refundCents: number;
}

function returnFromLine(line: OrderLine, { qty, restock, delivered }: ReturnedUnits): OrderLine {
  const left = line.qty - line.returnedQty;
  if (qty > left) throw new Conflict('tooMany', `${line.name} has ${countOf(left, 'unit')} left to return.`);
  const undelivered = delivered ? Math.max(0, qty - withCustomerQty(line)) : Math.min(qty, dueQty(line));
  return {
    ...line,
    returnedQty: line.returnedQty + qty,
    withdrawnQty: line.withdrawnQty + undelivered,
    restockedQty: line.restockedQty + (restock ? qty : undelivered),
  };
}

export function hasShippingToReturn({ shippingCents, shippingReturned }: Order): boolean {
  return shippingCents > 0 && !shippingReturned;
}

/**
 * Takes units off an order, and its shipping if she says so or nothing is left that ever went out. The refund itself
 * is a step of its own.
 */
export function takeBack(order: Order, units: readonly ReturnedUnits[], withShipping = false): Return {
  assertAction(order, 'return');
  const lighter = units.reduce((current, each, index) => {
    const line = lineById(current, each.lineId, `lines.${index}.lineId`);
    // A write-off has already sent the undelivered units back.
    return withLine(
      current,
      returnFromLine(line, { ...each, delivered: each.delivered ?? order.writtenOffAt !== null }),
    );
  }, order);
  const neverShipped =
    units.length > 0 && !hasDelivered(lighter) && lighter.lines.every((line) => line.returnedQty === line.qty);
  const next = { ...lighter, shippingReturned: order.shippingReturned || withShipping || neverShipped };
  return { order: next, valueCents: returnedOf(next) - returnedOf(order), refundCents: Math.max(0, -unpaidOf(next)) };
}

export function cancel(order: Order, stamp: Stamp): Order {
  assertAction(order, 'cancel');
  return refundExcess({ ...order, status: 'cancelled' }, stamp);
}

/** Puts an order on account, or accepts a visitor's request. */
export function place(order: Order, at: string): Order {
  assertAction(order, 'place');
  return { ...order, status: 'awaitingPayment', placedAt: at };
}

export function writeOff(order: Order, at: string): Order {
  assertAction(order, 'writeOff');
  return { ...order, writtenOffAt: at };
}

/** Takes a write-off back, for a customer who pays after all. */
export function reopenDebt(order: Order): Order {
  assertAction(order, 'reopen');
  return { ...order, writtenOffAt: null };
}
