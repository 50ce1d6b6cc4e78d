import { isHolding, orderShortages, payableCents, tenderObstacle } from '@direct-sales/domain';
import type { Order, Shortage } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { digest } from '../../ids';
import { coverObstacle } from '../orders/ways-out';
import { merchantOf } from '../payments/merchant';
import { loadUnitsForVisitor } from '../requests/reservations';

const ONLINE_METHODS = ['card', 'payLater'] as const;
export type OnlineMethod = (typeof ONLINE_METHODS)[number];

/** What a public page asks of a customer, and offers her, for one unpaid order. */
export interface CheckoutTerms {
  /** With none, the order goes to the consultant unpaid. */
  methods: OnlineMethod[];
  /** Whether the consultant could record a payment that is made outside the app. */
  paysOutside: boolean;
  shortages: Shortage[];
  /** Whether the units that are short can be sold as open-order. */
  canFollow: boolean;
  asksWho: boolean;
  address: 'required' | 'optional' | 'none';
  /** Stands for all that the page shows of the goods. A form carries it back, to prove what its customer saw. */
  seen: string;
}

function addressTerms(order: Order): CheckoutTerms['address'] {
  if (order.handOver && order.lines.every((line) => line.fulfillment !== 'dropship')) return 'none';
  return order.address || order.invoiceId ? 'optional' : 'required';
}

function fingerprintOf({ lines, totalCents }: Order, shortages: Shortage[]): string {
  const goods = lines.map(({ productId, qty, unitCents, fulfillment }) => [productId, qty, unitCents, fulfillment]);
  return digest(JSON.stringify([goods, totalCents, shortages.map(({ name, available }) => [name, available])]));
}

export async function checkoutTerms(books: Books, order: Order): Promise<CheckoutTerms> {
  const shortages = isHolding(order) ? [] : orderShortages(order, await loadUnitsForVisitor(books, order));
  const canFollow = shortages.length === 0 || !(await coverObstacle(books, order, shortages));
  const payable = canFollow && payableCents(order) > 0;
  return {
    methods: ONLINE_METHODS.filter((method) => payable && !tenderObstacle(order, method, merchantOf(books))),
    paysOutside: payable && !tenderObstacle(order, 'other', merchantOf(books)),
    shortages,
    canFollow,
    asksWho: order.contactId === null && order.request === null,
    address: addressTerms(order),
    seen: fingerprintOf(order, shortages),
  };
}
