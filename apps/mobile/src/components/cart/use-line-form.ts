import { amountField, percentField, priceField, qtyField, unitsField } from '@direct-sales/contract';
import { computeTotals, countOf, fulfillmentSchema, type Discount } from '@direct-sales/domain';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useAppForm, type AppForm } from '../form/use-app-form';
import type { CartLine } from './cart';
import type { PricedLine } from './price-cart';

const REDUCTIONS = ['amountOff', 'percentOff', 'halfPriceQty'] as const;

const lineFields = z.object({
  qty: qtyField,
  unitCents: priceField.nullable(),
  fulfillment: fulfillmentSchema,
  amountOff: amountField.nullable(),
  percentOff: percentField.nullable(),
  halfPriceQty: unitsField.nullable(),
});
type LineFields = z.input<typeof lineFields>;

export type LineChange = Pick<CartLine, 'qty' | 'unitCents' | 'fulfillment' | 'discount' | 'halfPriceQty'>;

function toChange(
  { qty, fulfillment, amountOff, percentOff, halfPriceQty, ...typed }: LineFields,
  usualCents: number,
): LineChange {
  const unitCents = typed.unitCents === usualCents ? null : typed.unitCents;
  let discount: Discount | null = null;
  if (amountOff) discount = { type: 'amount', value: amountOff };
  else if (percentOff) discount = { type: 'percent', value: percentOff };
  return { qty, unitCents, fulfillment, discount, halfPriceQty: halfPriceQty ?? 0 };
}

/** The form of one line, and its total as she types. A line takes one reduction, so typing one clears the others. */
export function useLineForm(
  line: PricedLine,
  halfPriceLeft: number,
  onSubmit: (change: LineChange) => void,
): { form: AppForm<LineFields>; totalCents: number | undefined } {
  const { qty, fulfillment, discount, halfPriceQty } = line.entered;
  const schema = lineFields.superRefine((fields, context) => {
    if (fields.qty < line.fixedQty) {
      const message = `Keep at least ${line.fixedQty}. Delivered units come off by a return.`;
      context.addIssue({ code: 'custom', path: ['qty'], message });
    }
    const most = Math.max(0, Math.min(fields.qty, halfPriceLeft));
    const message = `At most ${countOf(most, 'unit')} can be at half price.`;
    if ((fields.halfPriceQty ?? 0) > most) context.addIssue({ code: 'custom', path: ['halfPriceQty'], message });
  });
  const form = useAppForm({
    schema,
    defaultValues: {
      qty,
      unitCents: line.unitCents,
      fulfillment,
      amountOff: discount?.type === 'amount' ? discount.value : null,
      percentOff: discount?.type === 'percent' ? discount.value : null,
      halfPriceQty: halfPriceQty || null,
    },
    onSubmit: (fields) => onSubmit(toChange(fields, line.usualCents)),
  });

  const { subscribe, setValue } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          if (!REDUCTIONS.some((each) => each === name && values[each])) return;
          const others = REDUCTIONS.filter((each) => each !== name && values[each] !== null);
          for (const other of others) setValue(other, null, { shouldValidate: true });
        },
      }),
    [subscribe, setValue],
  );

  const typed = schema.safeParse(useWatch({ control: form.control })).data;
  const priced = typed && {
    ...line,
    ...toChange(typed, line.usualCents),
    unitCents: typed.unitCents ?? line.usualCents,
  };
  return { form, totalCents: priced && computeTotals({ lines: [priced] }).totalCents };
}
