import type { PartySummary } from '@direct-sales/contract';
import { ListRow, PickerField, SearchField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { useIsOffline, usePages, useRead } from '../../store';
import { PagedList } from '../PagedList';
import { ModalScreen } from '../Screen';
import { useDates } from '../use-dates';
import { useSearch } from '../use-search';
import { PartyRow } from './PartyRow';

const NONE = 'No party';

interface PartyFieldProps {
  label?: string;
  /** The party's id. */
  value: string | null | undefined;
  onChange: (party: PartySummary | null) => void;
  /** Does not offer "No party". */
  required?: boolean;
  error?: string;
  disabled?: boolean;
}

/** Shows the chosen party's name, and opens a list to choose another, or none. */
export function PartyField({ label = 'Party', value, onChange, required, ...field }: PartyFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const { data, error } = useRead('getParty', value ? { params: { id: value } } : null);
  const title = value && (data?.title ?? (error?.status === 404 ? 'A deleted party' : '…'));

  function pick(party: PartySummary | null): void {
    onChange(party);
    setPicking(false);
  }

  return (
    <>
      <PickerField
        {...field}
        label={label}
        value={title}
        placeholder={required ? undefined : NONE}
        onPress={() => setPicking(true)}
      />
      {picking && <PartyPicker required={required} onPick={pick} onClose={() => setPicking(false)} />}
    </>
  );
}

interface PartyPickerProps {
  required?: boolean;
  onPick: (party: PartySummary | null) => void;
  onClose: () => void;
}

export function PartyPicker({ required, onPick, onClose }: PartyPickerProps): ReactElement {
  const dates = useDates();
  const search = useSearch();
  // The phone holds only the open ones.
  const open = useIsOffline() || undefined;
  const parties = usePages('listParties', { query: { q: search.q, open } });
  return (
    <ModalScreen
      visible
      title="Choose a party"
      onClose={onClose}
      toolbar={<SearchField label="Search parties" {...search.field} />}
    >
      <PagedList
        pages={parties}
        keyOf={(party) => party.id}
        sectionOf={(party) => dates.dayHeading(party.startsAt)}
        renderItem={(party) => <PartyRow party={party} onPress={() => onPick(party)} />}
        header={
          required ? null : <ListRow icon="cancel" iconTone="neutral" title={NONE} onPress={() => onPick(null)} />
        }
        filtered={search.q !== undefined}
        empty={{ icon: 'party-popper', title: 'No parties yet', message: 'Plan one on the Parties tab.' }}
      />
    </ModalScreen>
  );
}
