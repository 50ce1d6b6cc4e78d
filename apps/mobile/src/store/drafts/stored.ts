import type { Migrations } from '../persistence';

/* A draft as the phone stores it. These types borrow from no other, so they change only here, with a migration. */

/** What a line remembers of its product, so that it can be shown and priced whatever becomes of that. */
export interface CartProduct {
  id: string;
  name: string;
  source: 'corporate' | 'custom' | 'bundle';
  components: { productId: string; qty: number }[];
  priceCents: number;
  imageUrl?: string | null;
  discontinued?: boolean;
  available?: number;
}

interface Reduction {
  type: 'amount' | 'percent';
  value: number;
}

export interface CartLine {
  /** Unique within its cart. */
  key: string;
  product: CartProduct;
  qty: number;
  fulfillment: 'inventory' | 'dropship' | 'openOrder';
  discount: Reduction | null;
  halfPriceQty: number;
  /** Her own price, in place of the product's. */
  unitCents?: number | null;
  /** The stored order's line that this one is. */
  lineId?: string;
}

/** What she has entered for one sale, as plain data. A null rate follows her settings. */
export interface Cart {
  lines: CartLine[];
  couponCodes: string[];
  /** For the whole order. */
  discount?: Reduction | null;
  creditCents: number;
  handOver: boolean;
  taxPercent: number | null;
  taxRateId?: string | null;
  shippingRateCents: number | null;
  address: string | null;
  note: string | null;
}

/** A customer who is not a contact yet. She becomes one when the order reaches the server. */
export interface Guest {
  /** The id that her contact will have, so that all her carts and sales on this phone go to one. */
  guestId?: string;
  name: string;
  email?: string | null;
  phone?: string | null;
}

/** A sale that only this phone knows of, or changes to a stored order that have not been sent. */
export interface Draft {
  id: string;
  cart: Cart;
  /** A contact, a guest (who has no `contactId`), or null for a walk-up sale. */
  customer: (Guest & { contactId?: string }) | null;
  partyId: string | null;
  /** Where the cart's `handOver` came from: her habit, which it follows as the customer changes, or her own tap. */
  delivery?: 'usual' | 'chosen';
  /** The stored order that this changes, at the revision that she started from. */
  order: { id: string; number: number; revision: number } | null;
  /** Whether it was the same as that order when the server last answered for it. Her next change ends this. */
  asStored?: boolean;
  /** As last shown in the builder. */
  totalCents: number;
  updatedAt: string;
}

type Drafts<Before = unknown> = { byId: Record<string, Draft & Before> };

export const draftMigrations: Migrations = {
  2: ({ byId }: Drafts<{ firstTry?: unknown }>): Drafts => ({
    byId: Object.fromEntries(Object.entries(byId).map(([id, { firstTry, ...draft }]) => [id, draft])),
  }),
};
