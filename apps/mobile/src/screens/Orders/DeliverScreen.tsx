import { countOf, dueQty, isDeliverable, isSold, sumOf, type Order, type OrderLine } from '@direct-sales/domain';
import { Button, List, Notice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Screen, useUnitEntries } from '../../components';
import { counterpartOf } from '../../components/order-words';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';
import { LoadedOrder } from './components/LoadedOrder';
import { UnitsRow } from './components/UnitsRow';
import { useShowChange } from './use-show-change';
import { readyQty, waitBadge, waitsOf } from './waits';

export function DeliverScreen({ route: { params } }: ScreenProps<'Deliver'>): ReactElement {
  return (
    <LoadedOrder orderId={params.orderId} title="Deliver" action="deliver">
      {(order) => <Delivery order={order} onlyLineId={params.lineId} />}
    </LoadedOrder>
  );
}

/** Starts from all that she has ready to hand over herself, or from the one line that she came for. */
function Delivery({ order, onlyLineId }: { order: Order; onlyLineId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const showChange = useShowChange();
  const deliver = useWrite('deliverOrder');
  const params = { id: order.id };
  const waits = useRead('getOrderProgress', { params }).data?.waitingFor ?? [];
  const { entries: chosen, outdated, enter } = useUnitEntries<number>(sumOf(order.lines, dueQty));

  const due = order.lines.filter((line) => isDeliverable(order, line));
  const handsOver = due.some((line) => line.fulfillment !== 'dropship');
  const isMeant = (line: OrderLine): boolean =>
    onlyLineId ? line.id === onlyLineId : line.fulfillment !== 'dropship' || !handsOver;
  // Nothing is ordered for an open-order line until it is paid, so she says herself if she has it.
  const isHere = (line: OrderLine): boolean => line.fulfillment !== 'openOrder' || isSold(order);
  const suggested = (line: OrderLine): number =>
    isMeant(line) && !outdated && isHere(line) ? readyQty(line, waits) : 0;
  const qtyOf = (line: OrderLine): number => Math.min(chosen?.[line.id] ?? suggested(line), dueQty(line));
  const lines = due.map((line) => ({ lineId: line.id, qty: qtyOf(line) })).filter(({ qty }) => qty > 0);
  const units = countOf(
    sumOf(lines, ({ qty }) => qty),
    'unit',
  );

  function choose(line: OrderLine, qty: number): void {
    const none = outdated ? Object.fromEntries(due.map(({ id }) => [id, 0])) : {};
    enter({ ...none, [line.id]: qty });
  }

  function save(): void {
    deliver.run({ params, query: { revision: order.revision }, body: { lines } }, (saved) => {
      navigation.goBack();
      showChange(saved.status === 'completed' ? `Order #${order.number} is completed` : `${units} delivered`)(saved);
    });
  }

  return (
    <Screen
      title="Deliver"
      subtitle={`#${order.number} · ${counterpartOf(order)}`}
      body="plain"
      notice={
        outdated && (
          <Notice
            banner
            tone="warning"
            message="Part of this order was just delivered. These are the units that are still due."
          />
        )
      }
      footer={
        <Button
          icon="check"
          label={`Mark ${units} delivered`}
          disabledReason={lines.length === 0 ? 'Choose what you handed over.' : null}
          loading={deliver.busy}
          onPress={save}
        />
      }
    >
      <List
        items={due}
        keyOf={(line) => line.id}
        renderItem={(line) => (
          <UnitsRow
            name={line.name}
            subtitle={`${dueQty(line)} to deliver${line.fulfillment === 'dropship' ? ', by the company' : ''}`}
            badges={waitsOf(line, waits).map((wait) => waitBadge(wait, line.name))}
            qty={qtyOf(line)}
            max={dueQty(line)}
            onChange={(qty) => choose(line, qty)}
          />
        )}
      />
    </Screen>
  );
}
