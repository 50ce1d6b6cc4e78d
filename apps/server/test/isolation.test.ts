import { routes, type Route, type RouteName } from '@direct-sales/contract';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { Client } from './support/client';
import { leavesOf, replaced } from './support/leaves';
import { ONCE_PER_ACCOUNT, sampleRequest } from './support/route-samples';
import { useServer } from './support/server';
import { openShop, PASSWORD, type Shop } from './support/shop';

const server = useServer();

const guarded = (Object.keys(routes) as RouteName[]).filter((name) => !(routes[name] as Route).open);
const ID = /^[\da-f]{8}-[\da-f]{4}-7/;

/** These need a mail server, or an account with no merchant yet. */
const REFUSED_HERE: Partial<Record<RouteName, number[]>> = {
  requestEmailConfirmation: [409],
  applyForMerchant: [200, 409],
};

/** Every row of an account, in every table that has any, less what merely using the API changes. */
async function rowsOf({ user }: Shop): Promise<Record<string, unknown[]>> {
  const { reader } = server.app.database;
  const rows: Record<string, unknown[]> = {};
  for (const { name, columns } of await reader.introspection.getTables()) {
    if (!columns.some((column) => column.name === 'accountId')) continue;
    const found = await sql`select * from ${sql.table(name)} where "accountId" = ${user.id}`.execute(reader);
    // PostgreSQL gives them in another order whenever it changes its plan.
    const sorted = found.rows.sort((a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b)));
    if (sorted.length > 0) rows[name] = sorted;
  }
  return rows;
}

describe.each(guarded)('%s', (name) => {
  test('needs a token, and neither reads nor touches another account through any id', async () => {
    const [owner, other] = [await openShop(server, { practice: true }), await openShop(server, { practice: true })];
    const [theirs, own] = [await sampleRequest(name, owner), await sampleRequest(name, other)];
    expect((await new Client(server).refused(name, theirs)).status).toBe(401);
    expect((await new Client(server, 'made-up').refused(name, theirs)).status).toBe(401);

    const before = await rowsOf(owner);
    const theirIds = JSON.stringify(before).match(/[\da-f]{8}-[\da-f]{4}-7[\da-f-]{21}/g) ?? [];
    const ids = leavesOf(theirs).filter(({ value }) => ID.test(String(value)));
    const attempts = ids.map(({ path, value }) => ({ path, request: replaced(own, path, value) }));
    if (ids[0]) attempts.push({ path: ids[0].path, request: theirs });

    for (const { path, request } of attempts) {
      const response = await other.send(name, request);
      const text = await response.text();
      // A filter may find nothing; an id that names a record is not found, or is not on the caller's order.
      const allowed = { params: [404], query: [200, 404], body: [404, 422] }[path[0] as 'params'];
      expect(allowed, `${path.join('.')} answered ${response.status}`).toContain(response.status);
      expect(theirIds.filter((id) => text.includes(id))).toEqual([]);
    }

    const answer = await other.send(name, own);
    const text = await answer.text();
    expect(REFUSED_HERE[name] ?? [200, 204], text).toContain(answer.status);
    const kept = text + JSON.stringify(await rowsOf(other));
    expect(theirIds.filter((id) => kept.includes(id))).toEqual([]);
    expect(await rowsOf(owner)).toEqual(before);
  });
});

test('lists, reports and exports show nothing of another account that has used every route', async () => {
  const owner = await openShop(server, { practice: true });
  for (const name of guarded.filter((each) => !ONCE_PER_ACCOUNT.includes(each))) {
    const { status } = await owner.send(name, await sampleRequest(name, owner));
    expect(REFUSED_HERE[name] ?? [200, 204], name).toContain(status);
  }

  const other = await openShop(server, { practice: true });
  for (const name of guarded.filter((each) => routes[each].method === 'GET' && !routes[each].path.includes(':'))) {
    const answer = await other.send(name);
    expect(answer.status, name).toBe(200);
    expect(await answer.text(), name).not.toMatch(/Test Customer|Item |Spring Party|Visitor|Billed/);
  }

  expect(Object.keys(await rowsOf(owner))).toEqual(
    expect.arrayContaining(['orders', 'uploadChunks', 'sandboxTransfers']),
  );
  await owner.call('deleteAccount', { body: { password: PASSWORD } });
  expect(await rowsOf(owner)).toEqual({});
  expect((await owner.refused('getAccount')).status).toBe(401);
});
