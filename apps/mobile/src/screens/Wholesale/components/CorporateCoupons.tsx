import type { WholesaleCart } from '@direct-sales/contract';
import { formatMoney, type Totals } from '@direct-sales/domain';
import { IconButton, ListRow, SectionHeader } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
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
          <ListRow
            key={code}
            icon="ticket-percent"
            iconTone={problem ? 'warning' : 'success'}
            title={code}
            subtitle={problem}
            figure={outcome && !problem ? formatMoney(-outcome.savedCents) : undefined}
            trailing={
              <IconButton
                icon="close"
                tone="neutral"
                label={`Remove coupon ${code}`}
                disabled={update.busy}
                onPress={() => remove(code)}
              />
            }
          />
        );
      })}
      <ListRow icon="ticket-percent-outline" iconTone="primary" title="Add a coupon" onPress={() => setAdding(true)} />
      {adding && <CorporateCouponSheet cart={cart} onClose={() => setAdding(false)} />}
    </>
  );
}
