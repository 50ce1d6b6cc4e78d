import { actionObstacle, formatMoney, isRequest, type Order } from '@direct-sales/domain';
import { useActionSheet, useToast } from '@direct-sales/ui-kit';
import useLatestCallback from 'use-latest-callback';
import { putRead, useAppDispatch, useIsOffline, useWrite } from '../../../store';
import { handOverLines } from './hand-over';

/** A request waits for her to accept it, an invoice to be sent, and a pending payment for its answer. */
function goesOnAccount(order: Order): boolean {
  const waits = isRequest(order) || order.invoiceId !== null || order.pendingCents > 0;
  return order.kind === 'customer' && !waits && !actionObstacle(order, 'pay') && order.balanceCents > 0;
}

/** Leaves the payment screen with what is unpaid on account. She says whether a hand-over sale's goods go with it. */
export function useFinishLater(
  order: Order,
  handsOver: boolean,
  leave: () => void,
): { finish: () => void; busy: boolean } {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const toast = useToast();
  const showActions = useActionSheet();
  const place = useWrite('placeOrder');
  const deliver = useWrite('deliverOrder');
  // The order may get its id while she is choosing.
  const idNow = useLatestCallback(() => order.id);

  function done(changed: Order): void {
    dispatch(putRead('getOrder', { params: { id: changed.id } }, changed));
    toast(`${formatMoney(changed.balanceCents)} is on account`);
    leave();
  }

  function putOnAccount(withGoods: boolean): void {
    const params = { id: idNow() };
    if (!order.placedAt)
      place.run({ params, body: { deliver: withGoods, expectedTotalCents: order.totalCents } }, done);
    else if (withGoods) deliver.run({ params, body: { lines: handOverLines(order) } }, done);
    else done(order);
  }

  function finish(): void {
    if (!goesOnAccount(order)) return leave();
    if (offline) {
      if (!order.placedAt)
        toast('The order is kept, but is not on account yet. That needs a connection.', { tone: 'info' });
      return leave();
    }
    if (!handsOver) return putOnAccount(false);
    showActions({
      title: `${formatMoney(order.balanceCents)} goes on account`,
      actions: [
        { icon: 'handshake-outline', label: 'Hand the items over now', onPress: () => putOnAccount(true) },
        { icon: 'package-variant-closed', label: 'Hold them until it is paid', onPress: () => putOnAccount(false) },
      ],
    });
  }

  return { finish, busy: place.busy || deliver.busy };
}
