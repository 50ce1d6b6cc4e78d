import { countOf, formatMoney, sumOf, totalSteps } from '@direct-sales/domain';
import { TotalsFooter, type ButtonProps, type ValueRowProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

interface Props {
  /** An editor's `totals`, or a stored order. */
  totals: Parameters<typeof totalSteps>[0] & { lines: readonly { qty: number }[] };
  /** More rows under the steps, such as what has been paid. */
  extraRows?: readonly ValueRowProps[];
  action?: ButtonProps;
}

/** The pinned total, which unfolds into each of its steps. It goes first in a screen's `footer`. */
export function CartFooter({ totals, extraRows = [], action }: Props): ReactElement {
  const steps = totalSteps(totals).map(({ label, cents }) => ({ label, value: formatMoney(cents) }));
  const units = sumOf(totals.lines, (line) => line.qty);
  const shipping = totals.shippingCents > 0 ? ` · ${formatMoney(totals.shippingCents)} shipping` : '';
  return (
    <TotalsFooter
      label="Total"
      caption={countOf(units, 'item') + shipping}
      value={formatMoney(totals.totalCents)}
      rows={[...steps, ...extraRows]}
      action={action}
    />
  );
}
