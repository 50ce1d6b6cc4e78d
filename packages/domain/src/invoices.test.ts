import { describe, expect, it } from 'vitest';
import { shiftDay } from './calendar';
import { invoiceStatusOf, nextReminderDay } from './invoices';

const DUE = '2027-03-10';

describe('R2: reminders', () => {
  it('fall 3 days before the due date, on it, and then every 7 days, across a clock change', () => {
    const days = Array.from({ length: 35 }, (_, index) => shiftDay('2027-02-24', index));
    expect([...new Set(days.map((day) => nextReminderDay(DUE, day)))]).toEqual([
      '2027-03-07',
      '2027-03-10',
      '2027-03-17',
      '2027-03-24',
      '2027-03-31',
    ]);
  });

  it('never fall on the day that the last message went out', () => {
    expect(nextReminderDay(DUE, '2027-03-07')).toBe('2027-03-10');
    expect(nextReminderDay(DUE, DUE)).toBe('2027-03-17');
  });

  it('make a sent invoice overdue on the day after its due date, and never a draft', () => {
    const sent = { status: 'awaitingPayment', paidAt: null, writtenOffAt: null, invoiceSent: true } as const;
    expect(invoiceStatusOf(sent, DUE, DUE)).toBe('sent');
    expect(invoiceStatusOf(sent, DUE, '2027-03-11')).toBe('overdue');
    expect(invoiceStatusOf({ ...sent, invoiceSent: false }, DUE, '2027-03-11')).toBe('draft');
  });
});
