import { once } from 'node:events';
import { createServer } from 'node:http';
import { resolve } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pathToFileURL } from 'node:url';
import { CHECKS } from '../gateways/conformance/checks';
import { Trial, type TestMode } from '../gateways/conformance/trial';
import type { PaymentGateway } from '../gateways/gateway';
import { OperatorError } from '../operator-error';

export interface CheckGatewayOptions {
  port: string;
  wait: string;
}

/** Runs the conformance checks against a gateway module. It opens no database. */
export async function checkGatewayCommand(file: string, { port, wait }: CheckGatewayOptions): Promise<void> {
  const module = (await import(pathToFileURL(resolve(file)).href)) as { default: PaymentGateway; testMode?: TestMode };
  if (!module.testMode) throw new OperatorError(`${file} exports no testMode. See docs/payment-gateway.md.`);

  const trial = new Trial(module.default, module.testMode, `http://127.0.0.1:${port}`, Number(wait) * 1000);
  const listener = createServer((request, response) => {
    buffer(request).then(
      (body) => {
        trial.notices.push({ body, headers: request.headers });
        response.writeHead(204).end();
      },
      () => response.destroy(),
    );
  });
  await once(listener.listen(Number(port), '127.0.0.1'), 'listening');

  let failures = 0;
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      const obstacle = await check(trial);
      console.log(obstacle ? `skipped  ${name}: ${obstacle}` : `ok       ${name}`);
    } catch (error) {
      failures++;
      console.log(`FAILED   ${name}: ${error instanceof Error ? error.message : String(error)}`);
    }
  }
  listener.close();
  if (failures > 0) throw new OperatorError(`The gateway failed ${failures} of the checks.`);
}
