import { paymentInputSchema } from '@direct-sales/contract';
import { formatMoney, parseWholeNumber, payableCents } from '@direct-sales/domain';
import { AlreadyTried, payOnline } from '../../services/links/checkout';
import type { OnlineMethod } from '../../services/links/checkout-terms';
import { urlOfOrderPage } from '../../services/links/order-page';
import { Layout } from '../Layout';
import { tryForm, type PageAnswer, type PublicPage, type Visit } from '../page';
import { hiddenNumber, SeenFields, seenSchema } from './checkout-form';
import { isOpen, takesPart, visitOrder, type OrderVisit } from './order-visit';
import { OrderSummary, Problem, Shortages } from './parts';

const confirmationSchema = seenSchema.extend({
  cardToken: paymentInputSchema.shape.cardToken,
  dueCents: hiddenNumber,
  earlierPayments: hiddenNumber,
});

/** The method, if the order has its details and can be paid that way. */
function methodOf(visit: Visit, seen: OrderVisit): OnlineMethod | undefined {
  const { terms } = seen;
  const ready = isOpen(seen) && !terms.asksWho && terms.address !== 'required';
  return ready ? terms.methods.find((method) => method === visit.param('method')) : undefined;
}

/** All that is left to pay, or the part of it that the address names. */
function amountOf(visit: Visit, seen: OrderVisit): number {
  const dueCents = payableCents(seen.order);
  return Math.min(dueCents, (takesPart(seen) && parseWholeNumber(visit.param('cents'))) || dueCents);
}

async function showConfirmation(visit: Visit, message?: string): Promise<PageAnswer> {
  const seen = await visitOrder(visit);
  const { books, page, order, terms } = seen;
  const url = urlOfOrderPage(books, page);
  const method = methodOf(visit, seen);
  const cardToken = visit.form.cardToken ?? visit.ctx.URL.searchParams.get('cardToken');
  if (!method || (method === 'card' && !cardToken)) return { redirect: url };

  const dueCents = payableCents(order);
  const hidden = {
    cardToken: cardToken ?? '',
    dueCents,
    earlierPayments: order.payments.length,
  };
  return (
    <Layout title="Confirm your payment" account={books.account}>
      <Problem message={message} />
      <OrderSummary order={order} />
      <Shortages account={books.account} terms={terms} />
      <form method="post">
        {Object.entries(hidden).map(([name, value]) => (
          <input type="hidden" name={name} value={String(value)} />
        ))}
        <SeenFields order={order} terms={terms} />
        <button>
          Pay {formatMoney(amountOf(visit, seen))} {method === 'card' ? 'by card' : 'with pay later'}
        </button>
      </form>
      <a class="button outlined" href={url}>
        Back
      </a>
    </Layout>
  );
}

/** The gateway's card page comes back here. Opening it charges nothing; only its button does. */
export const confirmPage: PublicPage = {
  path: '/pay/:secret/:method{/:cents}',
  get: (visit) => showConfirmation(visit),
  async post(visit) {
    const seen = await visitOrder(visit);
    const outcome = { redirect: urlOfOrderPage(seen.books, seen.page) };
    const method = methodOf(visit, seen);
    if (!method) return outcome;
    return tryForm(
      visit,
      async () => {
        const payment = { ...confirmationSchema.parse(visit.form), method, amountCents: amountOf(visit, seen) };
        const returnUrl = outcome.redirect;
        const result = await payOnline(seen.books, seen.order.id, { ...payment, returnUrl }).catch((error: unknown) => {
          if (!(error instanceof AlreadyTried)) throw error;
        });
        return { redirect: result?.payment.nextStepUrl ?? returnUrl };
      },
      (_form, message) => showConfirmation(visit, message),
    );
  },
};
