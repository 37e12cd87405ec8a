import { encode } from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import { KM_PER_DEGREE } from '#rules';
import { drivenKm, kmToStop, legOf } from '@/services/guidance/legRules';
import { levelToLeaveWith } from '@/services/guidance/levelRules';
import {
  availabilityOf,
  itineraryOf,
  replacementRequest,
} from '@/services/guidance/rules';
import {
  arrivalConfirmed,
  carMoved,
  chargeCorrected,
  chargersRead,
  fixQualityChanged,
  tripContinued,
  tripStarted,
  watchExpired,
  watchSlice,
} from '@/store/slices/watchSlice';
import { EV, PHEV } from './support/samples';

/** A point this many km south and east of 37° N, 127° E. */
const at = (southKm, eastKm = 0) => {
  const lat = 37 - southKm / KM_PER_DEGREE;
  const narrowing = Math.cos((lat * Math.PI) / 180);
  return { lat, lng: 127 + eastKm / KM_PER_DEGREE / narrowing };
};
const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const pathThrough = points => encode(points.map(({ lat, lng }) => [lat, lng]));

// 400 km when full. The road runs due south, with stops at 200 and 400 km.
const CAR = { ...EV, batteryKWh: 80 };
const ROAD = pathThrough(times(1001, n => at(n / 2)));

/** The watch after `actions`, on a trip that leaves with 60% and reaches each stop with 10%. */
function watchAfter(actions, { rangePct = 100, ...request } = {}) {
  const option = {
    stopStationId: 'C1',
    stopKind: 'charge',
    stop: at(200),
    toStopKm: 200,
    leaveLevelPct: 60,
    path: ROAD,
    canFinish: true,
    furtherStops: [{ stopKind: 'charge', stop: at(400), arriveLevelPct: 10 }],
  };
  const start = tripStarted({
    request: { origin: at(0), vehicle: CAR, levelPct: 60, ...request },
    itinerary: itineraryOf({ rangePct }, option),
  });
  return [
    start,
    fixQualityChanged('precise'),
    carMoved(at(0)),
    ...actions,
  ].reduce(watchSlice.reducer, undefined).current;
}
const driveTo = km => carMoved(at(km));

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
  const stop = at(30, 30);
  const corner = [
    ...times(60, n => at(n / 2)),
    ...times(81, n => at(30, n / 2)),
  ];
  const leg = legOf({ path: pathThrough(corner), stop, toStopKm: 60 });

  test('follows the planned road, also across a gap between fixes', () => {
    expect(kmToStop({ leg, stop, position: at(10) })).toBeCloseTo(50, 0);
    expect(drivenKm(at(10), at(30, 20), leg)).toBeCloseTo(40, 0);
  });

  test('is a quarter more than the straight line on other roads', () => {
    const position = at(10, 30);
    expect(kmToStop({ leg, stop, position })).toBeCloseTo(25, 0);
    expect(drivenKm(at(0, 30), position, leg)).toBeCloseTo(12.5, 0);
  });

  test('is not counted for a parked car, nor for the jumps of approximate location', () => {
    expect(watchAfter([driveTo(0.03), driveTo(0)]).levels.chargePct).toBe(60);
    const jumps = [fixQualityChanged('approximate'), driveTo(3), driveTo(0)];
    expect(watchAfter(jumps).levels.chargePct).toBe(60);
  });

  test('an approximate fix at the stop is no arrival, but the driver’s word is', () => {
    const near = [fixQualityChanged('approximate'), driveTo(200)];
    expect(watchAfter(near).state).toBe('watching');
    const { endedBy, levels } = watchAfter([driveTo(100), arrivalConfirmed()]);
    expect(endedBy).toBe('arrived');
    expect(levels.chargePct).toBeCloseTo(10, 0);
  });
});

