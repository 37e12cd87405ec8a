import fc from 'fast-check';
import { sql } from 'kysely';
import {
  DAY_MS,
  effectiveStatusAt,
  koreanDate,
  MINUTE_MS,
  straightKm,
} from '#rules';
import { confirmChargers } from '#api/features/chargers/index.js';
import { effectiveStatusAtSql } from '#api/features/chargers/statusTime.js';
import { saveFees } from '#api/features/fees/index.js';
import { saveFuelPrices } from '#api/features/fuel/index.js';
import { MAX_NEARBY, shortlist } from '#api/features/stations/shortlist.js';
import { indexStations } from '#api/features/stations/stationIndex.js';
import { setUpApi } from './support/describedApi.js';
import { CENTRE, charger, kmNorth } from './support/smallWorld.js';

const api = setUpApi();
const daysAgo = days => Date.now() - days * DAY_MS;
let driver;

const rate = (cardType, wonPerKWh, more) => ({
  operator: 'XX',
  speed: null,
  minKw: null,
  maxKw: null,
  cardType,
  wonPerKWh,
  validFrom: '2024-01-01',
  ...more,
});
const OTHER_OPERATOR = { operator: 'XX', operatorName: '가상전기' };

beforeAll(async () => {
  driver = await api.guest();
  await api.addFuel([
    {
      id: 'near',
      ...kmNorth(0.5),
      isSelf: true,
      hasCarWash: true,
      prices: { gasoline: 1620, diesel: 1500, premium: 0 },
    },
    {
      id: 'lpg',
      ...kmNorth(2),
      brand: 'e1',
      hasStore: true,
      prices: { lpg: 990 },
    },
    { id: 'inside', ...kmNorth(4.999), brand: 'gs' },
    { id: 'outside', ...kmNorth(5.001) },
    { id: 'unplaced', lat: undefined, lng: undefined, hasStore: false },
  ]);
  await api.addCharge([
    {
      id: 'mixed',
      ...kmNorth(1),
      ...OTHER_OPERATOR,
      chargers: [
        charger('01'),
        charger('02', 'charging', { kw: 7, connectors: ['acSlow'] }),
        charger('03', 'available', { restricted: true }),
      ],
    },
    {
      id: 'rest',
      ...kmNorth(2),
      operator: 'NO',
      operatorName: '요금미상',
      isHighway: true,
      stationType: 'restStop',
      parkingFee: 'paid',
      chargers: [
        charger('01', 'maintenance', { connectors: ['chademo', 'nacs'] }),
      ],
    },
    {
      id: 'private',
      ...OTHER_OPERATOR,
      chargers: [charger('01', 'available', { restricted: true })],
    },
  ]);
  await api.write(saveFees, [
    rate('member', 200, { validFrom: '2020-01-01' }),
    rate('member', 250, { maxKw: 30 }),
    rate('member', 330, { minKw: 30 }),
    rate('member', 999, { validFrom: '2099-01-01' }),
    rate('roaming', 480),
  ]);
});

const nearby = async (kind, query) =>
  (await driver.get(`/stations/${kind}`, { ...CENTRE, ...query })).body;
const idsNear = async (kind, query) =>
  (await nearby(kind, query)).stations.map(({ id }) => id);

