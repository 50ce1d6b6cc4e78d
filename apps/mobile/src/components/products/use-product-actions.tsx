import { packSizeField, type ProductChoices } from '@direct-sales/contract';
import { countOf, type Product } from '@direct-sales/domain';
import { useToast, type MenuAction } from '@direct-sales/ui-kit';
import { useState, type ReactNode } from 'react';
import { useShowError } from '../../store';
import { UnitsSheet } from '../UnitsSheet';
import { CategorySheet } from './CategorySheet';
import { useChangeProducts } from './use-change-products';

type Chosen = Pick<Product, 'id' | 'name' | 'source' | 'category' | 'packSize' | 'discontinued'>;

interface ProductActions {
  actions: MenuAction[];
  /** The sheet that an action has opened. */
  sheet: ReactNode;
}

/** What she can do to one product or to many at once, the operator's included. */
export function useProductActions(products: readonly Chosen[], onDone?: () => void): ProductActions {
  const toast = useToast();
  const showError = useShowError();
  const { change, setDiscontinued, busy } = useChangeProducts();
  const [open, setOpen] = useState<'category' | 'packSize'>();
  const close = (): void => setOpen(undefined);
  const [first] = products;
  const subtitle = first && products.length === 1 ? first.name : countOf(products.length, 'product');
  const stocked = products.filter(({ source }) => source !== 'bundle');

  function common<Field extends 'category' | 'packSize'>(field: Field): Chosen[Field] | null {
    return first && products.every((product) => product[field] === first[field]) ? first[field] : null;
  }

  async function save(which: readonly Chosen[], choices: ProductChoices, done: string): Promise<void> {
    await change(
      which.map(({ id }) => id),
      choices,
    );
    toast(done, { tone: 'success' });
    close();
    onDone?.();
  }

  function discontinue(discontinued: boolean): void {
    setDiscontinued(
      products.map(({ id }) => id),
      discontinued,
    ).then(onDone, showError);
  }

  function savePackSize(units: number): void {
    const done = units > 1 ? `Ordered in packs of ${units}` : 'Ordered singly';
    save(stocked, { packSize: units > 1 ? units : null }, done).catch(showError);
  }

  const actions: MenuAction[] = [{ icon: 'shape-outline', label: 'Set category', onPress: () => setOpen('category') }];
  if (stocked.length > 0)
    actions.push({ icon: 'package-variant-closed', label: 'Set pack size', onPress: () => setOpen('packSize') });
  if (products.some(({ discontinued }) => !discontinued))
    actions.push({ icon: 'archive-off-outline', label: 'Discontinue', onPress: () => discontinue(true) });
  if (products.some(({ discontinued }) => discontinued))
    actions.push({ icon: 'restore', label: 'Bring back', onPress: () => discontinue(false) });

  const sheets = {
    category: (
      <CategorySheet
        subtitle={subtitle}
        initial={common('category')}
        onSave={(category) => save(products, { category }, category ? `Moved to ${category}` : 'Category cleared')}
        onClose={close}
      />
    ),
    packSize: (
      <UnitsSheet
        title="Units in a pack"
        subtitle={subtitle}
        initial={common('packSize') ?? undefined}
        rule={packSizeField}
        hint="The wholesale cart rounds up to whole packs. Enter 1 if you buy it singly."
        submitting={busy}
        onSubmit={savePackSize}
        onClose={close}
      />
    ),
  };
  return { actions, sheet: open && sheets[open] };
}
