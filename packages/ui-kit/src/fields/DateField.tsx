import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { Sheet } from '../overlays/Sheet';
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

const YEARS_AROUND = 10;
const SIX_WEEKS = { height: 444 };

const toDate = (day: string | null | undefined): Date | undefined => (day ? parseISO(day) : undefined);

/** A day chosen from a calendar with one tap. `value`, `min` and `max` are written `YYYY-MM-DD`. */
export function DateField({
  value,
  onChange,
  min,
  max,
  ...field
}: CalendarFieldProps & { min?: string; max?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const date = toDate(value);
  const year = (date ?? new Date()).getFullYear();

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
      <Sheet flush visible={open} title={field.label} onClose={() => setOpen(false)}>
        <View style={SIX_WEEKS}>
          <Calendar
            locale="en"
            mode="single"
            startYear={year - YEARS_AROUND}
            endYear={year + YEARS_AROUND}
            date={date}
            validRange={{ startDate: toDate(min), endDate: toDate(max) }}
            onChange={choose}
          />
        </View>
      </Sheet>
    </>
  );
}
