import { ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { removeCoupon } from './cart';
import { CouponRow } from './CouponRow';
import { CouponSheet } from './CouponSheet';
import type { CartEditor } from './use-cart';

/** The cart's coupons, each with its saving or the reason that it has none, and "Add a coupon". Edge to edge. */
export function CartCoupons({ editor }: { editor: CartEditor }): ReactElement {
  const [adding, setAdding] = useState(false);
  return (
    <>
      {editor.coupons.map((coupon) => (
        <CouponRow
          key={coupon.code}
          {...coupon}
          onRemove={() => editor.edit((cart) => removeCoupon(cart, coupon.code))}
        />
      ))}
      <ListRow icon="ticket-percent-outline" iconTone="primary" title="Add a coupon" onPress={() => setAdding(true)} />
      {adding && <CouponSheet editor={editor} onClose={() => setAdding(false)} />}
    </>
  );
}
