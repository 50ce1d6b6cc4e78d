import type { contactInputSchema } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import type { z } from 'zod';
import { FormText } from '../form/fields';
import type { AppForm } from '../form/use-app-form';

interface Props {
  form: AppForm<z.input<typeof contactInputSchema>>;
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
