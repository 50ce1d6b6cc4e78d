import { Card, IconButton, Inline, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useFormField } from '../../../components';
import type { ContactForm } from '../../../components/contacts/use-twins';

const KINDS = {
  otherPhones: { main: 'phone', title: 'Other numbers' },
  otherEmails: { main: 'email', title: 'Other e-mail addresses' },
} as const;

/** The further numbers or addresses that an import or a merge gave her. */
export function OtherDetails({ form, name }: { form: ContactForm; name: keyof typeof KINDS }): ReactElement | null {
  const { value: others = [], onChange } = useFormField(form, name);
  const { main, title } = KINDS[name];
  const without = (detail: string): string[] => others.filter((other) => other !== detail);

  function makeMain(detail: string): void {
    const former = form.getValues(main);
    onChange([...(former ? [former] : []), ...without(detail)]);
    form.setValue(main, detail, { shouldDirty: true });
  }

  if (others.length === 0) return null;
  return (
    <Card flush title={title}>
      {others.map((detail) => (
        <ListRow
          key={detail}
          title={detail}
          trailing={
            <Inline gap="none">
              <IconButton icon="arrow-up" label={`Make ${detail} the main one`} onPress={() => makeMain(detail)} />
              <IconButton
                icon="close"
                tone="neutral"
                label={`Remove ${detail}`}
                onPress={() => onChange(without(detail))}
              />
            </Inline>
          }
        />
      ))}
    </Card>
  );
}
