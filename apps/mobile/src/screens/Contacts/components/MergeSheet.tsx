import type { Contact } from '@direct-sales/contract';
import { Button, RadioList, Sheet, Text, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { describeDetails } from '../../../components/contacts/ContactRow';
import { putRead, useAppDispatch, useIsOffline, useWrite } from '../../../store';

interface Props {
  /** The first is offered as the one to keep. */
  pair: readonly [Contact, Contact];
  onMerged?: (kept: Contact) => void;
  /** Offers the other answer, for a pair that the app has suggested. */
  onDifferent?: () => void;
  onClose: () => void;
}

export function MergeSheet({ pair, onMerged, onDifferent, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const offline = useIsOffline();
  const mergeContacts = useWrite('mergeContacts');
  const [keptId, setKeptId] = useState(pair[0].id);
  const [kept, gone] = keptId === pair[0].id ? pair : [pair[1], pair[0]];
  const params = { id: keptId };

  function merge(): void {
    mergeContacts.run({ params, body: { contactId: gone.id } }, (merged) => {
      dispatch(putRead('getContact', { params }, merged));
      toast(`Merged into ${merged.name}.`);
      onClose();
      onMerged?.(merged);
    });
  }

  return (
    <Sheet visible title="Merge two contacts" onClose={onClose}>
      <RadioList
        label="Which one stays?"
        options={pair.map((contact) => ({ value: contact.id, label: contact.name, hint: describeDetails(contact) }))}
        value={keptId}
        onChange={setKeptId}
      />
      <Text tone="secondary">
        {kept.name} gets the other’s orders, credit, cards, parties and chats, and keeps both sets of details. This
        cannot be undone.
      </Text>
      <Button
        label="Merge contacts"
        loading={mergeContacts.busy}
        disabledReason={offline ? 'Merging needs a connection.' : null}
        onPress={merge}
      />
      {onDifferent && <Button variant="outlined" label="Not the same person" onPress={onDifferent} />}
    </Sheet>
  );
}
