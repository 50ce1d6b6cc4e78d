import { hasWords, searchText, searchWords } from '@direct-sales/domain';
// Hermes has no Intl.supportedValuesOf, so the app carries the names from the tz database's zone.tab.
import IANA_ZONES from './iana-zones.json';
// From the city-timezones package (MIT), largest first: US towns of 30,000, Canadian of 100,000, others of a million.
import ZONE_CITIES from './zone-cities.json';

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

export interface FoundZone {
  zone: string;
  /** The largest city that has the words, where the zone's own name does not. */
  city?: string;
}

/** The zones whose name, or a city or state in them, has these words: hers first, then the United States', then the rest. */
export function findTimeZones(text: string, hers: string[]): FoundZone[] {
  const words = searchWords(text.replace(/,/g, ' '));
  const fits = (name: string): boolean => hasWords(searchText(name), words);
  return [...new Set([...hers, ...Object.keys(NAMES), ...IANA_ZONES])].flatMap((zone) => {
    if (fits(`${describeTimeZone(zone)} ${placeOf(zone)}`)) return { zone };
    const city = (ZONE_CITIES as Record<string, string>)[zone]?.split('; ').find(fits);
    return city ? { zone, city } : [];
  });
}
