import { routes } from '@direct-sales/contract';
import { EmptyState, Text, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { FormRefusal, FormText, Screen, useAppForm } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import { useRead, useUser, useWrite } from '../../store';

const TITLE = 'Change e-mail';
const CHECK_EVERY_MS = 4000;

export function ChangeEmailScreen(): ReactElement {
  const [sentTo, setSentTo] = useState<string>();
  return sentTo ? <LinkSent email={sentTo} /> : <AddressForm onLinkSent={setSentTo} />;
}

function AddressForm({ onLinkSent }: { onLinkSent: (email: string) => void }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const user = useUser();
  const change = useWrite('changeEmail');
  const form = useAppForm({
    schema: routes.changeEmail.body,
    defaultValues: { email: '', password: '' },
    async onSubmit(body) {
      if ((await change.send({ body })).linkSent) return onLinkSent(body.email);
      toast(`From now on, sign in with ${body.email}`);
      navigation.goBack();
    },
  });

  return (
    <Screen title={TITLE} onSave={form.submit} saving={form.saving}>
      <Text>You sign in with {user.email}.</Text>
      <FormRefusal form={form} />
      <FormText form={form} name="email" label="New e-mail" kind="email" autoComplete="email" />
      <FormText
        form={form}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        onSubmit={form.submit}
      />
    </Screen>
  );
}

function LinkSent({ email }: { email: string }): ReactElement {
  const navigation = useAppNavigation();
  const present = useUser().email;
  const changed = present === email;
  // She follows the link outside the app, so nothing else would tell this screen.
  useRead('getAccount', changed ? null : {}, { pollMs: CHECK_EVERY_MS });
  return (
    <Screen title={TITLE}>
      <EmptyState
        icon="email-check-outline"
        title={changed ? 'Address changed' : 'Check your e-mail'}
        message={
          changed
            ? `From now on, sign in with ${email}.`
            : `Open the link that was sent to ${email} within a day. Until then, you sign in with ${present}.`
        }
        action={{ label: 'Done', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
