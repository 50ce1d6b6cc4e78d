import * as LocalAuthentication from 'expo-local-authentication';
import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isAvailable: async () => (await LocalAuthentication.hasHardwareAsync()) && LocalAuthentication.isEnrolledAsync(),
  confirm: async (promptMessage) => (await LocalAuthentication.authenticateAsync({ promptMessage })).success,
};
