import { formatMoney, type Payment } from '@direct-sales/domain';
import { Button, Inline, Notice, Stack } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useShare } from '../../../components';
import { markStale, useAppDispatch } from '../../../store';
import { GatewayPage } from '../cards/GatewayPage';
import { CancelPaymentButton } from './CancelPaymentButton';

interface Props {
  payment: Payment;
  testPaymentsUrl: string | null | undefined;
}

/** A charge that waits for the card processor or for the customer, with the ways to end the wait. */
export function PendingPayment({ payment, testPaymentsUrl }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { share } = useShare();
  const [page, setPage] = useState<{ title: string; url: string }>();
  const { nextStepUrl } = payment;
  const amount = formatMoney(payment.amountCents);
  const settle = testPaymentsUrl
    ? { label: 'Settle test payment', onPress: () => setPage({ title: 'Test payments', url: testPaymentsUrl }) }
    : undefined;

  function closePage(): void {
    setPage(undefined);
    dispatch(markStale());
  }

  return (
    <Stack gap="sm">
      {nextStepUrl ? (
        <Notice
          tone="warning"
          icon="shield-check-outline"
          title={`${amount} needs confirming`}
          message="The bank or lender asks the payer to confirm it. It is cancelled after an hour without that."
        />
      ) : (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={`${amount} is pending`}
          message="The card processor has not decided yet. The order updates by itself, even if you leave."
          action={settle}
        />
      )}
      {nextStepUrl && (
        <Button label="Confirm on this phone" onPress={() => setPage({ title: 'Confirm', url: nextStepUrl })} />
      )}
      <Inline wrap>
        {nextStepUrl && (
          <Button
            compact
            variant="outlined"
            icon="share-variant"
            label="Send the link"
            onPress={() => share(nextStepUrl)}
          />
        )}
        <CancelPaymentButton payment={payment} />
      </Inline>
      {page && <GatewayPage {...page} onClose={closePage} />}
    </Stack>
  );
}
