import type { PartySummary } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../use-dates';
import { PARTY_STATUSES, PARTY_TYPES } from './labels';

export function PartyRow({ party, onPress }: { party: PartySummary; onPress: () => void }): ReactElement {
  const dates = useDates();
  const selling = party.status !== 'upcoming' || party.paidOrders > 0;
  return (
    <ListRow
      icon={PARTY_TYPES[party.type].icon}
      title={party.title}
      subtitle={`${dates.time(party.startsAt)} · ${party.hostNames.join(', ')}`}
      badges={[PARTY_STATUSES[party.status], { label: PARTY_TYPES[party.type].label }]}
      figure={selling ? formatMoney(party.salesCents) : undefined}
      caption={selling ? countOf(party.paidOrders, 'order') : undefined}
      onPress={onPress}
    />
  );
}
