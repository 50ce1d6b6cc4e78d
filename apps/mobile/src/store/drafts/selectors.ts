import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../root-reducer';
import type { Draft } from './stored';

/** The drafts that hold something of their own, the latest first. */
export const selectDrafts = createSelector(
  (state: RootState) => state.drafts.byId,
  (byId): Draft[] =>
    Object.values(byId)
      .filter((draft) => draft.cart.lines.length > 0 && !draft.asStored)
      .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt)),
);

export const selectPartyDrafts = createSelector(
  selectDrafts,
  (_state: RootState, partyId: string) => partyId,
  (drafts, partyId): Draft[] => drafts.filter((draft) => draft.partyId === partyId),
);
