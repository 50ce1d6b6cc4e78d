import { formatMoney } from '@direct-sales/domain';
import { Button, Inline, ListRow } from '@direct-sales/ui-kit';
import { type ReactElement } from 'react';
import type { Arrived, DeliveryLine } from '../use-delivery';
import { UnitsStepper } from '../../../components';
import { UnitsLine } from './UnitsLine';

interface Props {
  line: DeliveryLine;
  showDamaged: boolean;
  onChange: (arrived: Partial<Arrived>) => void;
  onPrice: () => void;
}

/** One product of a delivery. Good and damaged units together never pass what is due. */
export function DeliveryRow({ line, showDamaged, onChange, onPrice }: Props): ReactElement {
  const { name, sku, units: due, qty, damagedQty } = line;
  const missing = due - qty - damagedQty;
  const setGood = (good: number): void => onChange({ qty: good, damagedQty: Math.min(damagedQty, due - good) });
  const setDamaged = (damaged: number): void =>
    onChange({ qty: missing === 0 ? due - damaged : Math.min(qty, due - damaged), damagedQty: damaged });

  const cents = line.unitCents ?? line.orderedCents;
  const price =
    cents === null
      ? 'Enter the price'
      : `${line.unitCents === undefined ? 'Price' : 'Billed'} ${formatMoney(cents)} each`;

  return (
    <ListRow
      title={name}
      subtitle={[sku, `${due} due`].filter(Boolean).join(' · ')}
      badges={missing > 0 ? [{ label: `${missing} not here`, tone: 'warning' }] : []}
      trailing={<UnitsStepper label="Arrived" about={name} value={qty} max={due} onChange={setGood} />}
      below={
        <>
          {showDamaged && <UnitsLine label="Damaged" about={name} value={damagedQty} max={due} onChange={setDamaged} />}
          <Inline>
            <Button
              compact
              variant="text"
              icon="pencil-outline"
              label={price}
              accessibilityLabel={`${price}, ${name}`}
              onPress={onPrice}
            />
          </Inline>
        </>
      }
    />
  );
}
