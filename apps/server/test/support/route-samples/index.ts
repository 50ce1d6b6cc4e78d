import type { RouteName } from '@direct-sales/contract';
import type { Request } from '../client';
import type { Shop } from '../shop';
import { accountSamples } from './accounts';
import { catalogSamples } from './catalog';
import { chatSamples } from './chat';
import { contactSamples } from './contacts';
import { couponSamples } from './coupons';
import { fileSamples } from './files';
import { followUpSamples } from './follow-ups';
import { inventorySamples } from './inventory';
import { invoiceSamples } from './invoices';
import { linkSamples } from './links';
import { loanSamples } from './loans';
import { orderSamples } from './orders';
import { partySamples } from './parties';
import { paymentSamples } from './payments';
import type { Samples } from './records';
import { requestSamples } from './requests';
import { resultSamples } from './results';
import { wholesaleSamples } from './wholesale';

/*
 * A request that succeeds, for every route, built on records that are made for it in the given practice account. The
 * tests that walk the route table and the benchmark share them. A route that takes no input needs no entry; those
 * tests fail for any other route that has none.
 */

const SAMPLES: Samples = {
  ...accountSamples,
  ...catalogSamples,
  ...inventorySamples,
  ...loanSamples,
  ...contactSamples,
  ...followUpSamples,
  ...couponSamples,
  ...orderSamples,
  ...paymentSamples,
  ...wholesaleSamples,
  ...resultSamples,
  ...partySamples,
  ...invoiceSamples,
  ...linkSamples,
  ...requestSamples,
  ...chatSamples,
  ...fileSamples,
};

/** Routes that end the session or change the account for good, so that each call needs an account of its own. */
export const ONCE_PER_ACCOUNT: RouteName[] = ['signOut', 'deleteAccount', 'moveToRealAccount', 'applyForMerchant'];

export async function sampleRequest<Name extends RouteName>(name: Name, shop: Shop): Promise<Request<Name>> {
  return (await SAMPLES[name]?.(shop)) ?? ({} as Request<Name>);
}
