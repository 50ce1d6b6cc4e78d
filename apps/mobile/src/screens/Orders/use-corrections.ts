import {
  actionObstacle,
  describeArrival,
  dueQty,
  formatMoney,
  isRequest,
  keptCents,
  latestArrival,
  latestReturn,
  refundsOfReturn,
  sumOf,
} from '@direct-sales/domain';
import {
  lineById,
  ORDER_STATES,
  undoDeliveryObstacle,
  undoReturn,
  undoReturnObstacle,
  voidSaleObstacle,
  withProgress,
  type Order,
  type OrderAction,
  type ReturnRecord,
} from '@direct-sales/domain';
import { useConfirm, type MenuAction } from '@direct-sales/ui-kit';
import { useDates } from '../../components';
import { useWrite } from '../../store';
import { describeNewDebt } from './debt-words';
import { useShowChange } from './use-show-change';

function writingOffMeans(order: Order): string {
  const paidCents = keptCents(order);
  const effects = [
    'It leaves your balances, and the order is closed.',
    order.invoiceId && 'Its invoice becomes void, and reminders stop.',
    order.lines.some((line) => dueQty(line) > 0) && 'Items that you have not delivered are free to sell again.',
    paidCents > 0 && `You keep the ${formatMoney(paidCents)} that was paid, and it counts as the sale.`,
    'You can take this back if the money comes after all.',
  ];
  return effects.filter(Boolean).join(' ');
}

/** What undoing would take back, or undefined where there is nothing. */
function latestStep(order: Order): { name: string; message: string; obstacle: string | null } | undefined {
  const [arrival, delivery] = [latestArrival(order), order.deliveries.at(-1)];
  if (arrival) {
    const message = `${describeArrival(order, arrival)}. Your stock, its cost and this order go back to how they were.`;
    return { name: 'arrival', message, obstacle: null };
  }
  if (!delivery) return undefined;
  const units = delivery.lines.map(({ lineId, qty }) => `${qty} × ${lineById(order, lineId, 'lines').name}`);
  const message = `${units.join(', ')} will be waiting for delivery again. For items that came back, use a return.`;
  return { name: 'delivery', message, obstacle: undoDeliveryObstacle(order) };
}

function undoingMeans(order: Order, returned: ReturnRecord, dayOf: (time: string) => string): string {
  const names = new Map(order.lines.map(({ id, name }) => [id, name]));
  const units = returned.lines.map(({ lineId, returnedQty }) => `${returnedQty} × ${names.get(lineId)}`);
  const refundCents = sumOf(refundsOfReturn(order, returned), ({ amountCents }) => amountCents);
  const effects = [
    `For a return entered by mistake. Back on the order: ${[...units, ...(returned.shipping ? ['shipping'] : [])].join(', ')}.`,
    refundCents > 0 && `Its refund of ${formatMoney(refundCents)} leaves your books. No money moves.`,
    ...describeNewDebt(order, withProgress(undoReturn(order), returned.at), dayOf),
  ];
  return effects.filter(Boolean).join(' ');
}

/** The menu's ways to put an order on account, to take a step back, and to end a debt that will never be paid. */
export function useCorrections(order: Order): MenuAction[] {
  const dates = useDates();
  const confirm = useConfirm();
  const showChange = useShowChange();
  const [place, undo] = [useWrite('placeOrder'), useWrite('undoOrderStep')];
  const [writeOff, reopen] = [useWrite('writeOffOrder'), useWrite('reopenOrder')];
  const [voidSale, takeBackReturn] = [useWrite('voidSale'), useWrite('undoReturn')];
  const [params, query] = [{ id: order.id }, { revision: order.revision }];
  const owed = formatMoney(order.balanceCents);
  const isOpenTo = (action: OrderAction): boolean => !actionObstacle(order, action);
  const [step, returned] = [latestStep(order), latestReturn(order)];
  const offered: MenuAction[] = [];

  // A request is accepted on a card of its own, and an invoice becomes a debt by being sent.
  if (isOpenTo('place') && !isRequest(order) && !order.invoiceId) {
    const body = { expectedTotalCents: order.totalCents };
    const onPress = (): void => place.run({ params, body }, showChange(`${owed} is on account`));
    offered.push({ icon: 'account-clock-outline', label: 'Put on account', onPress });
  }
  if (returned) {
    const onPress = async (): Promise<void> => {
      const message = undoingMeans(order, returned, dates.date);
      if (await confirm({ title: 'Undo the last return?', message, confirmLabel: 'Undo return' }))
        takeBackReturn.run({ params, query }, showChange('The return is undone'));
    };
    offered.push({
      icon: 'undo-variant',
      label: 'Undo last return',
      disabledReason: undoReturnObstacle(order),
      onPress,
    });
  }
  if (step) {
    const { name, message, obstacle } = step;
    const onPress = async (): Promise<void> => {
      if (!(await confirm({ title: `Undo the last ${name}?`, message, confirmLabel: `Undo ${name}` }))) return;
      undo.run({ params, query }, showChange(`The ${name} is undone`));
    };
    offered.push({ icon: 'undo-variant', label: `Undo last ${name}`, disabledReason: obstacle, onPress });
  }
  if (ORDER_STATES[order.kind][order.status].actions.includes('writeOff') && order.frozen && !isRequest(order)) {
    const onPress = async (): Promise<void> => {
      const question = { title: `Write off ${owed}?`, message: writingOffMeans(order), confirmLabel: 'Write it off' };
      if (await confirm({ ...question, destructive: true }))
        writeOff.run({ params, query }, showChange(`${owed} written off`));
    };
    offered.push({
      icon: 'cash-remove',
      label: `Write off ${owed}`,
      disabledReason: actionObstacle(order, 'writeOff'),
      onPress,
    });
  }
  if (order.paidCents > 0 && !voidSaleObstacle(order)) {
    const onPress = async (): Promise<void> => {
      const message = `For a sale that never happened. Its ${formatMoney(order.paidCents)} leaves your sales, and it is cancelled. Its items go back to stock, unless a count has already found them. If money changed hands, use a return.`;
      const question = { title: `Take back sale #${order.number}?`, message, confirmLabel: 'Take it back' };
      if (await confirm({ ...question, destructive: true }))
        voidSale.run({ params, query }, showChange('Sale taken back'));
    };
    offered.push({ icon: 'backspace-outline', label: 'Rung up by mistake', onPress });
  }
  if (isOpenTo('reopen')) {
    const done = showChange(`${formatMoney(order.writtenOffCents)} is due again`);
    offered.push({ icon: 'cash-plus', label: 'Take back the write-off', onPress: () => reopen.run({ params }, done) });
  }
  return offered;
}
