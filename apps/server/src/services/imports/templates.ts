import { IMPORT_FIELDS, type ImportKind } from '@direct-sales/contract';
import { toCsv } from '../exports/csv';

const SELDOM_NEEDED = [
  'discontinued',
  'packSize',
  'items',
  'maxUses',
  'firstName',
  'lastName',
  'type',
  'id',
  'checkCode',
];

/** Headings only, so that no example row can end up in her books. */
export function templateOf(kind: ImportKind): string {
  const fields = Object.entries(IMPORT_FIELDS[kind]).filter(([field]) => !SELDOM_NEEDED.includes(field));
  return toCsv(
    fields.map(([, label]) => label),
    [],
  );
}
