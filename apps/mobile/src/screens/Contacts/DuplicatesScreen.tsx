import type { Contact } from '@direct-sales/contract';
import { likelyDuplicates } from '@direct-sales/domain';
import { List, ListRow, Text, useToast } from '@direct-sales/ui-kit';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { describeDetails } from '../../components/contacts/ContactRow';
import { useAllContacts } from '../../components/contacts/use-all-contacts';
import { useWrite } from '../../store';
import { MergeSheet } from './components/MergeSheet';

export function DuplicatesScreen(): ReactElement {
  const toast = useToast();
  const update = useWrite('updateContact');
  const contacts = useAllContacts();
  const [merging, setMerging] = useState<[Contact, Contact] | null>(null);
  const pairs = useMemo(() => likelyDuplicates([...contacts].sort((a, b) => (a.id < b.id ? -1 : 1))), [contacts]);

  function keepApart([other, { id, differentFrom }]: [Contact, Contact]): void {
    const params = { id };
    update.run({ params, body: { differentFrom: [...differentFrom, other.id] } }, () => {
      setMerging(null);
      toast('Kept as two people.', { onUndo: () => update.run({ params, body: { differentFrom } }) });
    });
  }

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
      {merging && <MergeSheet pair={merging} onDifferent={() => keepApart(merging)} onClose={() => setMerging(null)} />}
    </Screen>
  );
}
