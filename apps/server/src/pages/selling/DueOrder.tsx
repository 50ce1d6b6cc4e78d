import { formatMoney, isRequest, parseMoney } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { unreportedCents } from '../../services/requests/reports';
import { Field, type FormState } from '../Field';
import type { Visit } from '../page';
import { AddressField, OnlineButtons, SeenFields } from './checkout-form';
import { takesPart, type OrderVisit } from './order-visit';
import { OrderSummary, Shortages } from './parts';
import { WaysToPay } from './WaysToPay';

interface Amount {
  cents: number;
  /** The form in which she chooses to pay a part. */
  form: FormState;
}

/** What the page offers to pay: all that is left, or the part of it that its address names. */
export function amountOf({ ctx }: Visit, seen: OrderVisit): Amount {
  const leftCents = unreportedCents(seen.order, seen.reports);
  const amount = takesPart(seen) ? (ctx.URL.searchParams.get('amount') ?? '') : '';
  const cents = parseMoney(amount);
  if (cents && cents <= leftCents) return { cents, form: { values: { amount }, errors: {} } };
  const errors: FormState['errors'] = amount ? { amount: `Enter an amount up to ${formatMoney(leftCents)}.` } : {};
  return { cents: leftCents, form: { values: { amount }, errors } };
}

function Reports({ books, reports }: OrderVisit): JSX.Element | null {
  if (reports.length === 0) return null;
  const { displayName } = books.account.settings;
  const paid = reports.map(({ amountCents, way }) => formatMoney(amountCents) + (way ? ` by ${way}` : ''));
  return (
    <form method="post" class="card success">
      <p>
        You told {displayName} that you sent {paid.join(' and ')}. It will show as paid here once {displayName} has seen
        it arrive.
      </p>
      <button class="outlined" name="report" value="undo">
        I haven’t paid after all
      </button>
    </form>
  );
}

function NotReceived({ books, page }: OrderVisit): JSX.Element | null {
  if (page.notReceivedCents === null) return null;
  return (
    <p class="card danger">
      {books.account.settings.displayName} has not received the {formatMoney(page.notReceivedCents)} that you said you
      sent. Check whether it left your account before you pay again.
    </p>
  );
}

function HowToPay({ amount, ...seen }: OrderVisit & { amount: Amount }): JSX.Element {
  const { order, terms, books } = seen;
  const { waysToPay, paymentInstructions, displayName } = books.account.settings;
  const hasWays = terms.paysOutside && (waysToPay.length > 0 || paymentInstructions !== null);
  const online = terms.methods.length > 0;
  if (!hasWays && !online) return <p class="card">{displayName} will be in touch about payment.</p>;
  return (
    <>
      <h2>How to pay {formatMoney(amount.cents)}</h2>
      {takesPart(seen) && (
        <details open={Boolean(amount.form.values.amount)}>
          <summary>{online ? 'Pay part of it, or split it over cards' : 'Pay part of it'}</summary>
          <form method="get">
            <Field form={amount.form} name="amount" label="Amount to pay now ($)" inputmode="decimal" />
            <button class="outlined">Use this amount</button>
          </form>
        </details>
      )}
      {online && (
        <form method="post">
          <SeenFields order={order} terms={terms} />
          {terms.address === 'required' && <AddressField terms={terms} form={amount.form} />}
          <OnlineButtons terms={terms} />
        </form>
      )}
      {hasWays && <WaysToPay {...seen} amountCents={amount.cents} />}
    </>
  );
}

/** An order that is placed or invoiced, and not yet paid. */
export function DueOrder({ form, amount, ...seen }: OrderVisit & { form: FormState; amount: Amount }): JSX.Element {
  const { books, order, terms } = seen;
  const { account } = books;
  const news = isRequest(order) ? 'has your order request' : 'has accepted your order';
  return (
    <>
      {!order.invoiceId && (
        <p class="card success">
          Thank you! {account.settings.displayName} {news}. Keep this page’s address to come back to it.
        </p>
      )}
      <NotReceived {...seen} />
      <Reports {...seen} />
      <OrderSummary order={order} />
      <Shortages account={account} terms={terms} />
      {terms.canFollow && amount.cents > 0 && <HowToPay {...seen} amount={amount} />}
      {terms.address !== 'none' && (
        <details open={!order.address || Boolean(form.errors.address)}>
          <summary>{order.address ? 'Change the delivery address' : 'Add a delivery address'}</summary>
          <form method="post">
            <SeenFields order={order} terms={terms} />
            <AddressField terms={terms} form={form} />
            <button class="outlined">Save address</button>
          </form>
        </details>
      )}
    </>
  );
}
