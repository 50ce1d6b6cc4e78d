import type { Contact, ContactStatus } from '@direct-sales/contract';
import { usePages, type Pages } from '../../store';

export function useContacts(q: string | undefined, status?: ContactStatus, tag?: string): Pages<Contact> {
  return usePages('listContacts', { query: { q, status, tag } });
}
