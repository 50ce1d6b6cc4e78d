import { formatMoney } from '@direct-sales/domain';
import { BarChart, Card, ListRow, Stack } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useRead } from '../../../store';
import { formatDay } from '../scope';

/** Goods sold in each of the last twelve months, and the figures of those that had any. */
export function MonthsCard({ onOpen }: { onOpen: (firstDay: string) => void }): ReactElement | null {
  const months = useRead('getMonthlySales').data?.months ?? [];
  const active = months.filter(({ goodsCents, costCents }) => goodsCents !== 0 || costCents !== 0).reverse();
  if (active.length === 0) return null;

  const bars = months.map(({ from, goodsCents }) => ({
    label: formatDay(from, 'MMMMM'),
    value: goodsCents,
    figure: formatMoney(goodsCents),
  }));
  return (
    <Card title="Goods sold by month" flush>
      <Stack padding="md">
        <BarChart bars={bars} summary="Goods sold in each of the last twelve months. The figures follow." />
      </Stack>
      {active.map(({ from, goodsCents, profitCents }) => (
        <ListRow
          key={from}
          title={formatDay(from, 'MMMM yyyy')}
          figure={formatMoney(goodsCents)}
          caption={`${formatMoney(profitCents)} over cost`}
          chevron
          onPress={() => onOpen(from)}
        />
      ))}
    </Card>
  );
}
