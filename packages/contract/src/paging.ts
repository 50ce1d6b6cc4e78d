import { z } from 'zod';
import { text } from './fields';

export const pageQuery = z.object({
  limit: z.coerce.number<number>().int().min(1).max(200, 'A page holds at most 200 rows.').default(50),
  cursor: text(4000).optional(),
});
export type PageQuery = z.output<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: text(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
