import { formatMoney } from '@direct-sales/domain';
import { ChoiceChips } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { shippingChargeOf, withDelivery } from './delivery';
import type { OpenDraft } from './use-draft';

interface Props {
  open: OpenDraft;
  /** Shows nothing where the choice makes no difference to the total. */
  onlyIfCharged?: boolean;
}

export function DeliveryChoice({ open, onlyIfCharged }: Props): ReactElement | null {
  const { cart, rates } = open.editor;
  const chargeCents = shippingChargeOf(rates);
  if (onlyIfCharged && chargeCents === 0) return null;

  const shipsAnyway = cart.handOver && cart.lines.some((line) => line.fulfillment === 'dropship');
  return (
    <ChoiceChips
      label={open.asksDelivery ? 'Ship it or hand it over?' : 'Delivery'}
      hideLabel={!open.asksDelivery}
      columns={2}
      hint={shipsAnyway ? 'Dropship items always ship.' : undefined}
      options={[
        { value: 'ship', label: chargeCents ? `Ship, ${formatMoney(chargeCents)}` : 'Ship', icon: 'truck-outline' },
        { value: 'handOver', label: 'Hand over', icon: 'handshake-outline' },
      ]}
      value={open.asksDelivery ? null : cart.handOver ? 'handOver' : 'ship'}
      onChange={(way) => open.change((now) => withDelivery(now, way === 'handOver'))}
    />
  );
}
