import { Button, ListRow, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRead, useUser, useWrite } from '../../../store';

const CHECK_EVERY_MS = 4000;

/** Her address, the way to change it, and the way to confirm it where the server can send mail. */
export function EmailRow(): ReactElement {
  const { email, emailConfirmed, practice } = useUser();
  const navigation = useAppNavigation();
  const toast = useToast();
  const canSend = useRead('getMailStatus').data?.canSend;
  const request = useWrite('requestEmailConfirmation');
  const [sent, setSent] = useState(false);

  // She follows the link outside the app, so nothing else would tell this screen.
  useRead('getAccount', sent && !emailConfirmed ? {} : null, { pollMs: CHECK_EVERY_MS });

  function send(): void {
    request.run({}, () => {
      setSent(true);
      toast(`Open the link that was sent to ${email}`);
    });
  }

  const row = {
    icon: 'email',
    title: email,
    chevron: true,
    onPress: () => navigation.navigate('ChangeEmail'),
  } as const;
  if (practice) return <ListRow {...row} subtitle="A practice account sends no mail." />;
  if (canSend === undefined) return <ListRow {...row} />;
  if (!canSend) {
    return <ListRow {...row} subtitle="This server sends no e-mail, so messages wait for you in Ready to send." />;
  }
  if (emailConfirmed) return <ListRow {...row} badges={[{ label: 'Confirmed', tone: 'success' }]} />;
  const label = sent ? 'Send the link again' : 'Send a confirmation link';
  return (
    <ListRow
      {...row}
      subtitle="Confirm it, and invoices and reminders are mailed for you."
      badges={[{ label: 'Not confirmed', tone: 'warning' }]}
      below={<Button compact variant="outlined" label={label} loading={request.busy} onPress={send} />}
    />
  );
}
