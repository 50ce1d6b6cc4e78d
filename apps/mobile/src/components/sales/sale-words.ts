import { countOf, describeTender, formatMoney, sumOf } from '@direct-sales/domain';
import { saleTotal, type Handed, type NotedPayment, type Sale } from '../../store/till';

export const changeOf = (handed: readonly Handed[]): number => sumOf(handed, ({ changeCents }) => changeCents);
export const keptOf = (handed: readonly Handed[]): number => sumOf(handed, ({ amountCents }) => amountCents);

/** `Cash`, or `Cash $10.00, Venmo $5.00, $5.00 on account`. */
export function describeHanded(sale: Sale): string {
  const { handed } = sale.memo;
  const owedCents = saleTotal(sale) - keptOf(handed);
  const isWhole = handed.length === 1 && owedCents === 0;
  const parts = handed.map((each) => describeTender(each) + (isWhole ? '' : ` ${formatMoney(each.amountCents)}`));
  if (owedCents > 0) parts.push(`${formatMoney(owedCents)} on account`);
  return parts.join(', ') || 'No charge';
}

export function describeGoods({ memo }: Sale): string {
  return memo.draft.cart.lines.map(({ qty, product }) => `${qty} × ${product.name}`).join(', ');
}

/** Where a sale or a noted payment stands, in a word or two. */
export function standingOf({ state, problem, answer }: Sale | NotedPayment): {
  label: string;
  tone: 'warning' | 'danger' | 'success' | 'info';
} {
  if (state === 'ready') return { label: 'Ready', tone: 'warning' };
  if (state === 'refused') return { label: 'Not recorded', tone: 'danger' };
  if (answer)
    return { label: `Recorded ${'payment' in answer ? 'on' : 'as'} #${answer.order.number}`, tone: 'success' };
  return problem ? { label: 'No answer yet', tone: 'warning' } : { label: 'Sending', tone: 'info' };
}

/** What she should know of it beyond where it stands. */
export function remarksOn({ state, problem, answer }: Sale | NotedPayment): string[] {
  if (answer) return 'notices' in answer ? answer.notices : [];
  if (!problem) return [];
  return [
    state === 'refused' ? problem.message : 'It is sent again by itself and counts once, so do not enter it again.',
  ];
}

export const isSale = (entry: Sale | NotedPayment): entry is Sale => entry.name === 'recordSale';

/** `2 sales`, `1 payment`, `2 sales and 1 payment`. */
export function countReady(entries: readonly (Sale | NotedPayment)[]): string {
  const sales = entries.filter(isSale).length;
  const payments = entries.length - sales;
  return [sales && countOf(sales, 'sale'), payments && countOf(payments, 'payment')].filter(Boolean).join(' and ');
}

export function amountOf(entry: Sale | NotedPayment): number {
  return isSale(entry) ? (entry.answer?.order.totalCents ?? saleTotal(entry)) : entry.request.body.amountCents;
}

export function timeOf(entry: Sale | NotedPayment): string {
  return isSale(entry) ? entry.request.body.soldAt : entry.request.body.receivedAt;
}
