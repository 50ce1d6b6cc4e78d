import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll } from 'vitest';
import type { App } from '../../src/app';

interface ReceivedMail {
  /** The envelope's recipients. */
  to: string[];
  subject: string;
  text: string;
  parsed: ParsedMail;
}

interface TestSmtp {
  /** What makes a server send here. Call `useSmtp` first, then `useServer(smtp.settings)`. */
  settings: () => Record<string, string>;
  mailTo(address: string): ReceivedMail[];
  /** Recipients to turn away, each with its SMTP code. */
  refusals: Map<string, number>;
  /** How it behaves to everyone. `beforeAnswer` runs once a recipient is named, and holds the answer up. */
  trouble: { wrongPassword?: boolean; drops?: boolean; dropsAtEnd?: boolean; beforeAnswer?: () => Promise<unknown> };
}

/** A real SMTP server on the loopback address, for one test file. */
export function useSmtp(): TestSmtp {
  const received: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const trouble: TestSmtp['trouble'] = {};
  const sockets = new Set<Socket>();
  const smtp = new SMTPServer({
    allowInsecureAuth: true,
    onAuth: ({ username }, _session, done) =>
      done(trouble.wrongPassword ? new Error('Wrong password') : null, { user: username }),
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onRcptTo({ address }, _session, done) {
      await trouble.beforeAnswer?.();
      if (trouble.drops) return sockets.forEach((socket) => socket.destroy());
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        received.push({ to, subject: parsed.subject ?? '', text: parsed.text ?? '', parsed });
        if (trouble.dropsAtEnd) sockets.forEach((socket) => socket.destroy());
        else done();
      }, done);
    },
  });
  smtp.server.on('connection', (socket) => sockets.add(socket));
  beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return {
    settings: () => ({
      SMTP_URL: `smtp://shop:secret@127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      PUBLIC_URL: 'https://shop.example.com',
    }),
    mailTo: (address) => received.filter(({ to }) => to.includes(address)),
    refusals,
    trouble,
  };
}

/** As if she had followed the link in the confirmation mail. */
export async function confirmSender({ database }: App, accountId: string): Promise<void> {
  await database.writer.updateTable('accounts').set({ emailConfirmed: 1 }).where('id', '=', accountId).execute();
}
