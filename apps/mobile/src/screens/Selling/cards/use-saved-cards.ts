import type { Page, SavedCard } from '@direct-sales/contract';
import { useRead, type Read } from '../../../store';

/** `holder` is a contact's id, `self` for her own cards, or null for a walk-up customer, who has none. */
export function useSavedCards(holder: string | null): Read<Page<SavedCard>> {
  return useRead('listCards', holder ? { query: { contactId: holder, limit: 200 } } : null);
}
