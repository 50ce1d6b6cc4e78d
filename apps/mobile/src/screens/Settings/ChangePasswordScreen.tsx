import { routes } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';

export function ChangePasswordScreen(): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const change = useWrite('changePassword');
  const form = useAppForm({
    schema: routes.changePassword.body,
    defaultValues: { password: '', newPassword: '' },
    async onSubmit(body) {
      await change.send({ body });
      toast('Password changed');
      navigation.goBack();
    },
  });

  return (
    <Screen title="Change password" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormText form={form} name="password" label="Current password" kind="password" autoComplete="current-password" />
      <FormText
        form={form}
        name="newPassword"
        label="New password"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters. Your other phones and browsers will be signed out."
        onSubmit={form.submit}
      />
    </Screen>
  );
}
