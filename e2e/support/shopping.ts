import type { Page } from '@playwright/test';
import { test as base, expect, expectAccessible } from './index';

const PAGE_BYTES = 30_000;

/** `newCustomer` opens a browser of its own, which shares no cookie with any other. */
export const test = base.extend<{ newCustomer: (options?: { javaScriptEnabled: boolean }) => Promise<Page> }>({
  async newCustomer({ browser }, use) {
    const pages: Page[] = [];
    await use(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

/** A public page must be small, fit a phone, and pass axe in both colour schemes. */
export async function expectGoodPage(page: Page, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).first()).toBeVisible();
  expect(Buffer.byteLength(await page.content())).toBeLessThan(PAGE_BYTES);
  expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBe(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expectAccessible(page);
  }
}
