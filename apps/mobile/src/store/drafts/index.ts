export { selectDrafts, selectPartyDrafts } from './selectors';
export { draftDropped, draftKept, draftPriced } from './slice';
export type { Cart, CartLine, CartProduct, Draft, Guest } from './stored';
export { changeDraft, dropIfEmpty, keptDraft } from './thunks';
