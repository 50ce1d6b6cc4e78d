import { ChangeEmailScreen } from '../../screens/Settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../../screens/Settings/ChangePasswordScreen';
import { ChatHoursScreen } from '../../screens/Settings/ChatHoursScreen';
import { DeleteAccountScreen } from '../../screens/Settings/DeleteAccountScreen';
import { OrderSettingsScreen } from '../../screens/Settings/OrderSettingsScreen';
import { ProfileScreen } from '../../screens/Settings/ProfileScreen';
import { RealAccountScreen } from '../../screens/Settings/RealAccountScreen';
import { SettingsScreen } from '../../screens/Settings/SettingsScreen';
import { TaxRatesScreen } from '../../screens/Settings/TaxRatesScreen';
import type { SettingsParams } from '../params/settings';
import type { ScreenTable } from '../screen-table';

export const settingsScreens: ScreenTable<SettingsParams> = {
  Settings: { component: SettingsScreen, path: 'settings' },
  OrderSettings: { component: OrderSettingsScreen, path: 'settings/orders' },
  TaxRates: { component: TaxRatesScreen, path: 'settings/tax-rates' },
  ChatHours: { component: ChatHoursScreen, path: 'settings/chat-hours' },
  Profile: { component: ProfileScreen, path: 'settings/profile' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
  ChangeEmail: { component: ChangeEmailScreen, path: 'settings/email' },
  RealAccount: { component: RealAccountScreen, path: 'settings/real-account' },
  DeleteAccount: { component: DeleteAccountScreen, path: 'settings/delete-account' },
};
