import { encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { DAY_MS, HOUR_MS, KM_PER_DEGREE, legKWh, MINUTE_MS } from '#rules';
import {
  forecastAtHalt,
  forecastOf,
  isShort,
} from '@/services/guidance/forecastRules';
import { handOffOf } from '@/services/guidance/handOffRules';
import { haltOf } from '@/services/guidance/legRules';
import { byUseNow } from '@/services/guidance/offers';
import { requestFor } from '@/services/guidance/requests';
import { statusOf } from '@/services/guidance/statusRules';
import {
  availabilityOf,
  isOutOfDate,
  needsTracking,
  troubleOf,
  wantsOffers,
} from '@/services/guidance/tripRules';
import {
  arrivalConfirmed,
  carMoved,
  carSighted,
  chargersRead,
  fixQualityChanged,
  levelsCorrected,
  stopSkipped,
  stopSwitched,
  timePassed,
  tripContinued,
  tripStarted,
  tripStopped,
  watchSlice,
} from '@/store/slices/watchSlice';
import { EV, FUEL_CAR, PHEV } from './support/samples';

/** A point this many km south and east of 37° N, 127° E. */
const at = (southKm, eastKm = 0) => {
  const lat = 37 - southKm / KM_PER_DEGREE;
  const narrowing = Math.cos((lat * Math.PI) / 180);
  return { lat, lng: 127 + eastKm / KM_PER_DEGREE / narrowing };
};
const named = (name, ...place) => ({ name, ...at(...place) });
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const pathThrough = points => encode(points.map(({ lat, lng }) => [lat, lng]));
const line = (...points) => points.map(([km, pct]) => ({ km, pct }));

// 400 km when full.
const CAR = { ...EV, batteryKWh: 80 };
const ROUGH_PCT_A_KM = legKWh(CAR, { km: 1, expresswayKm: 1 }) / 0.8;

const stopAt = (atKm, id, place = [atKm], more = {}) => ({
  stopStationId: id,
  stopKind: 'charge',
  stop: named(id, ...place),
  atKm,
  toStopKm: atKm,
  arriveLevelPct: 10,
  leaveLevelPct: 60,
  ...more,
});

// Due south for 500 km, leaving with 60% and reaching each of two stops with 10%.
const SOUTH = {
  ...stopAt(200, 'C1'),
  furtherStops: [stopAt(400, 'C2')],
  path: pathThrough(times(1001, n => at(n / 2))),
  totalKm: 500,
  destinationLevelPct: 35,
  levels: line([0, 60], [200, 10], [200, 60], [400, 10], [400, 60], [500, 35]),
};

const NONSTOP = { stop: null, furtherStops: [] };

function watchAfter(actions, { option, rangePct = 100, ...request } = {}) {
  const start = tripStarted({
    plan: { rangePct },
    request: {
      origin: at(0),
      destination: named('End', 500),
      vehicle: CAR,
      levelPct: 60,
      ...request,
    },
    option: { kind: 'recommended', ...SOUTH, ...option },
  });
  return [
    start,
    fixQualityChanged('precise'),
    carMoved(at(0)),
    ...actions.flat(),
  ].reduce(watchSlice.reducer, undefined);
}
const tripAfter = (...facts) => watchAfter(...facts).trip;
const statusAfter = (...facts) => statusOf(watchAfter(...facts), Date.now());

const driveTo = (...place) => carMoved(at(...place));
const enter = charge => levelsCorrected({ charge });
const after = (ms, action) => ({ ...action, meta: { at: Date.now() + ms } });
const leaveWith = (charge, position, more) => [
  tripContinued({ departure: { levels: { charge }, position }, ...more }),
  fixQualityChanged('precise'),
];
const count = (available, stationId = 'C1', ms = 0) =>
  after(
    ms,
    chargersRead({
      stationId,
      counts: { total: 2, available, unknown: 0 },
      at: Date.now() + ms,
    }),
  );
const namesIn = ({ stops, destination }) =>
  [...stops, destination].map(({ name }) => name ?? 'shape');

test.each([
  [{ total: 3, available: 1, unknown: 2 }, 'free'],
  [{ total: 3, available: 0, unknown: 1 }, 'full'],
  [{ total: 0, available: 0, unknown: 0 }, 'full'],
  [{ total: 3, available: 0, unknown: 3 }, 'unknown'],
  [null, 'unknown'],
])('the counts %j read as %s', (counts, availability) => {
  expect(availabilityOf(counts)).toBe(availability);
});

describe('distance', () => {
  // 30 km south, then 30 km east.
  const corner = {
    destination: named('End', 30, 30),
    option: {
      ...NONSTOP,
      path: pathThrough([
        ...times(60, n => at(n / 2)),
        ...times(61, n => at(30, n / 2)),
      ]),
      totalKm: 60,
      levels: line([0, 60], [60, 45]),
    },
  };

  test('follows the planned road, also across a gap between fixes', () => {
    const trip = tripAfter([driveTo(10), driveTo(30, 20)], corner);
    expect(forecastAtHalt(trip).km).toBeCloseTo(10, 0);
    expect(trip.levels.charge).toBeCloseTo(47.5, 1);
    expect(isOutOfDate(trip)).toBe(false);
  });

  test('is a quarter more than the straight line on other roads, which puts the plan out of date', () => {
    const trip = tripAfter([driveTo(0, 10)], corner);
    expect(trip.levels.charge).toBeCloseTo(60 - 12.5 * ROUGH_PCT_A_KM, 1);
    expect(forecastAtHalt(trip)).toMatchObject({
      km: expect.closeTo(1.25 * Math.hypot(30, 20), 0),
      isRough: true,
    });
    expect(isOutOfDate(trip)).toBe(true);
  });

  test('is not counted for a parked car, nor for the jumps of approximate location', () => {
    expect(tripAfter([driveTo(0.03), driveTo(0)]).levels.charge).toBe(60);
    const jumps = [fixQualityChanged('approximate'), driveTo(3), driveTo(0)];
    expect(tripAfter(jumps).levels.charge).toBe(60);
  });

  test('an approximate fix at the stop is no arrival, but the driver’s word is', () => {
    const near = [fixQualityChanged('approximate'), driveTo(200)];
    expect(tripAfter(near).phase).toBe('driving');
    const { phase, levels } = tripAfter([driveTo(100), arrivalConfirmed(0)]);
    expect(phase).toBe('arrived');
    expect(levels.charge).toBeCloseTo(10, 1);
  });
});

describe('the level', () => {
  // A pass at 60 km takes 45 points, and the way down gives 5 back.
  const overThePass = {
    destination: named('End', 100),
    option: {
      ...NONSTOP,
      path: pathThrough([at(0), at(100)]),
      totalKm: 100,
      destinationLevelPct: 20,
      levels: line([0, 60], [40, 50], [60, 15], [100, 20]),
    },
  };

  test('follows the plan’s levels up and down a pass, however the fixes fall', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 790 })), tenths => {
        const drive = tenths.sort((a, b) => a - b).map(n => driveTo(n / 10));
        const trip = tripAfter([...drive, driveTo(80)], overThePass);
        expect(trip.levels.charge).toBeCloseTo(17.5, 0);
      }),
      { seed: 23, numRuns: 30 },
    );
  });

  test('must clear the summit, though the way down would make up for it', () => {
    expect(statusAfter([enter(43)], overThePass)).toBe('outOfReach');
    expect(statusAfter([enter(52)], overThePass)).toBe('onTheWay');
  });

  test('entered some way past the stop holds from there', () => {
    const past = position => [driveTo(200), leaveWith(79, position)];
    for (const position of [at(220), null])
      expect(
        tripAfter([...past(position), driveTo(220)]).levels.charge,
      ).toBeCloseTo(79, 1);
    // A first fix that comes late counts from the stop.
    const late = after(HOUR_MS, driveTo(220));
    expect(tripAfter([...past(null), late]).levels.charge).toBeCloseTo(74, 1);
  });

  test('of a plug-in hybrid falls in the battery before the tank', () => {
    const point = (km, batteryPct, fuelPct) => ({ km, batteryPct, fuelPct });
    const { levels } = tripAfter([driveTo(95)], {
      vehicle: PHEV,
      levelPct: 20,
      battery: { levelPct: 50 },
      option: {
        levels: [point(0, 50, 20), point(35, 0, 20), point(155, 0, 0)],
      },
    });
    expect(levels).toEqual({ charge: 0, fuel: expect.closeTo(10, 1) });
  });

  test.each([
    ['25 points in 80 km', [enter(35)], 80],
    ['the same after a slip downwards', [enter(3), enter(35)], 80],
    ['the same after a slip upwards', [enter(85), enter(35)], 80],
    ['next to nothing left', [enter(1)], 50],
    ['a charge on the way', [enter(55)], 100],
    ['a charge on the way, after a slip', [enter(8), enter(85)], 100],
    ['a measure, then a charge', [enter(35), driveTo(90), enter(85)], 80],
  ])('corrected for %s sets the range', (_name, actions, rangePct) => {
    expect(tripAfter([driveTo(80), ...actions]).rangePct).toBe(rangePct);
  });

  test('corrected after too short a drive sets no range', () => {
    expect(tripAfter([driveTo(8), enter(55)]).rangePct).toBe(100);
  });

  test('corrected, governs the rest of the leg, the next charge and the next plan', () => {
    const trip = tripAfter([driveTo(80), enter(35), driveTo(112)]);
    expect(trip.levels.charge).toBeCloseTo(25, 1);
    // The 50 points planned for the next leg are now 62.5.
    expect(forecastAtHalt(trip).leaving.charge).toBe(73);
    expect(isOutOfDate(trip)).toBe(true);
    expect(requestFor(trip)).toMatchObject({
      levelPct: expect.closeTo(25, 0),
      rangePct: 80,
    });
  });
});

