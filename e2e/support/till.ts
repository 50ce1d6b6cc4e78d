import type { Page } from '@playwright/test';
import type { Consultant } from './consultant';
import { expect } from './index';

/** Waits until the phone has its copy of her products, so that she can sell with no signal. */
export function untilCopied(page: Page): Promise<void> {
  return expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toMatch(/copy\/head/);
}

/** The entries of her outbox, as the phone has stored them. */
export function storedOutbox(page: Page, { session }: Consultant): Promise<unknown[]> {
  return page.evaluate((id) => {
    const key = Object.keys(localStorage).find((each) => each.includes(id) && each.endsWith('outbox')) ?? '';
    return JSON.parse(JSON.parse(localStorage[key]).entries);
  }, session.user.id);
}
