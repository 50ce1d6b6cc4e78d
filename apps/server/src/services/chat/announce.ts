import type { ServerEvents } from '@direct-sales/contract';
import type { Transaction } from '../../db/books';

type ChatEventName = 'message' | 'unread' | 'cart';
type ChatEvent = { [Name in ChatEventName]: { name: Name; payload: ServerEvents[Name] } }[ChatEventName];

declare module '../../app' {
  interface AppEvents {
    chat: [accountId: string, event: ChatEvent];
  }
}

/** Tells the sockets of a conversation about a change, once it is stored. */
export function announce(tx: Transaction, event: ChatEvent): void {
  tx.afterCommit(() => tx.app.events.emit('chat', tx.account.id, event));
}
