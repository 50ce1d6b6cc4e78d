import { distinctTags, MAX_OTHER_DETAILS, MAX_TAG_LENGTH, MAX_TAGS } from '@direct-sales/domain';
import { z } from 'zod';
import { emailField, idField, optionalText, phoneField, requiredText } from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_CONTACTS_AT_ONCE = 1000;
const MAX_LOOKALIKES = 100;

export const contactStatusSchema = z.enum(['lead', 'customer', 'host', 'inactive']);
export type ContactStatus = z.infer<typeof contactStatusSchema>;

export const contactSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    otherEmails: z.array(z.string()).describe('She is known by these too, but messages go to `email`'),
    otherPhones: z.array(z.string()),
    address: z.string().nullable(),
    birthday: z.string().nullable().describe('`YYYY-MM-DD`, or `MM-DD` where the year is not known'),
    tags: z.array(z.string()),
    note: z.string().nullable(),
    status: contactStatusSchema,
    taxRateId: z.string().nullish().describe('One of the `taxRates` in her settings'),
    differentFrom: z.array(z.string()).describe('Contacts whom she is said not to be, however alike they look'),
    creditBalanceCents: z.int().describe('Negative when overdrawn'),
    halfPriceItems: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;

export const birthdayField = z
  .string('Enter a birthday, like 3/14.')
  .refine(
    (day) => z.iso.date().safeParse(day.length > 5 ? day : `2000-${day}`).success,
    'Enter a birthday, like 3/14.',
  );

const tagField = requiredText(MAX_TAG_LENGTH, 'Enter a tag.').regex(
  /^[^,;\n]*$/,
  'A tag cannot hold a comma or semicolon.',
);
/** A fault is reported on the whole list, which a form shows as one field. */
const tagsField = z
  .array(z.string().trim())
  .max(MAX_TAGS, { error: `Keep this to ${MAX_TAGS} tags.`, abort: true })
  .refine(
    (tags) => tags.every((tag) => tagField.safeParse(tag).success),
    `Keep each tag to ${MAX_TAG_LENGTH} characters, with no comma or semicolon.`,
  )
  .overwrite(distinctTags);

const tooMany = `Keep this to ${MAX_OTHER_DETAILS}.`;

export const contactIdsField = z
  .array(idField, 'Choose some contacts.')
  .min(1, 'Choose some contacts.')
  .max(MAX_CONTACTS_AT_ONCE, `Choose at most ${MAX_CONTACTS_AT_ONCE} at a time.`);

export const contactInputSchema = z.object({
  name: requiredText(200, 'Enter a name.'),
  email: emailField.nullish(),
  phone: phoneField.nullish(),
  otherEmails: z.array(emailField).max(MAX_OTHER_DETAILS, tooMany).optional(),
  otherPhones: z.array(phoneField).max(MAX_OTHER_DETAILS, tooMany).optional(),
  address: optionalText(500),
  birthday: birthdayField.nullish(),
  tags: tagsField.optional(),
  note: optionalText(MAX_NOTE_LENGTH),
  status: contactStatusSchema.optional(),
  taxRateId: idField.nullish(),
  differentFrom: z.array(idField).max(MAX_LOOKALIKES, `Keep this to ${MAX_LOOKALIKES}.`).optional(),
});
export type ContactInput = z.output<typeof contactInputSchema>;

export const newContactSchema = contactInputSchema
  .extend({
    id: z
      .string()
      .regex(/^[\da-f-]{32,36}$/, 'Use a UUID.')
      .optional()
      .describe('A UUID of your own for her, so that several requests add her once'),
  })
  .describe('In place of `contactId`: found among her contacts, or added');
export type NewContact = z.output<typeof newContactSchema>;

const contactQuery = searchQuery.extend({ status: contactStatusSchema.optional(), tag: tagField.optional() });
export type ContactQuery = z.output<typeof contactQuery>;

const deletionsSchema = z.object({
  deleted: z.int(),
  kept: z.array(z.object({ id: z.string(), reason: z.string() })).describe('Those who cannot be deleted yet'),
});
export type Deletions = z.infer<typeof deletionsSchema>;

export const contactRoutes = defineRoutes({
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'Her contacts by name',
    query: contactQuery,
    response: pageOf(contactSchema),
  },
  getContact: { method: 'GET', path: '/contacts/:id', summary: 'One contact', response: contactSchema },
  createContact: {
    method: 'POST',
    path: '/contacts',
    summary: 'Add a contact',
    body: contactInputSchema,
    response: contactSchema,
  },
  updateContact: {
    method: 'PATCH',
    path: '/contacts/:id',
    summary: 'Change a contact',
    body: contactInputSchema.partial(),
    response: contactSchema,
  },
  mergeContacts: {
    method: 'POST',
    path: '/contacts/:id/merge',
    summary: 'Move another contact’s details, orders, credit, cards, parties and chats to this one',
    body: z.object({ contactId: idField.describe('The one that goes') }),
    response: contactSchema,
  },
  deleteContact: {
    method: 'DELETE',
    path: '/contacts/:id',
    summary: 'Delete a contact who has no open order, credit or party to host. Past orders keep her name alone',
  },
  deleteContacts: {
    method: 'POST',
    path: '/contacts/deletions',
    summary: 'Delete several contacts, leaving those who cannot be deleted',
    body: z.object({ contactIds: contactIdsField }),
    response: deletionsSchema,
  },
});
