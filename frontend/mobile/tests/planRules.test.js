import fc from 'fast-check';
import { i18n } from '@/i18n';
import { layOutChart, stopNear } from '@/screens/PlanResult/detourLayout';
import { noticesFor } from '@/services/planning/noticeWording';
import { compareOptions } from '@/services/planning/wording';

const t = i18n.getFixedT('en');

describe('the sentence on how the options differ', () => {
  const option = (
    kind,
    [costWon, totalMin, totalChargeMin = 0, stopKind = 'fuel'],
  ) => ({
    kind,
    costWon,
    canFinish: true,
    directMin: 230,
    totalMin,
    totalChargeMin,
    stopKind,
  });
  test.each([
    [
      [49_000, 251],
      [49_280, 240],
      'Recommended is ₩280 cheaper, 11 min longer.',
    ],
    [
      [50_000, 251],
      [49_000, 240],
      'Highway-first is ₩1,000 cheaper and 11 min quicker.',
    ],
    [
      [49_000, 240.2],
      [49_280, 239.8],
      'Recommended is ₩280 cheaper and takes as long.',
    ],
    [
      [9000, 240, 60],
      [9000, 250, 30],
      'Highway-first is 20 min quicker for the same cost.',
    ],
    [[9000, 240], [9000, 240], 'Both cost the same and take as long.'],
    [[null, 240], [9000, 250], 'Recommended is 10 min quicker.'],
    [[3000, 240, 70, 'charge'], [49_000, 250], 'Highway-first is 1 h quicker.'],
  ])('%j against %j', (first, second, sentence) => {
    expect(
      compareOptions(t, {
        options: [option('recommended', first), option('highway', second)],
      }),
    ).toBe(sentence);
  });
});

test('an option gets its own notices, the gravest first', () => {
  const option = {
    kind: 'recommended',
    stopKind: 'charge',
    costWon: null,
    totalChargeMin: 400,
    hoursUnknown: true,
    stop: { hoursText: '상이' },
    gap: { fromKm: 120, toKm: 390 },
  };
  const notes = [
    { code: 'highwayTooSlow' },
    { code: 'pickNotEligible', kinds: ['highway'] },
    { code: 'slowFallback', kinds: ['recommended'] },
  ];
  expect(noticesFor(t, { notes }, option).map(({ text }) => text)).toEqual([
    expect.stringContaining('between 120 km and 390 km'),
    expect.stringContaining('6 h 40 min'),
    expect.stringContaining('rate is not known'),
    'Check the opening hours: 상이',
  ]);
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
