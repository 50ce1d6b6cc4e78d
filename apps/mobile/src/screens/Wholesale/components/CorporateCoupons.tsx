import type { WholesaleCart } from '@direct-sales/contract';
import type { Totals } from '@direct-sales/domain';
import { ListRow, SectionHeader } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { CouponRow } from '../../../components/cart/CouponRow';
import { useWrite } from '../../../store';
import { CorporateCouponSheet } from './CorporateCouponSheet';

/** The cart's coupons, each with its saving or the reason that it has none. */
export function CorporateCoupons({ cart, totals }: { cart: WholesaleCart; totals: Totals }): ReactElement {
  const update = useWrite('updateOrder');
  const [adding, setAdding] = useState(false);

  function remove(code: string): void {
    update.run({ params: { id: cart.id }, body: { couponCodes: cart.couponCodes.filter((other) => other !== code) } });
  }

  return (
    <>
      <SectionHeader title="Corporate coupons" />
      {cart.couponCodes.map((code) => {
        const outcome = totals.coupons.find((coupon) => coupon.code === code);
        const problem = outcome?.problem ?? cart.couponProblems.find((text) => !outcome && text.includes(code));
        return (
          <CouponRow
            key={code}
            {...{ code, problem }}
            savedCents={outcome?.savedCents}
            removing={update.busy}
            onRemove={() => remove(code)}
          />
        );
      })}
      <ListRow icon="ticket-percent-outline" iconTone="primary" title="Add a coupon" onPress={() => setAdding(true)} />
      {adding && <CorporateCouponSheet cart={cart} onClose={() => setAdding(false)} />}
    </>
  );
}
