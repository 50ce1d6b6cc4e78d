import type { EventEmitter } from 'node:events';
import type { Notification } from '@direct-sales/contract';
import type { Logger } from 'winston';
import type { Config } from './config';
import type { Database } from './db/database';
import type { PaymentGateway } from './gateways/gateway';
import type { RateLimits } from './rate-limits';

/** What a commit announces to the rest of this process. A feature adds its own by merging into this interface. */
export interface AppEvents {
  notification: [accountId: string, notification: Notification];
  /** The sessions with these token hashes are over, so their sockets must close. */
  sessionsEnded: [tokenHashes: string[]];
  accountDeleted: [accountId: string];
}

/** The long-lived parts of a running server. */
export interface App {
  config: Config;
  database: Database;
  log: Logger;
  events: EventEmitter<AppEvents>;
  limits: RateLimits;
  /** The sandbox serves practice accounts; the operator's processor, if there is one, serves the others. */
  gateways: { sandbox: PaymentGateway; processor: PaymentGateway | null };
}
