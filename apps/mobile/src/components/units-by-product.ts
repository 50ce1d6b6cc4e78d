import type { OrderLine } from '@direct-sales/domain';

export interface ProductUnits extends Pick<OrderLine, 'productId' | 'name' | 'sku'> {
  units: number;
}

/** An order has a line per reason or fulfillment method, while a box has a pile per product. Products with no units are left out. */
export function unitsByProduct(lines: readonly OrderLine[], unitsOf: (line: OrderLine) => number): ProductUnits[] {
  const piles = new Map<string, ProductUnits>();
  for (const line of lines) {
    const { productId, name, sku } = line;
    piles.set(productId, { productId, name, sku, units: (piles.get(productId)?.units ?? 0) + unitsOf(line) });
  }
  return [...piles.values()].filter(({ units }) => units > 0).sort((a, b) => a.name.localeCompare(b.name));
}
