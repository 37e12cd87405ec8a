import { open } from '@op-engineering/op-sqlite';
import { cacheReply, readCachedReply } from '@/services/replyCache';
import {
  readSightingsNear,
  saveSightings,
} from '@/services/stations/sightings';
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

test('the reply cache is bounded, and drops the oldest', async () => {
  for (let count = 0; count < 200; count++)
    await cacheReply(db, `list/${count}/`, { count });
  const { rows } = await db.execute('SELECT key FROM cached_replies');
  expect(rows).toHaveLength(150);
  expect(await readCachedReply(db, 'list/120/')).toMatchObject({ count: 120 });
  expect(await readCachedReply(db, 'list/0/')).toBeUndefined();
});

test('saved stations are bounded, and a whole list replaces only what lay inside its circle', async () => {
  const centre = { lat: 37.5, lng: 127 };
  const at = (id, lat) => ({ id, kind: 'fuel', lat, lng: 127 });
  const idsNear = async () =>
    (await readSightingsNear(db, 'fuel', centre, 20)).map(
      ([{ station }]) => station.id,
    );
  await saveSightings(db, [at('closed', 37.51), at('beyond', 37.6)], 'fuel');
  await saveSightings(db, [at('open', 37.5)], 'fuel', { centre, radiusKm: 5 });
  expect(await idsNear()).toEqual(['beyond', 'open']);

  const elsewhere = Array.from({ length: 9999 }, (_, id) => at(`F${id}`, 35));
  await saveSightings(db, elsewhere, 'fuel');
  expect(await idsNear()).toEqual(['open']);
});
