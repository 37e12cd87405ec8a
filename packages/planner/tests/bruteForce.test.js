import fc from 'fast-check';
import { buildWorld, planTrip } from '#planner';
import { buildGraph, createPlainQuery, createQuery } from '#roads';
import { DAY_MS, MINUTE_MS } from '#rules';
import { seededRandom } from '../../../tests/support/random.js';
import { checkAgainst, checkLegs } from './support/agreement.js';
import { bruteForce } from './support/bruteForce.js';
import {
  charger,
  chargeStation,
  fuelStation,
  moved,
  NOW,
  RAMP,
  rate,
  requestFor,
  REST_AREA_ROAD,
} from './support/scenario.js';

const [COLUMNS, ROWS, BLOCK_M] = [12, 6, 4000];
const CORNER = { lat: 36, lng: 127 };
const TRIPS_PER_WORLD = 8;

/** A ragged grid of roads, some one-way or missing, crossed by an expressway with ramps and rest areas. */
function randomRoads(random) {
  const nodes = [];
  const ways = [];
  const node = (northM, eastM) => {
    const { lat, lng } = moved(CORNER, northM, eastM);
    return nodes.push({ id: nodes.length + 1, lat, lon: lng });
  };
  const way = (refs, tags) => ways.push({ id: ways.length + 1, refs, tags });
  const jitter = () => random.between(-900, 900);

  const grid = Array.from({ length: ROWS }, (_, row) =>
    Array.from({ length: COLUMNS }, (_, column) =>
      node(row * BLOCK_M + jitter(), column * BLOCK_M + jitter()),
    ),
  );
  grid.forEach((line, row) =>
    line.forEach((from, column) => {
      for (const to of [line[column + 1], grid[row + 1]?.[column]]) {
        if (!to || random.chance(0.12)) continue;
        way([from, to], {
          highway: random.oneOf([
            'trunk',
            'primary',
            'secondary',
            'residential',
          ]),
          oneway: random.oneOf(['no', 'no', 'no', 'no', 'yes', '-1']),
        });
      }
    }),
  );

  const restAreas = [];
  for (const side of [-1, 1]) {
    const northM = 2.5 * BLOCK_M + 20 * side;
    const line = grid[2].flatMap((junction, column) => {
      const [first, second] = [-300, 300].map(offset =>
        node(northM, column * BLOCK_M + offset),
      );
      const [exit, entry] = side < 0 ? [first, second] : [second, first];
      if (column % 3 === 2 && column < COLUMNS - 1) {
        const forecourt = node(northM + 60 * side, column * BLOCK_M);
        way([exit, forecourt, entry], REST_AREA_ROAD);
        restAreas.push({
          lat: nodes[forecourt - 1].lat,
          lng: nodes[forecourt - 1].lon,
          isHighway: true,
        });
      } else if (column % 3 === 0 || column === COLUMNS - 1) {
        way([exit, junction], RAMP);
        way([junction, entry], RAMP);
      }
      return [first, second];
    });
    way(side < 0 ? line : line.reverse(), { highway: 'motorway' });
  }
  return { graph: buildGraph({ nodes, ways }), restAreas };
}

const anywhere = random =>
  moved(
    CORNER,
    random.between(0, (ROWS - 1) * BLOCK_M),
    random.between(0, (COLUMNS - 1) * BLOCK_M),
  );

