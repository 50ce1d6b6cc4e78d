import { orderSchema, paymentSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { idField } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

export const MAX_REQUESTS_ANSWERED = 200;

const orderRequestSchema = z
  .object({
    order: orderSchema,
    at: z.iso.datetime(),
    lapsesAt: z.iso.datetime().describe('Unless a payment is pending or reported by then'),
  })
  .meta({ id: 'OrderRequest' });
export type OrderRequest = z.infer<typeof orderRequestSchema>;

const requestAnswerSchema = z.object({
  orderIds: z
    .array(idField)
    .min(1, 'Choose a request.')
    .max(MAX_REQUESTS_ANSWERED, `Answer at most ${MAX_REQUESTS_ANSWERED} at once.`),
  answer: z.enum(['accept', 'decline']),
  orderIn: z.boolean().optional().describe('Accept units that are no longer in stock as open-order'),
});
export type RequestAnswer = z.output<typeof requestAnswerSchema>;

const requestsAnsweredSchema = z.object({
  answered: z.int(),
  refused: z.array(z.object({ orderId: z.string(), number: z.int(), code: z.string(), message: z.string() })),
});
export type RequestsAnswered = z.infer<typeof requestsAnsweredSchema>;

const reportedPaymentSchema = orderSchema
  .pick({ number: true, contactName: true, invoiceId: true, balanceCents: true })
  .extend({
    id: z.string(),
    orderId: z.string(),
    way: z.string().nullable().describe('The name of one of her `waysToPay`'),
    amountCents: z.int(),
    at: z.iso.datetime(),
  })
  .meta({ id: 'ReportedPayment' });
export type ReportedPayment = z.infer<typeof reportedPaymentSchema>;

const reportedPaymentQuery = pageQuery.extend({ orderId: idField.optional() });
export type ReportedPaymentQuery = z.output<typeof reportedPaymentQuery>;

export const requestRoutes = defineRoutes({
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: 'The unpaid orders that visitors placed and she has not answered, oldest first',
    query: pageQuery,
    response: pageOf(orderRequestSchema),
  },
  answerRequests: {
    method: 'POST',
    path: '/requests/answer',
    summary: 'Accept or decline requests. One that is refused holds up no other',
    body: requestAnswerSchema,
    response: requestsAnsweredSchema,
  },
  listReportedPayments: {
    method: 'GET',
    path: '/reported-payments',
    summary: 'What customers say they have paid outside the app, oldest first',
    query: reportedPaymentQuery,
    response: pageOf(reportedPaymentSchema),
  },
  recordReportedPayment: {
    method: 'POST',
    path: '/reported-payments/:id/record',
    summary:
      'Record it as an outside payment. Units that are no longer in stock become open-order, and any excess a refund due',
    response: z.object({ payment: paymentSchema, order: orderSchema }),
  },
  dismissReportedPayment: {
    method: 'DELETE',
    path: '/reported-payments/:id',
    summary: 'Say that the money did not come. The customer’s page asks for it again',
  },
});
