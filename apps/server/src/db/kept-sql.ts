import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { CompiledQuery, type Compilable, type Kysely } from 'kysely';
import type { Tables } from './tables';

const MOST_KEPT = 500;
const LONGEST_KEPT_SQL = 16_000;

/** By dialect, and then by shape. */
const kept = new WeakMap<object, Map<string, string>>();

/**
 * Runs a query that is built only the first time, since building one costs more than running it. `shape` must name all
 * that its SQL depends on, and `parameters` are its values in the order that the SQL has them.
 */
export async function runKept<Row>(
  db: Kysely<Tables>,
  shape: string,
  parameters: unknown[],
  build: () => Compilable<Row>,
): Promise<Row[]> {
  const dialect = db.getExecutor().adapter;
  const statements = kept.get(dialect) ?? new Map<string, string>();
  let sql = statements.get(shape);
  if (!sql) {
    const compiled = build().compile();
    assert.ok(isDeepStrictEqual(compiled.parameters, parameters), `The parameters of "${shape}" are not its SQL's.`);
    sql = compiled.sql;
    if (statements.size >= MOST_KEPT) statements.clear();
    if (sql.length <= LONGEST_KEPT_SQL) kept.set(dialect, statements.set(shape, sql));
  }
  return (await db.executeQuery<Row>(CompiledQuery.raw(sql, parameters))).rows;
}
