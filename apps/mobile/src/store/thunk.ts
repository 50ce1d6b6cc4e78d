import type { ApiClient } from '@direct-sales/api-client';
import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import type { SavedReads } from './api/saved-reads';
import type { Persistence } from './persistence';
import type { RootState } from './store';

/** What a thunk gets as its third argument. */
export interface Services {
  client: ApiClient;
  savedReads: SavedReads;
  persistence: Persistence;
  onExpired: () => void;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
