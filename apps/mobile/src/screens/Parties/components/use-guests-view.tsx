import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import { useState } from 'react';
import { ContactPicker } from '../../../components';
import { guestGroupOf } from '../attendees';
import { useGuestActions } from '../use-guest-actions';
import { useOpenCart } from '../use-open-cart';
import type { PartyBoard } from '../use-party-board';
import { GuestRow } from './GuestRow';
import type { BoardView } from './view';

export function useGuestsView({ party, attendees }: PartyBoard, onInvite: () => void): BoardView {
  const { add, remind, showMenu } = useGuestActions(party);
  const { openCartOf } = useOpenCart(party.id);
  const [picking, setPicking] = useState(false);
  const answered = attendees.some(({ rsvps }) => rsvps.length > 0);
  const reachOut = answered
    ? ({ icon: 'bell-outline', label: 'Remind guests', onPress: () => remind() } as const)
    : ({ icon: 'share-variant', label: 'Invite guests', onPress: onInvite } as const);

  return {
    rows: attendees.map((attendee) => ({
      key: attendee.key,
      section: guestGroupOf(attendee),
      render: () => <GuestRow attendee={attendee} onPress={openCartOf} onMenu={showMenu} />,
    })),
    tools: (
      <Inline>
        <Grow>
          <Button compact variant="outlined" icon="account-plus" label="Add guest" onPress={() => setPicking(true)} />
        </Grow>
        {party.status !== 'completed' && (
          <Grow>
            <Button compact variant="outlined" {...reachOut} />
          </Grow>
        )}
        <ContactPicker visible={picking} title="Add a guest" onPick={add} onClose={() => setPicking(false)} />
      </Inline>
    ),
  };
}
