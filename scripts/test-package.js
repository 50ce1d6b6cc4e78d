// Installs the package outside the checkout, from `npm pack` or, given `git`, from the last commit, and makes a sale.
import assert from 'node:assert/strict';
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { install } from './lib/install.js';
import { ROOT, run } from './lib/run.js';

const folder = mkdtempSync(join(tmpdir(), 'direct-sales-package-'));
process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
// What npm tells its scripts would point the inner npm back at this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_(config_local_prefix|package_)/.test(name)),
);
Object.assign(env, {
  DATA_DIR: join(folder, 'data'),
  DATABASE_URL: '',
  SMTP_URL: '',
  PUBLIC_URL: '',
  HOST: '',
  PORT: '0',
});
const inFolder = (command) => execSync(command, { cwd: folder, env, stdio: 'inherit' });

function source() {
  if (process.argv[2] === 'git') return `git+${pathToFileURL(ROOT)}`;
  run(`npm pack --loglevel warn --pack-destination "${folder}"`);
  return `./${readdirSync(folder)[0]}`;
}

/** Touches each part that reads a file beside the bundle or loads native code. */
async function trySelling(url) {
  const { tsImport } = await import('tsx/esm/api');
  const { openShop } = await tsImport('../apps/server/test/support/shop.ts', import.meta.url);
  const shop = await openShop({ url });
  const productId = await shop.product({ name: 'Rose 玫瑰 장미 गुलाब', qty: 5, minQty: 3 });
  const order = await shop.sell([{ productId, qty: 4 }]);
  assert.equal(order.status, 'paid');
  assert.deepEqual(await shop.cart(productId), { minStock: 2 });
  assert.match(String(await shop.call('getReceiptPdf', { params: order })), /^%PDF.*%%EOF/s);

  const { default: sharp } = await import('sharp');
  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  assert.ok((await shop.call('setProductPicture', { params: { id: productId }, body: picture })).imageUrl);

  const [, script] = /src="([^"]+\.js)"/.exec(await (await fetch(`${url}/app/`)).text());
  const app = await fetch(url + script, { method: 'HEAD', headers: { 'Accept-Encoding': 'br' } });
  assert.equal(app.headers.get('Content-Encoding'), 'br');
  for (const path of ['/openapi.json', '/socket.io/socket.io.min.js']) {
    assert.ok((await fetch(url + path).then((answer) => answer.text())).length > 10_000, path);
  }
}

install();
const from = source();
writeFileSync(
  join(folder, 'package.json'),
  JSON.stringify({ private: true, allowScripts: { 'better-sqlite3': true } }),
);
inFolder(`npm install --no-audit --no-fund "${from}"`);
assert.ok(!existsSync(join(folder, 'node_modules/expo')), 'The package must bring only what the server needs.');

const server = spawn(join(folder, 'node_modules/.bin/direct-sales'), ['serve'], {
  cwd: folder,
  env,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const ended = once(server, 'exit');
try {
  const [line] = await Promise.race([
    once(server.stdout, 'data'),
    ended.then(() => assert.fail('The server stopped.')),
  ]);
  await trySelling(/(http\S+)\/app\//.exec(line)[1]);
  inFolder('node_modules/.bin/direct-sales backup && node_modules/.bin/direct-sales check');
} finally {
  server.kill();
}
assert.deepEqual(await ended, [0, null]);
console.log('The installed package made a sale.');
