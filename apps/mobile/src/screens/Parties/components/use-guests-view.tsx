import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import { useState } from 'react';
import { guestGroupOf } from '../attendees';
import { useGuestActions } from '../use-guest-actions';
import { useOpenCart } from '../use-open-cart';
import type { PartyBoard } from '../use-party-board';
import { isOpen } from '../use-party-stage';
import { GuestPicker } from './GuestPicker';
import { GuestRow } from './GuestRow';
import type { BoardView } from './view';

/** Nobody is coming to a party that is over or off. */
const PAST_GROUPS: Partial<Record<ReturnType<typeof guestGroupOf>, string>> = {
  Coming: 'Said yes',
  Maybe: 'Said maybe',
  'Not coming': 'Said no',
  Shopping: 'Shopped',
};

export function useGuestsView({ party, attendees }: PartyBoard, onInvite: () => void): BoardView {
  const { remind, showMenu } = useGuestActions(party);
  const { openCartOf } = useOpenCart(party.id);
  const [picking, setPicking] = useState(false);
  const answered = attendees.some(({ rsvp }) => rsvp);
  const listedIds = attendees.flatMap(({ key, rsvp, isHost }) => (rsvp || isHost ? key : []));
  const bookers = party.bookings.flatMap(({ status, hostIds }) => (status === 'cancelled' ? [] : hostIds));
  const reachOut = answered
    ? ({ icon: 'bell-outline', label: 'Remind guests', onPress: () => remind() } as const)
    : ({ icon: 'share-variant', label: 'Invite guests', onPress: onInvite } as const);

  return {
    rows: attendees.map((attendee) => ({
      key: attendee.key,
      section: (!isOpen(party) && PAST_GROUPS[guestGroupOf(attendee)]) || guestGroupOf(attendee),
      render: () => (
        <GuestRow attendee={attendee} booked={bookers.includes(attendee.key)} onPress={openCartOf} onMenu={showMenu} />
      ),
    })),
    tools: party.status !== 'cancelled' && (
      <Inline>
        <Grow>
          <Button compact variant="outlined" icon="account-plus" label="Add guests" onPress={() => setPicking(true)} />
        </Grow>
        {isOpen(party) && (
          <Grow>
            <Button compact variant="outlined" {...reachOut} />
          </Grow>
        )}
        {picking && <GuestPicker party={party} listedIds={listedIds} onClose={() => setPicking(false)} />}
      </Inline>
    ),
  };
}
