import type { InventoryItem } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWrite } from '../../../store';
import { UnitsSheet } from '../../../components';

interface Props {
  items: InventoryItem[];
  onSaved?: () => void;
  onClose: () => void;
}

/** Sets the minimum of one item, or one minimum for many. */
export function MinimumSheet({ items, onSaved, onClose }: Props): ReactElement {
  const toast = useToast();
  const setMinimums = useWrite('setMinimums');
  const only = items.length === 1 ? items[0] : undefined;

  function save(minQty: number): void {
    setMinimums.run({ body: { productIds: items.map((item) => item.productId), minQty } }, () => {
      toast(`Minimum set to ${minQty}${only ? '' : ` for ${items.length} items`}`, { tone: 'success' });
      onClose();
      onSaved?.();
    });
  }

  return (
    <UnitsSheet
      title="Minimum"
      subtitle={only?.name ?? countOf(items.length, 'item')}
      initial={only?.minQty}
      hint="Below this, the difference goes into your wholesale cart."
      submitting={setMinimums.busy}
      onSubmit={save}
      onClose={onClose}
    />
  );
}
