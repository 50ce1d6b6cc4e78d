import type { InventoryItem } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PriceSheet } from '../../../components';
import { useWrite } from '../../../store';

/** Gives an item its first cost, or corrects the one that it has. */
export function CostSheet({ item, onClose }: { item: InventoryItem; onClose: () => void }): ReactElement {
  const toast = useToast();
  const change = useWrite('setMinimum');

  function save(costCents: number): void {
    // The cost shown is an average to the cent, and saving it unchanged must not revalue the shelf.
    if (costCents === item.costCents) return onClose();
    change.run({ params: { productId: item.productId }, body: { costCents } }, () => {
      toast(`Cost set to ${formatMoney(costCents)}`, { tone: 'success' });
      onClose();
    });
  }

  return (
    <PriceSheet
      title="Cost of one unit"
      subtitle={item.name}
      initial={item.costCents}
      hint={
        item.costCents === null
          ? 'It fills in for what you have, and for past sales.'
          : 'It counts from now on. Past sales keep their cost.'
      }
      submitting={change.busy}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
