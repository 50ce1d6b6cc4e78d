import { IMPORT_FIELDS, type ImportPreview } from '@direct-sales/contract';
import { Notice, SelectField, type Choice } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { PreviewState } from '../use-preview';
import { UnusedColumns } from './UnusedColumns';

const NONE = -1;
const SEVERAL = -2;

function optionsFor({ columns }: ImportPreview, chosen: number[]): Choice<number>[] {
  const each = columns.map(({ heading, example }, value) => ({ value, label: heading, hint: example || 'Empty' }));
  const several = { value: SEVERAL, label: chosen.map((at) => columns[at]?.heading).join(' + ') };
  return [{ value: NONE, label: 'Not imported' }, ...(chosen.length > 1 ? [several] : []), ...each];
}

function headingRowsOf({ firstRows }: ImportPreview): Choice<number>[] {
  const rows = firstRows.map(({ row, text }) => ({ value: row, label: `Row ${row}`, hint: text }));
  return [{ value: 0, label: 'No row', hint: 'The file has no headings' }, ...rows];
}

/** Which column each field is read from. */
export function Columns({ state: { preview, correct, correcting, progress } }: { state: PreviewState }): ReactElement {
  const { kind, columns, mapping, sheets, counts, problems } = preview;
  const disabled = correcting || progress !== null;

  const readsNothing = counts.created + counts.updated + counts.unchanged === 0;

  return (
    <>
      {readsNothing && problems[0] && (
        <Notice tone="warning" title="No row can be imported yet" message={problems[0].message} />
      )}
      {sheets.length > 1 && (
        <SelectField
          label="Sheet"
          options={sheets.map((value) => ({ value, label: value }))}
          value={preview.sheet}
          disabled={disabled}
          onChange={(sheet) => correct({ sheet })}
        />
      )}
      {preview.layout !== 'vCard' && (
        <SelectField
          label="Headings are in"
          options={headingRowsOf(preview)}
          value={preview.headerRow}
          disabled={disabled}
          onChange={(headerRow) => correct({ headerRow })}
        />
      )}
      {Object.entries(IMPORT_FIELDS[kind]).map(([field, label]) => {
        const chosen = mapping[field] ?? [];
        const example = chosen.map((at) => columns[at]?.example).find(Boolean);
        return (
          <SelectField
            key={field}
            label={label}
            hint={example && `For example: ${example}`}
            options={optionsFor(preview, chosen)}
            value={chosen.length > 1 ? SEVERAL : (chosen[0] ?? NONE)}
            disabled={disabled}
            onChange={(at) => at !== SEVERAL && correct({ mapping: { [field]: at === NONE ? null : at } })}
          />
        );
      })}
      <UnusedColumns preview={preview} />
    </>
  );
}
