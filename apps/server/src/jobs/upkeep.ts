import { forgetOldKeys } from '../routes/idempotency';
import { removeExpiredAccounts } from '../services/accounts/accounts';
import { removeExpiredSessions } from '../services/accounts/sessions';
import type { Job } from './job';

export const upkeepJobs: Job[] = [
  { name: 'expired accounts', everyMinutes: 60, run: removeExpiredAccounts },
  { name: 'expired sessions', everyMinutes: 24 * 60, run: removeExpiredSessions },
  { name: 'old idempotency keys', everyMinutes: 24 * 60, run: forgetOldKeys },
];
