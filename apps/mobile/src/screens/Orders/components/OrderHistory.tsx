import type { Order } from '@direct-sales/domain';
import type { Action } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { OrderRow, PagedList, useDates } from '../../../components';
import { DraftRow } from '../../../components/cart';
import { matchingRows } from '../../../components/matching-rows';
import { ReadySalesNotice } from '../../../components/sales/ReadySalesNotice';
import { useAppSelector, usePages } from '../../../store';
import { selectDrafts, type Draft } from '../../../store/drafts';
import type { OrderFilter } from './HistoryFilters';

type Query = OrderFilter & { q?: string };

const isDraft = (row: Draft | Order): row is Draft => 'cart' in row;

function matching<Row>(rows: Row[], q: string | undefined, textsOf: (row: Row) => (string | null)[]): Row[] {
  const named = rows.map((row) => ({ name: '', row }));
  const found = new Set(matchingRows(named, q, ({ row }) => textsOf(row)).map(({ row }) => row));
  return rows.filter((row) => found.has(row));
}

function savedOrdersFor({ q, status, kind }: Query, saved: Order[]): Order[] {
  const orders = saved
    .filter((order) => order.status === (status ?? order.status) && order.kind === (kind ?? order.kind))
    .sort((a, b) => b.number - a.number);
  return matching(orders, q, ({ number, contactName, confirmationNumber, lines }) => [
    ...[`#${number}`, contactName, confirmationNumber],
    ...lines.map(({ name }) => name),
  ]);
}

function draftsFor({ q, status = 'draft', kind }: Query, drafts: Draft[]): Draft[] {
  if (status !== 'draft' || kind === 'wholesale') return [];
  return matching(drafts, q, ({ customer, cart }) => [
    customer?.name ?? null,
    ...cart.lines.map(({ product }) => product.name),
  ]);
}

/** Her orders by day, under the drafts that have not left the phone. */
export function OrderHistory({ query, create }: { query: Query; create: Action }): ReactElement {
  const dates = useDates();
  const orders = usePages('listOrders', { query }, { offline: (saved) => savedOrdersFor(query, saved) });
  // Each tap in the builder changes a draft, which need not draw this list behind it.
  const inView = useIsFocused();
  const kept = useAppSelector(selectDrafts, (shown, now) => !inView || shown === now);
  const drafts = draftsFor(query, kept);
  const rows = drafts.length > 0 ? [...drafts, ...(orders.data ?? [])] : orders.data;

  return (
    <PagedList<Draft | Order>
      pages={{ ...orders, data: rows }}
      keyOf={(row) => (isDraft(row) ? `draft ${row.id}` : row.id)}
      sectionOf={(row) => (isDraft(row) ? 'Not sent yet' : dates.dayHeading(row.createdAt))}
      renderItem={(row) => (isDraft(row) ? <DraftRow draft={row} /> : <OrderRow order={row} />)}
      header={<ReadySalesNotice />}
      filtered={Object.values(query).some(Boolean)}
      empty={{
        icon: 'clipboard-text-outline',
        title: 'No orders yet',
        message: 'Your sales and wholesale orders show here.',
        action: create,
      }}
    />
  );
}
