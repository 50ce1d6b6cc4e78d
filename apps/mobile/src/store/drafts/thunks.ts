import type { AppThunk } from '../thunk';
import { draftDropped, draftKept } from './slice';
import type { Draft } from './stored';

/** Changes the draft as it stands, or `start` where it has not been kept yet. */
export function changeDraft(start: Draft, update: (draft: Draft) => Draft): AppThunk {
  return (dispatch, getState) => {
    const changed = update(getState().drafts.byId[start.id] ?? start);
    dispatch(draftKept({ ...changed, asStored: undefined, updatedAt: new Date().toISOString() }));
  };
}

export function keptDraft(id: string): AppThunk<Draft | undefined> {
  return (_dispatch, getState) => getState().drafts.byId[id];
}

export function dropIfEmpty(id: string): AppThunk {
  return (dispatch, getState) => {
    if (getState().drafts.byId[id]?.cart.lines.length === 0) dispatch(draftDropped(id));
  };
}
