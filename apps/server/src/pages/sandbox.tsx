import { formatMoney, InvalidInput, type MerchantStatus } from '@direct-sales/domain';
import type { JSX } from 'preact';
import { z } from 'zod';
import { idField } from '@direct-sales/contract';
import { decideApplication, decideCharge, pendingCharges, sandboxMerchant } from '../gateways/sandbox/decisions';
import { TEST_CARDS } from '../gateways/sandbox/test-cards';
import { Layout } from './Layout';
import type { PageAnswer, PublicPage, Visit } from './page';

const BANNER = 'Sandbox gateway: test money only';

const decisionField = z.enum(['approve', 'reject'], 'Choose approve or reject.');

/** Hands the token to the app: a phone's web view, or the web build's frame. */
const HAND_OVER_TOKEN = `document.querySelector('form').addEventListener('submit', (event) => {
  event.preventDefault();
  const message = JSON.stringify({ cardToken: event.submitter.value });
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(message);
  else parent.postMessage(message, '*');
});`;

const APPLICATION_TEXTS: Record<MerchantStatus, string> = {
  none: 'There is no application yet.',
  pending: 'A real processor would ask about you and your business here. In the sandbox, you decide the outcome.',
  active: 'Approved. You can now take test card payments. Go back to the app.',
  rejected: 'Rejected. You can apply again from the app.',
};

function Decision({ subject, paymentId }: { subject: string; paymentId?: string }): JSX.Element {
  return (
    <form method="post">
      {paymentId && <input type="hidden" name="paymentId" value={paymentId} />}
      <button name="decision" value="approve">
        Approve {subject}
      </button>
      <button name="decision" value="reject" class="outlined">
        Reject {subject}
      </button>
    </form>
  );
}

async function applicationPage({ app, param }: Visit): Promise<JSX.Element> {
  const { merchantStatus } = (await sandboxMerchant(app, param('id'))).account;
  return (
    <Layout title="Merchant application" banner={BANNER}>
      <p class="card">{APPLICATION_TEXTS[merchantStatus]}</p>
      {merchantStatus === 'pending' && <Decision subject="application" />}
    </Layout>
  );
}

async function paymentsPage({ app, param }: Visit): Promise<JSX.Element> {
  const charges = await pendingCharges(await sandboxMerchant(app, param('id')));
  return (
    <Layout title="Pending test payments" banner={BANNER}>
      {charges.length === 0 && <p class="card">No payment is pending.</p>}
      {charges.map(({ id, amountCents }) => (
        <Decision subject={formatMoney(amountCents)} paymentId={id} />
      ))}
    </Layout>
  );
}

export const sandboxPages: PublicPage[] = [
  {
    path: '/sandbox/merchants/:id',
    get: applicationPage,
    async post(visit: Visit): Promise<PageAnswer> {
      const approved = decisionField.parse(visit.form.decision) === 'approve';
      await decideApplication(await sandboxMerchant(visit.app, visit.param('id')), approved);
      return applicationPage(visit);
    },
  },
  {
    path: '/sandbox/merchants/:id/payments',
    get: paymentsPage,
    async post(visit: Visit): Promise<PageAnswer> {
      const { decision, paymentId } = z.object({ decision: decisionField, paymentId: idField }).parse(visit.form);
      await decideCharge(await sandboxMerchant(visit.app, visit.param('id')), paymentId, decision === 'approve');
      return paymentsPage(visit);
    },
  },
  {
    path: '/sandbox/card',
    script: HAND_OVER_TOKEN,
    get: async ({ ctx }) => (
      <Layout title="Choose a test card" banner={BANNER}>
        <form method="post">
          {[...TEST_CARDS].map(([token, { brand, last4, outcome }]) => (
            <button name="cardToken" value={token} class="outlined">
              {brand} {last4}, which {outcome}
            </button>
          ))}
        </form>
        {!ctx.query.return && <script dangerouslySetInnerHTML={{ __html: HAND_OVER_TOKEN }} />}
      </Layout>
    ),
    async post({ ctx, form, origin }: Visit): Promise<PageAnswer> {
      const target = URL.parse(String(ctx.query.return), origin);
      if (target?.origin !== new URL(origin).origin)
        throw new InvalidInput('return', 'This page returns only to its own site.');
      target.searchParams.set('cardToken', form.cardToken ?? '');
      return { redirect: target.href };
    },
  },
];
