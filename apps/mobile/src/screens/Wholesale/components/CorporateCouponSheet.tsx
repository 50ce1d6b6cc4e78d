import type { WholesaleCart } from '@direct-sales/contract';
import { cleanCouponCode } from '@direct-sales/domain';
import { Button, Card, ListRow, Sheet, TextField } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useDates } from '../../../components';
import { describeCoupon } from '../../../components/cart/describe-coupon';
import { suggestCoupons } from '../../../components/cart/suggest-coupons';
import { useAppNavigation } from '../../../navigation/hooks';
import { messageOf, useWrite } from '../../../store';
import { useCorporateCoupons } from '../use-cart';

/** Takes a corporate coupon's code. It steps aside while she enters one from a flyer, and then offers that too. */
export function CorporateCouponSheet({ cart, onClose }: { cart: WholesaleCart; onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const today = useDates().today();
  const update = useWrite('updateOrder');
  const [text, setText] = useState('');
  const [refusal, setRefusal] = useState<{ text: string; message: string }>();
  const typed = cleanCouponCode(text);
  const offered = suggestCoupons(useCorporateCoupons(), { typed, entered: cart.couponCodes, kind: 'wholesale', today });

  function apply(code: string): void {
    update
      .send({ params: { id: cart.id }, body: { couponCodes: [...cart.couponCodes, code] } })
      .then(onClose, (error: unknown) => setRefusal({ text, message: messageOf(error) }));
  }

  function enterFromFlyer(): void {
    setRefusal(undefined);
    navigation.push('CouponEditor', { owner: 'corporate', code: typed });
  }

  return (
    <Sheet visible={useIsFocused()} title="Corporate coupon" onClose={onClose}>
      <TextField
        label="Coupon code"
        kind="code"
        value={text}
        error={refusal?.text === text ? refusal.message : null}
        onChange={setText}
        onSubmit={() => apply(typed)}
      />
      <Card flush>
        {offered.map((coupon) => (
          <ListRow
            key={coupon.id}
            title={coupon.code}
            subtitle={describeCoupon(coupon)}
            onPress={() => apply(coupon.code)}
          />
        ))}
        <ListRow
          chevron
          title="Enter one from a flyer"
          subtitle="For a code that is not known here yet"
          onPress={enterFromFlyer}
        />
      </Card>
      <Button label="Apply" loading={update.busy} onPress={() => apply(typed)} />
    </Sheet>
  );
}
