import { byId, paid, type Samples } from './records';

export const contactSamples: Samples = {
  getContact: async (shop) => byId({ id: await shop.contact() }),
  createContact: async () => ({
    body: { name: 'New', email: 'new@example.com', phone: '202 555 0100', address: '1 Test St' },
  }),
  updateContact: async (shop) => ({ ...byId({ id: (await paid(shop)).contactId! }), body: { name: 'Renamed' } }),
  mergeContacts: async (shop) => ({
    ...byId({ id: await shop.contact() }),
    body: { contactId: (await paid(shop)).contactId! },
  }),
  deleteContact: async (shop) => byId({ id: await shop.contact() }),
  deleteContacts: async (shop) => ({ body: { contactIds: [await shop.contact(), await shop.contact()] } }),
};
