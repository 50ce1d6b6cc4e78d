import { MAX_SOCIAL_LINKS, SOCIAL_LABELS, type SalesPageInput, type SocialKind } from '@direct-sales/contract';
import { Button, useActionSheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { FormText, type AppForm } from '../../../components';

export function SocialLinks({ form }: { form: AppForm<SalesPageInput> }): ReactElement {
  const showActions = useActionSheet();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'socialLinks' });
  const actions = Object.entries(SOCIAL_LABELS).map(([kind, label]) => ({
    label,
    onPress: () => append({ kind: kind as SocialKind, url: '' }),
  }));

  return (
    <>
      {fields.map(({ id, kind }, index) => (
        <FormText
          key={id}
          form={form}
          name={`socialLinks.${index}.url`}
          label={SOCIAL_LABELS[kind]}
          kind="url"
          placeholder="https://"
          action={{ icon: 'close', label: `Remove ${SOCIAL_LABELS[kind]}`, onPress: () => remove(index) }}
        />
      ))}
      {fields.length < MAX_SOCIAL_LINKS && (
        <Button
          variant="outlined"
          icon="plus"
          label="Add a link"
          onPress={() => showActions({ title: 'Link to', actions })}
        />
      )}
    </>
  );
}
