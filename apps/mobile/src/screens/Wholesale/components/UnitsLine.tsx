import { Grow, Inline, Text } from '@direct-sales/ui-kit';
import type { ComponentProps, ReactElement } from 'react';
import { UnitsStepper } from '../../../components';

/** A number of units beside its name. */
export function UnitsLine({ hint, ...stepper }: ComponentProps<typeof UnitsStepper> & { hint?: string }): ReactElement {
  return (
    <Inline justify="flex-end">
      <Grow>
        <Text>{stepper.label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Grow>
      <UnitsStepper {...stepper} />
    </Inline>
  );
}
