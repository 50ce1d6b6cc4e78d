import {
  merchantStatusSchema,
  orderSchema,
  outsideMethodSchema,
  paymentMethodSchema,
  paymentSchema,
} from '@direct-sales/domain';
import { z } from 'zod';
import { amountField, idField, optionalText, requiredText, text, timeField } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

const cardTokenField = text(500).min(1);

export const paymentInputSchema = z.object({
  method: paymentMethodSchema,
  amountCents: amountField,
  cardToken: cardTokenField.optional(),
  savedCardId: idField.optional(),
  saveCard: z.boolean().optional().describe('Keep the new card, with its holder’s consent'),
  label: optionalText(60),
  receivedAt: timeField.optional().describe('When she got an outside payment, if that was earlier'),
  confirmationNumber: optionalText(80).describe('Required with the `company` method'),
  expectedTotalCents: z.int().optional().describe('The total that she saw; another is a 409 `totalChanged`'),
  deliver: z.boolean().optional().describe('Deliver the inventory lines if this payment settles the order'),
});
export type PaymentInput = z.output<typeof paymentInputSchema>;

const savedCardSchema = z
  .object({
    id: z.string(),
    contactId: z.string().describe('`self` for her own cards'),
    brand: z.string(),
    last4: z.string(),
    providerRef: z.string().nullable().describe('Null for a card that is only a label'),
  })
  .meta({ id: 'SavedCard' });
export type SavedCard = z.infer<typeof savedCardSchema>;

export const cardLabelSchema = z.object({
  brand: requiredText(30, 'Enter the brand, like Visa.').regex(/^\D*$/, 'Enter the brand only, never the number.'),
  last4: z.string('Enter the last four digits.').regex(/^\d{4}$/, 'Enter the last four digits.'),
});

const cardInputSchema = cardLabelSchema
  .partial()
  .extend({ contactId: idField.default('self'), cardToken: cardTokenField.optional() });
export type CardInput = z.output<typeof cardInputSchema>;

const merchantSchema = z.object({
  status: merchantStatusSchema,
  gatewayConnected: z.boolean(),
  cardPageUrl: z.string().nullable().describe('The gateway’s card page, which posts `{"cardToken"}` to its opener'),
  testPaymentsUrl: z.string().nullable().describe('The sandbox’s page for settling pending payments'),
});
export type MerchantState = z.infer<typeof merchantSchema>;

export const paymentRoutes = defineRoutes({
  payOrder: {
    method: 'POST',
    path: '/orders/:id/payments',
    summary:
      'Take one tender. A declined card is a `failed` payment, not an error; too little stock is a 409 `outOfStock`',
    body: paymentInputSchema,
    response: z.object({ payment: paymentSchema, order: orderSchema }),
  },
  voidPayment: {
    method: 'POST',
    path: '/orders/:id/payments/:paymentId/void',
    summary: 'Void an outside payment that was recorded by mistake, or bounced',
    response: orderSchema,
  },
  cancelPayment: {
    method: 'POST',
    path: '/orders/:id/payments/:paymentId/cancel',
    summary: 'Stop waiting for a pending payment. Money that comes for it after all is refunded',
    response: orderSchema,
  },
  markRefunded: {
    method: 'POST',
    path: '/orders/:id/refunds/:refundId/done',
    summary: 'Tick off a refund that she has handed back, in the tender of its payment unless she says another',
    body: z.object({ method: outsideMethodSchema.optional(), label: optionalText(60) }),
    response: orderSchema,
  },
  markRefundDue: {
    method: 'POST',
    path: '/orders/:id/refunds/:refundId/due',
    summary: 'Take back the tick on a refund that she has not handed back after all',
    response: orderSchema,
  },
  listCards: {
    method: 'GET',
    path: '/cards',
    summary: 'The saved cards of a contact, or her own',
    query: pageQuery.extend({ contactId: idField.default('self') }),
    response: pageOf(savedCardSchema),
  },
  saveCard: {
    method: 'POST',
    path: '/cards',
    summary: 'Save a card by its gateway token, or one of her own as a label (brand and last four)',
    body: cardInputSchema,
    response: savedCardSchema,
  },
  removeCard: { method: 'DELETE', path: '/cards/:id', summary: 'Remove a saved card' },
  applyForMerchant: {
    method: 'POST',
    path: '/merchant/apply',
    summary: 'Start or resume the gateway’s hosted onboarding',
    response: z.object({ url: z.string(), inBrowser: z.boolean().describe('It will not open in a web view') }),
  },
  getMerchant: { method: 'GET', path: '/merchant/status', summary: 'Her merchant account', response: merchantSchema },
});
