import { formatDecimal, parseMoney, parsePercent, parseWholeNumber } from '@direct-sales/domain';
import { TextField, type TextFieldProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type BoundProps } from './use-app-form';

type NumberProps<Input extends FieldValues> = BoundProps<Input, TextFieldProps>;

interface Notation {
  parse: (text: string) => number | null;
  format: (value: number) => string;
}

/** The form holds a number, null for an empty field, or NaN for text that is no number. The field shows her own text. */
function FormNumber<Input extends FieldValues>({
  form,
  name,
  parse,
  format,
  ...props
}: NumberProps<Input> & Notation): ReactElement {
  const spell = (number: number): string => `${props.prefix ?? ''}${format(number)}${props.suffix ?? ''}`;
  const { value, onChange, onBlur, error, ref } = useFormField(form, name, spell);
  const [typed, setTyped] = useState<string>();
  const read = (text: string): number | null => (text.trim() === '' ? null : (parse(text) ?? NaN));

  const isHerText = typed !== undefined && Object.is(read(typed), value ?? null);
  const text = isHerText ? typed : Number.isFinite(value) ? format(value) : '';

  function type(next: string): void {
    setTyped(next);
    onChange(read(next));
  }

  const prefix = props.prefix && text.includes(props.prefix) ? undefined : props.prefix;
  return <TextField {...props} {...{ onBlur, error, ref, prefix }} value={text} onChange={type} />;
}

/** Holds cents, and takes `12`, `$12`, `12,50` and `1,250.00`. */
export function FormMoney<Input extends FieldValues>(props: NumberProps<Input>): ReactElement {
  return <FormNumber kind="decimal" prefix="$" {...props} parse={parseMoney} format={formatDecimal} />;
}

export function FormPercent<Input extends FieldValues>(props: NumberProps<Input>): ReactElement {
  return <FormNumber kind="decimal" suffix="%" {...props} parse={parsePercent} format={String} />;
}

/** Holds a plain number with up to two decimals, such as miles. */
export function FormDecimal<Input extends FieldValues>(props: NumberProps<Input>): ReactElement {
  const parse = (text: string): number => (parseMoney(text) ?? NaN) / 100;
  return <FormNumber kind="decimal" {...props} parse={parse} format={String} />;
}

export function FormWholeNumber<Input extends FieldValues>(props: NumberProps<Input>): ReactElement {
  return <FormNumber kind="integer" {...props} parse={parseWholeNumber} format={String} />;
}