describe('the level', () => {
  test('falls faster in the cold', () => {
    const { levels } = watchAfter([driveTo(80)], { rangePct: 80 });
    expect(levels.chargePct).toBeCloseTo(35, 1);
  });

  test('counts from the stop when the trip is continued some way past it', () => {
    const onward = tripContinued({
      origin: at(200),
      levels: { chargePct: 60 },
      itinerary: { visits: [{ kind: 'charge', stop: at(400) }], leg: null },
    });
    const precise = fixQualityChanged('precise');
    const watch = watchAfter([driveTo(200), onward, precise, driveTo(216)]);
    expect(watch.levels.chargePct).toBeCloseTo(55, 1);
  });

  test('of a plug-in hybrid falls in the battery before the tank', () => {
    const { levels } = watchAfter([driveTo(95)], {
      vehicle: PHEV,
      levelPct: 20,
      battery: { levelPct: 50 },
    });
    expect(levels).toEqual({ chargePct: 0, fuelPct: expect.closeTo(10, 1) });
  });

  test.each([
    ['25 points in 80 km', [driveTo(80), chargeCorrected(35)], 80],
    [
      'the same after a typo',
      [driveTo(80), ...[3, 35].map(chargeCorrected)],
      80,
    ],
    ['next to nothing left', [driveTo(80), chargeCorrected(1)], 50],
    ['too short a drive to tell', [driveTo(8), chargeCorrected(55)], 100],
    ['a charge on the way', [driveTo(80), chargeCorrected(55)], 100],
    ['more than at the start', [driveTo(80), chargeCorrected(90)], 100],
  ])('corrected for %s sets the range', (_name, actions, rangePct) => {
    expect(watchAfter(actions).rangePct).toBe(rangePct);
  });

  test('corrected, governs the rest of the leg, the next charge and the next plan', () => {
    const watch = watchAfter([driveTo(80), chargeCorrected(35), driveTo(112)]);
    expect(watch.levels.chargePct).toBeCloseTo(25, 1);
    // The 50 points planned for the next leg are now 62.5.
    expect(levelToLeaveWith(watch)).toBe(73);
    expect(replacementRequest(watch)).toMatchObject({
      levelPct: 25,
      rangePct: 80,
    });
  });
});

describe('reach', () => {
  test('is never lost by a car that does as planned, even on the last of the 90%', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: 1, max: 1990 })), tenths => {
        const drive = tenths.sort((a, b) => a - b).map(n => driveTo(n / 10));
        expect(watchAfter(drive, { levelPct: 55.6 }).outOfReachAt).toBeNull();
      }),
      { seed: 14, numRuns: 50 },
    );
  });

  test('once lost, returns only with the plan’s own margin', () => {
    const isOut = (...levels) =>
      watchAfter(levels.map(chargeCorrected)).outOfReachAt !== null;
    expect([isOut(54), isOut(52), isOut(52, 54), isOut(52, 56)]).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});

test('a replacement keeps the trip’s terms, and its target until the level has reached it', () => {
  const terms = { prefer: 'quickest', arrivePct: 40, filters: { minKw: 100 } };
  const once = { departAt: '2027-01-20T00:00:00Z', maxAddedMin: 5 };
  const requestAt = pct =>
    replacementRequest(
      watchAfter([chargeCorrected(pct)], { targetPct: 80, ...terms, ...once }),
    );
  const rest = {
    ...terms,
    origin: at(0),
    vehicle: CAR,
    rangePct: 100,
    avoidStationIds: ['C1'],
  };
  expect(requestAt(70)).toEqual({ ...rest, levelPct: 70, targetPct: 80 });
  expect(requestAt(100)).toEqual({ ...rest, levelPct: 100 });
});

test('a plug-in hybrid with a full tank is still offered chargers up to its target', () => {
  const battery = { levelPct: 20, targetPct: 90 };
  const request = { vehicle: PHEV, levelPct: 100, targetPct: 100, battery };
  expect(replacementRequest(watchAfter([], request))).toMatchObject(request);
});

test('at a full station, others are sought from the way in, so that the whole site is ahead', () => {
  const counts = { total: 2, available: 0, unknown: 0 };
  const full = chargersRead({ stationId: 'C1', counts });
  expect(replacementRequest(watchAfter([full, driveTo(200)])).origin).toEqual({
    lat: expect.closeTo(at(199.7).lat, 4),
    lng: 127,
    heading: 180,
  });
});

test('an option with no stop starts no watch, and ends an older one', () => {
  const start = tripStarted({
    request: { vehicle: CAR, levelPct: 100 },
    itinerary: itineraryOf(
      {},
      { stop: null, stopKind: null, furtherStops: [] },
    ),
  });
  expect(watchSlice.reducer(undefined, start).current).toBeNull();
  expect(watchAfter([start])).toMatchObject({ endedBy: 'noStop' });
});

test.each([driveTo(200), watchExpired()])(
  'a watch ended by $type keeps its trip, and nowhere that the car has been',
  action => {
    const watch = watchAfter([driveTo(80), action]);
    expect(watch).toMatchObject({ state: 'ended', request: { vehicle: CAR } });
    expect(JSON.stringify(watch).match(/"lat":[\d.]+/g)).toEqual(
      [at(200), at(400)].map(({ lat }) => `"lat":${lat}`),
    );
  },
);
