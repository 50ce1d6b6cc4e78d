import { DEFAULT_SETTINGS, type Settings } from '@direct-sales/contract';
import type { AccountRow } from './tables/accounts';

/** The row that owns the shared catalog and corporate coupons. Every account can read them; nobody signs in to it. */
export const OPERATOR_ID = 'operator';

/** What she has entered for the wholesale cart. Its lines follow from her stock. */
export interface CartSettings {
  id: string;
  couponCodes: string[];
  shippingRateCents?: number;
  taxPercent?: number;
  taxCents?: number;
  note?: string | null;
}

export interface Account extends Omit<AccountRow, 'settings' | 'cart'> {
  settings: Settings;
  cart: CartSettings;
}

export function toAccount(row: AccountRow): Account {
  const settings = { ...DEFAULT_SETTINGS, ...(JSON.parse(row.settings) as Partial<Settings>) };
  return { ...row, settings, cart: JSON.parse(row.cart) as CartSettings };
}
