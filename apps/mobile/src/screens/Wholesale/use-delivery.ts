import type { Covered } from '@direct-sales/contract';
import { incomingOf, sumOf, type Order } from '@direct-sales/domain';
import { useState } from 'react';
import { useShowError, useUnitEntries } from '../../components';
import { putRead, useAppDispatch, useWrite } from '../../store';
import { unitsByProduct, type ProductUnits } from '../../components/units-by-product';

interface Arrived {
  qty: number;
  damagedQty: number;
}

/** `units` is what is still due. */
export type DeliveryLine = ProductUnits & Arrived;

export interface Receipt {
  good: number;
  damaged: number;
  covered: Covered[];
}

interface Delivery {
  lines: DeliveryLine[];
  good: number;
  damaged: number;
  missing: number;
  changed: boolean;
  outdated: boolean;
  enter: (lines: Record<string, Arrived>) => void;
  /** Books what she entered, and closes the order short if told to. */
  save: (closeShort: boolean) => void;
  saving: boolean;
  receipt: Receipt | undefined;
}

/** What is in the box. It starts as all that is due, and starts so again whenever what is due changes. */
export function useDelivery(order: Order): Delivery {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const receive = useWrite('receiveOrder');
  const setStatus = useWrite('setOrderStatus');
  const due = sumOf(order.lines, incomingOf);
  const { entries, outdated, enter } = useUnitEntries<Arrived>(due);
  const [receipt, setReceipt] = useState<Receipt>();

  const lines = unitsByProduct(order.lines, incomingOf).map((line) => ({
    ...line,
    qty: line.units,
    damagedQty: 0,
    ...entries?.[line.productId],
  }));
  const good = sumOf(lines, (line) => line.qty);
  const damaged = sumOf(lines, (line) => line.damagedQty);

  async function book(closeShort: boolean): Promise<void> {
    const params = { id: order.id };
    const arrivals = lines
      .filter((line) => line.qty + line.damagedQty > 0)
      .map(({ productId, qty, damagedQty }) => ({ productId, qty, damagedQty }));
    const received = arrivals.length > 0 ? await receive.send({ params, body: { lines: arrivals } }) : undefined;
    const done = { good, damaged, covered: received?.covered ?? [] };
    if (received) {
      dispatch(putRead('getOrder', { params }, received));
      setReceipt(done);
    }
    if (closeShort && received?.status !== 'completed') {
      dispatch(putRead('getOrder', { params }, await setStatus.send({ params, body: { status: 'completed' } })));
      setReceipt(done);
    }
  }

  return {
    lines,
    good,
    damaged,
    missing: due - good - damaged,
    changed: entries !== undefined && !receipt,
    outdated,
    enter,
    save: (closeShort) => void book(closeShort).catch(showError),
    saving: receive.busy || setStatus.busy,
    receipt,
  };
}
