import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { compactText, straightKm } from '#rules';
import { isWithinReach } from '#api/features/places/placeKinds.js';
import { readPlaces } from '#api/features/places/repository.js';
import { runImport } from '#api/importing/runImport.js';
import { seededRandom } from '../../../../tests/support/random.js';
import { misspelt, withExtraWords } from '../../../../tests/support/slips.js';
import { startTestService } from '../support/testService.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;
let api;
let driver;

const SEOUL = { lat: 37.5663, lng: 126.9779 };
const fromSeoul = async q =>
  (await driver.get('/places', { q, ...SEOUL })).body.places;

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
    settings: { callsPerMinute: 1_000_000 },
    prepare: ({ graphFile }) => copyFileSync(REAL_GRAPH_FILE, graphFile),
  });
  driver = await api.guest();
  const { files } = await importFolder('places', 'places');
  expect(files.map(({ rows }) => rows)).toEqual([5139, 50490]);
  await importFolder('rest-areas', 'rest-areas');
  await importFolder('addresses', 'addresses');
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
  ['하이원리조트', 'partial', 37.2, 128.83],
  ['용평리조트', 'partial', 37.645, 128.68, 25],
  ['수서역', 'partial', 37.487, 127.102],
  ['인천공황', 'corrected', 37.46, 126.44],
  ['신촌세브란스', 'partial', 37.562, 126.94],
  ['37.5663, 126.9779', 'whole', 37.5663, 126.9779],
  ['4·19로 17', 'whole', 37.647, 127.012],
  ['종로 6', 'whole', 37.57, 126.978],
  ['영종구 공항로 272', 'whole', 37.45, 126.45, 10],
  ['110 Sejong-daero, Jung-gu, Seoul', 'whole', 37.5663, 126.9779],
  ['20 Pangyo-ro 256beon-gil, Bundang-gu, Seongnam-si', 'whole', 37.4, 127.1],
  ['춘천 백령로 156-', 'whole', 37.875, 127.745],
])('from Seoul, %s is a %s match, and is found where it is', async (...row) => {
  const [q, match, lat, lng, withinKm = 3] = row;
  const [place] = await fromSeoul(q);
  expect(place.match).toBe(match);
  expect(straightKm(place, { lat, lng })).toBeLessThan(withinKm);
});

const rowsOf = file =>
  parse(readFileSync(join(REAL_DATA_DIR, file)), { columns: true, bom: true });

test('상행 and 하행 each find their own side of every rest area that has one', async () => {
  const sides = rowsOf('rest-areas/rest-areas-2026-01.csv')
    .filter(({ direction }) => /^[상하]행$/.test(direction))
    .map(row => ({
      ...row,
      q: `${row.name.replace(/\(.*|휴게소/g, '')}휴게소 ${row.direction}`,
    }));
  const wrong = [];
  for (const { q } of sides) {
    const [{ lat, lng, match }] = await fromSeoul(q);
    const isIt = side => side.q === q && +side.lat === lat && +side.lng === lng;
    if (match !== 'whole' || !sides.some(isIt)) wrong.push(q);
  }
  expect(sides.length).toBeGreaterThan(190);
  expect(wrong).toEqual([]);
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

/** A list's places, each with the query `q`: its name, after its city where it has a namesake. */
function published(file, read) {
  const places = rowsOf(`place-lists/${file}`)
    .map(read)
    .map(([name, address, lat, lng]) => ({
      name,
      address,
      lat: +lat,
      lng: +lng,
    }))
    .filter(({ lat }) => lat > 0);
  return places.map(place => {
    const isNamesake = other =>
      other.name === place.name && straightKm(other, place) > 3;
    const [province, city] = place.address.split(' ');
    const where = /[시군]$/.test(city) ? city : province;
    return {
      ...place,
      q: places.some(isNamesake) ? `${where} ${place.name}` : place.name,
    };
  });
}

const LISTS = Object.entries({
  'metro stations': () =>
    published('전국도시철도역사정보표준데이터.csv', row => [
      row.역사명.replace(/\(.*\)|\s/g, '').replace(/역?$/, '역'),
      row.역사도로명주소,
      row.역위도,
      row.역경도,
    ]),
  'tourist sites': () =>
    published('전국관광지정보표준데이터.csv', row => [
      row.관광지명,
      row.소재지도로명주소 || row.소재지지번주소,
      row.위도,
      row.경도,
    ]),
  hospitals: () =>
    published('hospitals-2021.csv', row => [
      row.name,
      row.주소,
      row.lat,
      row.lon,
    ]),
});

/** Speed is the benchmark's to judge. This only reports it. */
async function askEach(places) {
  const [replies, times] = [[], []];
  for (const place of places) {
    const start = performance.now();
    replies.push({ place, found: await fromSeoul(place.q) });
    times.push(performance.now() - start);
  }
  const p95 = times.sort((one, other) => one - other)[
    Math.floor(0.95 * times.length)
  ];
  return { replies, speed: `p95 ${p95.toFixed(1)} ms` };
}

describe('with the published lists left out', () => {
  /** A name less any remark in brackets, branch or owner. */
  const bare = name =>
    compactText(name.replace(/\(.*\)$| \S+점$|^.*재단/g, ''));

  test.each(LISTS)(
    'no far place of another name is a whole match for %s',
    async (label, read) => {
      const { replies, speed } = await askEach(read());
      const passedOff = replies.flatMap(({ place, found }) =>
        found
          .filter(one => one.match === 'whole' && straightKm(one, place) > 30)
          .filter(one => bare(one.name) !== bare(place.name))
          .map(one => `${place.q}: ${one.name}`),
      );
      process.stdout.write(
        `${replies.length} ${label}, not imported: ${speed}\n`,
      );
      expect(passedOff).toEqual([]);
    },
  );
});

describe('with the published lists imported as they are', () => {
  beforeAll(() => importFolder('places', 'place-lists'));

  test.each(LISTS)('95%% of %s come first', async (label, read) => {
    const { replies, speed } = await askEach(read());
    const first = replies.filter(
      ({ place, found: [best] }) =>
        best?.match === 'whole' && straightKm(best, place) < 1.5,
    );
    process.stdout.write(
      `Of ${replies.length} ${label}, ${first.length} come first: ${speed}\n`,
    );
    expect(first.length / replies.length).toBeGreaterThanOrEqual(0.95);
  });
});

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
