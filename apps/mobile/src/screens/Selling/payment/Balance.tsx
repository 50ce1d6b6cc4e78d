import { formatMoney, keptCents, type Order } from '@direct-sales/domain';
import { Card, Grow, Inline, ProgressBar, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

export function Balance({ order }: { order: Order }): ReactElement {
  const { balanceCents, pendingCents, status } = order;
  const totalCents = order.totalCents - order.returnedCents;
  const paidCents = Math.max(0, keptCents(order));
  const pending = pendingCents > 0 ? ` · ${formatMoney(pendingCents)} pending` : '';
  return (
    <Card>
      <Inline>
        <Grow>
          <Text variant="heading">Left to pay</Text>
          {status === 'awaitingPayment' && (
            <Text variant="label" tone="warning">
              Awaiting payment
            </Text>
          )}
        </Grow>
        <Text variant="display" aria-live="polite" maxFontSizeMultiplier={1.4}>
          {formatMoney(balanceCents)}
        </Text>
      </Inline>
      {paidCents + pendingCents > 0 && (
        <>
          <ProgressBar label="Paid so far" tone="success" value={paidCents / totalCents} />
          <Text variant="caption" tone="secondary">
            {`${formatMoney(paidCents)} of ${formatMoney(totalCents)} paid${pending}`}
          </Text>
        </>
      )}
    </Card>
  );
}
