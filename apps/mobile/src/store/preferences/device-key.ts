import { randomId } from '../../device/random-id';
import type { AppThunk } from '../thunk';
import { deviceKeyMade } from './slice';

/** Goes with her password, so that the server knows this phone from a guesser. It opens nothing by itself. */
export function deviceKey(): AppThunk<string> {
  return (dispatch, getState) => getState().preferences.deviceKey ?? dispatch(deviceKeyMade(randomId())).payload;
}
