import { orderStatusSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { emailField, idField, phoneField, requiredText } from '../fields';
import { defineRoutes } from '../route';
import { contactIdsField, newContactSchema } from './contacts';

export const rsvpResponseField = z.enum(['yes', 'no', 'maybe'], 'Choose yes, maybe or no.');
export type RsvpResponse = z.infer<typeof rsvpResponseField>;

const rsvpSchema = z
  .object({
    id: z.string(),
    partyId: z.string(),
    contactId: z.string(),
    name: z.string().describe('As on her contact today, like the e-mail address and phone'),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    response: rsvpResponseField,
    remindedAt: z.iso.datetime().nullable().describe('When her last reminder went into the outbox'),
  })
  .meta({ id: 'Rsvp' });
export type Rsvp = z.infer<typeof rsvpSchema>;

/** What the public form takes. */
export const rsvpFormSchema = z
  .object({
    name: z.string('Enter your name.').pipe(requiredText(100, 'Enter your name.')),
    email: emailField.optional(),
    phone: phoneField.optional(),
    response: rsvpResponseField,
    key: idField.optional(),
  })
  .refine(({ email, phone }) => email ?? phone, {
    path: ['email'],
    error: 'Enter an e-mail address or a phone number.',
  });
export type RsvpForm = z.output<typeof rsvpFormSchema>;

const guestInputSchema = z
  .object({
    contactId: idField.optional(),
    newContact: newContactSchema.optional(),
    response: rsvpResponseField.default('yes'),
  })
  .refine(({ contactId, newContact }) => contactId ?? newContact, { path: ['contactId'], error: 'Choose a guest.' });
export type GuestInput = z.output<typeof guestInputSchema>;

const cartSchema = z.object({
  id: z.string(),
  number: z.int(),
  status: orderStatusSchema,
  contactId: z.string().nullable(),
  contactName: z.string().nullable(),
  frozen: z.boolean(),
  invoiceId: z.string().nullable(),
  units: z.int(),
  totalCents: z.int(),
  balanceCents: z.int(),
  refundedCents: z.int(),
  refundDueCents: z.int().describe('The part of `refundedCents` that she has yet to hand back'),
  keptCents: z.int().describe('What was paid and not refunded'),
  writtenOffCents: z.int(),
  isRequest: z.boolean().describe('A visitor’s order that is neither paid nor accepted'),
  isReward: z.boolean().describe('A host spent her rewards on it, so it is not among the party’s sales'),
});
export type PartyCart = z.infer<typeof cartSchema>;

const guestListSchema = z.object({
  rsvps: z.array(rsvpSchema).describe('One per guest, with her latest answer, in the order that they were added'),
  carts: z
    .array(cartSchema)
    .describe('The party’s orders that are not cancelled or still have a refund due, oldest first'),
});
export type GuestList = z.infer<typeof guestListSchema>;

export const guestRoutes = defineRoutes({
  getGuestList: {
    method: 'GET',
    path: '/parties/:id/guests',
    summary: 'A party’s RSVPs and its guests’ carts',
    response: guestListSchema,
  },
  addGuest: {
    method: 'POST',
    path: '/parties/:id/rsvps',
    summary: 'Put a contact on the guest list or, if she is on it, set her answer',
    body: guestInputSchema,
    response: rsvpSchema,
  },
  addGuests: {
    method: 'POST',
    path: '/parties/:id/guests',
    summary: 'Put several contacts on the guest list. Those who are on it keep their answers',
    body: z.object({ contactIds: contactIdsField, response: rsvpResponseField.default('yes') }),
    response: z.object({ added: z.int() }),
  },
  removeGuest: {
    method: 'DELETE',
    path: '/parties/:id/guests/:contactId',
    summary: 'Take a guest off the list. Her contact and her orders stay',
  },
  remindGuests: {
    method: 'POST',
    path: '/parties/:id/reminders',
    summary: 'Remind the guests who said yes or maybe, or one of them, unless that was done within the hour',
    body: z.object({ contactId: idField.optional() }),
    response: z.object({
      queued: z.int().describe('To be mailed by the server'),
      ready: z.int().describe('Waiting for her to send'),
    }),
  },
});
