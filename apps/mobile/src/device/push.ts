import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { LocalPushService, type PushPermission, type Subject } from './push-service';

const CHANNEL = 'activity';

// With the app in front, its own toast takes the place of the banner, but a scheduled reminder has no toast. Android
// shows a banner for whatever it lists.
Notifications.setNotificationHandler({
  handleNotification: async ({ request: { content } }) => ({
    shouldShowBanner: content.data?.scheduled === true,
    shouldShowList: content.data?.scheduled === true || Platform.OS !== 'android',
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android asks for permission only once a channel exists. iOS has no channels, and ignores this. */
function ensureChannel(): Promise<unknown> {
  const channel = { name: 'Chats, orders and invoices', importance: Notifications.AndroidImportance.HIGH };
  return Notifications.setNotificationChannelAsync(CHANNEL, channel);
}

/** Android 13 and later report `denied` for an app that has not asked yet. */
function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain && !asked ? 'undetermined' : 'denied';
}

let asked = false;

export const push = new LocalPushService({
  asksOnlyOnTap: false,
  openSettings: () => void openSettings(),
  permission: async () => toPermission(await Notifications.getPermissionsAsync()),
  async ask() {
    await ensureChannel();
    const answer = await Notifications.requestPermissionsAsync();
    asked = true;
    return toPermission(answer);
  },
  async show(notification) {
    await ensureChannel();
    await Notifications.scheduleNotificationAsync({
      // A later one about the same thing replaces the earlier.
      identifier: notification.refId,
      content: { body: notification.text, data: notification, sound: true },
      trigger: { channelId: CHANNEL },
    });
  },
  onOpen(handler) {
    function open({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      handler(notification.request.content.data as Subject);
    }
    // A tap that started the app came before she was signed in.
    const waiting = Notifications.getLastNotificationResponse();
    if (waiting) open(waiting);
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  clear: Notifications.dismissAllNotificationsAsync,
});
