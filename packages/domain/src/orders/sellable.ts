import type { Product } from '../catalog';
import type { Fulfillment } from './model';

const WAYS_TO_SELL: Record<Fulfillment, string> = {
  inventory: 'Selling from inventory',
  dropship: 'Dropship',
  openOrder: 'Open-order',
};

type Sellable = Pick<Product, 'name' | 'source'> & Partial<Pick<Product, 'discontinued'>>;

/** Why a product cannot be sold in this way, or null if it can. `offered` are her fulfillment options. */
export function saleObstacle(
  { name, source, discontinued }: Sellable,
  fulfillment: Fulfillment,
  offered: readonly Fulfillment[],
): { code: 'notOffered' | 'discontinued'; message: string } | null {
  if (!offered.includes(fulfillment)) {
    return { code: 'notOffered', message: `${WAYS_TO_SELL[fulfillment]} is not among your fulfillment options.` };
  }
  if (!discontinued || fulfillment === 'inventory') return null;
  const what = source === 'bundle' ? `${name}, or an item in it,` : name;
  return { code: 'discontinued', message: `${what} is discontinued, so it can only be sold from inventory.` };
}
