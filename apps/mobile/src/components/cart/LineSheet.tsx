import { formatMoney, MAX_QTY, PLAIN_AMOUNT } from '@direct-sales/domain';
import { Button, Grow, IconButton, Inline, Sheet, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useUser } from '../../store';
import { FormChoice } from '../form/fields';
import { FormMoney, FormPercent, FormWholeNumber } from '../form/number-fields';
import { FULFILLMENT_HINTS, FULFILLMENT_LABELS } from './fulfillment';
import type { PricedLine } from './price-cart';
import { useLineForm, type LineChange } from './use-line-form';

interface Props {
  line: PricedLine;
  hideFulfillment?: boolean;
  hideDiscount?: boolean;
  /** The half-price items that this line may use. */
  halfPriceLeft: number;
  onChange: (change: LineChange) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineSheet({ line, halfPriceLeft, onChange, onRemove, onClose, ...hidden }: Props): ReactElement {
  const { name, available, discontinued } = line.product;
  const { form, totalCents } = useLineForm(line, halfPriceLeft, (change) => {
    onChange(change);
    onClose();
  });
  const [qty, fulfillment] = useWatch({ control: form.control, name: ['qty', 'fulfillment'] });
  const options = useUser().fulfillmentOptions.map((value) => ({
    value,
    label: FULFILLMENT_LABELS[value],
    disabledReason: discontinued && value !== 'inventory' ? 'Discontinued, so it is sold from inventory only.' : null,
  }));

  function step(by: number): void {
    const stepped = Math.min(MAX_QTY, Math.max(1, (qty || 0) + by));
    form.setValue('qty', stepped, { shouldDirty: true, shouldValidate: true });
  }

  const subtitle = `${formatMoney(line.usualCents)} each${available === undefined ? '' : ` · ${available} available`}`;
  return (
    <Sheet visible title={name} subtitle={subtitle} onClose={form.guarded(onClose)}>
      <Inline wrap={false}>
        <Grow>
          <FormWholeNumber form={form} name="qty" label="Quantity" />
        </Grow>
        <IconButton icon="minus" label="One fewer" disabled={qty <= 1} onPress={() => step(-1)} />
        <IconButton icon="plus" label="One more" onPress={() => step(1)} />
      </Inline>
      {!hidden.hideDiscount && <FormMoney form={form} name="unitCents" label="Price each" />}
      {!hidden.hideFulfillment && line.productId !== PLAIN_AMOUNT && line.fixedQty === 0 && (
        <FormChoice
          form={form}
          name="fulfillment"
          label="Fulfillment"
          options={options}
          hint={FULFILLMENT_HINTS[fulfillment]}
        />
      )}
      {!hidden.hideDiscount && (
        <Inline align="flex-start">
          <Grow>
            <FormMoney form={form} name="amountOff" label="Amount off" />
          </Grow>
          <Grow>
            <FormPercent form={form} name="percentOff" label="Percent off" />
          </Grow>
        </Inline>
      )}
      {(halfPriceLeft > 0 || line.entered.halfPriceQty > 0) && (
        <FormWholeNumber form={form} name="halfPriceQty" label="Units at half price" hint="In place of a discount" />
      )}
      <ValueRow strong label="Line total" value={totalCents === undefined ? '—' : formatMoney(totalCents)} />
      <Inline>
        {line.fixedQty === 0 && (
          <Button label="Remove" icon="trash-can-outline" variant="outlined" destructive onPress={onRemove} />
        )}
        <Grow>
          <Button label="Done" onPress={form.submit} />
        </Grow>
      </Inline>
    </Sheet>
  );
}
