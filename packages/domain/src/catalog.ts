import { z } from 'zod';
import { percentOf, sumOf } from './money';

export const productSourceSchema = z.enum(['corporate', 'custom', 'bundle']);
export type ProductSource = z.infer<typeof productSourceSchema>;

export const componentSchema = z.object({ productId: z.string(), qty: z.int() });
export type Component = z.infer<typeof componentSchema>;

export const productSchema = z
  .object({
    id: z.string(),
    source: productSourceSchema,
    sku: z.string().describe('Empty for an imported product that has none'),
    name: z.string(),
    variant: z.string().nullable().describe('Its shade or size. The name is then `Parent - Variant`'),
    category: z.string().nullable(),
    packSize: z.int().nullable().describe('The units in a pack, where it is bought by the pack'),
    description: z.string().nullable(),
    barcode: z.string().nullable(),
    priceCents: z.int(),
    wholesaleCents: z.int().nullable().describe('Null where no cost was given'),
    costFromDiscount: z.boolean().optional().describe('It has no cost of its own: that is its price less her discount'),
    imageUrl: z.string().nullable(),
    components: z.array(componentSchema),
    discontinued: z.boolean(),
    shared: z
      .boolean()
      .describe("From the operator's catalog, where she can change only its category and pack size, or discontinue it"),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

/** What a new product has, unless it is given more. */
export const BLANK_PRODUCT: Readonly<Omit<Product, 'id' | 'source' | 'sku' | 'name' | 'priceCents'>> = {
  variant: null,
  category: null,
  packSize: null,
  description: null,
  barcode: null,
  wholesaleCents: null,
  imageUrl: null,
  components: [],
  discontinued: false,
  shared: false,
};

/** The name of one shade or size. A name that already ends in it stays as it is. */
export function nameWithVariant(parentName: string, variant: string | null): string {
  return variant === null || parentName.endsWith(` - ${variant}`) ? parentName : `${parentName} - ${variant}`;
}

/** A product's name without its shade or size. Shades and sizes with the same one are listed together. */
export function parentNameOf({ name, variant }: Pick<Product, 'name' | 'variant'>): string {
  return variant !== null && name.endsWith(` - ${variant}`) ? name.slice(0, -` - ${variant}`.length) : name;
}

export function madeSku(serial: number): string {
  return `MY-${String(serial).padStart(4, '0')}`;
}

/** Whether a SKU was made for a product that had none, so that a price list may still give it the company's. */
export function isMadeSku(sku: string): boolean {
  return /^MY-\d{4,}$/.test(sku);
}

/** S13: what a unit costs to buy. A corporate product with no cost of its own costs its price less her discount. */
export function wholesaleCostOf(
  { source, priceCents, wholesaleCents }: Pick<Product, 'source' | 'priceCents' | 'wholesaleCents'>,
  discountPercent: number | null,
): number | null {
  if (wholesaleCents !== null || source !== 'corporate' || discountPercent === null) return wholesaleCents;
  return percentOf(priceCents, 100 - discountPercent);
}

interface Stockable {
  productId: string;
  components: readonly Component[];
  stockless?: boolean;
}

/** The stock that one unit of a line moves: a bundle's components, or the product itself. */
export function partsOf({ productId, components, stockless }: Stockable): readonly Component[] {
  if (stockless) return [];
  return components.length > 0 ? components : [{ productId, qty: 1 }];
}

/** How many whole units can be made from the free stock of their parts. */
export function unitsAvailable(item: Stockable, freeOf: (productId: string) => number): number {
  return Math.max(0, Math.min(...partsOf(item).map((part) => Math.floor(freeOf(part.productId) / part.qty))));
}

/** What a bundle costs, which is unknown as long as any component's cost is. */
export function costOfParts(parts: readonly { qty: number; wholesaleCents: number | null }[]): number | null {
  if (parts.some(({ wholesaleCents }) => wholesaleCents === null)) return null;
  return sumOf(parts, ({ qty, wholesaleCents }) => qty * (wholesaleCents ?? 0));
}
