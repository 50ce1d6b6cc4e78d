export { selectDrafts, selectPartyDrafts } from './selectors';
export { draftEntryOptions, type DraftMemo } from './sent';
export { draftDropped, draftKept, draftPriced, draftSent } from './slice';
export type { Cart, CartLine, CartProduct, Draft, Guest } from './stored';
export { changeDraft, dropIfEmpty, keptDraft } from './thunks';
