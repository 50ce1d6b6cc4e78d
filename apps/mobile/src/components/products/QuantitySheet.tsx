import { unitsField } from '@direct-sales/contract';
import { KeypadSheet } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

interface Props {
  name: string;
  qty: number;
  onChange: (qty: number) => void;
  onClose: () => void;
}

/** Asks for a number of units on the keypad, and closes itself. */
export function QuantitySheet({ name, qty, onChange, onClose }: Props): ReactElement {
  function submit(text: string): void {
    onChange(Number(text));
    onClose();
  }

  return (
    <KeypadSheet
      visible
      title="Quantity"
      subtitle={name}
      initialValue={String(qty)}
      submitLabel="Done"
      validate={(text) => unitsField.safeParse(Number(text)).error?.issues[0]?.message}
      onSubmit={submit}
      onClose={onClose}
    />
  );
}
