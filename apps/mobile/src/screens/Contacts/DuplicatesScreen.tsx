import type { Contact } from '@direct-sales/contract';
import { likelyDuplicates } from '@direct-sales/domain';
import { List, ListRow, Text } from '@direct-sales/ui-kit';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { describeDetails } from '../../components/contacts/ContactRow';
import { useAllContacts } from '../../components/contacts/use-all-contacts';
import { MergeSheet } from './components/MergeSheet';

export function DuplicatesScreen(): ReactElement {
  const contacts = useAllContacts();
  const [merging, setMerging] = useState<[Contact, Contact] | null>(null);
  const pairs = useMemo(() => likelyDuplicates([...contacts].sort((a, b) => (a.id < b.id ? -1 : 1))), [contacts]);

  return (
    <Screen title="Likely duplicates" body="plain">
      <List
        items={pairs}
        keyOf={([, later]) => later.id}
        renderItem={(pair) => (
          <ListRow
            chevron
            icon="account-multiple"
            title={`${pair[0].name} and ${pair[1].name}`}
            onPress={() => setMerging(pair)}
          >
            {pair.map((contact) => (
              <Text key={contact.id} variant="caption" tone="secondary">
                {describeDetails(contact)}
              </Text>
            ))}
          </ListRow>
        )}
        empty={{
          icon: 'account-check-outline',
          title: 'No likely duplicates',
          message: 'To merge any two contacts, open one and choose “Merge with another contact”.',
        }}
      />
      {merging && <MergeSheet pair={merging} onClose={() => setMerging(null)} />}
    </Screen>
  );
}
