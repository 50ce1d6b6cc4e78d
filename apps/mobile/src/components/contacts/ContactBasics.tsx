import type { ReactElement } from 'react';
import { FormText } from '../form/fields';
import type { ContactForm } from './use-twins';

interface Props {
  form: ContactForm;
  autoFocus?: boolean;
}

/** Who she is and how to reach her. */
export function ContactBasics({ form, autoFocus }: Props): ReactElement {
  return (
    <>
      <FormText form={form} name="name" label="Name" kind="name" autoFocus={autoFocus} />
      <FormText form={form} name="phone" label="Phone" kind="phone" />
      <FormText form={form} name="email" label="E-mail" kind="email" />
    </>
  );
}
