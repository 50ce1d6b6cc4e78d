import { z } from 'zod';
import { sumOf } from './money';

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
    description: z.string().nullable(),
    barcode: z.string().nullable(),
    priceCents: z.int(),
    wholesaleCents: z.int().nullable().describe('Null where no cost was given'),
    imageUrl: z.string().nullable(),
    components: z.array(componentSchema),
    discontinued: z.boolean(),
    shared: z.boolean().describe("From the operator's catalog, which no account can change"),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof productSchema>;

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
