import type { GuestList, Party, PartyCart } from '@direct-sales/contract';
import { sumOf } from '@direct-sales/domain';
import { useMemo } from 'react';
import { WALK_UP } from '../../components/order-words';
import { useAppSelector, type Read } from '../../store';
import { selectPartyDrafts, type Draft } from '../../store/drafts';
import { selectUnrecordedSales, type Sale } from '../../store/till';
import { attendeesOf, isUnpaid, type Attendee } from './attendees';

const NO_GUESTS: GuestList = { rsvps: [], carts: [] };

export interface PartyBoard {
  party: Party;
  guests: Read<GuestList>;
  attendees: Attendee[];
  carts: PartyCart[];
  /** The carts that are only on this phone, or have changes there. */
  drafts: Draft[];
  /** The sales that are not in the books yet. A stored cart that one of them finishes is left out of `carts`. */
  sales: Sale[];
  /** Every cart that is not paid in full, stored or on this phone, once each. */
  unpaid: { key: string; name: string; dueCents: number }[];
  owedUnits: number;
}

export function usePartyBoard(party: Party, guests: Read<GuestList>): PartyBoard {
  const drafts = useAppSelector((state) => selectPartyDrafts(state, party.id));
  const unrecorded = useAppSelector(selectUnrecordedSales);
  const known = guests.data ?? NO_GUESTS;

  const figures = useMemo(() => {
    const sales = unrecorded.filter(({ memo }) => memo.draft.partyId === party.id);
    const carts = known.carts.filter((cart) => !sales.some(({ request }) => request.body.orderId === cart.id));
    const stored = carts.filter(
      (cart) => isUnpaid(cart) && cart.units > 0 && !drafts.some(({ order }) => order?.id === cart.id),
    );
    const unpaid = [
      ...stored.map((cart) => ({ key: cart.id, name: cart.contactName, dueCents: cart.balanceCents })),
      ...drafts.map((draft) => ({ key: draft.id, name: draft.customer?.name, dueCents: draft.totalCents })),
    ];
    return {
      carts,
      sales,
      attendees: attendeesOf(party, { ...known, carts }, drafts, sales),
      unpaid: unpaid.map((cart) => ({ ...cart, name: cart.name ?? WALK_UP })),
      owedUnits: sumOf(party.owedItems, (item) => (item.fulfilled ? 0 : item.qty)),
    };
  }, [party, known, drafts, unrecorded]);

  return { party, guests, drafts, ...figures };
}
