import { useEffect } from 'react';
import { reminderClock } from '../device/reminders';
import { usePushPermission } from '../screens/Chats/use-push-permission';
import { useRead, useUser } from '../store';

/**
 * Keeps the phone's scheduled reminders as the server lists them. Sample data rings nothing. Only signing out cancels
 * them: this also unmounts when Android's Back button closes the app.
 */
export function ReminderUpkeep(): null {
  const isSample = useUser().expiresAt !== null;
  const rings = usePushPermission() === 'granted' && reminderClock !== null && !isSample;
  const reminders = useRead('listReminders', rings ? {} : null).data?.items;

  useEffect(() => {
    if (reminders) reminderClock?.set(reminders);
  }, [reminders]);
  return null;
}
