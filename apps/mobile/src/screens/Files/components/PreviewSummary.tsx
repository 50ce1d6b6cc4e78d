import { IMPORT_FIELDS } from '@direct-sales/contract';
import { Card, Notice, Stack, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { describeMissing, withCommas } from '../kinds';
import type { PreviewState } from '../use-preview';
import { Questions } from './Questions';
import { UnusedColumns } from './UnusedColumns';

export function PreviewSummary({ state, onColumns }: { state: PreviewState; onColumns: () => void }): ReactElement {
  const { kind, layout, mapping, notes, counts, missingCount } = state.preview;
  const read = Object.entries(IMPORT_FIELDS[kind]).flatMap(([field, label]) => (mapping[field] ? [label] : []));
  const { created, updated, unchanged, skipped, failed } = counts;
  const totals = Object.entries({ new: created, changed: updated, unchanged, skipped: skipped - unchanged - failed });
  const summary = totals.flatMap(([word, count]) => (count > 0 ? [`${withCommas(count)} ${word}`] : []));
  const left = failed === 1 ? '1 row has a problem' : `${withCommas(failed)} rows have a problem`;

  return (
    <Stack padding="md">
      <Card title={layout ? `${layout} file` : 'Your sheet'} action={{ label: 'Check columns', onPress: onColumns }}>
        <Text variant="strong">{summary.join(' · ') || 'Nothing to import'}</Text>
        {read.length > 0 && <Text tone="secondary">Read: {read.join(', ')}</Text>}
        {!layout && <UnusedColumns preview={state.preview} />}
      </Card>
      {failed > 0 && (
        <Notice
          tone="warning"
          title={left}
          message="Such rows are left out. Fix them and import the file again: nothing is added twice."
        />
      )}
      <Questions state={state} />
      {missingCount > 0 && (
        <Notice
          title={describeMissing(missingCount)}
          message="After the import, you can see which and choose what to discontinue."
        />
      )}
      {notes.map((note) => (
        <Notice key={note} message={note} />
      ))}
    </Stack>
  );
}
