import { byId, paid, type Samples } from './records';

export const contactSamples: Samples = {
  getContact: async (shop) => byId({ id: await shop.contact() }),
  createContact: async () => ({
    body: { name: 'New', email: 'new@example.com', phone: '202 555 0100', address: '1 Test St' },
  }),
  updateContact: async (shop) => ({ ...byId({ id: (await paid(shop)).contactId! }), body: { name: 'Renamed' } }),
};
