import { afterEach, describe, expect, test, vi } from 'vitest';
import { Client } from './support/client';
import { useServer } from './support/server';
import { openShop, PASSWORD, Shop } from './support/shop';
import { useSmtp } from './support/smtp';

const smtp = useSmtp();

afterEach(() => void vi.useRealTimers());

describe('with mail', () => {
  const server = useServer(smtp.settings);
  const stranger = new Client(server);
  const visit = (link: string) => fetch(server.url + link.replace(new URL(link).origin, ''));
  const later = (minutes: number) => vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + minutes * 60_000 });

  async function mailedLink({ user }: Pick<Shop, 'user'>, ask: () => Promise<unknown>) {
    const before = smtp.mailTo(user.email).length;
    await ask();
    await expect.poll(() => smtp.mailTo(user.email).length, { timeout: 10_000 }).toBe(before + 1);
    const mail = smtp.mailTo(user.email).at(-1)!;
    expect(JSON.stringify([mail.subject, mail.text, mail.parsed.from])).not.toContain(user.displayName);
    return /https:\/\/shop\.example\.com\/\S+/.exec(mail.text)![0];
  }
  const askForReset = (email: string) => stranger.send('requestPasswordReset', { body: { email } });
  const resetLink = (shop: Shop) => mailedLink(shop, () => askForReset(shop.user.email));
  const confirmationLink = (shop: Shop) => mailedLink(shop, () => shop.call('requestEmailConfirmation'));
  const changeLink = (shop: Shop, email: string) =>
    mailedLink({ user: { ...shop.user, email } }, async () => {
      expect(await shop.call('changeEmail', { body: { email, password: PASSWORD } })).toEqual({ linkSent: true });
    });

  test('a reset link sets the password once, and ends every session', async () => {
    const shop = await openShop(server);
    const [older, link] = [await resetLink(shop), await resetLink(shop)];
    expect(await (await visit(link)).text()).toContain('Choose a new password');
    expect(await (await shop.postForm(link, { password: 'short' })).text()).toContain('Use at least 8 characters.</p>');

    const tries = await Promise.all([1, 2].map(() => shop.postForm(link, { password: 'a new password' })));
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect((await visit(older)).status).toBe(404);
    expect((await shop.refused('getAccount')).status).toBe(401);
    const signIn = (password: string) => stranger.send('signIn', { body: { email: shop.user.email, password } });
    expect([(await signIn(PASSWORD)).status, (await signIn('a new password')).status]).toEqual([401, 200]);
  });

  test('a reset link lasts an hour, and is good for its own account and purpose only', async () => {
    const [shop, other] = [await openShop(server), await openShop(server)];
    const link = await resetLink(shop);
    const wrong = [
      link.slice(0, -1),
      link.replace(shop.user.id, other.user.id),
      link.replace(/\/(\w+-[\w-]{43})$/, '/z$1'),
      (await confirmationLink(shop)).replace('confirm-email', 'reset-password'),
    ];
    for (const address of wrong) expect((await visit(address)).status).toBe(404);
    later(59);
    expect((await visit(link)).status).toBe(200);
    later(2);
    expect((await shop.postForm(link, { password: 'a new password' })).status).toBe(404);
  });

  test('the answer is the same for an unknown address, which gets no mail', async () => {
    expect((await askForReset('nobody@example.com')).status).toBe(204);
    await resetLink(await openShop(server));
    expect(smtp.mailTo('nobody@example.com')).toEqual([]);
  });

  test('she takes her address back from a stranger’s practice account, with none of his sessions or links', async () => {
    const squatter = await openShop(server, { practice: true });
    const hisWayBack = await changeLink(squatter, 'squatter@example.com');
    await squatter.postForm(await resetLink(squatter), { password: 'her own password' });
    expect((await squatter.refused('getAccount')).status).toBe(401);
    expect((await squatter.postForm(hisWayBack, {})).status).toBe(404);

    const hers = new Shop(server);
    await hers.signIn('her own password', squatter.user.email);
    const { user } = await hers.call('moveToRealAccount', { body: { password: 'her own password' } });
    expect(user).toMatchObject({ email: squatter.user.email, practice: false, merchantStatus: 'none' });
  });

  test('her address changes once she follows the link sent to the new one, and the old one is told', async () => {
    const shop = await openShop(server);
    const [oldEmail, email] = [shop.user.email, 'dana+new@example.com'];
    const [oldReset, link] = [await resetLink(shop), await changeLink(shop, email)];
    expect(await (await visit(link)).text()).toContain(`You will sign in with ${email}`);
    expect((await shop.postForm(link.replace('dana', 'eve'), {})).status).toBe(404);
    expect((await shop.call('getAccount')).email).toBe(oldEmail);

    expect(await (await shop.postForm(link, {})).text()).toContain('Address changed');
    expect(await shop.call('getAccount')).toMatchObject({ email, emailConfirmed: true });
    expect([(await visit(link)).status, (await visit(oldReset)).status]).toEqual([404, 404]);
    await expect(shop.signIn(PASSWORD, oldEmail)).rejects.toThrow('401');
    await shop.signIn(PASSWORD, email);
    await expect.poll(() => smtp.mailTo(oldEmail).at(-1)?.subject).toBe('Your sign-in address was changed');
  });

  test('a proved address is taken from a practice account, but never from a real one', async () => {
    const [shop, real] = [await openShop(server), await openShop(server)];
    const refused = await changeLink(shop, real.user.email);
    expect(await (await visit(refused)).text()).toContain('This address is in use');
    expect((await shop.postForm(refused, {})).status).toBe(409);
    expect(await real.call('getAccount')).toEqual(real.user);

    const practice = await openShop(server, { practice: true });
    const link = await changeLink(shop, practice.user.email);
    expect(await (await visit(link)).text()).toContain('deletes that practice account');
    expect((await shop.postForm(link, {})).status).toBe(200);
    expect((await shop.call('getAccount')).email).toBe(practice.user.email);
    expect(await practice.refused('getAccount')).toMatchObject({ status: 401, code: 'accountDeleted' });
  });

  test('R4: she confirms her address by the button, not by opening the link', async () => {
    const shop = await openShop(server);
    const link = await confirmationLink(shop);
    expect((await visit(link)).status).toBe(200);
    expect((await shop.call('getAccount')).emailConfirmed).toBe(false);
    expect(await (await shop.postForm(link, {})).text()).toContain('Address confirmed');
    expect((await shop.call('getAccount')).emailConfirmed).toBe(true);
    expect((await visit(link)).status).toBe(404);
  });

  test('a confirmation that the mail server refuses is not shown as sent', async () => {
    const shop = await openShop(server);
    smtp.refusals.set(shop.user.email, 550);
    expect(await shop.refused('requestEmailConfirmation')).toMatchObject({ status: 409, code: 'mailFailed' });
  });
});

