import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { disassemble, assemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { buildGraph, writeGraph } from '#roads';
import {
  saveFuelPositions,
  saveFuelPrices,
  saveFuelStations,
} from '#api/features/fuel/index.js';
import { savePlaces } from '#api/features/places/index.js';
import { saveRecalls } from '#api/features/recalls/index.js';
import { saveModelSubsidies } from '#api/features/subsidies/index.js';
import { runImport } from '#api/importing/runImport.js';
import { startTestService } from './support/testService.js';

const PLACES = [
  ['부산광역시', 'metropolis', 35.17, 129.04, ''],
  ['부산', 'city', 35.18, 129.07],
  ['중구', 'borough', 35.1, 129.03, '부산광역시'],
  ['중구', 'borough', 35.86, 128.6, '대구광역시'],
  ['부산면', 'town', 34.72, 126.9, '전라남도 장흥군'],
  ['보성군', 'county', 34.77, 127.08, '전라남도'],
  ['충청북도', 'province', 36.8, 127.7, ''],
  ['고성군', 'county', 38.38, 128.47, '강원도'],
  ['고성군', 'county', 38.38, 128.47001, '강원특별자치도'],
  ['고성군', 'county', 34.97, 128.32, '경상남도'],
  ['순천시', 'city', 34.95, 127.48, '전라남도'],
  ['조곡동', 'neighbourhood', 34.95, 127.5, '전라남도 순천시'],
  ['순천', 'station', 34.946, 127.503],
  ['순천역앞 정류장', 'bus_station', 34.945, 127.5],
  ['인천국제공항', 'airport', 37.46, 126.44],
  ['달걀마을 (Egg Village)', 'attraction', 36.5, 127.5],
  ['달걀마을 (Egg Village)', 'attraction', 36.501, 127.5],
].map(([name, kind, lat, lng, region]) => ({ name, kind, lat, lng, region }));

const ROADS = {
  nodes: [
    { id: 1, lat: 34.95, lon: 127.5 },
    { id: 2, lat: 34.96, lon: 127.5 },
  ],
  ways: [
    { id: 1, refs: [1, 2], tags: { highway: 'primary', name: '갈대밭로' } },
  ],
};

let api;
let driver;
const asOf = new Date();
const search = async q => (await driver.get('/places', { q })).body.places;
const best = async q => {
  const [{ name, region }] = await search(q);
  return `${region} ${name}`.trim();
};

const addStation = (id, name, address, district = '전남 순천시') =>
  api.service.changes.commit(async trx => {
    await saveFuelStations(
      trx,
      [{ id, name, address, district, brand: 'other', brandName: '자가' }],
      { asOf },
    );
    await saveFuelPrices(trx, [{ stationId: id, prices: { diesel: 1500 } }], {
      asOf,
    });
    await saveFuelPositions(trx, [{ stationId: id, lat: 34.955, lng: 127.5 }], {
      asOf,
    });
  });

beforeAll(async () => {
  api = await startTestService({
    prepare: ({ graphFile }) => writeGraph(graphFile, buildGraph(ROADS)),
  });
  driver = await api.guest();
  await addStation(
    'F1',
    '㈜한빛 셀프주유소',
    '전남 순천시 은하수로 135 (조곡동)',
  );
  await addStation('F2', '두루미주유소', '전남 순천시 은하수로 1035');
});
afterAll(() => api.close());

test("until areas are imported, the stations' districts stand in for them", async () => {
  await addStation('F3', '부산교주유소', '부산 중구 물결로 1', '부산 중구');
  expect((await search('부산'))[0]).toMatchObject({
    name: '부산',
    kind: 'metropolis',
  });
  expect((await search('순천'))[0]).toEqual({
    name: '순천시',
    kind: 'city',
    region: '전남',
    lat: 34.955,
    lng: 127.5,
  });
});

describe('GET /places', () => {
  beforeAll(() => api.service.changes.commit(trx => savePlaces(trx, PLACES)));

  test.each([
    ['부산', '부산광역시'],
    ['부산시', '부산광역시'],
    [' 부 산 ', '부산광역시'],
    ['부산'.normalize('NFD'), '부산광역시'],
    ['ㅂㅅ', '부산광역시'],
    ['ㅄ', '부산광역시'],
    ['붓', '부산광역시'],
    ['부사', '부산광역시'],
    ['Busan', '부산광역시'],
    ['충북', '충청북도'],
    ['순천', '전라남도 순천시'],
    ['순천역', '전라남도 순천시 순천역'],
    ['대구 중구', '대구광역시 중구'],
    ['부산중구', '부산광역시 중구'],
    ['중구 대구', '대구광역시 중구'],
    ['경남 고성', '경상남도 고성군'],
    ['갈대밭로', '전라남도 순천시 갈대밭로'],
  ])('%j finds %s', async (typed, expected) => {
    expect(await best(typed)).toBe(expected);
  });

  test.each([
    ['인천공항', '인천국제공항'],
    ['닭', '달걀마을 (Egg Village)'],
    ['egg village', '달걀마을 (Egg Village)'],
    ['한빛셀프', '㈜한빛 셀프주유소'],
    ['순천 두루미', '두루미주유소'],
    ['은하수로 135', '㈜한빛 셀프주유소'],
    ['전라남도 순천시 은하수로1035', '두루미주유소'],
  ])('%j finds %s', async (typed, name) => {
    expect((await search(typed))[0]?.name).toBe(name);
  });

  test('a city is placed at its town centre, not the middle of its area', async () => {
    expect((await search('부산'))[0]).toEqual({
      name: '부산광역시',
      kind: 'metropolis',
      lat: 35.18,
      lng: 129.07,
      region: '',
    });
  });

  test('namesakes show their region, and repeats show once', async () => {
    const regions = (await search('고성군')).map(({ region }) => region);
    expect(regions.sort()).toEqual(['강원특별자치도', '경상남도']);
    expect(await search('달걀마을')).toHaveLength(1);
  });

  test('a place far from every listed town is given no region', async () => {
    expect((await search('인천공항'))[0].region).toBe('');
  });

  test('a place stays in the list at every keystroke of its name, and by its initials', async () => {
    const names = [
      '부산광역시',
      '인천국제공항',
      '순천역',
      '달걀마을',
      '갈대밭로',
      '두루미주유소',
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...names),
        fc.nat(),
        fc.boolean(),
        async (name, count, byInitials) => {
          const keys = [
            ...(byInitials ? getChoseong(name) : disassemble(name)),
          ];
          const pressed = keys.slice(0, 2 + (count % (keys.length - 1)));
          const found = await search(
            byInitials ? pressed.join('') : assemble(pressed),
          );
          expect(found.some(place => place.name.startsWith(name))).toBe(true);
        },
      ),
      { seed: 3, numRuns: 80 },
    );
  });

  test('text that names nothing finds nothing, whatever its characters', async () => {
    for (const typed of ['없는곳', '.*', "'; --", '😀'])
      expect(await search(typed)).toEqual([]);
  });

  test('a missing or overlong query is refused by name', async () => {
    for (const query of [{}, { q: '가'.repeat(101) }]) {
      expect(await driver.get('/places', query)).toMatchObject({
        status: 400,
        body: { error: { field: 'q' } },
      });
    }
  });
});

