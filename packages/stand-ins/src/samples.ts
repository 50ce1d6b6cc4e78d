import type { ApiAnswer } from '@direct-sales/api-client';
import {
  DEFAULT_SETTINGS,
  type CatalogItem,
  type Changes,
  type Contact,
  type Page,
  type StockLevel,
  type User,
} from '@direct-sales/contract';

/* Valid records for the fake API to answer with. A test names only the fields that it cares about. */

export function onePage<Item>(...items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

export function sampleUser(changes: Partial<User> = {}): User {
  return {
    ...DEFAULT_SETTINGS,
    id: 'user-1',
    email: 'consultant@example.com',
    emailConfirmed: false,
    displayName: 'Dana Reyes',
    slug: 'dana-reyes',
    timeZone: 'America/Chicago',
    practice: false,
    gatewayConnected: false,
    merchantStatus: 'none',
    merchantAccountId: null,
    expiresAt: null,
    ...changes,
  };
}

export function sampleHome(changes: Partial<ApiAnswer<'getHome'>> = {}): ApiAnswer<'getHome'> {
  return {
    ordersToFulfill: 0,
    lowStock: 0,
    unpaidInvoices: 0,
    todaysParties: 0,
    unreadChats: 0,
    wholesaleCartProducts: 0,
    wholesaleOrdersDue: 0,
    firstWholesaleOrderDueId: null,
    messagesToSend: 0,
    requests: 0,
    reportedPayments: 0,
    unreadNotifications: 0,
    followUpsDue: 0,
    salesTodayCents: 0,
    salesThisMonthCents: 0,
    firstSteps: [],
    ...changes,
  };
}

export function sampleContact(changes: Partial<Contact> = {}): Contact {
  return {
    id: 'contact-1',
    name: 'Maya Chen',
    email: null,
    phone: null,
    otherEmails: [],
    otherPhones: [],
    differentFrom: [],
    address: null,
    birthday: null,
    tags: [],
    note: null,
    status: 'customer',
    creditBalanceCents: 0,
    halfPriceItems: 0,
    createdAt: '2026-03-02T15:00:00.000Z',
    ...changes,
  };
}

export function sampleProduct(changes: Partial<CatalogItem> = {}): CatalogItem {
  return {
    id: 'product-1',
    source: 'custom',
    sku: 'LIP-01',
    name: 'Rose lip balm',
    description: null,
    variant: null,
    category: null,
    packSize: null,
    barcode: null,
    priceCents: 2000,
    wholesaleCents: 1000,
    imageUrl: null,
    components: [],
    discontinued: false,
    shared: false,
    available: 5,
    ...changes,
  };
}

let syncs = 0;

type Copied = Partial<Pick<Changes, 'stock' | 'contacts' | 'coupons' | 'parties'>> & { products?: CatalogItem[] };

/** A whole first sync. A product that `stock` does not name has what it says is available. */
export function sampleChanges({ products = [], stock = [], ...rest }: Copied = {}): Changes {
  const named = new Set(stock.map(({ productId }) => productId));
  const unnamed = products.filter(({ id, source }) => source !== 'bundle' && !named.has(id));
  return {
    ...{ cursor: `sample-${(syncs += 1)}`, more: false, reset: true, settings: null },
    ...{ contacts: [], coupons: [], parties: [], ...rest, products },
    stock: [...stock, ...unnamed.map(({ id, available }) => sampleLevel({ productId: id, qty: available }))],
    removed: { products: [], stock: [], contacts: [], coupons: [], parties: [] },
  };
}

export function sampleLevel(changes: Partial<StockLevel> = {}): StockLevel {
  return {
    ...{ productId: 'product-1', costCents: 1000, needsCost: false, updatedAt: '2026-03-02T15:00:00.000Z' },
    ...{ qty: 5, minQty: 0, held: 0, incoming: 0, owed: 0, inCart: 0, setAside: 0, handedOver: 0, ...changes },
  };
}
