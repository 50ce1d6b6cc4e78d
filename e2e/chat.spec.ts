import { setTimeout as pause } from 'node:timers/promises';
import type { Page, WebSocketRoute } from '@playwright/test';
import { expect, expectAccessible, field, shown } from './support';
import { Consultant } from './support/consultant';
import { startServerAt } from './support/server';
import { expectGoodPage, test } from './support/shopping';
import { stockProduct } from './support/stock';

async function startChat(customer: Page, { api }: Consultant, text: string): Promise<string> {
  await customer.goto((await api.call('getSalesPage')).url);
  await customer.getByLabel('Your name').fill('Maya');
  await customer.getByLabel('Message').fill(text);
  await customer.getByRole('button', { name: /Start chat|Leave message/ }).click();
  await expect(customer.getByRole('log')).toContainText(text);
  return (await api.call('listConversations')).items[0]!.id;
}

async function say(page: Page, text: string): Promise<void> {
  await field(page, 'Message').fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

/** Stands between a page and its socket, to cut the line or to lose what the server says. */
async function tapSocket(page: Page) {
  let open: WebSocketRoute[] = [];
  const line = {
    state: 'up' as 'up' | 'deaf' | 'down',
    async cut() {
      line.state = 'down';
      await Promise.all(open.map((end) => end.close()));
    },
  };
  await page.routeWebSocket(/socket\.io/, async (browser) => {
    while (line.state === 'down') await pause(50);
    const server = browser.connectToServer();
    server.onMessage((frame) => line.state === 'up' && browser.send(frame));
    open = [browser, server];
  });
  return line;
}

/** A second of WebM, recorded by the browser. */
async function recordVideo(page: Page): Promise<Buffer> {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
    const recorded = new Promise<Blob>((resolve) => (recorder.ondataavailable = ({ data }) => resolve(data)));
    const pen = Object.assign(canvas.getContext('2d')!, { fillStyle: '#759BBA' });
    recorder.start();
    for (let frame = 1; frame <= 20; frame++) {
      pen.fillRect(0, 0, frame * 15, canvas.height);
      await new Promise((resolve) => setTimeout(resolve, 50));
    }
    recorder.stop();
    return [...new Uint8Array(await (await recorded).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('she sends a cart link from chat, and it opens the cart', async ({ page, consultant, taps, newCustomer }) => {
  await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  await consultant.open();
  const customer = await newCustomer();
  await startChat(customer, consultant, 'Any <b>soap</b>? https://other.example');
  await expect(customer.getByRole('log').locator('a, b')).toHaveCount(0);

  await expect(shown(page, '1 new notification')).toBeVisible();
  await taps.on(/unread chat/i);
  await taps.on(/^Maya.*1 unread/);
  await say(page, 'Yes, here it comes');
  await expect(customer.getByRole('log')).toContainText('Yes, here it comes');
  await expectAccessible(page);

  await taps.on(page.getByRole('tab', { name: 'Cart' }));
  await taps.on('Add products');
  await taps.on(page.getByRole('button', { name: /^Rose soap/ }).first());
  await taps.on('Increase Rose soap');
  const cart = customer.getByRole('region', { name: 'Your cart' });
  await expect(cart).toContainText('2 × Rose soap$40.00');
  await taps.on('Done');
  await expectAccessible(page);
  await taps.on('Send cart link');
  await expect(shown(page, /· Cart link$/)).toBeVisible();
  await expectGoodPage(customer, 'Open your cart');

  await customer.getByRole('link', { name: 'Open your cart' }).click();
  await expect(customer.getByRole('table', { name: 'Items and total' })).toContainText('Rose soap');
  await customer.goBack();

  const { cartOrderId, unread } = (await consultant.api.call('listConversations')).items[0]!;
  expect(unread).toBe(0);
  await consultant.api.call('payOrder', { params: { id: cartOrderId! }, body: { method: 'cash', amountCents: 4000 } });
  await expect(cart).toContainText('Paid. Thank you!');
  await taps.on(page.getByRole('tab', { name: /^Cart/ }));
  await taps.on('Start a new cart');
  await taps.on('Add products');
  await taps.on(page.getByRole('button', { name: /^Rose soap/ }).first());
  await expect(cart).toContainText('1 × Rose soap$20.00');
});

test('on Monday at 18:00 chat is offline, and takes a message', async ({ page, newCustomer }) => {
  const monday = await startServerAt(Date.parse('2030-03-04T18:00:00-06:00'));
  try {
    const consultant = await Consultant.signUp(page, monday.url, false);
    await consultant.api.call('updateSettings', { body: { chatBlocks: [{ day: 1, start: '09:00', end: '17:00' }] } });
    const customer = await newCustomer();
    const { url } = await consultant.api.call('getSalesPage');
    await customer.goto(url);
    await expectGoodPage(customer, 'Chat is offline');
    await startChat(customer, consultant, 'Please call me tomorrow');
    await expectGoodPage(customer, 'Offline.');
    expect((await consultant.api.call('listConversations')).items).toMatchObject([{ unread: 1 }]);

    await customer.goto(url);
    await customer.getByRole('link', { name: 'Go back to your chat' }).click();
    await expect(customer.getByRole('log')).toContainText('Please call me tomorrow');
  } finally {
    await monday.stop();
  }
});

test('a reconnect loses no message and doubles none, at either end', async ({ page, consultant, newCustomer }) => {
  const customer = await newCustomer();
  const [herLine, customersLine] = [await tapSocket(page), await tapSocket(customer)];
  const id = await startChat(customer, consultant, 'Hello');
  await consultant.open(`chats/${id}`);
  const stored = async () => (await consultant.api.call('listChatMessages', { params: { id } })).items.length;

  for (const [end, line, other] of [
    [page, herLine, customer],
    [customer, customersLine, page],
  ] as const) {
    const before = await stored();
    const send = end.getByRole('button', { name: 'Send', exact: true });
    await expect(send).toBeEnabled();
    line.state = 'deaf';
    await say(end, `Unanswered ${before}`);
    await expect.poll(stored).toBe(before + 1);
    await line.cut();
    await expect(shown(end, 'Reconnecting…')).toBeVisible();
    await expect(send).toBeDisabled();
    await say(other, `Missed ${before}`);

    line.state = 'up';
    await expect(field(end, 'Message')).toHaveValue('');
    for (const side of [end, other]) {
      await expect(shown(side, `Unanswered ${before}`)).toHaveCount(1);
      await expect(shown(side, `Missed ${before}`)).toHaveCount(1);
    }
    expect(await stored()).toBe(before + 2);
  }
});

test('what came while the app was closed shows, and leads to its chat', async ({
  page,
  consultant,
  taps,
  newCustomer,
}) => {
  await consultant.api.call('createContact', { body: { name: 'Maya Chen' } });
  const customer = await newCustomer();
  await startChat(customer, consultant, 'Hello');
  await consultant.open();
  await taps.on(/1 new notification/);
  await expectAccessible(page);
  await taps.on(/^Maya: Hello/);
  await taps.on('More actions');
  await taps.on(page.getByText('Link to a contact'));
  await taps.on(/^Maya Chen/);
  await expect(shown(page, 'Sales page · Maya Chen')).toBeVisible();

  for (let sent = 1; sent <= 15; sent++) {
    await say(customer, `Line ${sent}.`);
    await expect(field(customer, 'Message')).toHaveValue('');
  }
  await expect(shown(page, 'Line 15.')).toBeInViewport();
});

test('she fills her sales page, and its video opens chat', async ({ page, consultant, taps, newCustomer }) => {
  await stockProduct(consultant.api, 'Rose soap', { qty: 5 });
  await consultant.open('chats');
  await taps.on('Share your sales page');
  const buffer = await recordVideo(page);
  const chooser = page.waitForEvent('filechooser');
  await taps.on('Upload a video');
  await (await chooser).setFiles({ name: 'welcome.webm', mimeType: 'video/webm', buffer });
  await expect(page.locator('video')).toBeVisible();

  await taps.on('Add a link');
  await taps.on(page.getByText('Instagram'));
  await field(page, 'Instagram').fill('http://social.example/dana');
  await taps.on('Feature a product');
  await taps.on(/^Rose soap/);
  await taps.on('Save');
  await expect(shown(page, 'starts with https://')).toBeVisible();
  await field(page, 'Instagram').fill('https://social.example/dana');
  await taps.on('Save and preview');
  await expect(page.frameLocator('iframe').getByRole('link', { name: 'Buy Rose soap' })).toBeVisible();

  const customer = await newCustomer();
  await customer.goto((await consultant.api.call('getSalesPage')).url);
  await expect(customer.getByLabel('Your name')).toBeHidden();
  await customer.getByLabel('Welcome video').press('Space');
  await expect(customer.getByLabel('Your name')).toBeVisible();
  await expectGoodPage(customer, 'Instagram');
});
