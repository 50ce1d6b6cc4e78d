import {
  fulfillmentSchema,
  MAX_ORDER_LINES,
  orderKindSchema,
  orderSchema,
  orderStatusSchema,
  reductionTypeSchema,
} from '@direct-sales/domain';
import { z } from 'zod';
import {
  amountField,
  checkReduction,
  flagField,
  idField,
  optionalText,
  percentField,
  priceField,
  qtyField,
  requiredText,
  unitsField,
} from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';
import { contactInputSchema } from './contacts';

export const discountInputSchema = z
  .object({ type: reductionTypeSchema, value: z.number('Enter the discount.') })
  .superRefine(checkReduction);

export const lineInputSchema = z.object({
  productId: idField,
  qty: qtyField,
  fulfillment: fulfillmentSchema.optional().describe('Her default order mode unless set'),
  discount: discountInputSchema.nullish(),
  halfPriceQty: unitsField.optional().describe('A host’s half-price items, in place of a discount'),
});
export type LineInput = z.output<typeof lineInputSchema>;

export function linesOf<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line).max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} lines.`);
}

export const couponCodesField = z.array(requiredText(40, 'Enter a code.')).max(20, 'Use at most 20 coupons.');

/** What an order still takes once it is frozen. */
export const orderNotesSchema = z.object({
  address: optionalText(500),
  note: optionalText(2000),
  confirmationNumber: optionalText(80),
});

export const orderInputSchema = z.object({
  contactId: idField.nullish(),
  newContact: contactInputSchema.optional().describe('In place of `contactId`: found among her contacts, or added'),
  partyId: idField.nullish(),
  lines: linesOf(lineInputSchema),
  couponCodes: couponCodesField.optional(),
  creditCents: amountField.optional(),
  taxPercent: percentField.nullish().describe('Null follows her settings'),
  shippingRateCents: priceField.nullish().describe('Null follows her settings'),
  handOver: z.boolean().optional(),
  ...orderNotesSchema.omit({ confirmationNumber: true }).shape,
});
export type OrderInput = z.output<typeof orderInputSchema>;

const orderChangeSchema = orderInputSchema.partial().extend({
  revision: z.int().optional().describe('The revision that the change was made on; a later one is a 409 `staleOrder`'),
  ...orderNotesSchema.shape,
  taxCents: amountField.nullish().describe('Wholesale cart only: the tax that the company charges'),
});
export type OrderChange = z.output<typeof orderChangeSchema>;

const orderQuery = searchQuery.extend({
  status: orderStatusSchema.optional(),
  kind: orderKindSchema.optional(),
  contactId: idField.optional(),
  partyId: idField.optional(),
  open: flagField.optional().describe('Neither completed nor cancelled'),
});
export type OrderQuery = z.output<typeof orderQuery>;

const waitSchema = z.object({
  lineId: z.string(),
  productId: z.string(),
  name: z.string(),
  qty: z.int(),
  reason: z.enum(['toOrder', 'onItsWay']).describe('Still in the wholesale cart, or ordered and not here yet'),
  dropship: z.boolean(),
});
export type Wait = z.infer<typeof waitSchema>;

const queuedOrderSchema = orderSchema.extend({ waitingFor: z.array(waitSchema).describe('Empty when it is ready') });
export type QueuedOrder = z.infer<typeof queuedOrderSchema>;

const lineUnits = z.object({ lineId: idField, qty: qtyField });

export const orderRoutes = defineRoutes({
  listOrders: {
    method: 'GET',
    path: '/orders',
    summary: 'Orders, newest first; `q` finds a number, a customer, a product or a confirmation number',
    query: orderQuery,
    response: pageOf(orderSchema),
  },
  listFulfillmentQueue: {
    method: 'GET',
    path: '/fulfillment-queue',
    summary: 'Paid customer orders that are not fully delivered, most urgent first',
    query: orderQuery,
    response: pageOf(queuedOrderSchema),
  },
  createOrder: {
    method: 'POST',
    path: '/orders',
    summary: 'Start a customer order',
    body: orderInputSchema,
    response: orderSchema,
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order, at today’s prices unless it is frozen',
    response: orderSchema,
  },
  getOrderProgress: {
    method: 'GET',
    path: '/orders/:id/progress',
    summary: 'What an order waits for, and all that has happened to it',
    response: z.object({
      waitingFor: z.array(waitSchema),
      timeline: z.array(
        z.object({ id: z.string(), at: z.iso.datetime(), text: z.string(), status: orderStatusSchema }),
      ),
    }),
  },
  updateOrder: {
    method: 'PATCH',
    path: '/orders/:id',
    summary:
      'Change an order or the wholesale cart. Once frozen, it takes only an address, note or confirmation number',
    body: orderChangeSchema,
    response: orderSchema,
  },
  setOrderStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Set the status by hand. `completed` delivers what is left, or closes a wholesale order short',
    body: z.object({ status: orderStatusSchema }),
    response: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order, refunding its payments and putting back its stock and credit',
    response: orderSchema,
  },
  deliverOrder: {
    method: 'POST',
    path: '/orders/:id/deliveries',
    summary: 'Mark units as delivered',
    body: z.object({ lines: linesOf(lineUnits).min(1, 'Choose what was delivered.') }),
    response: orderSchema,
  },
  returnOrder: {
    method: 'POST',
    path: '/orders/:id/returns',
    summary: 'Take units back and refund them. Undelivered units go first, unless `delivered` is set',
    body: z.object({
      lines: linesOf(lineUnits.extend({ restock: z.boolean().default(false), delivered: z.boolean().optional() })).min(
        1,
        'Choose what comes back.',
      ),
    }),
    response: z.object({ refundCents: z.int(), order: orderSchema }),
  },
  coverShortages: {
    method: 'POST',
    path: '/orders/:id/cover-shortages',
    summary: 'Turn the inventory units that are not free into open-order units, at the same total',
    response: orderSchema,
  },
  splitOffDropship: {
    method: 'POST',
    path: '/orders/:id/split-dropship',
    summary: 'Move the dropship lines to an order of their own',
    response: z.object({ order: orderSchema, dropshipOrder: orderSchema }),
  },
});
