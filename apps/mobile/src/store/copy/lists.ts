import type { ApiRequest } from '@direct-sales/api-client';
import type { RouteName, StockLevel } from '@direct-sales/contract';
import {
  codeTest,
  contactSearchQuery,
  dayOf,
  fold,
  hasTag,
  hasWords,
  nameSearchText,
  isLow,
  searchText,
  searchWords,
} from '@direct-sales/domain';
import type { Product } from '@direct-sales/domain';
import type { RowOf } from '../api/route-kinds';
import type { Shop } from './shop';

export interface Clock {
  now: number;
  timeZone: string;
}

type ListName = 'listProducts' | 'listInventory' | 'listContacts' | 'listCoupons' | 'listParties';
type Query<Name extends ListName> = NonNullable<ApiRequest<Name>['query']>;

interface LocalList<Name extends ListName> {
  /** The filters that the copy knows, besides `q` and `limit`. A request with any other goes to the server. */
  filters: (keyof Query<Name>)[];
  /** At most `limit` rows, or undefined where the copy does not hold what is asked for. */
  rows: (shop: Shop, query: Query<Name>, limit: number, clock: Clock) => RowOf<Name>[] | undefined;
}

const STOCK_FILTERS = {
  kept: (item: StockLevel) => item.qty !== 0 || item.minQty > 0,
  low: ({ qty, minQty }: StockLevel, { discontinued }: Product) => isLow({ qty, minQty, discontinued }),
  clearance: (item: StockLevel, product: Product) => item.qty > 0 && product.discontinued,
  owed: (item: StockLevel) => item.owed > 0,
  out: (item: StockLevel) => item.qty <= 0,
  needsCost: (item: StockLevel) => item.needsCost,
};
const STOCK_FILTER_NAMES = Object.keys(STOCK_FILTERS) as (keyof typeof STOCK_FILTERS)[];

function inCategory({
  category,
  uncategorized,
}: Pick<Query<'listProducts'>, 'category' | 'uncategorized'>): (product: Product) => boolean {
  if (!category) return (product) => !uncategorized || product.category === null;
  const key = fold(category);
  return (product) => product.category !== null && fold(product.category) === key;
}

const LISTS: { [Name in ListName]: LocalList<Name> } = {
  listProducts: {
    filters: ['source', 'stocked', 'code', 'ids', 'category', 'uncategorized'],
    rows(shop, { q, source, stocked, code, ids, ...group }, limit) {
      const isInGroup = inCategory(group);
      const hasTheCode = code ? codeTest(code) : undefined;
      const { products } = shop.tables;
      return (ids === undefined ? products : products.only(ids.split(','))).search(
        searchWords(q),
        limit,
        (product, text) => {
          const isListed = (!source || product.source === source) && !(stocked && product.source === 'bundle');
          const isNamed = !hasTheCode || hasTheCode(product, text);
          return isListed && isNamed && isInGroup(product) && shop.catalogItem(product);
        },
      );
    },
  },
  listInventory: {
    filters: [...STOCK_FILTER_NAMES, 'category', 'uncategorized'],
    rows(shop, query, limit) {
      const isInGroup = inCategory(query);
      const tests = STOCK_FILTER_NAMES.filter((name) => query[name]).map((name) => STOCK_FILTERS[name]);
      return shop.tables.products.search(searchWords(query.q), limit, (product) => {
        const level = isInGroup(product) && shop.levelOf(product.id);
        return level && tests.every((test) => test(level, product)) && shop.inventoryItem(product);
      });
    },
  },
  listContacts: {
    filters: ['status', 'tag'],
    rows: ({ tables }, { q, status, tag }, limit) =>
      tables.contacts.search(
        searchWords(contactSearchQuery(q)),
        limit,
        (row) => (!status || row.status === status) && (!tag || hasTag(row, tag)) && row,
      ),
  },
  listCoupons: {
    filters: ['owner'],
    rows: ({ tables }, { owner }, limit) =>
      tables.coupons.search([], limit, (row) => (!owner || row.owner === owner) && row),
  },
  listParties: {
    filters: ['open', 'today'],
    rows(shop, { q, open, today }, limit, { now, timeZone }) {
      if (!open && !today) return undefined;
      return shop.tables.parties.search([], limit, (party) => {
        const isFound = hasWords(
          searchText(party.title, ...party.hostNames.map(nameSearchText), party.location),
          searchWords(q),
        );
        const isDue = !today || dayOf(Date.parse(party.startsAt), timeZone) === dayOf(now, timeZone);
        return isFound && isDue && shop.party(party, now);
      });
    },
  },
};

export const COPIED_LISTS = Object.keys(LISTS) as ListName[];

export const isCopiedList = (name: RouteName): boolean => name in LISTS;

/** The first rows of a list as the server would give them, or undefined where only the server can say. */
export function localRows(
  shop: Shop,
  name: RouteName,
  query: Record<string, unknown>,
  limit: number,
  clock: Clock,
): unknown[] | undefined {
  const list = LISTS[name as ListName] as LocalList<ListName> | undefined;
  const known = ['q', 'limit', ...(list?.filters ?? [])];
  const isKnown = Object.entries(query).every(([filter, value]) => value === undefined || known.includes(filter));
  return isKnown ? list?.rows(shop, query, limit, clock) : undefined;
}
