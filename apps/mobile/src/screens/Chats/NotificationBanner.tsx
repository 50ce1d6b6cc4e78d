import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { push } from '../../device/push';
import { usePushPermission } from './use-push-permission';

/** On Home, while notification permission is denied. */
export function NotificationBanner(): ReactElement | null {
  const { openSettings } = push.system;
  if (usePushPermission() !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={`Notifications are off. Allow them in your ${openSettings ? 'phone' : 'browser'}’s settings.`}
      action={openSettings && { label: 'Settings', onPress: openSettings }}
    />
  );
}
