import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';
import { balanceLedger } from './stock-ledger';
import { costOrders } from './stock-orders';

/** 0.1.0 stored a cost that was never given as 0. SQLite cannot loosen a column, so it is made anew. */
async function zeroToNull(schema: SchemaBuilder, table: string, column: string): Promise<void> {
  await schema.db.schema.alterTable(table).renameColumn(column, 'old').execute();
  await schema.addColumns(table, { [column]: 'int?' });
  await sql`update ${sql.id(table)} set ${sql.id(column)} = nullif("old", 0)`.execute(schema.db);
  await schema.db.schema.alterTable(table).dropColumn('old').execute();
}

async function addTables(schema: SchemaBuilder): Promise<void> {
  await zeroToNull(schema, 'products', 'wholesaleCents');
  await zeroToNull(schema, 'stockMoves', 'costMills');
  await schema.addColumns('stock', {
    open: ['int', 0],
    dropshipWaiting: ['int', 0],
    valueCents: ['int', 0],
    ownCost: ['int', 0],
    needsCost: ['int', 0],
  });
  await schema.addColumns('stockMoves', {
    entry: ['text', 'sale'],
    valueCents: ['int', 0],
    contactId: 'text?',
    partyId: 'text?',
  });
  await schema.accountTable('holdMoves', ['productId', 'at', 'id'], {
    productId: 'text',
    at: 'int',
    id: 'text',
    delta: 'int',
  });
  await schema.accountTable('uncostedOrders', ['productId', 'orderId'], {
    productId: 'text',
    orderId: 'text',
    at: 'int',
  });
}

async function fillCounters({ db }: SchemaBuilder): Promise<void> {
  const own = sql`"accountId" = stock."accountId" and "productId" = stock."productId"`;
  await sql`update stock set
    "open" = coalesce((select sum("open") from claims where ${own}), 0),
    "dropshipWaiting" = coalesce((select sum(waiting) from claims where ${own} and dropship = 1), 0),
    "handedOver" = 0,
    "cartRank" = case when "cartRank" = 2 and "minQty" <= qty + incoming + waiting then null else "cartRank" end,
    "ownCost" = case when "costMills" > 0 then 1 else 0 end,
    "costMills" = coalesce(
      nullif("costMills", 0),
      (select "wholesaleCents" * 1000 from products
        where "accountId" = stock."productOwner" and id = stock."productId"),
      (select "costMills" from "stockMoves" where ${own} and "costMills" is not null order by at desc, id desc limit 1)
    )`.execute(db);
}

/** Gives every move its value and its line in the year's sum, and makes the $0 costs unknown. It reads 0.1.0's orders. */
export async function upgradeStock(schema: SchemaBuilder): Promise<void> {
  const { db } = schema;
  await addTables(schema);
  await fillCounters(schema);

  const presentMills = sql`(select "costMills" from stock
    where "accountId" = "stockMoves"."accountId" and "productId" = "stockMoves"."productId")`;
  await sql`update "stockMoves" set
    entry = case when kind = 'arrival' then 'purchase' when kind = 'count' then 'count' when kind <> 'adjust' then 'sale'
      when cause = 'correction' then 'correction' else 'used' end,
    "valueCents" = (case when delta < 0 then -1 else 1 end)
      * ((abs(delta) * coalesce("costMills", ${presentMills}, 0) + 500) / 1000)`.execute(db);
  await schema.index('movesByOrder', 'stockMoves', ['accountId', 'refId']);
  await costOrders(schema);
  await db.schema.dropIndex('movesByOrder').execute();

  await sql`update "stockMoves" set "costMills" = ${presentMills} where "costMills" is null`.execute(db);
  await balanceLedger(schema);
  await sql`update stock set "needsCost" = 1 where "costMills" is null and (
    exists (select 1 from "stockMoves" where "accountId" = stock."accountId" and "productId" = stock."productId" and delta <> 0)
    or exists (select 1 from "uncostedOrders" where "accountId" = stock."accountId" and "productId" = stock."productId")
  )`.execute(db);

  await db.schema.dropIndex('movesByProduct').execute();
  const sums = ['delta', 'valueCents', 'entry'];
  await schema.index('movesByProduct', 'stockMoves', ['accountId', 'productId', 'at', 'id', ...sums]);
  await schema.index('giveawaysByParty', 'stockMoves', ['accountId', 'partyId'], { where: 'cause is not null' });
  await schema.index('movesByContact', 'stockMoves', ['accountId', 'contactId'], { where: '"contactId" is not null' });
  await schema.index('stockNeedingCost', 'stock', ['accountId', 'search', 'productId'], { where: '"needsCost" = 1' });
}
