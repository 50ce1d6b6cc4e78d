import type { accountRoutes } from '@direct-sales/contract';
import { assertSignUpOpen, createAccount, openSession, updateSettings, userOf } from '../services/accounts/accounts';
import { moveToRealAccount } from '../services/accounts/address';
import { deleteAccount } from '../services/accounts/deletion';
import { homeCounts } from '../services/accounts/home';
import { changePassword, confirmPassword, hashPassword } from '../services/accounts/passwords';
import { endSessions, revokeSession } from '../services/accounts/sessions';
import { admit, signIn } from '../services/accounts/sign-in';
import { createSampleAccount } from '../services/sample/sample-account';
import type { Handlers } from './handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  async signUp({ app, body, ip, origin }) {
    assertSignUpOpen(app);
    await app.limits.take('signUp', ip);
    const books = await createAccount(app, { ...body, passwordHash: await hashPassword(body.password) }, origin);
    return admit(books, { ip, deviceKey: body.deviceKey });
  },
  signIn: ({ app, body, ip, origin }) => signIn(app, { ...body, ip }, origin),
  async openSampleAccount({ app, body, ip, origin }) {
    assertSignUpOpen(app);
    await app.limits.take('sampleAccount', ip);
    return openSession(await createSampleAccount(app, body.timeZone, origin));
  },
  signOut: ({ commit, tokenHash }) => commit((tx) => endSessions(tx, { only: tokenHash })),
  revokeSession: ({ app, body, origin }) => revokeSession(app, body.tokenSha256, origin),
  changePassword: ({ books, body, tokenHash }) => changePassword(books, body, tokenHash),
  async moveToRealAccount({ books, body, ip }) {
    await confirmPassword(books, body.password);
    return moveToRealAccount(books, { ip, deviceKey: body.deviceKey });
  },
  getAccount: async ({ books }) => userOf(books),
  async deleteAccount({ books, body, commit }) {
    if (books.account.passwordHash) await confirmPassword(books, body.password);
    await commit(deleteAccount);
  },
  getSettings: async ({ books }) => books.account.settings,
  updateSettings: ({ body, commit }) => commit((tx) => updateSettings(tx, body)),
  getHome: ({ books }) => homeCounts(books),
};
