import { formatMoney } from '@direct-sales/domain';
import { IconButton, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

interface Props {
  code: string;
  savedCents?: number;
  problem?: string | null;
  removing?: boolean;
  onRemove: () => void;
}

/** A coupon on a cart, with its saving or the reason that it has none. */
export function CouponRow({ code, savedCents, problem, removing, onRemove }: Props): ReactElement {
  return (
    <ListRow
      icon="ticket-percent"
      iconTone={problem ? 'warning' : 'success'}
      title={code}
      subtitle={problem}
      figure={problem || savedCents === undefined ? undefined : formatMoney(-savedCents)}
      caption={problem && 'Not applied'}
      captionTone="warning"
      trailing={
        <IconButton
          icon="close"
          label={`Remove coupon ${code}`}
          tone="neutral"
          disabled={removing}
          onPress={onRemove}
        />
      }
    />
  );
}
