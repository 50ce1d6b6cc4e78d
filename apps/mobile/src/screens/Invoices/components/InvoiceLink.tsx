import type { Invoice } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import { ShareCard } from '../../../components/links/ShareCard';
import { useRead, useUser } from '../../../store';

/** The invoice's page, ready to pass on to its customer. */
export function InvoiceLink({ invoice }: { invoice: Invoice }): ReactElement {
  const { number, contactId } = invoice;
  const { displayName } = useUser();
  const contact = useRead('getContact', contactId ? { params: { id: contactId } } : null);
  return <ShareCard link={invoice} subject={`Invoice #${number} from ${displayName}`} to={contact.data} />;
}
