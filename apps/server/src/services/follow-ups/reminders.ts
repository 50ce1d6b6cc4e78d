import type { Reminder } from '@direct-sales/contract';
import { countOf, describeDay, formatMoney, momentAt, shiftDay } from '@direct-sales/domain';
import type { Books } from '../../db/books';
import { iso, MINUTE } from '../../time';
import { findHeads } from '../orders/many-orders';
import { IS_OPEN } from '../parties/party-rows';
import { isDue, openFollowUps } from './open';

/** iOS keeps 64 scheduled notifications for an app. */
const MOST = 60;
const DAYS_AHEAD = 30;
const BEFORE_PARTY = 120 * MINUTE;

/** `text` goes on from "As of March 1,": the phone rings it whatever has happened since it last asked. */
type Planned = Omit<Reminder, 'id' | 'at'> & { at: number };

/** One for each day on which a follow-up falls due. It counts those that are left from before, too. */
async function followUpReminders(books: Books, timeOn: (day: string) => number): Promise<Planned[]> {
  const { today } = books;
  const through = shiftDay(today, DAYS_AHEAD);
  const open = await openFollowUps(books, { through });
  const days = new Set(open.flatMap(({ dueOn }) => (dueOn && dueOn >= today && dueOn <= through ? dueOn : [])));
  return [...days].map((day) => {
    const text = `you had ${countOf(open.filter((followUp) => isDue(followUp, day)).length, 'follow-up')} for today.`;
    return { kind: 'followUpsDue', refId: day, at: timeOn(day), text };
  });
}

async function partyReminders(books: Books): Promise<Planned[]> {
  const parties = await books
    .select('parties')
    .select(['id', 'title', 'startsAt'])
    .where(IS_OPEN)
    .where('startedEarly', '=', 0)
    .where('startsAt', '>', books.now + BEFORE_PARTY)
    .orderBy('startsAt')
    .limit(MOST)
    .execute();
  const clock = new Intl.DateTimeFormat('en-US', { timeStyle: 'short', timeZone: books.account.settings.timeZone });
  return parties.map(({ id, title, startsAt }) => {
    const text = `${title} was set to start at ${clock.format(startsAt)}.`;
    return { kind: 'partySoon', refId: id, at: startsAt - BEFORE_PARTY, text };
  });
}

async function invoiceReminders(books: Books, timeOn: (day: string) => number): Promise<Planned[]> {
  const invoices = await books
    .select('invoices')
    .select(['id', 'orderId', 'dueDate'])
    .where('status', '=', 'sent')
    .where('dueDate', timeOn(books.today) > books.now ? '>=' : '>', books.today)
    .orderBy('dueDate')
    .orderBy('id')
    .limit(MOST)
    .execute();
  const orderIds = invoices.map(({ orderId }) => orderId);
  const orders = await findHeads(books, orderIds);
  return invoices.flatMap(({ id, orderId, dueDate }) => {
    const order = orders.get(orderId);
    if (!order) return [];
    const text = `${order.contactName} had ${formatMoney(order.balanceCents)} to pay by today on invoice #${order.number}.`;
    return { kind: 'invoiceDue', refId: id, at: timeOn(dueDate), text };
  });
}

export async function listReminders(books: Books): Promise<Reminder[]> {
  const { remindersOn, reminderTime, timeZone } = books.account.settings;
  if (!remindersOn) return [];
  const timeOn = (day: string): number => momentAt(day, reminderTime, timeZone);
  const planned = [
    ...(await followUpReminders(books, timeOn)),
    ...(await partyReminders(books)),
    ...(await invoiceReminders(books, timeOn)),
  ];
  const asOf = `As of ${describeDay(books.today.slice('YYYY-'.length))}`;
  return planned
    .filter(({ at }) => at > books.now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST)
    .map(({ kind, refId, at, text }) => ({
      id: `${kind}_${refId}`,
      kind,
      refId,
      at: iso(at),
      text: `${asOf}, ${text}`,
    }));
}
