import { useCallback, useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef } from 'react';
import { priceCart, qtyInCart, setProductQty, useCart, type CartEditor, type EditCart } from '../../../components/cart';
import type { BuilderParams } from '../../../navigation/params/selling';
import { useAppNavigation } from '../../../navigation/hooks';
import { useAppDispatch, useAppSelector, useUser } from '../../../store';
import { changeDraft, draftPriced, dropIfEmpty, type Draft } from '../../../store/drafts';
import { mustAskDelivery, withUsualDelivery } from './delivery';
import { startingDraft, type Sources } from './starting';

export interface DraftProps {
  draftId: string;
  /** The draft on the phone's storage. There is none until she changes something. */
  kept: Draft | undefined;
  params: BuilderParams;
  sources: Sources;
}

export interface OpenDraft {
  draft: Draft;
  change: (update: (draft: Draft) => Draft) => void;
  editor: CartEditor;
  /** She has to say whether it is shipped or handed over before it can be paid. */
  asksDelivery?: boolean;
}

/** The builder's draft. Each change is kept at once, and the screen's address leads back to it. */
export function useDraft({ draftId, kept, params, sources }: DraftProps): OpenDraft {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useUser();
  const { defaultOrderMode } = user;
  const handsOver = useAppSelector(({ till }) => till.handsOver);
  const { partyId, contactId, contactName } = params;
  const start = useMemo(
    () => withUsualDelivery(startingDraft(draftId, { partyId, contactId, contactName }, sources), handsOver, user),
    [draftId, partyId, contactId, contactName, sources, handsOver, user],
  );
  const latest = useRef<{ start: Draft; pricing?: CartEditor['pricing'] }>({ start });

  const change = useCallback<OpenDraft['change']>(
    (update) => {
      const { start, pricing } = latest.current;
      // Its total is kept with the change. Keeping it afterwards would draw the screen twice for each tap.
      const priced = (next: Draft): Draft =>
        pricing ? { ...next, totalCents: priceCart(next.cart, pricing).totals.totalCents } : next;
      dispatch(changeDraft(start, (now) => priced(withUsualDelivery(update(now), handsOver, user))));
    },
    [dispatch, handsOver, user],
  );
  const edit = useCallback<EditCart>((update) => change((now) => ({ ...now, cart: update(now.cart) })), [change]);
  const draft = kept ?? start;
  const whose = { contactId: draft.customer?.contactId, partyId: draft.partyId };
  const editor = useCart(draft.cart, edit, { stored: sources.order, whose });
  useLayoutEffect(() => {
    latest.current = { start, pricing: editor.pricing };
  });

  const takeParams = useEffectEvent(() => {
    const { product } = sources;
    if (product) edit((cart) => setProductQty(cart, product, qtyInCart(cart, product.id) + 1, defaultOrderMode));
    navigation.setParams({ draftId, orderId: draft.order?.id, productId: undefined });
  });
  useEffect(() => {
    takeParams();
    return () => dispatch(dropIfEmpty(draftId));
  }, [dispatch, draftId]);

  const { totalCents } = editor.totals;
  const isTotalStale = kept !== undefined && kept.totalCents !== totalCents;
  useEffect(() => {
    if (isTotalStale) dispatch(draftPriced({ id: draftId, totalCents }));
  }, [dispatch, draftId, isTotalStale, totalCents]);

  return { draft, change, editor, asksDelivery: mustAskDelivery(draft, handsOver, editor.totals.shippingCents) };
}
