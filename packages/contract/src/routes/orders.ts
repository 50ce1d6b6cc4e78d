import {
  couponScopeSchema,
  cleanCouponCode,
  fulfillmentSchema,
  MAX_ORDER_LINES,
  orderKindSchema,
  orderSchema,
  orderStatusSchema,
  outsideMethodSchema,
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
  timeField,
  unitsField,
} from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';
import { newContactSchema } from './contacts';

export const discountInputSchema = z
  .object({ type: reductionTypeSchema, value: z.number('Enter the discount.') })
  .superRefine(checkReduction);

export const lineInputSchema = z.object({
  id: idField.optional().describe('The line of a frozen order that this one is, where several have the product'),
  productId: idField.describe('`amount` for a plain amount, which needs `unitCents` and moves no stock'),
  name: optionalText(200).describe('What a plain amount is for'),
  qty: qtyField,
  unitCents: priceField.nullish().describe('Her own price for this line'),
  fulfillment: fulfillmentSchema.optional().describe('Her default order mode unless set'),
  discount: discountInputSchema.nullish(),
  halfPriceQty: unitsField.optional().describe('A host’s half-price items, in place of a discount'),
});
export type LineInput = z.output<typeof lineInputSchema>;

export function linesOf<Line extends z.ZodType>(line: Line): z.ZodArray<Line> {
  return z.array(line).max(MAX_ORDER_LINES, `An order holds at most ${MAX_ORDER_LINES} lines.`);
}

export const couponCodesField = z.array(requiredText(40, 'Enter a code.')).max(20, 'Use at most 20 coupons.');

/** What an order takes in any state, beside another customer. */
export const orderNotesSchema = z.object({
  address: optionalText(500),
  note: optionalText(2000),
  confirmationNumber: optionalText(80),
});

export const orderInputSchema = z.object({
  contactId: idField.nullish(),
  newContact: newContactSchema.optional(),
  partyId: idField.nullish(),
  lines: linesOf(lineInputSchema),
  couponCodes: couponCodesField.optional(),
  discount: discountInputSchema.nullish().describe('For the whole order, in place of a cart coupon'),
  creditCents: amountField.optional(),
  taxPercent: percentField
    .nullish()
    .describe('Null follows the named rate of the order, its customer or its party, or else her usual one'),
  taxRateId: idField
    .nullish()
    .describe('One of the `taxRates` in her settings. With `taxPercent`, it gives only the name'),
  shippingRateCents: priceField.nullish().describe('Null follows her settings'),
  handOver: z.boolean().optional(),
  ...orderNotesSchema.omit({ confirmationNumber: true }).shape,
});
export type OrderInput = z.output<typeof orderInputSchema>;

const ON_REVISION = 'The revision that the change was made on; a later one is a 409 `staleOrder`';

export const seenOrderQuery = z.object({ revision: z.coerce.number<number>().int().optional().describe(ON_REVISION) });

const orderChangeSchema = orderInputSchema.partial().extend({
  revision: z.int().optional().describe(ON_REVISION),
  ...orderNotesSchema.shape,
  taxCents: amountField.nullish().describe('Wholesale cart only: the tax that the company charges'),
});
export type OrderChange = z.output<typeof orderChangeSchema>;

const soldCouponSchema = z
  .object({
    code: requiredText(40, 'Enter a code.').overwrite(cleanCouponCode),
    scope: couponScopeSchema,
    productIds: z.array(idField).max(500),
    type: reductionTypeSchema,
    value: z.number('Enter what it takes off.'),
    minSpendCents: amountField.nullish(),
  })
  .superRefine(checkReduction);

const expectedTotalField = z.int().optional().describe('The total that she saw; another is a 409 `totalChanged`');

export const saleInputSchema = orderInputSchema.extend({
  lines: orderInputSchema.shape.lines.min(1, 'Add an item.'),
  payments: z
    .array(z.object({ method: outsideMethodSchema, amountCents: amountField, label: optionalText(60) }))
    .max(20, 'Use at most 20 payments.')
    .default([])
    .describe('What they leave unpaid is on account'),
  orderId: idField.optional().describe('The draft order that this sale finishes, in place of a new order'),
  soldAt: timeField
    .optional()
    .describe('For a sale that has already happened. What would have refused it is then among the `notices`'),
  expectedTotalCents: expectedTotalField,
  minShippingCents: priceField.optional().describe('The minimum that she sold at, in place of her setting'),
  taxShipping: z.boolean().optional().describe('As she sold, in place of her setting'),
  couponTerms: z
    .array(soldCouponSchema)
    .max(20, 'Use at most 20 coupons.')
    .optional()
    .describe('With `soldAt`: what the `couponCodes` stood for then, should they have changed since'),
});
export type SaleInput = z.output<typeof saleInputSchema>;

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

