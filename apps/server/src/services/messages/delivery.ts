import type { App } from '../../app';
import { openBooks, type Books, type Transaction } from '../../db/books';
import { countRows } from '../../db/count';
import { describeError } from '../../log';
import { DAY, MINUTE } from '../../time';
import { CUT_SHORT, faultOf, type MailError } from './mail-faults';
import { canMailFor, sendMail } from './mailer';
import { changeMessage, WITHDRAWN, type StoredMessage } from './queue';
import { wordingOf } from './writers';

/** How many messages the server mails for one account in any 24 hours. */
export const DAILY_MAIL_CAP = 200;

const RETRY_MINUTES = [1, 5, 30, 120];
/** A row still `mailing` after this long belongs to a process that died. */
const CLAIM_LASTS = 10 * MINUTE;
const MOST_PER_RUN = 500;

type Change = Partial<StoredMessage>;

const handOver = (problem: string | null): Change => ({ status: 'ready', dueAt: null, problem });

async function obstacle(tx: Transaction, row: StoredMessage): Promise<Change | null> {
  if (row.status === 'mailing') return handOver(CUT_SHORT);
  if (!row.email || !canMailFor(tx.app, tx.account)) return handOver(null);
  const others = tx.select('outbox').where('id', '!=', row.id);
  const tried = await countRows(others.where('triedAt', '>', tx.now - DAY));
  return tried < DAILY_MAIL_CAP ? null : handOver(`At most ${DAILY_MAIL_CAP} e-mails a day are sent for you.`);
}

/** Takes a message under the account's lock, so that of several processes only one gets it, and writes it afresh. */
async function claim(tx: Transaction, id: string): Promise<StoredMessage | null> {
  const due = tx.select('outbox').selectAll().where('id', '=', id).where('dueAt', '<=', tx.now);
  const stored = await due.executeTakeFirst();
  if (!stored) return null;
  const wording = await wordingOf(tx, stored);
  const row = { ...stored, ...wording };
  const stop = wording ? await obstacle(tx, row) : WITHDRAWN;
  const claimed: Change = {
    status: 'mailing',
    attempts: row.attempts + 1,
    triedAt: tx.now,
    dueAt: tx.now + CLAIM_LASTS,
  };
  await changeMessage(tx, id, stop ?? { ...wording, ...claimed });
  return stop ? null : row;
}

async function afterFailure(tx: Transaction, row: StoredMessage, error: MailError): Promise<Change> {
  // Nothing withdraws a message while it is being mailed.
  if (!(await wordingOf(tx, row))) return WITHDRAWN;
  const { final, problem } = faultOf(error);
  const minutes = final ? undefined : RETRY_MINUTES[row.attempts];
  return minutes ? { status: 'queued', dueAt: tx.now + minutes * MINUTE } : handOver(problem);
}

/** Answers false if the SMTP server takes no mail at all. */
async function deliver(books: Books, id: string): Promise<boolean> {
  const row = await books.transact((tx) => claim(tx, id));
  if (!row?.email) return true;
  try {
    await sendMail(books.app, { to: row.email, subject: row.subject, text: row.text, sender: books.account });
  } catch (thrown) {
    const error = thrown as MailError;
    const { code, command, responseCode } = error;
    books.app.log.warn('A message could not be mailed', { messageId: id, code, command, responseCode });
    await books.transact(async (tx) => changeMessage(tx, id, await afterFailure(tx, row, error)));
    return !faultOf(error).general;
  }
  await books.transact((tx) => changeMessage(tx, id, { status: 'mailed', dueAt: null, sentAt: tx.now }));
  return true;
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
