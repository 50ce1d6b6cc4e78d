// Hermes has no Intl.supportedValuesOf, so the app carries the names from the tz database's zone.tab.
import IANA_ZONES from './iana-zones.json';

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

/** The tz database counts these westward, so `Etc/GMT+6` is six hours behind UTC. */
function offsetOf(zone: string): string | undefined {
  const [, sign, hours] = /^Etc\/GMT([+-])([1-9]\d?)$/.exec(zone) ?? [];
  return hours && `UTC${sign === '+' ? '−' : '+'}${hours}`;
}

export function placeOf(zone: string): string {
  if (offsetOf(zone)) return 'No daylight saving';
  return zone.replace(/_/g, ' ').split('/').reverse().join(', ');
}

export function describeTimeZone(zone: string): string {
  return offsetOf(zone) ?? `${NAMES[zone] ?? placeOf(zone).split(',')[0]} time`;
}

/** The zones whose name or place has this text: hers first, then those of the United States, then the rest. */
export function findTimeZones(text: string, hers: string[]): string[] {
  const wanted = text.trim().toLowerCase();
  return [...new Set([...hers, ...Object.keys(NAMES), ...IANA_ZONES])].filter((zone) =>
    `${describeTimeZone(zone)} ${placeOf(zone)}`.toLowerCase().includes(wanted),
  );
}
