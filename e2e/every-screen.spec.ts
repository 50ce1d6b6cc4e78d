import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { expect, expectAccessible, shown } from './support';
import { enlargeText } from './tour/large-text';
import { layoutFaults } from './tour/layout-faults';
import { lengthenNames } from './tour/long-names';
import { test } from './tour/sample';
import { SIDE_STOPS } from './tour/side-stops';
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

test.describe('with long names and text at 200%', () => {
  test.beforeEach(({ page }) => Promise.all([lengthenNames(page), enlargeText(page)]));
  test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

  // Between them, these have each part of the kit.
  const names = ['home', 'item', 'cart', 'payment', 'orders', 'order', 'party', 'bundle-editor', 'takings'] as const;
  for (const name of [...names, 'public-cart', 'public-sales-page'] as const) {
    test(`${name} keeps its words whole`, async ({ page, shopkeeper, sample }) => {
      await visit(page, shopkeeper, sample, STOPS[name]);
      expect(await layoutFaults(page)).toEqual([]);
    });
  }

  test('a stepper drops beneath the name that it would squeeze', async ({ page, shopkeeper, sample }) => {
    await visit(page, shopkeeper, sample, STOPS.deliver);
    const name = (await shown(page, /^Lemon Verbena/).boundingBox())!;
    const minus = (await page.getByRole('button', { name: /^Decrease Lemon Verbena/ }).boundingBox())!;
    expect(name.width).toBeGreaterThan(300);
    expect(minus.y).toBeGreaterThan(name.y + name.height);
  });

  test('a keypad’s button stays in view under a long name', async ({ page, shopkeeper, sample }) => {
    await visit(page, shopkeeper, sample, SIDE_STOPS.minimum);
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport({ ratio: 1 });
  });
});

test('a record’s card has its stripe', async ({ page, shopkeeper, sample }) => {
  await visit(page, shopkeeper, sample, STOPS.order);
  const title = (await page.getByRole('heading', { name: 'Beth Olsen' }).boundingBox())!;
  const picture = await page.screenshot({ clip: { x: 15, y: title.y + title.height, width: 1, height: 1 } });
  expect([...(await sharp(picture).removeAlpha().raw().toBuffer())]).toEqual([0x06, 0x56, 0x7d]);
});

test('the layout check finds each kind of fault', async ({ page }) => {
  await page.setContent(`
    <p style="width: 20px; overflow: hidden">Clipped</p>
    <p style="width: 20px; overflow-wrap: anywhere">$18.00</p>
    <p style="margin: 0; height: 0">Under</p><p style="margin: 0">Over</p>
    <div style="height: 40px; overflow-y: auto"><p style="height: 200px">Body</p></div>
    <p style="width: 40px; overflow: hidden; text-overflow: ellipsis">Shortened</p>
    <hr style="width: 400px">`);
  expect(await layoutFaults(page)).toEqual([
    'clipped: Clipped',
    'word broken: $18.00',
    'over "Under": Over',
    'no room to scroll in: Body',
    'scrolls sideways: ',
  ]);
});
