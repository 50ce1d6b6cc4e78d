import { firstStepSchema, type FirstStep } from '@direct-sales/contract';
import type { Books } from '../../db/books';

const hasAny = async (rows: { limit(count: number): { execute(): Promise<unknown[]> } }): Promise<boolean> =>
  (await rows.limit(1).execute()).length > 0;

const IS_DONE: Record<FirstStep, (books: Books) => boolean | Promise<boolean>> = {
  products: (books) => hasAny(books.selectOwnAndShared('products').select('id')),
  count: (books) => hasAny(books.select('stockMoves').select('id')),
  discount: ({ account }) => account.settings.wholesaleDiscountPercent !== null,
  tax: ({ account }) => account.settings.taxPercent > 0 || account.settings.taxRates.length > 0,
  waysToPay: ({ account }) => account.settings.waysToPay.length > 0 || account.merchantStatus === 'active',
};

/** The steps of setting up that she has neither done nor dismissed. */
export async function firstStepsLeft(books: Books): Promise<FirstStep[]> {
  const left: FirstStep[] = [];
  for (const step of firstStepSchema.options) {
    if (!books.account.settings.dismissedSteps.includes(step) && !(await IS_DONE[step](books))) left.push(step);
  }
  return left;
}
