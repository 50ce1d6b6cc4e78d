import { adjustmentCauseSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { flagField, httpsUrlField, idField, optionalText, requiredText, timeField } from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';
import { creditRoutes, creditRuleInputSchema, creditRuleSchema } from './credits';
import { guestRoutes } from './guests';
import { urlIsPublicField } from './links';

export * from './credits';
export * from './guests';

const MAX_HOSTS = 20;

/** Guests get a message when one of these changes. */
export const ANNOUNCED_FIELDS = ['type', 'startsAt', 'location', 'onlineUrl'] as const;

const partyTypeField = z.enum(['inPerson', 'virtual'], 'Choose in person or virtual.');
const partyStatusField = z.enum(['upcoming', 'active', 'completed', 'cancelled']);

const partySummarySchema = z.object({
  id: z.string(),
  type: partyTypeField,
  title: z.string(),
  startsAt: z.iso.datetime(),
  location: z.string().nullable(),
  onlineUrl: z.string().nullable(),
  status: partyStatusField.describe('A party is active from its start, or from when she starts it'),
  hostIds: z.array(z.string()),
  hostNames: z.array(z.string()),
  creditRule: creditRuleSchema,
  salesCents: z.int().describe('Goods on its fully paid orders, after reductions and returns, without tax or shipping'),
  paidOrders: z.int(),
  rsvpUrl: z.string(),
  urlIsPublic: urlIsPublicField,
  completedAt: z.iso.datetime().nullable(),
  bookedFromId: z.string().nullable(),
  taxRateId: z.string().nullish().describe('One of the `taxRates` in her settings'),
});
export type PartySummary = z.infer<typeof partySummarySchema>;

const hostSchema = z.object({
  contactId: z.string(),
  name: z.string(),
  autoCents: z.int().describe('A forecast until the party is completed, and posted from then on'),
  bookingCents: z.int().describe('Posted for the parties that were booked from this one'),
  manualCents: z.int().describe('Given by hand for this party'),
  halfPriceItems: z.int().describe('For this party, automatic and by hand'),
  balanceCents: z.int().describe('All her credit, from every party'),
  balanceItems: z.int().describe('All her half-price items, likewise'),
  pageUrl: z.string().describe('Her private page, with the party’s sales and what she has to spend'),
});
export type PartyHost = z.infer<typeof hostSchema>;

const owedItemSchema = z
  .object({
    partyId: z.string(),
    orderId: z.string(),
    orderNumber: z.int(),
    lineId: z.string(),
    contactId: z.string().nullable(),
    contactName: z.string().nullable(),
    productId: z.string(),
    name: z.string(),
    qty: z.int(),
    fulfilled: z.boolean().describe('Delivered or returned since the party was completed'),
  })
  .meta({ id: 'OwedItem' });
export type OwedItem = z.infer<typeof owedItemSchema>;

const giveawaySchema = z.object({
  productId: z.string(),
  name: z.string(),
  cause: adjustmentCauseSchema,
  contactId: z.string().nullable(),
  contactName: z.string().nullable(),
  qty: z.int(),
});
export type Giveaway = z.infer<typeof giveawaySchema>;

const bookingSchema = partySummarySchema.pick({
  id: true,
  title: true,
  startsAt: true,
  status: true,
  hostIds: true,
  hostNames: true,
});

export const partySchema = partySummarySchema
  .extend({
    hosts: z.array(hostSchema),
    owedItems: z.array(owedItemSchema),
    giveaways: z.array(giveawaySchema).describe('The stock adjustments that name this party, less what was put back'),
    staysExpired: z
      .array(z.object({ contactId: z.string(), name: z.string(), amountCents: z.int(), halfPriceItems: z.int() }))
      .optional()
      .describe(
        'Of what completing it will post, the booking reward included: what had expired before it was reopened',
      ),
    bookedFromTitle: z.string().nullable(),
    bookings: z.array(bookingSchema).describe('The parties that were booked from this one, soonest first'),
  })
  .meta({ id: 'Party' });
export type Party = z.infer<typeof partySchema>;

export const partyInputSchema = z.object({
  type: partyTypeField,
  title: requiredText(200, 'Give the party a name.'),
  startsAt: timeField,
  location: optionalText(500),
  onlineUrl: httpsUrlField.nullish(),
  hostIds: z
    .array(idField, 'Choose at least one host.')
    .min(1, 'Choose at least one host.')
    .max(MAX_HOSTS, `A party has at most ${MAX_HOSTS} hosts.`)
    .refine((ids) => new Set(ids).size === ids.length, 'The same host is listed twice.')
    .describe('In order: the first gets any cent left over'),
  creditRule: creditRuleInputSchema,
  bookedFromId: idField.nullish().describe('The party at which this one was booked'),
  taxRateId: idField.nullish(),
  saveAsDefault: z.boolean().optional().describe('New parties start with this credit rule'),
});
export type PartyInput = z.output<typeof partyInputSchema>;

const partyQuery = searchQuery.extend({
  status: partyStatusField.optional(),
  open: flagField.optional().describe('Neither completed nor called off'),
  today: flagField.optional().describe('Starting today, and open'),
});
export type PartyQuery = z.output<typeof partyQuery>;

export const partyRoutes = defineRoutes({
  listParties: {
    method: 'GET',
    path: '/parties',
    summary: 'Parties by date: soonest first if only open ones are asked for, and otherwise latest first',
    query: partyQuery,
    response: pageOf(partySummarySchema),
  },
  createParty: {
    method: 'POST',
    path: '/parties',
    summary: 'Plan a party',
    body: partyInputSchema,
    response: partySchema,
  },
  getParty: {
    method: 'GET',
    path: '/parties/:id',
    summary: 'One party, with its sales, its hosts’ credit and what is owed',
    response: partySchema,
  },
  updateParty: {
    method: 'PATCH',
    path: '/parties/:id',
    summary: 'Change a party. Once it is completed, other hosts or another rule correct the credit by new entries',
    body: partyInputSchema.partial(),
    response: partySchema,
  },
  deleteParty: {
    method: 'DELETE',
    path: '/parties/:id',
    summary: 'Call off and remove a party that has no orders or bookings and gave no credit',
  },
  startParty: {
    method: 'POST',
    path: '/parties/:id/start',
    summary: 'Make a party active ahead of its time',
    response: partySchema,
  },
  completeParty: {
    method: 'POST',
    path: '/parties/:id/complete',
    summary: 'Post the hosts’ credit and record what is owed. Doing it again changes nothing',
    response: partySchema,
  },
  cancelParty: {
    method: 'POST',
    path: '/parties/:id/cancel',
    summary: 'Call a party off: its links close, its guests are told and it gives no automatic credit. Its orders stay',
    response: partySchema,
  },
  reopenParty: {
    method: 'POST',
    path: '/parties/:id/reopen',
    summary:
      'Bring back a party that was called off, or reopen a completed one and take back the credit that it posted',
    response: partySchema,
  },
  ...guestRoutes,
  ...creditRoutes,
});
