import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('direct-sales', { suffix: '' }).data),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.email().optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  RATE_LIMITS: z.enum(['on', 'off']).default('on'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent']).default('info'),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The path of a module that connects a card processor. */
  gatewayModule?: string;
  /** How many proxies stand in front of the server. With none, their headers are ignored. */
  trustedProxies: number;
  rateLimits: boolean;
  logLevel: string;
  webDir: string;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error) throw new Error(`A setting is wrong.\n${z.prettifyError(error)}`);
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    gatewayModule: env.PAYMENT_GATEWAY,
    trustedProxies: env.TRUST_PROXY,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
    // The bundle in dist/ stands as deep as this file in src/.
    webDir: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  };
}
