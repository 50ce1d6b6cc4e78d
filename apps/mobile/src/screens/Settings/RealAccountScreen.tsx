import { routes } from '@direct-sales/contract';
import { Button, EmptyState, Notice, Text, useConfirm } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useOpenTab } from '../../navigation/hooks';
import { useAppDispatch, useServerUrl, useSessionControl, useUser, useWrite } from '../../store';
import { deviceKey } from '../../store/preferences/device-key';
import { ExportFirstButton } from './components/ExportFirstButton';

export function RealAccountScreen(): ReactElement {
  const openTab = useOpenTab();
  const { practice } = useUser();
  if (practice) return <MoveForm />;
  // A browser opens the new account at the address where she was.
  return (
    <Screen title="Real account">
      <EmptyState
        icon="check-circle-outline"
        title="You are in your real account"
        action={{ label: 'Go to Home', onPress: () => openTab('Home') }}
      />
    </Screen>
  );
}

function MoveForm(): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { email } = useUser();
  const serverUrl = useServerUrl();
  const { begin } = useSessionControl();
  const move = useWrite('moveToRealAccount');
  const form = useAppForm({
    schema: routes.moveToRealAccount.body,
    defaultValues: { password: '' },
    guard: false,
    async onSubmit({ password }) {
      const question = { title: 'Delete the practice books?', message: 'This cannot be undone.' };
      if (!(await confirm({ ...question, confirmLabel: 'Delete and start', destructive: true }))) return;
      const session = await move.send({ body: { password, deviceKey: dispatch(deviceKey()) } });
      await begin({ ...session, serverUrl }, { accountDeleted: true });
    },
  });

  return (
    <Screen
      title="Real account"
      footer={<Button label="Start my real account" loading={form.saving} onPress={form.submit} />}
    >
      <Text>You keep your settings, and sign in with {email} and the same password.</Text>
      <Notice
        tone="warning"
        title="Your real books start empty"
        message="The practice products, stock, orders, contacts and parties are deleted, and their links stop working. To keep your products and contacts, export them now and import them afterward."
      />
      <ExportFirstButton />
      <FormText form={form} name="password" label="Password" kind="password" autoComplete="current-password" />
      <FormRefusal form={form} />
    </Screen>
  );
}