describe('reach', () => {
  test('is never lost by a car that does as planned, even on the last of the 90%', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1990 })), tenths => {
        const drive = tenths.sort((a, b) => a - b).map(n => driveTo(n / 10));
        expect(troubleOf(tripAfter(drive, { levelPct: 55.6 }))).toBeUndefined();
      }),
      { seed: 14, numRuns: 30 },
    );
  });

  test('once lost, returns only with the plan’s own margin', () => {
    const isOut = (...levels) =>
      statusAfter(levels.map(enter)) === 'outOfReach';
    expect([isOut(54), isOut(52), isOut(52, 54), isOut(52, 56)]).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });

  test('is judged on the last leg too, with no network', () => {
    const lastLegWith = pct => [
      [driveTo(200), leaveWith(60, at(200))].flat(),
      [driveTo(400), leaveWith(pct, at(400))].flat(),
    ];
    expect(statusAfter(lastLegWith(24))).toBe('outOfReach');
    expect(wantsOffers(tripAfter(lastLegWith(30)))).toBe(true);
    expect(wantsOffers(tripAfter(lastLegWith(40)))).toBe(false);
  });
});

describe('the chargers', () => {
  test('say nothing once their count is old', () => {
    const watch = watchAfter([count(0), driveTo(200)]);
    expect(statusOf(watch, Date.now())).toBe('waiting');
    expect(statusOf(watch, Date.now() + 3 * MINUTE_MS)).toBe('lastSeenFull');
    const driving = watchAfter([count(1)]);
    expect(statusOf(driving, Date.now() + 3 * MINUTE_MS)).toBe('unknown');
  });

  test('that fill after arrival bring other stops, and no alert', () => {
    const watch = watchAfter([count(1), driveTo(200), count(0, 'C1', 1000)]);
    expect(statusOf(watch, Date.now())).toBe('filling');
    expect(wantsOffers(watch.trip)).toBe(true);
    expect(troubleOf(watch.trip)).toBeUndefined();
  });

  test('of a busy stop that was kept alert only near it', () => {
    const kept = [
      driveTo(200),
      leaveWith(60, at(200), { keepsBusyStop: true }),
      count(0, 'C2'),
    ];
    expect(troubleOf(tripAfter([...kept, driveTo(360)]))).toBeUndefined();
    expect(troubleOf(tripAfter([...kept, driveTo(375)]))).toBe('full');
  });
});

