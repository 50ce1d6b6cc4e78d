import { contactStatusSchema, type ContactStatus } from '@direct-sales/contract';
import type { Tone } from '@direct-sales/ui-kit';

export const CONTACT_STATUSES: Record<ContactStatus, { label: string; tone: Tone }> = {
  lead: { label: 'Lead', tone: 'warning' },
  customer: { label: 'Customer', tone: 'info' },
  host: { label: 'Host', tone: 'success' },
  inactive: { label: 'Inactive', tone: 'neutral' },
};

export const CONTACT_STATUS_OPTIONS = contactStatusSchema.options.map((value) => ({
  value,
  label: CONTACT_STATUSES[value].label,
}));
