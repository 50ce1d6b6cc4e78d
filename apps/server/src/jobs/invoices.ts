import type { Job } from './job';

export const invoiceJobs: Job[] = [];
