import type { App } from '../../app';
import type { Account } from '../../db/account';

const TIMEOUTS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

interface Mail {
  /** One address. */
  to: string;
  subject: string;
  text: string;
  /** The consultant that it comes from: it bears her name, and replies go to her. */
  sender?: Account;
}

/** Mail needs a way out, and an address for its links. */
export function canSendMail({ config }: App): boolean {
  return Boolean(config.smtpUrl && config.publicUrl);
}

/** Whether the server may mail customers in her name. */
export function canMailFor(app: App, account: Account): boolean {
  return canSendMail(app) && !account.practice && Boolean(account.emailConfirmed);
}

/** Hands one plain-text mail to the SMTP server, and throws unless it is accepted. Never call it in a transaction. */
export async function sendMail({ config }: App, { to, subject, text, sender }: Mail): Promise<void> {
  if (!config.smtpUrl || !config.publicUrl) throw new Error('Mail needs SMTP_URL and PUBLIC_URL.');
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({ url: config.smtpUrl, ...TIMEOUTS });
  let transmitted = false;
  transport.use('stream', ({ message }, done) => {
    message.processFunc((content) => content.once('end', () => (transmitted = true)));
    done();
  });
  const sending = transport.sendMail({
    from: {
      name: sender?.settings.displayName ?? 'Direct Sales Manager',
      address: config.mailFrom ?? `no-reply@${new URL(config.publicUrl).hostname}`,
    },
    replyTo: sender && { name: sender.settings.displayName, address: sender.email },
    to: { name: '', address: to },
    subject,
    text,
  });
  await sending.catch((error: Error) => Promise.reject(Object.assign(error, { transmitted })));
}
