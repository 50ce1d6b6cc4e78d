import { followUpKindSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { dateField, idField, optionalText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

const statusSchema = z.enum(['open', 'done', 'skipped']);

const followUpSchema = z
  .object({
    id: z.string(),
    contactId: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    kind: followUpKindSchema,
    status: statusSchema,
    about: z.string().describe('The day of the delivery or birthday, the date that she set, or when she was asked'),
    dueOn: z.string().nullable().describe('Null while it waits for stock'),
    putOffTo: z.string().nullable(),
    productId: z.string().nullable(),
    productName: z.string().nullable(),
    note: z.string().nullable(),
    closedAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'FollowUp' });
export type FollowUp = z.infer<typeof followUpSchema>;

const followUpQuery = pageQuery.extend({
  view: z
    .enum(['due', 'later', 'open', 'closed'])
    .default('due')
    .describe('`later` has those that come by themselves up to two weeks ahead. `open` is `due` and `later`'),
  contactId: idField.optional(),
});
export type FollowUpQuery = z.output<typeof followUpQuery>;

const followUpInput = z
  .object({
    contactId: idField,
    dueOn: dateField.nullish(),
    productId: idField.nullish().describe('In place of a date: it is due while this is in stock'),
    note: optionalText(500),
  })
  .refine(({ dueOn, productId }) => !dueOn !== !productId, { path: ['dueOn'], error: 'Choose a date or a product.' });
export type FollowUpInput = z.output<typeof followUpInput>;

const outcomeSchema = z.object({
  status: statusSchema,
  putOffTo: dateField.nullish().describe('Null takes a putting-off back'),
});
export type FollowUpOutcome = z.output<typeof outcomeSchema>;

const reminderSchema = z.object({
  id: z.string().describe('It stays the same while the reminder is for the same thing'),
  at: z.iso.datetime(),
  kind: z.enum(['followUpsDue', 'partySoon', 'invoiceDue']),
  refId: z.string().describe('The party, the invoice, or the day'),
  text: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const followUpRoutes = defineRoutes({
  listFollowUps: {
    method: 'GET',
    path: '/follow-ups',
    summary: 'Whom she should get in touch with. Today’s come before those that are left from earlier',
    query: followUpQuery,
    response: pageOf(followUpSchema),
  },
  createFollowUp: {
    method: 'POST',
    path: '/follow-ups',
    summary: 'Follow a contact up on a date, or when a product is back in stock',
    body: followUpInput,
    response: followUpSchema,
  },
  markFollowUp: {
    method: 'POST',
    path: '/follow-ups/:id/outcome',
    summary: 'Mark a follow-up as done or skipped, put it off, or take that back',
    body: outcomeSchema,
  },
  listReminders: {
    method: 'GET',
    path: '/reminders',
    summary: 'The next 60 local notifications for her phone to schedule, soonest first',
    response: z.object({ items: z.array(reminderSchema) }),
  },
});
