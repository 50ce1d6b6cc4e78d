import type { ReminderClock } from './types';

/** A browser cannot schedule a notification. */
export const reminderClock: ReminderClock | null = null;
