import type { App } from '../../app';
import type { Books } from '../../db/books';
import { newId } from '../../ids';
import { DAY } from '../../time';
import { createAccount } from '../accounts/accounts';

export function createSampleAccount(app: App, timeZone: string, origin: string): Promise<Books> {
  const account = { email: `${newId()}@sample.invalid`, passwordHash: null, displayName: 'Sample shop', timeZone };
  return createAccount(app, { ...account, practice: true, expiresAt: Date.now() + 7 * DAY }, origin);
}
