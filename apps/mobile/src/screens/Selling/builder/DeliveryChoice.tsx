import { formatMoney } from '@direct-sales/domain';
import { ChoiceChips } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { CartEditor } from '../../../components/cart';

interface Props {
  editor: CartEditor;
  /** Shows nothing where the choice makes no difference to the total. */
  onlyIfCharged?: boolean;
}

export function DeliveryChoice({ editor: { cart, edit, rates }, onlyIfCharged }: Props): ReactElement | null {
  const chargeCents = Math.max(rates.shippingRateCents, rates.minShippingCents);
  if (onlyIfCharged && chargeCents === 0) return null;

  const shipsAnyway = cart.handOver && cart.lines.some((line) => line.fulfillment === 'dropship');
  return (
    <ChoiceChips
      label="Delivery"
      hideLabel
      columns={2}
      hint={shipsAnyway ? 'Dropship items always ship.' : undefined}
      options={[
        { value: 'ship', label: chargeCents ? `Ship, ${formatMoney(chargeCents)}` : 'Ship', icon: 'truck-outline' },
        { value: 'handOver', label: 'Hand over', icon: 'handshake-outline' },
      ]}
      value={cart.handOver ? 'handOver' : 'ship'}
      onChange={(way) => edit((now) => ({ ...now, handOver: way === 'handOver' }))}
    />
  );
}
