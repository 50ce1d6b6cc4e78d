import { createSelector } from '@reduxjs/toolkit';
import { useAppSelector } from '../../../store';
import { selectDrafts, type Guest } from '../../../store/drafts';
import { selectUnrecordedSales } from '../../../store/till';

const selectWaitingGuests = createSelector(selectDrafts, selectUnrecordedSales, (drafts, sales): Guest[] => {
  const customers = [...drafts, ...sales.map(({ memo }) => memo.draft)].map(({ customer }) => customer);
  return [...new Map(customers.flatMap((each) => (each?.guestId ? [[each.guestId, each] as const] : []))).values()];
});

/** The new customers of this phone's carts and sales, who join her contacts when the first of those is sent. */
export function useWaitingGuests(): Guest[] {
  return useAppSelector(selectWaitingGuests);
}
