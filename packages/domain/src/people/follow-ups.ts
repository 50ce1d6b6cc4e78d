import { z } from 'zod';
import { shiftDay } from '../calendar';
import { withCustomerQty } from '../orders/lines';
import type { Order } from '../orders/model';

export const AFTER_DELIVERY = ['thankYou', 'checkIn', 'reorder'] as const;
export const followUpKindSchema = z.enum([...AFTER_DELIVERY, 'birthday', 'date', 'backInStock']);
export type FollowUpKind = z.infer<typeof followUpKindSchema>;

/** How many days after a delivery each falls due. Null stops it. */
export type FollowUpDays = Record<`${(typeof AFTER_DELIVERY)[number]}Days`, number | null>;

/** How long one that she leaves alone stays on her list. */
const LAPSE_DAYS = 30;
const BIRTHDAY_LAPSE_DAYS = 7;

/** A follow-up that comes by itself. It is for the delivery or birthday of the day `about`. */
export interface Occasion {
  kind: FollowUpKind;
  about: string;
  dueOn: string;
  lastOn: string;
}

/** When the customer last got something of this order, or null if she has none of it. */
export function latestDeliveryOf({ status, lines, deliveries }: Order): string | null {
  const hasAny = status !== 'cancelled' && lines.some((line) => withCustomerQty(line) > 0);
  return (hasAny && deliveries.at(-1)?.at) || null;
}

/** C3: what follows a delivery. Each gives way to the next, so that nobody is on the list twice for one delivery. */
export function afterDelivery(deliveredOn: string, days: FollowUpDays): Occasion[] {
  const steps = AFTER_DELIVERY.flatMap((kind) => {
    const after = days[`${kind}Days`];
    return after === null ? [] : [{ kind, after }];
  }).sort((a, b) => a.after - b.after);
  return steps.flatMap(({ kind, after }, index) => {
    const ends = Math.min(after + LAPSE_DAYS, steps[index + 1]?.after ?? Infinity);
    if (ends === after) return [];
    return [{ kind, about: deliveredOn, dueOn: shiftDay(deliveredOn, after), lastOn: shiftDay(deliveredOn, ends - 1) }];
  });
}

/** Every follow-up of a delivery before this day has lapsed. */
export function oldestFollowedDay(today: string, days: FollowUpDays): string {
  return shiftDay(today, 1 - LAPSE_DAYS - Math.max(...AFTER_DELIVERY.map((kind) => days[`${kind}Days`] ?? 0)));
}

/** The birthdays that are on her list at some time in those days, by `MM-DD`. February 29 falls on the 28th. */
export function birthdaysBetween(from: string, to: string): Map<string, Occasion> {
  const birthdays = new Map<string, Occasion>();
  for (let day = shiftDay(from, 1 - BIRTHDAY_LAPSE_DAYS); day <= to; day = shiftDay(day, 1)) {
    const lastOn = shiftDay(day, BIRTHDAY_LAPSE_DAYS - 1);
    const occasion: Occasion = { kind: 'birthday', about: day, dueOn: day, lastOn };
    birthdays.set(day.slice(5), occasion);
    if (day.endsWith('02-28')) birthdays.set('02-29', occasion);
  }
  return birthdays;
}
