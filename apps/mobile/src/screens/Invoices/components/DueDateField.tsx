import type { Invoice } from '@direct-sales/contract';
import { DateField, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { useWrite } from '../../../store';
import { useShowInvoice } from '../use-show-invoice';

/** Moves the due date, the one thing that can change after an invoice is frozen. */
export function DueDateField({ invoice }: { invoice: Invoice }): ReactElement {
  const dates = useDates();
  const toast = useToast();
  const show = useShowInvoice();
  const update = useWrite('updateInvoice');

  function move(dueDate: string): void {
    update.run({ params: { id: invoice.id }, body: { dueDate } }, (saved) => {
      show(saved);
      toast(`Now due ${dates.date(dueDate)}`);
    });
  }

  return <DateField label="Due date" value={invoice.dueDate} min={dates.today()} onChange={move} />;
}
