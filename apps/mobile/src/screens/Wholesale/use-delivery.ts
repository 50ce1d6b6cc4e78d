import type { Covered } from '@direct-sales/contract';
import { actionObstacle, incomingOf, orderedUnitCents, receive, sumOf, type Order } from '@direct-sales/domain';
import { useMemo, useState } from 'react';
import { useUnitEntries } from '../../components';
import { unitsByProduct, type ProductUnits } from '../../components/units-by-product';
import { putRead, useAppDispatch, useWrite } from '../../store';

export interface Arrived {
  qty: number;
  damagedQty: number;
  /** As billed, where that is not the price that it was ordered at. */
  unitCents?: number;
}

/** `units` is what is still due. */
export type DeliveryLine = ProductUnits & Arrived & { orderedCents: number | null };

export interface Receipt {
  good: number;
  damaged: number;
  covered: Covered[];
  totalBefore: number;
  /** Of the order as this delivery left it. */
  revision: number;
}

interface Delivery {
  lines: DeliveryLine[];
  good: number;
  damaged: number;
  missing: number;
  /** What the order will come to. */
  totalCents: number;
  changed: boolean;
  outdated: boolean;
  enter: (line: DeliveryLine, change: Partial<Arrived>) => void;
  startFromNone: () => void;
  damageRefunded: boolean;
  setDamageRefunded: (refunded: boolean) => void;
  closeShort: boolean;
  setCloseShort: (close: boolean) => void;
  /** Saving will end the order with units missing, or one that has only dropship. */
  closing: boolean;
  save: () => void;
  saving: boolean;
  receipt: Receipt | undefined;
  startOver: () => void;
}

/**
 * What is in the box. It starts as all that is due. If that changes under what she has entered, as when an answer was
 * lost, it starts again from none, so that a second tap books nothing.
 */
export function useDelivery(order: Order): Delivery {
  const dispatch = useAppDispatch();
  const receiveOrder = useWrite('receiveOrder');
  const setStatus = useWrite('setOrderStatus');
  const due = sumOf(order.lines, incomingOf);
  const { entries, outdated, enter } = useUnitEntries<Arrived>(due);
  const [damageRefunded, setDamageRefunded] = useState(false);
  const [closeShort, setCloseShort] = useState(false);
  const [receipt, setReceipt] = useState<Receipt>();
  const prices = useMemo(() => orderedUnitCents(order), [order]);

  const lines = unitsByProduct(order.lines, incomingOf).map((line) => ({
    ...line,
    orderedCents: prices.get(line.productId) ?? null,
    qty: outdated ? 0 : line.units,
    damagedQty: 0,
    ...entries?.[line.productId],
  }));
  const good = sumOf(lines, (line) => line.qty);
  const damaged = sumOf(lines, (line) => line.damagedQty);
  const missing = due - good - damaged;
  const closing = lines.length === 0 || (closeShort && missing > 0);
  const arrivals = lines
    .filter((line) => line.qty + line.damagedQty > 0)
    .map(({ productId, qty, damagedQty, unitCents }) => ({
      ...{ productId, qty, damagedQty, unitCents },
      damageRefunded: damagedQty > 0 ? damageRefunded : undefined,
    }));

  function enterAll(changeOf: (line: DeliveryLine) => Partial<Arrived>): void {
    const arrivedOf = ({ qty, damagedQty, unitCents }: Arrived): Arrived => ({ qty, damagedQty, unitCents });
    enter(Object.fromEntries(lines.map((line) => [line.productId, arrivedOf({ ...line, ...changeOf(line) })])));
  }

  function save(): void {
    const [params, query] = [{ id: order.id }, { revision: order.revision }];
    const show = (after: Order & { covered?: Covered[] }): void => {
      dispatch(putRead('getOrder', { params }, after));
      setReceipt({
        good,
        damaged,
        covered: after.covered ?? [],
        totalBefore: order.totalCents,
        revision: after.revision,
      });
    };
    if (arrivals.length === 0) setStatus.run({ params, query, body: { status: 'completed' } }, show);
    else receiveOrder.run({ params, query, body: { lines: arrivals, closeShort: closing || undefined } }, show);
  }

  return {
    ...{ lines, good, damaged, missing, outdated, closing, receipt, save },
    ...{ damageRefunded, setDamageRefunded, closeShort, setCloseShort },
    totalCents: (actionObstacle(order, 'receive') ? order : receive(order, arrivals, '', closing)).totalCents,
    changed: entries !== undefined && !receipt,
    enter: ({ productId }, change) => enterAll((line) => (line.productId === productId ? change : {})),
    startFromNone: () => enterAll(() => ({ qty: 0, damagedQty: 0 })),
    saving: receiveOrder.busy || setStatus.busy,
    startOver: () => setReceipt(undefined),
  };
}
