import type { Profit, TakingsQuery } from '@direct-sales/contract';
import { describeMiles, formatMoney, NET_PROFIT_LINES, PROFIT_LABELS, sumOf } from '@direct-sales/domain';
import type { ProfitLine } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { MissingCosts } from '../../../components/products/MissingCosts';
import { useAppNavigation } from '../../../navigation/hooks';

const ALWAYS_SHOWN: ProfitLine[] = ['goods', 'costOfGoods', 'expense'];

function subtitleOf(line: ProfitLine, { categories }: Profit): string {
  const own = categories.filter(({ kind }) => kind === line);
  if (line === 'mileage') return describeMiles(sumOf(own, ({ miles }) => miles));
  if (line === 'goods') return 'After discounts and returns, without tax';
  if (line === 'personalUse') return 'At cost, and not in your profit';
  return own.map(({ category, cents }) => `${category} ${formatMoney(cents)}`).join(' · ');
}

/** The lines of a net profit, each of which opens what is behind it. */
export function ProfitLines({ profit, query }: { profit: Profit; query: TakingsQuery }): ReactElement {
  const navigation = useAppNavigation();
  const { lines } = profit;
  const row = (line: ProfitLine): ReactElement => (
    <ListRow
      key={line}
      chevron
      title={PROFIT_LABELS[line]}
      subtitle={subtitleOf(line, profit)}
      subtitleLines={2}
      figure={formatMoney(lines[line])}
      onPress={() => navigation.push('ProfitLine', { line, ...query })}
    />
  );
  return (
    <>
      <MissingCosts count={profit.uncostedItems} effect="this profit is not exact" />
      <Card flush>{NET_PROFIT_LINES.filter((line) => lines[line] !== 0 || ALWAYS_SHOWN.includes(line)).map(row)}</Card>
      {lines.personalUse !== 0 && <Card flush>{row('personalUse')}</Card>}
    </>
  );
}
