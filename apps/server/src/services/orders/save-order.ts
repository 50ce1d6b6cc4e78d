import { assertOrderSize, withProgress, type Order, type Stamp } from '@direct-sales/domain';
import type { Books, Transaction } from '../../db/books';
import { newId } from '../../ids';
import { iso } from '../../time';
import { followChat } from '../chat/follow-order';
import { followContact } from '../contacts/follow-order';
import { followCoupons } from '../coupons/applying';
import { followCredit } from '../credits/follow-order';
import { followDeliveries } from '../follow-ups/follow-order';
import { followInvoice } from '../invoices/follow-order';
import { followLink } from '../links/follow-order';
import { followNotices } from '../notifications/follow-order';
import { followParty } from '../parties/follow-order';
import { followPayments, followSales } from '../payments/ledgers';
import { followRequest, withVisitor } from '../requests/follow-order';
import { followReports } from '../requests/reports';
import { followStock } from '../stock/follow-order';
import type { OrderFollower, SaveOptions } from './follower';
import { followLines } from './line-rows';
import { storeOrder } from './order-rows';

const FOLLOWERS: OrderFollower[] = [
  followLines,
  followPayments,
  followSales,
  followCoupons,
  followCredit,
  followContact,
  followDeliveries,
  followParty,
  followInvoice,
  followLink,
  followChat,
  followRequest,
  followReports,
  followNotices,
];

/**
 * The one writer of orders. It works out the order's status and balance, moves stock, money and credit by the
 * difference from `before`, and adds `event` to its timeline.
 */
export async function saveOrder(
  tx: Transaction,
  before: Order | null,
  changed: Order,
  event: string | null,
  options: SaveOptions = {},
): Promise<Order> {
  assertOrderSize(changed.lines, before?.lines);
  let order = withProgress({ ...changed, revision: (before?.revision ?? 0) + 1 }, iso(tx.now));
  order = await withVisitor(tx, order);
  if (order.kind === 'customer') order = await followStock(tx, before, order, options);

  await storeOrder(tx, before, order);
  if (event) {
    const { id: orderId, revision, status } = order;
    await tx.insert('orderEvents', [{ orderId, revision, status, text: event, at: tx.now }]);
  }
  for (const follow of FOLLOWERS) await follow(tx, before, order, options);
  return order;
}

export function stampOf({ now }: Books): Stamp {
  return { at: iso(now), newId };
}
