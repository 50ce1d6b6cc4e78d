import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { useFormField, type AppForm } from '../form/use-app-form';
import { PartyField } from '../parties/PartyField';

/** Holds the id of the party that a sale counts for. */
export function FormParty<Input extends FieldValues>(props: { form: AppForm<Input>; name: Path<Input> }): ReactElement {
  const { value, onChange, error } = useFormField(props.form, props.name);
  return <PartyField value={value} error={error} onChange={(party) => onChange(party?.id ?? null)} />;
}
