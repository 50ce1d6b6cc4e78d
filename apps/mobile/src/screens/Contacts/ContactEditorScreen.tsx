import { birthdayField, contactInputSchema, type Contact } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormChoice, FormRefusal, FormText, Loaded, Screen, useAppForm, useFormField } from '../../components';
import { CONTACT_STATUS_OPTIONS } from '../../components/contacts/contact-status';
import { ContactBasics } from '../../components/contacts/ContactBasics';
import { TwinsCard } from '../../components/contacts/TwinsCard';
import { useTwins } from '../../components/contacts/use-twins';
import { TaxRateField } from '../../components/TaxRateField';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { putRead, useAppDispatch, useRead, useWrite } from '../../store';
import { storedBirthday, typedBirthday } from './birthday-text';
import { OtherDetails } from './components/OtherDetails';
import { TagsField } from './components/TagsField';

const NEW_CONTACT = {
  name: '',
  phone: '',
  email: '',
  address: '',
  birthday: '',
  note: '',
  status: 'customer',
} as const;

const formSchema = contactInputSchema.extend({
  birthday: z.string().transform(storedBirthday).pipe(birthdayField).nullish(),
});

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  const id = route.params?.contactId;
  const contact = useRead('getContact', id ? { params: { id } } : null);
  if (!id) return <ContactForm />;
  return (
    <Loaded read={contact} screenTitle="Edit contact">
      {(data) => <ContactForm contact={data} />}
    </Loaded>
  );
}

function ContactForm({ contact }: { contact?: Contact }): ReactElement {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const create = useWrite('createContact');
  const update = useWrite('updateContact');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: contact ? { ...contact, birthday: typedBirthday(contact.birthday) } : NEW_CONTACT,
    record: contact,
    async onSubmit(entered, sendChanges) {
      const saved = await (contact
        ? sendChanges(entered, (body) => update.send({ params: { id: contact.id }, body }))
        : create.send({ body: entered }));
      dispatch(putRead('getContact', { params: { id: saved.id } }, saved));
      if (contact) navigation.goBack();
      else navigation.replace('ContactDetail', { contactId: saved.id });
    },
  });
  const taxRate = useFormField(form, 'taxRateId');
  const { twins, save } = useTwins(form, contact?.id);

  return (
    <Screen title={contact ? 'Edit contact' : 'New contact'} onSave={save} saving={form.saving}>
      <FormRefusal form={form} />
      <ContactBasics form={form} autoFocus={!contact} />
      <TwinsCard twins={twins} verb="Open" onChoose={({ id }) => navigation.push('ContactDetail', { contactId: id })} />
      <OtherDetails form={form} name="otherPhones" />
      <OtherDetails form={form} name="otherEmails" />
      <FormChoice form={form} name="status" label="Status" options={CONTACT_STATUS_OPTIONS} />
      <FormText form={form} name="address" label="Delivery address" multiline />
      <TaxRateField {...taxRate} />
      <FormText form={form} name="birthday" label="Birthday" hint="Like 3/14, or 3/14/1980." />
      <TagsField form={form} />
      <FormText form={form} name="note" label="Note" multiline hint="Only you see this." />
    </Screen>
  );
}