const returnInputSchema = z.object({
  lines: linesOf(lineUnits.extend({ restock: z.boolean().default(false), delivered: z.boolean().optional() })),
  refundShipping: z.boolean().optional().describe('It goes back by itself when everything does, none of it delivered'),
  refundMethod: outsideMethodSchema.optional().describe('She has handed the whole refund back herself, in this way'),
  refundLabel: optionalText(60),
});
export type ReturnInput = z.output<typeof returnInputSchema>;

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
  recordSale: {
    method: 'POST',
    path: '/sales',
    summary: 'A whole sale at once: the order, its outside payments and, with `handOver`, its delivery',
    body: saleInputSchema,
    response: z.object({ order: orderSchema, notices: z.array(z.string()) }),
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
      'Change an order or the wholesale cart. Once paid, it takes only a customer, party, address, note or confirmation number',
    body: orderChangeSchema,
    response: orderSchema,
  },
  setOrderStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Set the status by hand. `completed` delivers what is left, or closes a wholesale order short',
    query: seenOrderQuery,
    body: z.object({ status: orderStatusSchema }),
    response: orderSchema,
  },
  cancelOrder: {
    method: 'POST',
    path: '/orders/:id/cancel',
    summary: 'Cancel an order, refunding its payments and putting back its stock and credit',
    query: seenOrderQuery,
    response: orderSchema,
  },
  placeOrder: {
    method: 'POST',
    path: '/orders/:id/place',
    summary: 'Put an order on account, or accept a request: it freezes, holds its stock and is owed',
    body: z.object({
      expectedTotalCents: expectedTotalField,
      deliver: z.boolean().optional().describe('Also hand over its inventory lines'),
    }),
    response: orderSchema,
  },
  writeOffOrder: {
    method: 'POST',
    path: '/orders/:id/write-off',
    summary: 'Give up on what an order still owes. Undelivered units go back, and what was paid is the sale',
    query: seenOrderQuery,
    response: orderSchema,
  },
  voidSale: {
    method: 'POST',
    path: '/orders/:id/void',
    summary: 'Take back a sale that never happened: undo its deliveries, void its outside payments and cancel it',
    query: seenOrderQuery,
    response: orderSchema,
  },
  reopenOrder: {
    method: 'POST',
    path: '/orders/:id/reopen',
    summary: 'Take a write-off back',
    response: orderSchema,
  },
  undoReturn: {
    method: 'POST',
    path: '/orders/:id/undo-return',
    summary: 'Undo an order’s latest return, with its refund',
    query: seenOrderQuery,
    response: orderSchema,
  },
  undoOrderStep: {
    method: 'POST',
    path: '/orders/:id/undo',
    summary: 'Undo an order’s latest delivery, or a wholesale order’s latest arrival',
    query: seenOrderQuery,
    response: orderSchema,
  },
  deliverOrder: {
    method: 'POST',
    path: '/orders/:id/deliveries',
    summary: 'Mark units as delivered',
    query: seenOrderQuery,
    body: z.object({ lines: linesOf(lineUnits).min(1, 'Choose what was delivered.') }),
    response: orderSchema,
  },
  returnOrder: {
    method: 'POST',
    path: '/orders/:id/returns',
    summary:
      'Take units back: off the balance, and the rest as a refund. Undelivered units go first, unless `delivered` is set',
    query: seenOrderQuery,
    body: returnInputSchema,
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
    summary: 'Move the dropship lines to an order of their own. The two share the one total',
    response: z.object({ order: orderSchema, dropshipOrder: orderSchema }),
  },
  makeDropshipOpenOrder: {
    method: 'POST',
    path: '/orders/:id/dropship-to-open-order',
    summary: 'Make the dropship lines open-order, at the same prices, so that she buys and delivers them',
    response: orderSchema,
  },
});
