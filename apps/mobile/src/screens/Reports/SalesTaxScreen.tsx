import type { SalesTax } from '@direct-sales/contract';
import { describeTaxRate, formatMoney } from '@direct-sales/domain';
import { Card, EmptyState, Text, TotalsFooter, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import { useRead } from '../../store';
import { ScopePicker } from './components/ScopePicker';
import { useScope } from './scope';

function Rates({ report }: { report: SalesTax }): ReactElement {
  const { rates, collectedByCompanyCents, paidToCompanyCents } = report;
  return (
    <>
      {rates.length === 0 && (
        <EmptyState icon="percent" title="No sales in this time" message="A sale counts on the day that it is paid." />
      )}
      {rates.map((rate) => (
        <Card key={describeTaxRate(rate)} title={describeTaxRate(rate)}>
          {rate.taxPercent > 0 && (
            <ValueRow label="Taxable sales" caption="Less returns" value={formatMoney(rate.taxableCents)} />
          )}
          {rate.untaxedCents !== 0 && <ValueRow label="Not taxed" value={formatMoney(rate.untaxedCents)} />}
          {rate.taxPercent > 0 && (
            <>
              <ValueRow label="Tax collected" value={formatMoney(rate.collectedCents)} />
              <ValueRow label="Tax refunded" value={formatMoney(-rate.refundedCents)} />
              <ValueRow strong label="Collected less refunded" value={formatMoney(rate.netCents)} />
            </>
          )}
        </Card>
      ))}
      <Card title="With the company">
        <ValueRow
          label="Tax you paid it"
          caption="On wholesale orders, less what came off them"
          value={formatMoney(paidToCompanyCents)}
        />
        {collectedByCompanyCents !== 0 && (
          <ValueRow
            label="Tax it collected"
            caption="On orders that it charged for, which are not above"
            value={formatMoney(collectedByCompanyCents)}
          />
        )}
      </Card>
      <Text tone="neutral">These are figures, not tax advice.</Text>
    </>
  );
}

export function SalesTaxScreen(): ReactElement {
  const { scope, query, change } = useScope('quarter');
  const report = useRead('getSalesTax', query && { query });
  return (
    <Screen
      title="Sales tax"
      toolbar={<ScopePicker periodsOnly scope={scope} onChange={change} />}
      footer={
        report.data && <TotalsFooter label="Collected less refunded" value={formatMoney(report.data.total.netCents)} />
      }
    >
      <Loaded read={report}>{(data) => <Rates report={data} />}</Loaded>
    </Screen>
  );
}
