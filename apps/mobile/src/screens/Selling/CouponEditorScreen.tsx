import type { Coupon } from '@direct-sales/domain';
import { Notice, StatusCard } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import { describeCoupon } from '../../components/cart';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { CouponForm } from './coupons/CouponForm';
import { CouponProducts } from './coupons/CouponProducts';
import { useCouponWords } from './coupons/use-coupon-words';

export function CouponEditorScreen({ route: { params = {} } }: ScreenProps<'CouponEditor'>): ReactElement {
  const { couponId, owner = 'consultant', code } = params;
  const coupon = useRead('getCoupon', couponId ? { params: { id: couponId } } : null);
  if (!couponId) return <CouponForm owner={owner} code={code} />;
  return (
    <Loaded read={coupon} screenTitle="Coupon">
      {(data) => (data.shared ? <SharedCoupon coupon={data} /> : <CouponForm owner={data.owner} coupon={data} />)}
    </Loaded>
  );
}

function SharedCoupon({ coupon }: { coupon: Coupon }): ReactElement {
  const words = useCouponWords();
  const { label, tone } = words.state(coupon);
  return (
    <Screen title="Corporate coupon">
      <StatusCard
        title={coupon.code}
        status={label}
        tone={tone}
        lines={[describeCoupon(coupon), words.nextDate(coupon)]}
      />
      <Notice
        icon="lock"
        message="This comes from your company, so it cannot be changed. Use it in your wholesale cart."
      />
      {coupon.productIds.length > 0 && <CouponProducts ids={coupon.productIds} />}
    </Screen>
  );
}
