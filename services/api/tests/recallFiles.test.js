// Starts from a database as version 1.0.0 left it, with one recall stored under two spellings of its maker.
import { randomUUID } from 'node:crypto';
import { DAY_MS, koreanDate } from '#rules';
import {
  removeRecall,
  saveRecall,
} from '#api/features/recalls/consoleTable.js';
import { runImport } from '#api/importing/runImport.js';
import { setUpApi } from './support/describedApi.js';
import { holdToDescription } from './support/described.js';
import { httpClient } from './support/httpClient.js';
import { csv, setUpFiles } from './support/importing.js';
import { releasedDatabase } from './support/releasedDatabase.js';

const [KEPT, TWIN, SISTER] = [
  'R4c463fe0922f8915',
  'Re14383ecc5c999d2',
  'R0d7f585e18ec264e',
];
const SESSION = { userId: randomUUID(), sessionId: randomUUID() };

const RELEASED_ROWS = `
  INSERT INTO recalls VALUES
    ('${KEPT}', '가상자동차', '볼트', '볼트가 풀릴 가능성', '2020-03-02', '2026-01-01'),
    ('${TWIN}', '가상자동차(주)', '볼트', '-. 볼트가  풀릴 가능성', '2020-03-02', '2026-02-01'),
    ('${SISTER}', '이웃자동차', '볼트', '볼트가 풀릴 가능성', '2020-03-02', '2026-01-01');
  INSERT INTO recall_periods VALUES
    ('${KEPT}', '가람', '2019-01-01', '2019-06-30'),
    ('${TWIN}', '가람', '2019-01-01', '2019-06-30'),
    ('${SISTER}', '나래', '2019-01-01', '2019-06-30');
  INSERT INTO users (id) VALUES ('${SESSION.userId}');
  INSERT INTO model_subscriptions VALUES ('${SESSION.userId}', '${SESSION.sessionId}', 0, NULL, '가람');
  INSERT INTO subsidy_subscriptions VALUES ('${SESSION.userId}', '${SESSION.sessionId}', '1100');
  INSERT INTO alerts (user_id, type, target_id, data) VALUES
    ('${SESSION.userId}', 'recall', '${TWIN}', '{"modelName": "가람", "modelCode": null, "title": "볼트"}');`;

const api = setUpApi({ prepare: releasedDatabase(RELEASED_ROWS) });
const files = setUpFiles();
let driver;
beforeAll(() => {
  const { token } = api.service.sessions.issue(SESSION);
  driver = httpClient(api.url, token, holdToDescription);
});

const row = (차명, more) => ({
  제작자: '가상자동차',
  차명,
  '생산기간(부터)': '2019-01-01',
  '생산기간(까지)': '2019-06-30',
  리콜개시일: '2020-03-02',
  리콜사유: '볼트가 풀릴 가능성',
  ...more,
});
const upload = rows =>
  runImport(api.service, 'recalls', [files.write(csv(rows))]);
const recallsOf = async modelName =>
  (await driver.get('/recalls', { modelName })).body.recalls;
const alerts = async () =>
  (await driver.get('/alerts', { after: 0 })).body.alerts;

test('recall ids, alerts and subscriptions stored by 1.0.0 survive, and its doubles become one', async () => {
  await upload([row('가람'), row('나래', { 제작자: '이웃자동차' })]);
  expect(await recallsOf('가람')).toMatchObject([
    { id: KEPT, formerIds: [TWIN], periods: [{ modelName: '가람' }] },
  ]);
  expect(await recallsOf('나래')).toMatchObject([
    { id: SISTER, formerIds: [] },
  ]);

  await upload([
    row('가람 EV', { 리콜개시일: koreanDate(Date.now() - DAY_MS) }),
  ]);
  expect(await alerts()).toMatchObject([
    { targetId: KEPT, stillTrue: true },
    { data: { modelName: '가람', year: null }, stillTrue: true },
  ]);
  expect(
    await api.service.db
      .selectFrom('subsidySubscriptions')
      .selectAll()
      .execute(),
  ).toEqual([{ ...SESSION, regionCode: '1100' }]);
});

test("a file again, in any spelling, undoes no edit and no delete, and a later file's changes still arrive", async () => {
  const brakes = (name, more) => row(name, { 리콜사유: '제동 불량', ...more });
  const file = [
    brakes('다솜'),
    brakes('라온'),
    brakes('마루'),
    row('바다', { 리콜사유: '실수' }),
  ];
  await upload(file);
  const [[edited], [deleted]] = [
    await recallsOf('다솜'),
    await recallsOf('바다'),
  ];
  const periodOf = modelName => ({ ...edited.periods[0], modelName });
  await api.service.changes.commit(async trx => {
    await saveRecall(trx, edited.id, {
      ...edited,
      title: '고친 제목',
      defect: '고친 내용',
      periods: ['다솜', '마루', '사랑'].map(periodOf),
    });
    await removeRecall(trx, deleted.id);
  });
  const names = ['다솜', '라온', '마루', '바다', '사랑', '아라'];
  const listed = async () =>
    (await Promise.all(names.map(recallsOf)))
      .flat()
      .map(({ periods }) => periods[0].modelName);

  for (const rows of [
    file,
    file.map(each => ({ ...each, 제작자: '(주)새이름' })),
  ]) {
    expect((await upload(rows)).skipped).toMatchObject([{ count: 1 }]);
    expect(await listed()).toEqual(['다솜', '마루', '사랑']);
  }
  for (const 제작자 of ['가상자동차', '(주)새이름'])
    await upload(
      ['다솜', '라온', '아라'].map(name => brakes(name, { 제작자 })),
    );
  expect(await listed()).toEqual(['다솜', '사랑', '아라']);
  expect(await recallsOf('아라')).toMatchObject([
    { id: edited.id, title: '고친 제목', defect: '고친 내용' },
  ]);
});

test('two files given together list a recall once', async () => {
  const spellings = ['한울', '(주)한울코리아'].map(제작자 =>
    files.write(csv([row('여울', { 제작자 })])),
  );
  await runImport(api.service, 'recalls', spellings);
  expect(await recallsOf('여울')).toHaveLength(1);
});

test('a row dated decades ahead is left out, and alerts nobody', async () => {
  const before = await alerts();
  const { skipped } = await upload([
    row('가람'),
    row('가람', { 리콜개시일: '2072-03-02' }),
  ]);
  expect(skipped).toMatchObject([
    { reason: '리콜개시일 is too far ahead', count: 1 },
  ]);
  expect(await alerts()).toEqual(before);
});

test('a recall whose reason a spreadsheet has spoiled is still listed', async () => {
  await upload([row('하람', { 리콜사유: '#NAME?' })]);
  expect(await recallsOf('하람')).toMatchObject([{ defect: '' }]);
});
