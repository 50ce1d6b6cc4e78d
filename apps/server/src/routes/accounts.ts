import type { accountRoutes } from '@direct-sales/contract';
import { createAccount, deleteAccount, openSession, updateSettings, userOf } from '../services/accounts/accounts';
import { homeCounts } from '../services/accounts/home';
import { booksByPassword, confirmPassword, hashPassword, replacePassword } from '../services/accounts/passwords';
import { endSessions } from '../services/accounts/sessions';
import { createSampleAccount } from '../services/sample/sample-account';
import type { Handlers } from './handler';

export const accountHandlers: Handlers<typeof accountRoutes> = {
  async signUp({ app, body, ip, origin }) {
    await app.limits.take('signUp', ip);
    return openSession(await createAccount(app, { ...body, passwordHash: await hashPassword(body.password) }, origin));
  },
  async signIn({ app, body, ip, origin }) {
    await app.limits.take('signIn', ip);
    await app.limits.take('signIn', body.email);
    return openSession(await booksByPassword(app, body.email, body.password, origin));
  },
  async openSampleAccount({ app, body, ip, origin }) {
    await app.limits.take('sampleAccount', ip);
    return openSession(await createSampleAccount(app, body.timeZone, origin));
  },
  signOut: ({ commit, tokenHash }) => commit((tx) => endSessions(tx, { only: tokenHash })),
  async changePassword({ books, body, commit, tokenHash }) {
    await confirmPassword(books, body.password);
    const passwordHash = await hashPassword(body.newPassword);
    await commit((tx) => replacePassword(tx, passwordHash, tokenHash));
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
