import { describeTender, formatMoney, type Order } from '@direct-sales/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { EntryOf } from '../outbox/entries';
import { holdForTap } from '../outbox/writes';
import type { RootState } from '../root-reducer';
import type { AppThunk } from '../thunk';
import { selectSalesToSee } from './sales';

const GROUP = 'notedPayments';

/** P12: money that she was handed for a stored order with no signal, from then until she has seen it recorded. */
export type NotedPayment = EntryOf<'payOrder', { orderNumber: number; payer: string }> & {
  request: { body: { receivedAt: string } };
};

/** Oldest first. */
export const selectNotedPayments = createSelector(
  ({ outbox }: RootState) => outbox.entries,
  (entries) => entries.filter(({ group }) => group === GROUP) as NotedPayment[],
);

/** All that waits for her tap, or whose outcome she has yet to see. */
export const selectReadyToSee = createSelector(selectSalesToSee, selectNotedPayments, (sales, payments) => [
  ...sales,
  ...payments,
]);

/** Keeps a payment until her tap. Resolves to false where storage refused it. */
export function notePayment(
  { id, number }: Order,
  payer: string,
  body: NotedPayment['request']['body'],
): AppThunk<Promise<boolean>> {
  const title = `${describeTender(body)}, ${formatMoney(body.amountCents)}`;
  const options = { group: GROUP, title, subject: `/orders/${id}`, memo: { orderNumber: number, payer } };
  return holdForTap('payOrder', { params: { id }, body }, options);
}
