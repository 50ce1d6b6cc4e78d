import { sql } from 'kysely';
import type { SchemaBuilder } from '../schema-builder';

export async function createImportMemory(schema: SchemaBuilder): Promise<void> {
  await schema.accountTable('importColumns', ['kind', 'headingsKey'], {
    kind: 'text',
    headingsKey: 'text',
    at: 'int',
    columns: 'text',
  });
  await schema.accountTable('importHistories', ['productId'], { productId: 'text', history: 'text' });

  // The ledger has the quantity that each product's latest import gave, so her sheet of then is no new count now.
  await sql`insert into "importHistories" ("accountId", "productId", history)
    select "accountId", "productId", '{"cells":{"qty":' || counted || '}}' from (
      select "accountId", "productId", counted,
        row_number() over (partition by "accountId", "productId" order by at desc, id desc) as place
      from "stockMoves" where note = 'Imported from a file' and counted is not null
    ) as counts where place = 1`.execute(schema.db);

  // An imported 0 made no move, so any other item may have had one. Her old sheet must not empty its shelf.
  await sql`insert into "importHistories" ("accountId", "productId", history)
    select "accountId", "productId", '{"cells":{"qty":0}}' from stock where qty > 0
    on conflict do nothing`.execute(schema.db);
}
