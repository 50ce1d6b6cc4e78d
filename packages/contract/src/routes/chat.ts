import { productSchema } from '@direct-sales/domain';
import { z } from 'zod';
import { flagField, httpsUrlField, idField, requiredText } from '../fields';
import { pageOf, pageQuery } from '../paging';
import { defineRoutes } from '../route';

export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_VIDEO_BYTES = 50 * 2 ** 20;
export const MAX_SOCIAL_LINKS = 10;
export const MAX_FEATURED_PRODUCTS = 50;

export const messageTextField = requiredText(MAX_MESSAGE_LENGTH, 'Type a message.');

/** The sales page's form. `key` comes with the blank form, so that sending it twice starts one conversation. */
export const chatRequestSchema = z.object({
  key: idField,
  name: z.string('Enter your name.').pipe(requiredText(80, 'Enter your name.')),
  text: z.string('Type a message.').pipe(messageTextField),
});
export type ChatRequest = z.output<typeof chatRequestSchema>;

export const conversationSchema = z
  .object({
    id: z.string(),
    contactId: z.string().nullable(),
    contactName: z.string().nullable(),
    partyId: z.string().nullable(),
    partyTitle: z.string().nullable(),
    visitorName: z.string(),
    lastMessageAt: z.iso.datetime().describe('When it started, until it has a message'),
    lastText: z.string().nullable().describe('How its last message begins'),
    unread: z.int(),
    cartOrderId: z.string().nullable(),
    blocked: z.boolean().describe('Its visitor can no longer write'),
  })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversationSchema>;

export const chatMessageSchema = z
  .object({
    conversationId: z.string(),
    seq: z.int().describe('Counts from 1 within the conversation, with no gaps'),
    sender: z.enum(['consultant', 'visitor']),
    text: z.string(),
    cartUrl: z.string().nullable().describe('Set by the server alone, on a cart link'),
    at: z.iso.datetime(),
  })
  .meta({ id: 'ChatMessage' });
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const SOCIAL_LABELS = {
  facebook: 'Facebook',
  instagram: 'Instagram',
  tiktok: 'TikTok',
  youtube: 'YouTube',
  pinterest: 'Pinterest',
  website: 'Website',
};
export type SocialKind = keyof typeof SOCIAL_LABELS;

export const salesPageInputSchema = z.object({
  videoUrl: httpsUrlField.nullable().optional().describe('Left out, the video stays as it is'),
  socialLinks: z
    .array(z.object({ kind: z.enum(Object.keys(SOCIAL_LABELS) as SocialKind[]), url: httpsUrlField }))
    .max(MAX_SOCIAL_LINKS, `Use at most ${MAX_SOCIAL_LINKS} links.`),
  featuredProductIds: z.array(idField).max(MAX_FEATURED_PRODUCTS, `Feature at most ${MAX_FEATURED_PRODUCTS} products.`),
  showParties: z.boolean(),
});
export type SalesPageInput = z.output<typeof salesPageInputSchema>;

const salesPageSchema = salesPageInputSchema
  .extend({
    userId: z.string(),
    url: z.string(),
    urlIsPublic: z.boolean(),
    videoUrl: z.string().nullable().describe('An https address, or that of an upload, relative to the server'),
    featuredProducts: z.array(productSchema),
  })
  .meta({ id: 'SalesPage' });
export type SalesPage = z.infer<typeof salesPageSchema>;

const conversationQuery = pageQuery.extend({ partyId: idField.optional(), unread: flagField.optional() });
export type ConversationQuery = z.output<typeof conversationQuery>;

const conversationChangeSchema = z.object({ contactId: idField.nullable(), blocked: z.boolean() }).partial();
export type ConversationChange = z.output<typeof conversationChangeSchema>;

export const chatRoutes = defineRoutes({
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'Conversations from her parties and her sales page, latest message first',
    query: conversationQuery,
    response: pageOf(conversationSchema),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One conversation',
    response: conversationSchema,
  },
  updateConversation: {
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Block the visitor, or say which contact she is. A cart that can still change follows',
    body: conversationChangeSchema,
    response: conversationSchema,
  },
  deleteConversation: {
    method: 'DELETE',
    path: '/conversations/:id',
    summary: 'Delete a conversation with its messages. Its orders stay',
  },
  listChatMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A conversation’s messages, newest first. They are sent over Socket.IO',
    query: pageQuery,
    response: pageOf(chatMessageSchema),
  },
  getSalesPage: { method: 'GET', path: '/sales-page', summary: 'Her sales page', response: salesPageSchema },
  updateSalesPage: {
    freesRoom: true,
    method: 'PATCH',
    path: '/sales-page',
    summary: 'Change her sales page',
    body: salesPageInputSchema.partial(),
    response: salesPageSchema,
  },
  uploadWelcomeVideo: {
    method: 'POST',
    path: '/sales-page/video',
    summary: 'Make an MP4, QuickTime or WebM file the welcome video',
    uploadBytes: MAX_VIDEO_BYTES,
    response: salesPageSchema,
  },
});
