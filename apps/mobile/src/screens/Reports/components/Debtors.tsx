import type { Debtor } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { ListRow, useActionSheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, useDates } from '../../../components';
import { WALK_UP } from '../../../components/order-words';
import { useAppNavigation } from '../../../navigation/hooks';
import { usePages } from '../../../store';

function DebtorRow({ debtor: { name, owedCents, pendingCents, orders } }: { debtor: Debtor }): ReactElement {
  const navigation = useAppNavigation();
  const showActions = useActionSheet();
  const dates = useDates();
  const title = name ?? WALK_UP;
  const [oldest] = orders;
  const what = orders.length > 1 ? countOf(orders.length, 'order') : `Order #${oldest?.number}`;

  function open(): void {
    const actions = orders.map(({ id, number, balanceCents, createdAt }) => ({
      label: `#${number} · ${dates.date(createdAt)} · ${formatMoney(balanceCents)} due`,
      onPress: () => navigation.push('OrderDetail', { orderId: id }),
    }));
    if (actions.length > 1) showActions({ title, actions });
    else actions[0]?.onPress();
  }

  return (
    <ListRow
      icon="account"
      title={title}
      subtitle={oldest && `${what}, since ${dates.date(oldest.createdAt)}`}
      figure={formatMoney(owedCents)}
      caption={pendingCents > 0 ? `${formatMoney(pendingCents)} pending` : null}
      chevron
      onPress={open}
    />
  );
}

export function Debtors(): ReactElement {
  return (
    <PagedList
      pages={usePages('listDebtors')}
      keyOf={({ id }) => id}
      renderItem={(debtor) => <DebtorRow debtor={debtor} />}
      empty={{
        icon: 'cash-check',
        title: 'Nobody owes you money',
        message: 'Orders and invoices that await payment show here, by customer.',
      }}
    />
  );
}
