import type { Page } from '@playwright/test';
import { expect, field, shown } from '../support';
import type { Network } from '../support/network';
import { row } from '../support/selling';
import { keyIn } from '../support/stock';
import type { Taps } from '../support/taps';
import { dollars } from './books';

/** What a day's work has to hand. */
export interface Day {
  page: Page;
  taps: Taps;
  network: Network;
  newCustomer: () => Promise<Page>;
}

export async function openTab({ page, taps }: Day, name: string | RegExp): Promise<void> {
  await taps.on(page.getByRole('tab', { name }));
}

export async function openFromMore(day: Day, title: string): Promise<void> {
  await openTab(day, 'More');
  await day.taps.on(new RegExp(`^${title}`));
}

export async function pick({ page, taps }: Day, ...products: string[]): Promise<void> {
  for (const name of products) await taps.on(row(page, name));
}

/** With the contact picker open. */
export async function addContact({ page, taps }: Day, name: string, phone = ''): Promise<void> {
  await taps.on(/^New contact/);
  await field(page, 'Name').fill(name);
  await field(page, 'Phone').fill(phone);
  await taps.on('Add contact');
}

/** Records whole dollars, or else all that is left. */
export async function pay({ page, taps }: Day, tender: 'Cash' | 'Check' | 'Venmo', amount?: number): Promise<void> {
  await taps.on(row(page, tender === 'Venmo' ? 'Other' : tender));
  if (tender === 'Venmo') await taps.on(tender);
  if (amount) await keyIn(page, amount);
  await taps.on('Record payment');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function expectPaid({ page }: Day, cents: number): Promise<void> {
  await expect(shown(page, `Paid in full: ${dollars(cents)}`)).toBeVisible();
}

export async function expectShelf(day: Day, units: Record<string, number>): Promise<void> {
  await openTab(day, 'Inventory');
  for (const [name, qty] of Object.entries(units)) {
    const figure = String(qty).replace('-', '[-−]');
    await expect(day.page.getByRole('button', { name: new RegExp(`^${name} .* ${figure} min \\d`) })).toBeVisible();
  }
}
