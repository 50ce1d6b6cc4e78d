import { z } from 'zod';
import { emailField, optionalText, phoneField, requiredText } from '../fields';
import { pageOf, searchQuery } from '../paging';
import { defineRoutes } from '../route';

export const contactStatusSchema = z.enum(['lead', 'customer', 'host', 'inactive']);
export type ContactStatus = z.infer<typeof contactStatusSchema>;

const contactSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    address: z.string().nullable(),
    note: z.string().nullable(),
    status: contactStatusSchema,
    creditBalanceCents: z.int().describe('Negative when overdrawn'),
    halfPriceItems: z.int(),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Contact' });
export type Contact = z.infer<typeof contactSchema>;

export const contactInputSchema = z.object({
  name: requiredText(200, 'Enter a name.'),
  email: emailField.nullish(),
  phone: phoneField.nullish(),
  address: optionalText(500),
  note: optionalText(2000),
  status: contactStatusSchema.optional(),
});
export type ContactInput = z.output<typeof contactInputSchema>;

const contactQuery = searchQuery.extend({ status: contactStatusSchema.optional() });
export type ContactQuery = z.output<typeof contactQuery>;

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
});
