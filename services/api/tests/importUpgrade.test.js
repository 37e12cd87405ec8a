import { listFeeds } from '#api/importing/feeds/feedSettings.js';
import { releasedDatabase } from './support/releasedDatabase.js';
import { startTestService } from './support/testService.js';

const [DAY_1, DAY_2, DAY_3] = [1, 2, 3].map(
  day => `2025-03-0${day}T00:00:00.000Z`,
);

const charger = (id, describedAt, statusAt) =>
  `('C1', '${id}', 'fast', 100, 'dcCombo', false, false, '${describedAt}', 'available', '${statusAt}', false, null)`;

const ROWS = `
  INSERT INTO charge_stations VALUES ('C1', '한빛', '', 'ME', '환경부', 'public', false, 'free', '', 37.5, 127, '${DAY_2}');
  INSERT INTO chargers VALUES ${charger('01', DAY_1, DAY_1)}, ${charger('02', DAY_2, DAY_2)}, ${charger('03', DAY_2, DAY_3)};
  INSERT INTO charge_usage (station_id, sessions, session_minutes) VALUES ('C1', 10, 350);
  INSERT INTO fuel_prices VALUES ('A1', 'gasoline', 1690, '${DAY_3}'), ('A1', 'lpg', 990, '${DAY_1}');
  INSERT INTO fuel_price_months VALUES ('A1', 'gasoline', '2025-03-01', '{1710,1700,1690}', '{0,0,0}');
  INSERT INTO fuel_positions VALUES
    ('A1', 37.5, 127, null, null, '${DAY_1}'), ('A2', 37.5, 127, null, null, '${DAY_1}'), ('A3', 37.5, 127, null, null, '${DAY_2}');
  INSERT INTO feeds (kind, sources, next_run_at, data_as_of, last_error, last_report) VALUES
    ('fuel', '["/prices.csv"]', now(), '${DAY_3}', 'No file.', '{"files": [], "counts": {"rows": 1}, "skipped": [], "notes": ["A note."]}'),
    ('fees', '[]', null, null, 'Empty.', null);`;

let api;
beforeAll(async () => {
  api = await startTestService({ prepare: releasedDatabase(ROWS) });
});
afterAll(() => api.close());

test("chargers stored by 1.0.0 keep their statuses' times and their dwell time", async () => {
  const { body } = await (await api.guest()).get('/stations/C1');
  expect(body.chargers.map(({ statusAt }) => statusAt)).toEqual([
    DAY_1,
    DAY_2,
    DAY_3,
  ]);
  expect(body.avgDwellMin).toBe(35);
});

test("its feeds keep their reports, and an upload's error is told from a feed's", async () => {
  const feeds = await listFeeds(api.service, 'ko');
  expect(
    feeds.filter(({ kind }) => ['fuel', 'fees'].includes(kind)),
  ).toMatchObject([
    {
      lastError: 'No file.',
      dataAsOf: new Date(DAY_1),
      oldestPart: 'LPG',
      lastReport: { labels: { rows: 'rows' }, notes: ['A note.'] },
    },
    { lastError: null, uploadError: 'Empty.' },
  ]);
});

test('its console edits are recognised', async () => {
  const rowsOf = (table, column) =>
    api.service.db.selectFrom(table).selectAll().orderBy(column).execute();
  expect(
    (await rowsOf('fuelPositions', 'stationId')).map(({ edited }) => edited),
  ).toEqual([false, false, true]);
});