function randomStations(random, restAreas) {
  const sites = [
    ...restAreas,
    ...Array.from({ length: random.oneOf([4, 40, 150]) }, () =>
      anywhere(random),
    ),
  ];
  // Stations that share a site and a price put the tie-breaks to work.
  const twice = [...sites, ...sites.slice(0, 12)];
  const randomCharger = () =>
    charger({
      ...random.oneOf([
        { kw: 50 },
        { kw: 200 },
        { kw: null },
        { connectors: ['chademo', 'dcCombo'] },
        { connectors: ['nacs'] },
        { kw: 7, connectors: ['acSlow'] },
        { kw: 3, connectors: ['acSlow'] },
      ]),
      status: random.oneOf([
        'available',
        'available',
        'available',
        'charging',
        'unknown',
      ]),
      statusAt: NOW - random.between(0, 34) * MINUTE_MS,
      restricted: random.chance(0.1),
    });
  return {
    fuel: twice.map((site, at) =>
      fuelStation(
        `F${(at * 7919) % 1000}`,
        site,
        random.oneOf([0, 1500, 1560, 1600, 1600, 1610, 1700]),
        {
          brand: random.oneOf(['sk', 'gs']),
          sanctionListed: random.chance(0.1),
          confirmedAtMs: { gasoline: NOW - random.between(0, 8) * DAY_MS },
        },
      ),
    ),
    charge: twice.map((site, at) =>
      chargeStation(`C${(at * 7919) % 1000}`, site, {
        operator: random.oneOf(['ME', 'ME', 'AA', 'XX']),
        parkingFee: random.oneOf(['free', 'paid']),
        hoursText: random.oneOf(['24시간', '24시간', '', '09:00~12:20']),
        chargers: Array.from(
          { length: random.oneOf([1, 2, 4]) },
          randomCharger,
        ),
      }),
    ),
    rates: [
      rate('ME', 295, { maxKw: 30 }),
      rate('ME', 325.6, { minKw: 30, maxKw: 200 }),
      rate('ME', 393.1, { minKw: 200 }),
      rate('AA', 310),
      rate('AA', 480, { cardType: 'roaming' }),
    ],
  };
}

function randomRequest(random) {
  // Small stores, so that range and further stops matter on a map 44 km wide.
  const tank = {
    fuelType: 'gasoline',
    tankL: 20,
    kmPerL: random.oneOf([3, 5, 20]),
  };
  const battery = {
    batteryKWh: random.oneOf([10, 30]),
    kmPerKWh: 3,
    connectors: random.oneOf([['dcCombo', 'acSlow'], ['chademo'], ['acSlow']]),
  };
  const levelPct = random.oneOf([0, 10, 25, 40, 70]);
  return requestFor(
    { ...anywhere(random), heading: random.oneOf([undefined, 90, 200]) },
    anywhere(random),
    {
      vehicle: {
        powertrain: random.oneOf(['ICE', 'EV', 'PHEV']),
        ...tank,
        ...battery,
      },
      levelPct,
      targetPct: Math.min(100, levelPct + random.oneOf([10, 30, 60])),
      battery: random.oneOf([undefined, { levelPct: 50, targetPct: 100 }]),
      card: random.oneOf([
        undefined,
        undefined,
        { type: 'member', operator: 'ME' },
      ]),
      filters: random.oneOf([
        undefined,
        { speed: 'fast' },
        { brands: ['gs'], parkingFee: 'free' },
      ]),
      maxAddedMin: random.oneOf([undefined, undefined, 8]),
      avoidStationIds: random.oneOf([undefined, ['F0', 'C0', 'F919', 'C919']]),
    },
  );
}

test('on random roads and stations, the planner equals brute force over the plain Dijkstra', async () => {
  const options = [];
  await fc.assert(
    fc.asyncProperty(fc.noShrink(fc.noBias(fc.integer())), async seed => {
      const random = seededRandom(seed);
      const { graph, restAreas } = randomRoads(random);
      const stations = randomStations(random, restAreas);
      const world = await buildWorld(graph, createQuery(graph), stations);
      const plain = createPlainQuery(graph);
      for (let trip = 0; trip < TRIPS_PER_WORLD; trip++) {
        const request = randomRequest(random);
        const plan = planTrip(world, request, NOW);
        const expected = bruteForce(graph, plain, stations, request, NOW);
        checkAgainst(plan, expected);
        // JSON would turn NaN or Infinity into null, and drop undefined.
        expect(JSON.parse(JSON.stringify(plan))).toEqual(plan);
        if (request.vehicle.powertrain !== 'PHEV')
          plan.options.forEach((option, at) =>
            checkLegs(graph, plain, request, option, expected[at].weighting),
          );
        options.push(...plan.options);
      }
    }),
    { seed: 2026, numRuns: 120 },
  );

  const count = isOfInterest => options.filter(isOfInterest).length;
  expect(count(option => option.staysOnHighway)).toBeGreaterThan(30);
  expect(count(option => option.furtherStops.length > 1)).toBeGreaterThan(10);
  expect(count(option => option.gap)).toBeGreaterThan(10);
  expect(count(option => option.hybrid?.better)).toBeGreaterThan(30);
  expect(count(option => option.costWon === null)).toBeGreaterThan(10);
});
