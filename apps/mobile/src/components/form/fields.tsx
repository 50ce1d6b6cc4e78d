import {
  CheckboxRow,
  ChoiceChips,
  DateField,
  Notice,
  RadioList,
  Revealed,
  SelectField,
  SwitchRow,
  TextField,
  TimeField,
  type CalendarFieldProps,
  type ChoiceProps,
  type TextFieldProps,
  type ToggleProps,
} from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { REFUSAL, useFormField, useShownOnForm, type AppForm, type BoundProps } from './use-app-form';

const inQuotes = (text: string): string => `“${text}”`;

export function FormText<Input extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Input, TextFieldProps>): ReactElement {
  const { value, onChange, onBlur, error, ref } = useFormField(form, name, inQuotes);
  return <TextField {...props} {...{ onChange, onBlur, error, ref }} value={value ?? ''} />;
}

type SwitchProps = ToggleProps & { as?: 'switch' | 'checkbox' };

export function FormSwitch<Input extends FieldValues>({
  form,
  name,
  as,
  ...props
}: BoundProps<Input, SwitchProps>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  const Control = as === 'checkbox' ? CheckboxRow : SwitchRow;
  return <Control {...props} {...{ onChange, error }} value={Boolean(value)} />;
}

const CHOICE_CONTROLS = { chips: ChoiceChips, radios: RadioList, select: SelectField };
type FormChoiceProps = ChoiceProps<string | number> & { as?: keyof typeof CHOICE_CONTROLS };

export function FormChoice<Input extends FieldValues>({
  form,
  name,
  as = 'chips',
  ...props
}: BoundProps<Input, FormChoiceProps>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  const Control = CHOICE_CONTROLS[as];
  return <Control<string | number> {...props} {...{ value, onChange, error }} />;
}

type DateProps = Omit<CalendarFieldProps, 'onClear'> & { min?: string; max?: string; clearable?: boolean };

/** Holds `YYYY-MM-DD`. */
export function FormDate<Input extends FieldValues>({
  form,
  name,
  clearable,
  ...props
}: BoundProps<Input, DateProps>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  return (
    <DateField {...props} {...{ value, onChange, error }} onClear={clearable ? () => onChange(null) : undefined} />
  );
}

/** Holds `HH:mm`. */
export function FormTime<Input extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Input, CalendarFieldProps>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  return <TimeField {...props} {...{ value, onChange, error }} />;
}

/** Keeps in view a refusal that belongs to no field. A form without it shows those in a toast. */
export function FormRefusal<Input extends FieldValues>({ form }: { form: AppForm<Input> }): ReactElement | null {
  useShownOnForm(form, REFUSAL);
  return form.refusal ? (
    <Revealed>
      <Notice tone="danger" message={form.refusal} />
    </Revealed>
  ) : null;
}
