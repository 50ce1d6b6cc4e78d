import { z } from 'zod';
import { flagField } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

const messageKindSchema = z.enum(['invoice', 'invoiceReminder', 'partyReminder', 'partyChanged', 'partyCancelled']);
export type MessageKind = z.infer<typeof messageKindSchema>;

const messageSchema = z
  .object({
    id: z.string(),
    kind: messageKindSchema,
    refId: z.string().describe('The invoice, RSVP or other thing that it is about'),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    subject: z.string(),
    text: z.string(),
    status: z
      .enum(['ready', 'queued', 'mailing', 'mailed', 'sentByHand', 'dismissed'])
      .describe('`ready` waits for her to send it; `queued` and `mailing` are with the server'),
    problem: z.string().nullable().describe('Why the server did not mail it, where it could have'),
    createdAt: z.iso.datetime(),
    openedAt: z.iso.datetime().nullable().describe('When she opened it in her own mail or text app'),
    sentAt: z.iso.datetime().nullable(),
  })
  .meta({ id: 'OutgoingMessage' });
export type OutgoingMessage = z.infer<typeof messageSchema>;

const outboxQuery = pageQuery.extend({
  ready: flagField.optional().describe('True for those that wait for her, false for all the others'),
  refId: z
    .string()
    .regex(/^[\w:-]{1,100}$/, 'That is not an id.')
    .optional(),
});
export type OutboxQuery = z.output<typeof outboxQuery>;

const outcomeSchema = z.object({ status: z.enum(['sentByHand', 'dismissed', 'ready']) });
export type MessageOutcome = z.output<typeof outcomeSchema>['status'];

export const messageRoutes = defineRoutes({
  listOutbox: {
    method: 'GET',
    path: '/outbox',
    summary: 'Her invoices and reminders as messages, newest first. Those that wait read as they would be sent now',
    query: outboxQuery,
    response: pageOf(messageSchema),
  },
  openMessage: {
    method: 'POST',
    path: '/outbox/:id/open',
    summary: 'Write a message afresh for her own mail or text app. For one that has gone out, this makes a new one',
    response: messageSchema,
  },
  markMessage: {
    method: 'PATCH',
    path: '/outbox/:id',
    summary: 'Record that she sent a waiting message herself or will not send it, or undo that',
    body: outcomeSchema,
    response: messageSchema,
  },
});
