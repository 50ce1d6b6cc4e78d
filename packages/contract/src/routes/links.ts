import { orderSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { idField, optionalText, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';
import { contactInputSchema } from './contacts';
import { couponCodesField, lineInputSchema, linesOf } from './orders';

export const urlIsPublicField = z
  .boolean()
  .describe('False without PUBLIC_URL: `url` then opens only where this server can be reached at that address');

const linkSchema = z
  .object({
    id: z.string(),
    slug: z.string(),
    url: z.string(),
    urlIsPublic: urlIsPublicField,
    title: z.string().nullable(),
    active: z.boolean(),
    fixed: z.boolean().describe('A customer cannot change its quantities or drop a line'),
    partyId: z.string().nullable(),
    partyCalledOff: z.boolean().describe('It is then closed to visitors, also while it is `active`'),
    cartLines: orderSchema.shape.lines.describe('At today’s prices, less any product that can no longer be sold'),
    couponCodes: z.array(z.string()).describe('Also those that do not apply today'),
    couponProblems: z.array(z.string()).describe('Why any of them does not'),
    totalCents: z.int(),
    clicks: z.int(),
    uniqueClicks: z.int().describe('One per visitor cookie per 24 hours'),
    salesCount: z.int().describe('Paid orders'),
    revenueCents: z.int().describe('The goods on its paid orders, less returns, without tax or shipping'),
    createdAt: z.iso.datetime(),
  })
  .meta({ id: 'Link' });
export type Link = z.infer<typeof linkSchema>;

export const linkInputSchema = z.object({
  title: optionalText(80),
  cartLines: linesOf(lineInputSchema.omit({ halfPriceQty: true })).min(1, 'Add at least one item.'),
  couponCodes: couponCodesField.optional(),
  partyId: idField.nullish(),
  active: z.boolean().optional(),
  fixed: z.boolean().optional(),
});
export type LinkInput = z.output<typeof linkInputSchema>;

/** Who a visitor says that she is, on a public page. */
export const buyerInputSchema = contactInputSchema
  .pick({ email: true, phone: true })
  .extend({ name: z.string('Enter your name.').pipe(contactInputSchema.shape.name) });
export type BuyerInput = z.output<typeof buyerInputSchema>;

export const deliveryAddressField = z
  .string('Enter the delivery address.')
  .pipe(requiredText(500, 'Enter the delivery address.'));

export const linkRoutes = defineRoutes({
  listLinks: {
    method: 'GET',
    path: '/links',
    summary: 'Her cart links with their figures, newest first',
    query: pageQuery,
    response: pageOf(linkSchema),
  },
  createLink: {
    method: 'POST',
    path: '/links',
    summary: 'Make a link to a cart that anyone can buy',
    body: linkInputSchema,
    response: linkSchema,
  },
  getLink: { method: 'GET', path: '/links/:id', summary: 'One link', response: linkSchema },
  updateLink: {
    method: 'PATCH',
    path: '/links/:id',
    summary: 'Change a link, or switch it off or on. Its address stays',
    body: linkInputSchema.partial(),
    response: linkSchema,
  },
  deleteLink: { method: 'DELETE', path: '/links/:id', summary: 'Delete a link. Its orders stay' },
});
