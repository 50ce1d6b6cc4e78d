import { randomUUID } from 'node:crypto';
import type { Shop } from '../shop';
import { byId, stocked, type Samples } from './records';

/** Starts a chat from the sales page, and gives the conversation and the address of the visitor's page. */
export async function visitorChat(shop: Shop) {
  const started = await shop.postForm((await shop.call('getSalesPage')).url, {
    key: randomUUID(),
    name: 'Visitor',
    text: 'Hello',
  });
  return { id: (await shop.call('listConversations', { query: { limit: 1 } })).items[0]!.id, url: started.url };
}

const MP4 = Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42\0\0\0\0mp42isom', 'latin1'), Buffer.alloc(1 << 18)]);

export const chatSamples: Samples = {
  getConversation: async (shop) => byId(await visitorChat(shop)),
  updateConversation: async (shop) => ({ ...byId(await visitorChat(shop)), body: { contactId: await shop.contact() } }),
  deleteConversation: async (shop) => byId(await visitorChat(shop)),
  listChatMessages: async (shop) => byId(await visitorChat(shop)),
  updateSalesPage: async (shop) => ({
    body: { featuredProductIds: [await stocked(shop)], socialLinks: [{ kind: 'website', url: 'https://example.com' }] },
  }),
  uploadWelcomeVideo: async () => ({ body: MP4 }),
};
