import type { Fulfillment } from '@direct-sales/domain';

export const FULFILLMENT_LABELS: Record<Fulfillment, string> = {
  inventory: 'Inventory',
  dropship: 'Dropship',
  openOrder: 'Open-order',
};

export const FULFILLMENT_HINTS: Record<Fulfillment, string> = {
  inventory: 'Comes off your shelf.',
  dropship: 'The company ships it to the customer.',
  openOrder: 'Joins your next wholesale order, and you deliver it.',
};
