import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

interface StoredMove {
  accountId: string;
  productId: string;
  at: number;
  id: string;
  kind: string;
  delta: number;
  valueCents: number;
  costMills: number | null;
}

/** An item, as far as its moves have been read. */
interface Running {
  last: StoredMove;
  qty: number;
  valueCents: number;
  counted: boolean;
}

export function costOf(costMills: number | null, qty: number): number {
  return Math.sign(qty) * Math.round((Math.abs(qty) * (costMills ?? 0)) / 1000) || 0;
}

/** Brings an item's value to its quantity at a cost, as 0.1.0 showed it, by a move of its own. */
async function settle(schema: SchemaBuilder, item: Running, move: StoredMove, entry: string): Promise<void> {
  const valueCents = costOf(move.costMills, item.qty) - item.valueCents;
  if (valueCents === 0) return;
  item.valueCents += valueCents;
  const { accountId, productId, at, costMills } = move;
  const row = { accountId, productId, at, id: `${move.id}-value`, delta: 0, reason: 'adjust', kind: 'value' };
  await schema.insert('stockMoves', [
    { ...row, entry: Math.abs(valueCents) <= 1 ? 'rounding' : entry, valueCents, costMills },
  ]);
}

/** A cost that changed after the item's last move counts from when its counters last changed. */
async function close(schema: SchemaBuilder, item: Running | undefined): Promise<void> {
  if (!item) return;
  const { last } = item;
  const own = sql`"accountId" = ${last.accountId} and "productId" = ${last.productId}`;
  const query = sql<{ costMills: number | null; updatedAt: number }>`select * from stock where ${own}`;
  const [stock] = (await query.execute(schema.db)).rows;
  if (!stock) return;
  const now = { ...last, id: `${last.id}-now`, at: Math.max(last.at, stock.updatedAt), costMills: stock.costMills };
  await settle(schema, item, now, 'revaluation');
  await sql`update stock set "valueCents" = ${item.valueCents} where ${own}`.execute(schema.db);
}

/** Reads each item's moves in turn, so that their values add up to what its shelf was worth after every one. */
export async function balanceLedger(schema: SchemaBuilder): Promise<void> {
  let item: Running | undefined;
  for await (const moves of schema.batches<StoredMove>('stockMoves', ['accountId', 'productId', 'at', 'id'])) {
    for (const move of moves.filter(({ kind }) => kind !== 'value')) {
      if (item?.last.productId !== move.productId || item.last.accountId !== move.accountId) {
        await close(schema, item);
        item = { last: move, qty: 0, valueCents: 0, counted: false };
      }
      if (move.kind === 'count' && !item.counted && move.delta >= 0) {
        await sql`update "stockMoves" set entry = 'opening'
          where "accountId" = ${move.accountId} and at = ${move.at} and id = ${move.id}`.execute(schema.db);
      }
      const entry = item.qty < 0 ? 'owed' : 'revaluation';
      item.last = move;
      item.qty += move.delta;
      item.valueCents += move.valueCents;
      item.counted ||= move.kind === 'count';
      await settle(schema, item, move, entry);
    }
  }
  await close(schema, item);
}
