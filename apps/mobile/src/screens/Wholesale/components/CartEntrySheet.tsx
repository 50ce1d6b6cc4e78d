import type { CartRowChange } from '@direct-sales/contract';
import { Button, CheckboxRow, Grow, Inline, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useRowChanges, type CartEntry } from '../use-cart';
import { refillReason } from '../wording';
import { UnitsLine } from './UnitsLine';

interface Props {
  entry: CartEntry;
  leftOut: boolean;
  onLeftOut: (leftOut: boolean) => void;
  onClose: () => void;
}

/** Changes how many of one product she orders, reason by reason. */
export function CartEntrySheet({ entry, leftOut, onLeftOut, onClose }: Props): ReactElement {
  const { change, busy } = useRowChanges();
  const [changes, setChanges] = useState<CartRowChange>({});
  const { refillNeed, requiredWaiting } = entry;
  const bind = (field: keyof CartRowChange): { value: number; onChange: (units: number) => void } => ({
    value: changes[field] ?? entry[field],
    onChange: (units) => setChanges({ ...changes, [field]: units }),
  });

  function save(body: CartRowChange): void {
    if (Object.keys(body).length === 0) onClose();
    else change(entry.productId, body, onClose);
  }

  return (
    <Sheet visible title={entry.name} subtitle={entry.sku} onClose={onClose}>
      {entry.waiting > 0 && (
        <UnitsLine
          label="For customers"
          hint={requiredWaiting > 0 ? `They are still waiting for ${requiredWaiting}` : 'Your stock now covers them'}
          min={requiredWaiting}
          max={entry.waiting}
          {...bind('waiting')}
        />
      )}
      {refillNeed > 0 && (
        <UnitsLine label="Refill" hint={refillReason(entry)} max={refillNeed} {...bind('refillQty')} />
      )}
      <UnitsLine label="By hand" hint="On top of the rest" {...bind('manualQty')} />
      <CheckboxRow
        label="Leave out of this checkout"
        hint="It stays in the cart for next time."
        value={leftOut}
        onChange={onLeftOut}
      />
      <Inline>
        {entry.refillQty > 0 && (
          <Grow>
            <Button
              variant="outlined"
              label="Skip the refill"
              disabled={busy}
              onPress={() => save({ ...changes, refillQty: 0 })}
            />
          </Grow>
        )}
        <Grow>
          <Button label="Save" loading={busy} onPress={() => save(changes)} />
        </Grow>
      </Inline>
    </Sheet>
  );
}
