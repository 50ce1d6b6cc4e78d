import type { ImportResult, ImportPreview } from '@direct-sales/contract';
import { Button, SegmentedFilter } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../../components';
import { countRecords } from '../kinds';
import { usePreview } from '../use-preview';
import { Columns } from './Columns';
import { PreviewRows } from './PreviewRows';
import { Progress } from './Progress';

const VIEWS = [
  { value: 'rows', label: 'Rows' },
  { value: 'columns', label: 'Columns' },
] as const;

interface Props {
  first: ImportPreview;
  onApplied: (result: ImportResult) => void;
  onCancel: () => void;
}

/** With nothing but problems, the columns are the likely cause. */
const needsColumns = ({ counts, questions }: ImportPreview): boolean =>
  questions.length === 0 && counts.failed > 0 && counts.created + counts.updated + counts.unchanged === 0;

export function Preview({ first, onApplied, onCancel }: Props): ReactElement {
  const state = usePreview(first, onApplied);
  const [view, setView] = useState<'rows' | 'columns'>(needsColumns(first) ? 'columns' : 'rows');
  const { preview, progress, correcting } = state;
  const changes = preview.counts.created + preview.counts.updated;
  // A file that changes nothing is applied too, since the next one is compared with it.
  const label =
    changes > 0 ? `Import ${countRecords(changes, preview.kind)}` : preview.counts.unchanged > 0 && 'Finish';

  return (
    <Screen
      title="Preview"
      subtitle={preview.filename}
      onBack={progress === null ? onCancel : undefined}
      body={view === 'rows' ? 'plain' : 'form'}
      toolbar={<SegmentedFilter label="Show" options={VIEWS} value={view} onChange={setView} />}
      footer={
        <>
          {progress !== null && <Progress label="Importing…" value={progress} />}
          {label || correcting ? (
            <Button
              label={correcting || !label ? 'Reading the file again' : label}
              loading={correcting || progress !== null}
              onPress={state.apply}
            />
          ) : (
            <Button label="Choose another file" variant="outlined" onPress={onCancel} />
          )}
        </>
      }
    >
      {view === 'rows' ? <PreviewRows state={state} onColumns={() => setView('columns')} /> : <Columns state={state} />}
    </Screen>
  );
}
