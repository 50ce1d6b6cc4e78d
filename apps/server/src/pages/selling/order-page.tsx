import { describeDue } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { loadInvoiceRow } from '../../services/invoices/standing';
import { enterDetails } from '../../services/links/checkout';
import { urlOfOrderPage } from '../../services/links/order-page';
import type { FormState } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PublicPage, type Visit } from '../page';
import { CheckoutForm, nextStep, readDetails } from './checkout-form';
import { visitOrder, type OrderVisit } from './order-visit';
import { OrderSummary, PaymentInstructions, Problem, Shortages } from './parts';

function ClosedOrder({ books, order, stage }: OrderVisit): JSX.Element {
  const seller = books.account.settings.displayName;
  const noun = order.invoiceId ? 'invoice' : 'order';
  if (stage === 'cancelled') {
    const fate = order.invoiceId ? 'is void' : 'was cancelled';
    return (
      <Problem message={`This ${noun} ${fate}, so there is nothing to pay. Ask ${seller} if you have a question.`} />
    );
  }
  if (stage === 'empty') return <p class="card">This cart is empty. Ask {seller} to add what you would like.</p>;
  return (
    <>
      {stage === 'paid' && <p class="card success">This {noun} is paid. Thank you!</p>}
      {stage === 'unsent' && <p class="card">This invoice is a draft. You can pay it once {seller} sends it.</p>}
      {stage === 'pending' && (
        <p class="card">Your payment is being processed, so do not pay again. Reload this page to see the outcome.</p>
      )}
      <OrderSummary order={order} />
    </>
  );
}

function OpenOrder({ books: { account }, page, order, terms, form }: OrderVisit & { form: FormState }): JSX.Element {
  const last = order.payments.at(-1);
  const awaitsHer = terms.methods.length === 0 && !terms.asksWho && Boolean(order.invoiceId ?? page.placedAt);
  return (
    <>
      <Problem
        message={last?.status === 'failed' && `${last.failure ?? 'The payment failed.'} You were not charged.`}
      />
      {awaitsHer && !order.invoiceId && (
        <p class="card success">
          Thank you! {account.settings.displayName} has your order. Keep this page’s address to come back to it.
        </p>
      )}
      <OrderSummary order={order} />
      <Shortages account={account} terms={terms} />
      {awaitsHer && terms.canFollow && order.balanceCents > 0 && <PaymentInstructions account={account} />}
      {(!awaitsHer || terms.address !== 'none') && (
        <CheckoutForm order={order} terms={terms} form={form} submit={awaitsHer ? 'Save address' : undefined} />
      )}
    </>
  );
}

async function showOrder(visit: Visit, typed?: FormState, message?: string): Promise<JSX.Element> {
  const seen = await visitOrder(visit);
  const { books, order, page, stage } = seen;
  const invoice = order.invoiceId && stage === 'open' ? await loadInvoiceRow(books, order.invoiceId) : null;
  const form = typed ?? { values: { address: page.address ?? undefined }, errors: {} };
  if (stage === 'cancelled') visit.ctx.status = 410;
  return (
    <Layout title={`${order.invoiceId ? 'Invoice' : 'Order'} #${order.number}`} account={books.account}>
      <Problem message={message} />
      {invoice && <p>This invoice {describeDue(invoice.dueDate, books.today)}.</p>}
      {stage === 'open' ? <OpenOrder {...seen} form={form} /> : <ClosedOrder {...seen} />}
    </Layout>
  );
}

/** The one page for paying a customer order, whether it came from a link, a chat or an invoice. */
export const orderPage: PublicPage = {
  path: '/pay/:secret',
  get: (visit) => showOrder(visit),
  async post(visit) {
    const { books, page, terms, stage } = await visitOrder(visit);
    if (stage !== 'open') return { redirect: urlOfOrderPage(books, page) };
    return tryForm(
      visit,
      async () => {
        const details = readDetails(visit.form, terms);
        await books.transact((tx) => enterDetails(tx, page.orderId, details));
        return nextStep(books, page, terms, visit.form.way);
      },
      (form, message) => showOrder(visit, form, message),
    );
  },
};
