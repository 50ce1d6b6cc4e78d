import type { Contact, ContactStatus } from '@direct-sales/contract';
import { SearchField, SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useSearch } from '../../components';
import { CONTACT_STATUS_OPTIONS } from '../../components/contacts/contact-status';
import { ContactRow } from '../../components/contacts/ContactRow';
import { useContacts } from '../../components/contacts/use-contacts';
import type { ScreenProps } from '../../navigation/types';
import { putRead, useAppDispatch } from '../../store';

const FILTERS = [{ value: 'all' as const, label: 'All' }, ...CONTACT_STATUS_OPTIONS];

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const dispatch = useAppDispatch();
  const search = useSearch();
  const [filter, setFilter] = useState<ContactStatus | 'all'>('all');
  const contacts = useContacts(search.q, filter === 'all' ? undefined : filter);
  const add = { icon: 'plus', label: 'New contact', onPress: () => navigation.navigate('ContactEditor') } as const;

  function open(contact: Contact): void {
    dispatch(putRead('getContact', { params: { id: contact.id } }, contact));
    navigation.navigate('ContactDetail', { contactId: contact.id });
  }

  return (
    <Screen
      title="Contacts"
      body="plain"
      actions={[add]}
      toolbar={
        <>
          <SearchField label="Search contacts" {...search.field} />
          <SegmentedFilter label="Status" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
    >
      <PagedList
        pages={contacts}
        keyOf={(contact) => contact.id}
        renderItem={(contact) => <ContactRow contact={contact} onPress={() => open(contact)} />}
        filtered={search.q !== undefined || filter !== 'all'}
        empty={{
          icon: 'account-multiple-outline',
          title: 'No contacts yet',
          message: 'Keep your customers, hosts and leads here, with all that they have ordered.',
          action: { ...add, label: 'Add a contact' },
          secondaryAction: {
            label: 'Import contacts',
            onPress: () => navigation.navigate('Import', { kind: 'contacts' }),
          },
        }}
      />
    </Screen>
  );
}
