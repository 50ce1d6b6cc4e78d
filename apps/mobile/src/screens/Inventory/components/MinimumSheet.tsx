import { MAX_PRODUCTS_AT_ONCE, type InventoryItem } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useShowError, useWrite } from '../../../store';
import { UnitsSheet } from '../../../components';

interface Props {
  items: InventoryItem[];
  onSaved?: () => void;
  onClose: () => void;
}

/** Sets the minimum of one item, or one minimum for many. */
export function MinimumSheet({ items, onSaved, onClose }: Props): ReactElement {
  const toast = useToast();
  const showError = useShowError();
  const setMinimums = useWrite('setMinimums');
  const only = items.length === 1 ? items[0] : undefined;

  async function save(minQty: number): Promise<void> {
    const ids = items.map((item) => item.productId);
    for (let start = 0; start < ids.length; start += MAX_PRODUCTS_AT_ONCE) {
      await setMinimums.send({ body: { productIds: ids.slice(start, start + MAX_PRODUCTS_AT_ONCE), minQty } });
    }
    toast(`Minimum set to ${minQty}${only ? '' : ` for ${items.length} items`}`, { tone: 'success' });
    onClose();
    onSaved?.();
  }

  return (
    <UnitsSheet
      title="Minimum"
      subtitle={only?.name ?? countOf(items.length, 'item')}
      initial={only?.minQty}
      hint="Below this, the difference goes into your wholesale cart."
      submitting={setMinimums.busy}
      onSubmit={(minQty) => void save(minQty).catch(showError)}
      onClose={onClose}
    />
  );
}
