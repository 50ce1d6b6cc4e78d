import { randomUUID } from 'node:crypto';
import { clientEvents } from '@direct-sales/contract';
import type { Acknowledgement, ClientEventName, EventAnswer, EventInput, ServerEvents } from '@direct-sales/contract';
import { io, type ManagerOptions, type Socket } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import type { Shop } from './shop';

/** One end of a chat. It keeps all that it hears, and checks every answer against the contract. */
class Line {
  private readonly events: [string, unknown][] = [];

  constructor(readonly socket: Socket) {
    socket.onAny((name: string, payload: unknown) => this.events.push([name, payload]));
  }

  heard<Name extends keyof ServerEvents>(name: Name) {
    return this.events.filter(([event]) => event === name).map(([, payload]) => payload as ServerEvents[Name]);
  }

  get heardAnything() {
    return this.events.length > 0;
  }

  ask(name: string, payload: unknown): Promise<Acknowledgement<unknown>> {
    return this.socket.emitWithAck(name, payload);
  }

  async send<Name extends ClientEventName>(name: Name, payload: EventInput<Name>) {
    const answer = await this.ask(name, payload);
    if (!answer.ok) throw new Error(`${name} answered ${answer.status}: ${answer.error.message}`);
    return clientEvents[name].answer.parse(answer.data) as EventAnswer<Name>;
  }

  say(conversationId: string, text: string, clientId: string = randomUUID()) {
    return this.send('message', { conversationId, clientId, text });
  }
}

/** Rejects with the handshake's error. The socket closes when the test ends. */
export function connect(server: { url: string }, auth: object, options: Partial<ManagerOptions> = {}) {
  const socket = io(server.url, { auth, transports: ['websocket'], reconnection: false, forceNew: true, ...options });
  onTestFinished(() => void socket.close());
  const line = new Line(socket);
  return new Promise<Line>((resolve, reject) => socket.on('connect', () => resolve(line)).on('connect_error', reject));
}

export function eventually(check: () => void) {
  return vi.waitFor(check, { timeout: 20_000, interval: 20 });
}

export function postChatForm(shop: Shop, fields: Record<string, string>) {
  const body = new URLSearchParams({ key: randomUUID(), ...fields });
  return fetch(`${shop.server.url}/s/${shop.user.slug}`, { method: 'POST', body, redirect: 'manual' });
}

/** A conversation that a visitor started on the sales page. */
export async function startChat(shop: Shop, name = 'Maya', text = 'Hello') {
  const path = (await postChatForm(shop, { name, text })).headers.get('location')!;
  const page = await (await fetch(shop.server.url + path)).text();
  return { conversationId: /data-conversation-id="([^"]+)"/.exec(page)![1]!, secret: path.split('/').at(-1)!, page };
}

/** The same, with both ends connected. */
export async function openChat(shop: Shop) {
  const chat = await startChat(shop);
  const consultant = await connect(shop.server, { token: shop.token });
  return { ...chat, consultant, visitor: await connect(shop.server, { visitor: chat.secret }) };
}
