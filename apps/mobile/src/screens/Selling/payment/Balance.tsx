import { formatMoney, keptCents, type Order } from '@direct-sales/domain';
import { Card, Grow, Inline, ProgressBar, Text } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';

interface FigureProps {
  label: string;
  cents: number;
  tone?: 'success';
  warning?: string;
  children?: ReactNode;
}

/** The one amount that matters now, at the top of Payment. */
export function Figure({ label, cents, tone, warning, children }: FigureProps): ReactElement {
  return (
    <Card>
      <Inline>
        <Grow>
          <Text variant="heading">{label}</Text>
          {warning && (
            <Text variant="label" tone="warning">
              {warning}
            </Text>
          )}
        </Grow>
        <Text variant="display" tone={tone} aria-live="polite" maxFontSizeMultiplier={1.4}>
          {formatMoney(cents)}
        </Text>
      </Inline>
      {children}
    </Card>
  );
}

export function Balance({ order, notedCents }: { order: Order; notedCents: number }): ReactElement {
  const { balanceCents, pendingCents, status } = order;
  const totalCents = order.totalCents - order.returnedCents;
  const paidCents = Math.max(0, keptCents(order));
  const pending = pendingCents > 0 ? ` · ${formatMoney(pendingCents)} pending` : '';
  const noted = notedCents > 0 ? ` · ${formatMoney(notedCents)} noted` : '';
  return (
    <Figure
      label="Left to pay"
      cents={balanceCents}
      warning={status === 'awaitingPayment' ? 'Awaiting payment' : undefined}
    >
      {paidCents + pendingCents + notedCents > 0 && (
        <>
          <ProgressBar label="Paid so far" tone="success" value={paidCents / totalCents} />
          <Text variant="caption" tone="secondary">
            {`${formatMoney(paidCents)} of ${formatMoney(totalCents)} paid${pending}${noted}`}
          </Text>
        </>
      )}
    </Figure>
  );
}
