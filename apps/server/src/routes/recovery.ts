import type { recoveryRoutes } from '@direct-sales/contract';
import { confirmPassword } from '../services/accounts/passwords';
import { canSendMail } from '../services/messages/mailer';
import { mailConfirmationLink, mailResetLink } from '../services/recovery/mails';
import { askToChangeEmail } from '../services/recovery/recover';
import type { Handlers } from './handler';

export const recoveryHandlers: Handlers<typeof recoveryRoutes> = {
  getMailStatus: async ({ app }) => ({ canSend: canSendMail(app) }),
  requestPasswordReset: ({ app, body, ip }) => mailResetLink(app, body.email, ip),
  async changeEmail({ books, body, ip }) {
    await confirmPassword(books, body.password);
    return askToChangeEmail(books, body.email, ip);
  },
  requestEmailConfirmation: ({ books, ip }) => mailConfirmationLink(books, ip),
};
