import { AFTER_DELIVERY, afterDelivery, birthdaysBetween, oldestFollowedDay } from '@direct-sales/domain';
import type { Occasion } from '@direct-sales/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Books } from '../../db/books';
import type { FollowUpRow } from '../../db/tables/follow-ups';
import { withAvailability } from '../catalog/browse';
import { findProducts } from '../catalog/product-rows';
import { selectContacts } from '../contacts/contact-rows';
import { hasProduct } from '../orders/line-rows';

/*
 * Follow-ups after a delivery and on a birthday are worked out at each reading, so a change of her settings, a birthday
 * or an order needs no upkeep. One is stored only once she has closed it or put it off.
 */

export type StoredFollowUp = Omit<FollowUpRow, 'accountId'>;

export interface OpenFollowUp {
  row: StoredFollowUp;
  dueOn: string | null;
  /** The last day on which it is listed, if it lapses. */
  lastOn?: string;
}

type Scope = { through: string; contactId?: string };
type ContactOccasion = { contactId: string; occasion: Occasion };

/** The id of one that comes by itself. */
function idOf({ kind, about, contactId }: Pick<StoredFollowUp, 'kind' | 'about' | 'contactId'>): string {
  return `${kind}_${about}_${contactId}`;
}

/** Whose it is, if that is such an id. */
export const contactIdIn = (id: string): string | undefined => id.split('_')[2];

const isOf = (column: string, id?: string): RawBuilder<SqlBool> => (id ? sql`${sql.ref(column)} = ${id}` : sql`true`);

const followed: typeof selectContacts = (books) => selectContacts(books).where('status', '!=', 'inactive');

export function isDue({ dueOn, lastOn }: OpenFollowUp, day: string): boolean {
  return dueOn !== null && dueOn <= day && day <= (lastOn ?? day);
}

async function deliveryOccasions(books: Books, since: string, contactId?: string): Promise<ContactOccasion[]> {
  const latest = await books
    .select('deliveryDays')
    .select(({ fn }) => ['contactId', fn.max('day').as('day')])
    .where('day', '>=', since)
    .where(isOf('contactId', contactId))
    .where(({ exists }) => exists(followed(books).select('id').where('id', '=', sql.ref<string>('contactId'))))
    .groupBy('contactId')
    .execute();
  const days = [...new Set(latest.map(({ day }) => day))];
  const byDay = new Map(days.map((day) => [day, afterDelivery(day, books.account.settings)]));
  return latest.flatMap(({ contactId, day }) => byDay.get(day)?.map((occasion) => ({ contactId, occasion })) ?? []);
}

async function birthdayOccasions(books: Books, { through, contactId }: Scope): Promise<ContactOccasion[]> {
  const birthdays = birthdaysBetween(books.today, through);
  const monthAndDay = sql<string>`substr(birthday, length(birthday) - 4)`;
  const rows = await followed(books)
    .select(['id', monthAndDay.as('day')])
    .where('birthday', 'is not', null)
    .where(monthAndDay, 'in', [...birthdays.keys()])
    .where(isOf('id', contactId))
    .execute();
  return rows.flatMap(({ id, day }) => {
    const occasion = birthdays.get(day);
    return occasion ? [{ contactId: id, occasion }] : [];
  });
}

function toUntouched({ contactId, occasion: { kind, about, dueOn, lastOn } }: ContactOccasion): OpenFollowUp {
  const row: StoredFollowUp = {
    id: idOf({ kind, about, contactId }),
    contactId,
    kind,
    about,
    status: 'open',
    putOffTo: null,
    productId: null,
    note: null,
    askedAt: null,
    closedAt: null,
  };
  return { row, dueOn, lastOn };
}

/** When each stored one is due. One for a product that has been deleted is left out. */
export async function withDueDays(books: Books, rows: readonly StoredFollowUp[]): Promise<OpenFollowUp[]> {
  const { today } = books;
  const products = await findProducts(books, new Set(rows.flatMap(({ productId }) => productId ?? [])));
  const items = await withAvailability(books, [...products.values()]);
  const inStock = new Set(items.filter(({ available }) => available > 0).map(({ id }) => id));
  return rows.flatMap((row) => {
    if (row.productId === null) return [{ row, dueOn: row.putOffTo ?? row.about }];
    if (!products.has(row.productId)) return [];
    return [{ row, dueOn: inStock.has(row.productId) ? (row.putOffTo ?? today) : null }];
  });
}

/** One that she has put off still needs its delivery to be the customer's latest. */
async function stillStanding(books: Books, rows: readonly StoredFollowUp[]): Promise<StoredFollowUp[]> {
  const isAfterDelivery = (row: StoredFollowUp): boolean => AFTER_DELIVERY.some((kind) => kind === row.kind);
  if (!rows.some(isAfterDelivery)) return [...rows];
  const latest = await books
    .select('deliveryDays')
    .select(({ fn }) => ['contactId', fn.max('day').as('day')])
    .where('contactId', 'in', books.select('followUps').select('contactId').where('closedAt', 'is', null))
    .groupBy('contactId')
    .execute();
  const days = new Map(latest.map(({ contactId, day }) => [contactId, day]));
  return rows.filter((row) => !isAfterDelivery(row) || days.get(row.contactId) === row.about);
}

/** Whether the contact has ordered the product since she asked for it. A cart or a cancelled order does not count. */
function isBoughtSince(books: Books): RawBuilder<SqlBool> {
  const orders = books
    .select('orders')
    .select('orders.id')
    .where('orders.contactId', '=', sql.ref<string>('followUps.contactId'))
    .where('orders.createdAt', '>=', sql.ref<number>('followUps.askedAt'))
    .where('orders.status', 'not in', ['draft', 'cancelled'])
    .where(hasProduct(books, sql.ref<string>('followUps.productId')));
  return sql`("askedAt" is not null and exists ${orders})`;
}

/** Every open one that is stored, and those that come by themselves between today and `through`. */
export async function openFollowUps(books: Books, scope: Scope): Promise<OpenFollowUp[]> {
  const { today } = books;
  const since = oldestFollowedDay(today, books.account.settings);
  const occasions = [
    ...(await deliveryOccasions(books, since, scope.contactId)),
    ...(await birthdayOccasions(books, scope)),
  ].filter(({ occasion: { dueOn, lastOn } }) => dueOn <= scope.through && lastOn >= today);

  const stored = books.select('followUps').where(isOf('contactId', scope.contactId));
  const recent = await stored.select(['kind', 'about', 'contactId']).where('about', '>=', since).execute();
  const handled = new Set(recent.map(idOf));
  const untouched = occasions.map(toUntouched).filter(({ row }) => !handled.has(row.id));
  const open = await stored
    .selectAll()
    .where('closedAt', 'is', null)
    .where(({ not }) => not(isBoughtSince(books)))
    .execute();
  return [...untouched, ...(await withDueDays(books, await stillStanding(books, open)))];
}

export async function countDueFollowUps(books: Books): Promise<number> {
  const { today } = books;
  return (await openFollowUps(books, { through: today })).filter((open) => isDue(open, today)).length;
}
