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
import { addAsTyped, loosened } from '#api/features/places/nameSearch.js';
import { buildPlaceIndex } from '#api/features/places/placeIndex.js';
import { Ranking } from '#api/features/places/Ranking.js';
import { saveRecalls } from '#api/features/recalls/index.js';
import { saveModelSubsidies } from '#api/features/subsidies/index.js';
import { runImport } from '#api/importing/runImport.js';
import { recordChange } from '#api/platform/changes/recordChange.js';
import { metresFrom, PLACES, ROADS } from './support/searchWorld.js';
import { startTestService } from './support/testService.js';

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
    match: 'whole',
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
    ['순쳔', '순천시'],
    ['인천공황', '인천국제공항'],
    ['인천국재공항', '인천국제공항'],
    ['인천뷁제공항', '인천국제공항'],
    ['tnscjsdur', '순천역'],
    ['Tnscjsdur', '순천역'],
    ['Incheon Airport', '인천국제공항'],
    ['순천역 2번 출구', '순천역'],
    ['전남 순천 두루미주유소 세차장', '두루미주유소'],
    ['달걀마을리조트', '달걀마을 (Egg Village)'],
    ['나루나들목', '나루요금소'],
    ['나루 톨게이트', '나루요금소'],
  ])('%j finds %s', async (typed, name) => {
    expect((await search(typed))[0]?.name).toBe(name);
  });

  test.each([
    ['부산', '부산광역시', 'whole'],
    ['충북', '충청북도', 'whole'],
    ['인천공항', '인천국제공항', 'whole'],
    ['Suncheon Station', '순천역', 'whole'],
    ['새봄대병원', '새봄대학교병원', 'whole'],
    ['조곡동 새봄대병원', '새봄대학교병원', 'whole'],
    ['(주)한빛셀프주유소', '㈜한빛 셀프주유소', 'whole'],
    ['부사', '부산광역시', 'partial'],
    ['샛골', '샛골면', 'partial'],
    ['조곡새봄대', '새봄대학교병원', 'partial'],
    ['샛골리조트', '샛골면', 'partial'],
    ['달빛원리조트', '달빛원 스키장', 'partial'],
    ['순천역 2번 출구', '순천역', 'partial'],
    ['순쳔역', '순천역', 'corrected'],
    ['인천공황', '인천국제공항', 'corrected'],
  ])('from 순천, %j finds %s, as a %s match', async (q, name, match) => {
    const { body } = await driver.get('/places', { q, lat: 34.95, lng: 127.5 });
    expect(body.places[0]).toMatchObject({ name, match });
  });

  test('a whole match outranks a guess that is nearer and more important', async () => {
    const from = async q =>
      (await driver.get('/places', { q, lat: 34.95, lng: 127.5 })).body.places;
    expect(await from('순천새봄의원')).toMatchObject([
      { name: '순천새봄의원', match: 'whole' },
      { name: '새봄의원', match: 'partial' },
    ]);
  });

  test.each(['34.95, 127.5', '34.95 127.5', '(127.5,34.95)'])(
    'the coordinates %j are a place',
    async typed => {
      expect(await search(typed)).toMatchObject([
        {
          kind: 'point',
          lat: 34.95,
          lng: 127.5,
          region: '전라남도 순천시',
          match: 'whole',
        },
      ]);
    },
  );

  test('a city is placed at its town centre, not the middle of its area', async () => {
    expect((await search('부산'))[0]).toEqual({
      name: '부산광역시',
      kind: 'metropolis',
      lat: 35.18,
      lng: 129.07,
      region: '',
      match: 'whole',
    });
  });

  test('namesakes show their region, and repeats show once', async () => {
    const regions = (await search('고성군')).map(({ region }) => region);
    expect(regions.sort()).toEqual(['강원특별자치도', '경상남도']);
    expect(await search('달걀마을')).toHaveLength(1);
  });

  test('with a position, the nearer of alike namesakes is first, and each has its distance', async () => {
    const from = async (q, lat, lng) =>
      (await driver.get('/places', { q, lat, lng })).body.places;
    expect(await from('고성', 38, 128.47)).toMatchObject([
      { region: '강원특별자치도', distanceKm: 42.3 },
      { region: '경상남도', distanceKm: 337.2 },
    ]);
    expect((await from('고성', 35, 128))[0].region).toBe('경상남도');
    expect((await from('부산', 34.72, 126.9))[0].name).toBe('부산광역시');
    expect(await driver.get('/places', { q: '고성', lat: 35 })).toMatchObject({
      status: 400,
      body: { error: { field: 'lng' } },
    });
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

const importText = (kind, text, { name = `${kind}.csv`, replace } = {}) => {
  const path = join(api.service.settings.dataDir, name);
  writeFileSync(path, text);
  return runImport(api.service, kind, [{ name, path }], {
    asOf: 'now',
    replace,
  });
};

describe('addresses', () => {
  test.each([
    ['전남 순천시 노을로 100', 2000, 0],
    ['(57900) 대한민국 전라남도 순천시 노을로100-1, 3층 (조곡동)', 2000, 0],
    ['순천 노울로 100', 2000, 0],
    ['순천시노을로100', 2000, 0],
    ['순천 노을로 200번길 30', 1000, 300],
    ['순천 노을로250번길 3', 500, 0],
    ['순천 노을로 100-', 2000, 0],
    ['조곡구 노을로 100', 2000, 0],
    ['100 노을로, 순천시', 2000, 0],
    ['100 Noeul-ro, Suncheon-si, Jeollanam-do, Republic of Korea', 2000, 0],
    ['30, Noeul-ro 200beon-gil, Suncheon', 1000, 300],
  ])(
    '%j is found from where a branch leaves the road',
    async (typed, east, north) => {
      const [place] = await search(typed);
      expect(place).toMatchObject({
        kind: 'address',
        region: '전라남도 순천시',
      });
      expect(metresFrom(place, east, north)).toBeLessThan(120);
    },
  );

  test('odd numbers are on the left, and even ones on the right', async () => {
    const [[odd], [even]] = [
      await search('순천 노을로 151'),
      await search('순천 노을로 150'),
    ];
    expect(odd.lat).toBeLessThan(34.94);
    expect(even.lat).toBeGreaterThan(34.94);
  });

  test('namesake roads are told apart by district, or else each is offered', async () => {
    const regions = async typed =>
      (await search(typed))
        .filter(({ kind }) => kind === 'address')
        .map(({ lat }) => Math.floor(lat));
    expect(await regions('대구 중구 노을로 50')).toEqual([35]);
    expect(await regions('노을로 50')).toEqual([34, 35]);
  });

  test.each([
    ['전라남도 순천시 은하수로1035', '은하수로 1035', 'exact'],
    ['순천 노을로 180', '노을로 180', 'estimated'],
    ['순천 노을로 9000', '노을로 9000', 'road'],
    ['전남 순천시 조곡동 산 12-3', '조곡동', 'area'],
    ['전남 순천시 없는로 5 (조곡동)', '조곡동', 'area'],
  ])('%j says how exact it is', async (typed, name, accuracy) => {
    expect((await search(typed))[0]).toMatchObject({ name, accuracy });
  });

  test.each([
    ['노을로 50', '노을로 50', 'whole'],
    ...[...'.·ㆍ・‧'].map(dot => [
      `5${dot}7만세로 17`,
      '5.7만세로 17',
      'whole',
    ]),
    ['순천 노울로 100', '노을로 100', 'corrected'],
    ['없는시 노을로 100', '노을로 100', 'partial'],
    ['전남 순천시 없는로 5 (조곡동)', '조곡동', 'partial'],
    ['노을로 2147483648', '노을로', 'partial'],
  ])('%j gives %s, as a %s match', async (typed, name, match) => {
    expect((await search(typed))[0]).toMatchObject({ name, match });
  });

  test('a station is found by its address too', async () => {
    expect((await search('은하수로 135')).map(({ name }) => name)).toEqual([
      '은하수로 135',
      '㈜한빛 셀프주유소',
    ]);
  });
});

describe('stations with no given position', () => {
  const station = async id => (await driver.get(`/stations/${id}`)).body;
  const unplaced = async query =>
    (
      await driver.get('/stations/fuel/unplaced', {
        lat: 34.95,
        lng: 127.5,
        fuelType: 'lpg',
        ...query,
      })
    ).body.districts;
  let report;

  beforeAll(async () => {
    await importText(
      'rest-areas',
      `name,direction,lat,lng
      솔바람(서울),상행,35.1,127.3
      솔바람(목포),하행,35.1,127.297
      남솔바람(서울),상행,35.0,127.3`,
    );
    report = await importText(
      'fuel',
      `고유번호,지역,상호,주소,상표,셀프여부,LPG
      L1,전남 순천시,노을충전소,전남 순천시 노을로 181,E1,일반,990
      L2,전남 순천시,먼충전소,전남 순천시 노을로 9000,E1,일반,980
      L3,전남 순천시,외딴충전소,전남 순천시 없는로 5,E1,셀프,970
      L4,부산 중구,바다충전소,부산 중구 없는로 5,E1,일반,900
      L5,전남 순천시,새한빛충전소,전라남도 순천시 은하수로135,E1,일반,999
      R1,전남 곡성군,㈜길손 솔바람(목포방향)충전소,전남 곡성군 가상고속도로 7,알뜰(ex),일반,950
      R2,전남 곡성군,솔바람(상)주유소/충전소,전남 곡성군 가상고속도로 8,알뜰(ex),일반,950
      R3,전남 곡성군,솔바람충전소,전남 순천시 노을로 182,알뜰(ex),일반,950`,
    );
  });

  test('one on good evidence is placed, and marked', async () => {
    const placed = await station('L1');
    expect(placed.approximate).toBe(true);
    expect(metresFrom(placed, 1190, 0)).toBeLessThan(80);
    expect(await station('L2')).toMatchObject({
      lat: null,
      approximate: false,
    });
    expect((await search('노을충전소'))[0].accuracy).toBe('estimated');
    expect(report.notes.join()).toContain('lpg 4 of 8 (3 estimated)');
  });

  test('a rest area is placed on its own side, or not at all', async () => {
    expect(await station('R1')).toMatchObject({
      lng: 127.297,
      approximate: true,
    });
    expect(await station('R2')).toMatchObject({ lat: 35.1, lng: 127.3 });
    expect((await station('R3')).lat).toBeNull();
  });

  test.each([
    '솔바람휴게소 목포방향',
    '솔바람(목포)휴게소',
    '솔바람휴게소 하행',
    '솔바람휴게소 하행선',
    '솔바람휴게소(하)',
  ])('%j finds that side', async typed => {
    expect((await search(typed))[0]).toMatchObject({
      name: '솔바람휴게소 (목포방향)',
      match: 'whole',
      lng: 127.297,
    });
  });

  test('the other side of a rest area is only ever a guess', async () => {
    expect(await search('남솔바람휴게소 하행')).not.toContainEqual(
      expect.objectContaining({ match: 'whole' }),
    );
  });

  test('a new id at a known address keeps its position', async () => {
    expect(await station('L5')).toMatchObject({
      lat: 34.955,
      lng: 127.5,
      approximate: false,
    });
  });

  test('the rest are listed for the districts nearby, cheapest first', async () => {
    expect(await unplaced()).toMatchObject([
      {
        district: '전남 순천시',
        stations: [{ id: 'L3', prices: { lpg: 970 } }, { id: 'L2' }],
      },
    ]);
    expect(await unplaced({ self: true })).toMatchObject([
      { stations: [{ id: 'L3' }] },
    ]);
    expect(await unplaced({ fuelType: 'diesel' })).toEqual([]);
    expect(await unplaced({ lat: 37.5, lng: 129 })).toEqual([]);
  });

  test('an imported address wins, for search and for stations', async () => {
    const { counts, skipped } = await importText(
      'addresses',
      `도로명주소;지번주소;위도;경도
      전라남도 순천시 노을로 181;전라남도 순천시 조곡동 7-1;34.9411;127.4931
      전라남도 순천시 노을로 5;;37.5;127.0
      노을로 7;;34.94;127.5
      전남 순천시 노을로 2147483648;;34.94;127.5
      전남 순천시 노을로 9;;34.94;127.5
      전남 순천시 노을로 9;;34.99;127.5`,
    );
    expect(counts).toEqual({ addresses: 2 });
    expect(skipped.map(({ count }) => count)).toEqual([1, 2, 1]);
    const position = { lat: 34.9411, lng: 127.4931 };
    for (const typed of ['순천 노을로 181', '조곡동 7-1'])
      expect((await search(typed))[0]).toMatchObject({
        ...position,
        accuracy: 'exact',
      });
    expect(await station('L1')).toMatchObject({
      ...position,
      approximate: false,
    });
  });

  test('an imported address is found while an import holds the database', async () => {
    await api.service.changes.commit(async () => {
      expect((await search('조곡동 7-1'))[0].accuracy).toBe('exact');
    });
  });

  test('`replace` removes the addresses and rest areas that a file lacks', async () => {
    const replace = true;
    await importText(
      'addresses',
      '주소,위도,경도\n전남 순천시 조곡동 9,34.95,127.5',
      { replace },
    );
    await importText(
      'rest-areas',
      'name,direction,lat,lng\n솔바람(목포),하행,35.1,127.297',
      { replace },
    );
    expect((await search('조곡동 9'))[0].accuracy).toBe('exact');
    expect((await search('순천 조곡동 7-1'))[0].accuracy).toBe('area');
    expect(
      (await search('솔바람휴게소')).filter(({ kind }) => kind === 'restArea'),
    ).toHaveLength(1);
  });

  test('a given position replaces an estimate', async () => {
    const position = { lat: 35.11, lng: 127.29 };
    await api.service.changes.commit(trx =>
      saveFuelPositions(trx, [{ stationId: 'R1', ...position }], { asOf }),
    );
    expect(await station('R1')).toMatchObject({
      ...position,
      approximate: false,
    });
  });
});

test('a toll gate of the toll data is found by any of its words', async () => {
  await api.service.changes.commit(async trx => {
    await trx
      .insertInto('tollGates')
      .values({ name: '서새별(개)', lat: 36, lng: 128 })
      .execute();
    await recordChange(trx, { type: 'reload', what: 'tolls' });
  });
  for (const typed of ['서새별IC', '서새별 톨게이트'])
    expect((await search(typed))[0]).toMatchObject({
      name: '서새별요금소',
      lat: 36,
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

describe('published lists', () => {
  const METRO = `역번호,역사명,노선명,역위도,역경도,역사도로명주소
    1,별 빛,1호선,35.2,129.05,부산광역시 부산진구 가상로 지하 1
    2,물결역(2호선),2호선,35.21,129.05,부산광역시 부산진구 가상로 2
    3,역전(가상대)역,2호선,35.22,129.05,부산광역시 연제구 가상로 3`;
  const isListed = async name => (await search(name))[0]?.match === 'whole';

  test('their headings say what they list, and a row far from its address is skipped', async () => {
    const reports = [
      await importText(
        'places',
        `${METRO}\n4,오타,2호선,35.23,129.05,부산광역시 연제구 가상로 4`,
        { name: 'metro.csv' },
      ),
      await importText(
        'places',
        `관광지명,소재지도로명주소,소재지지번주소,위도,경도
        노을정원,,전라남도 순천시 조곡동 1,34.95,127.5
        길잃은정원,,전라남도 순천시 조곡동 2,37.5,127`,
      ),
    ];
    expect(reports).toMatchObject([
      { counts: { places: 4 }, skipped: [] },
      { counts: { places: 1 }, skipped: [{ count: 1 }] },
    ]);
    for (const name of ['별빛역', '물결역', '역전역'])
      expect((await search(name))[0]).toMatchObject({
        name,
        kind: 'station',
        match: 'whole',
      });
    expect(await best('부산 역전역')).toBe('부산광역시 연제구 역전역');
    expect(await isListed('길잃은정원')).toBe(false);
  });

  test('`replace` replaces the list of that name, or the one that it repeats, and no other', async () => {
    await importText('places', METRO, { name: 'metro-2.csv', replace: true });
    expect(await isListed('오타역')).toBe(false);
    expect(await isListed('별빛역')).toBe(true);

    const { counts } = await importText(
      'places',
      '역명,위도,경도\n새물결,35.2,129',
      { name: 'metro-2.csv', replace: true },
    );
    expect(counts).toEqual({ replaced: 3, places: 1 });
    expect(await isListed('별빛역')).toBe(false);
    for (const kept of ['새물결역', '노을정원', '순천역'])
      expect(await isListed(kept)).toBe(true);
  });
});

test('however common its words, a search compares a bounded number of places', async () => {
  const index = await buildPlaceIndex(
    Array.from({ length: 20_000 }, (_, at) => ({
      place: { name: `서울${at}`, lat: 37.5, lng: 127 },
      importance: 30,
      spelling: `서울${at}`,
      within: '서울특별시 중구',
    })),
  );
  let compared = 0;
  for (const entry of index.entries) {
    const { address } = entry;
    Object.defineProperty(entry, 'address', {
      get: () => (compared++, address),
    });
  }
  const text = '서울 '.repeat(33);
  loosened(addAsTyped(new Ranking([index], 10), text), text);
  expect(compared).toBeGreaterThan(0);
  expect(compared).toBeLessThan(20_000);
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
