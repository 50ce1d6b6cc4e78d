import { MAX_CONTACTS_AT_ONCE, type Contact, type Deletions } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useConfirm, useToast } from '@direct-sales/ui-kit';
import { useShowError } from '../../components';
import { useWrite } from '../../store';

/** Asks, deletes those who can go, and says why any stay. `onDone` gets the ones who do. */
export function useDeleteContacts(): (contacts: Contact[], onDone: (kept: Deletions['kept']) => void) => void {
  const [confirm, toast, showError] = [useConfirm(), useToast(), useShowError()];
  const deleteContacts = useWrite('deleteContacts');

  async function remove(contacts: Contact[], onDone: (kept: Deletions['kept']) => void): Promise<void> {
    const whom = contacts.length === 1 ? contacts[0]?.name : countOf(contacts.length, 'contact');
    const message = 'Details, notes and saved cards go for good. Past orders keep the name alone.';
    if (!(await confirm({ title: `Delete ${whom}?`, message, confirmLabel: 'Delete', destructive: true }))) return;

    const kept: Deletions['kept'] = [];
    for (let start = 0; start < contacts.length; start += MAX_CONTACTS_AT_ONCE) {
      const contactIds = contacts.slice(start, start + MAX_CONTACTS_AT_ONCE).map(({ id }) => id);
      kept.push(...(await deleteContacts.send({ body: { contactIds } })).kept);
    }
    const deleted = contacts.length - kept.length;
    const parts = [
      deleted > 0 && `${countOf(deleted, 'contact')} deleted.`,
      kept.length > 1 && `${kept.length} have to stay for now.`,
      kept[0]?.reason,
    ];
    toast(parts.filter(Boolean).join(' '), { tone: kept.length > 0 ? 'danger' : undefined });
    onDone(kept);
  }

  return (contacts, onDone) => void remove(contacts, onDone).catch(showError);
}
