import type { InventoryItem } from '@direct-sales/contract';
import type { AdjustmentCause } from '@direct-sales/domain';
import type { Tone } from '@direct-sales/ui-kit';

export const CAUSE_LABELS: Record<AdjustmentCause, string> = {
  damaged: 'Damaged',
  sample: 'Sample',
  demo: 'Demo',
  personalUse: 'Personal use',
  gift: 'Gift',
  correction: 'Correction',
};

/** `+3`, `−2`, `0`. */
export function signed(units: number): string {
  return units > 0 ? `+${units}` : unitsText(units);
}

export function unitsText(units: number): string {
  return String(units).replace('-', '−');
}

/** The one word that says most about an item's stock. */
export function stockStatus({ qty, minQty, owed }: InventoryItem): { label: string; tone: Tone } {
  if (owed > 0) return { label: `${owed} owed`, tone: 'danger' };
  if (qty <= 0) return { label: 'Out of stock', tone: minQty > 0 ? 'danger' : 'neutral' };
  return qty < minQty ? { label: 'Low', tone: 'warning' } : { label: 'In stock', tone: 'success' };
}
