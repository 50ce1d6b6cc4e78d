import { isUsedUp, type Order } from '@direct-sales/domain';
import { Text } from '@direct-sales/ui-kit';
import type { ReactNode } from 'react';
import { useCopiedRows } from '../../../store';

/** A request keeps its prices, so answering it takes a coupon past its number of uses. */
export function UsedUpCoupons({ order }: { order: Order }): ReactNode {
  return useCopiedRows('listCoupons', {})
    ?.filter((coupon) => order.couponIds.includes(coupon.id) && isUsedUp(coupon))
    .map(({ id, code }) => (
      <Text key={id} variant="caption" tone="warning">
        {code} has been used up since. It still counts here if you accept this or record its payment.
      </Text>
    ));
}
