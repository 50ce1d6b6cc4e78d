import type { FieldMessages } from '@direct-sales/domain';
import type { JSX } from 'preact';

/** What a visitor typed, and what was wrong with it, so that a refused form comes back as it was. */
export interface FormState {
  values: Record<string, string | undefined>;
  errors: FieldMessages;
}

export const BLANK_FORM: FormState = { values: {}, errors: {} };

interface Props {
  form: FormState;
  name: string;
  label: string;
  type?: 'text' | 'email' | 'tel' | 'password' | 'multiline';
  autocomplete?: string;
  inputmode?: 'decimal';
  required?: boolean;
}

export function Field({ form, name, label, type = 'text', autocomplete, inputmode, required }: Props): JSX.Element {
  const error = form.errors[name];
  const control = {
    id: name,
    name,
    required,
    autocomplete,
    inputmode,
    value: type === 'password' ? undefined : form.values[name],
    'aria-invalid': error ? true : undefined,
    'aria-describedby': error && `${name}-error`,
  };
  return (
    <>
      <label for={name}>{label}</label>
      {type === 'multiline' ? <textarea rows={3} {...control} /> : <input type={type as 'text'} {...control} />}
      {error && (
        <p class="error" id={`${name}-error`}>
          {error}
        </p>
      )}
    </>
  );
}
