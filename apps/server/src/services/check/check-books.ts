import { orderSchema, type Order } from '@direct-sales/domain';
import { ZodError } from 'zod';
import type { App } from '../../app';
import { OPERATOR_ID } from '../../db/account';
import { openBooks, type Books } from '../../db/books';
import { auditCoupons } from '../coupons/applying';
import { auditCredit } from '../credits/audit';
import { pagesOf } from '../exports/pages';
import { auditLines } from '../orders/line-rows';
import { BY_NUMBER } from '../orders/many-orders';
import { ORDER, toOrder } from '../orders/order-rows';
import { auditMoney } from '../payments/audit';
import { auditStock } from '../stock/audit';
import type { Audit } from './audit';

const AUDITS: Audit[] = [auditStock, auditMoney, auditCoupons, auditCredit, auditLines];

/** A stored order if it fits its schema, and otherwise what is wrong with it. */
function readOrder(row: Parameters<typeof toOrder>[0]): Order | string {
  try {
    return orderSchema.parse(toOrder(row));
  } catch (error) {
    if (!(error instanceof ZodError)) return 'it is not a JSON object';
    return error.issues.map(({ path, message }) => `${path.join('.')} (${message})`).join(', ');
  }
}

/** What does not add up in one account. It is read under the account's lock, so a running server cannot confuse it. */
export function checkAccount(books: Books): Promise<string[]> {
  return books.transact(async (tx) => {
    const problems: string[] = [];
    const auditors = AUDITS.map((audit) =>
      audit(tx, (what, stored, expected) => {
        if (stored !== expected) problems.push(`${what} is ${stored}, and should be ${expected}.`);
      }),
    );
    for await (const rows of pagesOf(tx.select('orders').select(['number', ...ORDER]), BY_NUMBER)) {
      for (const row of rows) {
        const order = readOrder(row);
        if (typeof order === 'string') problems.push(`Order #${row.number} is damaged: ${order}.`);
        else for (const auditor of auditors) auditor.seeOrder(order);
      }
    }
    for (const auditor of auditors) await auditor.finish();
    return problems;
  });
}

/** Works every counter out again from the orders and ledgers, in every account, and lists those that differ. */
export async function checkBooks(app: App): Promise<{ email: string; problem: string }[]> {
  const accounts = app.database.reader.selectFrom('accounts').select(['id', 'email']).where('id', '!=', OPERATOR_ID);
  const found = [];
  for (const { id, email } of await accounts.where('deletedAt', 'is', null).execute()) {
    // One account's trouble must not hide the others'.
    const problems = await checkAccount(await openBooks(app, id)).catch((error: Error) => [
      `The books could not be checked: ${error.message}.`,
    ]);
    found.push(...problems.map((problem) => ({ email, problem })));
  }
  return found;
}
