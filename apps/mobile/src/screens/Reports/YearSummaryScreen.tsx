import type { YearSummary } from '@direct-sales/contract';
import { formatMoney, STOCK_LINE_LABELS, stockLineSchema } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, Text, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, Screen, useDates } from '../../components';
import { MissingCosts } from '../../components/products/MissingCosts';
import { useDownload, useRead } from '../../store';
import { ProfitLines } from './components/ProfitLines';
import { PeriodStepper } from './components/ScopePicker';

function InventoryCard({ stock }: Pick<YearSummary, 'stock'>): ReactElement {
  return (
    <Card title="Inventory at cost">
      <ValueRow strong label="Opening stock" value={formatMoney(stock.openingCents)} />
      {stockLineSchema.options
        .filter((line) => stock.lines[line] !== 0)
        .map((line) => (
          <ValueRow key={line} label={STOCK_LINE_LABELS[line]} value={formatMoney(stock.lines[line])} />
        ))}
      <ValueRow strong label="Closing stock" value={formatMoney(stock.closingCents)} />
      <MissingCosts count={stock.uncostedItems} effect="the closing stock is too low" />
    </Card>
  );
}

export function YearSummaryScreen(): ReactElement {
  const [day, setDay] = useState(useDates().today());
  const request = { query: { year: Number(day.slice(0, 4)) } };
  const summary = useRead('getYearSummary', request);
  const pdf = useDownload('getYearSummaryPdf');
  const csv = useDownload('getYearSummaryCsv');

  return (
    <Screen
      title="Year summary"
      toolbar={<PeriodStepper unit="year" day={day} onChange={setDay} />}
      footer={
        <Inline>
          <Grow>
            <Button variant="outlined" label="Share CSV" loading={csv.busy} onPress={() => csv.share(request)} />
          </Grow>
          <Grow>
            <Button label="Share PDF" loading={pdf.busy} onPress={() => pdf.share(request)} />
          </Grow>
        </Inline>
      }
    >
      <Loaded read={summary}>
        {({ from, to, profit, stock }) => (
          <>
            <Card title="Net profit">
              <Text variant="display">{formatMoney(profit.netCents)}</Text>
              <Text variant="caption" tone="secondary">
                The files for your tax preparer also list your expenses by category, and your sales tax.
              </Text>
            </Card>
            <ProfitLines profit={profit} query={{ from, to }} />
            <InventoryCard stock={stock} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
