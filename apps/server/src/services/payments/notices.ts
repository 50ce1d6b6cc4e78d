import type { App } from '../../app';
import { openBooks } from '../../db/books';
import { found, Unauthorized } from '../../errors';
import type { PaymentGateway, SignedNotice } from '../../gateways/gateway';
import { gatewayOf } from './merchant';
import { hearOfCharge } from './settle';

/** Acts on a gateway's notice, if its signature holds and it is about an account that this gateway serves. */
export async function receiveNotice(app: App, gateway: PaymentGateway, signed: SignedNotice): Promise<void> {
  const notice = await gateway.readNotice(signed);
  const books = notice && (await openBooks(app, notice.accountId));
  if (!notice || !books || gatewayOf(books) !== gateway)
    throw new Unauthorized('The notice is not signed.', 'badSignature');

  if (notice.about === 'merchant') {
    await books.transact((tx) => tx.updateAccount({ merchantStatus: notice.status }));
    return;
  }
  const payment = await books
    .select('payments')
    .select('orderId')
    .where('id', '=', notice.paymentId)
    .executeTakeFirst();
  await hearOfCharge(books, found(payment, 'payment').orderId, notice.paymentId, notice.outcome);
}
