import { Conflict } from '../errors';
import { countOf } from '../text';
import { dueQty, lineById, withCustomerQty, withLine } from './lines';
import type { Order, OrderLine } from './model';
import { isSold } from './progress';
import { actionObstacle, assertAction } from './states';

export interface LineUnits {
  lineId: string;
  qty: number;
}

/** The company ships a dropship line, and is asked to only once the order is paid. */
export function isDeliverable(order: Order, line: OrderLine): boolean {
  return dueQty(line) > 0 && (line.fulfillment !== 'dropship' || isSold(order));
}

/** Everything that can be delivered now, on the lines that pass the test. */
export function dueUnits(order: Order, include: (line: OrderLine) => boolean = () => true): LineUnits[] {
  return order.lines
    .filter((line) => isDeliverable(order, line) && include(line))
    .map((line) => ({ lineId: line.id, qty: dueQty(line) }));
}

export function deliver(order: Order, units: readonly LineUnits[], at: string): Order {
  assertAction(order, 'deliver');
  const delivered = units.reduce((current, { lineId, qty }, index) => {
    const line = lineById(current, lineId, `lines.${index}.lineId`);
    if (qty > dueQty(line)) {
      throw new Conflict('tooMany', `${line.name} has ${countOf(dueQty(line), 'unit')} left to deliver.`);
    }
    if (!isDeliverable(order, line)) {
      throw new Conflict('notHereYet', `${line.name} ships from the company once the order is paid.`);
    }
    return withLine(current, { ...line, deliveredQty: line.deliveredQty + qty });
  }, order);
  return { ...delivered, deliveries: [...order.deliveries, { at, lines: [...units] }] };
}

function lessLatestDelivery(order: Order): Order {
  const undone = (order.deliveries.at(-1)?.lines ?? []).reduce((current, { lineId, qty }) => {
    const line = lineById(current, lineId, 'lines');
    return withLine(current, { ...line, deliveredQty: line.deliveredQty - qty });
  }, order);
  return { ...undone, deliveries: order.deliveries.slice(0, -1) };
}

/** Why the latest delivery cannot be undone, or null if it can. */
export function undoDeliveryObstacle(order: Order): string | null {
  const obstacle = actionObstacle(order, 'undo');
  if (obstacle) return obstacle;
  const back = lessLatestDelivery(order).lines.find((line) => withCustomerQty(line) < 0);
  return back ? `${back.name} has been returned since, so that delivery cannot be undone.` : null;
}

export function undoDelivery(order: Order): Order {
  const obstacle = undoDeliveryObstacle(order);
  if (obstacle) throw new Conflict('orderState', obstacle);
  // `fulfilling` would otherwise stay, as if she had set it by hand.
  return { ...lessLatestDelivery(order), status: isSold(order) ? 'paid' : order.status };
}
