import type { ApiAnswer } from '@direct-sales/api-client';
import { DEFAULT_SETTINGS, type CatalogItem, type Contact, type Page, type User } from '@direct-sales/contract';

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
    address: null,
    birthday: null,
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
