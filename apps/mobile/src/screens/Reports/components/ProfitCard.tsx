import { formatMoney, profitOf } from '@direct-sales/domain';
import { Card, ValueRow, type Action } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { MissingCosts } from '../../../components/products/MissingCosts';

interface Props {
  figures: Parameters<typeof profitOf>[0];
  /** The items among these sales that have no cost. */
  uncostedItems: number;
  action?: Action;
}

export function ProfitCard({ figures, uncostedItems, action }: Props): ReactElement {
  const profitCents = profitOf(figures);
  return (
    <Card title="Profit on goods" action={action}>
      <ValueRow label="Goods sold" caption="Without tax or shipping" value={formatMoney(figures.goodsCents)} />
      <ValueRow label="What they cost you" value={formatMoney(-figures.costCents)} />
      <ValueRow
        strong
        label="Gross profit"
        value={formatMoney(profitCents)}
        tone={profitCents < 0 ? 'danger' : 'success'}
      />
      <MissingCosts count={uncostedItems} effect="this profit is too high" />
    </Card>
  );
}
