import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { registerPush, usePushPermission } from '../use-push-permission';

/** Offers notifications until she has said yes or no. */
export function PushOffer(): ReactElement | null {
  if (usePushPermission() !== 'undetermined') return null;
  return (
    <Notice
      banner
      icon="bell-outline"
      message="Get a notification when a customer writes or pays."
      action={{ label: 'Turn on', onPress: () => void registerPush() }}
    />
  );
}
