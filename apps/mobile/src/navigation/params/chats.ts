export type ChatsParams = {
  Chats: { filter?: 'unread' } | undefined;
  Conversation: { conversationId: string };
  SalesPage: undefined;
  Notifications: undefined;
};
