import { mailOutbox } from '../services/messages/delivery';
import type { Job } from './job';

export const messageJobs: Job[] = [{ name: 'outbox', everyMinutes: 1, run: mailOutbox }];
