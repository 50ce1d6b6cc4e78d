import {
  creditInUse,
  hasShippingToReturn,
  pendingObstacle,
  dueQty,
  sumOf,
  takeBack,
  type Order,
  type OrderLine,
  type ReturnedUnits,
} from '@direct-sales/domain';
import { useState } from 'react';
import { useUnitEntries } from '../../components';

/** The delivered or the undelivered units of a line, and how many of them come back. */
export interface ReturnPart extends ReturnedUnits {
  key: string;
  line: OrderLine;
  delivered: boolean;
  max: number;
}

type Choice = Partial<Pick<ReturnPart, 'qty' | 'restock'>>;

interface ReturnForm {
  parts: ReturnPart[];
  units: ReturnedUnits[];
  after: Order;
  /** Why these units cannot come off just now. */
  obstacle: string | null;
  /** Undefined where there is none to give back. It is `fixed` once nothing is left to ship. */
  shipping: { value: boolean; fixed: boolean; set: (value: boolean) => void } | undefined;
  /** What comes off the order: off its balance first, and the rest as the refund. */
  valueCents: number;
  refundCents: number;
  creditCents: number;
  outdated: boolean;
  choose: (part: ReturnPart, choice: Choice) => void;
  chooseAll: () => void;
}

/** What she has picked to take back, and what the customer gets for it, by the rule that the server applies. */
export function useReturn(order: Order): ReturnForm {
  const [addsShipping, setAddsShipping] = useState(false);
  const unitsLeft = sumOf(order.lines, (line) => line.qty - line.returnedQty);
  const { entries: choices = {}, outdated, enter } = useUnitEntries<Choice>(unitsLeft);

  function partOf(line: OrderLine, delivered: boolean): ReturnPart {
    const key = `${line.id} ${delivered}`;
    const max = delivered ? line.qty - line.returnedQty - dueQty(line) : dueQty(line);
    const { qty = 0, restock = delivered && line.fulfillment !== 'dropship' } = choices[key] ?? {};
    return { key, line, lineId: line.id, delivered, max, qty: Math.min(qty, max), restock };
  }

  // A write-off has already sent the undelivered units back.
  const parts = (order.writtenOffAt ? [true] : [true, false])
    .flatMap((delivered) => order.lines.map((line) => partOf(line, delivered)))
    .filter(({ max }) => max > 0);
  const units = parts
    .filter(({ qty }) => qty > 0)
    .map(({ lineId, qty, restock, delivered }) => ({ lineId, qty, restock, delivered }));
  const after = takeBack(order, units, addsShipping);
  const fixed = units.length > 0 && takeBack(order, units).order.shippingReturned;

  return {
    parts,
    units,
    after: after.order,
    obstacle: pendingObstacle(after.order),
    shipping: hasShippingToReturn(order) ? { value: fixed || addsShipping, fixed, set: setAddsShipping } : undefined,
    valueCents: after.valueCents,
    refundCents: after.refundCents,
    creditCents: creditInUse(order).amountCents - creditInUse(after.order).amountCents,
    outdated,
    choose: ({ key }, choice) => enter({ [key]: { ...choices[key], ...choice } }),
    chooseAll: () => enter(Object.fromEntries(parts.map(({ key, max, restock }) => [key, { qty: max, restock }]))),
  };
}
