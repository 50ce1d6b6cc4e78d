import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { DatePickerModal, en, registerTranslation, TimePickerModal } from 'react-native-paper-dates';

import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

registerTranslation('en', en);

export interface CalendarFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Offers a cross, for a field that may be left empty. */
  onClear?: () => void;
  placeholder?: string;
}

const toDate = (day: string | null | undefined): Date | undefined => (day ? parseISO(day) : undefined);

/** A day chosen from a calendar. `value`, `min` and `max` are written `YYYY-MM-DD`. */
export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: CalendarFieldProps & { min?: string; max?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const date = toDate(value);

  function choose(chosen: { date: Date | undefined }): void {
    setOpen(false);
    if (chosen.date) onChange(format(chosen.date, 'yyyy-MM-dd'));
  }

  return (
    <>
      <PickerField
        {...field}
        icon="calendar-outline"
        value={date && format(date, 'MMM d, yyyy')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePickerModal
          visible
          locale="en"
          mode="single"
          label={field.label}
          date={date}
          validRange={{ startDate: toDate(min), endDate: toDate(max) }}
          onConfirm={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

/** A time of day chosen from a clock. `value` is written `HH:mm`. */
export function TimeField({ value, onChange, ...field }: CalendarFieldProps): ReactNode {
  const [open, setOpen] = useState(false);
  const time = parseISO(`2000-01-01T${value || '12:00'}`);

  function choose({ hours, minutes }: { hours: number; minutes: number }): void {
    setOpen(false);
    onChange(format(new Date(2000, 0, 1, hours, minutes), 'HH:mm'));
  }

  return (
    <>
      <PickerField
        {...field}
        icon="clock-outline"
        value={value && format(time, 'h:mm a')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <TimePickerModal
          visible
          locale="en"
          label={field.label}
          hours={time.getHours()}
          minutes={time.getMinutes()}
          onConfirm={choose}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}
