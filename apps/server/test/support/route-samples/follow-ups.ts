import type { Shop } from '../shop';
import { byId, inDays, type Samples } from './records';

const body = async (shop: Shop) => ({ contactId: await shop.contact(), dueOn: inDays(3), note: 'Ask about a party' });

export const followUpSamples: Samples = {
  createFollowUp: async (shop) => ({ body: await body(shop) }),
  markFollowUp: async (shop) => ({
    ...byId(await shop.call('createFollowUp', { body: await body(shop) })),
    body: { status: 'done' },
  }),
};
