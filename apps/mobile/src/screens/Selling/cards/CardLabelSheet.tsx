import { cardLabelSchema, type SavedCard } from '@direct-sales/contract';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormRefusal, FormText, useAppForm } from '../../../components';
import { useWrite } from '../../../store';

/** Saves one of her own cards by name, to record how she paid the company. */
export function CardLabelSheet({
  onSaved,
  onClose,
}: {
  onSaved: (card: SavedCard) => void;
  onClose: () => void;
}): ReactElement {
  const saveCard = useWrite('saveCard');
  const form = useAppForm({
    schema: cardLabelSchema,
    defaultValues: { brand: '', last4: '' },
    onSubmit: async (body) => onSaved(await saveCard.send({ body })),
  });
  return (
    <Sheet
      visible
      title="Add a card"
      subtitle="A label for your records. Never enter the whole number."
      onClose={form.guarded(onClose)}
    >
      <FormText form={form} name="brand" label="Brand" kind="name" placeholder="Visa" autoFocus />
      <FormText form={form} name="last4" label="Last four digits" kind="integer" onSubmit={form.submit} />
      <FormRefusal form={form} />
      <Button label="Save card" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
