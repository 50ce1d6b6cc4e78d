import { selectServerUrl } from '../session/selectors';
import type { AppThunk } from '../thunk';
import { connectionLost, connectionRestored } from './slice';

export function noteConnection(reachable: boolean): AppThunk {
  return (dispatch, getState) => {
    const { offline } = getState().connection;
    if (offline && reachable) dispatch(connectionRestored());
    if (!offline && !reachable) dispatch(connectionLost());
  };
}

export function probeServer(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { client }) => {
    const probed = selectServerUrl(getState());
    const reachable = await client.isReachable();
    if (probed === selectServerUrl(getState())) dispatch(noteConnection(reachable));
  };
}
