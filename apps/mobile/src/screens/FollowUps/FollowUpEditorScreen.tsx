import { routes } from '@direct-sales/contract';
import { shiftDay } from '@direct-sales/domain';
import { PickerField, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormChoice, FormContact, FormDate, FormRefusal, FormText, ProductPicker, Screen } from '../../components';
import { useAppForm, useDates, useFormField } from '../../components';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useWrite } from '../../store';

const KINDS = [
  { value: 'date', label: 'On a date' },
  { value: 'backInStock', label: 'When a product is back' },
];

const schema = z
  .object({ ...routes.createFollowUp.body.shape, kind: z.enum(['date', 'backInStock']) })
  .refine(({ kind, productId }) => kind === 'date' || productId, { path: ['productId'], error: 'Choose a product.' });

export function FollowUpEditorScreen({ route }: ScreenProps<'FollowUpEditor'>): ReactElement {
  const [navigation, toast, dates] = [useAppNavigation(), useToast(), useDates()];
  const create = useWrite('createFollowUp');
  const [picking, setPicking] = useState(false);
  const form = useAppForm({
    schema,
    defaultValues: {
      contactId: route.params?.contactId ?? '',
      kind: 'date',
      dueOn: shiftDay(dates.today(), 1),
      productId: null,
      note: '',
    },
    async onSubmit({ kind, dueOn, productId, ...rest }) {
      const saved = await create.send({ body: kind === 'date' ? { ...rest, dueOn } : { ...rest, productId } });
      if (!saved.dueOn) toast(`${saved.name} will be on your list when it is back`);
      else if (kind === 'date') toast(`${saved.name} is on your list for ${dates.date(saved.dueOn)}`);
      else toast(`It is in stock now, so ${saved.name} is on today’s list`);
      navigation.goBack();
    },
  });
  const kind = useFormField(form, 'kind').value;
  const chosen = useFormField(form, 'productId');
  const product = useRead('getProduct', chosen.value ? { params: { id: chosen.value } } : null).data;

  return (
    <Screen title="New follow-up" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormContact form={form} name="contactId" label="Contact" />
      <FormChoice form={form} name="kind" label="When" options={KINDS} />
      {kind === 'date' ? (
        <FormDate form={form} name="dueOn" label="Date" min={dates.today()} />
      ) : (
        <PickerField label="Product" value={product?.name} error={chosen.error} onPress={() => setPicking(true)} />
      )}
      <FormText form={form} name="note" label="Note" multiline hint="Only you see this." />
      <ProductPicker visible={picking} onPick={({ id }) => chosen.onChange(id)} onClose={() => setPicking(false)} />
    </Screen>
  );
}
