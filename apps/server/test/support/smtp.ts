import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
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
}

/** A real SMTP server on the loopback address, for one test file. */
export function useSmtp(): TestSmtp {
  const received: ReceivedMail[] = [];
  const refusals = new Map<string, number>();
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const responseCode = refusals.get(address);
      done(responseCode ? Object.assign(new Error('Refused'), { responseCode }) : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((parsed) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        received.push({ to, subject: parsed.subject ?? '', text: parsed.text ?? '', parsed });
        done();
      }, done);
    },
  });
  beforeAll(() => once(smtp.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => new Promise<void>((resolve) => smtp.close(resolve)));
  return {
    settings: () => ({
      SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
      PUBLIC_URL: 'https://shop.example.com',
    }),
    mailTo: (address) => received.filter(({ to }) => to.includes(address)),
    refusals,
  };
}

/** As if she had followed the link in the confirmation mail. */
export async function confirmSender({ database }: App, accountId: string): Promise<void> {
  await database.writer.updateTable('accounts').set({ emailConfirmed: 1 }).where('id', '=', accountId).execute();
}
