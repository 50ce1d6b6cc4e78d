export { selectDrafts, selectPartyDrafts } from './selectors';
export { draftDropped, draftKept, draftPriced, type Draft, type Guest } from './slice';
export { changeDraft, dropIfEmpty, keptDraft } from './thunks';
