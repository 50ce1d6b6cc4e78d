import type { Job } from './job';

export const messageJobs: Job[] = [];
