import { Stack, SwitchRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { biometrics } from '../../../device/biometrics';
import { useHasBiometrics } from '../../../device/use-has-biometrics';
import { useUser, useWrite } from '../../../store';

/** Hidden on a phone that has no face or fingerprint set up. */
export function FaceUnlockSwitch(): ReactElement | null {
  const available = useHasBiometrics();
  const { biometricEnabled } = useUser();
  const update = useWrite('updateSettings');
  if (!available) return null;

  async function change(on: boolean): Promise<void> {
    if (!on || (await biometrics.confirm('Turn on face unlock'))) update.run({ body: { biometricEnabled: on } });
  }

  return (
    <Stack padding="lg">
      <SwitchRow
        label="Face unlock"
        hint="Opens the app without your password, even offline."
        value={biometricEnabled}
        disabled={update.busy}
        onChange={(on) => void change(on)}
      />
    </Stack>
  );
}
