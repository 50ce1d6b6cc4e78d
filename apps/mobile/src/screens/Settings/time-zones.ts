import type { Choice } from '@direct-sales/ui-kit';
import { phoneTimeZone } from '../SignIn/use-enter';

const NAMES: Record<string, string> = {
  'America/New_York': 'Eastern',
  'America/Chicago': 'Central',
  'America/Denver': 'Mountain',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
  'America/Puerto_Rico': 'Puerto Rico',
};

export function describeTimeZone(zone: string): string {
  return `${NAMES[zone] ?? zone.replace(/.*\//, '').replace(/_/g, ' ')} time`;
}

/** The phone's zone, the account's, and those of the United States. */
export function timeZoneChoices(current: string): Choice<string>[] {
  const phone = phoneTimeZone();
  return [...new Set([phone, current, ...Object.keys(NAMES)])].map((value) => ({
    value,
    label: describeTimeZone(value),
    hint: value === phone ? 'This phone’s time zone' : undefined,
  }));
}
