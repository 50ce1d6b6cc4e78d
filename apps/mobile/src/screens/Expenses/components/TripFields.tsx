import { centsPerMileField, milesField } from '@direct-sales/contract';
import { formatMoney, mileageCents } from '@direct-sales/domain';
import { Grow, Inline, ValueRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDecimal } from '../../../components/form/number-fields';
import type { ExpenseForm } from '../use-expense-form';

export function TripFields({ form }: { form: ExpenseForm }): ReactElement {
  const miles = milesField.safeParse(useWatch({ control: form.control, name: 'miles' })).data;
  const rate = centsPerMileField.safeParse(useWatch({ control: form.control, name: 'centsPerMile' })).data;
  return (
    <>
      <Inline>
        <Grow>
          <FormDecimal form={form} name="miles" label="Miles" autoFocus={!miles} />
        </Grow>
        <Grow>
          <FormDecimal form={form} name="centsPerMile" label="Cents a mile" suffix="¢" />
        </Grow>
      </Inline>
      {miles && rate ? <ValueRow label="Comes to" value={formatMoney(mileageCents(miles, rate))} /> : null}
    </>
  );
}
