import {
  describeTender,
  formatMoney,
  isRefundByHand,
  refundTender,
  type Order,
  type Refund,
} from '@direct-sales/domain';
import { Button, Inline, ListRow, useActionSheet, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useWrite } from '../../../store';
import { HAND_TENDERS, isHersToRefund, type HandTender } from '../refunds';
import { useShowChange } from '../use-show-change';

function remarkOn({ status, gateway, givenAs, unasked }: Refund): string | null {
  if (unasked) return unasked === 'twice' ? 'It went through after you had paid it yourself.' : null;
  if (gateway?.status === 'pending' && givenAs) return 'The card refund may still go through as well.';
  if (status !== 'due') return null;
  if (gateway?.status === 'unanswered') return 'The card processor never answered. Check with it before you pay.';
  return gateway?.status === 'failed' ? `The card refund failed. ${gateway.failure ?? ''}`.trim() : null;
}

/** A refund, which she ticks off in the tender that she really gave it in. */
export function RefundRow({ order, refund }: { order: Order; refund: Refund }): ReactElement {
  const dates = useDates();
  const showChange = useShowChange();
  const showActions = useActionSheet();
  const markRefunded = useWrite('markRefunded');
  const markDue = useWrite('markRefundDue');
  const params = { id: order.id, refundId: refund.id };
  const isHers = isHersToRefund(order, refund);
  const amount = formatMoney(refund.amountCents);
  const isTakenBack = refund.unasked === 'dispute';
  const badges: Record<Refund['status'], BadgeProps> = {
    succeeded: isTakenBack ? { label: 'Taken back', tone: 'danger' } : { label: 'Refunded', tone: 'success' },
    pending: { label: 'On its way', tone: 'info' },
    due: { label: isHers ? 'Refund due' : 'Due from the company', tone: 'warning' },
  };

  const tickOff = (tender?: HandTender): void =>
    markRefunded.run({ params, body: tender ?? {} }, showChange('Marked as refunded'));
  const chooseTender = (): void =>
    showActions({
      title: `You gave ${amount} back by`,
      actions: HAND_TENDERS.map((tender) => ({ label: describeTender(tender), onPress: () => tickOff(tender) })),
    });

  return (
    <ListRow
      title={`${isTakenBack ? 'Dispute' : 'Refund'}: ${describeTender(refundTender(order, refund))}`}
      subtitle={[dates.dateTime(refund.at), remarkOn(refund)].filter(Boolean).join('\n')}
      badges={[badges[refund.status]]}
      figure={formatMoney(-refund.amountCents)}
      trailing={
        refund.status === 'succeeded' &&
        isRefundByHand(order, refund) && (
          <Button
            compact
            variant="text"
            label="Undo"
            accessibilityLabel={`Undo the refund of ${amount}`}
            loading={markDue.busy}
            onPress={() => markDue.run({ params }, showChange('No longer marked as refunded'))}
          />
        )
      }
      below={
        refund.status !== 'succeeded' && (
          <Inline wrap>
            {refund.gateway || refund.status === 'pending' ? (
              <Button
                compact
                variant="outlined"
                label="It was paid back another way"
                loading={markRefunded.busy}
                onPress={chooseTender}
              />
            ) : (
              <>
                <Button
                  compact
                  variant="outlined"
                  icon="check"
                  label="Mark as refunded"
                  loading={markRefunded.busy}
                  onPress={() => tickOff()}
                />
                {isHers && <Button compact variant="text" label="Another way" onPress={chooseTender} />}
              </>
            )}
            {refund.gateway?.status === 'unanswered' && (
              <Button compact variant="text" label="It reached the card" onPress={() => tickOff()} />
            )}
          </Inline>
        )
      }
    />
  );
}
