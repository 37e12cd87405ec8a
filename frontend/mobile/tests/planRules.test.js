import fc from 'fast-check';
import { MOST_VIAS, planRequestSchema } from '#rules';
import { i18n } from '@/i18n';
import { layOutChart, stopNear } from '@/screens/PlanResult/detourLayout';
import {
  overlaps,
  plateOf,
  projectionOf,
  withLabelSides,
} from '@/screens/PlanResult/labelSides';
import {
  compareOptions,
  compareTrips,
} from '@/services/planning/comparisonWording';
import {
  factorsOf,
  noticesFor,
  remarksOn,
} from '@/services/planning/noticeWording';
import { reasonsFor, standingText } from '@/services/planning/reasonWording';
import { planRequest } from '@/services/planning/requestRules';
import {
  callMoved,
  callRemoved,
  callsIn,
  hasRoomForVia,
  placesToPlan,
  reversed,
} from '@/services/planning/routeRules';
import {
  betterStopThan,
  callsOf,
  lowArrivalPct,
} from '@/services/planning/rules';
import { describeRoads } from '@/services/planning/wording';
import { planSlice } from '@/store/slices/planSlice';
import { EV, PHEV, SEOUL } from './support/samples';

const t = i18n.getFixedT('en');

const trip = (comparedWon, tripMin, more) => ({
  stop: {},
  stopStationId: `stop of ${comparedWon} and ${tripMin}`,
  furtherStops: [],
  stopKind: 'fuel',
  stopCount: 1,
  canFinish: true,
  costWon: 40_000,
  extraTollWon: 0,
  tripWon: comparedWon,
  comparedWon,
  tripMin,
  ...more,
});

test.each([
  [
    trip(49_000, 251),
    trip(52_280, 240),
    'Highway-first saves about ₩3,300 for 11 min more.',
  ],
  [
    trip(49_000, 240),
    trip(50_000, 251),
    'Highway-first is about ₩1,000 cheaper and 11 min quicker.',
  ],
  [
    trip(49_400, 240),
    trip(49_000, 259),
    'Highway-first saves 19 min for about ₩400 more.',
  ],
  [
    trip(49_000, 240.2),
    trip(49_280, 239.8),
    'Highway-first is about ₩300 cheaper and takes as long.',
  ],
  [
    trip(9020, 240),
    trip(9000, 260),
    'Highway-first is 20 min quicker for about the same cost.',
  ],
  [
    trip(9000, 240),
    trip(9010, 240),
    'Both cost about the same and take as long.',
  ],
  [
    trip(9500, 300),
    trip(9000, 240),
    'Recommended is about ₩500 cheaper and 1 h quicker.',
  ],
  [trip(null, 250), trip(null, 240), 'Recommended is 10 min quicker.'],
  [
    trip(9030, 240, { stopStationId: 'A' }),
    trip(9000, 241, { stopStationId: 'A' }),
    'Both take the same roads and stops.',
  ],
  [
    trip(9000, 240, { stopStationId: 'A' }),
    trip(9400, 240, { stopStationId: 'A' }),
    'Highway-first is about ₩400 cheaper and takes as long.',
  ],
  [trip(null, 240), trip(null, 250), 'Highway-first is 10 min quicker.'],
  [
    trip(9000, 250),
    trip(null, 240),
    'Only Highway-first has a known price at every stop.',
  ],
  [
    trip(9000, 250),
    trip(null, 200, { canFinish: false }),
    'Only Highway-first reaches the destination.',
  ],
  [
    trip(60_000, 240),
    trip(60_709, 257, { costWon: 39_809, extraTollWon: 900 }),
    'Counting the extra toll, Highway-first is about ₩700 cheaper and 17 min quicker.',
  ],
  [
    trip(60_000, 240),
    trip(60_985, 240, { costWon: 39_857, tripWon: 59_857 }),
    'Counting the fuel left on arrival, Highway-first is about ₩1,000 cheaper and takes as long.',
  ],
])(
  'the suggested option is explained by its whole trip: %#',
  (best, other, sentence) => {
    const options = [
      { kind: 'recommended', ...other },
      { kind: 'highway', ...best },
    ];
    expect(compareOptions(t, { options, suggested: 'highway' })).toBe(sentence);
  },
);

test('a cheaper first stop with a dearer trip is called dearer', () => {
  const choice = trip(60_985, 235, { costWon: 39_857, stopCount: 2 });
  expect(compareTrips(t, choice, trip(60_000, 240))).toBe(
    'About ₩1,000 more · 5 min quicker · 2\u00a0stops',
  );
});

test('a better stop is pointed out only when its gain is worth a tap', () => {
  const better = trip(60_100, 238, { tags: ['bestValue'] });
  const option = trip(60_000, 240, { alternatives: [better] });
  expect(betterStopThan(option, 'balanced')).toBeUndefined();
  expect(betterStopThan(option, 'quickest')).toBe(better);
  better.canFinish = false;
  expect(betterStopThan(option, 'quickest')).toBeUndefined();
});

