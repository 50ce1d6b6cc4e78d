import { unitsField } from '@direct-sales/contract';
import { KeypadSheet } from '@direct-sales/ui-kit';
import type { ComponentProps, ReactElement } from 'react';
import type { z } from 'zod';

interface Props extends Omit<ComponentProps<typeof KeypadSheet>, 'visible' | 'validate' | 'onSubmit' | 'initialValue'> {
  initial?: number;
  /** What the number must be. Zero or more unless given. */
  rule?: z.ZodType<number>;
  onSubmit: (units: number) => void;
}

/** Asks for a whole number of units on the keypad. */
export function UnitsSheet({ initial, rule = unitsField, onSubmit, ...sheet }: Props): ReactElement {
  return (
    <KeypadSheet
      {...sheet}
      visible
      required="Type a number first."
      initialValue={initial?.toString()}
      validate={(text) => rule.safeParse(Number(text)).error?.issues[0]?.message}
      onSubmit={(text) => onSubmit(Number(text))}
    />
  );
}
