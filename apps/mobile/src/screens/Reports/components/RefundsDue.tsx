import type { RefundDue } from '@direct-sales/contract';
import { describeTender, formatMoney } from '@direct-sales/domain';
import { ListRow, SectionHeader } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, useDates } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePages, useRead } from '../../../store';

function RefundDueRow({ title, refund }: { title: string; refund: RefundDue }): ReactElement {
  const navigation = useAppNavigation();
  const dates = useDates();
  return (
    <ListRow
      icon="cash-refund"
      title={title}
      subtitle={`Order #${refund.orderNumber}, since ${dates.date(refund.at)}`}
      figure={formatMoney(refund.amountCents)}
      caption={describeTender(refund)}
      chevron
      onPress={() => navigation.push('OrderDetail', { orderId: refund.orderId })}
    />
  );
}

export function RefundsDue(): ReactElement {
  const toHer = useRead('listRefundsDue', { query: { kind: 'wholesale' } }).data?.items ?? [];
  return (
    <PagedList
      pages={usePages('listRefundsDue')}
      keyOf={({ id }) => id}
      renderItem={(refund) => <RefundDueRow title={refund.name ?? WALK_UP} refund={refund} />}
      header={
        toHer.length > 0 ? (
          <>
            <SectionHeader title="Due to you" />
            {toHer.map((refund) => (
              <RefundDueRow key={refund.id} title="Your company" refund={refund} />
            ))}
            <SectionHeader title="Due from you" />
          </>
        ) : null
      }
      empty={{
        icon: 'cash-refund',
        title: 'You owe no refunds',
        message: 'After a return or a cancellation, money that you have to hand back waits here.',
      }}
    />
  );
}
