import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { DeliveryLine } from '../use-delivery';
import { UnitsStepper } from '../../../components';
import { UnitsLine } from './UnitsLine';

interface Props {
  line: DeliveryLine;
  showDamaged: boolean;
  onChange: (arrived: Pick<DeliveryLine, 'qty' | 'damagedQty'>) => void;
}

/** One product of a delivery. Good and damaged units together never pass what is due. */
export function DeliveryRow({ line, showDamaged, onChange }: Props): ReactElement {
  const { name, sku, units: due, qty, damagedQty } = line;
  const missing = due - qty - damagedQty;
  const setGood = (good: number): void => onChange({ qty: good, damagedQty: Math.min(damagedQty, due - good) });
  const setDamaged = (damaged: number): void =>
    onChange({ qty: missing === 0 ? due - damaged : Math.min(qty, due - damaged), damagedQty: damaged });

  return (
    <ListRow
      title={name}
      subtitle={[sku, `${due} due`].filter(Boolean).join(' · ')}
      badges={missing > 0 ? [{ label: `${missing} not here`, tone: 'warning' }] : []}
      trailing={<UnitsStepper label="Arrived" about={name} value={qty} max={due} onChange={setGood} />}
      below={
        showDamaged && <UnitsLine label="Damaged" about={name} value={damagedQty} max={due} onChange={setDamaged} />
      }
    />
  );
}
