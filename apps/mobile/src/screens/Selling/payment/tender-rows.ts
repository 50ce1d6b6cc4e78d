import type { PaymentMethod } from '@direct-sales/domain';
import type { IconName } from '@direct-sales/ui-kit';

export const TENDER_ROWS: Record<PaymentMethod, { title: string; icon: IconName; subtitle?: string }> = {
  cash: { title: 'Cash', icon: 'cash' },
  check: { title: 'Check', icon: 'checkbook' },
  other: { title: 'Other', icon: 'cellphone', subtitle: 'Venmo, Zelle, a transfer' },
  card: { title: 'New card', icon: 'credit-card-plus' },
  payLater: { title: 'Pay later', icon: 'calendar-clock' },
  company: { title: 'Charged by the company', icon: 'domain', subtitle: 'You placed it on the company’s site' },
};
