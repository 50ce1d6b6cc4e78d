export type SettingsParams = {
  Settings: undefined;
  OrderSettings: undefined;
  TaxRates: undefined;
  ChatHours: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  RealAccount: undefined;
  DeleteAccount: undefined;
};
