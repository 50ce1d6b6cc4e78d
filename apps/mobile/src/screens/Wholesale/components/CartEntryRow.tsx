import { formatMoney, sumOf, type CartTag, type OrderLine } from '@direct-sales/domain';
import { Button, Grow, Inline, ListRow, Text, type BadgeProps, type Tone } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture } from '../../../components';
import { CART_TAG_LABELS } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { useRowChanges, type CartEntry } from '../use-cart';
import { refillReason } from '../wording';

const REASONS: Record<CartTag | 'dropship', { label: string; tone: Tone }> = {
  partyOwed: { label: CART_TAG_LABELS.partyOwed, tone: 'danger' },
  customerOrder: { label: CART_TAG_LABELS.customerOrder, tone: 'danger' },
  minStock: { label: CART_TAG_LABELS.minStock, tone: 'info' },
  manual: { label: CART_TAG_LABELS.manual, tone: 'neutral' },
  dropship: { label: `${CART_TAG_LABELS.customerOrder}, dropship`, tone: 'warning' },
};

function reasonsOf(lines: OrderLine[]): BadgeProps[] {
  return Object.entries(REASONS).flatMap(([reason, { label, tone }]) => {
    const qty = sumOf(lines, (line) =>
      (line.fulfillment === 'dropship' ? 'dropship' : line.tag) === reason ? line.qty : 0,
    );
    return qty > 0 ? [{ label: `${label} · ${qty}`, tone }] : [];
  });
}

interface Props {
  entry: CartEntry;
  leftOut: boolean;
  onPutBack: () => void;
  onPress: () => void;
}

/** A product in the wholesale cart, with a chip for each reason that it is there. */
export function CartEntryRow({ entry, leftOut, onPutBack, onPress }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { change } = useRowChanges();
  const { productId, name, lines, refillNeed, refillQty } = entry;
  const units = sumOf(lines, (line) => line.qty);

  const notes = leftOut
    ? [<Note key="out" text="Left out of this checkout" label="Put back" about={name} onPress={onPutBack} />]
    : lines.flatMap(({ id, qty, shipTo }) =>
        shipTo ? (
          <Note
            key={id}
            warning={!shipTo.address}
            text={`Ship ${qty} to ${shipTo.name ?? 'the customer'}: ${shipTo.address ?? 'no address yet'}`}
            label={`Order #${shipTo.orderNumber}`}
            about={name}
            onPress={() => navigation.push('OrderDetail', { orderId: shipTo.orderId })}
          />
        ) : (
          []
        ),
      );
  if (refillQty < refillNeed && !leftOut) {
    const text = refillQty === 0 ? 'Refill skipped' : `Refill lowered to ${refillQty}`;
    notes.push(
      <Note
        key="refill"
        text={text}
        label="Restore"
        about={name}
        onPress={() => change(productId, { refillQty: refillNeed })}
      />,
    );
  }

  const amount = entry.needsCost ? 'No cost yet' : formatMoney(sumOf(lines, (line) => line.totalCents));
  const isOrdered = units > 0 && !leftOut;
  return (
    <ListRow
      leading={<ProductPicture product={entry} />}
      title={name}
      subtitle={refillNeed > 0 ? refillReason(entry) : entry.sku}
      badges={reasonsOf(lines)}
      figure={isOrdered ? `× ${units}` : '—'}
      caption={isOrdered ? amount : null}
      onPress={onPress}
      below={notes.length > 0 && notes}
    />
  );
}

interface NoteProps {
  text: string;
  warning?: boolean;
  label: string;
  about: string;
  onPress: () => void;
}

function Note({ text, warning, label, about, onPress }: NoteProps): ReactElement {
  return (
    <Inline>
      <Grow>
        <Text variant="caption" tone={warning ? 'warning' : 'secondary'}>
          {text}
        </Text>
      </Grow>
      <Button compact variant="text" label={label} accessibilityLabel={`${label}, ${about}`} onPress={onPress} />
    </Inline>
  );
}
