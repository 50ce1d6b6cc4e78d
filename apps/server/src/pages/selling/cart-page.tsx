import { idField } from '@direct-sales/contract';
import type { JSX } from 'preact';
import type { Books } from '../../db/books';
import { newSecret } from '../../ids';
import { buyCart, priceOpenCart, type OpenCart } from '../../services/links/cart';
import { checkoutTerms } from '../../services/links/checkout-terms';
import { BLANK_FORM } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PageAnswer, type Visit } from '../page';
import { CheckoutForm, nextStep, readDetails } from './checkout-form';
import { OrderSummary, Problem, Shortages } from './parts';

/** A cart on offer to any visitor. With no lines, the offer is over. */
export interface Offer {
  books: Books;
  title: string;
  cart: OpenCart & { linkId?: string };
  /** Goes above the cart. */
  lead?: JSX.Element;
}

export async function showOffer(visit: Visit, offer: Offer, form = BLANK_FORM, message?: string): Promise<JSX.Element> {
  const { books, title, cart, lead } = offer;
  const { account } = books;
  const order = await priceOpenCart(books, cart);
  if (order.lines.length === 0) {
    visit.ctx.status = 410;
    return (
      <Layout title="This link is no longer in use" account={account}>
        <Problem message={`Nothing can be bought here now. Ask ${account.settings.displayName} for a new link.`} />
      </Layout>
    );
  }
  const terms = await checkoutTerms(books, order);
  return (
    <Layout title={title} account={account}>
      <Problem message={message} />
      {lead}
      {order.lines.length < cart.lines.length && <p class="card">Some items are no longer sold, and were left out.</p>}
      <OrderSummary order={order} />
      <Shortages account={account} terms={terms} />
      <CheckoutForm order={order} terms={terms} form={form}>
        <input type="hidden" name="purchaseKey" value={form.values.purchaseKey ?? newSecret()} />
      </CheckoutForm>
    </Layout>
  );
}

export async function takeOffer(visit: Visit, offer: Offer): Promise<PageAnswer> {
  const { books, cart } = offer;
  return tryForm(
    visit,
    async () => {
      const terms = await checkoutTerms(books, await priceOpenCart(books, cart));
      const details = readDetails(visit.form, terms);
      const purchaseKey = idField.parse(visit.form.purchaseKey);
      const page = await books.transact((tx) => buyCart(tx, cart, purchaseKey, details));
      return nextStep(books, page, terms, visit.form.way);
    },
    (form, message) => showOffer(visit, offer, form, message),
  );
}
