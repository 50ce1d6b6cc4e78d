import type { ImportPreview, ImportRow } from '@direct-sales/contract';
import { Button, List, ListRow, Stack, Text, type IconName, type Tone } from '@direct-sales/ui-kit';
import { useMemo, type ReactElement } from 'react';
import { useDownload } from '../../../store';
import { withCommas } from '../kinds';
import { describeMatch, useRowChoices } from '../use-row-choices';
import type { PreviewState } from '../use-preview';
import { PreviewSummary } from './PreviewSummary';

/** In the order in which she needs to see them. */
const GROUPS: Record<ImportRow['action'], { title: string; icon: IconName; tone: Tone }> = {
  problem: { title: 'Problems', icon: 'alert-circle-outline', tone: 'danger' },
  skip: { title: 'Skipped', icon: 'debug-step-over', tone: 'neutral' },
  update: { title: 'Changed', icon: 'pencil', tone: 'info' },
  create: { title: 'New', icon: 'plus', tone: 'success' },
  unchanged: { title: 'Unchanged', icon: 'check', tone: 'neutral' },
};

function sectionTitle({ counts, rows }: ImportPreview, action: ImportRow['action']): string {
  const { created: create, updated: update, unchanged, failed: problem, skipped } = counts;
  const all = { create, update, unchanged, problem, skip: skipped - unchanged - problem }[action];
  const shown = rows.filter((row) => row.action === action).length;
  return `${GROUPS[action].title} (${shown < all ? `${shown} of ` : ''}${withCommas(all)})`;
}

function inGroups(preview: ImportPreview): (ImportRow & { section: string })[] {
  return (Object.keys(GROUPS) as ImportRow['action'][]).flatMap((action) => {
    const section = sectionTitle(preview, action);
    const rows = preview.rows.filter((row) => row.action === action).map((row) => ({ ...row, section }));
    return [...rows.filter(({ warning }) => warning), ...rows.filter(({ warning }) => !warning)];
  });
}

export function PreviewRows({ state, onColumns }: { state: PreviewState; onColumns: () => void }): ReactElement {
  const { preview } = state;
  const report = useDownload('getImportReport');
  const rows = useMemo(() => inGroups(preview), [preview]);
  const noun = preview.kind === 'contacts' ? 'person' : 'product';
  const choicesFor = useRowChoices(state, noun);
  const place = preview.layout === 'vCard' ? 'Card' : 'Row';

  return (
    <List
      items={rows}
      keyOf={({ row }) => String(row)}
      sectionOf={({ section }) => section}
      renderItem={({ section, ...item }) => {
        const { row, action, name, detail, warning } = item;
        const onPress = choicesFor(item);
        return (
          <ListRow
            title={name || 'No name'}
            icon={GROUPS[action].icon}
            iconTone={GROUPS[action].tone}
            subtitle={describeMatch(item, noun)}
            caption={`${place} ${row}`}
            chevron={onPress !== undefined}
            onPress={onPress}
          >
            <Text variant="caption" tone={action === 'problem' ? 'danger' : 'secondary'}>
              {detail}
            </Text>
            {warning && (
              <Text variant="caption" tone="warning">
                {warning}
              </Text>
            )}
          </ListRow>
        );
      }}
      header={
        <>
          <PreviewSummary state={state} onColumns={onColumns} />
          <Stack align="center">
            <Button
              label="Save a report of every row"
              icon="tray-arrow-up"
              variant="text"
              loading={report.busy}
              onPress={() => report.share({ params: { id: preview.id } })}
            />
          </Stack>
        </>
      }
    />
  );
}
