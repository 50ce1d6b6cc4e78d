import { hasTag, splitTags } from '@direct-sales/domain';
import { Chip, Inline, TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useFormField } from '../../../components';
import type { ContactForm } from '../../../components/contacts/use-twins';
import { useTags } from '../use-tags';

const MOST_OFFERED = 12;

const spell = (tags: string[]): string => tags.join(', ');

/** Tags to type with commas between, and those that she uses most a tap away. */
export function TagsField({ form }: { form: ContactForm }): ReactElement {
  const { value: tags = [], onChange, onBlur, error, ref } = useFormField(form, 'tags');
  const [typed, setTyped] = useState('');
  const offered = useTags().filter((tag) => !hasTag({ tags }, tag));

  function type(text: string): void {
    setTyped(text);
    onChange(splitTags(text));
  }

  return (
    <>
      <TextField
        {...{ onBlur, error, ref }}
        label="Tags"
        hint="Like VIP, book club. Only you see these."
        value={spell(splitTags(typed)) === spell(tags) ? typed : spell(tags)}
        onChange={type}
      />
      {offered.length > 0 && (
        <Inline wrap gap="xs">
          {offered.slice(0, MOST_OFFERED).map((tag) => (
            <Chip key={tag} icon="plus" label={tag} onPress={() => onChange([...tags, tag])} />
          ))}
        </Inline>
      )}
    </>
  );
}
