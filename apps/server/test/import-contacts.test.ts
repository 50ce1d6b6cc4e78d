import { expect, test } from 'vitest';
import { contactsOf, importFile } from './support/importing';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();
const card = (version: string, ...lines: string[]) =>
  ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');

test.each([
  [
    'her own sheet',
    'Customers\n\nCustomer;E-Mail;Home phone;Cell #\nZoë Park;ZOE@example.com;312-555-0100;312-555-0142\n-----',
  ],
  [
    'Google',
    'First Name,Middle Name,Last Name,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value,Phone 2 - Label,Phone 2 - Value\n' +
      'Zoë,,Park,* Home,zoe@example.com ::: z@example.com,Work Fax,312-555-0199,Mobile,312-555-0142 ::: 312-555-0143',
  ],
  [
    'Outlook',
    'Title,First Name,Last Name,Business Fax,Home Phone,Mobile Phone,E-mail Address,E-mail Display Name\n' +
      'Ms,Zoë,Park,312-555-0199,312-555-0100,312-555-0142,zoe@example.com,Zoë',
  ],
  [
    'vCard 2.1',
    card(
      '2.1',
      'N;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:Park;Zo=',
      '=EB;;;',
      'TEL;FAX:312-555-0199',
      'TEL;CELL:312-555-0142',
      'EMAIL;INTERNET:zoe@example.com',
      'PHOTO;ENCODING=BASE64:AAAA',
      ' AA==',
      '',
    ),
  ],
  [
    'vCard 3.0',
    card(
      '3.0',
      'FN:Zoë',
      '  Park',
      'item1.EMAIL;type=pref:zoe@example.com',
      'TEL;type=HOME:312-555-0100',
      'TEL;type=CELL:312-555-0142',
    ).replaceAll('\r', ''),
  ],
  [
    'vCard 4.0',
    card('4.0', 'FN:Zoë Park', 'EMAIL:zoe@example.com', 'TEL;VALUE=uri;TYPE="voice,cell":tel:312-555-0142'),
  ],
])('%s gives one contact, however often it is imported', async (_, file) => {
  const shop = await openShop(server);
  expect(await importFile(shop, 'contacts', file)).toMatchObject({ created: 1, problems: [] });
  expect(await importFile(shop, 'contacts', file)).toMatchObject({ created: 0, updated: 0 });
  expect(await contactsOf(shop)).toMatchObject([{ name: 'Zoë Park', email: 'zoe@example.com', phone: '312-555-0142' }]);
});

test('R5: contacts match by e-mail, or by name and phone, in her books and within the file', async () => {
  const shop = await openShop(server);
  const contactId = await shop.contact('Maya', { email: 'maya@example.com', note: 'Likes fig', status: 'host' });
  await shop.contact('Jo Reed', { phone: '(312) 555-0101' });
  const order = await shop.order([], { contactId });
  const file = [
    'Name,Email,Phone,Notes',
    'Maya Chen,MAYA@example.com,312-555-0102,Met in May',
    'Jo Reed,,+1 312 555 0101,',
    'Ana Diaz,,312.555.0103,',
    'ana diaz,ana@example.com,3125550103,',
    'Lee,not yet,,',
  ].join('\n');
  const { rows } = await importFile(shop, 'contacts', file);
  expect(rows.map(({ action }) => action)).toEqual(['update', 'unchanged', 'create', 'skip', 'create']);
  expect(rows[4]?.warning).toContain('“not yet” is not an e-mail address');
  expect(await importFile(shop, 'contacts', file)).toMatchObject({ created: 0, updated: 0 });
  expect(await contactsOf(shop)).toMatchObject([
    { name: 'Ana Diaz', email: 'ana@example.com' },
    { name: 'Jo Reed', phone: '(312) 555-0101' },
    { name: 'Lee', email: null },
    { name: 'Maya Chen', status: 'host', note: 'Likes fig\nMet in May' },
  ]);
  expect((await shop.reload(order)).contactName).toBe('Maya Chen');
});

test('a card that is cut short is named', async () => {
  const body = Buffer.from(`${card('3.0', 'FN:A')}BEGIN:VCARD\r\nVERSION:3.0\r\nFN:B`);
  expect((await (await openShop(server)).refused('previewContacts', { body })).message).toContain('Card 2');
});
