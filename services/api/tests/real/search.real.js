import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { straightKm } from '#rules';
import { isWithinReach } from '#api/features/places/placeKinds.js';
import { readPlaces } from '#api/features/places/repository.js';
import { runImport } from '#api/importing/runImport.js';
import { seededRandom } from '../../../../tests/support/random.js';
import { misspelt, withExtraWords } from '../../../../tests/support/slips.js';
import { startTestService } from '../support/testService.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;
let api;
let driver;

const importFolder = (kind, folder) =>
  runImport(
    api.service,
    kind,
    readdirSync(join(REAL_DATA_DIR, folder)).map(name => ({
      name,
      path: join(REAL_DATA_DIR, folder, name),
    })),
  );

beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) => copyFileSync(REAL_GRAPH_FILE, graphFile),
  });
  driver = await api.guest();
  const { files } = await importFolder('places', 'places');
  expect(files.map(({ rows }) => rows)).toEqual([5139, 50496]);
  await importFolder('rest-areas', 'rest-areas');
  await importFolder('recalls', 'recalls');
});
afterAll(() => api.close());

test.each([
  ['서울', 37.5663, 126.9779],
  ['ㅂㅅ', 35.1798, 129.075],
  ['대전시', 36.3504, 127.3848],
  ['강릉', 37.7521, 128.8759],
  ['daegu', 35.8714, 128.6014],
  ['광주', 35.1601, 126.8515],
  ['목ㅍ', 34.8118, 126.3922],
  ['순천역', 34.9458, 127.5031],
  ['인천공항', 37.46, 126.44],
  ['경남 고성', 34.973, 128.322],
  ['테헤란로', 37.504, 127.049],
  ['서울 중구 세종대로 110', 37.5663, 126.9779],
  ['하이원리조트', 37.2, 128.83],
  ['헤운대', 35.17, 129.16],
  ['속쵸', 38.207, 128.592],
  ['에버렌드', 37.294, 127.202],
  ['rkdskadur', 37.498, 127.028],
  ['Incheon Airport', 37.46, 126.44],
  ['안성휴게소 부산방향', 37.013, 127.145],
  ['덕평휴게소', 37.241, 127.39],
  ['역삼동', 37.5, 127.037],
])('%s is found where it is', async (q, lat, lng) => {
  const [place] = (await driver.get('/places', { q })).body.places;
  expect(straightKm(place, { lat, lng })).toBeLessThan(3);
});

test.each([
  ['misspellings', misspelt],
  ['names with extra words', withExtraWords],
])(
  'of 300 %s, 90%% find the place in the first three',
  async (label, spoil) => {
    const random = seededRandom(15);
    const places = await readPlaces(api.service.db);
    const counts = new Map();
    for (const { name } of places)
      counts.set(name, (counts.get(name) ?? 0) + 1);
    // No query could single out one of forty 용산리.
    const distinct = places.filter(
      ({ name }) => counts.get(name) <= 2 && /^[가-힣 ]{2,}$/.test(name),
    );
    let found = 0;
    for (let trial = 0; trial < 300; trial++) {
      const wanted = random.oneOf(distinct);
      const { body } = await driver.get('/places', {
        q: spoil(wanted.name, random),
      });
      const isWanted = place =>
        place.name.startsWith(wanted.name) && isWithinReach(wanted, place);
      if (body.places.slice(0, 3).some(isWanted)) found += 1;
    }
    process.stdout.write(
      `Of 300 ${label}, ${found} find the place in the first three.\n`,
    );
    expect(found).toBeGreaterThanOrEqual(270);
  },
);

test('the five spellings of the Ioniq 5 are one model, and the Ioniq 6 another', async () => {
  const names = async modelName =>
    (await driver.get('/recalls', { modelName })).body.matchedNames;
  const [five, six] = [
    await names('ioniq 5'),
    await names('더 뉴 아이오닉6 AWD 롱레인지'),
  ];
  expect(five).toHaveLength(5);
  expect(five.filter(name => !name.startsWith('아이오닉5'))).toEqual([]);
  expect(six.length).toBeGreaterThan(0);
  expect(six.filter(name => !name.startsWith('아이오닉6'))).toEqual([]);
});
