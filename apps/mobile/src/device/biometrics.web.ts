import type { Biometrics } from './types';

export const biometrics: Biometrics = {
  isAvailable: async () => false,
  confirm: async () => false,
};
