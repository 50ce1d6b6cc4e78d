import type { TokenStorage } from './types';

const KEY = 'session';

export const tokenStorage: TokenStorage = {
  needsUnlock: false,
  load: async () => sessionStorage.getItem(KEY),
  save: async (value) => sessionStorage.setItem(KEY, value),
  clear: async () => sessionStorage.removeItem(KEY),
};
