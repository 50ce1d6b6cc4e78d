import type { Coupon } from '@direct-sales/domain';
import { ListRow, SegmentedFilter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '../../components';
import { describeCoupon } from '../../components/cart';
import type { ScreenProps } from '../../navigation/types';
import { putRead, useAppDispatch, usePages } from '../../store';
import { useCouponWords } from './coupons/use-coupon-words';

const OWNERS = [
  { value: 'consultant', label: 'Yours' },
  { value: 'corporate', label: 'Corporate' },
] as const;

const EMPTY = {
  consultant: {
    title: 'No coupons yet',
    message: 'Take something off a product or the whole cart, or give every second item free.',
    label: 'Create a coupon',
  },
  corporate: {
    title: 'No corporate coupons',
    message: 'These come off your wholesale orders. If your company sent you one, enter it here.',
    label: 'Enter one from a flyer',
  },
};

export function CouponsScreen({ navigation, route }: ScreenProps<'Coupons'>): ReactElement {
  const dispatch = useAppDispatch();
  const words = useCouponWords();
  const owner = route.params?.owner === 'corporate' ? 'corporate' : 'consultant';
  const coupons = usePages('listCoupons', { query: { owner } });
  const { label, ...empty } = EMPTY[owner];
  const add = (): void => navigation.navigate('CouponEditor', { owner });

  function open(coupon: Coupon): void {
    dispatch(putRead('getCoupon', { params: { id: coupon.id } }, coupon));
    navigation.navigate('CouponEditor', { couponId: coupon.id });
  }

  return (
    <Screen
      title="Coupons"
      body="plain"
      actions={[{ icon: 'plus', label: 'New coupon', onPress: add }]}
      menu={[
        {
          label: 'Import corporate coupons',
          icon: 'file-import-outline',
          onPress: () => navigation.navigate('Import', { kind: 'coupons' }),
        },
      ]}
      toolbar={
        <SegmentedFilter
          label="Whose"
          options={OWNERS}
          value={owner}
          onChange={(chosen) => navigation.setParams({ owner: chosen })}
        />
      }
    >
      <PagedList
        pages={coupons}
        keyOf={(coupon) => coupon.id}
        renderItem={(coupon) => (
          <ListRow
            icon="ticket-percent"
            title={coupon.code}
            subtitle={describeCoupon(coupon)}
            badges={[words.state(coupon), ...(coupon.shared ? [{ label: 'Read-only', icon: 'lock' } as const] : [])]}
            caption={words.nextDate(coupon)}
            chevron
            onPress={() => open(coupon)}
          />
        )}
        empty={{ ...empty, icon: 'ticket-percent-outline', action: { icon: 'plus', label, onPress: add } }}
      />
    </Screen>
  );
}
