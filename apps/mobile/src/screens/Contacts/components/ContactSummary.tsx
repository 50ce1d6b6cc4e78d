import type { Contact } from '@direct-sales/contract';
import { describeDay, describeItemsLeft, emailsOf, formatMoney, phonesOf } from '@direct-sales/domain';
import { Button, Card, Grow, Inline, ListRow, Stack, StatusCard, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { CONTACT_STATUSES } from '../../../components/contacts/contact-status';
import { openCall, openMail, openText } from '../../../device/reach-out';
import { useAppNavigation } from '../../../navigation/hooks';
import { ContactSpend } from '../../Reports/components/ContactSpend';
import { ContactFollowUps } from '../../FollowUps/components/ContactFollowUps';

/** Who she is, the ways to reach her, and her host credit. */
export function ContactSummary({ contact }: { contact: Contact }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const { name, phone, email, address, birthday, note, creditBalanceCents: credit, halfPriceItems } = contact;
  const status = CONTACT_STATUSES[contact.status];
  const lines = [
    ...phonesOf(contact),
    ...emailsOf(contact),
    address,
    birthday && `Birthday ${describeDay(birthday)}`,
    contact.tags.length > 0 && `Tags: ${contact.tags.join(', ')}`,
    note,
  ];
  const ways = [
    { label: 'Call', icon: 'phone-outline', to: phone, open: openCall },
    { label: 'Text', icon: 'message-text-outline', to: phone, open: openText },
    { label: 'E-mail', icon: 'email-outline', to: email, open: openMail },
  ] as const;
  const noApp = (): void => toast('This device has no app for that.', { tone: 'danger' });

  return (
    <Stack padding="md">
      <StatusCard title={name} status={status.label} tone={status.tone} lines={lines} />
      <Inline>
        {ways.map(({ to, open, ...button }) => (
          <Grow key={button.label}>
            <Button
              {...button}
              compact
              variant="outlined"
              disabled={!to}
              onPress={() => void (to && open(to).catch(noApp))}
            />
          </Grow>
        ))}
      </Inline>
      <ContactSpend contactId={contact.id} />
      <Card flush>
        <ListRow
          chevron
          icon="gift"
          title="Host credit"
          subtitle={describeItemsLeft(halfPriceItems)}
          figure={formatMoney(credit)}
          figureTone={credit < 0 ? 'danger' : undefined}
          caption={credit < 0 ? 'overdrawn' : null}
          onPress={() => navigation.navigate('CreditLedger', { contactId: contact.id })}
        />
      </Card>
      <ContactFollowUps contactId={contact.id} />
    </Stack>
  );
}
