import type { InventoryItem, OwedUnits } from '@direct-sales/contract';
import { isLow, type AdjustmentCause } from '@direct-sales/domain';
import type { Tone } from '@direct-sales/ui-kit';

export const CAUSE_LABELS: Record<AdjustmentCause, string> = {
  damaged: 'Damaged',
  sample: 'Sample',
  demo: 'Demo',
  personalUse: 'Personal use',
  gift: 'Gift',
  correction: 'Correction',
};

/** Whether someone, or a party, gets the units. */
export function isGivenAway(cause: AdjustmentCause | undefined): boolean {
  return cause === 'sample' || cause === 'demo' || cause === 'gift';
}

/** `+3`, `−2`, `0`. */
export function signed(units: number): string {
  return units > 0 ? `+${units}` : unitsText(units);
}

export function unitsText(units: number): string {
  return String(units).replace('-', '−');
}

/** The one word that says most about an item's stock. */
export function stockStatus(item: InventoryItem): { label: string; tone: Tone } {
  const { qty, owed } = item;
  if (owed > 0) return { label: `${owed} owed`, tone: 'danger' };
  if (qty <= 0) return { label: 'Out of stock', tone: isLow(item) ? 'danger' : 'neutral' };
  return isLow(item) ? { label: 'Low', tone: 'warning' } : { label: 'In stock', tone: 'success' };
}

export function waitingName({ contactName, orderNumber }: OwedUnits): string {
  return contactName ?? `Order #${orderNumber}`;
}
