import { isHolding, orderShortages, partsOf, payableCents, tenderObstacle } from '@direct-sales/domain';
import type { Order, Shortage } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { coverObstacle } from '../orders/ways-out';
import { merchantOf } from '../payments/merchant';
import { loadFreeUnits } from '../stock/inventory';

export const ONLINE_METHODS = ['card', 'payLater'] as const;
export type OnlineMethod = (typeof ONLINE_METHODS)[number];

/** What a public page asks of a customer, and offers her, for one unpaid order. */
export interface CheckoutTerms {
  /** With none, the order goes to the consultant unpaid. */
  methods: OnlineMethod[];
  shortages: Shortage[];
  /** Whether the units that are short can be sold as open-order. */
  canFollow: boolean;
  asksWho: boolean;
  address: 'required' | 'optional' | 'none';
}

function addressTerms(order: Order): CheckoutTerms['address'] {
  if (order.handOver && order.lines.every((line) => line.fulfillment !== 'dropship')) return 'none';
  return order.address || order.invoiceId ? 'optional' : 'required';
}

export async function checkoutTerms(books: Books, order: Order): Promise<CheckoutTerms> {
  const free = await loadFreeUnits(books, order.lines.flatMap(partsOf));
  const shortages = isHolding(order) ? [] : orderShortages(order, free);
  const canFollow = shortages.length === 0 || !(await coverObstacle(books, order, shortages));
  const offered = ONLINE_METHODS.filter((method) => !tenderObstacle(order, method, merchantOf(books)));
  return {
    methods: canFollow && payableCents(order) > 0 ? offered : [],
    shortages,
    canFollow,
    asksWho: order.contactId === null,
    address: addressTerms(order),
  };
}