describe('a stop off the road', () => {
  // It lies 2 km east of the road at 50 km.
  const aside = {
    destination: named('End', 100),
    option: {
      ...stopAt(52, 'C1', [50, 2]),
      furtherStops: [],
      path: pathThrough([at(0), at(50), at(50, 2), at(50), at(100)]),
      totalKm: 104,
      levels: line([0, 60], [52, 47], [52, 60], [104, 47]),
    },
  };
  const byIt = times(56, km => driveTo(km));

  test('is passed 3 km on, and its detour is not counted', () => {
    expect(statusAfter(byIt.slice(0, 51), aside)).toBe('checking');
    const watch = watchAfter([...byIt, count(2)], aside);
    expect(statusOf(watch, Date.now())).toBe('passed');
    expect(watch.trip.levels.charge).toBeCloseTo(60 - 55 / 4, 0);
  });

  test('is not passed on the way to it', () => {
    const drive = [driveTo(50), ...times(17, n => driveTo(50, n / 10))];
    expect(statusAfter(drive, aside)).toBe('checking');
  });

  test('can be skipped, or gone back to, with no network', () => {
    const skipping = tripAfter([...byIt, stopSkipped()], aside);
    expect(forecastOf(skipping)).toMatchObject([
      { goal: { kind: 'destination' }, km: expect.closeTo(45, 0) },
    ]);
    const goal = haltOf(tripAfter([], aside));
    const back = [...byIt, stopSwitched({ goal }), driveTo(54)];
    expect(statusAfter(back, aside)).toBe('checking');
  });
});

