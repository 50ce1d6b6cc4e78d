import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
