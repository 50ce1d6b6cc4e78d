export const MAX_QTY = 1_000_000;
export const MAX_PRICE_CENTS = 100_000_000;
export const MAX_ORDER_CENTS = 1_000_000_000;
/** What one item's stock can be worth at cost. Low enough for the sums over a whole account to stay exact. */
export const MAX_STOCK_CENTS = 10_000_000_000;
export const MAX_ORDER_LINES = 500;
/** The items that an order's bundles list, over all its lines. */
export const MAX_ORDER_PARTS = 10_000;
export const MAX_ORDER_PAYMENTS = 200;

export const MAX_TAGS = 20;
export const MAX_TAG_LENGTH = 40;
