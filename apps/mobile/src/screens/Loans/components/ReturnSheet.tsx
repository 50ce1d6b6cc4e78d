import type { Loan } from '@direct-sales/contract';
import { Button, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useWrite } from '../../../store';
import { UnitsLine } from '../../Wholesale/components/UnitsLine';

/** Records the units of a loan that went back: all of them, unless she lowers some. */
export function ReturnSheet({
  loan,
  title,
  onClose,
}: {
  loan: Loan;
  title: string;
  onClose: () => void;
}): ReactElement {
  const giveBack = useWrite('returnLoan');
  const [entered, setEntered] = useState<Record<string, number>>({});
  const lines = loan.stillOut
    .map(({ productId, qty }) => ({ productId, qty: entered[productId] ?? qty }))
    .filter(({ qty }) => qty > 0);

  return (
    <Sheet visible title={title} subtitle={loan.consultant} onClose={onClose}>
      {loan.stillOut.map(({ productId, name, qty }) => (
        <UnitsLine
          key={productId}
          label={name}
          hint={`of ${qty}`}
          max={qty}
          value={entered[productId] ?? qty}
          onChange={(units) => setEntered({ ...entered, [productId]: units })}
        />
      ))}
      <Button
        label="Save"
        disabled={lines.length === 0}
        loading={giveBack.busy}
        onPress={() =>
          giveBack.run({ params: { id: loan.id }, query: { steps: loan.steps.length }, body: { lines } }, onClose)
        }
      />
    </Sheet>
  );
}
