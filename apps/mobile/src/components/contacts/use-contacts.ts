import type { Contact, ContactStatus } from '@direct-sales/contract';
import { usePages, type Pages } from '../../store';
import { matchingRows } from '../matching-rows';

/** Her contacts, searched on the phone while there is no connection. */
export function useContacts(q: string | undefined, status?: ContactStatus): Pages<Contact> {
  const offline = (saved: Contact[]): Contact[] =>
    matchingRows(saved, q, ({ email, phone }) => [email, phone]).filter((row) => !status || row.status === status);
  return usePages('listContacts', { query: { q, status } }, { offline });
}
