import { Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { biometrics } from '../../../device/biometrics';
import { useHasBiometrics } from '../../../device/use-has-biometrics';
import { useAppDispatch, useAppSelector, useUser, useWrite } from '../../../store';
import { faceUnlockOfferAnswered } from '../../../store/preferences/slice';

/** Offers face unlock once, on a phone that has it. */
export function FaceUnlockOffer(): ReactElement | null {
  const dispatch = useAppDispatch();
  const available = useHasBiometrics();
  const offered = useAppSelector((state) => state.preferences.faceUnlockOffered);
  const { biometricEnabled } = useUser();
  const updateSettings = useWrite('updateSettings');
  if (!available || offered || biometricEnabled) return null;

  const answer = (): void => void dispatch(faceUnlockOfferAnswered());
  async function turnOn(): Promise<void> {
    if (await biometrics.confirm('Turn on face unlock'))
      updateSettings.run({ body: { biometricEnabled: true } }, answer);
  }

  return (
    <Notice
      icon="face-recognition"
      message="Face unlock opens the app without your password, even offline."
      action={{ label: 'Turn on', onPress: () => void turnOn() }}
      onDismiss={answer}
    />
  );
}
