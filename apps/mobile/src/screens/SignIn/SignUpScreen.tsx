import { routes } from '@direct-sales/contract';
import { Button } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormSwitch, FormText, Screen, useAppForm } from '../../components';
import { useAppDispatch, useWrite } from '../../store';
import { deviceKey } from '../../store/preferences/device-key';
import { phoneTimeZone, useEnter } from './use-enter';

export function SignUpScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const enter = useEnter();
  const signUp = useWrite('signUp');
  const form = useAppForm({
    schema: routes.signUp.body,
    defaultValues: { displayName: '', email: '', password: '', practice: false, timeZone: phoneTimeZone() },
    onSubmit: async (body) => enter(await signUp.send({ body: { ...body, deviceKey: dispatch(deviceKey()) } })),
  });

  return (
    <Screen title="Create an account" footer={<Button label="Sign up" loading={form.saving} onPress={form.submit} />}>
      <FormText
        form={form}
        name="displayName"
        label="Your name"
        kind="name"
        autoComplete="name"
        hint="Customers see it on receipts and your sales page."
      />
      <FormText form={form} name="email" label="E-mail" kind="email" autoComplete="email" />
      <FormText
        form={form}
        name="password"
        label="Password"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters."
        onSubmit={form.submit}
      />
      <FormSwitch
        form={form}
        name="practice"
        label="Practice account"
        hint="For learning the app: it takes test cards and sends no mail. You can replace it with a real account later."
      />
      <FormRefusal form={form} />
    </Screen>
  );
}
