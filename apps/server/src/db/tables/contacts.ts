import type { Contact } from '@direct-sales/contract';

export interface ContactRow extends Omit<
  Contact,
  'createdAt' | 'otherEmails' | 'otherPhones' | 'tags' | 'differentFrom'
> {
  accountId: string;
  search: string;
  /** The name alone, by which her orders are found. */
  nameSearch: string;
  /** Equal for names that agree. */
  nameKey: string;
  otherEmails: string;
  otherPhones: string;
  differentFrom: string;
  tags: string;
  tagsKey: string;
  createdAt: number;
  /** A contact who was deleted or merged keeps a row with her name alone, for her past orders and parties. */
  deletedAt: number | null;
  mergedIntoId: string | null;
}
