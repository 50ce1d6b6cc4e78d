import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createApiClient } from './client';

async function clientOf(answer: RequestListener) {
  const requests: (Pick<IncomingMessage, 'url' | 'headers'> & { body: Buffer })[] = [];
  const server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await buffer(request) });
    answer(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const onClockOffset = vi.fn();
  return { client: createApiClient({ serverUrl: () => url, token: 'secret', onClockOffset }), requests, onClockOffset };
}

const empty: RequestListener = (_, response) => response.end('{}');

test('a call carries its parameters, token and key', async () => {
  const { client, requests } = await clientOf(empty);
  await client.call('getContact', { params: { id: 'a/b' } });
  await client.call('listContacts', { query: { q: 'a&b', status: undefined } });
  await client.call('createContact', { body: { name: 'Maya' } }, { idempotencyKey: 'key' });
  expect(requests.map(({ url }) => url)).toEqual(['/contacts/a%2Fb', '/contacts?q=a%26b', '/contacts']);
  expect(requests[2]!.headers).toMatchObject({ authorization: 'Bearer secret', 'idempotency-key': 'key' });
});

test('an upload goes byte for byte', async () => {
  const { client, requests } = await clientOf(empty);
  await client.call('setProductPicture', { params: { id: 'a' }, body: new Uint8Array([0, 255, 10]).buffer });
  expect([...requests[0]!.body]).toEqual([0, 255, 10]);
});

test('a refusal keeps its code, message, fields and details', async () => {
  const body = { code: 'invalid', message: 'No.', fields: { name: 'Taken.' }, details: { free: 1 } };
  const { client } = await clientOf((_, response) => response.writeHead(422).end(JSON.stringify(body)));
  await expect(client.call('getHome')).rejects.toMatchObject({ ...body, status: 422, isRefusal: true });
});

test('a 500 that is not JSON is still the server’s error, after which a write is in doubt', async () => {
  const { client } = await clientOf((_, response) => response.writeHead(500).end('Internal Server Error'));
  await expect(client.call('getHome')).rejects.toMatchObject({ status: 500, isOffline: false, isRefusal: false });
  expect(await client.isReachable()).toBe(true);
});

test.each<[string, RequestListener]>([
  ['a time-out', () => undefined],
  ['a dropped connection', (request) => request.socket.destroy()],
  ['a proxy’s error page', (_, response) => response.writeHead(502).end('<h1>Bad gateway</h1>')],
  ['a Wi-Fi portal', (_, response) => response.end('<h1>Log in</h1>')],
])('%s counts as offline', async (_, answer) => {
  const { client } = await clientOf(answer);
  await expect(client.call('getHome', {}, { timeoutMs: 200 })).rejects.toMatchObject({ isOffline: true });
});

test.each([0, 60, -60])('a server clock %i minutes ahead is measured', async (minutes) => {
  const { client, onClockOffset } = await clientOf((_, response) =>
    response.setHeader('Date', new Date(Date.now() + minutes * 60_000).toUTCString()).end('{}'),
  );
  await client.call('getHome');
  expect(onClockOffset.mock.lastCall![0] / 60_000).toBeCloseTo(minutes, 0);
});

test('a file on disk goes by its own sender, and its answers read like any other', async () => {
  const { client, requests } = await clientOf(empty);
  const sendTo = vi.fn().mockResolvedValueOnce({ status: 200, headers: {}, body: '{"id":"preview"}' });
  const send = () =>
    client.call('previewProducts', { query: { filename: 'a&b.csv' }, body: { sendTo } }, { timeoutMs: 20 });
  expect(await send()).toEqual({ id: 'preview' });
  expect(sendTo.mock.lastCall![0]).toMatch(/^http:.*\/imports\/products\?filename=a%26b\.csv$/);
  expect(sendTo.mock.lastCall![1].method).toBe('POST');
  expect(sendTo.mock.lastCall![1].headers).toMatchObject({
    Authorization: 'Bearer secret',
    'Content-Type': 'application/octet-stream',
  });
  expect(Object.values(sendTo.mock.lastCall![1].headers).map((value) => typeof value)).not.toContain('undefined');

  sendTo.mockResolvedValueOnce({ status: 413, headers: {}, body: '<h1>Too large</h1>' });
  await expect(send()).rejects.toMatchObject({ status: 413, code: 'tooLarge' });
  sendTo.mockImplementationOnce((_url, { signal }) => once(signal, 'abort').then(() => Promise.reject(signal.reason)));
  await expect(send()).rejects.toMatchObject({ isOffline: true });
  expect(requests).toEqual([]);
});
