import { stockLevelSchema, type Changes, type ChangesQuery, type Party, type StockLevel } from '@direct-sales/contract';
import type { Product } from '@direct-sales/domain';
import { sql, type SqlBool } from 'kysely';
import { OPERATOR_ID } from '../../db/account';
import type { Books } from '../../db/books';
import type { ChangeRow, CopiedTable } from '../../db/tables/changes';
import { userOf } from '../accounts/accounts';
import { withCosts } from '../catalog/bundles';
import { findListedProducts } from '../catalog/product-rows';
import { toContact } from '../contacts/contact-rows';
import { findCouponsById } from '../coupons/coupons';
import { inBatches } from '../imports/batches';
import { IS_OPEN, toPartyRecord } from '../parties/party-rows';
import { describeParty } from '../parties/reading';
import { inventoryItemsOf } from '../stock/inventory';
import { fingerprint, firstCursor, readCursor, writeCursor, type Place } from './cursor';

type Entry = Omit<ChangeRow, 'accountId'>;

/** One owner's changes after a place. A row that is written again moves to the end, so none can be passed over. */
function readLog({ db }: Books, owner: string, after: Place, limit: number): Promise<Entry[]> {
  return db
    .selectFrom('changes')
    .select(['revision', 'id', 'kind'])
    .where('accountId', '=', owner)
    .where(sql<SqlBool>`(revision, id, kind) > (${sql.join(after)})`)
    .orderBy('revision')
    .orderBy('id')
    .orderBy('kind')
    .limit(limit)
    .execute();
}

function placeAfter(entries: Entry[], before: Place): Place {
  const last = entries.at(-1);
  return last ? [last.revision, last.id, last.kind] : before;
}

/** An item's cost can follow its product's, so a product brings its stock along. */
async function catalogAmong(
  books: Books,
  ids: Set<string>,
  productIds: Set<string>,
): Promise<Pick<Changes, 'products' | 'stock'>> {
  const [products, stock]: [Product[], StockLevel[]] = [[], []];
  for await (const batch of inBatches([...ids])) {
    const listed = await findListedProducts(books, batch);
    const changed = listed.filter(({ id }) => productIds.has(id));
    products.push(...(await withCosts(books, changed)));
    const stocked = listed.filter(({ source }) => source !== 'bundle');
    stock.push(...(await inventoryItemsOf(books, stocked)).map((item) => stockLevelSchema.parse(item)));
  }
  return { products, stock };
}

/** A party shows its hosts' names and credit, and the title of the one it was booked from, so it changes with them too. */
async function openPartiesAmong(books: Books, ids: Set<string>, contactIds: Set<string>): Promise<Party[]> {
  if (ids.size + contactIds.size === 0) return [];
  const open = (await books.select('parties').selectAll().where(IS_OPEN).execute()).map(toPartyRecord);
  const changed = open.filter(
    ({ id, hostIds, bookedFromId }) =>
      ids.has(id) || ids.has(bookedFromId ?? '') || hostIds.some((hostId) => contactIds.has(hostId)),
  );
  const parties = [];
  for (const party of changed) parties.push(await describeParty(books, party));
  return parties;
}

/** The present state of the records that some entries name. Whatever is no longer there is removed. */
async function recordsOf(books: Books, entries: Entry[]): Promise<Pick<Changes, CopiedTable | 'removed'>> {
  const idsOf = (...kinds: CopiedTable[]) =>
    new Set(entries.filter(({ kind }) => kinds.includes(kind)).map(({ id }) => id));
  const missing = (kind: CopiedTable, present: { id: string }[]): string[] => {
    const ids = idsOf(kind);
    for (const { id } of present) ids.delete(id);
    return [...ids];
  };

  const { products, stock } = await catalogAmong(books, idsOf('products', 'stock'), idsOf('products'));
  const people = await books.find('contacts', 'id', [...idsOf('contacts')]);
  const contacts = people.filter(({ deletedAt }) => deletedAt === null).map(toContact);
  const coupons = await findCouponsById(books, [...idsOf('coupons')]);
  const parties = await openPartiesAmong(books, idsOf('parties'), idsOf('contacts'));
  const goneProducts = missing('products', products);
  return {
    products,
    stock,
    contacts,
    coupons,
    parties,
    removed: {
      products: goneProducts,
      stock: goneProducts,
      contacts: missing('contacts', contacts),
      coupons: missing('coupons', coupons),
      parties: missing('parties', parties),
    },
  };
}

/** A page of what has changed since a cursor: first in her own records, and then in the operator's. */
export async function listChanges(books: Books, { since, limit }: ChangesQuery): Promise<Changes> {
  const given = readCursor(books, since);
  const cursor = given ?? firstCursor(books);
  const own = await readLog(books, books.account.id, cursor.own, limit);
  const shared = await readLog(books, OPERATOR_ID, cursor.shared, limit - own.length);
  const user = userOf(books);
  const settings = fingerprint(user);
  return {
    cursor: writeCursor({
      ...cursor,
      own: placeAfter(own, cursor.own),
      shared: placeAfter(shared, cursor.shared),
      settings,
    }),
    more: own.length + shared.length === limit,
    reset: !given,
    settings: settings === cursor.settings ? null : user,
    ...(await recordsOf(books, [...own, ...shared])),
  };
}
