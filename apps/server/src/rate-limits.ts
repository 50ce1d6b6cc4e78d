import { isIPv6 } from 'node:net';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config';
import type { Database } from './db/database';
import { TooManyRequests } from './errors';
import { digest } from './ids';

/** How many tries each key gets in how many seconds. */
const RATES = {
  signIn: { points: 30, duration: 900 },
  password: { points: 10, duration: 900 },
  signUp: { points: 10, duration: 3600 },
  sampleAccount: { points: 5, duration: 3600 },
  accountMail: { points: 5, duration: 3600 },
  publicForm: { points: 60, duration: 600 },
  publicPage: { points: 600, duration: 60 },
  chatMessage: { points: 30, duration: 60 },
  write: { points: 3000, duration: 600 },
  upload: { points: 120, duration: 3600 },
};

export interface RateLimits {
  /** Counts one try, and refuses it once the key has used up its rate. */
  take(rate: keyof typeof RATES, key: string): Promise<void>;
}

/** One subscriber has a whole /64 of IPv6 addresses, so these count as one. */
export function networkOf(key: string): string {
  if (!isIPv6(key) || key.includes('.')) return key;
  const [head = [], tail = []] = key.split('::').map((half) => half.split(':').filter(Boolean));
  return [...head, ...Array<string>(8 - head.length - tail.length).fill('0'), ...tail].slice(0, 4).join(':');
}

/** On PostgreSQL the counts are in the database, so that all processes share them. */
export function createRateLimits(config: Config, { pool }: Database): RateLimits {
  const shared = { storeClient: pool, storeType: 'pool', tableName: 'rateLimits', tableCreated: true };
  const limiters = new Map(
    Object.entries(RATES).map(([name, rate]) => [
      name,
      pool ? new RateLimiterPostgres({ ...rate, ...shared, keyPrefix: name }) : new RateLimiterMemory(rate),
    ]),
  );
  return {
    async take(rate, key) {
      if (!config.rateLimits) return;
      try {
        await limiters.get(rate)?.consume(digest(networkOf(key)));
      } catch (error) {
        throw error instanceof RateLimiterRes ? new TooManyRequests(Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
  };
}
