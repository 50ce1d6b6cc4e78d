import { beforeEach, expect, test } from 'vitest';
import { contactsOf, importFile } from './support/importing';
import { useServer } from './support/server';
import { openShop, type Shop } from './support/shop';

const server = useServer();
let shop: Shop;

beforeEach(async () => {
  shop = await openShop(server);
});

const tagged = async (tag: string) => (await shop.call('listContacts', { query: { tag } })).items.map((c) => c.name);
const tags = async () => (await contactsOf(shop)).map((contact) => contact.tags);

test('a tag finds its contacts whatever its case, and is no part of another', async () => {
  const ana = await shop.contact('Ana', { tags: ['VIP', 'vip', '50% club'] });
  const bea = await shop.contact('Bea', { tags: ['VIP host', '50 club'] });
  expect([await tagged('vip'), await tagged('50% club')]).toEqual([['Ana'], ['Ana']]);
  expect((await shop.send('createContact', { body: { name: 'Cy', tags: ['a,b'] } })).status).toBe(422);
  await shop.call('mergeContacts', { params: { id: ana }, body: { contactId: bea } });
  expect(await tags()).toEqual([['VIP', '50% club', 'VIP host', '50 club']]);
});

test.each([
  ['her own sheet', 'Name,Phone,Tags\nAna,202 555 0110,"Bride; Book club, bride"'],
  ['Google', 'First Name,Phone 1 - Value,Labels\nAna,202 555 0110,Bride ::: * myContacts ::: Book club'],
  ['a vCard', 'BEGIN:VCARD\nVERSION:3.0\nFN:Ana\nTEL:202 555 0110\nCATEGORIES:Bride,Book club,myContacts\nEND:VCARD'],
])('tags from %s are added to those that she has', async (_, file) => {
  await shop.contact('Ana', { phone: '202 555 0110', tags: ['VIP'] });
  await importFile(shop, 'contacts', file);
  expect(await tags()).toEqual([['VIP', 'Bride', 'Book club']]);
});

test('the export holds them, and a cell that she edits replaces them', async () => {
  await shop.contact('Ana', { tags: ['VIP', 'Bride'] });
  const sheet = await (await shop.send('exportSheet', { params: { name: 'contacts' } })).text();
  expect(sheet).toContain('"VIP, Bride"');
  await importFile(shop, 'contacts', sheet.replace('VIP, Bride', 'Host'));
  expect(await tags()).toEqual([['Host']]);
});