test('the rest area across the road is reached only by driving round to it', () => {
  // South for 10 km, and back on the other carriageway.
  const twin = {
    destination: named('End', -20),
    option: {
      ...stopAt(20.1, 'C1', [0, 0.1]),
      furtherStops: [],
      path: pathThrough([at(0), at(10), at(10, 0.1), at(0, 0.1), at(-20)]),
      totalKm: 40.1,
      levels: line([0, 60], [20.1, 55], [20.1, 60], [40.1, 55]),
    },
  };
  expect(tripAfter([driveTo(0.1)], twin).phase).toBe('driving');
  const round = [
    ...times(11, km => driveTo(km)),
    ...times(11, km => driveTo(10 - km, 0.1)),
  ];
  expect(tripAfter(round, twin)).toMatchObject({
    phase: 'arrived',
    levels: { charge: expect.closeTo(55, 0) },
  });

  const goal = { kind: 'charge', place: named('Twin', 200, 0.1), leavePct: 60 };
  const offline = [
    driveTo(200),
    stopSwitched({ goal }),
    fixQualityChanged('precise'),
  ];
  expect(tripAfter([...offline, driveTo(200)]).phase).toBe('driving');
});

test('a switch with no network keeps the later stops, promises nothing, and ends the link at the new stop', () => {
  const goal = {
    kind: 'charge',
    stationId: 'C3',
    place: named('C3', 150, 3),
    leavePct: 50,
  };
  const trip = tripAfter([driveTo(100), stopSwitched({ goal })]);
  const forecast = forecastOf(trip);
  expect(forecast.map(step => [step.goal.place.name, step.isRough])).toEqual([
    ['C3', true],
    ['C2', true],
    ['End', false],
  ]);
  expect(forecast[0].leaving.charge).toBeGreaterThan(90);
  expect(namesIn(handOffOf(trip))).toEqual(['C3']);
  expect(isOutOfDate(trip)).toBe(true);
});

describe('a return trip', () => {
  // Through Lunch at 50 km to Beach at 100 km, and home by the twin of a rest area at 70 km.
  const returning = stayMin => ({
    destination: named('Home', 0),
    via: [named('Lunch', 50), { ...named('Beach', 100), stayMin }],
    avoidTolls: true,
    option: {
      ...stopAt(130, 'C1', [70, 0.05], { section: 2, arriveLevelPct: 27.5 }),
      furtherStops: [],
      via: [{ atKm: 50 }, { atKm: 100 }],
      shapePoints: [20, 80].map(km => ({ ...at(km), atKm: km })),
      path: pathThrough(times(201, n => at(100 - Math.abs(100 - n)))),
      totalKm: 200,
      levels: line([0, 60], [130, 27.5], [130, 60], [200, 42.5]),
    },
  });
  const weekend = returning(DAY_MS / MINUTE_MS);
  const out = times(101, km => driveTo(km));

  test('is handed off as far as the stay, with the shape points that are ahead', () => {
    const handOff = handOffOf(tripAfter([], weekend));
    expect(namesIn(handOff)).toEqual(['shape', 'Lunch', 'shape', 'Beach']);
    expect(handOff.isTollFree).toBe(true);
    const later = tripAfter(out.slice(0, 90), weekend);
    expect(namesIn(handOffOf(later))).toEqual(['Beach']);
    expect(requestFor(later).via).toEqual([weekend.via[1]]);
  });

  test('waits through the stay and a night more, then goes on from the level entered', () => {
    const staying = [...out, after(2 * DAY_MS, timePassed())];
    expect(statusAfter(staying, weekend)).toBe('staying');
    const trip = tripAfter([...staying, leaveWith(20, at(100))], weekend);
    expect(namesIn(handOffOf(trip))).toEqual(['C1', 'Home']);
    expect(forecastAtHalt(trip).arrival.charge).toBeCloseTo(12.5, 1);
    expect(requestFor(trip).via).toEqual([]);
    expect(
      tripAfter([...out, after(4 * DAY_MS, timePassed())], weekend),
    ).toBeNull();
  });

  test('is out of reach on the way out, if the stop on the way home is', () => {
    const trip = tripAfter([enter(30)], weekend);
    expect(troubleOf(trip)).toBe('outOfReach');
    expect(forecastOf(trip).map(isShort)).toEqual([false, false, true, false]);
  });

  test('finds the car at the stay after the watch has expired', () => {
    const actions = [after(4 * HOUR_MS, timePassed()), carSighted(at(99.5))];
    const watch = watchAfter([driveTo(40), ...actions], weekend);
    expect(statusOf(watch, Date.now())).toBe('staying');
    expect(watch.trip.levels.charge).toBeCloseTo(35, 1);
    expect(tripAfter([actions[0], carSighted(at(0))], weekend).phase).toBe(
      'unwatched',
    );
  });

  test('with no stay, stops at the rest area only on the way home', () => {
    const home = times(30, km => driveTo(99 - km));
    expect(tripAfter(out, returning(0)).phase).toBe('driving');
    const trip = tripAfter([...out, ...home], returning(0));
    expect(trip.phase).toBe('arrived');
    expect(trip.levels.charge).toBeCloseTo(27.5, 0);
  });
});

