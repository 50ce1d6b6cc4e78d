import type { Contact, contactInputSchema } from '@direct-sales/contract';
import { areToldApart, Directory, findSamePerson, likenessOf, type Person } from '@direct-sales/domain';
import { useConfirm } from '@direct-sales/ui-kit';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { AppForm } from '../form/use-app-form';
import { useAllContacts } from './use-all-contacts';

export type ContactForm = AppForm<z.input<typeof contactInputSchema>>;

const MOST_SHOWN = 3;

interface Twins<Twin> {
  /** The contacts whom the person being typed is or may be. */
  twins: Twin[];
  /** The one of them who surely is that person. */
  same: Twin | undefined;
  /** Submits the form. Where that may add someone twice, it asks first. */
  save: () => void;
}

/** `waiting` are people whom she has entered, and who are not contacts yet. */
export function useTwins<Waiting extends Person = never>(
  form: ContactForm,
  editedId?: string,
  waiting: readonly Waiting[] = [],
): Twins<Contact | Waiting> {
  const confirm = useConfirm();
  const contacts = useAllContacts();
  const directory = useMemo(() => new Directory(contacts), [contacts]);
  const [name, email, phone] = useWatch({ control: form.control, name: ['name', 'email', 'phone'] });
  const found = name.trim() ? directory.twinsOf({ name, email, phone }) : [];
  const edited = editedId ? contacts.find(({ id }) => id === editedId) : undefined;
  const twins = [
    ...found.filter((twin) => twin !== edited && !(edited && areToldApart(edited, twin))),
    ...waiting.filter((person) => likenessOf({ name, email, phone }, person) !== 'different'),
  ].slice(0, MOST_SHOWN);

  async function save(): Promise<void> {
    const [twin] = editedId ? [] : twins;
    const message = 'If this is the same person, a second contact would split her orders and credit.';
    if (!twin || (await confirm({ title: `You already have ${twin.name}`, message, confirmLabel: 'Add anyway' }))) {
      form.submit();
    }
  }

  return { twins, same: findSamePerson({ name, email, phone }, twins), save: () => void save() };
}
