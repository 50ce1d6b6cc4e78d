import { List, ListRow, PickerField, SearchField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ModalScreen } from '../../../components';
import { phoneTimeZone } from '../../SignIn/use-enter';
import { describeTimeZone, findTimeZones, placeOf } from '../time-zones';

interface Props {
  value: string;
  error?: string;
  onChange: (zone: string) => void;
}

export function TimeZoneField({ value, error, onChange }: Props): ReactElement {
  const [search, setSearch] = useState<string>();
  const phone = phoneTimeZone();
  const close = (): void => setSearch(undefined);

  function pick(zone: string): void {
    onChange(zone);
    close();
  }

  return (
    <>
      <PickerField
        label="Time zone"
        value={describeTimeZone(value)}
        error={error}
        hint="It decides when your day ends: for reports, due dates, coupons and chat hours."
        onPress={() => setSearch('')}
      />
      {search !== undefined && (
        <ModalScreen
          visible
          title="Choose a time zone"
          onClose={close}
          toolbar={<SearchField label="Search by city" value={search} onChange={setSearch} />}
        >
          <List
            items={findTimeZones(search, [phone, value])}
            keyOf={({ zone }) => zone}
            renderItem={({ zone, city }) => (
              <ListRow
                title={describeTimeZone(zone)}
                subtitle={city ?? (zone === phone ? 'This phone’s time zone' : placeOf(zone))}
                badges={zone === value ? [{ label: 'Chosen', tone: 'success' }] : undefined}
                onPress={() => pick(zone)}
              />
            )}
            empty={{ icon: 'earth', title: 'No such time zone', message: 'Try your state, or the nearest large city.' }}
          />
        </ModalScreen>
      )}
    </>
  );
}
