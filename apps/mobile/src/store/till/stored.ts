import type { Migrations } from '../persistence';

/* What the till keeps on the phone. These types change only here, with a migration. */

/** How she usually sells, as learned from her sales. */
export interface Habits {
  /** Whether she last chose to hand over. Null until she has chosen. */
  handsOver: { walkUp: boolean | null; customer: boolean | null };
  /** The apps that she was paid with, such as Venmo, the latest first. */
  apps: string[];
}

export const tillMigrations: Migrations = { 1: (stored: Habits) => stored };

/** Something that she was handed. The amount is what she kept of it. */
export interface Handed {
  method: 'cash' | 'check' | 'other';
  label: string | null;
  amountCents: number;
  changeCents: number;
}
