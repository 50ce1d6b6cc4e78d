import type { Contact } from '@direct-sales/contract';
import { PickerField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRead } from '../../store';
import { useFormField, type BoundProps } from '../form/use-app-form';
import { ContactPicker } from './ContactPicker';

interface ContactFieldProps {
  label: string;
  /** The contact's id. */
  value: string | null | undefined;
  onChange: (contact: Contact | null) => void;
  /** Lets her choose no contact, under this name. */
  noneLabel?: string;
  error?: string;
  disabled?: boolean;
}

/** Shows the chosen contact's name, and opens the picker. */
export function ContactField({ value, onChange, noneLabel, ...field }: ContactFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const { data, error } = useRead('getContact', value ? { params: { id: value } } : null);
  const name = value && (data?.name ?? (error?.status === 404 ? 'A deleted or merged contact' : '…'));
  const none = noneLabel ? { label: noneLabel, onPick: () => onChange(null) } : undefined;

  return (
    <>
      <PickerField {...field} value={name} placeholder={noneLabel} onPress={() => setPicking(true)} />
      <ContactPicker visible={picking} none={none} onPick={onChange} onClose={() => setPicking(false)} />
    </>
  );
}

/** Holds a contact's id. */
export function FormContact<Input extends FieldValues>({
  form,
  name,
  ...props
}: BoundProps<Input, ContactFieldProps>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  return <ContactField {...props} value={value} error={error} onChange={(contact) => onChange(contact?.id ?? null)} />;
}
