import { defaultRangePct, vehicleRangePct, vehicleSchema } from '#rules';

const EV = {
  nickname: 'Mine',
  modelName: 'Some EV',
  year: 2024,
  powertrain: 'EV',
  batteryKWh: 77,
  kmPerKWh: 5,
  connectors: ['dcCombo'],
};

test('a car’s own cold range replaces the default, by half in November and March', () => {
  const times = [
    '2026-10-31T14:59:00Z',
    '2026-10-31T15:00:00Z',
    '2027-01-15T00:00:00Z',
    '2027-03-15T00:00:00Z',
  ];
  const rangesOf = vehicle => times.map(time => vehicleRangePct(vehicle, time));
  expect(rangesOf({ ...EV, coldRangePct: 70 })).toEqual([100, 85, 70, 85]);
  expect(rangesOf(EV)).toEqual([100, 90, 80, 90]);
  expect(rangesOf(EV)).toEqual(
    times.map(time => defaultRangePct('charge', time)),
  );
  expect(rangesOf({ powertrain: 'HEV' })).toEqual([100, 100, 100, 100]);
});

test('a model year may be next year, and no later', () => {
  const thisYear = new Date(Date.now() + 9 * 3_600_000).getUTCFullYear();
  expect(
    [thisYear + 1, thisYear + 2, 2099].map(year =>
      vehicleSchema.isValidSync({ ...EV, year }),
    ),
  ).toEqual([true, false, false]);
});
