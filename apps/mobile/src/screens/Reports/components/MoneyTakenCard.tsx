import type { Takings } from '@direct-sales/contract';
import { countOf, describeTender, formatMoney } from '@direct-sales/domain';
import { Card, Stack, Text, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

function captionOf({ payments, paidCents, refundedCents }: Takings['tenders'][number]): string {
  if (refundedCents === 0) return countOf(payments, 'payment');
  return `${formatMoney(paidCents)} in, ${formatMoney(refundedCents)} refunded`;
}

export function MoneyTakenCard({ takings }: { takings: Takings }): ReactElement {
  const { takenCents, tenders, refundsOpenCents, pendingCents, wholesalePaidCents } = takings;
  const remarks = [
    tenders.length === 0 && 'No customer paid you in this time.',
    refundsOpenCents > 0 && `Already taken off: ${formatMoney(refundsOpenCents)} of refunds still to go back.`,
    pendingCents > 0 && `Not counted yet: ${formatMoney(pendingCents)} of pending payments.`,
    wholesalePaidCents > 0 &&
      `Not taken off: ${formatMoney(wholesalePaidCents)} that you paid for wholesale orders, less what the company refunded or owes you.`,
    wholesalePaidCents < 0 &&
      `Not counted: ${formatMoney(-wholesalePaidCents)} that the company refunded or owes you on wholesale orders, less what you paid it.`,
  ];
  return (
    <Card title="Money taken">
      <Text variant="display">{formatMoney(takenCents)}</Text>
      <Stack gap="none">
        {tenders.map((tender, index) => (
          <ValueRow
            key={index}
            label={describeTender(tender)}
            caption={captionOf(tender)}
            value={formatMoney(tender.paidCents - tender.refundedCents)}
          />
        ))}
      </Stack>
      {remarks.filter(Boolean).map((remark, index) => (
        <Text key={index} variant="caption" tone="secondary">
          {remark}
        </Text>
      ))}
    </Card>
  );
}