describe('with rate limits', () => {
  const server = useServer(() => ({ ...smtp.settings(), RATE_LIMITS: 'on' }));

  test('the sixth reset in an hour is refused', async () => {
    const request = { body: { email: 'nobody@example.com' } };
    for (let tries = 0; tries < 5; tries++) await new Client(server).call('requestPasswordReset', request);
    expect((await new Client(server).refused('requestPasswordReset', request)).status).toBe(429);
  });
});

describe('without mail', () => {
  const server = useServer();

  test('her address changes at once, with her password, unless it is taken', async () => {
    const [shop, other] = [await openShop(server), await openShop(server, { practice: true })];
    const change = (email: string, password = PASSWORD) => shop.send('changeEmail', { body: { email, password } });
    expect([(await change('new@example.com', 'wrong')).status, (await change(other.user.email)).status]).toEqual([
      422, 409,
    ]);
    for (let tries = 0; tries < 2; tries++)
      expect(await (await change('New@Example.com')).json()).toEqual({ linkSent: false });
    await shop.signIn(PASSWORD, 'new@example.com');
    expect(shop.user.emailConfirmed).toBe(false);
  });

  test('the server says so, and points to its operator', async () => {
    const client = new Client(server);
    expect(await client.call('getMailStatus')).toEqual({ canSend: false });
    const refusal = await client.refused('requestPasswordReset', { body: { email: 'nobody@example.com' } });
    expect(refusal).toMatchObject({ status: 409, message: expect.stringContaining('whoever runs it') });
  });
});
