import { MAX_TAX_RATES } from '@direct-sales/contract';
import type { TaxRate } from '@direct-sales/domain';
import { EmptyState, IconButton, ListRow, Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { randomId } from '../../device/random-id';
import { useUser } from '../../store';
import { TaxRateSheet } from './components/TaxRateSheet';
import { useRemoveSetting } from './use-remove-setting';

export function TaxRatesScreen(): ReactElement {
  const { taxRates } = useUser();
  const { remove, busy } = useRemoveSetting('taxRates');
  const [editing, setEditing] = useState<Partial<TaxRate> & Pick<TaxRate, 'id'>>();
  const add = { icon: 'plus', label: 'Add a rate', onPress: () => setEditing({ id: randomId() }) } as const;

  return (
    <Screen
      title="Tax rates by place"
      body="scroll"
      actions={taxRates.length > 0 && taxRates.length < MAX_TAX_RATES ? [add] : []}
    >
      {taxRates.length === 0 ? (
        <EmptyState
          icon="map-marker-multiple"
          title="One rate for each place you file in"
          message="Give a rate to a contact or a party, and their orders take it. The sales tax report adds up each one."
          action={add}
        />
      ) : (
        <Notice banner message="Give a rate to a contact or a party on its edit screen, or pick one in a sale." />
      )}
      {taxRates.map((rate) => (
        <ListRow
          key={rate.id}
          icon="map-marker"
          title={rate.name}
          figure={`${rate.percent}%`}
          onPress={() => setEditing(rate)}
          trailing={
            <IconButton
              icon="trash-can-outline"
              tone="neutral"
              label={`Remove ${rate.name}`}
              disabled={busy}
              onPress={() => remove(rate, `${rate.name} removed. Whoever had it pays your usual rate.`)}
            />
          }
        />
      ))}
      {editing && <TaxRateSheet rate={editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
