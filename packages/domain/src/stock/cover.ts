import { MAX_QTY } from '../limits';

/** How an item has sold lately, and how long its deliveries take. */
export interface SalesPace {
  /** Less what was put back. */
  soldUnits: number;
  /** The days over which they sold. */
  days: number;
  deliveryDays: number;
}

export const PACE_MAX_DAYS = 84;
/** One sale on an item's first day is not a sale every day. */
const PACE_MIN_DAYS = 14;
const USUAL_DELIVERY_DAYS = 7;
const DAYS_BETWEEN_ORDERS = 7;

/** The days to measure sales over, for an item that was first stocked so many days ago. */
export function paceDays(daysStocked: number): number {
  return Math.min(PACE_MAX_DAYS, Math.max(PACE_MIN_DAYS, Math.ceil(daysStocked)));
}

/** The middle of her delivery times in whole days, so that one late parcel moves nothing. */
export function typicalDeliveryDays(deliveryDays: readonly number[]): number {
  const middle = [...deliveryDays].sort((a, b) => a - b)[deliveryDays.length >> 1];
  return middle === undefined ? USUAL_DELIVERY_DAYS : Math.max(1, Math.round(middle));
}

/** How many weeks the free units last at this pace, to a tenth. Null for an item that is not selling. */
export function weeksOfCover(freeUnits: number, { soldUnits, days }: SalesPace): number | null {
  return soldUnits > 0 ? Math.round((10 * freeUnits * days) / (7 * soldUnits)) / 10 : null;
}

export interface MinimumAdvice {
  minQty: number;
  /** From one weekly order until the next one arrives. */
  coverDays: number;
  expectedUnits: number;
  spareUnits: number;
}

/**
 * Refill tops the shelf up to the minimum, so the minimum must last until the order after this one arrives. Sales that
 * come at random vary by about the square root of their mean, which is kept as spare. Null with no sales to go by.
 */
export function suggestMinimum({ soldUnits, days, deliveryDays }: SalesPace): MinimumAdvice | null {
  if (soldUnits <= 0) return null;
  const coverDays = deliveryDays + DAYS_BETWEEN_ORDERS;
  const mean = (soldUnits * coverDays) / days;
  const expectedUnits = Math.ceil(mean);
  const minQty = Math.min(MAX_QTY, Math.ceil(mean + Math.sqrt(mean)));
  return { minQty, coverDays, expectedUnits, spareUnits: Math.max(0, minQty - expectedUnits) };
}
