import type { Takings } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { Card, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

/** What lies between her sales and the money that she took. */
function differencesOf(takings: Takings): { label: string; caption: string; cents: number }[] {
  return [
    { label: 'Charged by the company', caption: 'The customer paid it, not you', cents: -takings.companyChargedCents },
    { label: 'Part payments', caption: 'On orders not paid in full by then', cents: takings.partPaidCents },
    { label: 'Taken earlier', caption: 'Part payments from before this time', cents: -takings.takenEarlierCents },
  ].filter(({ cents }) => cents !== 0);
}

export function SalesCard({ takings }: { takings: Takings }): ReactElement {
  const { sales, companyTaxCents } = takings;
  const differences = differencesOf(takings);
  const orders = sales.orders > 0 ? `${countOf(sales.orders, 'order')} paid in full` : undefined;
  const companyTax = companyTaxCents > 0 ? `The company collected ${formatMoney(companyTaxCents)} of it` : undefined;
  return (
    <Card title="Sales">
      <ValueRow
        label="Goods"
        caption="After discounts, host credit and returns"
        value={formatMoney(sales.goodsCents)}
      />
      <ValueRow label="Sales tax" caption={companyTax} value={formatMoney(sales.taxCents)} />
      <ValueRow label="Shipping" value={formatMoney(sales.shippingCents)} />
      <ValueRow strong label="Total sales" caption={orders} value={formatMoney(sales.totalCents)} />
      {differences.map(({ cents, ...row }) => (
        <ValueRow key={row.label} {...row} value={`${cents > 0 ? '+' : ''}${formatMoney(cents)}`} />
      ))}
      {differences.length > 0 && (
        <ValueRow strong label="Comes to money taken" value={formatMoney(takings.takenCents)} />
      )}
    </Card>
  );
}
