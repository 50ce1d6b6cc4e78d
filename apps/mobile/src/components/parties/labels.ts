import type { PartySummary } from '@direct-sales/contract';
import type { IconName, Tone } from '@direct-sales/ui-kit';

export const PARTY_STATUSES: Record<PartySummary['status'], { label: string; tone: Tone }> = {
  upcoming: { label: 'Upcoming', tone: 'info' },
  active: { label: 'Active', tone: 'warning' },
  completed: { label: 'Completed', tone: 'success' },
  cancelled: { label: 'Called off', tone: 'danger' },
};

export const PARTY_TYPES: Record<PartySummary['type'], { label: string; icon: IconName }> = {
  inPerson: { label: 'In person', icon: 'home-heart' },
  virtual: { label: 'Virtual', icon: 'video' },
};
