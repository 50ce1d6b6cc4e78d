import { ChatsScreen } from '../../screens/Chats/ChatsScreen';
import { ConversationScreen } from '../../screens/Chats/ConversationScreen';
import { NotificationsScreen } from '../../screens/Chats/NotificationsScreen';
import { SalesPageScreen } from '../../screens/Chats/SalesPageScreen';
import type { ChatsParams } from '../params/chats';
import type { ScreenTable } from '../screen-table';

export const chatsScreens: ScreenTable<ChatsParams> = {
  Chats: { component: ChatsScreen, path: 'chats' },
  Conversation: { component: ConversationScreen, path: 'chats/:conversationId' },
  SalesPage: { component: SalesPageScreen, path: 'sales-page' },
  Notifications: { component: NotificationsScreen, path: 'notifications' },
};
