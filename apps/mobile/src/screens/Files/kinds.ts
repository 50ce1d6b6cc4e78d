import type { ImportKind } from '@direct-sales/contract';

export const KINDS = {
  products: {
    label: 'Products',
    noun: 'product',
    files:
      'A spreadsheet (.xlsx, CSV or TSV): your own, the company’s price list, or an export from Shopify, Square or WooCommerce.',
    rules:
      'Products are matched by SKU. When you import a file again, only the cells that you changed count, so your sales are never undone.',
  },
  contacts: {
    label: 'Contacts',
    noun: 'contact',
    files: 'A vCard file from your phone, an export from Google or Outlook, or a spreadsheet of your own.',
    rules: 'Contacts are matched by name with an e-mail or phone, so nobody is added twice.',
  },
  coupons: {
    label: 'Coupons',
    noun: 'coupon',
    files: 'A spreadsheet of the company’s coupons, for your wholesale orders.',
    rules: 'Coupons are matched by code. Write each discount like $10, 10% or BOGO.',
  },
} as const satisfies Record<ImportKind, Record<string, string>>;

export const withCommas = (count: number): string => count.toLocaleString('en-US');

/** `1 product`, `2,000 products`. */
export function countRecords(count: number, kind: ImportKind): string {
  return `${withCommas(count)} ${KINDS[kind].noun}${count === 1 ? '' : 's'}`;
}

export function describeMissing(count: number): string {
  return `${withCommas(count)} of your company products ${count === 1 ? 'is' : 'are'} not on this list`;
}
