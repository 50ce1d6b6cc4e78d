import { Conflict } from '../errors';
import { keptCents } from './balance';
import type { Order, OrderKind, OrderStatus } from './model';
import { hasDelivered, isOnAccount, isRequest } from './progress';

export type OrderAction =
  'edit' | 'place' | 'pay' | 'void' | 'deliver' | 'return' | 'receive' | 'undo' | 'cancel' | 'writeOff' | 'reopen';

interface State {
  actions: readonly OrderAction[];
  /** The statuses that she can set by hand. Each still obeys the rules of the action behind it. */
  byHand: readonly OrderStatus[];
}

/** The one table of order states: the server enforces it, and the app reads it to offer its buttons. */
export const ORDER_STATES: Record<OrderKind, Record<OrderStatus, State>> = {
  customer: {
    draft: { actions: ['edit', 'place', 'pay', 'cancel'], byHand: ['awaitingPayment', 'cancelled'] },
    awaitingPayment: {
      actions: ['edit', 'place', 'pay', 'void', 'deliver', 'return', 'undo', 'cancel', 'writeOff'],
      byHand: ['cancelled'],
    },
    paid: { actions: ['void', 'deliver', 'return', 'cancel'], byHand: ['fulfilling', 'completed', 'cancelled'] },
    fulfilling: { actions: ['void', 'deliver', 'return', 'undo', 'cancel'], byHand: ['completed', 'cancelled'] },
    completed: { actions: ['void', 'return', 'undo', 'reopen'], byHand: [] },
    cancelled: { actions: ['void'], byHand: [] },
  },
  wholesale: {
    draft: { actions: ['edit'], byHand: [] },
    awaitingPayment: { actions: ['pay', 'void', 'receive', 'cancel'], byHand: ['completed', 'cancelled'] },
    paid: { actions: ['void', 'receive', 'cancel'], byHand: ['completed', 'cancelled'] },
    fulfilling: { actions: ['pay', 'void', 'receive', 'undo'], byHand: ['completed'] },
    completed: { actions: ['pay', 'void', 'undo'], byHand: [] },
    cancelled: { actions: ['void'], byHand: [] },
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
  edit: 'its items cannot be changed',
  place: 'it cannot be put on account',
  pay: 'there is nothing to pay',
  void: 'it has no payment to void',
  deliver: 'nothing on it can be delivered',
  return: 'nothing on it can be returned',
  receive: 'nothing on it can be received',
  undo: 'it has no delivery to undo',
  cancel: 'it cannot be cancelled',
  writeOff: 'it has no debt to write off',
  reopen: 'it has no write-off to take back',
};

const isInState = ({ kind, status }: Order, action: OrderAction): boolean =>
  ORDER_STATES[kind][status].actions.includes(action);

const isUnagreed = (order: Order): boolean => order.status === 'awaitingPayment' && !isOnAccount(order);

const GUARDS: Partial<Record<OrderAction, (order: Order) => string | false>> = {
  place: (order) =>
    (order.lines.length === 0 && 'Add an item before placing the order.') ||
    (order.placedAt !== null && 'This order is already on account.'),
  pay: (order) =>
    (order.lines.length === 0 && 'Add an item before taking payment.') ||
    (order.paidAt !== null && 'This order is already paid.'),
  deliver: (order) => isUnagreed(order) && 'Take a payment, or put the order on account, before you hand it over.',
  return: (order) => isUnagreed(order) && 'Nothing on this order is sold yet. Change it or cancel it instead.',
  undo: (order) =>
    (order.writtenOffAt !== null && 'This order is closed, so its delivery cannot be undone.') ||
    (order.kind === 'customer' && order.deliveries.length === 0 && 'Nothing on this order has been delivered.'),
  cancel: (order) =>
    (hasDelivered(order) &&
      'Some of this order was delivered, so it cannot be cancelled. Take the rest off as a return.') ||
    (order.kind === 'customer' &&
      keptCents(order) < 0 &&
      'You refunded money on a payment that was voided. Collect it, or write it off.'),
  writeOff: (order) =>
    (isRequest(order) && 'A request is not a debt. Decline it instead.') ||
    (order.pendingCents > 0 && 'A payment is still pending. Wait for its answer first.'),
  reopen: (order) => order.writtenOffCents === 0 && 'Nothing on this order was written off.',
};

const STANDINGS: Record<OrderStatus, string> = {
  draft: 'is still a draft',
  awaitingPayment: 'is waiting for payment',
  paid: 'is already paid',
  fulfilling: 'is paid and being delivered',
  completed: 'is completed',
  cancelled: 'was cancelled',
};

export function describeState({ kind, status, writtenOffAt }: Order): string {
  if (writtenOffAt !== null) return 'This order is closed';
  if (kind === 'customer' || status === 'cancelled') return `This order ${STANDINGS[status]}`;
  if (status === 'draft') return 'This order is still in your wholesale cart';
  if (status === 'fulfilling') return 'Part of this order has arrived';
  return status === 'completed' ? 'This order is completed' : 'This order is already placed';
}

/** What she can do in place of a refused action: the first of these that the order is open to. */
const WAYS_OUT: Partial<Record<OrderAction, Partial<Record<OrderAction, string>>>> = {
  edit: { return: 'Take items off with a return, and put new ones on a new sale.' },
  pay: { reopen: 'Take back the write-off first.' },
  deliver: { place: 'Take a payment, or put it on account, first.' },
  cancel: { return: 'Take the items back as a return.', undo: 'Undo what arrived first.' },
};

function describeRefusal(order: Order, action: OrderAction): string {
  const ways = Object.entries(WAYS_OUT[action] ?? {}) as [OrderAction, string][];
  const wayOut = ways.find(([other]) => isInState(order, other) && !GUARDS[other]?.(order))?.[1];
  return [`${describeState(order)}, so ${REFUSED[action]}.`, wayOut].filter(Boolean).join(' ');
}

/** Why an action is not open to an order, or null if it is. */
export function actionObstacle(order: Order, action: OrderAction): string | null {
  if (!isInState(order, action)) return describeRefusal(order, action);
  return GUARDS[action]?.(order) || null;
}

export function assertAction(order: Order, action: OrderAction): void {
  const obstacle = actionObstacle(order, action);
  if (obstacle) throw new Conflict('orderState', obstacle);
}
