import type { Invoice } from '@direct-sales/contract';
import type { InvoiceStatus } from '@direct-sales/domain';
import type { Tone } from '@direct-sales/ui-kit';

interface StatusBadge {
  label: string;
  tone: Tone;
}

const UNSENT: Record<Exclude<Invoice['messageState'], 'sent'>, StatusBadge> = {
  ready: { label: 'Ready to send', tone: 'warning' },
  mailing: { label: 'Sending', tone: 'info' },
  none: { label: 'Not sent', tone: 'warning' },
};

export const INVOICE_STATUSES: Record<InvoiceStatus, StatusBadge> = {
  draft: { label: 'Draft', tone: 'neutral' },
  sent: { label: 'Sent', tone: 'info' },
  overdue: { label: 'Overdue', tone: 'danger' },
  paid: { label: 'Paid', tone: 'success' },
  void: { label: 'Void', tone: 'neutral' },
};

/** Words an invoice's status. It reads "Sent" only once a message about it has gone (R4). */
export function badgeOf({ status, messageState }: Invoice): StatusBadge {
  return status === 'sent' && messageState !== 'sent' ? UNSENT[messageState] : INVOICE_STATUSES[status];
}
