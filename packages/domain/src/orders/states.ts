import { Conflict } from '../errors';
import type { Order, OrderKind, OrderStatus } from './model';

export type OrderAction = 'edit' | 'pay' | 'void' | 'deliver' | 'return' | 'receive' | 'cancel';

interface State {
  actions: readonly OrderAction[];
  /** The statuses that she can set by hand. Each still obeys the rules of the action behind it. */
  byHand: readonly OrderStatus[];
}

/** The one table of order states: the server enforces it, and the app reads it to offer its buttons. */
export const ORDER_STATES: Record<OrderKind, Record<OrderStatus, State>> = {
  customer: {
    draft: { actions: ['edit', 'pay', 'cancel'], byHand: ['awaitingPayment', 'cancelled'] },
    awaitingPayment: { actions: ['edit', 'pay', 'void', 'cancel'], byHand: ['cancelled'] },
    paid: { actions: ['void', 'deliver', 'return', 'cancel'], byHand: ['fulfilling', 'completed', 'cancelled'] },
    fulfilling: { actions: ['void', 'deliver', 'return', 'cancel'], byHand: ['completed', 'cancelled'] },
    completed: { actions: ['void', 'return'], byHand: [] },
    cancelled: { actions: [], byHand: [] },
  },
  wholesale: {
    draft: { actions: ['edit'], byHand: [] },
    awaitingPayment: { actions: ['pay', 'void', 'receive', 'cancel'], byHand: ['completed', 'cancelled'] },
    paid: { actions: ['void', 'receive', 'cancel'], byHand: ['completed', 'cancelled'] },
    fulfilling: { actions: ['pay', 'void', 'receive'], byHand: ['completed'] },
    completed: { actions: ['pay', 'void'], byHand: [] },
    cancelled: { actions: [], byHand: [] },
  },
};

export const ORDER_STATUS_LABELS: Record<OrderStatus, string> = {
  draft: 'Draft',
  awaitingPayment: 'Awaiting payment',
  paid: 'Paid',
  fulfilling: 'Fulfilling',
  completed: 'Completed',
  cancelled: 'Cancelled',
};

const REFUSED: Record<OrderAction, string> = {
  edit: 'it cannot be changed',
  pay: 'it takes no payment',
  void: 'its payments cannot be voided',
  deliver: 'nothing on it can be delivered',
  return: 'nothing on it can be returned',
  receive: 'nothing on it can be received',
  cancel: 'it cannot be cancelled',
};

const GUARDS: Partial<Record<OrderAction, (order: Order) => string | false>> = {
  edit: (order) =>
    order.frozen &&
    `This order’s prices are frozen, since ${order.invoiceSent ? 'its invoice was sent' : 'it has a payment'}.`,
  pay: (order) =>
    (order.lines.length === 0 && 'Add an item before taking payment.') ||
    (order.paidAt !== null && 'This order is already paid.'),
  void: (order) =>
    order.lines.some((line) => line.returnedQty > 0) && 'This order has a return, so its payments cannot be voided.',
  cancel: (order) =>
    order.lines.some((line) => line.deliveredQty > 0) &&
    'Some of this order was delivered, so it cannot be cancelled. Take the rest off as a return.',
};

export function describeState({ kind, status }: Pick<Order, 'kind' | 'status'>): string {
  return `This ${kind} order is ${status === 'draft' ? 'a draft' : ORDER_STATUS_LABELS[status].toLowerCase()}`;
}

/** Why an action is not open to an order, or null if it is. */
export function actionObstacle(order: Order, action: OrderAction): string | null {
  const { actions } = ORDER_STATES[order.kind][order.status];
  if (!actions.includes(action)) return `${describeState(order)}, so ${REFUSED[action]}.`;
  return GUARDS[action]?.(order) || null;
}

export function assertAction(order: Order, action: OrderAction): void {
  const obstacle = actionObstacle(order, action);
  if (obstacle) throw new Conflict('orderState', obstacle);
}
