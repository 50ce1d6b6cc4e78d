import { idField } from '@direct-sales/contract';
import { newSecret } from '../../ids';
import { countClick, isRobot } from '../../services/links/clicks';
import { cartOf, openLink } from '../../services/links/links';
import { DAY } from '../../time';
import type { PublicPage, Visit } from '../page';
import { showOffer, takeOffer, type Offer } from './cart-page';

const VISITOR_COOKIE = 'linkVisitor';

async function offerOf({ app, param, origin }: Visit): Promise<Offer> {
  const { books, link } = await openLink(app, param('slug'), origin);
  const cart = link.active ? { ...cartOf(link), linkId: link.id } : { ...cartOf(link), lines: [] };
  return { books, title: link.title ?? 'Your cart', cart };
}

function visitorOf({ ctx }: Visit): string {
  const visitor = idField.safeParse(ctx.cookies.get(VISITOR_COOKIE)).data ?? newSecret();
  ctx.cookies.set(VISITOR_COOKIE, visitor, { maxAge: DAY, sameSite: 'lax' });
  return visitor;
}

export const linkPage: PublicPage = {
  path: '/l/:slug',
  async get(visit) {
    const offer = await offerOf(visit);
    const { linkId } = offer.cart;
    if (linkId && visit.ctx.method === 'GET' && !isRobot(visit.ctx.get('User-Agent'))) {
      await offer.books.transact((tx) => countClick(tx, linkId, visitorOf(visit)));
    }
    return showOffer(visit, offer);
  },
  post: async (visit) => takeOffer(visit, await offerOf(visit)),
};
