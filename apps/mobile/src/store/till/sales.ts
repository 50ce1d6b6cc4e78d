import type { Coupon } from '@direct-sales/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { Cart, Draft } from '../drafts/stored';
import type { EntryOf } from '../outbox/entries';
import type { RootState } from '../root-reducer';
import type { Handed } from './stored';

export const TILL_GROUP = 'till';

/** What it takes to show a sale in the outbox, and to correct it on the terms that it was sold on. */
export interface SaleMemo {
  draftId: string;
  draft: Draft;
  /** The draft's cart, with the prices and rates that it was sold at. */
  asSold: Cart;
  handed: Handed[];
  coupons: Coupon[];
  /** It was made with a connection, and so never waited for her tap. */
  sentAtOnce?: boolean;
}

/** A sale that she has made, from when it is marked ready until she has seen what it did. */
export type Sale = EntryOf<'recordSale', SaleMemo> & {
  request: { body: { soldAt: string; expectedTotalCents: number } };
};

/** Oldest first. */
export const selectSales = createSelector(
  ({ outbox }: RootState) => outbox.entries,
  (entries) => entries.filter(({ group }) => group === TILL_GROUP) as Sale[],
);

/** Those that are not in her books yet. */
export const selectUnrecordedSales = createSelector(selectSales, (sales) =>
  sales.filter(({ state }) => state !== 'sent'),
);

/** Recorded as she made it, with nothing to tell her. It is kept only until the next sale, for Undo. */
export function isQuiet({ state, memo, answer }: Sale): boolean {
  return state === 'sent' && Boolean(memo.sentAtOnce) && answer?.notices.length === 0;
}

/** Those that wait, or whose outcome she has yet to see. */
export const selectSalesToSee = createSelector(selectSales, (sales) => sales.filter((sale) => !isQuiet(sale)));

export const saleTotal = ({ request }: Sale): number => request.body.expectedTotalCents;
