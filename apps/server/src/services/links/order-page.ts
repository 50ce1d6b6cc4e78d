import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import type { OrderPageRow } from '../../db/tables/invoices';
import { found } from '../../errors';
import { newSecret } from '../../ids';

export type OrderPage = Omit<OrderPageRow, 'accountId'>;

export function urlOfOrderPage({ origin }: Pick<Books, 'origin'>, { secret }: Pick<OrderPage, 'secret'>): string {
  return `${origin}/pay/${secret}`;
}

export function findOrderPage(books: Books, by: 'orderId' | 'secret', value: string): Promise<OrderPage | undefined> {
  return books.select('orderPages').selectAll().where(by, '=', value).executeTakeFirst();
}

export async function addOrderPage(
  tx: Transaction,
  orderId: string,
  given: Partial<OrderPage> = {},
): Promise<OrderPage> {
  const page = {
    orderId,
    secret: newSecret(),
    address: null,
    placedAt: null,
    shopper: null,
    paymentId: null,
    notReceivedCents: null,
    ...given,
  };
  await tx.insert('orderPages', [page]);
  return page;
}

/** The private address at which a customer sees and pays an order. It is the same each time. */
export async function orderPageUrl(tx: Transaction, orderId: string): Promise<string> {
  return urlOfOrderPage(tx, (await findOrderPage(tx, 'orderId', orderId)) ?? (await addOrderPage(tx, orderId)));
}

/** Gives an order a new page, so that whoever had the last one can no longer see or change it. */
export async function replaceOrderPage(tx: Transaction, orderId: string): Promise<void> {
  await tx.delete('orderPages').where('orderId', '=', orderId).execute();
  await addOrderPage(tx, orderId);
}

export async function openOrderPage(
  app: App,
  secret: string,
  origin: string,
): Promise<{ books: Books; page: OrderPage }> {
  const pages = app.database.reader.selectFrom('orderPages').selectAll();
  const page = found(await pages.where('secret', '=', secret).executeTakeFirst(), 'page');
  return { books: await openBooks(app, page.accountId, origin), page };
}
