import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useState, type ReactNode } from 'react';

import { Button } from '../basics/Button';
import { Text } from '../basics/Text';
import { Sheet } from '../overlays/Sheet';
import { ChoiceChips } from './choices';
import type { CalendarFieldProps } from './DateField';
import { PickerField } from './PickerField';

const HOURS = Array.from({ length: 12 }, (_, hour) => ({ value: hour, label: String(hour || 12) }));
const MINUTES = Array.from({ length: 12 }, (_, step) => ({
  value: step * 5,
  label: `:${String(step * 5).padStart(2, '0')}`,
}));
const HALVES = [
  { value: 0, label: 'AM' },
  { value: 12, label: 'PM' },
];

const toTime = (clock: string): Date => parseISO(`2000-01-01T${clock}`);
const inWords = (time: Date): string => format(time, 'h:mm a');

function TimeEntry({ initial, onDone }: { initial: string; onDone: (clock: string) => void }): ReactNode {
  const [time, setTime] = useState(() => toTime(initial));
  const hour = time.getHours() % 12;
  const half = time.getHours() - hour;
  return (
    <>
      <Text variant="display" align="center" aria-live="polite">
        {inWords(time)}
      </Text>
      <ChoiceChips
        label="Hour"
        columns={6}
        options={HOURS}
        value={hour}
        onChange={(next) => setTime(set(time, { hours: half + next }))}
      />
      <ChoiceChips
        label="Minutes"
        columns={6}
        options={MINUTES}
        value={time.getMinutes()}
        onChange={(minutes) => setTime(set(time, { minutes }))}
      />
      <ChoiceChips
        label="Half of the day"
        hideLabel
        columns={2}
        options={HALVES}
        value={half}
        onChange={(next) => setTime(set(time, { hours: next + hour }))}
      />
      <Button label="Done" onPress={() => onDone(format(time, 'HH:mm'))} />
    </>
  );
}

/** A time of day, in steps of five minutes. `value` is written `HH:mm`. */
export function TimeField({ value, onChange, ...field }: CalendarFieldProps): ReactNode {
  const [open, setOpen] = useState(false);

  function choose(clock: string): void {
    setOpen(false);
    onChange(clock);
  }

  return (
    <>
      <PickerField
        {...field}
        icon="clock-outline"
        value={value && inWords(toTime(value))}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <TimeEntry initial={value || '12:00'} onDone={choose} />
      </Sheet>
    </>
  );
}
