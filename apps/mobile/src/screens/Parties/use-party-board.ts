import type { GuestList, Party, PartyCart } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import { useMemo } from 'react';
import { WALK_UP } from '../../components/order-words';
import { useAppSelector, type Read } from '../../store';
import { selectPartyDrafts, type Draft } from '../../store/drafts';
import { attendeesOf, isUnpaid, type Attendee } from './attendees';

const NO_GUESTS: GuestList = { rsvps: [], carts: [] };

export interface PartyBoard {
  party: Party;
  guests: Read<GuestList>;
  attendees: Attendee[];
  carts: PartyCart[];
  /** The carts that are only on this phone, or have changes there. */
  drafts: Draft[];
  /** Every cart that is not paid in full, stored or on this phone, once each. */
  unpaid: { key: string; name: string; dueCents: number }[];
  owedUnits: number;
}

export function usePartyBoard(party: Party, guests: Read<GuestList>): PartyBoard {
  const drafts = useAppSelector((state) => selectPartyDrafts(state, party.id));
  const list = guests.data ?? NO_GUESTS;

  const figures = useMemo(() => {
    const stored = list.carts.filter(
      (cart) => isUnpaid(cart) && cart.units > 0 && !drafts.some(({ order }) => order?.id === cart.id),
    );
    const unpaid = [
      ...stored.map((cart) => ({ key: cart.id, name: cart.contactName, dueCents: cart.balanceCents })),
      ...drafts.map((draft) => ({ key: draft.id, name: draft.customer?.name, dueCents: draft.totalCents })),
    ];
    return {
      attendees: attendeesOf(party, list, drafts),
      unpaid: unpaid.map((cart) => ({ ...cart, name: cart.name ?? WALK_UP })),
      owedUnits: sumOf(party.owedItems, (item) => (item.fulfilled ? 0 : item.qty)),
    };
  }, [party, list, drafts]);

  return { party, guests, carts: list.carts, drafts, ...figures };
}
