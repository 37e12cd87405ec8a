// The locator against every address whose position is known, each left out of its own evidence.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { readGraph } from '#roads';
import { addressKey, parseAddress, straightKm } from '#rules';
import { Areas } from '#api/features/places/addresses/areas.js';
import { fileAddress } from '#api/features/places/addresses/knownAddresses.js';
import {
  CONFIDENT,
  Locator,
  streetsFor,
} from '#api/features/places/addresses/Locator.js';
import { readRestAreas, restAreaOf } from '#api/features/places/index.js';
import { readPlaces } from '#api/features/places/repository.js';
import { openMirror } from '#api/features/stations/index.js';
import { openStore } from '#api/platform/store.js';
import { importRealData } from '../../../../tests/support/nationalData.js';
import { freshSettings } from '../support/freshSettings.js';

const { REAL_DATA_DIR, REAL_GRAPH_FILE } = process.env;
/** Two lists may spell one address differently, so the same number this close is left out too. */
const SAME_ADDRESS_KM = 3;

let fuel;
let restAreas;
let trials;

const rowsOf = (file, encoding) =>
  parse(iconv.decode(readFileSync(join(REAL_DATA_DIR, file)), encoding), {
    columns: true,
  });

function listedAddresses() {
  const site = (address, lat, lng) => ({
    address,
    lat: Number(lat),
    lng: Number(lng),
    source: 'address lists',
  });
  return [
    ...rowsOf('addresses/addresses-of-stations.csv', 'utf8').map(row =>
      site(row.address, row.lat, row.lng),
    ),
    ...rowsOf('fuel/전국주유소표준데이터.csv', 'cp949').map(row =>
      site(row.소재지도로명주소, row.위도, row.경도),
    ),
  ];
}

function locateEach(locator, sites) {
  const byStreet = new Map();
  const byKey = new Map();
  for (const site of sites) {
    fileAddress(byStreet, site);
    const [address, key] = [
      parseAddress(site.address),
      addressKey(site.address),
    ];
    if (address?.road && !byKey.has(key)) byKey.set(key, { site, address });
  }
  const inRoadOrder = [...byKey.values()].sort((one, other) =>
    one.address.road.localeCompare(other.address.road),
  );
  return inRoadOrder.map(({ site, address }) => {
    const isItself = known =>
      known.street === address.road &&
      known.number === address.number &&
      (straightKm(known, site) < SAME_ADDRESS_KM ||
        known.areas.slice(1).includes(address.areas[1]));
    const others = streetsFor(address)
      .flatMap(({ street }) => byStreet.get(street) ?? [])
      .filter(known => !isItself(known));
    const [found] = locator.locate(address, others);
    return {
      ...site,
      evidence: found?.evidence ?? 'road not found',
      isConfident: found?.confidence > CONFIDENT,
      metres: found ? 1000 * straightKm(found, site) : Infinity,
    };
  });
}

const shareOf = (rows, test) => rows.filter(test).length / rows.length;
const isRight = ({ metres }) => metres <= 300;
const isFarOff = ({ metres }) => metres > 1000;
const percent = share => `${(100 * share).toFixed(1)}%`;

function summary(label, rows) {
  const metres = rows
    .map(row => row.metres)
    .sort((one, other) => one - other || 0);
  return `${label}: ${rows.length}, ${percent(shareOf(rows, isRight))} within 300 m, ${percent(shareOf(rows, isFarOff))} over 1 km, median ${Math.round(metres[rows.length >> 1])} m\n`;
}

const summariesBy = (field, rows) =>
  [...new Set(rows.map(row => row[field]))]
    .map(value =>
      summary(
        `  ${value}`,
        rows.filter(row => row[field] === value),
      ),
    )
    .join('');

beforeAll(async () => {
  const { settings, discard } = await freshSettings({ embedded: true });
  await importRealData(settings.dataDir, REAL_DATA_DIR, REAL_GRAPH_FILE);
  const store = await openStore(settings);
  const mirror = openMirror(store);
  await mirror.ready;
  const places = await readPlaces(store.db);
  restAreas = await readRestAreas(store.db);
  await store.close().finally(discard);

  fuel = [...mirror.fuel.stations, ...mirror.fuel.unplaced];
  const sited =
    source =>
    ({ name, address, lat, lng, isHighway }) => ({
      name,
      address,
      lat,
      lng,
      isHighway,
      source,
    });
  trials = locateEach(
    new Locator(await readGraph(REAL_GRAPH_FILE), new Areas(places)),
    [
      ...mirror.fuel.stations
        .filter(({ approximate }) => !approximate)
        .map(sited('fuel stations')),
      ...listedAddresses(),
      ...mirror.charge.stations.map(sited('chargers')),
    ],
  );
});

test('88% of road-name addresses are found within 300 m', () => {
  process.stdout.write(
    summary('Addresses', trials) +
      summariesBy('evidence', trials) +
      summariesBy('source', trials),
  );
  expect(trials.length).toBeGreaterThan(13_000);
  expect(trials.filter(({ evidence }) => evidence === 'same')).toEqual([]);
  expect(shareOf(trials, isRight)).toBeGreaterThanOrEqual(0.88);
});

test.each([
  ['gasoline', 0.92],
  ['lpg', 0.75],
])('enough %s stations have a position', (fuelType, least) => {
  const selling = fuel.filter(({ prices }) => prices[fuelType]);
  const placed = shareOf(selling, ({ lat }) => lat !== null);
  const estimated = shareOf(selling, ({ approximate }) => approximate);
  process.stdout.write(
    `${fuelType}: ${percent(placed)} of ${selling.length} placed, ${percent(estimated)} by estimate\n`,
  );
  expect(placed).toBeGreaterThanOrEqual(least);
});

test('of the stations that an estimate would place, 95% are within 300 m and under 1% over 1 km off', () => {
  const onStreets = trials.filter(
    ({ source, isHighway, isConfident }) =>
      source === 'fuel stations' && !isHighway && isConfident,
  );
  const atRestAreas = fuel
    .filter(
      ({ isHighway, lat, approximate }) =>
        isHighway && lat !== null && !approximate,
    )
    .flatMap(station => {
      const restArea = restAreaOf(station, restAreas);
      return restArea
        ? {
            evidence: 'rest-area list',
            metres: 1000 * straightKm(restArea, station),
          }
        : [];
    });
  const all = [...onStreets, ...atRestAreas];
  process.stdout.write(
    summary('Station estimates', all) + summariesBy('evidence', all),
  );
  expect(atRestAreas.length).toBeGreaterThan(100);
  for (const rows of [onStreets, atRestAreas]) {
    expect(shareOf(rows, isRight)).toBeGreaterThanOrEqual(0.95);
    expect(shareOf(rows, isFarOff)).toBeLessThan(0.01);
  }
});
