import { formatMoney, isSold, ledgerFigures, uncostedItemsOf, type Order } from '@direct-sales/domain';
import { List, Stack, type ValueRowProps } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen } from '../../components';
import { CartFooter } from '../../components/cart';
import { NotedPayments } from '../../components/sales/NotedPayments';
import type { ScreenProps } from '../../navigation/types';
import { useRead } from '../../store';
import { OverdrawnHosts } from '../Parties/credit/OverdrawnHosts';
import { ProfitCard } from '../Reports/components/ProfitCard';
import { OrderSheetActions } from '../Wholesale/components/OrderSheetActions';
import { LoadedOrder } from './components/LoadedOrder';
import { OrderHeader } from './components/OrderHeader';
import { OrderLineRow } from './components/OrderLineRow';
import { PaymentsCard } from './components/PaymentsCard';
import { TimelineCard } from './components/TimelineCard';
import { useOrderActions } from './use-order-actions';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>): ReactElement {
  return (
    <LoadedOrder orderId={route.params.orderId} title="Order">
      {(order) => <OrderDetail order={order} />}
    </LoadedOrder>
  );
}

function moneyRows(order: Order): ValueRowProps[] {
  return Object.entries({
    Returned: -order.returnedCents,
    Paid: order.paidCents,
    Pending: order.pendingCents,
    Refunds: -order.refundedCents,
    'Written off': order.writtenOffCents,
    'Still due': order.balanceCents,
  })
    .filter(([, cents]) => cents !== 0)
    .map(([label, cents]) => ({ label, value: formatMoney(cents), strong: true }));
}

function OrderDetail({ order }: { order: Order }): ReactElement {
  const progress = useRead('getOrderProgress', { params: { id: order.id } });
  const { main, bar, menu } = useOrderActions(order);

  return (
    <Screen
      title={`Order #${order.number}`}
      body="plain"
      actions={bar}
      menu={menu}
      notice={<OverdrawnHosts order={order} />}
      footer={<CartFooter totals={order} extraRows={moneyRows(order)} action={main} />}
    >
      <List
        items={order.lines}
        keyOf={(line) => line.id}
        renderItem={(line) => <OrderLineRow order={order} line={line} waits={progress.data?.waitingFor ?? []} />}
        header={<OrderHeader order={order} />}
        footer={
          <Stack padding="md">
            <NotedPayments orderId={order.id} />
            <PaymentsCard order={order} />
            {order.kind === 'wholesale' && order.status !== 'cancelled' && <OrderSheetActions order={order} />}
            {order.kind === 'customer' && (isSold(order) || order.writtenOffAt) && (
              <ProfitCard figures={ledgerFigures(order)} uncostedItems={uncostedItemsOf(order)} />
            )}
            <TimelineCard events={progress.data?.timeline} />
          </Stack>
        }
      />
    </Screen>
  );
}
