import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { expect } from 'vitest';
import { test, type Installation } from '../support/installation';
import { freePort } from '../support/postgres';
import { startProcessor } from '../support/processor/processor';

const MODULE = join(import.meta.dirname, '../support/processor/gateway.js');

async function checkGateway(site: Installation, module: string) {
  const [processor, port] = [await startProcessor(), await freePort()];
  Object.assign(processor, { noticeUrl: `http://127.0.0.1:${port}`, noticesAtOnce: true });
  const { status, output } = await site.run(['check-gateway', module, '--port', String(port)], processor.env);
  processor.stop();
  return { status, lines: output.split('\n') };
}

test('the stand-in’s module passes every check', async ({ site }) => {
  const { status, lines } = await checkGateway(site, MODULE);
  expect(lines.filter((line) => line && !line.startsWith('ok'))).toEqual([]);
  expect([status, lines.length > 10]).toEqual([0, true]);
});

test('a module that refunds twice and refuses notices that it does not need fails those checks', async ({ site }) => {
  const careless = join(site.env.DATA_DIR!, 'careless.mjs');
  writeFileSync(
    careless,
    `import good from '${pathToFileURL(MODULE)}';
    export { testMode } from '${pathToFileURL(MODULE)}';
    export default {
      ...good,
      refund: (account, request) => good.refund(account, { ...request, refundId: crypto.randomUUID() }),
      readNotice: (signed) => good.readNotice(signed).then((notice) => (notice?.about === 'nothing' ? null : notice)),
    };`,
  );
  const { status, lines } = await checkGateway(site, careless);
  expect(status).toBe(1);
  expect(lines.filter((line) => line.startsWith('FAILED'))).toEqual([
    expect.stringContaining('refunded twice'),
    expect.stringContaining('read as null'),
  ]);
});
