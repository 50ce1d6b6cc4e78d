import type { SalesTax, YearSummary } from '@direct-sales/contract';
import {
  countOf,
  describeDay,
  describeMiles,
  describeTaxRate,
  formatMoney,
  NET_PROFIT_LINES,
} from '@direct-sales/domain';
import { PROFIT_LABELS, STOCK_LINE_LABELS, stockLineSchema, type ExpenseKind } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import type { Download } from '../../download';
import { toCsv } from '../exports/csv';
import { salesTaxReport } from '../reports/sales-tax';
import { yearSummary } from '../reports/year';
import type { Block } from './blocks';
import { textBlock } from './paper';

interface Section {
  heading: string;
  rows: { label: string; cents: number; strong?: true }[];
}

function taxSections({ rates, total, paidToCompanyCents, collectedByCompanyCents }: SalesTax): Section[] {
  const byRate = rates
    .filter(({ taxPercent }) => taxPercent > 0)
    .map((rate) => ({
      heading: `Sales tax: ${describeTaxRate(rate)}`,
      rows: [
        { label: 'Taxable sales', cents: rate.taxableCents },
        { label: 'Tax collected', cents: rate.collectedCents },
        { label: 'Tax refunded', cents: 0 - rate.refundedCents },
      ],
    }));
  const rows: Section['rows'] = [
    { label: 'Sales not taxed', cents: total.untaxedCents },
    { label: 'Collected less refunded', cents: total.netCents, strong: true },
    { label: 'Paid to the company on wholesale orders', cents: paidToCompanyCents },
    { label: 'Collected by the company', cents: collectedByCompanyCents },
  ];
  return [...byRate, { heading: 'Sales tax in all', rows }];
}

async function sectionsOf(books: Books, { from, to, profit, stock }: YearSummary): Promise<Section[]> {
  const byCategory = (kind: ExpenseKind): Section => ({
    heading: `${PROFIT_LABELS[kind]} by category`,
    rows: profit.categories
      .filter((each) => each.kind === kind)
      .map(({ category, miles, cents }) => ({
        label: miles ? `${category}, ${describeMiles(miles)}` : category,
        cents,
      })),
  });
  const stockLines = stockLineSchema.options.filter((line) => stock.lines[line] !== 0);
  const sections: Section[] = [
    {
      heading: 'Profit',
      rows: [
        ...NET_PROFIT_LINES.map((line) => ({ label: PROFIT_LABELS[line], cents: profit.lines[line] })),
        { label: 'Net profit', cents: profit.netCents, strong: true },
      ],
    },
    { heading: 'Not in the profit', rows: [{ label: 'Personal use, at cost', cents: 0 - profit.lines.personalUse }] },
    ...(['expense', 'mileage', 'income'] as const).map(byCategory),
    {
      heading: 'Inventory at cost',
      rows: [
        { label: 'Opening stock', cents: stock.openingCents, strong: true },
        ...stockLines.map((line) => ({ label: STOCK_LINE_LABELS[line], cents: stock.lines[line] })),
        { label: 'Closing stock', cents: stock.closingCents, strong: true },
      ],
    },
    ...taxSections(await salesTaxReport(books, { from, to })),
  ];
  return sections.filter(({ rows }) => rows.length > 0);
}

function cautionsOf({ profit, stock }: YearSummary): string[] {
  const lacking = (count: number, where: string): string[] =>
    count > 0 ? [`No cost is entered for ${countOf(count, 'item')} ${where}, so $0 is used.`] : [];
  return [...lacking(profit.uncostedItems, 'in the profit'), ...lacking(stock.uncostedItems, 'in the closing stock')];
}

function filenameOf({ account }: Books, { from }: YearSummary, ending: string): string {
  return `${account.practice ? 'practice-' : ''}year-summary-${from.slice(0, 4)}.${ending}`;
}

export async function yearSummaryCsv(books: Books, year?: number): Promise<Download> {
  const summary = await yearSummary(books, year);
  const figures = (await sectionsOf(books, summary)).flatMap(({ heading, rows }) =>
    rows.map(({ label, cents }) => [heading, label, { cents }]),
  );
  const cautions = cautionsOf(summary).map((caution) => ['Note', caution, null]);
  return {
    filename: filenameOf(books, summary, 'csv'),
    content: toCsv(['Section', 'Line', 'Amount'], [...figures, ...cautions]),
  };
}

export async function yearSummaryPdf(books: Books, year?: number): Promise<Download> {
  const summary = await yearSummary(books, year);
  const { drawPdf } = await import('./pdf');
  const { from, to } = summary;
  const sections = (await sectionsOf(books, summary)).map(({ heading, rows }): Block => ({
    kind: 'figures',
    heading,
    figures: rows.map(({ cents, ...row }) => ({ ...row, value: formatMoney(cents) })),
  }));
  const method = [
    'A sale counts on the day it was paid in full, and a return on its own day. Stock is at average cost.',
    'Sales tax is in no figure of the profit or the inventory. These are figures, not tax advice.',
  ];
  const unfinished = books.today <= to ? `, as of ${describeDay(books.today)}` : '';
  return {
    filename: filenameOf(books, summary, 'pdf'),
    content: drawPdf({
      title: `${from.slice(0, 4)} year summary`,
      issuer: books.account.settings.displayName,
      subtitle: `${describeDay(from)} to ${describeDay(to)}${unfinished}`,
      warning: books.account.practice ? 'PRACTICE ACCOUNT: not a real business, and no real money' : null,
      blocks: [...sections, ...textBlock('Notes', ...cautionsOf(summary), ...method)],
    }),
  };
}
