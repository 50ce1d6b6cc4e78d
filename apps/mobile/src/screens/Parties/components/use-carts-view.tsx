import type { PartyCart } from '@direct-sales/contract';
import { countOf, formatMoney, ORDER_STATUS_LABELS } from '@direct-sales/domain';
import { ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import { DraftRow } from '../../../components/cart/DraftRow';
import { WALK_UP } from '../../../components/order-words';
import { ORDER_STATUS_TONES } from '../../../components/OrderRow';
import { SaleRow } from '../../../components/sales/SaleRow';
import { isUnpaid } from '../attendees';
import { useOpenCart } from '../use-open-cart';
import type { PartyBoard } from '../use-party-board';
import type { BoardView } from './view';

const SECTIONS = ['Not paid yet', 'Requests', 'Paid', 'Written off', 'Cancelled'] as const;

function sectionOf(cart: PartyCart): (typeof SECTIONS)[number] {
  if (cart.status === 'cancelled') return 'Cancelled';
  if (cart.writtenOffCents > 0) return 'Written off';
  return cart.isRequest ? 'Requests' : isUnpaid(cart) ? 'Not paid yet' : 'Paid';
}

function captionOf(cart: PartyCart): string | null {
  const { status, isRequest, balanceCents, refundedCents, refundDueCents, writtenOffCents } = cart;
  if (refundDueCents > 0) return `${formatMoney(refundDueCents)} refund due`;
  if (writtenOffCents > 0) return `${formatMoney(writtenOffCents)} never paid`;
  if (status === 'awaitingPayment') return isRequest ? null : `${formatMoney(balanceCents)} due`;
  return refundedCents > 0 ? `${formatMoney(refundedCents)} refunded` : null;
}

function badgesOf({ status, isRequest, isReward }: PartyCart): BadgeProps[] {
  if (isRequest) return [{ label: 'Request', tone: 'info' }];
  const badge = { label: ORDER_STATUS_LABELS[status], tone: ORDER_STATUS_TONES[status] };
  return isReward ? [badge, { label: 'Host rewards: not in party sales' }] : [badge];
}

export function useCartsView({ party, carts, drafts, sales }: PartyBoard): BoardView {
  const { openCart, startCart } = useOpenCart(party.id);
  const toRow = (cart: PartyCart): BoardView['rows'][number] => ({
    key: cart.id,
    section: sectionOf(cart),
    render: () => (
      <ListRow
        icon="clipboard-text"
        title={cart.contactName ?? WALK_UP}
        subtitle={`Order #${cart.number} · ${countOf(cart.units, 'item')}`}
        badges={badgesOf(cart)}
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
      ...sales.map((sale) => ({
        key: sale.key,
        section: 'Sold, not recorded yet',
        render: () => <SaleRow sale={sale} />,
      })),
      ...drafts.map((draft) => ({ key: draft.id, section: SECTIONS[0], render: () => <DraftRow draft={draft} /> })),
      ...SECTIONS.flatMap((section) => stored.filter((cart) => sectionOf(cart) === section).map(toRow)),
    ],
    empty: {
      title: 'No carts yet',
      message: 'Tap a guest to start a cart. Any number can be open at once.',
      action: { icon: 'cart-plus', label: 'Start a cart', onPress: () => startCart() },
    },
  };
}
