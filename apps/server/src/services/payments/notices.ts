import type { App } from '../../app';
import { openBooks, type Books } from '../../db/books';
import { NotFound, Unauthorized } from '../../errors';
import type { Notice, PaymentGateway, SignedNotice } from '../../gateways/gateway';
import { settleDispute } from './disputes';
import { gatewayOf } from './merchant';
import { sendRefunds, settleRefund } from './refunds';
import { hearOfCharge } from './settle';

async function actOn(books: Books, notice: Exclude<Notice, { about: 'nothing' }>): Promise<unknown> {
  if (notice.about === 'merchant') return books.transact((tx) => tx.updateAccount({ merchantStatus: notice.status }));
  const id = notice.about === 'refund' ? notice.refundId : notice.paymentId;
  const [entry] = await books.find('payments', 'id', [id]);
  if (!entry) return undefined;
  if (notice.about === 'charge') return hearOfCharge(books, entry.orderId, id, notice.outcome);
  const order = await books.transact((tx) =>
    notice.about === 'refund'
      ? settleRefund(tx, entry.orderId, id, notice.outcome)
      : settleDispute(tx, entry.orderId, id, notice),
  );
  return sendRefunds(books, order);
}

/**
 * Acts on a gateway's notice if its signature holds. One about nothing that these books have, such as a deleted
 * account, is accepted all the same, since a processor repeats a refused notice for days and then stops sending any.
 */
export async function receiveNotice(app: App, gateway: PaymentGateway, signed: SignedNotice): Promise<void> {
  const notice = await gateway.readNotice(signed);
  if (!notice) throw new Unauthorized('The notice is not signed.', 'badSignature');
  if (notice.about === 'nothing') return;
  const books = await openBooks(app, notice.accountId).catch((error: unknown) => {
    if (!(error instanceof NotFound)) throw error;
  });
  if (books && gatewayOf(books) === gateway) await actOn(books, notice);
}
