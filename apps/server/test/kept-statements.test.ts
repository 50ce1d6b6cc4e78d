import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openBooks } from '../src/db/books';
import { useServer } from './support/server';
import { openShop } from './support/shop';

const server = useServer();

test('a statement that a migration repeats sees the columns as they are by then', async () => {
  const { writer } = server.app.database;
  const read = async () => (await sql`select * from trial where id = ${'a'}`.execute(writer)).rows;
  await sql`create table trial (id text, first text)`.execute(writer);
  await sql`insert into trial values ('a', 'one')`.execute(writer);
  expect(await read()).toEqual([{ id: 'a', first: 'one' }]);

  await sql`alter table trial add column second text default 'two'`.execute(writer);
  await sql`alter table trial drop column first`.execute(writer);
  expect(await read()).toEqual([{ id: 'a', second: 'two' }]);
});

test('more kinds of statement than are kept all get their own answers, twice over', async () => {
  const books = await openBooks(server.app, (await openShop(server)).user.id);
  const numbers = Array.from({ length: 450 }, (_, index) => index);
  for (const given of ['first', 'again']) {
    const answers = await books.transact(async ({ db }) => {
      const rows = [];
      for (const number of numbers) {
        rows.push(
          ...(await sql`select ${sql.lit(number)} as number, cast(${given} as text) as given`.execute(db)).rows,
        );
      }
      return rows;
    });
    expect(answers).toEqual(numbers.map((number) => ({ number, given })));
  }
});
