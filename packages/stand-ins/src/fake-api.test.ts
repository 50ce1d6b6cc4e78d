import { createApiClient } from '@direct-sales/api-client';
import { expect, test } from 'vitest';
import { FakeApi, sampleContact } from '.';

const clientOf = ({ adapter }: FakeApi) => createApiClient({ serverUrl: () => 'http://server.test', adapter });

test('an answer is made from the request', async () => {
  const api = new FakeApi({ getContact: ({ params }) => sampleContact(params) });
  expect(await clientOf(api).call('getContact', { params: { id: 'a b' } })).toMatchObject({ id: 'a b' });
});

test('a request that breaks the contract is refused at its field', async () => {
  const api = new FakeApi({ createContact: sampleContact() });
  await expect(clientOf(api).call('createContact', { body: { name: ' ' } })).rejects.toMatchObject({
    status: 422,
    fields: { name: 'Enter a name.' },
  });
});

test('an answer that breaks the contract, or is missing, is a mistake', async () => {
  const api = new FakeApi({ getContact: sampleContact({ creditBalanceCents: 0.5 }) });
  await expect(clientOf(api).call('getContact', { params: { id: 'a' } })).rejects.toMatchObject({ status: 500 });
  await expect(clientOf(api).call('getHome')).rejects.toMatchObject({ status: 500 });
  expect(api.mistakes).toEqual([expect.stringContaining('creditBalanceCents'), expect.stringContaining('getHome')]);
});
