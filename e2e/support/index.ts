import { test as base, expect, type Locator, type Page } from '@playwright/test';
import { Consultant } from './consultant';
import { Network } from './network';
import { startServer, workerServer, type TestServer } from './server';
import { Taps } from './taps';

export { expectAccessible } from './accessibility';
export { PASSWORD } from './consultant';
export { expect };

/** What Chromium logs for a refusal or a broken connection, both of which tests bring about on purpose. */
const EXPECTED_LINES = /status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|CONNECTION_RESET)|^WebSocket connection/;

interface Fixtures {
  /** A new real account. */
  consultant: Consultant;
  /** A new practice account, which has the sandbox gateway. */
  practiceConsultant: Consultant;
  taps: Taps;
  network: Network;
  consoleErrors: string[];
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: workerServer(startServer),
  baseURL: ({ server }, use) => use(server.url),
  consultant: async ({ page, server }, use) => use(await Consultant.signUp(page, server.url, false)),
  practiceConsultant: async ({ page, server }, use) => use(await Consultant.signUp(page, server.url, true)),
  taps: ({ page }, use) => use(new Taps(page)),
  network: ({ page }, use) => use(new Network(page)),
  consoleErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      context.on('weberror', (thrown) => errors.push(String(thrown.error().stack)));
      context.on('console', (line) => {
        if (line.type() === 'error' && !EXPECTED_LINES.test(line.text())) errors.push(line.text());
      });
      await use(errors);
      expect(errors, 'errors in the console').toEqual([]);
    },
    { auto: true },
  ],
});

/** Text on the screen in view. Covered screens stay in the page, where `getByText` alone would find them too. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** A text field on the screen in view, by its whole label. */
export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true });
}
