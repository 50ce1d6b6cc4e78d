import { qtyField } from '@direct-sales/contract';
import { NotFound } from '../../errors';
import { isFeatured, openBooksBySlug } from '../../services/chat/sales-page';
import { mostUnitsOf } from '../../services/links/quantities';
import type { PublicPage, Visit } from '../page';
import { showOffer, takeOffer, type Offer } from './cart-page';
import { visitorOf } from './shopper';

async function offerOf(visit: Visit): Promise<Offer> {
  const books = await openBooksBySlug(visit.app, visit.param('slug'), visit.origin);
  const productId = visit.param('productId');
  if (!(await isFeatured(books, productId))) throw new NotFound('page');
  const asked = qtyField.safeParse(Number(visit.ctx.query.qty)).data ?? 1;
  const qty = Math.min(asked, mostUnitsOf({ productId, qty: 1 }));
  const cart = { lines: [{ productId, qty }], couponCodes: [], partyId: null };
  return { books, title: 'Your cart', cart, fixed: false, closing: null, visitor: visitorOf(visit) };
}

export const productPage: PublicPage = {
  path: '/buy/:slug/:productId',
  get: async (visit) => showOffer(visit, await offerOf(visit)),
  post: async (visit) => takeOffer(visit, await offerOf(visit)),
};
