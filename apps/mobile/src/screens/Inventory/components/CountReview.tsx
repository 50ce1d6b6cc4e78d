import { countOf, sumOf } from '@direct-sales/domain';
import { List, TotalsFooter } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ModalScreen } from '../../../components';
import { useAppSelector } from '../../../store';
import type { WalkEntry } from '../../../store/counts/slice';
import { useSaveCounts } from '../use-counts';
import { signed } from '../wording';
import { EntryRow } from './WalkRow';

const differenceOf = ({ counted, expected }: WalkEntry): number => counted - expected;

/** The entries of count mode, largest difference first, before they change her stock. */
export function CountReview({ onSaved, onClose }: { onSaved: () => void; onClose: () => void }): ReactElement {
  const saveCounts = useSaveCounts();
  const walk = useAppSelector(({ counts }) => counts.walk);
  const entries = Object.values(walk).sort((a, b) => Math.abs(differenceOf(b)) - Math.abs(differenceOf(a)));

  function save(): void {
    saveCounts(entries);
    onClose();
    onSaved();
  }

  return (
    <ModalScreen
      visible
      title="Review the count"
      body="plain"
      onClose={onClose}
      footer={
        <TotalsFooter
          label="Change in units"
          caption={`${entries.filter(differenceOf).length} of ${countOf(entries.length, 'item')} off`}
          value={signed(sumOf(entries, differenceOf))}
          action={{ label: 'Save all', disabled: entries.length === 0, onPress: save }}
        />
      }
    >
      <List
        items={entries}
        keyOf={(entry) => entry.productId}
        sectionOf={(entry) => (differenceOf(entry) === 0 ? 'As expected' : 'Differences')}
        renderItem={(entry) => <EntryRow entry={entry} />}
        empty={{ icon: 'clipboard-check-outline', title: 'Nothing counted yet' }}
      />
    </ModalScreen>
  );
}
