import type { CatalogItem, InventoryItem, Party, ProductDetail, StockLevel } from '@direct-sales/contract';
import { afterCounts, costOfParts, freeOf, partsOf, unitsAvailable, type Product } from '@direct-sales/domain';
import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Tables } from './copy';

/** What the outbox will do to one product's stock: count it, or take units of it. */
export type StockEffect = { productId: string } & ({ counted: number } | { qty: number });

/** Goods that she has handed over are gone, but the books never go below what they owe for it. */
function afterEffect(level: StockLevel, effect: StockEffect): StockLevel {
  if ('counted' in effect) return afterCounts(level, [effect.counted]);
  return { ...level, qty: Math.max(level.qty - effect.qty, Math.min(level.qty, 0)) };
}

/* An item stays the same object until it changes, so that a sale of one product does not draw every row again. */
const withLevel = weakMapMemoize((product: Product, level: StockLevel): InventoryItem => ({ ...product, ...level }));
const withFigures = weakMapMemoize(
  (product: Product, wholesaleCents: number | null, available: number): CatalogItem => ({
    ...product,
    wholesaleCents,
    available,
  }),
);

/** The copy's records as the API gives them, with stock as it will stand once the outbox is empty. */
export class Shop {
  private readonly levels = new Map<string, StockLevel>();

  constructor(
    readonly tables: Tables,
    effects: readonly StockEffect[],
  ) {
    for (const effect of effects.flatMap((each) => this.onShelves(each))) {
      const level = this.levelOf(effect.productId);
      if (level) this.levels.set(effect.productId, afterEffect(level, effect));
    }
  }

  levelOf(productId: string): StockLevel | undefined {
    return this.levels.get(productId) ?? this.tables.stock.get(productId);
  }

  /** Undefined for a bundle. */
  inventoryItem(product: Product): InventoryItem | undefined {
    const level = this.levelOf(product.id);
    return level && withLevel(product, level);
  }

  catalogItem(product: Product): CatalogItem {
    const { id, components } = product;
    const costs = components.map(({ productId, qty }) => ({
      qty,
      wholesaleCents: this.tables.products.get(productId)?.wholesaleCents ?? null,
    }));
    return withFigures(
      product,
      components.length > 0 ? costOfParts(costs) : product.wholesaleCents,
      unitsAvailable({ productId: id, components }, (productId) => this.freeOf(productId)),
    );
  }

  productDetail(product: Product): ProductDetail {
    const parts = product.components.map((part) => {
      const { name = '', sku = '' } = this.tables.products.get(part.productId) ?? {};
      return { ...part, name, sku, available: this.freeOf(part.productId) };
    });
    return { ...this.catalogItem(product), parts };
  }

  party(party: Party, now: number): Party {
    return Date.parse(party.startsAt) <= now ? { ...party, status: 'active' } : party;
  }

  private freeOf(productId: string): number {
    const level = this.levelOf(productId);
    return level ? freeOf(level) : 0;
  }

  private onShelves(effect: StockEffect): StockEffect[] {
    if ('counted' in effect) return [effect];
    const { components = [] } = this.tables.products.get(effect.productId) ?? {};
    return partsOf({ ...effect, components }).map(({ productId, qty }) => ({ productId, qty: qty * effect.qty }));
  }
}
