import { routes } from '@direct-sales/contract';
import { Button, Notice, useConfirm } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useSessionControl, useUser, useWrite } from '../../store';
import { ExportFirstButton } from './components/ExportFirstButton';

export function DeleteAccountScreen(): ReactElement {
  const hasPassword = useUser().expiresAt === null;
  const { end } = useSessionControl();
  const confirm = useConfirm();
  const deleteAccount = useWrite('deleteAccount');
  const schema = routes.deleteAccount.body;
  const form = useAppForm({
    schema: hasPassword ? schema.required() : schema,
    defaultValues: { password: '' },
    guard: false,
    async onSubmit(body) {
      const question = { title: 'Delete everything?', message: 'This cannot be undone.', confirmLabel: 'Delete' };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await deleteAccount.send({ body });
      await end({ accountDeleted: true, notice: 'Your account and all its data have been deleted.' });
    },
  });

  return (
    <Screen
      title="Delete account"
      footer={<Button variant="danger" label="Delete my account" loading={form.saving} onPress={form.submit} />}
    >
      <Notice
        tone="warning"
        title="This deletes all your data for good"
        message="Your stock, orders, contacts, parties and chats go, and your links, invoices and sales page stop working."
      />
      <ExportFirstButton />
      {hasPassword && (
        <FormText form={form} name="password" label="Password" kind="password" autoComplete="current-password" />
      )}
      <FormRefusal form={form} />
    </Screen>
  );
}
