import { wholeNumber } from '@direct-sales/contract';
import { MAX_QTY } from '@direct-sales/domain';
import { Stepper } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { UnitsSheet } from './UnitsSheet';

interface Props {
  label: string;
  /** The product, which tells apart the lines of one screen. */
  about?: string;
  value: number;
  min?: number;
  max?: number;
  onChange: (units: number) => void;
}

/** A number of units between limits, stepped or typed. */
export function UnitsStepper({ label, about, value, min = 0, max = MAX_QTY, onChange }: Props): ReactElement {
  const [typing, setTyping] = useState(false);

  function enter(units: number): void {
    onChange(units);
    setTyping(false);
  }

  return (
    <>
      <Stepper
        label={about ? `${label}, ${about}` : label}
        {...{ value, min, max, onChange }}
        onPressValue={() => setTyping(true)}
      />
      {typing && (
        <UnitsSheet
          title={label}
          subtitle={about}
          initial={value}
          rule={wholeNumber(min, max)}
          submitLabel="Done"
          onSubmit={enter}
          onClose={() => setTyping(false)}
        />
      )}
    </>
  );
}
