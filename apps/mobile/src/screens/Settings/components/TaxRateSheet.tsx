import { taxRateSchema } from '@direct-sales/contract';
import type { TaxRate } from '@direct-sales/domain';
import { Button, Sheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { FormPercent, FormRefusal, FormText, useAppForm } from '../../../components';
import { useUser, useWrite } from '../../../store';

interface Props {
  /** A new rate has only its id. */
  rate: Partial<TaxRate> & Pick<TaxRate, 'id'>;
  onClose: () => void;
}

export function TaxRateSheet({ rate, onClose }: Props): ReactElement {
  const { taxRates } = useUser();
  const update = useWrite('updateSettings');
  const others = taxRates.filter(({ id }) => id !== rate.id);
  const form = useAppForm({
    schema: taxRateSchema.refine(({ name }) => others.every((other) => other.name !== name), {
      path: ['name'],
      error: 'You already have a rate with this name.',
    }),
    defaultValues: { name: '', ...rate },
    async onSubmit(entered) {
      const changed = [...others, entered].sort((a, b) => a.name.localeCompare(b.name));
      await update.send({ body: { taxRates: changed, was: { taxRates } } });
      onClose();
    },
  });

  return (
    <Sheet visible title={rate.name ? `Change ${rate.name}` : 'Add a rate'} onClose={form.guarded(onClose)}>
      <FormText form={form} name="name" label="Place" autoFocus={!rate.name} />
      <FormPercent
        form={form}
        name="percent"
        label="Rate"
        hint="Orders that are placed or paid keep the rate they had."
      />
      <FormRefusal form={form} />
      <Button label="Save" loading={form.saving} onPress={form.submit} />
    </Sheet>
  );
}
