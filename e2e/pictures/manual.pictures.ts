import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { workerServer } from '../support/server';
import { startEveningServer, test as tour } from '../tour/sample';
import { STOPS, type Stop } from '../tour/stops';
import { visit } from '../tour/visit';

const DOCS = path.join(import.meta.dirname, '../../docs');
const OVERVIEW = [STOPS.home, STOPS.inventory, STOPS.cart, STOPS.payment, STOPS['completed-party']];
const WIDTH = 480;
const EDGE = 2;
const GAP = 24;

/** Its server has a public address, so that links look as they do in use. */
const test = tour.extend({
  server: workerServer(() => startEveningServer({ PUBLIC_URL: 'https://shop.example' })),
});

/** The stops that a page of the manual shows. To add a picture, link to `../img/<stop>.webp`. */
function stopsInManual(): [string, Stop][] {
  const pages = readdirSync(path.join(DOCS, 'manual')).map((name) => readFileSync(path.join(DOCS, 'manual', name)));
  return Object.entries<Stop>(STOPS).filter(([name]) => pages.some((page) => page.includes(`../img/${name}.webp`)));
}

/** Shrinks a screenshot, and gives it an edge so that it stands out on a white page. */
function framed(screenshot: Buffer): Promise<Buffer> {
  const edge = { top: EDGE, right: EDGE, bottom: EDGE, left: EDGE, background: '#B8C2CA' };
  return sharp(screenshot)
    .resize(WIDTH - 2 * EDGE)
    .extend(edge)
    .toBuffer();
}

async function save(name: string, picture: Buffer): Promise<void> {
  mkdirSync(path.join(DOCS, 'img'), { recursive: true });
  await sharp(picture)
    .webp({ quality: 78, smartSubsample: true })
    .toFile(path.join(DOCS, `img/${name}.webp`));
}

test('overview', async ({ page, shopkeeper, sample }) => {
  test.slow();
  const screens: Buffer[] = [];
  for (const stop of OVERVIEW) {
    await visit(page, shopkeeper, sample, stop);
    screens.push(await framed(await page.screenshot()));
  }
  const join = { across: screens.length, shim: GAP, background: '#FFFFFF00' };
  await save('overview', await sharp(screens, { join }).png().toBuffer());
});

for (const [name, stop] of stopsInManual()) {
  test(name, async ({ page, shopkeeper, sample }) => {
    await visit(page, shopkeeper, sample, stop);
    await save(name, await framed(await page.screenshot()));
  });
}
