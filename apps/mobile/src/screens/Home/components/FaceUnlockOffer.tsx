import { Button, Sheet, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { biometrics } from '../../../device/biometrics';
import { useHasBiometrics } from '../../../device/use-has-biometrics';
import { useAppDispatch, useAppSelector, useUser, useWrite } from '../../../store';
import { faceUnlockOfferAnswered } from '../../../store/preferences/slice';

/** Offers face unlock at an account's first sign-in on a phone that has it. Sample data reopens without. */
export function FaceUnlockOffer(): ReactElement {
  const dispatch = useAppDispatch();
  const available = useHasBiometrics();
  const { id, biometricEnabled, expiresAt } = useUser();
  const offered = useAppSelector((state) => state.preferences.faceUnlockOfferedTo.includes(id));
  const updateSettings = useWrite('updateSettings');

  const answer = (): void => void dispatch(faceUnlockOfferAnswered(id));
  async function turnOn(): Promise<void> {
    if (await biometrics.confirm('Turn on face unlock'))
      updateSettings.run({ body: { biometricEnabled: true } }, answer);
  }

  return (
    <Sheet
      visible={available && !offered && !biometricEnabled && expiresAt === null}
      title="Open the app with no signal"
      onClose={answer}
    >
      <Text>
        Your password can only be checked online. With your face or fingerprint, you can open the app and keep selling
        at a fair or a party with no signal.
      </Text>
      <Button
        icon="face-recognition"
        label="Turn on face unlock"
        loading={updateSettings.busy}
        onPress={() => void turnOn()}
      />
      <Button variant="text" label="Not now" onPress={answer} />
    </Sheet>
  );
}
