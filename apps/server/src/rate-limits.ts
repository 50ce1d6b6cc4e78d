import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import type { Config } from './config';
import { TooManyRequests } from './errors';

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
  upload: { points: 120, duration: 3600 },
};

export interface RateLimits {
  /** Counts one try, and refuses it once the key has used up its rate. */
  take(rate: keyof typeof RATES, key: string): Promise<void>;
}

export function createRateLimits(config: Config): RateLimits {
  const limiters = new Map(Object.entries(RATES).map(([name, rate]) => [name, new RateLimiterMemory(rate)]));
  return {
    async take(rate, key) {
      if (!config.rateLimits) return;
      try {
        await limiters.get(rate)?.consume(key);
      } catch (error) {
        throw error instanceof RateLimiterRes ? new TooManyRequests(Math.ceil(error.msBeforeNext / 1000)) : error;
      }
    },
  };
}
