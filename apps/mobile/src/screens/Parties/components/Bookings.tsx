import type { Party } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { PARTY_STATUSES } from '../../../components/parties/labels';
import { useAppNavigation } from '../../../navigation/hooks';

/** The party that this one was booked from, and those booked from it, each with what it earns the hosts. */
export function Bookings({ party }: { party: Party }): ReactElement | null {
  const navigation = useAppNavigation();
  const dates = useDates();
  const { bookedFromId, bookedFromTitle, bookings, creditRule } = party;
  const open = (partyId: string): void => navigation.push('PartyDetail', { partyId });
  if (!bookedFromId && bookings.length === 0) return null;

  return (
    <Card flush>
      {bookedFromId && (
        <ListRow
          chevron
          icon="arrow-left-top"
          iconTone="neutral"
          title={`Booked from ${bookedFromTitle}`}
          onPress={() => open(bookedFromId)}
        />
      )}
      {bookings.map(({ id, title, startsAt, status }) => {
        const rewarded = creditRule.bookingCents > 0 && status !== 'cancelled';
        return (
          <ListRow
            key={id}
            icon="calendar-heart"
            title={title}
            subtitle={`Booked here · ${dates.date(startsAt)} · ${PARTY_STATUSES[status].label}`}
            figure={rewarded ? formatMoney(creditRule.bookingCents) : undefined}
            caption={rewarded ? (status === 'completed' ? 'reward given' : 'once it is held') : null}
            onPress={() => open(id)}
          />
        );
      })}
    </Card>
  );
}
