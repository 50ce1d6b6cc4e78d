import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';
import { OperatorError } from './operator-error';

const count = (message: string) => z.coerce.number(message).int(message).min(0, message);
const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `an address like ${example}` }).optional();
const MEGABYTES = 'a whole number of megabytes, from 1 up';
const PORTS = 'a number from 0 to 65535';

/** Each message ends the sentence "NAME must be …". */
const environmentSchema = z.object({
  PORT: count(PORTS).max(65_535, PORTS).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default(() => envPaths('direct-sales', { suffix: '' }).data),
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database'),
  PUBLIC_URL: address(/^https?$/, 'https://shop.example.com'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host'),
  MAIL_FROM: z.email('an e-mail address').optional(),
  PAYMENT_GATEWAY: z.string().optional(),
  TRUST_PROXY: count('the number of proxies in front of the server').default(0),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: count('a whole number').default(7),
  SIGN_UP: z.enum(['open', 'closed'], 'open or closed').default('open'),
  ACCOUNT_STORAGE_MB: count(MEGABYTES).min(1, MEGABYTES).default(2000),
  RATE_LIMITS: z.enum(['on', 'off'], 'on or off').default('on'),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'silent'], 'error, warn, info or silent').default('info'),
});

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  backupDir: string;
  /** How many daily backups to keep. With 0, none is made. */
  backupsKept: number;
  databaseUrl?: string;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom?: string;
  /** The path of a module that connects a card processor. */
  gatewayModule?: string;
  /** How many proxies stand in front of the server. With none, their headers are ignored. */
  trustedProxies: number;
  signUpOpen: boolean;
  /** How much one account may store. */
  accountBytes: number;
  rateLimits: boolean;
  logLevel: string;
  webDir: string;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const { data: env, error } = environmentSchema.safeParse(given);
  if (error)
    throw new OperatorError(error.issues.map(({ path, message }) => `${path.join()} must be ${message}.`).join(' '));
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    backupDir: env.BACKUP_DIR ?? join(env.DATA_DIR, 'backups'),
    backupsKept: env.BACKUPS_KEPT,
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    gatewayModule: env.PAYMENT_GATEWAY,
    trustedProxies: env.TRUST_PROXY,
    signUpOpen: env.SIGN_UP === 'open',
    accountBytes: env.ACCOUNT_STORAGE_MB * 2 ** 20,
    rateLimits: env.RATE_LIMITS === 'on',
    logLevel: env.LOG_LEVEL,
    // The bundle in dist/ stands as deep as this file in src/.
    webDir: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  };
}
