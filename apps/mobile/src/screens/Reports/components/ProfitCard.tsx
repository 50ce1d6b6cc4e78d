import { formatMoney, profitOf } from '@direct-sales/domain';
import { Card, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { MissingCosts } from '../../../components/products/MissingCosts';

interface Props {
  figures: Parameters<typeof profitOf>[0];
  /** The items among these sales that have no cost. */
  uncostedItems: number;
}

export function ProfitCard({ figures, uncostedItems }: Props): ReactElement {
  const profitCents = profitOf(figures);
  return (
    <Card title="Profit">
      <ValueRow label="Goods sold" caption="Without tax or shipping" value={formatMoney(figures.goodsCents)} />
      <ValueRow label="What they cost you" value={formatMoney(-figures.costCents)} />
      <ValueRow
        strong
        label="Your profit"
        value={formatMoney(profitCents)}
        tone={profitCents < 0 ? 'danger' : 'success'}
      />
      <MissingCosts count={uncostedItems} effect="this profit is too high" />
    </Card>
  );
}
