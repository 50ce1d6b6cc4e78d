import { amountField, settlementSchema, type Settlement } from '@direct-sales/contract';
import type { ReactElement } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { z } from 'zod';
import { FormChoice, FormMoney, GoodsField, type AppForm } from '../../../components';

export const settlementFields = z.object({
  others: settlementSchema.shape.lines,
  amountCents: amountField.optional(),
  payer: z.enum(['her', 'me']),
});

export function toSettlement({ others, amountCents = 0, payer }: z.output<typeof settlementFields>): Settlement {
  return { lines: others, moneyCents: payer === 'her' ? amountCents : 0 - amountCents };
}

const PAYERS = [
  { value: 'her', label: 'She paid me' },
  { value: 'me', label: 'I paid her' },
];

interface Props<Input extends FieldValues> {
  /** One whose schema has the `settlementFields`. */
  form: AppForm<Input>;
  /** The other products are hers to give, and not to get. */
  giving: boolean;
}

/** What goes the other way: products, money or both. */
export function SettlementFields<Input extends FieldValues>({ form, giving }: Props<Input>): ReactElement {
  return (
    <>
      <GoodsField
        form={form}
        name={'others' as Path<Input>}
        title={giving ? 'You give' : 'You get'}
        leaving={giving}
        hint="Products, if any."
      />
      <FormMoney
        form={form}
        name={'amountCents' as Path<Input>}
        label="Money"
        hint="What differs from the goods’ cost counts as income or an expense."
      />
      <FormChoice form={form} name={'payer' as Path<Input>} label="Who paid" options={PAYERS} />
    </>
  );
}
