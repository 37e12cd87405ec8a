import { open } from '@op-engineering/op-sqlite';
import { cacheReply, readCachedReply } from '@/services/replyCache';
import { migrate, MIGRATIONS } from '@/store/migrations';
import { phone } from './support/phone';

const versionOf = async db =>
  (await db.execute('SELECT user_version FROM pragma_user_version')).rows[0]
    .user_version;

let db;
beforeEach(async () => {
  db = open({ name: 'test' });
  await migrate(db);
  await db.execute("INSERT INTO saved_slices VALUES ('vehicles', '{}')");
});
afterEach(() => phone.wipe());

test('a new version runs its own step once and keeps the data', async () => {
  const next = [
    ...MIGRATIONS,
    ["ALTER TABLE saved_slices ADD COLUMN note TEXT DEFAULT 'added'"],
  ];
  await migrate(db, next);
  await migrate(db, next);
  expect(await versionOf(db)).toBe(next.length);
  expect((await db.execute('SELECT * FROM saved_slices')).rows).toEqual([
    { name: 'vehicles', json: '{}', note: 'added' },
  ]);
});

test('a step that fails part-way changes nothing', async () => {
  await expect(
    migrate(db, [...MIGRATIONS, ['DELETE FROM saved_slices', 'NOT SQL']]),
  ).rejects.toBeDefined();
  expect(await versionOf(db)).toBe(MIGRATIONS.length);
  expect((await db.execute('SELECT * FROM saved_slices')).rows).toHaveLength(1);
});

test('data from a newer app is refused, not misread', async () => {
  await db.execute('PRAGMA user_version = 99');
  await expect(migrate(db)).rejects.toThrow(/version 99.*Update the app/);
});

test('the reply cache is bounded, and prefers the reply that was asked for', async () => {
  for (let count = 0; count < 200; count++)
    await cacheReply(db, `list/${count}/`, { count });
  const { rows } = await db.execute('SELECT key FROM cached_replies');
  expect(rows).toHaveLength(150);
  expect(await readCachedReply(db, 'list/120/', 'list/')).toMatchObject({
    count: 120,
  });
  expect(await readCachedReply(db, 'list/0/', 'list/')).toMatchObject({
    count: 199,
  });
  expect(await readCachedReply(db, 'list/0/')).toBeUndefined();
});