test('an imported list of areas or of places can be searched at once', async () => {
  const files = Object.entries({
    'areas.tsv':
      'code\tname\tlat\tlon\n4799031000\t경상북도 새별군 두레면\t36.2\t128.4\n',
    'mine.csv':
      'Code;Name;Kind;Lat;Lng\n1;두레 나루;;36,21;128,4\n2;두레;STATION;36,2;128,41\n',
  }).map(([name, text]) => {
    const path = join(api.service.settings.dataDir, name);
    writeFileSync(path, text);
    return { name, path };
  });
  await runImport(api.service, 'places', files);
  expect((await search('두레')).slice(0, 3)).toMatchObject([
    { name: '두레역', kind: 'station', region: '경상북도 새별군' },
    { name: '두레면', kind: 'town', region: '경상북도 새별군' },
    { name: '두레 나루', kind: 'landmark', lat: 36.21 },
  ]);
});

test('GET /models offers the models of both lists, in any spelling', async () => {
  const subsidy = {
    regionCode: '1100',
    regionName: '서울특별시',
    maker: '현대',
    year: 2026,
    nationalWon: 1,
    localWon: 1,
  };
  const periods = ['아이오닉5 (XA)', '아이오닉5(XA)', '아이오닉6'].map(
    modelName => ({ modelName, productionFrom: null, productionTo: null }),
  );
  await api.service.changes.commit(async trx => {
    await saveModelSubsidies(
      trx,
      [{ ...subsidy, modelName: '아이오닉5 롱레인지' }],
      { asOf },
    );
    await saveRecalls(
      trx,
      [{ maker: '현대', defect: '결함', publishedAt: '2020-01-01', periods }],
      { asOf },
    );
  });
  const names = async q =>
    (await driver.get('/models', { q })).body.models.map(
      ({ modelName }) => modelName,
    );
  expect(await names('ioniq 5')).toEqual([
    '아이오닉5 롱레인지',
    expect.stringMatching(/^아이오닉5 ?\(XA\)$/),
  ]);
  expect(await names('현대 아이')).toHaveLength(3);
  expect(await names('쏘나타')).toEqual([]);
});
