import { useEffect, useState } from 'react';
import { biometrics } from './biometrics';

export function useHasBiometrics(): boolean {
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    void biometrics.isAvailable().then(setAvailable);
  }, []);
  return available;
}
