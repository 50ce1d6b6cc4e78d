import type { Party, PartyHost } from '@direct-sales/contract';
import {
  countOf,
  creditStanding,
  describeCredit,
  describeCreditSum,
  describeNextTier,
  formatMoney,
} from '@direct-sales/domain';
import { Card, IconButton, ListRow, ProgressBar, Stack, StatusCard, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { PARTY_STATUSES, PARTY_TYPES } from '../../../components/parties/labels';
import { useAppNavigation } from '../../../navigation/hooks';
import { CreditSheet } from '../credit/CreditSheet';
import { isOpen } from '../use-party-stage';
import { Bookings } from './Bookings';

function CreditProgress({ party: { creditRule, salesCents, hosts, status } }: { party: Party }): ReactElement {
  const { reached, next } = creditStanding(creditRule, salesCents, hosts.length);
  const goal = status === 'completed' ? null : next;
  const { bookingCents, lifeDays } = creditRule;
  const terms = [
    bookingCents > 0 && `${formatMoney(bookingCents)} for each booking`,
    lifeDays !== null && `Credit lasts ${countOf(lifeDays, 'day')}`,
  ].filter(Boolean);
  if (status === 'cancelled')
    return <Text tone="secondary">It gives no automatic credit. Its orders stay as ordinary sales.</Text>;
  return (
    <Stack gap="xs">
      {goal && (
        <>
          <Text variant="strong">{describeNextTier(goal, salesCents)}</Text>
          <ProgressBar value={salesCents / goal.thresholdCents} label="Sales towards the next tier" tone="success" />
        </>
      )}
      {(reached || !goal) && (
        <Text variant="caption" tone="secondary">
          {describeCreditSum(creditRule, salesCents, hosts.length)}
        </Text>
      )}
      {terms.length > 0 && (
        <Text variant="caption" tone="secondary">
          {terms.join(' · ')}
        </Text>
      )}
    </Stack>
  );
}

function extrasOf({ contactId, bookingCents, manualCents, halfPriceItems }: PartyHost, party: Party): string {
  const expired = party.staysExpired?.find((lost) => lost.contactId === contactId);
  const extras = [
    bookingCents !== 0 && `${formatMoney(bookingCents)} for bookings`,
    manualCents !== 0 && `${formatMoney(manualCents)} by hand`,
    halfPriceItems !== 0 && describeCredit({ amountCents: 0, halfPriceItems }),
    expired && `${describeCredit(expired)} expired`,
  ];
  return ['Host', ...extras].filter(Boolean).join(' · ');
}

/** When and where, the way to the next tier, and each host's credit from this party. */
export function PartyHeader({ party }: { party: Party }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  const [crediting, setCrediting] = useState<PartyHost | null>(null);
  const { label, tone } = PARTY_STATUSES[party.status];
  const when = `${dates.dayHeading(party.startsAt)}, ${dates.time(party.startsAt)} · ${PARTY_TYPES[party.type].label}`;
  const edit = (): void => navigation.navigate('PartyEditor', { partyId: party.id });

  return (
    <>
      <StatusCard
        title={party.title}
        status={label}
        tone={tone}
        lines={[when, party.location, party.onlineUrl]}
        action={{ icon: 'pencil-outline', label: 'Edit party', onPress: edit }}
      >
        <CreditProgress party={party} />
      </StatusCard>
      <Card flush>
        {party.hosts.map((host) => (
          <ListRow
            key={host.contactId}
            icon="gift"
            title={host.name}
            subtitle={extrasOf(host, party)}
            figure={formatMoney(host.autoCents + host.bookingCents + host.manualCents)}
            caption={isOpen(party) ? 'credit so far' : 'credited'}
            trailing={
              <IconButton
                icon="plus-minus-variant"
                label={`Credit by hand for ${host.name}`}
                onPress={() => setCrediting(host)}
              />
            }
            onPress={() => navigation.push('CreditLedger', { contactId: host.contactId })}
          />
        ))}
      </Card>
      <Bookings party={party} />
      {crediting && (
        <CreditSheet
          host={{ ...crediting, id: crediting.contactId, halfPriceItems: crediting.balanceItems }}
          party={party}
          onClose={() => setCrediting(null)}
        />
      )}
    </>
  );
}
