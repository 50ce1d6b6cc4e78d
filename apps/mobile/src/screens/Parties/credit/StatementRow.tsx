import type { StatementLine } from '@direct-sales/contract';
import { describeCredit, formatMoney } from '@direct-sales/domain';
import { IconButton, ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';

const KINDS = {
  auto: { icon: 'party-popper', badge: 'Automatic' },
  booking: { icon: 'calendar-heart', badge: 'Booking' },
  expiry: { icon: 'timer-sand-complete', badge: null },
  manual: { icon: 'hand-coin', badge: 'By hand' },
  spend: { icon: 'cart', badge: null },
} as const;

/** An entry of the ledger. It opens the order or the party that it came from. */
export function StatementRow({ line, onCorrect }: { line: StatementLine; onCorrect: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { kind, orderId, partyId, partyTitle, amountCents, halfPriceItems, redeemedCents } = line;
  const labels = [
    KINDS[kind].badge,
    halfPriceItems !== 0 && describeCredit({ amountCents: 0, halfPriceItems }),
    redeemedCents > 0 && `${formatMoney(redeemedCents)} spent`,
  ];
  const openOrder = orderId && (() => navigation.push('OrderDetail', { orderId }));
  const openParty = partyId && (() => navigation.push('PartyDetail', { partyId }));
  return (
    <ListRow
      icon={KINDS[kind].icon}
      iconTone={kind === 'spend' ? 'info' : undefined}
      title={partyTitle ?? line.reason}
      subtitle={partyTitle && line.reason}
      badges={labels.flatMap((label): BadgeProps[] => (label ? [{ label }] : []))}
      figure={`${amountCents > 0 ? '+' : ''}${formatMoney(amountCents)}`}
      figureTone={amountCents > 0 ? 'success' : undefined}
      caption={`Balance ${formatMoney(line.balanceCents)}`}
      trailing={kind === 'manual' && <IconButton icon="undo" label={`Correct: ${line.reason}`} onPress={onCorrect} />}
      onPress={openOrder || openParty || undefined}
    />
  );
}
