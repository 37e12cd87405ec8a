import { sql } from 'kysely';
import { recordChange } from '#api/platform/changes/recordChange.js';
import { asJson, writeRows } from '#api/platform/database/bulk.js';
import { readColumns } from '#api/platform/database/columns.js';
import { startTestService } from './support/testService.js';

let api, db, changes;
beforeAll(async () => {
  api = await startTestService();
  ({ db, changes } = api.service);
});
afterAll(() => api.close());

const first = async query => (await query.execute(db)).rows[0];

test('values read back alike on either database', async () => {
  const at = new Date('2026-08-01T00:00:00+09:00');
  const row = await first(sql`
    SELECT '2026-08-01'::date AS day, ${at}::timestamptz AS at, count(*) AS row_count,
      324.4 AS won, ${['똠', 'b,"']}::text[] AS names, ${asJson([{ a_b: 1 }])} AS nested,
      current_setting('fsync') AS fsync`);
  expect({ ...row, at: row.at.toISOString() }).toEqual({
    day: '2026-08-01',
    at: at.toISOString(),
    rowCount: 1,
    won: 324.4,
    names: ['똠', 'b,"'],
    nested: [{ a_b: 1 }],
    fsync: 'on',
  });
});

test('columns read back as they were written', async () => {
  const types = { name: 'text', isOpen: 'flag', kw: 'number', at: 'time' };
  const source = sql`
    SELECT * FROM (VALUES
      ('똠 😀', true, 7.7::float8, '2026-08-01T00:00:00.123Z'::timestamptz),
      ('', false, null, 'epoch'),
      (${'a\x1fb'}, true, -0.5, '1999-12-31T23:59:59.999Z')
    ) given (name, is_open, kw, at)`;
  const { name, isOpen, kw, at } = await readColumns(db, types, source);
  expect([name, isOpen, [...kw], [...at]]).toEqual([
    ['똠 😀', '', 'a b'],
    [true, false, true],
    [7.7, NaN, -0.5],
    [
      Date.parse('2026-08-01T00:00:00.123Z'),
      0,
      Date.parse('1999-12-31T23:59:59.999Z'),
    ],
  ]);
  expect((await readColumns(db, types, sql`${source} LIMIT 0`)).name).toEqual(
    [],
  );
});

test('a bulk write spans batches and replaces rows by key', async () => {
  await sql`CREATE TABLE bulk (row_id int PRIMARY KEY, tag_list text[], extra jsonb)`.execute(
    db,
  );
  const columns = { rowId: 'int', tagList: 'text[]', extra: 'jsonb' };
  const rows = Array.from({ length: 12_000 }, (_, rowId) => ({
    rowId,
    tagList: ['old'],
  }));
  const replacement = {
    rowId: 7,
    tagList: ['new', "it's"],
    extra: { deep: 1 },
  };
  await writeRows(db, 'bulk', columns, rows);
  await writeRows(db, 'bulk', columns, [replacement], { key: ['rowId'] });

  expect(await first(sql`SELECT count(*) FROM bulk`)).toEqual({
    count: 12_000,
  });
  expect(await first(sql`SELECT * FROM bulk WHERE row_id = 7`)).toEqual(
    replacement,
  );
});

test('a failed transaction gives its SQL code and leaves no change behind', async () => {
  const seen = [];
  const stop = changes.subscribe(change => seen.push(change));
  await expect(
    changes.commit(async trx => {
      await recordChange(trx, { type: 'lost' });
      await sql`SELECT 1 / ${0}::int`.execute(trx);
    }),
  ).rejects.toMatchObject({ code: '22012' });
  await changes.commit(trx => recordChange(trx, { type: 'kept' }));
  stop();
  expect(seen).toEqual([{ type: 'kept' }]);
});

test('a change reaches subscribers unasked', async () => {
  const seen = new Promise(resolve => changes.subscribe(resolve));
  await db.transaction().execute(trx => recordChange(trx, { type: 'pushed' }));
  expect(await seen).toEqual({ type: 'pushed' });
});

test('a subscriber that fails once gets the change again, in order', async () => {
  const seen = [];
  const stop = changes.subscribe(({ type }) => {
    if (seen.push(type) === 1) throw new Error('The database went away.');
  });
  for (const type of ['first', 'second'])
    await changes.commit(trx => recordChange(trx, { type }));
  await changes.caughtUp();
  stop();
  expect(seen).toEqual(['first', 'first', 'second']);
});

test('a process that missed changes which are no longer kept reloads everything', async () => {
  const seen = [];
  const stop = changes.subscribe(change => seen.push(change));
  await changes.commit(async trx => {
    for (const type of ['pruned', 'kept']) await recordChange(trx, { type });
    await sql`DELETE FROM changes WHERE change->>'type' = 'pruned'`.execute(
      trx,
    );
  });
  stop();
  expect(seen).toContainEqual({ type: 'reload', what: 'chargers' });
  expect(seen.at(-1)).toEqual({ type: 'kept' });
});
