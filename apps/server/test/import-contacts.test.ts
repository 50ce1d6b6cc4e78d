import { describe, expect, test } from 'vitest';
import { contactsOf, importFile, preview } from './support/importing';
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

test('C1: rows match her contacts and each other, and replace nothing', async () => {
  const shop = await openShop(server);
  await shop.contact('Maya Chen', { email: 'maya@example.com', note: 'Likes fig', status: 'host' });
  await shop.contact('Jo Reed', { phone: '(312) 555-0101' });
  const mary = await shop.contact('Mary Smith', { email: 'smiths@example.com', phone: '312-555-0111' });
  const before = await shop.call('getContact', { params: { id: mary } });
  const file = [
    'Name,Email,Phone,Notes',
    '"Chen, Maya",m@example.com; MAYA@example.com,312-555-0102,Met in May',
    'Jo Reed,,+1 312 555 0101,',
    '"Diaz, Ana",,312.555.0103,',
    'ana diaz,ana@example.com,3125550103,',
    'Lee,not yet,,',
    'Bob Smith,smiths@example.com,312-555-0112,',
  ].join('\n');
  const { rows } = await importFile(shop, 'contacts', file);
  expect(rows.map(({ action, match }) => [action, match?.name])).toEqual([
    ['update', 'Maya Chen'],
    ['unchanged', 'Jo Reed'],
    ['create', undefined],
    ['skip', 'Ana Diaz'],
    ['create', undefined],
    ['create', undefined],
  ]);
  expect(rows[4]?.warning).toContain('“not yet” is not an e-mail address');
  expect(await importFile(shop, 'contacts', file)).toMatchObject({ created: 0, updated: 0 });
  expect(await contactsOf(shop)).toMatchObject([
    { name: 'Ana Diaz', email: 'ana@example.com' },
    { name: 'Bob Smith', email: 'smiths@example.com' },
    { name: 'Jo Reed', phone: '(312) 555-0101' },
    { name: 'Lee', email: null },
    before,
    { name: 'Maya Chen', otherEmails: ['m@example.com'], status: 'host', note: 'Likes fig\nMet in May' },
  ]);
});

test('she can join, split or leave out a row, and one that is unclear is kept apart until she says', async () => {
  const shop = await openShop(server);
  await shop.contact('Jennifer Cole', { phone: '312-555-0101' });
  await shop.contact('Maya Chen', { email: 'maya@example.com' });
  const file = 'Name,Email,Phone\nJen,jen@example.com,3125550101\nMaya Chen,,312-555-0102\nSpam,,';
  const choices = { 2: 'join', 3: 'separate', 4: 'leaveOut' } as const;
  const { rows, created, updated } = await importFile(shop, 'contacts', file, { rows: choices });
  expect(rows[0]).toMatchObject({ action: 'create', match: { name: 'Jennifer Cole', joined: false } });
  expect([created, updated]).toEqual([1, 1]);
  expect(await contactsOf(shop)).toMatchObject([
    { name: 'Jennifer Cole', email: 'jen@example.com' },
    { name: 'Maya Chen', email: null },
    { name: 'Maya Chen', phone: null },
  ]);
});

test('keeps birthdays and unknown columns, and reads no yes or no into an address', async () => {
  const shop = await openShop(server);
  const file = [
    'Name,Address line 1,City,Province/State,Postal code/Zip code,Shipping address,Birthday,Skin type',
    "Ann,2 Elm St,Salem,Massachusetts,'01970,True,3/14,Dry",
    'Bea,3 Elm St,Salem,MA,1970,False,7/2/65,',
    'Cy,,,,,,spring,',
    'Di,,,,,,29404,',
  ].join('\n');
  await importFile(shop, 'contacts', file);
  expect((await contactsOf(shop)).map(({ address, birthday, note }) => [address, birthday, note])).toEqual([
    ['2 Elm St, Salem, Massachusetts, 01970', '03-14', 'Shipping address: True\nSkin type: Dry'],
    ['3 Elm St, Salem, MA, 01970', '1965-07-02', 'Shipping address: False'],
    [null, null, 'Birthday: spring'],
    [null, '1980-07-02', null],
  ]);
  expect((await preview(shop, 'contacts', 'Name,Birthday\nDee,3/4')).questions).toEqual(['dateOrder']);
  expect(await preview(shop, 'contacts', 'Name,Birthday\nDee,3/14\nEve,02/07/1980')).toMatchObject({
    questions: ['dateOrder'],
    notes: [expect.stringContaining('is read as March 4')],
  });
});

