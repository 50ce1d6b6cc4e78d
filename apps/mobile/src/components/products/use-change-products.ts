import { MAX_PRODUCTS_AT_ONCE, type ProductChoices } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useToast } from '@direct-sales/ui-kit';
import { useShowError, useWrite } from '../../store';

interface ProductChanges {
  /** Gives the ids of those that were not so already. */
  change: (ids: readonly string[], choices: ProductChoices) => Promise<string[]>;
  /** Discontinues products or brings them back, says so, and offers to undo it. */
  setDiscontinued: (ids: readonly string[], discontinued: boolean) => Promise<void>;
  busy: boolean;
}

export function useChangeProducts(): ProductChanges {
  const toast = useToast();
  const showError = useShowError();
  const update = useWrite('updateProducts');

  async function change(ids: readonly string[], choices: ProductChoices): Promise<string[]> {
    const changedIds = [];
    for (let start = 0; start < ids.length; start += MAX_PRODUCTS_AT_ONCE) {
      const productIds = ids.slice(start, start + MAX_PRODUCTS_AT_ONCE);
      changedIds.push(...(await update.send({ body: { ...choices, productIds } })).changedIds);
    }
    return changedIds;
  }

  async function setDiscontinued(ids: readonly string[], discontinued: boolean): Promise<void> {
    const changedIds = await change(ids, { discontinued });
    if (changedIds.length === 0) {
      return toast(
        discontinued ? 'Already discontinued' : 'What the company has discontinued comes back only with its list.',
      );
    }
    toast(`${countOf(changedIds.length, 'product')} ${discontinued ? 'discontinued' : 'brought back'}`, {
      tone: 'success',
      onUndo: () => void change(changedIds, { discontinued: !discontinued }).catch(showError),
    });
  }

  return { change, setDiscontinued, busy: update.busy };
}
