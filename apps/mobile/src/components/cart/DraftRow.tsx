import { formatMoney } from '@direct-sales/domain';
import { IconButton, ListRow, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { useAppDispatch } from '../../store';
import { draftDropped, draftKept, type Draft } from '../../store/drafts';
import { WALK_UP } from '../order-words';

/** A draft in a list. It opens in the builder, unless `onPress` does something else, and can be discarded. */
export function DraftRow({ draft, onPress }: { draft: Draft; onPress?: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { id, customer, order, cart } = draft;
  const title = customer?.name ?? WALK_UP;
  const [first, ...others] = cart.lines;

  function discard(): void {
    dispatch(draftDropped(id));
    toast('Draft discarded', { onUndo: () => dispatch(draftKept(draft)) });
  }

  return (
    <ListRow
      icon="cart-outline"
      iconTone="neutral"
      title={title}
      subtitle={first && `${first.qty} × ${first.product.name}${others.length > 0 ? `, ${others.length} more` : ''}`}
      badges={[{ label: order ? `Unsent changes to #${order.number}` : 'Draft on this phone', icon: 'cellphone' }]}
      figure={formatMoney(draft.totalCents)}
      trailing={
        <IconButton icon="trash-can-outline" label={`Discard draft: ${title}`} tone="neutral" onPress={discard} />
      }
      onPress={onPress ?? (() => navigation.push('OrderBuilder', { draftId: id }))}
    />
  );
}
