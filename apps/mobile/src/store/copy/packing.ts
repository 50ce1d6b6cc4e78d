import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';

type Row = Record<string, unknown>;

/** Rows as text for AsyncStorage. They go column by column, so that like values lie together and deflate well. */
export function pack(rows: readonly object[]): string {
  const fields = Object.keys(Object.assign({}, ...rows));
  const columns = fields.map((field) => [field, rows.map((row) => (row as Row)[field])]);
  return btoa(strFromU8(deflateSync(strToU8(JSON.stringify(columns))), true));
}

export function unpack(text: string): object[] {
  const columns: [string, unknown[]][] = JSON.parse(strFromU8(inflateSync(strToU8(atob(text), true))));
  const rows: Row[] = [];
  for (const [field, values] of columns) values.forEach((value, index) => ((rows[index] ??= {})[field] = value));
  return rows;
}
