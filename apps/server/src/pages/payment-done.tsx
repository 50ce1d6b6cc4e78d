import { PAYMENT_DONE_PATH } from '../services/payments/merchant';
import { Layout } from './Layout';
import type { PublicPage } from './page';

/** Where a bank's or a lender's page ends for a payment that the consultant started. */
export const paymentDonePage: PublicPage = {
  path: PAYMENT_DONE_PATH,
  get: async () => (
    <Layout title="Thank you">
      <p class="card">You can close this page. Your consultant will see whether the payment went through.</p>
    </Layout>
  ),
};
