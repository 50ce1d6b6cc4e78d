import { z } from 'zod';
import { dateField } from '../fields';
import { defineRoutes } from '../route';

const itemInsightSchema = z.object({
  soldUnits: z.int().describe('Sold from stock in the last `days` days, less what was put back'),
  days: z.int(),
  deliveryDays: z.int().describe('From placing a wholesale order to its first arrival'),
  deliveriesMeasured: z.int().describe('How many deliveries that rests on; with none, a week is assumed'),
  weeksOfCover: z.number().nullable(),
  suggestion: z.object({ minQty: z.int(), coverDays: z.int(), expectedUnits: z.int(), spareUnits: z.int() }).nullable(),
  levels: z.array(z.object({ date: z.iso.date(), qty: z.int() })).describe('The quantity at the end of each day'),
});
export type ItemInsight = z.infer<typeof itemInsightSchema>;

const worthSchema = z.object({ qty: z.int(), costCents: z.number(), retailCents: z.number() });

const shelfValueSchema = worthSchema.extend({
  date: z.iso.date(),
  itemCount: z.int(),
  uncostedItems: z.int().describe('Those of them whose cost is unknown, which add nothing to costCents'),
  largest: z
    .array(worthSchema.extend({ productId: z.string(), name: z.string(), needsCost: z.boolean() }))
    .describe('The hundred items with the most value at cost'),
});
export type ShelfValue = z.infer<typeof shelfValueSchema>;

export const stockReportRoutes = defineRoutes({
  getItemInsight: {
    method: 'GET',
    path: '/inventory/:productId/insight',
    summary: 'How an item sells, how long its stock will last, and a minimum to suit',
    response: itemInsightSchema,
  },
  getUnitsSold: {
    method: 'GET',
    path: '/units-sold',
    summary: 'How many of each item have sold from stock lately, less what was put back',
    response: z.object({ days: z.int(), sold: z.array(z.object({ productId: z.string(), qty: z.int() })) }),
  },
  getShelfValue: {
    method: 'GET',
    path: '/shelf-value',
    summary: 'What her unsold units are worth at cost and at retail, now or at the end of a past day',
    query: z.object({ date: dateField.optional().describe('Today unless set') }),
    response: shelfValueSchema,
  },
});