test('a saving is stated net of the toll', () => {
  const option = {
    ...trip(60_000, 240, { extraTollWon: 900 }),
    alternatives: [],
    saving: { won: -709, stopStationId: 'A', name: '쉼터', unitPriceWon: 1644 },
  };
  expect(reasonsFor(t, option).map(({ text }) => text)).toEqual([
    'With the extra toll, costs ₩709 more than 쉼터 (₩1,644/L), the cheapest stop with no detour.',
  ]);
});

test.each([
  [{}, /^This is the only stop/],
  [{ lowerPriceLost: { reason: 'slower' } }, /of the stops that suit/],
  [{ eligibleCount: 9 }, /^The lowest cost of the 9/],
  [
    { eligibleCount: 9, chart: [{ costWon: 39_000 }] },
    /of the stops that suit/,
  ],
  [{ eligibleCount: 9, chosenBy: 'total' }, /^It gives the best balance/],
  [{ picked: true }, /^You picked/],
])(
  'a stop is called the only or the cheapest one only if it is: %j',
  (facts, words) => {
    const alone = {
      chosenBy: 'cost',
      eligibleCount: 1,
      alternatives: [],
      chart: [],
    };
    expect(
      standingText(t, trip(0, 0, { ...alone, ...facts }), 'balanced'),
    ).toMatch(words);
  },
);

test('speed, a climb and a holiday get a few words, and the assumptions the small print', () => {
  const notes = [
    { code: 'speedCutsRange', cruiseKmh: 120, pct: 21.3 },
    { code: 'climbCutsRange', climbM: 1210, pct: 9, kinds: ['recommended'] },
    { code: 'tollFreeHoliday', kinds: ['highway'] },
    { code: 'hiPassAssumed' },
    { code: 'noHeights' },
  ];
  const option = {
    kind: 'recommended',
    via: [{ stayMin: 0, atKm: 90, arriveLevelPct: 40, leaveLevelPct: 40 }],
    levels: [0, 80].map(batteryPct => ({ km: 90, fuelPct: 40, batteryPct })),
  };
  expect(factorsOf(t, { notes }, option).map(({ label }) => label)).toEqual([
    '120\u00a0km/h: 21% less range',
    '1,210 m climb uses 9%',
  ]);
  expect(remarksOn(t, { notes }, option)).toEqual(
    ['live traffic', 'top up at a via', 'Hi-Pass', 'Hills'].map(part =>
      expect.stringContaining(part),
    ),
  );
});

test('a card names the roads that tell it from the other, in driving order', () => {
  const shared = ['올림픽대로', '경부고속도로', '영동고속도로'];
  const roads = [...shared, '국도 3호선', '경부고속도로'];
  expect(describeRoads({ roads }, { roads: shared })).toBe(
    '올림픽대로 · 경부고속 · 국도\u00a03호선',
  );
});

test('stops and vias come in driving order, and a low arrival at any of them is found', () => {
  const option = {
    stop: {},
    section: 1,
    arriveLevelPct: 12,
    furtherStops: [{ section: 2, arriveLevelPct: 9.6 }],
    via: [{ arriveLevelPct: 40 }, { arriveLevelPct: 4.2 }],
    destinationLevelPct: null,
    levels: [{ pct: 60 }],
  };
  expect(callsOf(option).map(call => call.letter ?? call.number)).toEqual([
    'A',
    1,
    'B',
    2,
  ]);
  expect([10, 4].map(reserve => lowArrivalPct(option, reserve))).toEqual([
    4,
    null,
  ]);
});

test('however a route is edited, each stay goes with its place and the request is valid', () => {
  const placeAt = at => ({
    name: `P${at}`,
    lat: 35 + at / 10,
    lng: 127,
    stayMin: at,
  });
  const edit = fc.tuple(
    fc.constantFrom(callMoved, callRemoved, reversed),
    fc.nat(),
    fc.nat(),
  );
  fc.assert(
    fc.property(fc.boolean(), fc.array(edit), (returns, edits) => {
      let route = { origin: SEOUL, via: [], destination: placeAt(0), returns };
      while (hasRoomForVia(route))
        route.via.push(placeAt(route.via.length + 1));
      expect(placesToPlan(route).via).toHaveLength(MOST_VIAS);
      for (const [change, from, to] of edits) {
        const { length } = callsIn(route);
        if (change === callRemoved && length === 1) continue;
        route = { ...route, ...change(route, from % length, to % length) };
        expect(new Set(callsIn(route)).size).toBe(
          length - Number(change === callRemoved),
        );
      }
      const { via = [], destination } = planRequestSchema.validateSync({
        ...placesToPlan(route),
        levelPct: 50,
        vehicle: EV,
      });
      for (const { name, stayMin } of via)
        if (stayMin) expect(name).toBe(`P${stayMin}`);
      expect(destination.lat).toBe(
        (returns ? route.origin : route.destination).lat,
      );
    }),
    { seed: 2 },
  );
});

