import type { Contact } from '@direct-sales/contract';
import { formatMoney, type Person } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { CONTACT_STATUSES } from './contact-status';

export function describeDetails({ phone, email }: Pick<Person, 'phone' | 'email'>): string {
  return [phone, email].filter(Boolean).join(' · ') || 'No phone or e-mail';
}

interface ContactRowProps {
  contact: Contact;
  selected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ContactRow({ contact, ...row }: ContactRowProps): ReactElement {
  const { name, phone, email, status, creditBalanceCents: credit } = contact;
  return (
    <ListRow
      icon="account"
      iconTone={status === 'inactive' ? 'neutral' : undefined}
      title={name}
      subtitle={[CONTACT_STATUSES[status].label, phone ?? email].filter(Boolean).join(' · ')}
      figure={credit === 0 ? undefined : formatMoney(credit)}
      figureTone={credit < 0 ? 'danger' : undefined}
      caption={credit === 0 ? null : 'credit'}
      {...row}
    />
  );
}