describe('nearby fuel', () => {
  test.each([
    [{}, ['near', 'lpg', 'inside']],
    [{ radius: 1 }, ['near']],
    [{ radius: 20, fuelType: 'lpg' }, ['near', 'lpg', 'inside', 'outside']],
    [{ self: true }, ['near']],
    [{ self: false, brands: '' }, ['near', 'lpg', 'inside']],
    [{ carWash: true }, ['near']],
    [{ store: true }, ['lpg']],
    [{ brands: 'gs,e1' }, ['lpg', 'inside']],
  ])('%j', async (query, ids) => {
    expect(await idsNear('fuel', query)).toEqual(ids);
  });

  test('a fuel that is not sold is absent, and an amenity that nobody gave is unknown', async () => {
    const [station] = (await nearby('fuel')).stations;
    expect(station.prices).toEqual({ gasoline: 1620, diesel: 1500 });
    expect(station).toMatchObject({
      distanceKm: 0.5,
      hasCarWash: true,
      hasStore: null,
    });
  });

  test.each([
    [{ radius: 21 }, 'radius', /1 to 20/],
    [{ lat: 'north' }, 'lat', /-90 to 90/],
    [{ lng: '' }, 'lng', /-180 to 180/],
    [{ brands: 'shell' }, 'brands[0]', /one of sk/],
    [{ self: 'perhaps' }, 'self', /valid/],
  ])('%j is refused by name', async (query, field, message) => {
    const { status, body } = await driver.get('/stations/fuel', {
      ...CENTRE,
      ...query,
    });
    expect([status, body.error.field]).toEqual([400, field]);
    expect(body.error.message).toMatch(message);
  });

  test('a refusal follows Accept-Language', async () => {
    const headers = { 'Accept-Language': 'ko-KR,en;q=0.5' };
    const { body } = await driver.call('GET', '/stations/fuel', { headers });
    expect(body.error.message).toMatch(/사이의 숫자/);
  });
});

describe('nearby chargers', () => {
  test.each([
    [{}, ['mixed', 'rest']],
    [{ connectors: 'nacs' }, ['rest']],
    [{ connectors: 'acSlow,chademo' }, ['mixed', 'rest']],
    [{ speed: 'slow' }, ['mixed']],
    [{ availableOnly: true }, ['mixed']],
    [{ availableOnly: true, speed: 'slow' }, []],
    [{ operators: 'NO' }, ['rest']],
    [{ stationTypes: 'public' }, ['mixed']],
    [{ highway: true }, ['rest']],
    [{ parkingFee: 'free' }, ['mixed']],
  ])('%j', async (query, ids) => {
    expect(await idsNear('charge', query)).toEqual(ids);
  });

  test('counts leave out restricted chargers, and an unknown price is null', async () => {
    expect((await nearby('charge')).stations).toMatchObject([
      {
        counts: { total: 2, available: 1, charging: 1 },
        speeds: ['fast', 'slow'],
      },
      { counts: { total: 1, maintenance: 1 }, wonPerKWh: null },
    ]);
  });

  test.each([
    [{}, 250],
    [{ speed: 'fast' }, 330],
    [{ availableOnly: true }, 330],
    [{ cardType: 'member', cardOperator: 'XX' }, 250],
    [{ cardType: 'member', cardOperator: 'ME' }, 480],
    [{ cardType: 'ministry' }, null],
  ])('%j is priced at %s', async (query, won) => {
    expect((await nearby('charge', query)).stations[0].wonPerKWh).toBe(won);
  });
});

