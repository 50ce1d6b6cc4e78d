import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { RootState } from './root-reducer';
import type { Services } from './services';

export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;

/** Resolves once every persisted slice is on the phone's storage: to true, or to false where the phone refused. */
export function storeNow(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}

/** The time by the server's clock, in epoch milliseconds. It holds offline too. */
export function serverNow(): AppThunk<number> {
  return (_dispatch, getState) => Date.now() + getState().preferences.clockOffsetMs;
}