test('no price label covers the start of the route, in any direction and however near the stop', () => {
  const offset = fc.integer({ min: -200, max: 200 }).map(steps => steps / 100);
  const early = fc.integer({ min: 0, max: 20 });
  fc.assert(
    fc.property(offset, offset, early, early, (north, east, ...stopsAt) => {
      const fitTo = Array.from({ length: 101 }, (_, at) => ({
        lat: SEOUL.lat + (north * at) / 100,
        lng: SEOUL.lng + east * Math.sqrt(at / 100),
      }));
      const map = { fitTo, width: 390, height: 190 };
      const project = projectionOf(map);
      const [, ...pins] = withLabelSides(
        [
          { ...SEOUL, kind: 'origin' },
          ...stopsAt.map(at => ({
            ...fitTo[at],
            kind: 'charge',
            label: '₩348.4/kWh',
          })),
        ],
        map,
      );
      const start = { ...project(SEOUL), width: 16, height: 16 };
      for (const pin of pins)
        expect(overlaps(plateOf(project(pin), pin), start)).toBe(false);
    }),
    { seed: 3, numRuns: 300 },
  );
});

test('an option gets its own notices, the gravest first, also about its later stops', () => {
  const option = {
    kind: 'recommended',
    stopKind: 'charge',
    canFinish: true,
    stopCount: 2,
    unitPriceWon: 324.4,
    totalChargeMin: 400,
    hoursUnknown: true,
    stop: { hoursText: '상이' },
    backup: {},
    furtherStops: [
      {
        stop: { name: '외딴곳', operator: 'EV' },
        unitPriceWon: null,
        backup: null,
      },
    ],
  };
  const notes = [
    { code: 'lowCoverage', placed: 412, total: 10_773 },
    { code: 'highwayTooSlow' },
    { code: 'belowArriveLevel', kinds: ['highway'] },
    ...['slowFallback', 'noBackup', 'belowReserve'].map(code => ({
      code,
      kinds: ['recommended'],
    })),
  ];
  const textsWith = request =>
    noticesFor(t, { notes, reservePct: 10 }, option, request).map(
      ({ text }) => text,
    );
  expect(textsWith({})).toEqual(
    [
      'below your 10% reserve',
      '6 h 40 min',
      'If 외딴곳 is out of order',
      'rate is not known',
      'Check the opening hours: 상이',
      'Only 412 of 10,773',
    ].map(part => expect.stringContaining(part)),
  );
  const textWithCardOf = operator =>
    textsWith({ card: { type: 'member', operator } })[3];
  expect(textWithCardOf('PI')).toContain('may not work');
  expect(textWithCardOf('EV')).toContain('rate is not known');
});

test('a departure that has passed means now, and a car gets only the settings that are its own', () => {
  const { draft, preferences } = planSlice.getInitialState();
  const requestFor = vehicle =>
    planRequestSchema.validateSync(
      planRequest(
        {
          vehicle,
          levels: { levelPct: 50 },
          preferences: { ...preferences, homeWonPerKWh: 200 },
          draft: {
            ...draft,
            origin: SEOUL,
            destination: SEOUL,
            departAt: Date.UTC(2027, 1, 20),
            rangePctByVehicle: { [EV.id]: 70 },
            limits: { ...draft.limits, charge: { minKw: 100 } },
          },
        },
        Date.UTC(2027, 2, 20),
      ),
    );
  const settingsOf = ({ departAt, rangePct, homeWonPerKWh, filters }) => [
    departAt,
    rangePct,
    homeWonPerKWh,
    filters.minKw,
  ];
  expect(settingsOf(requestFor(EV))).toEqual([undefined, 70, undefined, 100]);
  expect(settingsOf(requestFor(PHEV))).toEqual([undefined, 90, 200, undefined]);
});

test('every numbered stop is on the chart and can be tapped, however the stops crowd', () => {
  const box = { left: 52, right: 274, top: 28, bottom: 180 };
  const crowded = fc.record({
    detourKm: fc.constantFrom(0, 0.05, 1, 12),
    unitPriceWon: fc.constantFrom(324.4, 393.1, 1620, 1621, 2400),
  });
  fc.assert(
    fc.property(
      fc.array(crowded, { minLength: 2, maxLength: 40, size: 'max' }),
      field => {
        const stops = field.map((stop, at) => ({
          ...stop,
          stopStationId: `S${at}`,
        }));
        const ids = stops.slice(0, 6).map(stop => stop.stopStationId);
        const layout = layOutChart(stops, ids, box);
        expect(layout.badges.map(badge => stopNear(layout, badge))).toEqual(
          ids,
        );
        for (const { x, y } of [...layout.dots, ...layout.badges])
          expect([
            x >= box.left,
            x <= box.right,
            y >= box.top,
            y <= box.bottom,
          ]).not.toContain(false);
      },
    ),
    { seed: 4, numRuns: 300 },
  );
});
