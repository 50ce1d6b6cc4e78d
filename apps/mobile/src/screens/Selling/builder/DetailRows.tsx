import { orderInputSchema } from '@direct-sales/contract';
import { describeTaxRate, formatMoney } from '@direct-sales/domain';
import { Button, ChoiceChips, ListRow, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { FormMoney, FormPercent, FormText, useAppForm } from '../../../components';
import type { CartEditor } from '../../../components/cart';
import { NO_RATE, taxRateOptions } from '../../../components/TaxRateField';

const detailsSchema = orderInputSchema.pick({ address: true, shippingRateCents: true, taxPercent: true, note: true });

const TITLES = { address: 'Delivery address', shipping: 'Shipping', tax: 'Sales tax', note: 'Note' };
type Detail = keyof typeof TITLES;

/** The order's address, shipping, tax and note, each of which opens to be changed. */
export function DetailRows({ editor }: { editor: CartEditor }): ReactElement {
  const { cart, totals, rates, taxName } = editor;
  const [open, setOpen] = useState<Detail>();
  const dropships = cart.lines.some((line) => line.fulfillment === 'dropship');
  const row = (detail: Detail) =>
    ({ title: TITLES[detail], iconTone: 'neutral', chevron: true, onPress: () => setOpen(detail) }) as const;

  return (
    <>
      {(dropships || !cart.handOver) && (
        <>
          <ListRow
            {...row('address')}
            icon="map-marker"
            subtitle={cart.address}
            badges={dropships && !cart.address ? [{ label: 'The company needs one to dropship', tone: 'warning' }] : []}
          />
          <ListRow {...row('shipping')} icon="truck" figure={formatMoney(totals.shippingCents)} />
        </>
      )}
      <ListRow
        {...row('tax')}
        icon="percent"
        subtitle={describeTaxRate({ ...rates, taxName })}
        figure={formatMoney(totals.taxCents)}
      />
      <ListRow {...row('note')} icon="note-text" subtitle={cart.note} />
      {open && <DetailSheet editor={editor} detail={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function DetailSheet({
  editor,
  detail,
  onClose,
}: {
  editor: CartEditor;
  detail: Detail;
  onClose: () => void;
}): ReactElement {
  const { address, shippingRateCents, taxPercent, note } = editor.cart;
  const { settings } = editor.pricing;
  const form = useAppForm({
    schema: detailsSchema,
    defaultValues: { address, shippingRateCents, taxPercent, note },
    onSubmit(details) {
      const retyped = (details.taxPercent ?? null) !== taxPercent && { taxRateId: null };
      editor.edit((cart) => ({ ...cart, ...details, ...retyped }));
      onClose();
    },
  });
  const field = { form, autoFocus: true };
  const minimum = settings.minShippingCents > 0 ? ` Your minimum is ${formatMoney(settings.minShippingCents)}.` : '';

  return (
    <Sheet visible title={TITLES[detail]} onClose={form.guarded(onClose)}>
      {detail === 'address' && <FormText {...field} name="address" label="Address" multiline />}
      {detail === 'note' && <FormText {...field} name="note" label="Note on this order" multiline />}
      {detail === 'shipping' && (
        <FormMoney
          {...field}
          name="shippingRateCents"
          label="Shipping for this order"
          hint={`Leave it empty for your usual ${formatMoney(settings.shippingRateCents)}.${minimum}`}
          onSubmit={form.submit}
        />
      )}
      {detail === 'tax' && settings.taxRates.length > 0 && (
        <ChoiceChips
          label="Your rates"
          options={taxRateOptions(settings.taxRates, 'Automatic')}
          value={taxPercent === null ? (editor.cart.taxRateId ?? NO_RATE) : undefined}
          onChange={(id) => {
            editor.edit((cart) => ({ ...cart, taxPercent: null, taxRateId: id === NO_RATE ? null : id }));
            onClose();
          }}
        />
      )}
      {detail === 'tax' && (
        <FormPercent
          {...field}
          name="taxPercent"
          label="Tax rate for this order"
          autoFocus={settings.taxRates.length === 0}
          hint={`Leave it empty for ${settings.taxRates.length > 0 ? 'the rate of the customer or party, or else ' : ''}your usual ${settings.taxPercent}%.`}
          onSubmit={form.submit}
        />
      )}
      <Button label="Done" onPress={form.submit} />
    </Sheet>
  );
}
