import type { InventoryItem, ItemInsight } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, StepChart, Text, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useRead, useWrite } from '../../../store';

function reasoning({ soldUnits, days, deliveryDays, deliveriesMeasured, suggestion }: ItemInsight): string {
  if (soldUnits === 0) return `None sold in the last ${days} days, so there is no minimum to suggest.`;
  const sold = `You sold ${soldUnits} in the last ${days} days.`;
  if (!suggestion) return sold;
  const { coverDays, expectedUnits, spareUnits } = suggestion;
  const delivery = `${deliveriesMeasured > 0 ? 'your deliveries take' : 'a delivery is assumed to take'} ${countOf(deliveryDays, 'day')}`;
  const spare = spareUnits > 0 ? `, plus ${spareUnits} spare` : '';
  return `${sold} If you order weekly and ${delivery}, stock must last ${coverDays} days: ${countOf(expectedUnits, 'unit')}${spare}.`;
}

/** Stock against the minimum, how long it will last, and the minimum that her sales call for. */
export function InsightCard({ item }: { item: InventoryItem }): ReactElement | null {
  const dates = useDates();
  const toast = useToast();
  const params = { productId: item.productId };
  const insight = useRead('getItemInsight', { params }).data;
  const setMinimum = useWrite('setMinimum');
  if (!insight) return null;
  const { levels, weeksOfCover, suggestion, days } = insight;
  const quantities = levels.map(({ qty }) => qty);

  function take(minQty: number): void {
    const onUndo = (): void => setMinimum.run({ params, body: { minQty: item.minQty } });
    setMinimum.run({ params, body: { minQty } }, () => toast(`Minimum set to ${minQty}`, { onUndo }));
  }

  return (
    <Card title={weeksOfCover === null ? 'Stock over time' : `${countOf(weeksOfCover, 'week')} of cover`}>
      <StepChart
        height={80}
        points={[...quantities, ...quantities.slice(-1)].map((y, x) => ({ x, y }))}
        threshold={item.minQty > 0 ? { value: item.minQty, label: `Minimum ${item.minQty}` } : undefined}
        startLabel={levels[0] && dates.date(levels[0].date)}
        endLabel="Today"
        summary={`Stock was between ${Math.min(...quantities)} and ${Math.max(...quantities)} in the last ${days} days.`}
      />
      {suggestion && (
        <Inline>
          <Grow>
            <Text variant="strong">Suggested minimum: {suggestion.minQty}</Text>
          </Grow>
          {suggestion.minQty !== item.minQty && (
            <Button
              compact
              variant="outlined"
              label={`Use ${suggestion.minQty}`}
              loading={setMinimum.busy}
              onPress={() => take(suggestion.minQty)}
            />
          )}
        </Inline>
      )}
      <Text variant="caption" tone="secondary">
        {reasoning(insight)}
      </Text>
    </Card>
  );
}
