import type { InventoryItem } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { CheckboxRow, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { PriceSheet } from '../../../components';
import { useWrite } from '../../../store';

const HINTS = {
  first: 'It fills in for what you have, and for past sales.',
  fromNow: 'It counts from now on. Past sales keep their cost.',
  past: 'It replaces every cost that you gave this item. Deliveries keep what you paid.',
};

/** Gives an item its first cost, or corrects the one that it has. */
export function CostSheet({ item, onClose }: { item: InventoryItem; onClose: () => void }): ReactElement {
  const toast = useToast();
  const change = useWrite('setMinimum');
  const [costWasWrong, setCostWasWrong] = useState(false);

  function save(costCents: number): void {
    // The cost shown is an average to the cent, and saving it unchanged must not revalue the shelf.
    if (costCents === item.costCents && !costWasWrong) return onClose();
    change.run({ params: { productId: item.productId }, body: { costCents, costWasWrong } }, (saved) => {
      const average = saved.costCents ?? costCents;
      const withDeliveries = average === costCents ? '' : `. With your deliveries it averages ${formatMoney(average)}.`;
      toast(`Cost set to ${formatMoney(costCents)}${withDeliveries}`, { tone: 'success' });
      onClose();
    });
  }

  return (
    <PriceSheet
      title="Cost of one unit"
      subtitle={item.name}
      initial={item.costCents}
      hint={HINTS[item.costCents === null ? 'first' : costWasWrong ? 'past' : 'fromNow']}
      submitting={change.busy}
      onSubmit={save}
      onClose={onClose}
    >
      {item.costCents !== null && (
        <CheckboxRow label="Correct past sales too" value={costWasWrong} onChange={setCostWasWrong} />
      )}
    </PriceSheet>
  );
}
