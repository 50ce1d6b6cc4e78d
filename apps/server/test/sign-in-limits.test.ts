import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useServer } from './support/server';
import { PASSWORD } from './support/shop';
import { useSmtp } from './support/smtp';

const smtp = useSmtp();
const server = useServer(() => ({ ...smtp.settings(), RATE_LIMITS: 'on', TRUST_PROXY: '1' }));

let networks = 0;
const newNetwork = () => `2001:db8:${++networks}::1`;

async function post(path: string, from: string, body: object) {
  const content = body instanceof URLSearchParams ? body : JSON.stringify(body);
  return (await fetch(server.url + path, { method: 'POST', headers: { 'X-Forwarded-For': from }, body: content }))
    .status;
}

async function newAccount() {
  const [email, home, deviceKey] = [`${randomUUID()}@example.com`, newNetwork(), randomUUID()];
  expect(await post('/auth/signup', home, { email, password: PASSWORD, displayName: 'Dana', deviceKey })).toBe(200);
  const signIn = (from: string, more = {}) => post('/auth/signin', from, { email, password: PASSWORD, ...more });
  return { email, home, deviceKey, signIn };
}

/** How many of 40 wrong passwords are looked at. */
async function guesses(email: string, from: () => string) {
  const guess = () => post('/auth/signin', from(), { email, password: 'wrong', deviceKey: randomUUID() });
  return (await Promise.all(Array.from({ length: 40 }, guess))).filter((status) => status === 401).length;
}

test('a guesser at one address gets 10 tries, and she signs in from anywhere else', async () => {
  const { email, signIn } = await newAccount();
  const guesser = newNetwork();
  expect(await guesses(email, () => guesser)).toBe(10);
  expect([await signIn(guesser), await signIn(newNetwork())]).toEqual([429, 200]);
});

test('a guesser with many addresses gets 30 tries, and her own phone or network still lets her in', async () => {
  const { email, home, deviceKey, signIn } = await newAccount();
  expect(await guesses(email, newNetwork)).toBe(30);
  expect(await signIn(newNetwork())).toBe(429);
  expect([await signIn(home), await signIn(newNetwork(), { deviceKey })]).toEqual([200, 200]);
});

test('a guesser on her own network does not shut out her phone, nor does a phone count for another account', async () => {
  const [{ email, home, deviceKey, signIn }, other] = [await newAccount(), await newAccount()];
  expect(await guesses(email, () => home)).toBe(30);
  expect(await signIn(home, { deviceKey: other.deviceKey })).toBe(429);
  expect(await signIn(home, { deviceKey })).toBe(200);
});

test('the limits do not show whether an address has an account', async () => {
  const guesser = newNetwork();
  expect(await guesses('nobody@example.com', () => guesser)).toBe(10);
  expect(await guesses('no-one@example.com', newNetwork)).toBe(30);
});

test('a reset by mail lets her in on a new phone, while the guessing goes on', async () => {
  const { email, signIn } = await newAccount();
  await guesses(email, newNetwork);
  const hotel = newNetwork();
  await post('/auth/reset', hotel, { email });
  await expect.poll(() => smtp.mailTo(email), { timeout: 10_000 }).toHaveLength(1);
  const [link] = /\/reset-password\/\S+/.exec(smtp.mailTo(email)[0]!.text)!;
  expect(await post(link, hotel, new URLSearchParams({ password: 'a new password' }))).toBe(200);

  await guesses(email, newNetwork);
  expect(await signIn(hotel, { password: 'a new password' })).toBe(200);
});

test('her phone is remembered over more networks than are kept', async () => {
  const { email, home, deviceKey, signIn } = await newAccount();
  for (let trip = 0; trip < 21; trip++) expect(await signIn(newNetwork())).toBe(200);
  await guesses(email, newNetwork);
  expect([await signIn(home), await signIn(home, { deviceKey })]).toEqual([429, 200]);
});
