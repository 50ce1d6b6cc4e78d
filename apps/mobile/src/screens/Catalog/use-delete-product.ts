import type { ProductDetail } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useConfirm, useToast } from '@direct-sales/ui-kit';
import { useEffect, useState } from 'react';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';

interface Deletion {
  ask: (product: ProductDetail) => Promise<void>;
  busy: boolean;
  done: boolean;
}

function consequences({ source, available }: ProductDetail): string {
  const writeOff =
    source !== 'bundle' && available > 0 ? `Your stock of ${countOf(available, 'unit')} is written off. ` : '';
  return `${writeOff}Past orders keep its name and price.`;
}

/** Deletes a product once she agrees, and closes every screen on top that shows it. */
export function useDeleteProduct(): Deletion {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useWrite('deleteProduct');
  const [deletedId, setDeletedId] = useState<string>();

  // After a render, so that the editor has stopped guarding its unsaved text.
  useEffect(() => {
    if (!deletedId) return;
    const { routes } = navigation.getState();
    const showsIt = ({ params }: (typeof routes)[number]): boolean =>
      params !== undefined && 'productId' in params && params.productId === deletedId;
    navigation.pop(routes.length - 1 - routes.findLastIndex((route) => !showsIt(route)));
  }, [navigation, deletedId]);

  async function ask(product: ProductDetail): Promise<void> {
    const { id, name } = product;
    const question = {
      title: `Delete ${name}?`,
      message: consequences(product),
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    remove.run({ params: { id } }, () => {
      toast(`${name} deleted`);
      setDeletedId(id);
    });
  }

  return { ask, busy: remove.busy, done: deletedId !== undefined };
}
