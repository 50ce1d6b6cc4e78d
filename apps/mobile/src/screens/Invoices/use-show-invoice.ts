import type { Invoice } from '@direct-sales/contract';
import { putRead, useAppDispatch } from '../../store';

/** Puts an invoice on its screen at once, without waiting for the next read. */
export function useShowInvoice(): (invoice: Invoice) => void {
  const dispatch = useAppDispatch();
  return (invoice) => void dispatch(putRead('getInvoice', { params: { id: invoice.id } }, invoice));
}
