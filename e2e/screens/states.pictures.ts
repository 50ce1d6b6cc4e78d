import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect } from '../support';
import { accessibilityFaults } from '../support/accessibility';
import { isApi } from '../support/network';
import { enlargeText } from '../tour/large-text';
import { layoutFaults } from '../tour/layout-faults';
import { lengthenNames } from '../tour/long-names';
import { test as tour } from '../tour/sample';
import { SIDE_STOPS } from '../tour/side-stops';
import { STOPS, type Stop } from '../tour/stops';
import { drawn, open, reopenOffline, settled, visit } from '../tour/visit';

const FOLDER = path.join(import.meta.dirname, '../../.cache/screens');
const SMALL = { width: 360, height: 640 };
const SIZES = [SMALL, { width: 390, height: 844 }, { width: 1280, height: 800 }];
/** Shows what a phone has to scroll to. */
const TALL = { width: 360, height: 1920 };

const stops = Object.entries<Stop>({ ...STOPS, ...SIDE_STOPS });
/** The screens themselves, which have a state for each thing that the server can do. */
const screens = Object.entries<Stop>(STOPS).filter(([, { screen, steps, offline }]) => screen && !steps && !offline);

type Photograph = (state: string, sizes?: (typeof SMALL)[]) => Promise<void>;

async function photographAt(page: Page, size: typeof SMALL, state: string, name: string): Promise<string[]> {
  const label = `${state}/${size.width}x${size.height}`;
  await page.setViewportSize(size);
  await drawn(page);
  await page.screenshot({ path: path.join(FOLDER, label, `${name}.png`) });
  const faults = [...(await layoutFaults(page)), ...(size === SMALL ? await accessibilityFaults(page) : [])];
  return faults.map((fault) => `${label}/${name} ${fault}`);
}

/** Faults are written down as they are found and fail one last test, since each failure would restart the server. */
const test = tour.extend<{ photograph: Photograph }, { faults: string[] }>({
  faults: [
    async ({ browserName: _ }, use) => {
      const faults: string[] = [];
      await use(faults);
      expect(faults.length, 'faults listed above').toBe(0);
    },
    { scope: 'worker' },
  ],
  photograph: async ({ page, faults }, use, { title }) => {
    await use(async (state, sizes = SIZES) => {
      for (const size of sizes) {
        const found = await photographAt(page, size, state, title);
        for (const fault of found) console.log(fault);
        faults.push(...found);
      }
    });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
});

test.describe('large', () => {
  for (const [name, stop] of stops) {
    test(name, async ({ page, shopkeeper, sample, photograph }) => {
      await Promise.all([lengthenNames(page), enlargeText(page)]);
      await visit(page, shopkeeper, sample, stop);
      await photograph('large', [...SIZES, TALL]);
    });
  }
});

test.describe('long', () => {
  for (const [name, stop] of stops) {
    test(name, async ({ page, shopkeeper, sample, photograph }) => {
      await lengthenNames(page);
      await visit(page, shopkeeper, sample, stop);
      await photograph('long');
    });
  }
});

test.describe('full, dark, offline-saved', () => {
  for (const [name, stop] of stops) {
    test(name, async ({ page, shopkeeper, sample, photograph }) => {
      await visit(page, shopkeeper, sample, stop);
      await photograph('full');
      await page.emulateMedia({ colorScheme: 'dark' });
      await photograph('dark', [SMALL]);
      if (stop.signedOut || !screens.some(([screen]) => screen === name)) return;
      await page.emulateMedia({ colorScheme: 'light' });
      await reopenOffline(page);
      await photograph('offline-saved');
    });
  }
});

const signedIn = screens.filter(([, { signedOut }]) => !signedOut);

// In a new account, the screen of one record shows that it is not found.
test.describe('empty', () => {
  for (const [name, stop] of signedIn) {
    test(name, async ({ page, consultant, sample, photograph }) => {
      await visit(page, consultant, sample, stop);
      await photograph('empty');
    });
  }
});

test.describe('loading, error, offline-unsaved', () => {
  for (const [name, stop] of signedIn) {
    test(name, async ({ page, shopkeeper, sample, photograph, consoleErrors }) => {
      let fail = (): void => undefined;
      const failing = new Promise<void>((resolve) => (fail = resolve));
      await page.route(isApi, async (route) => {
        if (route.request().resourceType() !== 'xhr') return route.fallback();
        await failing;
        await route.fulfill({ status: 500, body: 'Internal Server Error' });
      });
      await open(page, shopkeeper, sample, stop);
      await photograph('loading');
      fail();
      await settled(page);
      await photograph('error');
      await reopenOffline(page);
      await photograph('offline-unsaved');
      const unexpected = consoleErrors.splice(0).filter((line) => !line.includes('status of 500'));
      expect(unexpected).toEqual([]);
    });
  }
});
