import { SearchField, SegmentedFilter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen, useDates, useSearch } from '../../components';
import { PartyRow } from '../../components/parties/PartyRow';
import type { TabProps } from '../../navigation/types';
import { usePages } from '../../store';

const FILTERS = [
  { value: 'open', label: 'Open', query: { open: true }, none: 'No parties planned' },
  { value: 'today', label: 'Today', query: { today: true }, none: 'No parties today' },
  { value: 'completed', label: 'Completed', query: { status: 'completed' }, none: 'No completed parties' },
  { value: 'cancelled', label: 'Called off', query: { status: 'cancelled' }, none: 'No parties called off' },
] as const;

export function PartiesScreen({ navigation, route }: TabProps<'Parties'>): ReactElement {
  const dates = useDates();
  const search = useSearch();
  const filter = FILTERS.find(({ value }) => value === route.params?.filter) ?? FILTERS[0];
  const parties = usePages('listParties', { query: { ...filter.query, q: search.q } });
  const add = { icon: 'plus', label: 'New party', onPress: () => navigation.navigate('PartyEditor') } as const;

  return (
    <Screen
      title="Parties"
      body="plain"
      actions={[{ icon: 'gift-outline', label: 'Host credit', onPress: () => navigation.navigate('Credits') }, add]}
      toolbar={
        <>
          <SearchField label="Search parties" {...search.field} />
          <SegmentedFilter
            label="Show"
            options={FILTERS}
            value={filter.value}
            onChange={(value) => navigation.setParams({ filter: value })}
          />
        </>
      }
    >
      <PagedList
        pages={parties}
        keyOf={(party) => party.id}
        sectionOf={(party) => dates.dayHeading(party.startsAt)}
        renderItem={(party) => (
          <PartyRow party={party} onPress={() => navigation.navigate('PartyDetail', { partyId: party.id })} />
        )}
        filtered={search.q !== undefined}
        empty={{
          icon: 'party-popper',
          title: filter.none,
          message: 'A party keeps its guests, their carts and the hosts’ credit in one place.',
          action: { ...add, label: 'Plan a party' },
        }}
      />
    </Screen>
  );
}
