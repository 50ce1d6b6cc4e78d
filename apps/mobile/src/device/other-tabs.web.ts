import type { OnStoredElsewhere } from './types';

export const onStoredElsewhere: OnStoredElsewhere = (listener) => {
  const relay = ({ key, newValue }: StorageEvent): unknown => key && newValue && listener(key, newValue);
  addEventListener('storage', relay);
  return () => removeEventListener('storage', relay);
};
