import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import type { ScreenTable } from '../screen-table';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
};
