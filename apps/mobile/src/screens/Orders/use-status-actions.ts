import {
  actionObstacle,
  countOf,
  dueQty,
  formatMoney,
  incomingOf,
  isHolding,
  ORDER_STATES,
  ORDER_STATUS_LABELS,
  refundsDueOf,
  sumOf,
} from '@direct-sales/domain';
import type { Order, OrderStatus } from '@direct-sales/domain';
import { useActionSheet, useConfirm, type MenuAction } from '@direct-sales/ui-kit';
import { useWrite } from '../../store';
import { previewRefund } from './refunds';
import { useShowChange } from './use-show-change';

function cancellingMeans(order: Order): string {
  const dueCents = refundsDueOf(order);
  const effects = [
    order.kind === 'wholesale' && 'Its items go back to your wholesale cart. Cancel it with the company too.',
    order.kind === 'customer' && isHolding(order) && 'Its items are free to sell again.',
    ...previewRefund({ ...order, status: 'cancelled' }),
    dueCents > 0 && `${formatMoney(dueCents)} from before is still to be refunded too.`,
    order.pendingCents > 0 && 'A pending payment is refunded if it goes through.',
    order.frozen && order.creditCents > 0 && 'The host gets the credit back.',
    'This cannot be undone.',
  ];
  return effects.filter(Boolean).join(' ');
}

function completingMeans({ kind, lines }: Order): string {
  if (kind === 'customer') return `This marks ${countOf(sumOf(lines, dueQty), 'unit')} as delivered.`;
  const short = sumOf(lines, incomingOf);
  return short > 0
    ? `This closes it ${countOf(short, 'unit')} short, and adds nothing to your stock. What never came comes off its total. If they have come, use Receive.`
    : 'This marks its dropship items as shipped.';
}

/** "Change status" and "Cancel order", as far as the table of order states offers them. */
export function useStatusActions(order: Order): MenuAction[] {
  const confirm = useConfirm();
  const showActions = useActionSheet();
  const showChange = useShowChange();
  const setStatus = useWrite('setOrderStatus');
  const { byHand, actions } = ORDER_STATES[order.kind][order.status];

  async function agreesTo(status: OrderStatus): Promise<boolean> {
    const name = `order #${order.number}`;
    if (status === 'completed') {
      return confirm({ title: `Complete ${name}?`, message: completingMeans(order), confirmLabel: 'Complete' });
    }
    if (status !== 'cancelled') return true;
    const labels = { confirmLabel: 'Cancel the order', cancelLabel: 'Keep it' };
    return confirm({ title: `Cancel ${name}?`, message: cancellingMeans(order), destructive: true, ...labels });
  }

  async function change(status: OrderStatus): Promise<void> {
    if (!(await agreesTo(status))) return;
    const done = `Order #${order.number} is ${ORDER_STATUS_LABELS[status].toLowerCase()}`;
    setStatus.run(
      { params: { id: order.id }, query: { revision: order.revision }, body: { status } },
      showChange(done),
    );
  }

  const choiceOf = (status: OrderStatus): MenuAction => ({
    label: ORDER_STATUS_LABELS[status],
    destructive: status === 'cancelled',
    disabledReason: status === 'cancelled' ? actionObstacle(order, 'cancel') : null,
    onPress: () => void change(status),
  });

  const offered: MenuAction[] = [];
  if (byHand.length > 0) {
    const onPress = (): void => showActions({ title: 'Change status to', actions: byHand.map(choiceOf) });
    offered.push({ icon: 'swap-horizontal', label: 'Change status', onPress });
  }
  if (actions.includes('cancel')) offered.push({ ...choiceOf('cancelled'), icon: 'cancel', label: 'Cancel order' });
  return offered;
}