describe('details', () => {
  test('a charging station has only the rates in force, and no invented congestion', async () => {
    const { body } = await driver.get('/stations/mixed');
    expect(body.fees.map(fee => fee.wonPerKWh)).toEqual([250, 330, 480]);
    expect(body).toMatchObject({ hourlyBusy: null, avgDwellMin: null });
    expect(body.chargers.map(({ id }) => id)).toEqual(['01', '02', '03']);
  });

  test('congestion and dwell come from what was observed', async () => {
    const [busy, seen] = [Array(24).fill(1), [0, ...Array(23).fill(4)]];
    await api.service.db
      .insertInto('chargeUsage')
      .values({
        stationId: 'rest',
        busy,
        seen,
      })
      .execute();
    await api.service.db
      .updateTable('chargers')
      .set({ sessions: 2, sessionMinutes: 70 })
      .where('stationId', '=', 'rest')
      .execute();
    expect((await driver.get('/stations/rest')).body).toMatchObject({
      hourlyBusy: [null, ...Array(23).fill(25)],
      avgDwellMin: 35,
    });
  });

  test('stations by id keep their order and skip the unlisted', async () => {
    const { body } = await driver.get('/stations', {
      ids: 'rest,gone,near,unplaced',
    });
    expect(body.stations.map(({ id }) => id)).toEqual([
      'rest',
      'near',
      'unplaced',
    ]);
  });

  test.each([
    '/stations/gone',
    '/stations/%00',
    '/stations/near/chargers',
    '/prices/mixed',
  ])('%s is not found', async path => {
    expect(await driver.get(path)).toMatchObject({
      status: 404,
      body: { error: { code: 'stationNotFound' } },
    });
  });

  test('the fee table names every operator', async () => {
    const { body } = await driver.get('/fees');
    expect(body.operators).toEqual(
      expect.arrayContaining([
        { id: 'XX', name: '가상전기' },
        { id: 'NO', name: '요금미상' },
      ]),
    );
    expect(body.rates).toContainEqual(rate('roaming', 480));
  });

  test('a trend covers its range up to today, and yesterday gives prevPrices', async () => {
    const history = Array.from({ length: 400 }, (_, index) => ({
      stationId: 'inside',
      prices: { gasoline: 1700 + index },
      at: daysAgo(index + 1),
    }));
    await api.write(saveFuelPrices, history);
    for (const [range, days] of Object.entries({
      '4w': 28,
      '3m': 91,
      '6m': 182,
      '1y': 365,
    })) {
      const { gasoline } = (await driver.get('/prices/inside', { range })).body
        .series;
      expect(gasoline[0]).toEqual({
        date: koreanDate(daysAgo(days - 1)),
        won: 1698 + days,
      });
      expect(gasoline).toHaveLength(days);
    }
    expect((await driver.get('/stations/inside')).body.prevPrices).toEqual({
      gasoline: 1700,
    });
  });

  test('a status over 30 minutes old is unknown until the sync vouches for it', async () => {
    const asOf = new Date(Date.now() - 31 * MINUTE_MS);
    await api.addCharge([{ id: 'synced', ...kmNorth(50) }], {
      asOf,
      synced: true,
    });
    await api.addCharge([{ id: 'filed', ...kmNorth(50) }], { asOf });
    const statuses = async () =>
      (
        await driver.get('/stations', { ids: 'synced,filed' })
      ).body.stations.map(({ chargers }) => chargers[0].status);
    const available = () =>
      idsNear('charge', { ...kmNorth(50), availableOnly: true });
    expect(await statuses()).toEqual(['unknown', 'unknown']);
    expect(await available()).toEqual([]);
    await api.service.changes.commit(trx =>
      confirmChargers(trx, { asOf: new Date() }),
    );
    expect(await statuses()).toEqual(['available', 'unknown']);
    expect(await available()).toEqual(['synced']);
    await api.setStatuses('synced', { '01': 'charging' });
    await api.setStatuses('filed', { '01': 'available' });
    expect(await available()).toEqual(['filed']);
  });
});

describe('in a crowded city', () => {
  const BUSAN = { lat: 35.18, lng: 129.07 };
  const spiral = index => ({
    lat: BUSAN.lat + index * 6e-5 * Math.sin(index),
    lng: BUSAN.lng + index * 6e-5 * Math.cos(index),
  });

  test('the reply is bounded and compressed, and keeps the nearest and each cheapest', async () => {
    const prices = index => ({
      gasoline: index === 1199 ? 1400 : 1600 + (index % 90),
      ...(index === 1100 && { lpg: 950 }),
    });
    await api.addFuel(
      Array.from({ length: 1200 }, (_, index) => ({
        id: `B${index}`,
        ...spiral(index),
        prices: prices(index),
      })),
    );
    const { body, headers } = await driver.get('/stations/fuel', {
      ...BUSAN,
      radius: 20,
    });
    expect(headers.get('Content-Encoding')).toMatch(/gzip|br/);
    expect(body.total).toBe(1200);
    expect(body.stations.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['B0', 'B1199', 'B1100']),
    );
  });

  test('charge stations past one page of the mirror are all there', async () => {
    const stations = Array.from({ length: 2100 }, (_, index) => ({
      id: `C${index}`,
      ...spiral(index),
    }));
    await api.addCharge([
      ...stations,
      {
        id: 'cheap',
        ...spiral(2101),
        ...OTHER_OPERATOR,
        chargers: [charger('01', 'available', { kw: 7 })],
      },
    ]);
    const { body } = await driver.get('/stations/charge', {
      ...BUSAN,
      radius: 20,
    });
    expect(body.total).toBe(2101);
    expect([
      body.stations[0].id,
      ...body.stations
        .filter(({ wonPerKWh }) => wonPerKWh === 250)
        .map(({ id }) => id),
    ]).toEqual(['C0', 'cheap']);
  });
});

