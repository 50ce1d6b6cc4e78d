import { formatMoney, totalSteps, type Order, type OrderLine } from '@direct-sales/domain';
import type { JSX } from 'preact';
import type { Account } from '../../db/account';
import type { CheckoutTerms } from '../../services/links/checkout-terms';
import type { Closing } from '../../services/links/closing';
import { Layout } from '../Layout';
import type { Visit } from '../page';

const WAITS = {
  inventory: null,
  dropship: 'ships from the company',
  openOrder: 'ordered in for you, so it comes later',
};

function describeLine({ qty, unitCents, fulfillment }: OrderLine): string {
  return [`${qty} × ${formatMoney(unitCents)}`, WAITS[fulfillment]].filter(Boolean).join(', ');
}

function Amount({ label, cents, total }: { label: string; cents: number; total?: boolean }): JSX.Element {
  return (
    <tr class={total ? 'total' : undefined}>
      <th scope="row">{label}</th>
      <td class="figure">{formatMoney(cents)}</td>
    </tr>
  );
}

/** An order's lines and sums, and nothing about its customer. */
export function OrderSummary({ order }: { order: Order }): JSX.Element {
  return (
    <div class="card">
      <table aria-label="Items and total">
        <tbody>
          {order.lines.map((line) => (
            <tr>
              <th scope="row">
                <strong>{line.name}</strong>
                <div class="muted">{describeLine(line)}</div>
              </th>
              <td class="figure">{formatMoney(line.qty * line.unitCents)}</td>
            </tr>
          ))}
          {totalSteps(order).map((step) => (
            <Amount {...step} />
          ))}
          <Amount label="Total" cents={order.totalCents} total />
          {order.paidCents > 0 && <Amount label="Paid" cents={order.paidCents} />}
          {order.pendingCents > 0 && <Amount label="Payment pending" cents={order.pendingCents} />}
          {order.balanceCents > 0 && (order.invoiceId || order.paidCents > 0) && (
            <Amount label="Amount due" cents={order.balanceCents} total />
          )}
        </tbody>
      </table>
    </div>
  );
}

export function Problem({ message }: { message?: string | null | false }): JSX.Element | null {
  return message ? (
    <p class="card danger" role="alert">
      {message}
    </p>
  ) : null;
}

export function Shortages({ account, terms }: { account: Account; terms: CheckoutTerms }): JSX.Element | null {
  if (terms.shortages.length === 0) return null;
  const { displayName } = account.settings;
  return (
    <div class="card">
      {terms.shortages.map(({ name, wanted, available }) => (
        <p>
          <strong>{name}</strong>: {available > 0 ? `only ${available} of ${wanted} in stock.` : 'out of stock.'}
        </p>
      ))}
      <p>
        {terms.canFollow
          ? `${displayName} will order in what is missing, so it will come later.`
          : `Pay nothing for now. ${displayName} will agree with you on what to do about the missing items.`}
      </p>
    </div>
  );
}

const CLOSINGS: Record<Closing, string> = {
  linkOff: 'This link is no longer in use',
  partyOff: 'This party was called off',
};

/** The page of an offer that is over. */
export function showClosing({ ctx }: Visit, account: Account, closing: Closing): JSX.Element {
  ctx.status = 410;
  return (
    <Layout title={CLOSINGS[closing]} account={account}>
      <Problem message={`Nothing can be bought here now. Ask ${account.settings.displayName} for a new link.`} />
    </Layout>
  );
}
