import { outsideMethodSchema } from '@direct-sales/domain';
import { Card, ListRow } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import type { Handed } from '../../../store/till';
import { AmountSheet } from '../payment/AmountSheet';
import { TENDER_ROWS } from '../payment/tender-rows';

interface Props {
  leftCents: number;
  onAdd: (handed: Handed) => void;
}

/** Cash, check and other, each asking for its amount. It sends nothing. */
export function OutsideTenders({ leftCents, onAdd }: Props): ReactElement {
  const [method, setMethod] = useState<Handed['method']>();
  const [shares, setShares] = useState(1);
  return (
    <>
      <Card flush>
        {outsideMethodSchema.options.map((each) => (
          <ListRow key={each} {...TENDER_ROWS[each]} iconTone="primary" chevron onPress={() => setMethod(each)} />
        ))}
      </Card>
      {method && (
        <AmountSheet
          {...{ method, leftCents, shares }}
          card={undefined}
          cardHolder={null}
          submitLabel="Add"
          onSubmit={({ input: { amountCents, label }, changeCents = 0, sharesLeft }) => {
            onAdd({ method, label: label?.trim() || null, amountCents, changeCents });
            setShares(sharesLeft || 1);
            setMethod(undefined);
          }}
          onClose={() => setMethod(undefined)}
        />
      )}
    </>
  );
}
