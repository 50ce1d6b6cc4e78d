import { Conflict } from '../errors';
import { withLine } from './lines';
import type { Order, OrderLine, Refund, ReturnRecord } from './model';
import { isRefundByHand } from './refunds';
import { actionObstacle } from './states';

const COUNTERS = ['returnedQty', 'withdrawnQty', 'restockedQty'] as const;

/** Notes on an order what a return has just changed, so that it can be undone. */
export function withReturnNoted(before: Order, after: Order, at: string): Order {
  const earlier = new Map(before.lines.map((line) => [line.id, line]));
  const lines = after.lines.flatMap((line) => {
    const was = earlier.get(line.id);
    if (!was || was.returnedQty === line.returnedQty) return [];
    const more = (counter: (typeof COUNTERS)[number]): number => line[counter] - was[counter];
    return {
      lineId: line.id,
      returnedQty: more('returnedQty'),
      withdrawnQty: more('withdrawnQty'),
      restockedQty: more('restockedQty'),
    };
  });
  const known = new Set(before.refunds.map(({ id }) => id));
  const refundIds = after.refunds.flatMap(({ id }) => (known.has(id) ? [] : id));
  const shipping = after.shippingReturned && !before.shippingReturned;
  return { ...after, returns: [...(before.returns ?? []), { at, lines, shipping, refundIds }] };
}

export function latestReturn(order: Order): ReturnRecord | undefined {
  return order.returns?.at(-1);
}

export function undoesReturn(before: Order, after: Order): boolean {
  return (after.returns?.length ?? 0) < (before.returns?.length ?? 0);
}

export function refundsOfReturn({ refunds }: Order, { refundIds }: ReturnRecord): Refund[] {
  return refunds.filter(({ id }) => refundIds.includes(id));
}

/** A line as it was before a return, unless it has been changed or split off since. */
function lineBefore({ lines }: Order, returned: ReturnRecord['lines'][number]): OrderLine | undefined {
  const line = lines.find(({ id }) => id === returned.lineId);
  if (!line || COUNTERS.some((counter) => line[counter] < returned[counter])) return undefined;
  return COUNTERS.reduce((each, counter) => ({ ...each, [counter]: each[counter] - returned[counter] }), line);
}

/** Why an order's latest return cannot be undone, or null if it can. */
export function undoReturnObstacle(order: Order): string | null {
  const latest = latestReturn(order);
  if (!latest) return 'This order has no return to undo.';
  if (order.status === 'cancelled') return 'This order was cancelled, so its return cannot be undone.';
  if (order.writtenOffAt !== null && order.writtenOffAt > latest.at) return actionObstacle(order, 'pay');
  if (refundsOfReturn(order, latest).some((refund) => refund.gateway || !isRefundByHand(order, refund)))
    return 'Its refund went to the card processor. Ring the items up again instead.';
  return latest.lines.every((each) => lineBefore(order, each)) ? null : 'Its items were changed after that return.';
}

/** P14: an order as if its latest return, and the refund that came of it, had never been entered. */
export function undoReturn(order: Order): Order {
  const [latest, obstacle] = [latestReturn(order), undoReturnObstacle(order)];
  if (!latest || obstacle) throw new Conflict('orderState', obstacle ?? '');
  return {
    ...latest.lines.flatMap((each) => lineBefore(order, each) ?? []).reduce(withLine, order),
    returns: order.returns?.slice(0, -1),
    refunds: order.refunds.filter(({ id }) => !latest.refundIds.includes(id)),
    shippingReturned: order.shippingReturned && !latest.shipping,
    // An unpaid order is closed by the return that leaves nothing on it.
    writtenOffAt: order.writtenOffAt === latest.at ? null : order.writtenOffAt,
  };
}
