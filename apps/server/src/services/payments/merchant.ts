import type { MerchantState } from '@direct-sales/contract';
import { Conflict, type Merchant } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { GatewayAccount, PaymentGateway } from '../../gateways/gateway';
import { describeError } from '../../log';

export const PAYMENT_DONE_PATH = '/payments/done';

/** Test money never settles a real order: the sandbox serves practice accounts, and only those. */
export function gatewayOf({ app, account }: Books): PaymentGateway | null {
  return account.practice ? app.gateways.sandbox : app.gateways.processor;
}

export function requireGateway(books: Books): PaymentGateway {
  const gateway = gatewayOf(books);
  if (!gateway) throw new Conflict('noGateway', 'No card processor is connected to this server.');
  return gateway;
}

export function gatewayAccount({ account, origin }: Books): GatewayAccount {
  return { accountId: account.id, merchantAccountId: account.merchantAccountId, origin };
}

/** Undefined if the gateway gave no answer, which is logged. */
export async function askGateway<T>(
  books: Books,
  about: string,
  call: (gateway: PaymentGateway, account: GatewayAccount) => Promise<T>,
): Promise<T | undefined> {
  try {
    return await call(requireGateway(books), gatewayAccount(books));
  } catch (error) {
    books.app.log.warn(`The gateway did not answer ${about}`, describeError(error));
    return undefined;
  }
}

export function merchantOf(books: Books): Merchant {
  return { gatewayConnected: gatewayOf(books) !== null, merchantStatus: books.account.merchantStatus };
}

export function merchantState(books: Books): MerchantState {
  const gateway = gatewayOf(books);
  return {
    status: books.account.merchantStatus,
    gatewayConnected: gateway !== null,
    cardPageUrl: gateway?.cardPageUrl(gatewayAccount(books)) ?? null,
    testPaymentsUrl: gateway?.testPaymentsUrl?.(gatewayAccount(books)) ?? null,
  };
}

export async function applyForMerchant(books: Books): Promise<{ url: string; inBrowser: boolean }> {
  if (books.account.merchantStatus === 'active')
    throw new Conflict('merchantActive', 'Your merchant account is already active.');
  const {
    merchantAccountId,
    url,
    inBrowser = false,
  } = await requireGateway(books).startOnboarding(gatewayAccount(books));
  await books.transact(async (tx) => {
    if (tx.account.merchantStatus !== 'active')
      await tx.updateAccount({ merchantAccountId, merchantStatus: 'pending' });
  });
  return { url, inBrowser };
}
