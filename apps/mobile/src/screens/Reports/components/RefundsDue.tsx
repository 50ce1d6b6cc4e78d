import { describeTender, formatMoney } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, useDates } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePages } from '../../../store';

export function RefundsDue(): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  return (
    <PagedList
      pages={usePages('listRefundsDue')}
      keyOf={({ id }) => id}
      renderItem={(refund) => (
        <ListRow
          icon="cash-refund"
          title={refund.name ?? WALK_UP}
          subtitle={`Order #${refund.orderNumber}, since ${dates.date(refund.at)}`}
          figure={formatMoney(refund.amountCents)}
          caption={describeTender(refund)}
          chevron
          onPress={() => navigation.push('OrderDetail', { orderId: refund.orderId })}
        />
      )}
      empty={{
        icon: 'cash-refund',
        title: 'You owe no refunds',
        message: 'After a return or a cancellation, money that you have to hand back waits here.',
      }}
    />
  );
}
