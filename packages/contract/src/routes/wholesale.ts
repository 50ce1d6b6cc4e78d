import { MAX_ORDER_LINES, orderSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { idField, priceField, qtyField, unitsField } from '../fields';
import { defineRoutes } from '../route';
import { linesOf, seenOrderQuery } from './orders';

const cartRowSchema = z
  .object({
    productId: z.string(),
    name: z.string(),
    sku: z.string(),
    custom: z.boolean().describe('Not bought from the company, so its order sheet leaves it out'),
    imageUrl: z.string().nullable(),
    minQty: z.int(),
    qty: z.int(),
    incoming: z.int(),
    waiting: z.int().describe('Open-order units in the cart'),
    requiredWaiting: z.int().describe('Those of them that a customer is still waiting for'),
    refillNeed: z.int().describe('minQty − qty − incoming − waiting, and what fills the last pack'),
    packSize: z.int().nullable(),
    refillQty: z.int().describe('The same, less what she has skipped'),
    manualQty: z.int(),
    needsCost: z.boolean().describe('Its cost is unknown, so it adds nothing to the total'),
  })
  .meta({ id: 'WholesaleCartRow' });
export type CartRow = z.infer<typeof cartRowSchema>;

const cartSchema = orderSchema.extend({
  rows: z
    .array(cartRowSchema)
    .describe('One per product, with the sum behind its refill. A skipped refill has no line'),
  couponCodes: z.array(z.string()).describe('As entered, including any that do not apply just now'),
  couponProblems: z.array(z.string()),
  moreProducts: z
    .int()
    .describe(`Products that wait, whole or in part, for the next checkout, since one holds ${MAX_ORDER_LINES} lines`),
});
export type WholesaleCart = z.infer<typeof cartSchema>;

const cartRowChangeSchema = z.object({
  manualQty: unitsField.optional(),
  refillQty: unitsField.optional(),
  waiting: unitsField.optional(),
});
export type CartRowChange = z.output<typeof cartRowChangeSchema>;

const checkoutSchema = z.object({
  leaveOut: linesOf(idField).default([]).describe('Products to keep in the cart for another time'),
  expectedTotalCents: z.int().optional(),
});
export type CheckoutInput = z.output<typeof checkoutSchema>;

const arrivalSchema = z
  .object({
    productId: idField,
    qty: unitsField.describe('In good condition'),
    damagedQty: unitsField.optional(),
    damageRefunded: z.boolean().optional().describe('The company refunds the damaged units'),
    unitCents: priceField.optional().describe('As billed, after any coupon'),
  })
  .refine((line) => line.qty + (line.damagedQty ?? 0) > 0, { path: ['qty'], error: 'Enter how many arrived.' });

const arrivalInputSchema = z.object({
  lines: linesOf(arrivalSchema).min(1, 'Enter what arrived.'),
  closeShort: z.boolean().optional().describe('The rest will never come, and comes off the total'),
});
export type ArrivalInput = z.output<typeof arrivalInputSchema>;

const coveredSchema = z.object({
  orderId: z.string(),
  orderNumber: z.int(),
  contactName: z.string().nullable(),
  name: z.string(),
  qty: z.int(),
});
export type Covered = z.infer<typeof coveredSchema>;

export const wholesaleRoutes = defineRoutes({
  getWholesaleCart: {
    method: 'GET',
    path: '/wholesale-cart',
    summary: 'The draft wholesale order. `PATCH /orders/:id` sets its coupons, shipping and tax',
    response: cartSchema,
  },
  addToWholesaleCart: {
    method: 'POST',
    path: '/wholesale-cart/lines',
    summary: 'Add units by hand. A bundle adds its components',
    body: z.object({ productId: idField, qty: qtyField }),
    response: cartSchema,
  },
  changeWholesaleCartRow: {
    method: 'PATCH',
    path: '/wholesale-cart/rows/:productId',
    summary: 'Set a product’s units added by hand, lower or skip its refill, or drop spare open-order units',
    body: cartRowChangeSchema,
    response: cartSchema,
  },
  checkOutWholesaleCart: {
    method: 'POST',
    path: '/wholesale-cart/checkout',
    summary: 'Place the cart as an order, paid or not',
    body: checkoutSchema,
    response: orderSchema,
  },
  receiveOrder: {
    method: 'POST',
    path: '/orders/:id/arrivals',
    summary: 'Receive some or all of a wholesale order',
    query: seenOrderQuery,
    body: arrivalInputSchema,
    response: orderSchema.extend({ covered: z.array(coveredSchema).describe('Who was waiting for what arrived') }),
  },
});
