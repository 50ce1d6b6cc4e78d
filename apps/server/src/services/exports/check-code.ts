import { copyOfFragile } from '../imports/values/exact-text';
import type { Columns } from './csv';

/** The columns of an export that can be imported again, with its check code last. `texts` head those that hold text. */
export function withCheckCode<Row>(columns: Columns<Row>, codeOf: (row: Row) => string, texts: string[]): Columns<Row> {
  const textsOf = (row: Row) =>
    texts.map((heading): [string, string] => [heading, String(columns[heading]?.(row) ?? '')]);
  return { ...columns, 'Check code': (row) => codeOf(row) + copyOfFragile(textsOf(row)) };
}
