import type { Locator, Page } from '@playwright/test';

/** Taps and counts, so that a test can hold a job to its number of taps. */
export class Taps {
  count = 0;

  constructor(private readonly page: Page) {}

  /** Taps a control, or the button of that name. A string is the whole name. */
  async on(target: Locator | string | RegExp): Promise<void> {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await (isName ? this.page.getByRole('button', { name: target, exact: true }) : target).click();
    this.count += 1;
  }
}
