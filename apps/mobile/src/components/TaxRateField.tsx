import { describeTaxRate, type TaxRate } from '@direct-sales/domain';
import { SelectField } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useUser } from '../store';

/** No named rate can have this id. */
export const NO_RATE = '';

export function taxRateOptions(rates: readonly TaxRate[], noneLabel: string): { value: string; label: string }[] {
  const named = rates.map(({ id, name, percent }) => ({
    value: id,
    label: describeTaxRate({ taxName: name, taxPercent: percent }),
  }));
  return [{ value: NO_RATE, label: noneLabel }, ...named];
}

interface Props {
  value: string | null | undefined;
  error?: string;
  onChange: (taxRateId: string | null) => void;
}

/** The named rate of a contact or a party. It shows only once she keeps some. */
export function TaxRateField({ value, error, onChange }: Props): ReactElement | null {
  const { taxRates, taxPercent } = useUser();
  if (taxRates.length === 0) return null;
  return (
    <SelectField
      label="Sales tax"
      options={taxRateOptions(taxRates, `Your usual ${taxPercent}%`)}
      value={taxRates.find(({ id }) => id === value)?.id ?? NO_RATE}
      error={error}
      onChange={(id) => onChange(id === NO_RATE ? null : id)}
    />
  );
}