describe('a new plan', () => {
  test('keeps the trip’s terms, and its target until the level has reached it', () => {
    const terms = {
      prefer: 'quickest',
      arrivePct: 40,
      cruiseKmh: 110,
      avoidTolls: true,
    };
    const once = { departAt: '2027-01-20T00:00:00Z', maxAddedMin: 5 };
    const requestAt = pct =>
      requestFor(tripAfter([enter(pct)], { targetPct: 80, ...terms, ...once }));
    const rest = {
      ...terms,
      origin: at(0),
      destination: named('End', 500),
      via: [],
      vehicle: CAR,
      rangePct: 100,
      avoidStationIds: [],
    };
    expect(requestAt(70)).toEqual({ ...rest, levelPct: 70, targetPct: 80 });
    expect(requestAt(100)).toEqual({ ...rest, levelPct: 100 });
  });

  test('keeps the battery’s target of a plug-in hybrid with a full tank', () => {
    const battery = { levelPct: 20, targetPct: 90 };
    const request = { vehicle: PHEV, levelPct: 100, targetPct: 100, battery };
    expect(requestFor(tripAfter([], request))).toMatchObject(request);
  });

  test('at a stop starts from the way in, so that the whole site is ahead', () => {
    expect(requestFor(tripAfter([driveTo(200)])).origin).toEqual({
      lat: expect.closeTo(at(199.7).lat, 4),
      lng: 127,
      heading: 180,
    });
  });
});

test('a car that is low is offered the nearest stop first, and any other the best for the whole trip', () => {
  const choice = (name, arriveLevelPct, comparedWon) => ({
    ...{ name, arriveLevelPct, comparedWon },
    ...{ stopKind: 'charge', canFinish: true, tripMin: 200 },
  });
  const order = (...choices) =>
    choices.sort(byUseNow({ vehicle: CAR })).map(({ name }) => name);
  expect(order(choice('far', 2, 20_000), choice('near', 7.6, 25_000))).toEqual([
    'near',
    'far',
  ]);
  expect(order(choice('near', 40, 25_000), choice('far', 12, 20_000))).toEqual([
    'far',
    'near',
  ]);
});

test('a tank is followed to its last stop and no farther', () => {
  const fuel = {
    vehicle: FUEL_CAR,
    option: { stopKind: 'fuel', furtherStops: [] },
  };
  expect(needsTracking(tripAfter([], fuel))).toBe(true);
  const onward = tripContinued({ departure: { levels: { fuel: 90 } } });
  expect(needsTracking(tripAfter([driveTo(200), onward], fuel))).toBe(false);
  expect(
    watchAfter([driveTo(200), onward, carSighted(at(499.5))], fuel).endedBy,
  ).toBe('arrived');
});

test('a trip keeps no position while it waits, and nothing once it is over', () => {
  const arrived = tripAfter([driveTo(80), driveTo(200)]);
  expect(arrived.position).toBeNull();
  expect(JSON.stringify(arrived)).not.toContain('"lat":37,');
  const late = after(3 * HOUR_MS + 1000, timePassed());
  expect(tripAfter([driveTo(80), late])).toMatchObject({
    phase: 'unwatched',
    position: null,
  });
  expect(tripAfter([tripStopped()])).toBeNull();
});
