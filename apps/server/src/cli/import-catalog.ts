import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { IMPORT_FIELDS, type ImportChoices } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { OperatorError } from '../operator-error';
import { importSharedCatalog, importSharedCoupons } from '../services/imports/operator';
import { withApp } from './installation';

export interface ImportOptions extends Pick<
  ImportChoices,
  'sheet' | 'headerRow' | 'lookAlikes' | 'decimalMark' | 'dateOrder'
> {
  coupons?: boolean;
  discontinueMost?: boolean;
  /** Each as `field=Heading`. */
  column?: string[];
}

function mappingOf(columns: string[], fields: string[]): Record<string, string> {
  const pairs = columns.map((column): [string, string] => {
    const [, field = '', heading = ''] = /^(\w+)=(.+)$/.exec(column) ?? [];
    if (fields.includes(field)) return [field, heading];
    throw new OperatorError(`Write --column as field=Heading, with one of these fields: ${fields.join(', ')}.`);
  });
  return Object.fromEntries(pairs);
}

export async function importCatalogCommand(path: string, options: ImportOptions): Promise<void> {
  const { coupons, discontinueMost, column = [], ...choices } = options;
  const mapping = mappingOf(column, Object.keys(IMPORT_FIELDS[coupons ? 'coupons' : 'products']));
  const file = {
    filename: basename(path),
    bytes: await readFile(path),
    choices: { ...choices, mapping },
    discontinueMost,
  };
  const result = await withApp((app) => (coupons ? importSharedCoupons : importSharedCatalog)(app, file));

  for (const note of result.notes) console.log(note);
  for (const { row, message } of result.problems) console.log(`Row ${row}: ${message}`);
  const { created, updated, unchanged, discontinued, failed } = result;
  console.log(`${created} added, ${updated} updated, ${unchanged} unchanged, ${discontinued} discontinued.`);
  if (failed > 0) throw new OperatorError(`Left out ${countOf(failed, 'row')} with a problem.`);
}
