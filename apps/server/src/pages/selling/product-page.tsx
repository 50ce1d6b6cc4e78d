import { qtyField } from '@direct-sales/contract';
import type { JSX } from 'preact';
import { NotFound } from '../../errors';
import { isFeatured, openBooksBySlug } from '../../services/chat/sales-page';
import type { PublicPage, Visit } from '../page';
import { showOffer, takeOffer, type Offer } from './cart-page';

const MOST_UNITS = 99;

function QuantityForm({ qty }: { qty: number }): JSX.Element {
  return (
    <form method="get">
      <label for="qty">Quantity</label>
      <input id="qty" name="qty" type="number" min={1} max={MOST_UNITS} value={qty} required />
      <button class="outlined">Update quantity</button>
    </form>
  );
}

async function offerOf({ app, ctx, param, origin }: Visit): Promise<Offer> {
  const books = await openBooksBySlug(app, param('slug'), origin);
  const productId = param('productId');
  if (!(await isFeatured(books, productId))) throw new NotFound('page');
  const qty = Math.min(MOST_UNITS, qtyField.safeParse(Number(ctx.query.qty)).data ?? 1);
  const cart = { lines: [{ productId, qty }], couponCodes: [], partyId: null };
  return { books, title: 'Your cart', cart, lead: <QuantityForm qty={qty} /> };
}

export const productPage: PublicPage = {
  path: '/buy/:slug/:productId',
  get: async (visit) => showOffer(visit, await offerOf(visit)),
  post: async (visit) => takeOffer(visit, await offerOf(visit)),
};
