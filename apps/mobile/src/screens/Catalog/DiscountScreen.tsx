import { settingsSchema } from '@direct-sales/contract';
import { formatMoney, wholesaleCostOf } from '@direct-sales/domain';
import { Card, CheckboxRow, Text, ValueRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormPercent, FormRefusal, Screen, useAppForm } from '../../components';
import { useUser } from '../../store';
import { useSaveSettings } from '../Settings/use-save-settings';

const schema = settingsSchema.pick({ wholesaleDiscountPercent: true });
const EXAMPLE = { source: 'corporate', priceCents: 2000, wholesaleCents: null } as const;

export function DiscountScreen(): ReactElement {
  const { wholesaleDiscountPercent } = useUser();
  const [discountWasWrong, setDiscountWasWrong] = useState(false);
  const save = useSaveSettings();
  const form = useAppForm({
    schema,
    defaultValues: { wholesaleDiscountPercent },
    onSubmit: (values, sendChanges) => save({ ...values, discountWasWrong }, sendChanges),
  });
  const typed = schema.safeParse(useWatch({ control: form.control })).data?.wholesaleDiscountPercent ?? null;
  const costCents = wholesaleCostOf(EXAMPLE, typed);

  return (
    <Screen title="My discount" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <FormPercent
        form={form}
        name="wholesaleDiscountPercent"
        label="My discount"
        hint="What your company takes off its retail prices for you."
        autoFocus={wholesaleDiscountPercent === null}
        onSubmit={form.submit}
      />
      {costCents !== null && (
        <Card>
          <ValueRow
            strong
            label={`A ${formatMoney(EXAMPLE.priceCents)} product costs you`}
            value={formatMoney(costCents)}
          />
        </Card>
      )}
      {wholesaleDiscountPercent !== null && typed !== null && typed !== wholesaleDiscountPercent && (
        <CheckboxRow
          label={`${wholesaleDiscountPercent}% was a mistake`}
          hint="Corrects the stock and past sales that took their cost from it. Otherwise they keep that cost."
          value={discountWasWrong}
          onChange={setDiscountWasWrong}
        />
      )}
      <Text tone="secondary">
        It sets the cost of every company product that has no cost of its own, and follows each new price list.
      </Text>
    </Screen>
  );
}
