import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Config } from '../config';
import type { PaymentGateway } from './gateway';

/** The operator's card processor: the default export of the module that `PAYMENT_GATEWAY` names. */
export async function loadProcessor({ gatewayModule }: Config): Promise<PaymentGateway | null> {
  if (!gatewayModule) return null;
  const module = (await import(pathToFileURL(resolve(gatewayModule)).href)) as { default: PaymentGateway };
  return module.default;
}
