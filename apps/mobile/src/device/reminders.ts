import * as Notifications from 'expo-notifications';
import type { ReminderClock } from './types';

const CHANNEL = 'reminders';
/** iOS turns the date into seconds from now, and throws unless there are some. */
const LEAST_LEAD_MS = 5000;

let latest: Promise<unknown> = Promise.resolve();

/** The system keeps these, and rings them with the app closed and after a restart of the phone. */
export const reminderClock: ReminderClock | null = {
  set(reminders) {
    async function replace(): Promise<void> {
      const wanted = new Set(reminders.map(({ id }) => id));
      for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
        if (!wanted.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
      }
      if (reminders.length === 0) return;
      const channel = {
        name: 'Follow-ups, parties and due invoices',
        importance: Notifications.AndroidImportance.HIGH,
      };
      await Notifications.setNotificationChannelAsync(CHANNEL, channel);
      for (const { id, at, kind, refId, text } of reminders) {
        if (Date.parse(at) < Date.now() + LEAST_LEAD_MS) continue;
        await Notifications.scheduleNotificationAsync({
          // It replaces the one that has this identifier.
          identifier: id,
          content: { body: text, data: { kind, refId, scheduled: true }, sound: true },
          trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: Date.parse(at), channelId: CHANNEL },
        });
      }
    }
    // One at a time, so that an earlier list cannot add to a later one. Whatever fails is still on Home.
    latest = latest.then(replace).catch(() => undefined);
  },
};
