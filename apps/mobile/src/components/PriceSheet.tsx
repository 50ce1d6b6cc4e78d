import { priceField } from '@direct-sales/contract';
import { formatDecimal, parseMoney } from '@direct-sales/domain';
import { KeypadSheet } from '@direct-sales/ui-kit';
import type { ComponentProps, ReactElement } from 'react';

interface Props extends Omit<ComponentProps<typeof KeypadSheet>, 'visible' | 'validate' | 'onSubmit' | 'initialValue'> {
  initial: number | null;
  onSubmit: (cents: number) => void;
}

/** Asks for the price of one unit on the keypad. */
export function PriceSheet({ initial, onSubmit, ...sheet }: Props): ReactElement {
  return (
    <KeypadSheet
      {...sheet}
      visible
      prefix="$"
      decimals={2}
      required="Type an amount first."
      initialValue={initial === null ? undefined : formatDecimal(initial)}
      validate={(text) => priceField.safeParse(parseMoney(text)).error?.issues[0]?.message}
      onSubmit={(text) => onSubmit(parseMoney(text) ?? 0)}
    />
  );
}
