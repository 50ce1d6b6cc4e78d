import { sql } from 'kysely';
import type { App } from '../app';
import { catchUpWithGateway } from '../services/payments/waiting';
import { forEachAccount, type Job } from './job';

export const paymentJobs: Job[] = [
  {
    name: 'pending payments',
    everyMinutes: 1,
    async run(app: App): Promise<void> {
      const orders = await app.database.reader
        .selectFrom('payments')
        .select(['accountId', 'orderId'])
        .distinct()
        .where('status', '=', sql.lit('pending'))
        .execute();
      await forEachAccount(app, orders, (books, { orderId }) => catchUpWithGateway(books, orderId));
    },
  },
];
