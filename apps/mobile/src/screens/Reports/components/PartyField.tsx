import { ListRow, PickerField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ModalScreen, PagedList, useDates } from '../../../components';
import { usePages, useRead } from '../../../store';

export function PartyField({
  partyId,
  onChange,
}: {
  partyId?: string;
  onChange: (partyId: string) => void;
}): ReactElement {
  const dates = useDates();
  const [choosing, setChoosing] = useState(false);
  const party = useRead('getParty', partyId ? { params: { id: partyId } } : null);
  const parties = usePages('listParties', choosing ? {} : null);

  function choose(id: string): void {
    setChoosing(false);
    onChange(id);
  }

  return (
    <>
      <PickerField label="Party" value={party.data?.title} onPress={() => setChoosing(true)} />
      <ModalScreen visible={choosing} title="Choose a party" onClose={() => setChoosing(false)}>
        <PagedList
          pages={parties}
          keyOf={({ id }) => id}
          renderItem={({ id, title, startsAt }) => (
            <ListRow icon="party-popper" title={title} subtitle={dates.dateTime(startsAt)} onPress={() => choose(id)} />
          )}
          empty={{ icon: 'party-popper', title: 'No parties yet', message: 'Plan one in the Parties tab.' }}
        />
      </ModalScreen>
    </>
  );
}
