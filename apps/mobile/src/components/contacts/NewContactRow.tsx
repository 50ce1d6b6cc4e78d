import type { Contact } from '@direct-sales/contract';
import { ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { NewContactSheet } from './NewContactSheet';

/** Heads a picker's list, to add in place whoever her search did not find. */
export function NewContactRow({
  searched,
  onChosen,
  onPress,
}: {
  searched: string;
  onChosen: (contact: Contact) => void;
  /** In place of its own form. */
  onPress?: () => void;
}): ReactElement {
  const [adding, setAdding] = useState(false);

  function choose(contact: Contact): void {
    setAdding(false);
    onChosen(contact);
  }

  return (
    <>
      <ListRow
        icon="account-plus"
        iconTone="primary"
        title="New contact"
        subtitle={searched}
        onPress={onPress ?? (() => setAdding(true))}
      />
      {adding && <NewContactSheet searched={searched} onChosen={choose} onClose={() => setAdding(false)} />}
    </>
  );
}
