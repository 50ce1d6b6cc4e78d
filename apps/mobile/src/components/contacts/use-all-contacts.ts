import type { Contact } from '@direct-sales/contract';
import { useCopiedRows } from '../../store';

const NONE: Contact[] = [];

/** Every contact in the phone's copy, and none until its first sync has ended. */
export function useAllContacts(): Contact[] {
  return useCopiedRows('listContacts') ?? NONE;
}
