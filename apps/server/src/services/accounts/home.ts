import type { ResponseOf, Routes } from '@direct-sales/contract';
import { periodOf } from '@direct-sales/domain';
import { sql } from 'kysely';
import type { Books } from '../../db/books';
import { countRows } from '../../db/count';
import { countUnreadChats } from '../chat/counts';
import { countDueFollowUps } from '../follow-ups/open';
import { countUnpaidInvoices } from '../invoices/counts';
import { countMessagesToSend } from '../messages/counts';
import { countTodaysParties } from '../parties/counts';
import { salesIn } from '../reports/sales';
import { countReportedPayments, countRequests } from '../requests/counts';
import { STOCK_FILTERS } from '../stock/inventory';
import { firstStepsLeft } from './first-steps';

export async function homeCounts(books: Books): Promise<ResponseOf<Routes['getHome']>> {
  const due = await books
    .select('orders')
    .select('id')
    .where('kind', '=', sql.lit('wholesale'))
    .where('status', 'not in', ['completed', 'cancelled'])
    .orderBy('number')
    .execute();
  return {
    ordersToFulfill: await countRows(books.select('orders').where('queuePriority', 'is not', null)),
    lowStock: await countRows(books.select('stock').where(STOCK_FILTERS.low)),
    unpaidInvoices: await countUnpaidInvoices(books),
    todaysParties: await countTodaysParties(books),
    unreadChats: await countUnreadChats(books),
    wholesaleCartProducts: await countRows(books.select('stock').where('cartRank', '<', 2)),
    wholesaleOrdersDue: due.length,
    firstWholesaleOrderDueId: due[0]?.id ?? null,
    messagesToSend: await countMessagesToSend(books),
    requests: await countRequests(books),
    reportedPayments: await countReportedPayments(books),
    unreadNotifications: await countRows(books.select('notifications').where('read', '=', sql.lit(0))),
    followUpsDue: await countDueFollowUps(books),
    salesTodayCents: (await salesIn(books, periodOf('day', books.today))).totalCents,
    salesThisMonthCents: (await salesIn(books, periodOf('month', books.today))).totalCents,
    firstSteps: await firstStepsLeft(books),
  };
}