describe('properties', () => {
  test("SQL and the rules agree on a charger's status time", async () => {
    const [earlier, later] = [daysAgo(2), daysAgo(1)];
    const cases = [true, false].flatMap(synced =>
      [earlier, later].flatMap(ownAt =>
        [null, earlier, later].map(syncAt => ({ synced, ownAt, syncAt })),
      ),
    );
    for (const { synced, ownAt, syncAt } of cases) {
      const { rows } = await sql`
        with charger_sync as (select ${syncAt && new Date(syncAt)}::timestamptz as confirmed_at, now() as listed_at)
        select ${effectiveStatusAtSql('charger')} as at
        from (select ${new Date(ownAt)}::timestamptz as status_at, ${synced}::boolean as synced, false as listed) charger
      `.execute(api.service.db);
      expect(rows[0].at.getTime()).toBe(
        effectiveStatusAt(ownAt, synced, syncAt ?? 0),
      );
    }
  });

  const degrees = (min, max) =>
    fc.integer({ min: min * 1e4, max: max * 1e4 }).map(value => value / 1e4);
  const point = fc.record({ lat: degrees(37, 38), lng: degrees(126, 127) });

  test('the index finds exactly the stations within the radius', () => {
    fc.assert(
      fc.property(
        fc.array(point, { maxLength: 300, size: 'max' }),
        point,
        fc.integer({ min: 1, max: 20 }),
        (points, centre, km) => {
          const { stations, within } = indexStations(points);
          const found = within(centre, km, () => true).numbers.map(
            number => stations[number],
          );
          expect(new Set(found)).toEqual(
            new Set(
              points.filter(station => straightKm(centre, station) <= km),
            ),
          );
        },
      ),
      { seed: 5 },
    );
  });

  test('a shortlist is bounded and holds the best of every ranking, ties and all', () => {
    const station = fc.record({
      lat: degrees(37, 38),
      lng: degrees(126, 127),
      won: fc.constantFrom(1, 2, 3, Infinity),
    });
    fc.assert(
      fc.property(
        fc.array(station, { minLength: 400, maxLength: 1500, size: 'max' }),
        point,
        (stations, centre) => {
          const index = indexStations(stations);
          const found = index.within(centre, 200, () => true);
          const rankings = [
            number => index.stations[number].won,
            (_, distanceKm) => distanceKm,
          ];
          const kept = shortlist(index, found, rankings);
          expect(kept.length).toBeLessThanOrEqual(MAX_NEARBY);
          const top = ranks => ranks.sort((a, b) => a - b).slice(0, 100);
          for (const rank of rankings)
            expect(
              top(
                kept.map(({ number, distanceKm }) => rank(number, distanceKm)),
              ),
            ).toEqual(
              top(
                found.numbers.map((number, at) =>
                  rank(number, found.distancesKm[at]),
                ),
              ),
            );
        },
      ),
      { seed: 5, numRuns: 20 },
    );
  });
});

test('sign-in and nearby queries are answered while an import holds the database', async () => {
  const ids = await api.service.changes.commit(async () => {
    const { body } = await (
      await api.guest()
    ).get('/stations/fuel', { ...CENTRE, radius: 1 });
    return body.stations.map(({ id }) => id);
  });
  expect(ids).toEqual(['near']);
});
