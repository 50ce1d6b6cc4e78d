import type { PartyCart } from '@direct-sales/contract';
import { countOf, formatMoney, ORDER_STATUS_LABELS } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import { DraftRow } from '../../../components/cart/DraftRow';
import { WALK_UP } from '../../../components/order-words';
import { ORDER_STATUS_TONES } from '../../../components/OrderRow';
import { isUnpaid } from '../attendees';
import { useOpenCart } from '../use-open-cart';
import type { PartyBoard } from '../use-party-board';
import type { BoardView } from './view';

const [UNPAID, PAID] = ['Not paid yet', 'Paid'];

function captionOf({ status, balanceCents, refundedCents }: PartyCart): string | null {
  if (status === 'awaitingPayment') return `${formatMoney(balanceCents)} due`;
  return refundedCents > 0 ? `${formatMoney(refundedCents)} refunded` : null;
}

export function useCartsView({ party, carts, drafts }: PartyBoard): BoardView {
  const { openCart, startCart } = useOpenCart(party.id);
  const toRow = (cart: PartyCart): BoardView['rows'][number] => ({
    key: cart.id,
    section: isUnpaid(cart) ? UNPAID : PAID,
    render: () => (
      <ListRow
        icon="clipboard-text"
        title={cart.contactName ?? WALK_UP}
        subtitle={`Order #${cart.number} · ${countOf(cart.units, 'item')}`}
        badges={[{ label: ORDER_STATUS_LABELS[cart.status], tone: ORDER_STATUS_TONES[cart.status] }]}
        figure={formatMoney(cart.totalCents)}
        caption={captionOf(cart)}
        captionTone="warning"
        onPress={() => openCart(cart)}
      />
    ),
  });
  const stored = carts.filter((cart) => !drafts.some(({ order }) => order?.id === cart.id));

  return {
    rows: [
      ...drafts.map((draft) => ({ key: draft.id, section: UNPAID, render: () => <DraftRow draft={draft} /> })),
      ...stored.filter(isUnpaid).map(toRow),
      ...stored.filter((cart) => !isUnpaid(cart)).map(toRow),
    ],
    empty: {
      title: 'No carts yet',
      message: 'Tap a guest to start a cart. Any number can be open at once.',
      action: { icon: 'cart-plus', label: 'Start a cart', onPress: () => startCart() },
    },
  };
}
