import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function NotificationsScreen(): ReactElement {
  return <Screen title="Notifications" />;
}
