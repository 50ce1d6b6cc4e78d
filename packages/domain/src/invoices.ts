import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import { describeDay, shiftDay } from './calendar';
import { InvalidInput } from './errors';
import type { Order } from './orders/model';
import { isGivenUp } from './orders/progress';

export const invoiceStatusSchema = z.enum(['draft', 'sent', 'paid', 'overdue', 'void']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

const EARLY_REMINDER_DAYS = 3;
const REMINDER_INTERVAL_DAYS = 7;

/** An invoice has no state of its own: its order and the calendar decide. */
export function invoiceStatusOf(
  order: Pick<Order, 'status' | 'paidAt' | 'invoiceSent' | 'writtenOffAt'>,
  dueDate: string,
  today: string,
): InvoiceStatus {
  if (isGivenUp(order)) return 'void';
  if (order.paidAt !== null) return 'paid';
  if (!order.invoiceSent) return 'draft';
  return today > dueDate ? 'overdue' : 'sent';
}

export function isUnpaidInvoice(status: InvoiceStatus): boolean {
  return status === 'sent' || status === 'overdue';
}

/** The first reminder day after `day`: three days before the due date, the due date, and every seventh day from it. */
export function nextReminderDay(dueDate: string, day: string): string {
  const daysLate = differenceInCalendarDays(parseISO(day), parseISO(dueDate));
  if (daysLate < -EARLY_REMINDER_DAYS) return shiftDay(dueDate, -EARLY_REMINDER_DAYS);
  return shiftDay(dueDate, (Math.floor(daysLate / REMINDER_INTERVAL_DAYS) + 1) * REMINDER_INTERVAL_DAYS);
}

export function assertDueDate(dueDate: string, today: string): void {
  if (dueDate < today) throw new InvalidInput('dueDate', 'The due date cannot be in the past.');
}

/** `is due today`, `is due on March 10, 2027`, `was due on March 10, 2027`. */
export function describeDue(dueDate: string, today: string): string {
  if (dueDate === today) return 'is due today';
  return `${dueDate < today ? 'was' : 'is'} due on ${describeDay(dueDate)}`;
}
