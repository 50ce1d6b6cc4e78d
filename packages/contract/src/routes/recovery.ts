import { z } from 'zod';
import { emailField } from '../fields';
import { defineRoutes } from '../route';
import { typedPasswordField } from './accounts';

export const recoveryRoutes = defineRoutes({
  getMailStatus: {
    method: 'GET',
    path: '/auth/mail',
    summary: 'Whether this server can send e-mail',
    open: true,
    response: z.object({ canSend: z.boolean() }),
  },
  requestPasswordReset: {
    method: 'POST',
    path: '/auth/reset',
    summary:
      'Mail a link for choosing a new password. The answer is the same whether or not the address has an account',
    open: true,
    body: z.object({ email: emailField }),
  },
  changeEmail: {
    method: 'POST',
    path: '/auth/email',
    summary: 'Change the sign-in address: by a link mailed to the new one, or at once on a server that sends no mail',
    body: z.object({ email: emailField, password: typedPasswordField }),
    response: z.object({ linkSent: z.boolean() }),
  },
  requestEmailConfirmation: {
    method: 'POST',
    path: '/auth/confirmation',
    summary: 'Mail her a link that confirms her address, after which the server may mail customers in her name',
  },
});
