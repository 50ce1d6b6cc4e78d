import { z } from 'zod';
import { scale } from '../money';

/** `income` is what she earns beside her sales, such as a commission. */
export const expenseKindSchema = z.enum(['expense', 'mileage', 'income']);
export type ExpenseKind = z.infer<typeof expenseKindSchema>;

/** Miles and her rate each have at most one decimal. */
export function toTenths(figure: number): number {
  return Math.round(figure * 10);
}

export function mileageCents(miles: number, centsPerMile: number): number {
  return scale(toTenths(miles), toTenths(centsPerMile), 100);
}

/** `12.5 miles` */
export function describeMiles(miles: number): string {
  return `${miles.toLocaleString('en-US')} ${miles === 1 ? 'mile' : 'miles'}`;
}
