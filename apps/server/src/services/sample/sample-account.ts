import type { App } from '../../app';
import type { Books } from '../../db/books';
import { newId } from '../../ids';
import { DAY } from '../../time';
import { createAccount } from '../accounts/accounts';
import { liveSampleMonth } from './sample-month';
import { SampleShop } from './sample-shop';

const LIFETIME = 7 * DAY;

/** A practice account with a month of business in it. It has no password, and is removed after a week. */
export async function createSampleAccount(app: App, timeZone: string, origin: string): Promise<Books> {
  const account = { email: `${newId()}@sample.invalid`, passwordHash: null, displayName: 'Sample shop', timeZone };
  const books = await createAccount(app, { ...account, practice: true, expiresAt: Date.now() + LIFETIME }, origin);
  await liveSampleMonth(new SampleShop(books));
  return books;
}
