import type { ApiClient, ChatClient, ApiError } from '@direct-sales/api-client';
import type { SavedReads } from './api/saved-reads';
import type { CopyStorage } from './copy/copy-storage';
import type { Persistence } from './persistence';

/** What a thunk gets as its third argument. */
export interface Services {
  client: ApiClient;
  /** For open routes of any server. */
  clientOf: (serverUrl: string) => ApiClient;
  /** Null while nobody is signed in. */
  chat: ChatClient | null;
  /** By key, the tries of outbox entries that are under way. */
  tries: Map<string, Promise<unknown>>;
  copyStorage: CopyStorage | null;
  savedReads: SavedReads;
  persistence: Persistence;
  onExpired: (refusal: ApiError) => void;
}
