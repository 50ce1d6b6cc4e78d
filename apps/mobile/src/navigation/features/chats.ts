import { ChatsScreen } from '../../screens/Chats/ChatsScreen';
import { ConversationScreen } from '../../screens/Chats/ConversationScreen';
import { NotificationsScreen } from '../../screens/Chats/NotificationsScreen';
import { SalesPageScreen } from '../../screens/Chats/SalesPageScreen';
import type { ScreenTable } from '../screen-table';

export type ChatsParams = {
  Chats: { filter?: 'unread' } | undefined;
  Conversation: { conversationId: string };
  SalesPage: undefined;
  Notifications: undefined;
};

export const chatsScreens: ScreenTable<ChatsParams> = {
  Chats: { component: ChatsScreen, path: 'chats' },
  Conversation: { component: ConversationScreen, path: 'chats/:conversationId' },
  SalesPage: { component: SalesPageScreen, path: 'sales-page' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
