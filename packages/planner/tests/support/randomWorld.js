import { buildGraph, drawTile, packHeights } from '#roads';
import { DAY_MS, MINUTE_MS } from '#rules';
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
} from './scenario.js';

const COLUMNS = 12;
const CORNER = { lat: 36, lng: 127 };

/** A map 44 km wide, and one so long that a trip takes several stops. Each has 50 to 200 stations of a kind. */
export const TOWN = {
  rows: 6,
  eastM: 4000,
  northM: 4000,
  sites: [50, 100, 180],
  twins: 12,
  limitedHours: '09:00~12:20',
};
export const COUNTRY = {
  rows: 4,
  eastM: 16_000,
  northM: 2500,
  sites: [50, 90, 180],
  twins: 4,
  limitedHours: '주말 24시간',
};

/** Ridges of 400 m every 90 km, whose slopes stay under 1.5%. */
export const HILLS = packHeights(
  [126, 127, 128, 129].flatMap(west =>
    [35, 36].map(south =>
      drawTile(
        south,
        west,
        (_, lng) => 200 * (1 + Math.sin(2 * Math.PI * lng)),
      ),
    ),
  ),
);

/** A ragged grid of roads, some one-way or missing, crossed by an expressway with ramps and rest areas. */
export function randomRoads(random, size) {
  const nodes = [];
  const ways = [];
  const node = (northM, eastM) => {
    const { lat, lng } = moved(CORNER, northM, eastM);
    return nodes.push({ id: nodes.length + 1, lat, lon: lng });
  };
  const way = (refs, tags) => ways.push({ id: ways.length + 1, refs, tags });
  const jitter = () => random.between(-900, 900);

  const grid = Array.from({ length: size.rows }, (_, row) =>
    Array.from({ length: COLUMNS }, (_, column) =>
      node(row * size.northM + jitter(), column * size.eastM + jitter()),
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
    const northM = 2.5 * size.northM + 20 * side;
    const line = grid[2].flatMap((junction, column) => {
      const [first, second] = [-300, 300].map(offset =>
        node(northM, column * size.eastM + offset),
      );
      const [exit, entry] = side < 0 ? [first, second] : [second, first];
      if (column % 3 === 2 && column < COLUMNS - 1) {
        const forecourt = node(northM + 60 * side, column * size.eastM);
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
  const junctions = grid
    .flat()
    .map(id => ({ lat: nodes[id - 1].lat, lng: nodes[id - 1].lon }));
  return { graph: buildGraph({ nodes, ways }), restAreas, junctions };
}

const anywhere = (random, size, [west, east] = [0, 1]) =>
  moved(
    CORNER,
    random.between(0, (size.rows - 1) * size.northM),
    random.between(west, east) * (COLUMNS - 1) * size.eastM,
  );

export function randomStations(random, size, { restAreas, junctions }) {
  const sites = [
    ...restAreas,
    ...Array.from({ length: random.oneOf(size.sites) }, () =>
      size === TOWN
        ? anywhere(random, size)
        : moved(
            random.oneOf(junctions),
            random.between(-300, 300),
            random.between(-size.eastM, size.eastM) / 2,
          ),
    ),
  ];
  // Stations that share a site and a price put the tie-breaks to work.
  const twice = [...sites, ...sites.slice(0, size.twins)];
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
        hoursText: random.oneOf(['24시간', '24시간', '', size.limitedHours]),
        hourlyBusy: random.oneOf([undefined, Array(24).fill(70)]),
        chargers: Array.from(
          { length: random.oneOf([1, 2, 4]) },
          randomCharger,
        ),
      }),
    ),
    heights: HILLS,
    rates: [
      rate('ME', 295, { maxKw: 30 }),
      rate('ME', 325.6, { minKw: 30, maxKw: 200 }),
      rate('ME', 393.1, { minKw: 200 }),
      rate('AA', 310),
      rate('AA', 480, { cardType: 'roaming' }),
    ],
  };
}

/** `viaCount` via points lie anywhere, and the last is as often the far end of a return trip. */
export function randomRequest(random, size, viaCount = 0) {
  // Small stores, so that range and further stops matter.
  const tank = {
    fuelType: 'gasoline',
    tankL: 40,
    kmPerL: random.oneOf([3, 4, 6, 10]),
  };
  const battery = {
    batteryKWh: random.oneOf(size === TOWN ? [10, 30] : [30, 50]),
    ...random.oneOf([{}, { maxDcKw: 230 }, { fastChargeMin: 18 }]),
    kmPerKWh: 3,
    connectors: random.oneOf([
      ['dcCombo', 'acSlow'],
      ['dcCombo', 'acSlow'],
      ['chademo'],
      ['acSlow'],
    ]),
  };
  const levelPct = random.oneOf(
    size === TOWN ? [0, 10, 25, 40, 70] : [25, 40, 70, 90, 100],
  );
  const hasTarget = levelPct < 100 && random.chance(size === TOWN ? 0.8 : 0.5);
  const [from, to] = (
    size === TOWN
      ? [
          [0, 1],
          [0, 1],
        ]
      : random.oneOf([
          [
            [0, 0.2],
            [0.7, 1],
          ],
          [
            [0.8, 1],
            [0, 0.3],
          ],
        ])
  ).map(band => anywhere(random, size, band));
  const isReturn = viaCount > 0 && random.chance(0.5);
  const via = Array.from({ length: viaCount }, (_, at) => ({
    ...(isReturn && at === viaCount - 1 ? to : anywhere(random, size)),
    stayMin: random.oneOf([0, 0, 90, 600]),
    leavePct: random.oneOf([undefined, undefined, undefined, 60, 100]),
  }));
  return requestFor(
    { ...from, heading: random.oneOf([undefined, 90, 200]) },
    isReturn ? from : to,
    {
      via,
      cruiseKmh: random.oneOf([undefined, 85, 125]),
      avoidTolls: random.chance(0.15),
      vehicle: {
        powertrain: random.oneOf(['ICE', 'ICE', 'EV', 'EV', 'PHEV']),
        ...tank,
        ...battery,
      },
      levelPct,
      targetPct: hasTarget
        ? Math.min(100, levelPct + random.oneOf([10, 30, 60]))
        : undefined,
      prefer: random.oneOf(['cheapest', 'balanced', 'balanced', 'quickest']),
      reservePct: random.oneOf([undefined, undefined, undefined, 0, 20]),
      arrivePct: random.oneOf([undefined, undefined, undefined, 50]),
      rangePct: random.oneOf([undefined, undefined, 80]),
      battery: random.oneOf([
        undefined,
        { levelPct: 50, targetPct: hasTarget ? 100 : undefined },
      ]),
      card: random.oneOf([
        undefined,
        undefined,
        { type: 'member', operator: 'XX' },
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
