import { idField, type LineInput } from '@direct-sales/contract';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import { digest, newSecret } from '../../ids';
import { priceOpenCart, sellableLines, type OpenCart } from '../../services/links/cart';
import { checkoutTerms } from '../../services/links/checkout-terms';
import type { Closing } from '../../services/links/closing';
import { urlOfOrderPage } from '../../services/links/order-page';
import { buyCart, findUnpaidPurchase } from '../../services/links/purchase';
import { atQuantities } from '../../services/links/quantities';
import { BLANK_FORM } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PageAnswer, type Visit } from '../page';
import { CheckoutFields, nextStep, readDetails } from './checkout-form';
import { OrderSummary, Problem, Shortages, showClosing } from './parts';
import { Quantities, shownQuantities, typedQuantities } from './Quantities';

/** A cart on offer to any visitor. */
export interface Offer {
  books: Books;
  title: string;
  cart: OpenCart;
  linkId?: string;
  /** The visitor cannot change its quantities. */
  fixed: boolean;
  closing: Closing | null;
  visitor: string;
}

const shopperOf = ({ ctx }: Visit, { visitor }: Offer): string => digest(`${visitor} ${ctx.path}`);

function cartAt({ cart, fixed }: Offer, offered: LineInput[], quantities: number[]): OpenCart {
  return { ...cart, lines: fixed ? offered : atQuantities(offered, quantities) };
}

export async function showOffer(visit: Visit, offer: Offer, form = BLANK_FORM, message?: string): Promise<JSX.Element> {
  const { books, title, cart, fixed, closing } = offer;
  const { account } = books;
  const offered = await sellableLines(books, cart.lines);
  if (closing || offered.length === 0) return showClosing(visit, account, closing ?? 'linkOff');

  const quantities = shownQuantities(offered, form.values);
  const whole = await priceOpenCart(books, cart);
  const order = form.values.shownQty ? await priceOpenCart(books, cartAt(offer, offered, quantities)) : whole;
  const terms = await checkoutTerms(books, order);
  const earlier = await findUnpaidPurchase(books, shopperOf(visit, offer));
  return (
    <Layout title={title} account={account}>
      <Problem message={message} />
      {earlier?.page.placedAt && (
        <p class="card success">
          You have already ordered from this page.{' '}
          <a href={urlOfOrderPage(books, earlier.page)}>See order #{earlier.order.number}</a>
        </p>
      )}
      {offered.length < cart.lines.length && <p class="card">Some items are no longer sold, and were left out.</p>}
      <form method="post">
        {!fixed && <Quantities offered={offered} lines={whole.lines} quantities={quantities} />}
        <OrderSummary order={order} />
        <Shortages account={account} terms={terms} />
        {terms.address === 'none' && order.partyId && <p>You pick this order up at the party.</p>}
        <input type="hidden" name="purchaseKey" value={form.values.purchaseKey ?? newSecret()} />
        <CheckoutFields account={account} order={order} terms={terms} form={form} />
      </form>
    </Layout>
  );
}

export async function takeOffer(visit: Visit, offer: Offer): Promise<PageAnswer> {
  const { books, linkId } = offer;
  const offered = await sellableLines(books, offer.cart.lines);
  if (offer.closing || offered.length === 0) return showOffer(visit, offer);

  let values = visit.form;
  return tryForm(
    visit,
    async () => {
      const quantities = typedQuantities(offered, visit.form);
      values = { ...values, shownQty: quantities.join() };
      if (values.update ?? values.remove) return showOffer(visit, offer, { values, errors: {} });

      const shown = cartAt(offer, offered, shownQuantities(offered, visit.form));
      const wanted = cartAt(offer, offered, quantities);
      const terms = await checkoutTerms(books, await priceOpenCart(books, wanted));
      const details = readDetails(visit.form, terms);
      const purchase = { linkId, shown, wanted, details, key: idField.parse(values.purchaseKey) };
      const page = await books.transact((tx) => buyCart(tx, { ...purchase, shopper: shopperOf(visit, offer) }));
      return nextStep(books, page, terms, details.way);
    },
    ({ errors }, message) => showOffer(visit, offer, { values, errors }, message),
  );
}
