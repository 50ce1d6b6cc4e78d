import { CREDIT_KINDS, formatMoney, MAX_ORDER_CENTS } from '@direct-sales/domain';
import { z } from 'zod';
import { amountField, idField, percentField, requiredText, wholeNumber } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

export const MAX_CREDIT_TIERS = 10;
const MAX_HALF_PRICE_ITEMS = 1000;
const MAX_LIFE_DAYS = 3650;

const tierSchema = z.object({ thresholdCents: z.int(), percent: z.number(), halfPriceItems: z.int() });

export const creditRuleSchema = tierSchema
  .extend({
    auto: z.boolean(),
    tiers: z.array(tierSchema).describe('The higher tiers, in rising order'),
    bookingCents: z.int().describe('For each party booked from this one, once that is completed'),
    lifeDays: z.int().nullable().describe('How long credit lasts from the day it is posted. Null for no end'),
  })
  .meta({ id: 'CreditRule' });

const tierInputSchema = z.object({
  thresholdCents: amountField,
  percent: percentField,
  halfPriceItems: wholeNumber(0, MAX_HALF_PRICE_ITEMS).default(0),
});

export const creditRuleInputSchema = tierInputSchema
  .extend({
    auto: z.boolean().default(true),
    tiers: z.array(tierInputSchema).max(MAX_CREDIT_TIERS, `Add at most ${MAX_CREDIT_TIERS} tiers.`).default([]),
    bookingCents: amountField.default(0),
    lifeDays: wholeNumber(1, MAX_LIFE_DAYS).nullable().default(null),
  })
  .superRefine((rule, context) => {
    rule.tiers.forEach((tier, index) => {
      const below = rule.tiers[index - 1] ?? rule;
      const refuse = (field: string, message: string): void =>
        context.addIssue({ code: 'custom', path: ['tiers', index, field], message });
      if (tier.thresholdCents <= below.thresholdCents) {
        refuse('thresholdCents', `Tiers go up in order: start this one above ${formatMoney(below.thresholdCents)}.`);
      }
      if (tier.percent < below.percent) refuse('percent', `A higher tier gives at least ${below.percent}%.`);
    });
  });

const entrySchema = z.object({
  id: z.string(),
  kind: z.enum(CREDIT_KINDS),
  contactId: z.string(),
  partyId: z.string().nullable(),
  orderId: z.string().nullable().describe('The order that spent it, or whose payment or return corrected it'),
  amountCents: z.int().describe('Negative when taken back'),
  halfPriceItems: z.int(),
  redeemedCents: z.int().describe('How much of it has been spent, the oldest credit going first'),
  reason: z.string(),
  at: z.iso.datetime(),
});

const hostCreditSchema = entrySchema
  .extend({ auto: z.boolean().describe('Not made by hand') })
  .meta({ id: 'HostCredit' });
export type HostCredit = z.infer<typeof hostCreditSchema>;

const statementLineSchema = entrySchema.extend({
  partyTitle: z.string().nullable(),
  balanceCents: z.int().describe('After this entry'),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

const balanceSchema = z.object({ id: z.string(), name: z.string(), balanceCents: z.int(), halfPriceItems: z.int() });
export type CreditBalance = z.infer<typeof balanceSchema>;

const expiringSchema = z.object({ lastDay: z.iso.date(), amountCents: z.int(), halfPriceItems: z.int() });
export type ExpiringCredit = z.infer<typeof expiringSchema>;

const statementSchema = balanceSchema.extend({
  expiring: z.array(expiringSchema).describe('What she must spend by when, soonest first'),
  parties: z.array(z.object({ id: z.string(), title: z.string() })).describe('Those that she hosts, latest first'),
  lines: z.array(statementLineSchema).describe('Newest first'),
});
export type CreditStatement = z.infer<typeof statementSchema>;

const withinLimit = `Enter ${formatMoney(MAX_ORDER_CENTS)} or less.`;

export const hostCreditInputSchema = z
  .object({
    contactId: idField,
    partyId: idField.nullish(),
    amountCents: z
      .int('Enter an amount, like 12.50.')
      .min(-MAX_ORDER_CENTS, withinLimit)
      .max(MAX_ORDER_CENTS, withinLimit),
    halfPriceItems: wholeNumber(-MAX_HALF_PRICE_ITEMS, MAX_HALF_PRICE_ITEMS).default(0),
    reason: requiredText(200, 'Give a reason.'),
  })
  .refine(({ amountCents, halfPriceItems }) => amountCents !== 0 || halfPriceItems !== 0, {
    path: ['amountCents'],
    error: 'Enter an amount, or a number of half-price items.',
  });
export type HostCreditInput = z.output<typeof hostCreditInputSchema>;

const hostCreditQuery = pageQuery.extend({ partyId: idField.optional(), contactId: idField.optional() });
export type HostCreditQuery = z.output<typeof hostCreditQuery>;

export const creditRoutes = defineRoutes({
  listHostCredits: {
    method: 'GET',
    path: '/host-credits',
    summary:
      'Credit given, taken back or expired, oldest first. A host’s balance is the sum of amountCents − redeemedCents',
    query: hostCreditQuery,
    response: pageOf(hostCreditSchema),
  },
  addHostCredit: {
    method: 'POST',
    path: '/host-credits',
    summary: 'Give credit by hand or, with a negative amount, take it away',
    body: hostCreditInputSchema,
    response: hostCreditSchema,
  },
  listCreditBalances: {
    method: 'GET',
    path: '/host-credits/balances',
    summary: 'The contacts who have credit or half-price items, or are overdrawn, by name',
    query: pageQuery,
    response: pageOf(balanceSchema),
  },
  getCreditTotals: {
    method: 'GET',
    path: '/host-credits/totals',
    summary: 'All the credit outstanding',
    response: z.object({ outstandingCents: z.int(), overdrawnCents: z.int(), halfPriceItems: z.int() }),
  },
  getDefaultCreditRule: {
    method: 'GET',
    path: '/host-credits/default-rule',
    summary: 'The rule that a new party starts with',
    response: creditRuleSchema,
  },
  getCreditStatement: {
    method: 'GET',
    path: '/contacts/:id/credit-statement',
    summary: 'A contact’s whole credit ledger, with what she spent and the running balance',
    response: statementSchema,
  },
});
