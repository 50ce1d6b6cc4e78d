import type { Link } from '@direct-sales/contract';

/** Its title or, without one, what is in its cart. */
export function linkName({ title, cartLines: [first, ...others] }: Link): string {
  if (title) return title;
  if (!first) return 'Empty cart';
  return others.length > 0 ? `${first.name} and ${others.length} more` : first.name;
}

/** Why visitors cannot buy through a link, or null if they can. */
export function closedLabel({ active, partyCalledOff }: Link): string | null {
  if (!active) return 'Off';
  return partyCalledOff ? 'Party called off' : null;
}
