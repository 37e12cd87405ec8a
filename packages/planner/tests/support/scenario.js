import { buildWorld, planTrip } from '#planner';
import { buildGraph, createQuery, packHeights } from '#roads';
import { chargerSpeed, KM_PER_DEGREE, planRequestSchema } from '#rules';

/** A Wednesday noon in Korea. */
export const NOW = Date.parse('2026-09-02T12:00:00+09:00');

/** 600 km on a full tank. */
export const FUEL_CAR = {
  powertrain: 'ICE',
  fuelType: 'gasoline',
  tankL: 50,
  kmPerL: 12,
};
/** 300 km on a full battery. It charges at up to 100 kW, which is its peak less the usual 15%. */
export const ELECTRIC_CAR = {
  maxDcKw: 115,
  powertrain: 'EV',
  batteryKWh: 60,
  kmPerKWh: 5,
  connectors: ['dcCombo', 'acSlow'],
};
/** 400 km on fuel and 50 km on the battery. */
export const PLUG_IN_CAR = {
  ...FUEL_CAR,
  powertrain: 'PHEV',
  tankL: 40,
  kmPerL: 10,
  batteryKWh: 10,
  kmPerKWh: 5,
  connectors: ['acSlow'],
};

export const RAMP = { highway: 'motorway_link', oneway: 'yes' };
export const REST_AREA_ROAD = { highway: 'service', oneway: 'yes' };

export const fuelStation = (id, position, won, more) => ({
  id,
  name: `${id} 주유소`,
  brand: 'sk',
  isHighway: false,
  sanctionListed: false,
  ...position,
  prices: { gasoline: won },
  confirmedAtMs: { gasoline: NOW },
  ...more,
});

export function charger(more) {
  const figures = {
    kw: 100,
    connectors: ['dcCombo'],
    status: 'available',
    statusAt: NOW,
    restricted: false,
    ...more,
  };
  return { speed: chargerSpeed(figures), ...figures };
}

export const slowCharger = more =>
  charger({ kw: 7, connectors: ['acSlow'], ...more });

export const chargeStation = (id, position, more) => ({
  id,
  name: `${id} 충전소`,
  operator: 'ME',
  operatorName: '환경부',
  stationType: 'public',
  isHighway: false,
  parkingFee: 'free',
  hoursText: '24시간',
  chargers: [charger()],
  ...position,
  ...more,
});

export const rate = (operator, wonPerKWh, more) => ({
  operator,
  cardType: 'member',
  speed: null,
  minKw: null,
  maxKw: null,
  validFrom: '2025-01-01',
  wonPerKWh,
  ...more,
});

/** A position moved by metres to the north and to the east. */
export const moved = ({ lat, lng }, northM, eastM = 0) => ({
  lat: lat + northM / 1000 / KM_PER_DEGREE,
  lng: lng + eastM / 1000 / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** A request for a fuel car going from 20% to 80%, unless `more` says otherwise. */
export const requestFor = (origin, destination, more) =>
  planRequestSchema.validateSync({
    origin,
    destination,
    levelPct: 20,
    targetPct: 80,
    vehicle: FUEL_CAR,
    ...more,
  });

/** Ordinary roads take 0.9 of a battery's entered use, so with this share of its range it gets just what was entered. */
const AS_ENTERED = { rangePct: 90 };

/** Gives `plan(from, to, more)` among these stations, on flat ground unless they come with `heights`. Its reply also names its options by kind. */
export async function plannerOn({ graph, at }, stations) {
  const world = await buildWorld(graph, createQuery(graph), {
    rates: [rate('ME', 300)],
    heights: packHeights([]),
    ...stations,
  });
  const position = place => (typeof place === 'string' ? at(place) : place);
  return (from, to, more) => {
    const plan = planTrip(
      world,
      requestFor(position(from), position(to), {
        ...(more?.vehicle?.powertrain === 'EV' && AS_ENTERED),
        ...more,
        via: more?.via?.map(({ at: place, ...via }) => ({
          ...position(place),
          ...via,
        })),
      }),
      NOW,
    );
    return {
      ...plan,
      ...Object.fromEntries(plan.options.map(option => [option.kind, option])),
    };
  };
}

/** One two-way edge that runs south from `a` to `z`, at 50 km/h. `km(n)` is the position n km along it. */
export function straightRoad(lengthKm) {
  const km = (atKm, eastM) =>
    moved({ lat: 36.5, lng: 127.5 }, -1000 * atKm, eastM);
  const nodes = Array.from({ length: lengthKm / 10 + 1 }, (_, at) => ({
    id: at + 1,
    lat: km(10 * at).lat,
    lon: km(0).lng,
  }));
  const ways = [
    { id: 1, refs: nodes.map(({ id }) => id), tags: { highway: 'primary' } },
  ];
  return {
    graph: buildGraph({ nodes, ways }),
    at: name => km(name === 'a' ? 0 : lengthKm),
    km,
  };
}

/** The id of every station that a plan offers in any way. */
export const offeredIds = ({ options, nearest = [] }) =>
  [
    ...new Set([
      ...options
        .flatMap(option => [
          option,
          ...option.alternatives,
          ...option.cheapest,
          ...option.chart,
          ...option.furtherStops,
          option.lowerPriceLost ?? [],
        ])
        .flat()
        .map(stop => stop.stopStationId),
      ...nearest.map(({ id }) => id),
    ]),
  ].sort();
