import { useState, type ReactNode } from 'react';

import { Sheet } from '../overlays/Sheet';
import { RadioList, type ChoiceProps } from './choices';
import { PickerField } from './PickerField';

/** An outlined field that offers a short list of options in a sheet. For a long list, use `PickerField`. */
export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...field
}: ChoiceProps<Value> & { placeholder?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);

  function choose(next: Value): void {
    setOpen(false);
    onChange(next);
  }

  return (
    <>
      <PickerField {...field} icon="chevron-down" value={chosen?.label} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={field.label} onClose={() => setOpen(false)}>
        <RadioList label={field.label} hideLabel options={options} value={value} onChange={choose} />
      </Sheet>
    </>
  );
}
