import { PASSWORD } from '../shop';
import { unique, type Samples } from './records';

export const accountSamples: Samples = {
  signUp: async () => ({
    body: { email: `${unique()}@example.com`, password: PASSWORD, displayName: 'New', timeZone: 'UTC' },
  }),
  signIn: async ({ user }) => ({ body: { email: user.email, password: PASSWORD } }),
  openSampleAccount: async () => ({ body: { timeZone: 'UTC' } }),
  revokeSession: async () => ({ body: { tokenSha256: '0'.repeat(64) } }),
  changePassword: async () => ({ body: { password: PASSWORD, newPassword: PASSWORD } }),
  changeEmail: async () => ({ body: { email: `${unique()}@example.com`, password: PASSWORD } }),
  moveToRealAccount: async () => ({ body: { password: PASSWORD } }),
  deleteAccount: async () => ({ body: { password: PASSWORD } }),
  requestPasswordReset: async ({ user }) => ({ body: { email: user.email } }),
  updateSettings: async () => ({
    body: { paymentInstructions: 'Cash', chatBlocks: [{ day: 1, start: '09:00', end: '17:00' }] },
  }),
};
