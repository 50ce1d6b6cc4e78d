import {
  actionObstacle,
  dueUnits,
  formatMoney,
  hasShippingToReturn,
  isOnAccount,
  incomingOf,
  ORDER_STATES,
  payableCents,
} from '@direct-sales/domain';
import type { Order, OrderAction } from '@direct-sales/domain';
import type { Action, IconButtonProps, MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useDownload } from '../../store';
import { useOrderAgain } from '../Wholesale/use-order-again';
import { useCorrections } from './use-corrections';
import { useStatusActions } from './use-status-actions';

interface OrderActions {
  /** The next thing that the order needs. */
  main: Action | undefined;
  bar: IconButtonProps[];
  menu: MenuAction[];
}

function paymentLabel(order: Order): string {
  if (order.pendingCents > 0 && payableCents(order) === 0) return 'See the pending payment';
  return `${order.kind === 'customer' ? 'Take' : 'Record'} payment · ${formatMoney(payableCents(order))}`;
}

/** Every button of an order's screen. Its state decides which are offered, and one that is barred says why. */
export function useOrderActions(order: Order): OrderActions {
  const navigation = useAppNavigation();
  const receipt = useDownload('getReceiptPdf');
  const packingList = useDownload('getPackingListPdf');
  const lastActions = [...useCorrections(order), ...useStatusActions(order)];
  const refillAgain = useOrderAgain(order);
  const { id: orderId, invoiceId } = order;
  const isSale = order.kind === 'customer';

  const offer = (action: OrderAction, button: Action): MenuAction[] =>
    ORDER_STATES[order.kind][order.status].actions.includes(action)
      ? [{ ...button, disabledReason: actionObstacle(order, action) }]
      : [];
  const open = (screen: 'Payment' | 'Deliver' | 'Receive' | 'Return') => () => navigation.push(screen, { orderId });

  const receive = offer('receive', { icon: 'package-down', label: 'Receive', onPress: open('Receive') });
  const deliver = offer('deliver', { icon: 'package-variant-closed', label: 'Deliver', onPress: open('Deliver') });
  const pay = offer('pay', { icon: 'cash', label: paymentLabel(order), onPress: open('Payment') });
  const [main, ...steps] = [
    ...(order.lines.some((line) => incomingOf(line) > 0) ? [...receive, ...pay] : [...pay, ...receive]),
    ...(dueUnits(order).length > 0 ? deliver : []),
  ].filter((step) => !step.disabledReason);

  const orderAgain = isSale ? () => navigation.push('OrderBuilder', { copyOf: orderId }) : refillAgain;
  const again: MenuAction[] = orderAgain ? [{ icon: 'content-copy', label: 'Order again', onPress: orderAgain }] : [];

  if (!isSale) return { main, bar: [], menu: [...steps, ...again, ...lastActions] };

  const request = { params: { id: orderId } };
  const shareReceipt = {
    icon: 'share-variant',
    label: 'Share receipt',
    onPress: () => receipt.share(request),
  } as const;
  const edit = offer('edit', {
    icon: 'pencil-outline',
    label: 'Edit items',
    onPress: () =>
      invoiceId ? navigation.push('InvoiceEditor', { invoiceId }) : navigation.push('OrderBuilder', { orderId }),
  });
  const hasLeft = order.lines.some((line) => line.returnedQty < line.qty) || hasShippingToReturn(order);
  const hasReturnable = hasLeft && (order.status !== 'awaitingPayment' || isOnAccount(order));
  return {
    main,
    bar: [{ ...shareReceipt, loading: receipt.busy || packingList.busy }],
    menu: [
      ...steps,
      ...edit,
      ...(hasReturnable ? offer('return', { icon: 'undo', label: 'Return items', onPress: open('Return') }) : []),
      ...again,
      { icon: 'printer-outline', label: 'Print receipt', onPress: () => receipt.print(request) },
      { icon: 'format-list-checks', label: 'Share packing list', onPress: () => packingList.share(request) },
      ...lastActions,
    ],
  };
}
