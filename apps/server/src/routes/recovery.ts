import type { recoveryRoutes } from '@direct-sales/contract';
import { canSendMail } from '../services/messages/mailer';
import { mailConfirmationLink, mailResetLink } from '../services/recovery/mails';
import type { Handlers } from './handler';

export const recoveryHandlers: Handlers<typeof recoveryRoutes> = {
  getMailStatus: async ({ app }) => ({ canSend: canSendMail(app) }),
  requestPasswordReset: ({ app, body, ip }) => mailResetLink(app, body.email, ip),
  requestEmailConfirmation: ({ books, ip }) => mailConfirmationLink(books, ip),
};
