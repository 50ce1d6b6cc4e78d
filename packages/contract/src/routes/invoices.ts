import { fulfillmentSchema, invoiceStatusSchema, orderSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { dateField, idField } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';
import { urlIsPublicField } from './links';
import { lineInputSchema, linesOf, orderInputSchema } from './orders';

/** What an invoice shows of the order behind it. */
export const invoiceOrderSchema = orderSchema.pick({
  number: true,
  contactId: true,
  contactName: true,
  partyId: true,
  lines: true,
  coupons: true,
  subtotalCents: true,
  discountCents: true,
  couponEntries: true,
  discount: true,
  couponCents: true,
  orderDiscountCents: true,
  creditCents: true,
  taxCents: true,
  shippingCents: true,
  totalCents: true,
  paidCents: true,
  balanceCents: true,
  refunds: true,
  handOver: true,
  frozen: true,
  createdAt: true,
  paidAt: true,
});

const invoiceSchema = invoiceOrderSchema
  .extend({
    id: z.string(),
    orderId: z.string(),
    status: invoiceStatusSchema,
    fulfillment: fulfillmentSchema,
    dueDate: z.iso.date(),
    sentAt: z.iso.datetime().nullable(),
    messageState: z
      .enum(['ready', 'mailing', 'sent', 'none'])
      .describe('A message about it waits for her, is with the server, or has gone out. Otherwise `none`'),
    lastReminderAt: z.iso.datetime().nullable(),
    nextReminderOn: z.iso.date().nullable(),
    url: z.string().describe('The customer’s page, which takes payment once the invoice is sent'),
    urlIsPublic: urlIsPublicField,
  })
  .meta({ id: 'Invoice' });
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceInputSchema = orderInputSchema
  .pick({
    partyId: true,
    couponCodes: true,
    discount: true,
    taxPercent: true,
    taxRateId: true,
    shippingRateCents: true,
    handOver: true,
  })
  .extend({
    contactId: z.string('Choose who the invoice is for.').pipe(idField),
    lines: linesOf(lineInputSchema.omit({ fulfillment: true })).min(1, 'Add at least one item.'),
    fulfillment: fulfillmentSchema.optional().describe('For every line; her default order mode unless set'),
    dueDate: dateField,
  });
export type InvoiceInput = z.output<typeof invoiceInputSchema>;

const invoiceQuery = pageQuery.extend({
  status: z
    .enum([...invoiceStatusSchema.options, 'unpaid'])
    .optional()
    .describe('`unpaid` is sent or overdue'),
});
export type InvoiceQuery = z.output<typeof invoiceQuery>;

export const invoiceRoutes = defineRoutes({
  listInvoices: {
    method: 'GET',
    path: '/invoices',
    summary: 'Invoices, newest first',
    query: invoiceQuery,
    response: pageOf(invoiceSchema),
  },
  createInvoice: {
    method: 'POST',
    path: '/invoices',
    summary: 'Draft an invoice, and the order behind it',
    body: invoiceInputSchema,
    response: invoiceSchema,
  },
  getInvoice: {
    method: 'GET',
    path: '/invoices/:id',
    summary: 'One invoice, at today’s prices while it is a draft',
    response: invoiceSchema,
  },
  updateInvoice: {
    method: 'PATCH',
    path: '/invoices/:id',
    summary: 'Change an unpaid invoice. Once it is sent, the lines that stay keep their prices',
    body: invoiceInputSchema.partial(),
    response: invoiceSchema,
  },
  sendInvoice: {
    method: 'POST',
    path: '/invoices/:id/send',
    summary: 'Freeze a draft’s prices, write to its customer, and start the reminders',
    response: invoiceSchema,
  },
  voidInvoice: {
    method: 'POST',
    path: '/invoices/:id/void',
    summary: 'Void an invoice, which cancels its order and refunds what was paid',
    response: invoiceSchema,
  },
});
