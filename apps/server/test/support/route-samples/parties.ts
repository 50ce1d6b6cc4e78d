import { partyBody } from '../parties';
import type { Shop } from '../shop';
import { byId, lines, party, unique, type Samples } from './records';

async function partyWithGuest(shop: Shop) {
  const [{ id }, contactId] = [await party(shop), await shop.contact('Guest', { email: `${unique()}@example.com` })];
  await shop.call('addGuest', { params: { id }, body: { contactId } });
  await shop.sell(await lines(shop), { partyId: id, contactId });
  return { id, contactId };
}

export const partySamples: Samples = {
  createParty: async (shop) => ({ body: partyBody([await shop.contact()], { bookedFromId: (await party(shop)).id }) }),
  getParty: async (shop) => byId(await partyWithGuest(shop)),
  updateParty: async (shop) => ({
    ...byId(await party(shop)),
    body: { hostIds: [await shop.contact()], title: 'Moved' },
  }),
  deleteParty: async (shop) => byId(await party(shop)),
  startParty: async (shop) => byId(await party(shop)),
  completeParty: async (shop) => byId(await partyWithGuest(shop)),
  cancelParty: async (shop) => byId(await partyWithGuest(shop)),
  reopenParty: async (shop) => byId(await shop.call('completeParty', byId(await partyWithGuest(shop)))),
  addGuests: async (shop) => ({ ...byId(await party(shop)), body: { contactIds: [await shop.contact()] } }),
  getGuestList: async (shop) => byId(await partyWithGuest(shop)),
  addGuest: async (shop) => ({ ...byId(await party(shop)), body: { contactId: await shop.contact() } }),
  removeGuest: async (shop) => ({ params: await partyWithGuest(shop) }),
  async remindGuests(shop) {
    const { id, contactId } = await partyWithGuest(shop);
    return { params: { id }, body: { contactId } };
  },
  addHostCredit: async (shop) => ({
    body: { contactId: await shop.contact(), partyId: (await party(shop)).id, amountCents: 500, reason: 'Thanks' },
  }),
  async getCreditStatement(shop) {
    const { contactId } = await shop.call('addHostCredit', {
      body: { contactId: await shop.contact(), amountCents: 500, reason: 'Thanks' },
    });
    return byId({ id: contactId });
  },
};
