import { ApiError } from '@direct-sales/api-client';
import { clientEvents } from '@direct-sales/contract';
import type { Acknowledgement, ChatMessage, ClientEventName, Conversation } from '@direct-sales/contract';
import type { EventAnswer, EventPayload, ServerEvents } from '@direct-sales/contract';

type Listener = (payload: unknown) => void;
type Answers = { [Name in ClientEventName]: (payload: EventPayload<Name>) => EventAnswer<Name> };

/** The part of a Socket.IO client's socket that `ChatClient` uses. */
class FakeSocket {
  wanted = false;
  private listeners: [string, Listener][] = [];

  constructor(private readonly chat: FakeChat) {}

  on(name: string, listener: Listener): void {
    this.listeners.push([name, listener]);
  }

  off(name: string, listener: Listener): void {
    this.listeners = this.listeners.filter(([event, each]) => event !== name || each !== listener);
  }

  connect(): void {
    this.wanted = true;
    this.receive(this.chat.reachable ? 'connect' : 'connect_error', new Error('websocket error'));
  }

  disconnect(): void {
    this.wanted = false;
  }

  timeout(): this {
    return this;
  }

  async emitWithAck(name: ClientEventName, payload: unknown): Promise<Acknowledgement<unknown>> {
    return this.chat.take(name, payload);
  }

  receive(name: string, payload?: unknown): void {
    if (!this.wanted) return;
    for (const [event, listener] of this.listeners) if (event === name) listener(payload);
  }
}

/** Chat without a server: an in-memory emitter with the same events, whose `io` stands in for Socket.IO's. */
export class FakeChat {
  reachable = true;
  /** Events arrive and take effect, but their acknowledgements are lost. */
  losingAnswers = false;
  readonly messages: ChatMessage[] = [];
  /** Every event that arrived. */
  readonly received: { name: ClientEventName; payload: unknown }[] = [];

  /** What each event answers, which may throw an ApiError. Pricing is the server's, so a test brings `cart:update`. */
  readonly answers: Answers = {
    join: ({ conversationId, afterSeq }) => ({
      messages: this.messagesOf(conversationId).slice(afterSeq),
      more: false,
      cart: null,
      online: true,
    }),
    message: ({ conversationId, clientId, text }) => this.post(clientId, { conversationId, text }),
    'cart:link': ({ conversationId, clientId }) =>
      this.post(clientId, { conversationId, text: 'Here is your cart.', cartUrl: 'http://server.test/cart' }),
    'cart:update': () => {
      throw new ApiError(500, { code: 'standIn', message: 'No answer is registered for cart:update.' });
    },
    read: ({ conversationId }) => this.setUnread(conversationId, 0),
  };

  private readonly sockets: FakeSocket[] = [];
  private readonly byClientId = new Map<string, ChatMessage>();
  private readonly unread = new Map<string, number>();

  io(): FakeSocket {
    const socket = new FakeSocket(this);
    this.sockets.push(socket);
    return socket;
  }

  emit<Name extends keyof ServerEvents>(name: Name, payload: ServerEvents[Name]): void {
    if (this.reachable) for (const socket of this.sockets) socket.receive(name, payload);
  }

  /** Drops every connection, or lets them all come back. */
  setReachable(reachable: boolean): void {
    this.reachable = reachable;
    for (const socket of this.sockets) socket.receive(reachable ? 'connect' : 'disconnect', 'transport close');
  }

  visitorSays(conversationId: string, text: string): void {
    this.post(`visitor-${this.messages.length}`, { conversationId, text, sender: 'visitor' });
    this.setUnread(conversationId, this.unreadIn(conversationId) + 1);
  }

  unreadIn(conversationId: string): number {
    return this.unread.get(conversationId) ?? 0;
  }

  messagesOf(conversationId: string): ChatMessage[] {
    return this.messages.filter((message) => message.conversationId === conversationId);
  }

  /** Answers one event, holding its payload and its answer to the contract. */
  take(name: ClientEventName, sent: unknown): Acknowledgement<unknown> {
    this.received.push({ name, payload: sent });
    const { data: payload, error } = clientEvents[name].payload.safeParse(sent);
    try {
      if (error) throw new ApiError(422, { code: 'invalid', message: error.issues[0]?.message ?? '' });
      const data = clientEvents[name].answer.parse(this.answers[name](payload as never));
      if (this.losingAnswers) throw new Error('operation has timed out');
      return { ok: true, data };
    } catch (refusal) {
      if (!(refusal instanceof ApiError)) throw refusal;
      return { ok: false, status: refusal.status ?? 503, error: { code: refusal.code, message: refusal.message } };
    }
  }

  private setUnread(conversationId: string, unread: number): { unread: number } {
    this.unread.set(conversationId, unread);
    this.emit('unread', { conversationId, unread });
    return { unread };
  }

  private post(clientId: string, given: Pick<ChatMessage, 'conversationId' | 'text'> & Partial<ChatMessage>) {
    const known = this.byClientId.get(clientId);
    if (known) return known;
    const seq = this.messagesOf(given.conversationId).length + 1;
    const message: ChatMessage = { seq, sender: 'consultant', cartUrl: null, at: new Date().toISOString(), ...given };
    this.byClientId.set(clientId, message);
    this.messages.push(message);
    this.emit('message', message);
    return message;
  }
}

export function sampleConversation(changes: Partial<Conversation> = {}): Conversation {
  return {
    id: 'conversation-1',
    contactId: null,
    contactName: null,
    partyId: null,
    partyTitle: null,
    visitorName: 'Maya',
    lastMessageAt: '2026-03-02T15:00:00.000Z',
    lastText: 'Is the balm in stock?',
    unread: 0,
    cartOrderId: null,
    blocked: false,
    ...changes,
  };
}
