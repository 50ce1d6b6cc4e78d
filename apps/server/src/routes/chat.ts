import type { chatRoutes } from '@direct-sales/contract';
import { updateConversation } from '../services/chat/cart';
import { listConversations, loadConversation } from '../services/chat/conversations';
import { listMessages } from '../services/chat/messages';
import { deleteConversation } from '../services/chat/moderation';
import { loadSalesPage, setWelcomeVideo, updateSalesPage } from '../services/chat/sales-page';
import type { Handlers } from './handler';

export const chatHandlers: Handlers<typeof chatRoutes> = {
  listConversations: ({ books, query }) => listConversations(books, query),
  getConversation: ({ books, params }) => loadConversation(books, params.id),
  updateConversation: ({ params, body, commit }) => commit((tx) => updateConversation(tx, params.id, body)),
  deleteConversation: ({ params, commit }) => commit((tx) => deleteConversation(tx, params.id)),
  listChatMessages: ({ books, params, query }) => listMessages(books, params.id, query),
  getSalesPage: ({ books }) => loadSalesPage(books),
  updateSalesPage: ({ body, commit }) => commit((tx) => updateSalesPage(tx, body)),
  uploadWelcomeVideo: ({ body, commit }) => commit((tx) => setWelcomeVideo(tx, body)),
};
