import {
  adjustmentCauseSchema,
  stockEntrySchema,
  MAX_QTY,
  moveKindSchema,
  productSourceSchema,
} from '@direct-sales/domain';
import { z } from 'zod';
import { flagField, idField, optionalText, priceField, text, timeField, unitsField, wholeNumber } from '../fields';
import { pageOf, pageQuery, searchQuery } from '../paging';
import { defineRoutes } from '../route';
import { productIdsField } from './catalog';
import { linesOf } from './orders';

export const inventoryItemSchema = z
  .object({
    productId: z.string(),
    source: productSourceSchema,
    sku: z.string(),
    name: z.string(),
    variant: z.string().nullable(),
    category: z.string().nullable(),
    packSize: z.int().nullable(),
    barcode: z.string().nullable(),
    imageUrl: z.string().nullable(),
    discontinued: z.boolean(),
    priceCents: z.int(),
    costCents: z.int().nullable().describe('The moving average cost of a unit; null while it is unknown'),
    needsCost: z.boolean().describe('Units have moved or sold at an unknown cost'),
    qty: z.int().describe('Unsold units, held ones included'),
    minQty: z.int(),
    held: z.int(),
    incoming: z.int(),
    owed: z.int(),
    inCart: z.int().describe('Units for her shelf in the wholesale cart'),
    setAside: z.int().describe('Here for paid orders: a count leaves them out'),
    handedOver: z.int().describe('In draft hand-over carts: a count takes them in'),
    updatedAt: z.iso.datetime(),
  })
  .meta({ id: 'InventoryItem' });
export type InventoryItem = z.infer<typeof inventoryItemSchema>;

export const stockMoveSchema = z
  .object({
    id: z.string(),
    productId: z.string(),
    delta: z.int(),
    reason: z.enum(['retail', 'wholesale', 'adjust', 'party']),
    kind: moveKindSchema,
    entry: stockEntrySchema.describe('The line of the year’s sum that its value belongs to'),
    valueCents: z.int().nullable().describe('The exact change in the item’s value at cost; null while that is unknown'),
    costCents: z.int().nullable().describe('The average cost of a unit after the move'),
    cause: adjustmentCauseSchema.nullable(),
    counted: z.int().nullable(),
    note: z.string().nullable(),
    refId: z.string().nullable().describe('The order behind the move'),
    orderNumber: z.int().nullable(),
    loanId: z.string().nullable(),
    contactId: z.string().nullable(),
    partyId: z.string().nullable(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'StockMove' });
export type StockMove = z.infer<typeof stockMoveSchema>;

const listedMoveSchema = stockMoveSchema.extend({
  balance: z.int().nullable(),
  contactName: z.string().nullable(),
  partyTitle: z.string().nullable(),
});
export type ListedMove = z.infer<typeof listedMoveSchema>;

export const countInputSchema = z.object({
  productId: idField,
  kind: z.literal('count'),
  counted: unitsField,
  countedAt: timeField.optional(),
  note: optionalText(200),
});
export type CountInput = z.output<typeof countInputSchema>;

export const adjustmentInputSchema = z.object({
  productId: idField,
  kind: z.literal('adjust'),
  delta: wholeNumber(-MAX_QTY).refine((delta) => delta !== 0, 'Enter how many units.'),
  cause: adjustmentCauseSchema,
  contactId: idField.nullish(),
  partyId: idField.nullish(),
  note: optionalText(200),
});
export type AdjustmentInput = z.output<typeof adjustmentInputSchema>;

export const adjustmentsInputSchema = adjustmentInputSchema.omit({ kind: true, productId: true, delta: true }).extend({
  lines: linesOf(adjustmentInputSchema.pick({ productId: true, delta: true })).min(1, 'Add at least one item.'),
});
export type AdjustmentsInput = z.output<typeof adjustmentsInputSchema>;

const owedUnitsSchema = z.object({
  productId: z.string(),
  orderId: z.string(),
  orderNumber: z.int(),
  lineId: z.string(),
  contactName: z.string().nullable(),
  qty: z.int(),
});
export type OwedUnits = z.infer<typeof owedUnitsSchema>;

const itemChangeSchema = z.object({
  minQty: unitsField.optional(),
  costCents: priceField.optional().describe('Counts from now on. An item’s first cost also fills in for its past'),
  costWasWrong: z
    .boolean()
    .optional()
    .describe('`costCents` replaces every cost that she gave the item, in its past too. What deliveries cost stands'),
});
export type ItemChange = z.output<typeof itemChangeSchema>;

const inventoryQuery = searchQuery.extend({
  low: flagField.optional().describe('Below the minimum, and not discontinued'),
  clearance: flagField.optional().describe('Discontinued, with units on hand'),
  category: text(80).optional().describe('Whatever its case'),
  uncategorized: flagField.optional(),
  owed: flagField.optional(),
  kept: flagField.optional().describe('With units on hand or owed, or with a minimum'),
  out: flagField.optional().describe('None on hand'),
  needsCost: flagField.optional().describe('With units or sales whose cost is unknown'),
});
export type InventoryQuery = z.output<typeof inventoryQuery>;

const moveQuery = pageQuery.extend({ productId: idField.optional() });
export type MoveQuery = z.output<typeof moveQuery>;

export const inventoryRoutes = defineRoutes({
  listInventory: {
    method: 'GET',
    path: '/inventory',
    summary: 'Items by name. With no filter of stock, that is the whole catalog but for bundles',
    query: inventoryQuery,
    response: pageOf(inventoryItemSchema),
  },
  getInventoryItem: {
    method: 'GET',
    path: '/inventory/:productId',
    summary: 'One item',
    response: inventoryItemSchema,
  },
  setMinimum: {
    method: 'PATCH',
    path: '/inventory/:productId',
    summary: 'Set an item’s minimum, or correct its cost',
    body: itemChangeSchema,
    response: inventoryItemSchema,
  },
  setMinimums: {
    method: 'PATCH',
    path: '/inventory',
    summary: 'Set one minimum for many items',
    body: z.object({
      productIds: productIdsField,
      minQty: unitsField,
    }),
  },
  listStockMoves: {
    method: 'GET',
    path: '/stock-moves',
    summary: 'The stock ledger, newest first. For one product, each move has the balance after it',
    query: moveQuery,
    response: pageOf(listedMoveSchema),
  },
  listOwedUnits: {
    method: 'GET',
    path: '/owed-units',
    summary: 'Who is waiting for the units that she owes, in the order that arrivals will cover them',
    query: moveQuery,
    response: pageOf(owedUnitsSchema),
  },
  setCountEntry: {
    method: 'PUT',
    path: '/inventory/:productId/counts/:id',
    summary: 'Say whether a count’s difference is opening stock, or a gain or loss',
    body: z.object({ entry: stockEntrySchema.extract(['opening', 'count']) }),
    response: stockMoveSchema,
  },
  adjustMany: {
    method: 'POST',
    path: '/stock-moves/batch',
    summary: 'Adjust several items for one cause: all of them, or none',
    body: adjustmentsInputSchema,
    response: z.object({ moves: z.array(stockMoveSchema) }),
  },
  addStockMove: {
    method: 'POST',
    path: '/stock-moves',
    summary: 'Count or adjust an item. A count older than one already applied is a 409 `countSuperseded`',
    body: z.discriminatedUnion('kind', [countInputSchema, adjustmentInputSchema], 'Choose a count or an adjustment.'),
    response: stockMoveSchema.extend({
      notice: z.string().nullable().describe('What the count did to a customer’s order, to be shown to her'),
    }),
  },
});
