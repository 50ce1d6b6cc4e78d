import { ListRow, Stepper, type BadgeProps } from '@direct-sales/ui-kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { QuantitySheet } from '../../../components';

interface Props {
  name: string;
  subtitle: string;
  badges?: BadgeProps[];
  qty: number;
  max: number;
  onChange: (qty: number) => void;
  below?: ReactNode;
}

/** A line from which she picks some units, by the stepper or the keypad. */
export function UnitsRow({ name, qty, max, onChange, ...row }: Props): ReactElement {
  const [typing, setTyping] = useState(false);
  return (
    <>
      <ListRow
        {...row}
        title={name}
        trailing={
          <Stepper label={name} value={qty} max={max} onChange={onChange} onPressValue={() => setTyping(true)} />
        }
      />
      {typing && (
        <QuantitySheet
          name={`${name}, at most ${max}`}
          qty={qty}
          onChange={(typed) => onChange(Math.min(typed, max))}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
