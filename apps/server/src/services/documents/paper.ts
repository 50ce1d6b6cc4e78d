import { Conflict, type Order, type OrderKind } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { Download } from '../../download';
import { currentOrder } from '../orders/building';
import type { Block } from './blocks';

export function textBlock(heading: string, ...lines: (string | null)[]): Block[] {
  const text = lines.filter(Boolean).join('\n');
  return text ? [{ kind: 'text', heading, text }] : [];
}

export function printedDate({ account }: Books, at: string): string {
  return new Date(at).toLocaleDateString('en-US', { dateStyle: 'medium', timeZone: account.settings.timeZone });
}

export async function loadOrderOfKind(books: Books, id: string, kind: OrderKind): Promise<Order> {
  const order = await currentOrder(books, id);
  if (order.kind !== kind) throw new Conflict('orderKind', `Only a ${kind} order has this document.`);
  return order;
}

/** One of an order's documents as a PDF. The PDF library is large, so it loads with the first one asked for. */
export async function printOrder(books: Books, order: Order, name: string, blocks: Block[]): Promise<Download> {
  const { drawPdf } = await import('./pdf');
  const facts = [
    printedDate(books, order.createdAt),
    order.confirmationNumber && `Confirmation ${order.confirmationNumber}`,
    order.status === 'cancelled' && 'CANCELLED',
  ];
  return {
    filename: `${name.toLowerCase().replaceAll(' ', '-')}-${order.number}.pdf`,
    content: drawPdf({
      title: `${name} #${order.number}`,
      issuer: books.account.settings.displayName,
      subtitle: facts.filter(Boolean).join(' · '),
      warning: books.account.practice ? 'PRACTICE ACCOUNT: not a real order, and no real money' : null,
      blocks,
    }),
  };
}
