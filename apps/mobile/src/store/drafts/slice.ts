import type { ContactInput, OrderInput } from '@direct-sales/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Cart } from '../../components/cart/cart';

/** A customer who is not a contact yet. She becomes one when the order reaches the server. */
export type Guest = Pick<ContactInput, 'name' | 'email' | 'phone'>;

/** A sale that only this phone knows of, or changes to a stored order that have not been sent. */
export interface Draft {
  id: string;
  cart: Cart;
  /** A contact, a guest (who has no `contactId`), or null for a walk-up sale. */
  customer: (Guest & { contactId?: string }) | null;
  partyId: string | null;
  /** The stored order that this changes, at the revision that she started from. */
  order: { id: string; number: number; revision: number } | null;
  /** A request to store it whose outcome is not known. It goes again as it was, so that it makes one order. */
  firstTry?: { key: string; body: OrderInput };
  /** As last shown in the builder. */
  totalCents: number;
  updatedAt: string;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: { byId: {} as Record<string, Draft> },
  reducers: {
    draftKept({ byId }, { payload: draft }: PayloadAction<Draft>) {
      byId[draft.id] = draft;
    },
    draftPriced({ byId }, { payload: { id, totalCents } }: PayloadAction<Pick<Draft, 'id' | 'totalCents'>>) {
      if (byId[id]) byId[id].totalCents = totalCents;
    },
    draftDropped({ byId }, { payload: id }: PayloadAction<string>) {
      Reflect.deleteProperty(byId, id);
    },
  },
});

export const { draftKept, draftPriced, draftDropped } = draftsSlice.actions;
