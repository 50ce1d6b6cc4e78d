import { contactInputSchema, type Contact } from '@direct-sales/contract';
import { fieldOfSearch } from '@direct-sales/domain';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWrite } from '../../store';
import { FormRefusal } from '../form/fields';
import { useAppForm } from '../form/use-app-form';
import { ContactBasics } from './ContactBasics';
import { TwinsCard } from './TwinsCard';
import { useTwins } from './use-twins';

interface Props {
  /** What she searched for: a name, a number or an e-mail address. */
  searched: string;
  /** Gets the new contact, or the one whom she already had. */
  onChosen: (contact: Contact) => void;
  onClose: () => void;
}

export function NewContactSheet({ searched, onChosen, onClose }: Props): ReactElement {
  const createContact = useWrite('createContact');
  const defaultValues = { name: '', phone: '', email: '', [fieldOfSearch(searched)]: searched };
  const form = useAppForm({
    schema: contactInputSchema,
    defaultValues,
    onSubmit: async (body) => onChosen(await createContact.send({ body })),
  });
  const { twins, save } = useTwins(form);

  return (
    <Sheet visible title="New contact" onClose={form.guarded(onClose)}>
      <ContactBasics form={form} autoFocus={!defaultValues.name} />
      <TwinsCard twins={twins} verb="Use" onChoose={onChosen} />
      <FormRefusal form={form} />
      <Button label="Add contact" loading={form.saving} onPress={save} />
    </Sheet>
  );
}
