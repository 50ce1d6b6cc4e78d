import type { ApiClient } from '@direct-sales/api-client';
import type { SavedReads } from './api/saved-reads';
import type { Persistence } from './persistence';

/** What a thunk gets as its third argument. */
export interface Services {
  client: ApiClient;
  savedReads: SavedReads;
  persistence: Persistence;
  onExpired: () => void;
}
