import type { Invoice } from '@direct-sales/contract';
import type { InvoiceStatus } from '@direct-sales/domain';
import type { Tone } from '@direct-sales/ui-kit';
import { useRead } from '../../store';

export interface StatusBadge {
  label: string;
  tone: Tone;
}

const READY_TO_SEND: StatusBadge = { label: 'Ready to send', tone: 'warning' };

export const INVOICE_STATUSES: Record<InvoiceStatus, StatusBadge> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

/** Words an invoice's status. One whose message still waits for her does not read "Sent" (R4). */
export function useStatusBadge(): (invoice: Invoice) => StatusBadge {
  const waiting = useRead('listOutbox', { query: { ready: true, limit: 200 } }).data?.items;
  return ({ id, status }) =>
    status === 'sent' && waiting?.some(({ refId }) => refId === id) ? READY_TO_SEND : INVOICE_STATUSES[status];
}
