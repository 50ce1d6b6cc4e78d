import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import type { OutboxRow } from '../../db/tables/messages';
import { describeError } from '../../log';
import { DAY, MINUTE } from '../../time';
import { canMailFor, sendMail } from './mailer';

/** How many messages the server mails for one account in any 24 hours. */
export const DAILY_MAIL_CAP = 200;

const RETRY_MINUTES = [1, 5, 30, 120];
/** A row still `mailing` after this long belongs to a process that died. */
const CLAIM_LASTS = 10 * MINUTE;
const MOST_PER_RUN = 500;

type Change = Partial<Omit<OutboxRow, 'accountId' | 'id'>>;

const handOver = (problem: string | null): Change => ({ status: 'ready', dueAt: null, problem });

function change(tx: Transaction, id: string, values: Change): Promise<unknown> {
  return tx.update('outbox').set(values).where('id', '=', id).execute();
}

async function obstacle(tx: Transaction, row: OutboxRow): Promise<Change | null> {
  if (row.status === 'mailing') return handOver('The server stopped while mailing this. It may not have arrived.');
  if (!canMailFor(tx.app, tx.account)) return handOver(null);
  const others = tx.select('outbox').where('id', '!=', row.id);
  const tried = await countRows(others.where('triedAt', '>', tx.now - DAY));
  return tried < DAILY_MAIL_CAP ? null : handOver(`The server mails at most ${DAILY_MAIL_CAP} messages a day for you.`);
}

/** Takes a message under the account's lock, so that of several processes only one gets it. */
async function claim(tx: Transaction, id: string): Promise<OutboxRow | null> {
  const row = await tx
    .select('outbox')
    .selectAll()
    .where('id', '=', id)
    .where('dueAt', '<=', tx.now)
    .executeTakeFirst();
  if (!row) return null;
  const stop = await obstacle(tx, row);
  const claimed = {
    status: 'mailing',
    attempts: row.attempts + 1,
    triedAt: tx.now,
    dueAt: tx.now + CLAIM_LASTS,
  } as const;
  await change(tx, id, stop ?? claimed);
  return stop ? null : row;
}

function afterFailure({ attempts }: OutboxRow, smtpCode: number | undefined): Change {
  if (smtpCode && smtpCode >= 500) return handOver('The mail server refused this message. Check the address.');
  const minutes = RETRY_MINUTES[attempts];
  if (!minutes) return handOver('The mail server did not take this message, though it was tried several times.');
  return { status: 'queued', dueAt: Date.now() + minutes * MINUTE };
}

/** Answers false if the SMTP server could not be reached at all. */
async function deliver(books: Books, id: string): Promise<boolean> {
  const row = await books.transact((tx) => claim(tx, id));
  if (!row?.email) return true;
  let outcome: Change;
  let reached = true;
  try {
    await sendMail(books.app, { to: row.email, subject: row.subject, text: row.text, sender: books.account });
    outcome = { status: 'mailed', dueAt: null, sentAt: Date.now() };
  } catch (error) {
    const { responseCode, code } = error as { responseCode?: number; code?: string };
    books.app.log.warn('A message could not be mailed', { messageId: id, code, responseCode });
    outcome = afterFailure(row, responseCode);
    reached = responseCode !== undefined;
  }
  await books.transact((tx) => change(tx, id, outcome));
  return reached;
}

async function deliverDue(app: App): Promise<void> {
  const due = app.database.reader.selectFrom('outbox').select(['accountId', 'id']).where('dueAt', '<=', Date.now());
  for (const { accountId, id } of await due.orderBy('dueAt').limit(MOST_PER_RUN).execute()) {
    // With the SMTP server down, every further message would only wait out the same time-out.
    if (!(await deliver(await openBooks(app, accountId), id))) return;
  }
}

const runs = new WeakMap<App, { last: Promise<void>; waiting: boolean }>();

/** Mails what is due, after any run that this process has under way. It never rejects. */
export function mailOutbox(app: App): Promise<void> {
  const state = runs.get(app) ?? { last: Promise.resolve(), waiting: false };
  runs.set(app, state);
  if (state.waiting) return state.last;
  state.waiting = true;
  state.last = state.last
    .then(() => {
      state.waiting = false;
      return deliverDue(app);
    })
    .catch((error: unknown) => void app.log.error('Mailing the outbox failed', describeError(error)));
  return state.last;
}

/** Settles once the mail under way is recorded, so that the database can close. */
export async function finishMailing(app: App): Promise<void> {
  await runs.get(app)?.last;
}
