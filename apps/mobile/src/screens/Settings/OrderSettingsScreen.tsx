import { settingsSchema } from '@direct-sales/contract';
import { fulfillmentSchema, type Fulfillment } from '@direct-sales/domain';
import { Card, CheckboxRow, ChoiceChips, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import {
  FormMoney,
  FormPercent,
  FormRefusal,
  FormSwitch,
  FormText,
  Screen,
  useAppForm,
  useFormField,
} from '../../components';
import { FULFILLMENT_HINTS, FULFILLMENT_LABELS } from '../../components/cart';
import { useAppNavigation } from '../../navigation/hooks';
import { useUser } from '../../store';
import { useSaveSettings } from './use-save-settings';

const MODES = fulfillmentSchema.options;

const schema = settingsSchema.pick({
  fulfillmentOptions: true,
  defaultOrderMode: true,
  minShippingCents: true,
  shippingRateCents: true,
  taxPercent: true,
  taxShipping: true,
  paymentInstructions: true,
});

export function OrderSettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { taxRates, ...user } = useUser();
  const form = useAppForm({ schema, defaultValues: schema.parse(user), onSubmit: useSaveSettings() });
  const offered = useFormField(form, 'fulfillmentOptions');
  const defaultMode = useFormField(form, 'defaultOrderMode');

  function offer(changed: Fulfillment, on: boolean): void {
    const next = MODES.filter((mode) => (mode === changed ? on : offered.value.includes(mode)));
    offered.onChange(next);
    if (next[0] && !next.includes(defaultMode.value)) defaultMode.onChange(next[0]);
  }

  return (
    <Screen title="Orders, shipping and tax" onSave={form.submit} saving={form.saving}>
      <FormRefusal form={form} />
      <Card title="Fulfillment options">
        {MODES.map((mode) => (
          <CheckboxRow
            key={mode}
            label={FULFILLMENT_LABELS[mode]}
            hint={FULFILLMENT_HINTS[mode]}
            value={offered.value.includes(mode)}
            error={mode === MODES.at(-1) ? offered.error : undefined}
            onChange={(on) => offer(mode, on)}
          />
        ))}
      </Card>
      <ChoiceChips
        label="Default order mode"
        hint="For new lines, in the app and on your web pages."
        options={offered.value.map((value) => ({ value, label: FULFILLMENT_LABELS[value] }))}
        value={defaultMode.value}
        error={defaultMode.error}
        onChange={defaultMode.onChange}
      />
      <FormMoney form={form} name="shippingRateCents" label="Shipping rate" hint="An order can set its own." />
      <FormMoney
        form={form}
        name="minShippingCents"
        label="Minimum shipping charge"
        hint="A shipped order never pays less. One that you hand over pays none."
      />
      <FormPercent form={form} name="taxPercent" label="Sales tax" hint="Your usual rate, on goods after discounts." />
      <FormSwitch form={form} name="taxShipping" label="Tax shipping too" />
      <Card flush>
        <ListRow
          icon="map-marker-multiple"
          title="Rates by place"
          subtitle={taxRates.map(({ name }) => name).join(', ') || 'If you file in more than one place'}
          chevron
          onPress={() => navigation.navigate('TaxRates')}
        />
      </Card>
      <FormText
        form={form}
        name="paymentInstructions"
        label="Payment instructions"
        multiline
        hint="Customers see this where they cannot pay by card. Say how to pay you, such as by Venmo."
      />
    </Screen>
  );
}
