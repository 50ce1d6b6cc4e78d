import { adjustmentsInputSchema, loanInputSchema } from '@direct-sales/contract';
import { adjustmentCauseSchema, countOf, sumOf } from '@direct-sales/domain';
import { Button, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormContact, FormRefusal, FormText, GoodsField, Screen } from '../../components';
import { useAppForm, useFormField } from '../../components';
import { PartyField } from '../../components/parties/PartyField';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useWrite } from '../../store';
import { CAUSE_LABELS, isGivenAway } from './wording';

const cause = adjustmentCauseSchema.exclude(['correction'], 'Choose what they are for.');
const schema = adjustmentsInputSchema.extend({ cause, lines: loanInputSchema.shape.lines });
const CAUSES = (['sample', 'demo', 'gift', 'personalUse', 'damaged'] as const).map((value) => ({
  value,
  label: CAUSE_LABELS[value],
}));

/** Several items leave the shelf unsold, for one cause and with one note. */
export function TakeOffScreen({ route }: ScreenProps<'TakeOff'>): ReactElement {
  const navigation = useAppNavigation();
  const toast = useToast();
  const adjust = useWrite('adjustMany');
  const form = useAppForm({
    schema,
    defaultValues: { lines: (route.params?.productIds ?? []).map((productId) => ({ productId, qty: 1 })), note: '' },
    async onSubmit({ lines, contactId, partyId, ...why }) {
      const about = { ...why, ...(isGivenAway(why.cause) && { contactId, partyId }) };
      const moved = (sign: number) => lines.map(({ productId, qty }) => ({ productId, delta: sign * qty }));
      await adjust.send({ body: { ...about, lines: moved(-1) } }, { title: 'Taking items off the shelf' });
      toast(
        `${countOf(
          sumOf(lines, ({ qty }) => qty),
          'unit',
        )} taken off the shelf`,
        {
          tone: 'success',
          onUndo: () => adjust.run({ body: { ...about, note: 'Put back', lines: moved(1) } }),
        },
      );
      navigation.goBack();
    },
  });
  const isGiven = isGivenAway(useWatch({ control: form.control, name: 'cause' }));
  const party = useFormField(form, 'partyId');

  return (
    <Screen title="Take off the shelf" footer={<Button label="Take off" loading={form.saving} onPress={form.submit} />}>
      <FormRefusal form={form} />
      <FormChoice form={form} name="cause" label="What for" options={CAUSES} />
      <GoodsField
        form={form}
        name="lines"
        title="Items"
        leaving
        hint="They leave your stock at cost, and are no sale."
      />
      {isGiven && <FormContact form={form} name="contactId" label="For" noneLabel="No one" />}
      {isGiven && (
        <PartyField value={party.value} error={party.error} onChange={(chosen) => party.onChange(chosen?.id ?? null)} />
      )}
      <FormText form={form} name="note" label="Note" />
    </Screen>
  );
}
