import { routes } from '@direct-sales/contract';
import { Button, EmptyState, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useRead, useWrite } from '../../store';

export function ResetPasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const canSend = useRead('getMailStatus').data?.canSend ?? true;
  const [sentTo, setSentTo] = useState<string>();
  const back = { label: 'Back to sign in', onPress: () => navigation.goBack() };

  return (
    <Screen title="Reset your password">
      {!canSend ? (
        <EmptyState
          icon="email-off-outline"
          title="This server cannot send e-mail"
          message="Ask whoever runs it to reset your password. They can do it with one command."
          action={back}
        />
      ) : sentTo ? (
        <EmptyState
          icon="email-check-outline"
          title="Check your e-mail"
          message={`If ${sentTo} has an account, a link is on its way. It works once, within an hour.`}
          action={back}
        />
      ) : (
        <AddressForm onSent={setSentTo} />
      )}
    </Screen>
  );
}

function AddressForm({ onSent }: { onSent: (email: string) => void }): ReactElement {
  const request = useWrite('requestPasswordReset');
  const form = useAppForm({
    schema: routes.requestPasswordReset.body,
    defaultValues: { email: '' },
    guard: false,
    onSubmit: (body) => request.send({ body }).then(() => onSent(body.email)),
  });
  return (
    <>
      <Text>Enter the address that you sign in with, and you will get a link for choosing a new password.</Text>
      <FormText form={form} name="email" label="E-mail" kind="email" autoComplete="email" onSubmit={form.submit} />
      <FormRefusal form={form} />
      <Button label="Send the link" loading={form.saving} onPress={form.submit} />
    </>
  );
}
