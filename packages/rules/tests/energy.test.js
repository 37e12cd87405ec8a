import { legKWh, levelAtKm, speedFactor } from '#rules';

const IONIQ_5 = { batteryKWh: 83.6, kmPerKWh: 5.5 };

test('a battery uses 1.38 times as much at 120 km/h as at 90, and never under 0.9 of its entered use', () => {
  expect(speedFactor(120) / speedFactor(90)).toBeCloseTo(1.38, 2);
  expect([30, 60, 87].map(speedFactor)).toEqual([0.9, 0.9, 0.9]);
  expect(speedFactor(105)).toBeCloseTo(1.0825, 6);
});

test('a leg counts its expressway at the usual speed, the rest as ordinary roads, and both in the cold', () => {
  const leg = { km: 110, expresswayKm: 55 };
  expect(legKWh(IONIQ_5, leg)).toBeCloseTo(9 + 10.825, 6);
  expect(legKWh(IONIQ_5, leg, { cruiseKmh: 120, rangePct: 80 })).toBeCloseTo(
    (9 + 12.7) / 0.8,
    6,
  );
});

test('800 m up takes 5.9 kWh whatever the season, and 800 m down gives back 4.25', () => {
  const hill = (climbM, rangePct) =>
    legKWh(IONIQ_5, { km: 0, climbM }, { rangePct });
  expect([hill(800, 100), hill(800, 80), hill(-800, 100)]).toEqual([
    expect.closeTo(5.9, 2),
    expect.closeTo(5.9, 2),
    expect.closeTo(-4.25, 2),
  ]);
});

test('levels are read between their points, on arrival at a stop, and held past both ends', () => {
  const levels = [
    { km: 0, pct: 50 },
    { km: 100, pct: 20 },
    { km: 100, pct: 80 },
    { km: 200, pct: 40 },
  ];
  expect([-1, 0, 50, 100, 150, 250].map(km => levelAtKm(levels, km))).toEqual([
    50, 50, 35, 20, 60, 40,
  ]);
});
