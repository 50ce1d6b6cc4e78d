import { formatMoney, sumOf } from '@direct-sales/domain';
import { IconButton, ListRow, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { saleTotal } from '../../../store/till';
import { isUnpaid, type Attendee } from '../attendees';

interface GuestRowProps {
  attendee: Attendee;
  /** She hosts a party that was booked from this one. */
  booked: boolean;
  onPress: (attendee: Attendee) => void;
  onMenu: (attendee: Attendee, contactId: string) => void;
}

/** The figure that matters now: the cart that a tap opens or, with none open, what she owes or else has paid. */
function cartFigure({
  drafts: [draft],
  carts,
  sales,
}: Attendee): { cents: number; caption: string; tone?: Tone } | null {
  const unpaid = carts.filter(isUnpaid).at(-1);
  if (draft) return { cents: draft.totalCents, caption: 'in the cart', tone: 'warning' };
  if (unpaid?.status === 'draft') return { cents: unpaid.totalCents, caption: 'in the cart', tone: 'warning' };
  const debts = carts.filter(({ status }) => status === 'awaitingPayment');
  if (unpaid) return { cents: sumOf(debts, (cart) => cart.balanceCents), caption: 'due', tone: 'warning' };
  if (sales.length > 0) return { cents: sumOf(sales, saleTotal), caption: 'to record', tone: 'info' };
  return carts.length > 0 ? { cents: sumOf(carts, (cart) => cart.keptCents), caption: 'paid', tone: 'success' } : null;
}

export function GuestRow({ attendee, booked, onPress, onMenu }: GuestRowProps): ReactElement {
  const { name, contactId, rsvp } = attendee;
  const figure = cartFigure(attendee);
  return (
    <ListRow
      icon={figure ? 'cart' : 'cart-plus'}
      iconTone={figure ? undefined : 'neutral'}
      title={name}
      subtitle={rsvp?.phone ?? rsvp?.email}
      badges={booked ? [{ label: 'Booked a party', tone: 'success' }] : undefined}
      figure={figure ? formatMoney(figure.cents) : undefined}
      caption={figure?.caption}
      captionTone={figure?.tone}
      trailing={
        contactId && (
          <IconButton icon="dots-vertical" label={`More for ${name}`} onPress={() => onMenu(attendee, contactId)} />
        )
      }
      onPress={() => onPress(attendee)}
    />
  );
}
