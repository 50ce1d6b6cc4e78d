import type { Transaction } from '../../db/books';
import { loadConversationRow } from './conversations';
import { readMessages } from './messages';

declare module '../../app' {
  interface AppEvents {
    /** Its visitor's sockets must close. */
    conversationEnded: [conversationId: string];
  }
}

function end(tx: Transaction, id: string): void {
  tx.afterCommit(() => tx.app.events.emit('conversationEnded', id));
}

/** A blocked visitor can no longer write, and her browser cannot start another conversation. */
export async function setBlocked(tx: Transaction, id: string, blocked: boolean): Promise<void> {
  await tx
    .update('conversations')
    .set({ blocked: Number(blocked) })
    .where('id', '=', id)
    .execute();
  if (!blocked) return;
  await readMessages(tx, id);
  end(tx, id);
}

/** Its orders stay. */
export async function deleteConversation(tx: Transaction, id: string): Promise<void> {
  await loadConversationRow(tx, id);
  await tx.delete('chatMessages').where('conversationId', '=', id).execute();
  await tx.delete('notifications').where('refId', '=', id).execute();
  await tx.delete('conversations').where('id', '=', id).execute();
  end(tx, id);
}
