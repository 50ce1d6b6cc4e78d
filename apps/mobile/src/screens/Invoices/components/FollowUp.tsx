import type { Invoice } from '@direct-sales/contract';
import { DateField, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';
import { ShareCard } from '../../../components/links/ShareCard';
import { useRead, useUser, useWrite } from '../../../store';
import { useShowInvoice } from '../use-show-invoice';

/** For an invoice that waits for its money: the customer's link, and a new due date. */
export function FollowUp({ invoice }: { invoice: Invoice }): ReactElement {
  const { id, number, contactId } = invoice;
  const { displayName } = useUser();
  const dates = useDates();
  const toast = useToast();
  const show = useShowInvoice();
  const update = useWrite('updateInvoice');
  const contact = useRead('getContact', contactId ? { params: { id: contactId } } : null);

  function moveDueDate(dueDate: string): void {
    update.run({ params: { id }, body: { dueDate } }, (saved) => {
      show(saved);
      toast(`Now due ${dates.date(dueDate)}`);
    });
  }

  return (
    <>
      <ShareCard link={invoice} subject={`Invoice #${number} from ${displayName}`} to={contact.data} />
      <DateField label="Due date" value={invoice.dueDate} min={dates.today()} onChange={moveDueDate} />
    </>
  );
}
