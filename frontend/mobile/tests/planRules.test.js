import fc from 'fast-check';
import { planRequestSchema } from '#rules';
import { i18n } from '@/i18n';
import { layOutChart, stopNear } from '@/screens/PlanResult/detourLayout';
import {
  compareOptions,
  compareTrips,
} from '@/services/planning/comparisonWording';
import { noticesFor } from '@/services/planning/noticeWording';
import { reasonsFor } from '@/services/planning/reasonWording';
import { planRequest } from '@/services/planning/requestRules';
import { betterStopThan } from '@/services/planning/rules';
import { planSlice } from '@/store/slices/planSlice';
import { EV, PHEV, SEOUL } from './support/samples';

const t = i18n.getFixedT('en');

const trip = (comparedWon, tripMin, more) => ({
  stop: {},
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
});

test('a saving is stated net of the toll, and a stop is the cheapest only if no other on the chart is', () => {
  const option = {
    ...trip(60_000, 240, { extraTollWon: 900 }),
    eligibleCount: 1,
    alternatives: [],
    chart: [{ costWon: 39_000 }, { costWon: 40_000 }],
    saving: { won: -709, stopStationId: 'A', name: '쉼터', unitPriceWon: 1644 },
  };
  expect(reasonsFor(t, option).map(({ text }) => text)).toEqual([
    'With the extra toll, costs ₩709 more than 쉼터 (₩1,644/L), the cheapest stop with no detour.',
  ]);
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
      { stop: { name: '외딴곳' }, unitPriceWon: null, backup: null },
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
  expect(textsWith({ card: {} })[3]).toContain('may not work');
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
    unitPriceWon: fc.constantFrom(324.4, 1620, 1621, 2400),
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
