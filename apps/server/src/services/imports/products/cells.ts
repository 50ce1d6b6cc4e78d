import { nameWithVariant, type Product } from '@direct-sales/domain';

/** What one row says of a product. What it leaves empty is undefined. */
export interface Cells {
  sku?: string;
  name?: string;
  variant?: string;
  category?: string;
  priceCents?: number;
  wholesaleCents?: number;
  qty?: number;
  minQty?: number;
  packSize?: number;
  barcode?: string;
  description?: string;
  discontinued?: boolean;
  /** A bundle's contents, as `2 x SKU; 1 x SKU`. */
  items?: string;
}

export interface Entry {
  row: number;
  cells: Cells;
  /** With its shade or size. Empty where the row names none. */
  name: string;
  key: string;
  /** For a new product only. A shade with no price takes that of its product's first row. */
  defaults: Pick<Cells, 'priceCents' | 'wholesaleCents'> & { source?: Product['source']; averageCostCents?: number };
  /** Of a row of our export, and otherwise empty. */
  id: string;
  checkCode: string;
  warnings: string[];
}

export function fullNameOf({ name, variant }: Pick<Cells, 'name' | 'variant'>): string {
  return name ? nameWithVariant(name, variant ?? null) : '';
}
