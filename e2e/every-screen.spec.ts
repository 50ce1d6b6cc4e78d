import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shown } from './support';
import { layoutFaults } from './tour/layout-faults';
import { test } from './tour/sample';
import { STOPS, type Stop } from './tour/stops';
import { visit } from './tour/visit';

const NAVIGATION = path.join(import.meta.dirname, '../apps/mobile/src/navigation');
const stops = Object.entries<Stop>(STOPS);

/** Read from the source, since the navigation's modules load only in the app. */
function registeredScreens(): string[] {
  const files = ['Tabs.tsx', ...readdirSync(path.join(NAVIGATION, 'features')).map((name) => `features/${name}`)];
  const source = files.map((file) => readFileSync(path.join(NAVIGATION, file), 'utf8')).join('\n');
  return source.match(/\w+(?=: \{\s*component:)|(?<=<Tab\.Screen\s+name=")\w+/g) ?? [];
}

async function expectSound(page: Page): Promise<void> {
  await expect(shown(page, 'This did not load')).toHaveCount(0);
  expect(await layoutFaults(page)).toEqual([]);
  await expectAccessible(page);
}

test.use({ viewport: { width: 360, height: 640 } });

test('the tour has every registered screen, and no other', () => {
  const toured = new Set(stops.flatMap(([, { screen }]) => screen ?? []));
  expect([...toured].sort()).toEqual(registeredScreens().sort());
});

for (const [name, stop] of stops) {
  test(`${name}, with a month of business`, async ({ page, shopkeeper, sample }) => {
    await visit(page, shopkeeper, sample, stop);
    await expectSound(page);
  });
}

test.describe('in the dark', () => {
  test.use({ colorScheme: 'dark' });

  for (const [name, stop] of stops.filter(([, { at }]) => typeof at === 'string')) {
    test(`${name}, in a new account`, async ({ page, consultant, sample }) => {
      await visit(page, consultant, sample, stop);
      await expectSound(page);
    });
  }
});
