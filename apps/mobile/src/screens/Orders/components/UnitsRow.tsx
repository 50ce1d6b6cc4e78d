import { ListRow, type BadgeProps } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';
import { UnitsStepper } from '../../../components';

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
  return <ListRow {...row} title={name} trailing={<UnitsStepper label={name} value={qty} {...{ max, onChange }} />} />;
}
