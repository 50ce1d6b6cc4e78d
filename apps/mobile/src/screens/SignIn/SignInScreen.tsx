import { routes } from '@direct-sales/contract';
import { Button, Grow, Inline, Notice, RoundIcon, Stack, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useSessionControl, useWrite } from '../../store';
import { deviceKey } from '../../store/preferences/device-key';
import { FaceUnlockButton } from './components/FaceUnlockButton';
import { SampleButton } from './components/SampleButton';
import { ServerAddress } from './components/ServerAddress';
import { useEnter } from './use-enter';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { notice } = useSessionControl();
  const dispatch = useAppDispatch();
  const enter = useEnter();
  const signIn = useWrite('signIn');
  const form = useAppForm({
    schema: routes.signIn.body,
    defaultValues: { email: '', password: '' },
    onSubmit: async (body) => enter(await signIn.send({ body: { ...body, deviceKey: dispatch(deviceKey()) } })),
    guard: false,
  });

  return (
    <Screen>
      <Stack align="center" gap="xs" padding="xl">
        <RoundIcon name="storefront-outline" tone="primary" size={72} />
        <Text variant="title" role="heading" align="center">
          Direct Sales Manager
        </Text>
        <Text tone="secondary" align="center">
          Your stock, orders and parties, right to the cent.
        </Text>
      </Stack>
      {notice && <Notice message={notice} />}
      <FaceUnlockButton />
      <FormText
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        autoComplete="email"
        enterKeyHint="next"
        onSubmit={() => form.setFocus('password')}
      />
      <FormText
        form={form}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmit={form.submit}
      />
      <FormRefusal form={form} />
      <Button label="Sign in" icon="login" loading={form.saving} onPress={form.submit} />
      <Inline wrap justify="space-between">
        <Button variant="text" label="Forgot your password?" onPress={() => navigation.navigate('ResetPassword')} />
        <Button variant="text" label="Create an account" onPress={() => navigation.navigate('SignUp')} />
      </Inline>
      <Grow />
      <SampleButton />
      <ServerAddress />
    </Screen>
  );
}
