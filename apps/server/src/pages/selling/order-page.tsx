import { describeDue, InvalidInput, payableCents, paymentNoteOf } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { z } from 'zod';
import { readPublicFile } from '../../public-files';
import { loadInvoiceRow } from '../../services/invoices/standing';
import { enterDetails } from '../../services/links/checkout';
import { urlOfOrderPage } from '../../services/links/order-page';
import { loadOrder } from '../../services/orders/order-rows';
import { cancelPayment } from '../../services/payments/waiting';
import { dropReports, reportPayment } from '../../services/requests/reports';
import { wayBackToChat } from '../chat/way-back';
import type { FormState } from '../Field';
import { Layout } from '../Layout';
import { tryForm, type PageAnswer, type PublicPage, type Visit } from '../page';
import { CheckoutFields, hiddenNumber, nextStep, readDetails } from './checkout-form';
import { ClosedOrder, Refunds } from './ClosedOrder';
import { amountOf, DueOrder } from './DueOrder';
import { isOpen, visitOrder, type OrderVisit } from './order-visit';
import { OrderSummary, Problem, Shortages, showClosing } from './parts';
import { PartyNote } from './PartyNote';
import { PaymentToConfirm, paymentToConfirm } from './PaymentToConfirm';
import { OTHER_WAY } from './WaysToPay';

const script = readPublicFile('copy.js');

const reportSchema = z.object({
  paidBy: z.string('Choose how you paid.'),
  reportCents: hiddenNumber.pipe(z.int().min(1)),
  leftCents: hiddenNumber,
});

function Ordering({ books: { account }, order, terms, form }: OrderVisit & { form: FormState }): JSX.Element {
  return (
    <>
      <OrderSummary order={order} />
      <Shortages account={account} terms={terms} />
      <form method="post">
        <CheckoutFields account={account} order={order} terms={terms} form={form} />
      </form>
    </>
  );
}

async function showOrder(visit: Visit, typed?: FormState, message?: string): Promise<JSX.Element> {
  const seen = await visitOrder(visit);
  const { books, order, page, stage, closing } = seen;
  if (closing) return showClosing(visit, books.account, closing);
  const open = isOpen(seen);
  const invoice = order.invoiceId && open ? await loadInvoiceRow(books, order.invoiceId) : null;
  const form = { values: { address: page.address ?? undefined, ...typed?.values }, errors: typed?.errors ?? {} };
  const last = order.payments.at(-1);
  const chat = await wayBackToChat(visit, books, order.conversationId);
  if (stage === 'ended') visit.ctx.status = 410;
  return (
    <Layout title={paymentNoteOf(order)} account={books.account}>
      <Problem message={message} />
      {invoice && <p>This invoice {describeDue(invoice.dueDate, books.today)}.</p>}
      <Problem
        message={open && last?.status === 'failed' && `${last.failure ?? 'The payment failed.'} You were not charged.`}
      />
      <PaymentToConfirm {...seen} />
      <PartyNote {...seen} />
      {stage === 'ordering' && <Ordering {...seen} form={form} />}
      {stage === 'due' && <DueOrder {...seen} form={form} amount={amountOf(visit, seen)} />}
      {!open && <ClosedOrder {...seen} />}
      <Refunds {...seen} />
      {chat && (
        <a class="button outlined" href={chat}>
          Go back to your chat
        </a>
      )}
      {stage === 'due' && <script type="module" dangerouslySetInnerHTML={{ __html: script }} />}
    </Layout>
  );
}

async function takeReport({ form }: Visit, { books, order, terms, stage }: OrderVisit): Promise<void> {
  if (form.report === 'undo') return books.transact((tx) => dropReports(tx, order.id));
  if (stage !== 'due' || !terms.paysOutside) return;
  const { paidBy, reportCents: amountCents, leftCents } = reportSchema.parse(form);
  const way = books.account.settings.waysToPay.find(({ name }) => name === paidBy)?.name ?? null;
  if (!way && paidBy !== OTHER_WAY) throw new InvalidInput('paidBy', 'Choose how you paid.');
  await books.transact(async (tx) => reportPayment(tx, await loadOrder(tx, order.id), { way, amountCents }, leftCents));
}

async function takeForm(visit: Visit, seen: OrderVisit): Promise<PageAnswer> {
  const { books, page, order, terms } = seen;
  if (visit.form.report) {
    await takeReport(visit, seen);
    return { redirect: urlOfOrderPage(books, page) };
  }
  const details = readDetails(visit.form, terms);
  await books.transact((tx) => enterDetails(tx, page.orderId, details));
  const { cents } = amountOf(visit, seen);
  return nextStep(books, page, terms, details.way, cents < payableCents(order) ? cents : undefined);
}

/** The one page for paying a customer order, whether it came from a link, a chat or an invoice. */
export const orderPage: PublicPage = {
  path: '/pay/:secret',
  script,
  get: (visit) => showOrder(visit),
  async post(visit) {
    const seen = await visitOrder(visit);
    const waiting = paymentToConfirm(seen);
    if (waiting && visit.form.cancel === waiting.id) await cancelPayment(seen.books, seen.order.id, waiting.id);
    if (visit.form.cancel || !isOpen(seen)) return { redirect: urlOfOrderPage(seen.books, seen.page) };
    return tryForm(
      visit,
      () => takeForm(visit, seen),
      (form, message) => showOrder(visit, form, message),
    );
  },
};