test('reads a vCard address whose quoted label holds a colon or semicolon', async () => {
  const shop = await openShop(server);
  const address = ['ADR;TYPE=home;LABEL="Attn: Zoë;', ' 1 Elm St":;;1 Elm St;Salem;MA;01970;'];
  await importFile(shop, 'contacts', card('4.0', 'FN:Zoë Park', ...address, 'BDAY:--0304'));
  expect(await contactsOf(shop)).toMatchObject([{ address: '1 Elm St, Salem, MA, 01970', birthday: '03-04' }]);
});

describe('R5: our own export', () => {
  async function exportFive() {
    const shop = await openShop(server);
    const more = {
      otherPhones: ['+44 20 7946 0000'],
      birthday: '03-04',
      address: '1 Elm St\nSalem',
      note: 'Likes figg',
    };
    const maya = await shop.contact('Maya Chen', { email: 'maya@example.com', phone: '+1 312 555 0100', ...more });
    for (const name of ['Lee', 'Lee', 'Jo Reed', 'Jo Reed']) {
      await shop.contact(name, name === 'Lee' ? {} : { email: 'jo@example.com', birthday: '1961-02-03' });
    }
    return { shop, maya, file: (await shop.call('exportSheet', { params: { name: 'contacts' } })).toString() };
  }

  test('an edited row updates its own contact, and its other cells undo nothing', async () => {
    const { shop, maya, file } = await exportFive();
    expect(await importFile(shop, 'contacts', file)).toMatchObject({ created: 0, updated: 0, unchanged: 5 });
    await shop.call('updateContact', { params: { id: maya }, body: { phone: '312 555 0199', status: 'host' } });
    const edited = file.replace('Maya Chen', 'Maya Park').replace('maya@', 'park@').replace('figg', 'fig');
    expect(await importFile(shop, 'contacts', edited)).toMatchObject({ created: 0, updated: 1 });
    expect(await shop.call('getContact', { params: { id: maya } })).toMatchObject({
      ...{ name: 'Maya Park', email: 'park@example.com', otherEmails: [], note: 'Likes fig' },
      ...{ phone: '312 555 0199', status: 'host' },
    });
  });

  test('a copied row is a new person, and a merged contact does not come back', async () => {
    const { shop, maya, file } = await exportFive();
    const [, gone] = await contactsOf(shop);
    await shop.call('mergeContacts', { params: { id: maya }, body: { contactId: gone!.id } });
    const copied = file.replace(/^Lee,.*\r\n/m, (row) => row.replace('Lee', 'Sam') + row);
    expect(await importFile(shop, 'contacts', copied)).toMatchObject({ created: 1, updated: 0 });
    expect((await contactsOf(shop)).map(({ name }) => name)).toEqual(['Jo Reed', 'Lee', 'Lee', 'Maya Chen', 'Sam']);
  });

  test('loads whole into a second account, once', async () => {
    const [{ shop, file }, other] = [await exportFive(), await openShop(server)];
    expect(await importFile(other, 'contacts', file)).toMatchObject({ created: 5 });
    expect(await importFile(other, 'contacts', file)).toMatchObject({ created: 0, updated: 0 });
    expect(await contactsOf(other)).toMatchObject((await contactsOf(shop)).map(({ createdAt, ...contact }) => contact));
  });
});

test('a card that is cut short is named', async () => {
  const body = Buffer.from(`${card('3.0', 'FN:A')}BEGIN:VCARD\r\nVERSION:3.0\r\nFN:B`);
  expect((await (await openShop(server)).refused('previewContacts', { body })).message).toContain('Card 2');
});

test('HTML is read as its words, and other angle brackets stay', async () => {
  const shop = await openShop(server);
  const row =
    '<b>Zo&euml; O&#39;Neil</b>,Zoe <a@example.com>,1 Elm &amp; Oak,Bed &amp; bath,<p>Ask Al <b.al@example.com></p>,<i>Red</i>';
  await importFile(shop, 'contacts', `Name,E-mail,Address,Tags,Notes,Color\n${row}`);
  expect(await contactsOf(shop)).toMatchObject([
    {
      name: "Zoë O'Neil",
      email: 'a@example.com',
      address: '1 Elm & Oak',
      tags: ['Bed & bath'],
      note: 'Ask Al <b.al@example.com>\nColor: Red',
    },
  ]);
});
