export type SettingsParams = {
  Settings: undefined;
  OrderSettings: undefined;
  ChatHours: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};
