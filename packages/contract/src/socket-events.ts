import { orderSchema } from '@direct-sales/domain';
import { z } from 'zod';
import type { ErrorBody } from './error';
import { idField, wholeNumber } from './fields';
import { chatMessageSchema, messageTextField, type ChatMessage } from './routes/chat';
import type { Notification } from './routes/notifications';
import { orderInputSchema } from './routes/orders';

/** The `auth` of the Socket.IO handshake: her session token, or the secret in the address of a visitor's chat page. */
export const handshakeSchema = z.union([z.object({ token: z.string().max(200) }), z.object({ visitor: idField })]);
export type Handshake = z.infer<typeof handshakeSchema>;

/** A cart as its visitor sees it: ready to show, and with nothing of the contact, the costs or the notes. */
const visitorCartSchema = z.object({
  orderNumber: z.int(),
  revision: z.int(),
  state: z.string(),
  rows: z.array(z.object({ label: z.string(), amount: z.string() })),
  total: z.string(),
});
export type VisitorCart = z.infer<typeof visitorCartSchema>;

const about = z.object({ conversationId: idField });
const seqField = wholeNumber(0, 1_000_000_000);
const clientIdField = idField.describe('Made up by the sender. Sent again, it gives the first message back');

interface ClientEvent {
  summary: string;
  /** A visitor may send it too, about her own conversation. */
  forVisitors: boolean;
  payload: z.ZodType;
  answer: z.ZodType;
}

/** Every event that a client can send. Each is acknowledged with an `Acknowledgement`, once it is stored. */
export const clientEvents = {
  join: {
    summary: 'Catch up on a conversation: the messages after `afterSeq`, oldest first, its cart and the presence',
    forVisitors: true,
    payload: about.extend({ afterSeq: seqField.default(0) }),
    answer: z.object({
      messages: z.array(chatMessageSchema),
      more: z.boolean(),
      cart: visitorCartSchema.nullable(),
      online: z.boolean(),
    }),
  },
  message: {
    summary: 'Send a message',
    forVisitors: true,
    payload: about.extend({ clientId: clientIdField, text: messageTextField }),
    answer: chatMessageSchema,
  },
  'cart:update': {
    summary: 'Change the conversation’s cart, or start one with `orderId: null`',
    forVisitors: false,
    payload: orderInputSchema
      .omit({ contactId: true, newContact: true, partyId: true })
      .extend({ ...about.shape, orderId: idField.nullable(), revision: z.int().optional() }),
    answer: orderSchema,
  },
  'cart:link': {
    summary: 'Send the visitor the link to her cart',
    forVisitors: false,
    payload: about.extend({ clientId: clientIdField }),
    answer: chatMessageSchema,
  },
  read: {
    summary: 'Mark the messages up to `seq` as read, or all of them',
    forVisitors: false,
    payload: about.extend({ seq: seqField.optional() }),
    answer: z.object({ unread: z.int() }),
  },
} as const satisfies Record<string, ClientEvent>;

export type ClientEventName = keyof typeof clientEvents;
export type EventInput<Name extends ClientEventName> = z.input<(typeof clientEvents)[Name]['payload']>;
export type EventPayload<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['payload']>;
export type EventAnswer<Name extends ClientEventName> = z.output<(typeof clientEvents)[Name]['answer']>;

/** A refusal carries the status and the body that it would have over HTTP. */
export type Acknowledgement<Answer> = { ok: true; data: Answer } | { ok: false; status: number; error: ErrorBody };

/** What the server sends, by event. Whatever is sent while a client is away is lost, so it reads again on connecting. */
export interface ServerEvents {
  /** To her and to the conversation's visitor. */
  message: ChatMessage;
  /** To her. */
  unread: { conversationId: string; unread: number };
  /** To visitors, when a block of her chat hours begins or ends. */
  presence: { online: boolean };
  /** To her and to the conversation's visitor, however the cart was changed. */
  cart: { conversationId: string; cart: VisitorCart };
  /** To her. */
  notification: Notification;
}

export type ServerListeners = { [Name in keyof ServerEvents]: (payload: ServerEvents[Name]) => void };
