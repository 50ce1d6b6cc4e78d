import { selectServerUrl } from '../session/selectors';
import type { AppThunk } from '../thunk';
import { connectionNoted } from './slice';

export function probeServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const probed = selectServerUrl(getState());
    const reachable = await client.isReachable();
    if (probed === selectServerUrl(getState())) dispatch(connectionNoted({ reachable }));
  };
}
