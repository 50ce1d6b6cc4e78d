import type { OwedItem } from '@direct-sales/contract';
import { Button, ChoiceChips, ListRow, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useWrite } from '../../../store';
import { groupOwed, ownerOf } from '../owed-groups';
import type { PartyBoard } from '../use-party-board';
import type { BoardView } from './view';

const GROUPINGS = [
  { value: 'guest', label: 'By guest' },
  { value: 'product', label: 'By product' },
] as const;

function OwedRow({ item, title, onUndo }: { item: OwedItem; title: string; onUndo: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const deliverOrder = useWrite('deliverOrder');
  const { orderId, lineId, qty, name, fulfilled } = item;
  const what = `${qty} × ${name} to ${ownerOf(item)}`;
  const deliver = (): void =>
    deliverOrder.run({ params: { id: orderId }, body: { lines: [{ lineId, qty }] } }, () =>
      toast(`Delivered ${what}`, { onUndo }),
    );

  return (
    <ListRow
      icon={fulfilled ? 'check' : 'package-variant'}
      iconTone={fulfilled ? 'success' : undefined}
      title={title}
      subtitle={`Order #${item.orderNumber}`}
      figure={`× ${qty}`}
      trailing={
        !fulfilled && (
          <Button
            compact
            variant="outlined"
            label="Deliver"
            accessibilityLabel={`Deliver ${what}`}
            loading={deliverOrder.busy}
            onPress={deliver}
          />
        )
      }
      onPress={() => navigation.push('OrderDetail', { orderId })}
    />
  );
}

export function useOwedView({ party, owedUnits }: PartyBoard): BoardView {
  const [by, setBy] = useState<'guest' | 'product'>('guest');
  // A delivered row can leave the list, so it cannot undo itself.
  const undo = useWrite('undoOrderStep');
  const toRow = (item: OwedItem, section: string, title: string): BoardView['rows'][number] => ({
    key: item.lineId,
    section,
    render: () => (
      <OwedRow key={item.lineId} item={item} title={title} onUndo={() => undo.run({ params: { id: item.orderId } })} />
    ),
  });
  const owed = groupOwed(party.owedItems, by).flatMap(({ name, qty, items }) =>
    items.map((item) => toRow(item, `${name} · ${qty} owed`, by === 'guest' ? item.name : ownerOf(item))),
  );
  const cleared = party.owedItems
    .filter((item) => item.fulfilled)
    .map((item) => toRow(item, 'Delivered or returned', `${item.name}, ${ownerOf(item)}`));

  return {
    rows: [...owed, ...cleared],
    tools: owedUnits > 0 && <ChoiceChips label="Group" hideLabel options={GROUPINGS} value={by} onChange={setBy} />,
    empty: { title: 'Nothing is owed', message: 'What a guest has paid for and not yet received shows here.' },
  };
}
