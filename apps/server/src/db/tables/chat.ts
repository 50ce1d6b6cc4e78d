import type { ChatMessage } from '@direct-sales/contract';

export interface ConversationRow {
  accountId: string;
  id: string;
  /** In the address of the visitor's page, and her only proof of who she is. */
  secret: string;
  /** What started it, such as a guest's RSVP, so that the same start leads back to it. */
  entryKey: string;
  contactId: string | null;
  partyId: string | null;
  visitorName: string;
  lastSeq: number;
  lastMessageAt: number;
  lastText: string | null;
  unread: number;
  cartOrderId: string | null;
  blocked: number;
}

export interface ChatMessageRow extends Omit<ChatMessage, 'at'> {
  accountId: string;
  clientId: string;
  at: number;
}

export interface ChatTables {
  conversations: ConversationRow;
  chatMessages: ChatMessageRow;
  salesPages: { accountId: string; document: string };
}
