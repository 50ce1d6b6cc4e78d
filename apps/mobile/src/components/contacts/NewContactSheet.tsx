import { contactInputSchema, type Contact } from '@direct-sales/contract';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWrite } from '../../store';
import { FormRefusal } from '../form/fields';
import { useAppForm } from '../form/use-app-form';
import { ContactBasics } from './ContactBasics';

interface Props {
  name: string;
  onCreated: (contact: Contact) => void;
  onClose: () => void;
}

export function NewContactSheet({ name, onCreated, onClose }: Props): ReactElement {
  const createContact = useWrite('createContact');
  const form = useAppForm({
    schema: contactInputSchema,
    defaultValues: { name, phone: '', email: '' },
    onSubmit: async (body) => onCreated(await createContact.send({ body })),
  });

  return (
    <Sheet visible title="New contact" onClose={form.guarded(onClose)}>
      <ContactBasics form={form} autoFocus={!name} />
      <FormRefusal form={form} />
      <Button label="Add contact" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
