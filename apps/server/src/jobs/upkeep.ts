import { forgetOldKeys } from '../routes/idempotency';
import { removeExpiredAccounts } from '../services/accounts/deletion';
import { measureAccounts } from '../services/accounts/measuring';
import { removeExpiredSessions } from '../services/accounts/sessions';
import type { Job } from './job';

export const upkeepJobs: Job[] = [
  { name: 'expired accounts', everyMinutes: 60, run: removeExpiredAccounts },
  { name: 'expired sessions', everyMinutes: 24 * 60, run: removeExpiredSessions },
  { name: 'old idempotency keys', everyMinutes: 24 * 60, run: forgetOldKeys },
];

export const storageJobs: Job[] = [{ name: 'storage', everyMinutes: 1, run: measureAccounts }];
