import { bookingShares, countOf, creditStanding, describeCredit, describeExpiring } from '@direct-sales/domain';
import { describeNextTier, describeTier, formatMoney, isNothing, overdraftOf } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { openHostPage, type HostView } from '../../services/parties/host-page';
import { hostPagePath, isOpen, rsvpPath } from '../../services/parties/party-rows';
import { describeStart } from '../../services/parties/public';
import { Layout } from '../Layout';
import type { PublicPage } from '../page';

function Figure({ label, value }: { label: string; value: string }): JSX.Element {
  return (
    <tr>
      <th scope="row">{label}</th>
      <td class="figure">{value}</td>
    </tr>
  );
}

function Sales({ party }: HostView): JSX.Element {
  const { creditRule, salesCents, paidOrders, hostIds } = party;
  const { reached, next } = creditStanding(creditRule, salesCents, hostIds.length);
  return (
    <div class="card">
      <h2>{formatMoney(salesCents)} in party sales</h2>
      <p class="muted">From {countOf(paidOrders, 'paid order')}, before tax and shipping.</p>
      {reached && <p>Your party has reached {describeTier(reached)}.</p>}
      {next && (
        <p>
          <progress max={next.thresholdCents} value={salesCents} aria-label="Sales toward the next reward" />
          <strong>{describeNextTier(next, salesCents)}.</strong>
        </p>
      )}
    </div>
  );
}

function Rewards({ party, host, expired, bookingsToCome }: HostView): JSX.Element {
  const { creditRule, hostIds } = party;
  const perBooking = bookingShares(creditRule, hostIds.length)[hostIds.indexOf(host.contactId)]?.amountCents ?? 0;
  return (
    <div class="card">
      <h2>Your rewards from this party</h2>
      <table>
        {creditRule.auto && party.cancelledAt === null && (
          <Figure label={isOpen(party) ? 'From sales so far' : 'From sales'} value={formatMoney(host.autoCents)} />
        )}
        {host.halfPriceItems > 0 && <Figure label="Half-price items" value={String(host.halfPriceItems)} />}
        {perBooking > 0 && <Figure label="From bookings" value={formatMoney(host.bookingCents)} />}
        {host.manualCents !== 0 && <Figure label="Extras and corrections" value={formatMoney(host.manualCents)} />}
        {expired && <Figure label="Less what has expired" value={describeCredit(expired)} />}
      </table>
      {isOpen(party) && creditRule.auto && <p class="muted">Rewards from sales are yours once the party closes.</p>}
      {perBooking > 0 && (
        <p class="muted">
          Each party booked from yours earns you {formatMoney(perBooking)} once it is held.
          {bookingsToCome > 0 && ` You have ${countOf(bookingsToCome, 'booking')} coming up.`}
        </p>
      )}
    </div>
  );
}

function ToSpend({ host, expiring }: HostView): JSX.Element {
  const left = { amountCents: Math.max(0, host.balanceCents), halfPriceItems: Math.max(0, host.balanceItems) };
  const over = overdraftOf({ amountCents: host.balanceCents, halfPriceItems: host.balanceItems });
  return (
    <div class="card success">
      <h2>{describeCredit(left)} to spend now</h2>
      {!isNothing(over) && (
        <p>
          You have used {describeCredit(over)} more than your rewards now come to. Your next rewards cover that first.
        </p>
      )}
      {expiring.map((credit) => (
        <p>{describeExpiring(credit)}</p>
      ))}
    </div>
  );
}

function HostPage(view: HostView): JSX.Element {
  const { books, party, host } = view;
  const invitation = books.origin + rsvpPath(party);
  return (
    <Layout title={party.title} account={books.account}>
      <p>
        Hosted by {host.name}, {describeStart(books, party.startsAt)}.
      </p>
      {party.cancelledAt === null ? <Sales {...view} /> : <p class="card danger">This party was called off.</p>}
      {(party.cancelledAt === null || host.bookingCents !== 0) && <Rewards {...view} />}
      <ToSpend {...view} />
      {isOpen(party) && (
        <p>
          Invite your friends with this link: <a href={invitation}>{invitation}</a>
        </p>
      )}
      <p class="muted">This page is yours alone. Bookmark it to follow your party.</p>
    </Layout>
  );
}

export const hostPage: PublicPage = {
  path: hostPagePath(':token', ':key'),
  get: async ({ app, param, origin }) => (
    <HostPage {...await openHostPage(app, param('token'), param('key'), origin)} />
  ),
};
