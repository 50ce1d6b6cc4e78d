import type { Job } from './job';

export const partyJobs: Job[] = [];
