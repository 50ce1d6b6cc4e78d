import type { Contact, ContactStatus } from '@direct-sales/contract';
import { contactSearchQuery, contactSearchText, hasTag, hasWords, searchWords } from '@direct-sales/domain';
import { Chip, Inline, SearchField, SegmentedFilter, useActionSheet, useSelection } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PagedList, Screen, useSearch } from '../../components';
import { CONTACT_STATUS_OPTIONS } from '../../components/contacts/contact-status';
import { ContactRow } from '../../components/contacts/ContactRow';
import { useContacts } from '../../components/contacts/use-contacts';
import { useAllContacts } from '../../components/contacts/use-all-contacts';
import type { ScreenProps } from '../../navigation/types';
import { putRead, useAppDispatch } from '../../store';
import { useDeleteContacts } from './use-delete-contacts';
import { useTags } from './use-tags';

const FILTERS = [{ value: 'all' as const, label: 'All' }, ...CONTACT_STATUS_OPTIONS];

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>): ReactElement {
  const dispatch = useAppDispatch();
  const search = useSearch();
  const [filter, setFilter] = useState<ContactStatus | 'all'>('all');
  const [tag, setTag] = useState<string>();
  const [tags, showActions] = [useTags(), useActionSheet()];
  const contacts = useContacts(search.q, filter === 'all' ? undefined : filter, tag);
  const add = { icon: 'plus', label: 'New contact', onPress: () => navigation.navigate('ContactEditor') } as const;
  const all = useAllContacts();
  const deleteContacts = useDeleteContacts();
  const selection = useSelection<Contact>({
    keyOf: ({ id }) => id,
    everything() {
      const words = searchWords(contactSearchQuery(search.q));
      return all.filter(
        (one) =>
          (filter === 'all' || one.status === filter) &&
          (!tag || hasTag(one, tag)) &&
          hasWords(contactSearchText(one), words),
      );
    },
    actions: [{ icon: 'trash-can-outline', label: 'Delete', onPress: deleteSelected }],
  });

  function deleteSelected(): void {
    if (selection.items?.length) deleteContacts(selection.items, selection.clear);
  }

  function chooseTag(): void {
    const byName = [...tags].sort((a, b) => a.localeCompare(b));
    showActions({ title: 'Show a tag', actions: byName.map((label) => ({ label, onPress: () => setTag(label) })) });
  }

  function open(contact: Contact): void {
    dispatch(putRead('getContact', { params: { id: contact.id } }, contact));
    navigation.navigate('ContactDetail', { contactId: contact.id });
  }

  return (
    <Screen
      title="Contacts"
      body="plain"
      actions={tags.length > 0 ? [{ icon: 'tag-outline', label: 'Show a tag', onPress: chooseTag }, add] : [add]}
      menu={[
        { label: 'Select contacts', icon: 'checkbox-multiple-outline', onPress: selection.start },
        {
          label: 'Find duplicates',
          icon: 'account-multiple-outline',
          onPress: () => navigation.navigate('Duplicates'),
        },
      ]}
      selection={selection.bar}
      toolbar={
        <>
          <SearchField label="Search contacts" {...search.field} />
          <SegmentedFilter label="Status" options={FILTERS} value={filter} onChange={setFilter} />
          {tag && (
            <Inline>
              <Chip removable label={tag} onPress={() => setTag(undefined)} />
            </Inline>
          )}
        </>
      }
    >
      <PagedList
        pages={contacts}
        keyOf={(contact) => contact.id}
        renderItem={(contact) => <ContactRow contact={contact} {...selection.row(contact, () => open(contact))} />}
        filtered={search.q !== undefined || filter !== 'all' || tag !== undefined}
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
