import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import Koa from 'koa';
import type { App } from '../apps/server/src/app';
import { serveWebApp } from '../apps/server/src/middleware/web-app';
import { expect, shown, test } from './support';

const MOBILE = path.join(import.meta.dirname, '../apps/mobile');

test.use({ serviceWorkers: 'allow' });

const keptFiles = (page: Page): Promise<string[]> =>
  page.evaluate(async () => {
    const kept = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return kept.flat().map(({ url }) => new URL(url).pathname);
  });

const untilKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('the web app can be installed, and a reload with no signal opens it where she was', async ({
  page,
  context,
  consultant,
  server,
}) => {
  const hosts = new Set<string>();
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await consultant.api.call('createContact', { body: { name: 'Ana Silva' } });
  await consultant.open('contacts');
  await expect(shown(page, 'Ana Silva')).toBeVisible();
  await untilKept(page);

  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // A test's window is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('Ana Silva');

  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, 'You are offline')).toBeVisible();
  await expect(shown(page, 'Ana Silva')).toBeVisible();
  expect(await page.evaluate(async () => (await document.fonts.load('1em "material-community"')).length)).toBe(1);
  expect((await keptFiles(page)).filter((file) => !file.startsWith('/app/'))).toEqual([]);
  expect([...hosts]).toEqual([server.url]);
});

test('a new release replaces the kept one, which also opens while the server fails or hangs', async ({
  page,
  consoleErrors,
}) => {
  const webDir = mkdtempSync(path.join(tmpdir(), 'direct-sales-web-'));
  cpSync(path.join(MOBILE, 'dist/web'), webDir, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  let trouble: 'fails' | 'hangs' | undefined;
  const site = new Koa()
    .use((ctx, next) => (trouble === 'fails' ? (ctx.status = 502) : trouble ? new Promise(() => undefined) : next()))
    .use(serveWebApp({ config: { webDir } } as App))
    .listen(0, '127.0.0.1');
  await once(site, 'listening');

  try {
    await page.goto(`http://127.0.0.1:${(site.address() as AddressInfo).port}/app/`);
    await untilKept(page);
    const html = readFileSync(path.join(webDir, 'index.html'), 'utf8');
    const script = /src="\/app\/([^"]+index-\w+\.js)"/.exec(html)![1]!;
    const nextScript = script.replace(/\w+\.js$/, 'next.js');
    const code = readFileSync(path.join(webDir, script), 'utf8');
    writeFileSync(path.join(webDir, script), code.replace('right to the cent', 'in their next release'));
    renameSync(path.join(webDir, script), path.join(webDir, nextScript));
    writeFileSync(path.join(webDir, 'index.html'), html.replace(script, nextScript));
    execFileSync(process.execPath, [path.join(MOBILE, 'web/build-worker.mjs'), webDir]);

    await page.reload();
    await expect(shown(page, 'in their next release')).toBeVisible();
    const scripts = async () => (await keptFiles(page)).filter((file) => /index-\w+\.js$/.test(file));
    await expect.poll(scripts).toEqual([`/app/${nextScript}`]);

    for (trouble of ['fails', 'hangs'] as const) {
      await page.reload();
      await expect(shown(page, 'in their next release')).toBeVisible();
    }
    await page.goto('about:blank');
    expect(consoleErrors.splice(0).filter((line) => !line.includes('502'))).toEqual([]);
  } finally {
    site.close().closeAllConnections();
    rmSync(webDir, { recursive: true });
  }
});
