import type { Contact } from '@direct-sales/contract';
import { ListRow, SearchField } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { putRead, useAppDispatch } from '../../store';
import { PagedList } from '../PagedList';
import { ModalScreen } from '../Screen';
import { useSearch } from '../use-search';
import { ContactRow } from './ContactRow';
import { NewContactRow } from './NewContactRow';
import { useContacts } from './use-contacts';

interface ContactPickerProps {
  visible: boolean;
  title?: string;
  onPick: (contact: Contact) => void;
  /** Offers a row for no contact, such as "Walk-up sale". */
  none?: { label: string; onPick: () => void };
  /** Takes over "New contact", with what she searched for. */
  onNew?: (searched: string) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

/** Finds a contact, or adds one in place. */
export function ContactPicker(props: ContactPickerProps): ReactElement | null {
  return props.visible ? <OpenContactPicker {...props} /> : null;
}

function OpenContactPicker({
  title = 'Choose a contact',
  onPick,
  none,
  onNew,
  onClose,
}: ContactPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const search = useSearch();
  const contacts = useContacts(search.q);
  const searched = search.field.value.trim();

  function pick(contact: Contact): void {
    dispatch(putRead('getContact', { params: { id: contact.id } }, contact));
    onPick(contact);
    onClose();
  }

  function pickNone(): void {
    none?.onPick();
    onClose();
  }

  return (
    <ModalScreen
      visible
      title={title}
      onClose={onClose}
      toolbar={<SearchField label="Search contacts" {...search.field} />}
    >
      <PagedList
        pages={contacts}
        keyOf={(contact) => contact.id}
        renderItem={(contact) => <ContactRow contact={contact} onPress={() => pick(contact)} />}
        filtered={search.q !== undefined}
        empty={{ icon: 'account-multiple-outline', title: 'No contacts yet', message: 'Add the first one above.' }}
        header={
          <>
            <NewContactRow searched={searched} onChosen={pick} onPress={onNew && (() => onNew(searched))} />
            {none && <ListRow icon="account-off" iconTone="neutral" title={none.label} onPress={pickNone} />}
          </>
        }
      />
    </ModalScreen>
  );
}
