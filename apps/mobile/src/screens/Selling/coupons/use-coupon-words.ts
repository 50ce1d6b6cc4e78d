import { isUsedUp, type Coupon } from '@direct-sales/domain';
import type { BadgeProps } from '@direct-sales/ui-kit';
import { useDates } from '../../../components';

interface CouponWords {
  state: (coupon: Coupon) => BadgeProps;
  /** The day on which it starts or, once it has, ends. */
  nextDate: (coupon: Coupon) => string | null;
}

export function useCouponWords(): CouponWords {
  const dates = useDates();
  const today = dates.today();
  return {
    state(coupon) {
      const { active, startsAt, endsAt } = coupon;
      if (!active) return { label: 'Off', tone: 'neutral' };
      if (endsAt && endsAt < today) return { label: 'Ended', tone: 'neutral' };
      if (isUsedUp(coupon)) return { label: 'Used up', tone: 'neutral' };
      return startsAt && startsAt > today ? { label: 'Upcoming', tone: 'info' } : { label: 'Active', tone: 'success' };
    },
    nextDate({ startsAt, endsAt }) {
      if (startsAt && startsAt > today) return `From ${dates.date(startsAt)}`;
      return endsAt && `Until ${dates.date(endsAt)}`;
    },
  };
}
