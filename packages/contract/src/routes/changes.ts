import { couponSchema, productSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { text } from '../fields';
import { defineRoutes } from '../route';
import { userSchema } from './accounts';
import { contactSchema } from './contacts';
import { inventoryItemSchema } from './inventory';
import { partySchema } from './parties';

const MOST_CHANGES = 2000;

/** An inventory item less what its product says. */
export const stockLevelSchema = inventoryItemSchema
  .omit({ source: true, sku: true, name: true, barcode: true, imageUrl: true, discontinued: true, priceCents: true })
  .omit({ variant: true, category: true, packSize: true })
  .meta({ id: 'StockLevel' });
export type StockLevel = z.infer<typeof stockLevelSchema>;

const changesQuery = z.object({
  since: text(1000).optional().describe('The `cursor` of the last answer. Without it, everything is sent'),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(MOST_CHANGES, `A page holds at most ${MOST_CHANGES} changes.`)
    .default(MOST_CHANGES),
});
export type ChangesQuery = z.output<typeof changesQuery>;

const ids = z.array(z.string());

const changesSchema = z.object({
  cursor: z.string().describe('What to send as `since` next time'),
  more: z.boolean().describe('Another page is waiting'),
  reset: z.boolean().describe('This is the first page of everything, so any earlier copy must be dropped'),
  products: z.array(productSchema).describe('A bundle is not sent again when only a component of it changes'),
  stock: z.array(stockLevelSchema).describe('Every product but a bundle has one'),
  contacts: z.array(contactSchema),
  coupons: z.array(couponSchema),
  parties: z
    .array(partySchema)
    .describe('Open ones. One is sent when it or a host changes, and not for the time or for a party booked at it'),
  settings: userSchema.nullable().describe('Null if unchanged'),
  removed: z
    .object({ products: ids, stock: ids, contacts: ids, coupons: ids, parties: ids })
    .describe('Deleted, hidden or no longer open. It may name records that the caller never had'),
});
export type Changes = z.infer<typeof changesSchema>;

export const changeRoutes = defineRoutes({
  listChanges: {
    method: 'GET',
    path: '/changes',
    summary:
      'What has changed in her products, stock, contacts, coupons, open parties and settings, for keeping a copy',
    query: changesQuery,
    response: changesSchema,
  },
});
