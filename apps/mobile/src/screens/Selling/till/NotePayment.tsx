import { formatMoney, payableCents, type Order } from '@direct-sales/domain';
import { Notice, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { counterpartOf } from '../../../components/order-words';
import { serverNow, useAppDispatch } from '../../../store';
import { notePayment, type Handed } from '../../../store/till';
import { OutsideTenders } from './OutsideTenders';
import { NOT_STORED } from './use-till';

interface Props {
  order: Order;
  /** When the money came, if not just now. */
  earlier: string | undefined;
  deliver: boolean;
}

/** With no signal, for an order that is part paid or on account. */
export function NotePayment({ order, earlier, deliver }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();

  function note({ changeCents, ...tender }: Handed): void {
    const receivedAt = earlier ?? new Date(dispatch(serverNow())).toISOString();
    const stored = dispatch(notePayment(order, counterpartOf(order), { ...tender, receivedAt, deliver }));
    if (changeCents > 0) toast(`Give ${formatMoney(changeCents)} change`);
    void stored.then((isStored) => !isStored && toast(NOT_STORED, { tone: 'danger' }));
  }

  return (
    <>
      <Notice
        tone="warning"
        icon="wifi-off"
        message="No payment can be taken offline. Note it here, and record it when you are back online."
      />
      <OutsideTenders leftCents={payableCents(order)} onAdd={note} />
    </>
  );
}
