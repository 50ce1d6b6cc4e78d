/*
 * Her books for the month, kept on paper, in cents. Nothing here comes from the product.
 * Sales tax is 8.25% of the goods, and a shipped order pays her $7.00 minimum.
 */

export const PRICE_LIST = `Item #,Description,Retail,Wholesale
0101,Rose balm,$20.00,$10.00
0102,Night cream,$49.95,$25.00
0103,Gift set,$100.00,$55.00
0104,Clay mask,$12.50,$6.00`;

export const STOCK_SHEET = `SKU,Product,On hand
0101,Rose balm,10
0102,Night cream,4
0103,Gift set,2
0104,Clay mask,6`;

const SHIPPING = 700;

function sale(goods: number, tax: number, shipping = 0) {
  return { goods, tax, shipping, total: goods + tax + shipping };
}

/** Party sales of $362.45 earn $36.25, and $312.50 after the return earn $31.25. The first host takes the odd cent. */
export const credit = { maya: 1813, zoe: 1812, mayaAfterReturn: 1563, zoeAfterReturn: 1562 };

export const sales = {
  walkUp: sale(2 * 2000, 330),
  maya: sale(4995 + 2 * 1250, 618, SHIPPING),
  ann: sale(10_000 + 4995, 1237),
  bea: sale(2 * 10_000 + 1250, 1753),
  mayaWithCredit: sale(2 * 2000 - credit.maya, 180),
  annReturn: sale(-4995, -412),
  invoice: sale(4995, 412, SHIPPING),
  chat: sale(2000 + 1250, 268, SHIPPING),
};

export const tenders = {
  Cash: sales.walkUp.total + 3000 + 10_000 + sales.mayaWithCredit.total,
  Check: sales.ann.total + (sales.bea.total - 10_000) + sales.annReturn.total + sales.invoice.total,
  Venmo: sales.maya.total - 3000 + sales.chat.total,
};

/** Three masks and a cream for her minimums, the gift set that Bea is owed, and the company's shipping. */
export const refill = 3 * 600 + 2500 + 5500 + 950;

/** One of the masks never comes. She closes the order short, which makes its price a refund due to her. */
export const refillRefund = 600;

/** The opening count, then each movement in the order in which it happened. */
export const shelf = {
  'Rose balm': 10 - 2 - 2 - 1,
  'Night cream': 4 - 1 - 1 + 1 + 1 - 1,
  'Gift set': 2 - 1 - 2 + 1,
  'Clay mask': 6 - 2 - 1 + 2 - 1,
};

export const shelfValue = { cost: 5 * 1000 + 3 * 2500 + 4 * 600, retail: 5 * 2000 + 3 * 4995 + 4 * 1250 };

export const costOfGoodsSold = 5 * 1000 + 2 * 2500 + 3 * 5500 + 4 * 600;

export function monthOf(column: 'goods' | 'tax' | 'shipping' | 'total'): number {
  return Object.values(sales).reduce((sum, entry) => sum + entry[column], 0);
}

export function dollars(cents: number): string {
  return `${cents < 0 ? '−' : ''}$${(Math.abs(cents) / 100).toFixed(2)}`;
}
