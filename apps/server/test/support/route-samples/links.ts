import type { Shop } from '../shop';
import { byId, lines, party, type Samples } from './records';

const link = async (shop: Shop) => shop.call('createLink', { body: { cartLines: await lines(shop) } });

export const linkSamples: Samples = {
  createLink: async (shop) => ({
    body: { title: 'Offer', cartLines: await lines(shop), partyId: (await party(shop)).id },
  }),
  getLink: async (shop) => byId(await link(shop)),
  updateLink: async (shop) => ({
    ...byId(await link(shop)),
    body: { cartLines: await lines(shop), partyId: (await party(shop)).id },
  }),
  deleteLink: async (shop) => byId(await link(shop)),
};
