import { formatMoney } from '@direct-sales/domain';
import { IconButton, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { removeCoupon } from './cart';
import { CouponSheet } from './CouponSheet';
import type { CartEditor } from './use-cart';

/** The cart's coupons, each with its saving or the reason that it has none, and "Add a coupon". Edge to edge. */
export function CartCoupons({ editor }: { editor: CartEditor }): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <>
      {editor.coupons.map(({ code, savedCents, problem }) => (
        <ListRow
          key={code}
          icon="ticket-percent"
          iconTone={problem ? 'warning' : 'success'}
          title={code}
          subtitle={problem}
          figure={problem ? undefined : formatMoney(-savedCents)}
          caption={problem && 'Not applied'}
          captionTone="warning"
          trailing={
            <IconButton
              icon="close"
              label={`Remove coupon ${code}`}
              tone="neutral"
              onPress={() => editor.edit((cart) => removeCoupon(cart, code))}
            />
          }
        />
      ))}
      <ListRow icon="ticket-percent-outline" iconTone="primary" title="Add a coupon" onPress={() => setAdding(true)} />
      {adding && <CouponSheet editor={editor} onClose={() => setAdding(false)} />}
    </>
  );
}
