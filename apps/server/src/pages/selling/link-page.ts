import { countClick, isRobot } from '../../services/links/clicks';
import { closingOfParty } from '../../services/links/closing';
import { cartOf, openLink } from '../../services/links/links';
import type { PublicPage, Visit } from '../page';
import { showOffer, takeOffer, type Offer } from './cart-page';
import { visitorOf } from './shopper';

async function offerOf(visit: Visit): Promise<Offer> {
  const { books, link } = await openLink(visit.app, visit.param('slug'), visit.origin);
  const cart = cartOf(link);
  return {
    ...{ books, cart, title: link.title ?? 'Your cart', linkId: link.id, fixed: Boolean(link.fixed) },
    closing: link.active ? await closingOfParty(books, cart.partyId) : 'linkOff',
    visitor: visitorOf(visit),
  };
}

export const linkPage: PublicPage = {
  path: '/l/:slug',
  async get(visit) {
    const offer = await offerOf(visit);
    const { linkId, closing, visitor } = offer;
    if (linkId && !closing && visit.ctx.method === 'GET' && !isRobot(visit.ctx.get('User-Agent'))) {
      await offer.books.transact((tx) => countClick(tx, linkId, visitor));
    }
    return showOffer(visit, offer);
  },
  post: async (visit) => takeOffer(visit, await offerOf(visit)),
};
