import type { Settings } from '@direct-sales/contract';
import { useToast } from '@direct-sales/ui-kit';
import { useUser, useWrite } from '../../store';

type ListName = 'taxRates' | 'waysToPay';

interface Removal<Row> {
  remove: (row: Row, message: string) => void;
  busy: boolean;
}

/** Removes a row from a list in her settings, and offers to undo that. */
export function useRemoveSetting<Name extends ListName>(name: Name): Removal<Settings[Name][number]> {
  const rows: unknown[] = useUser()[name];
  const toast = useToast();
  const update = useWrite('updateSettings');
  const change = (from: unknown[], to: unknown[]) => ({ body: { [name]: to, was: { [name]: from } } });

  function remove(row: unknown, message: string): void {
    const left = rows.filter((each) => each !== row);
    update.run(change(rows, left), () => toast(message, { onUndo: () => update.run(change(left, rows)) }));
  }
  return { remove, busy: update.busy };
}
