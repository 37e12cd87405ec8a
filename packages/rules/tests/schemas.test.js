import {
  describeProblem,
  parseTypedNumber,
  textField,
  planRequestSchema,
  vehicleSchema,
} from '#rules';

const CAR = { powertrain: 'ICE', fuelType: 'gasoline', tankL: 50, kmPerL: 12 };
const TRIP = {
  origin: { lat: 37.5, lng: 127 },
  destination: { lat: 35.2, lng: 129 },
  levelPct: 20,
  targetPct: 80,
  vehicle: CAR,
};

function firstProblem(schema, input) {
  try {
    schema.validateSync(input);
    return null;
  } catch ({ path, message }) {
    return `${path}: ${describeProblem(message)}`;
  }
}

test.each([
  [{}, null],
  [{ levelPct: 0, targetPct: 100 }, null],
  [{ levelPct: -1 }, 'levelPct: Must be a number from 0 to 100'],
  [{ levelPct: true }, 'levelPct: Must be a number from 0 to 100'],
  [{ levelPct: null }, 'levelPct: Must be a number from 0 to 100'],
  [
    { targetPct: 20 },
    'targetPct: Must be above the current level and at most 100',
  ],
  [
    { vehicle: { ...CAR, tankL: 10 } },
    'vehicle.tankL: Must be a number from 20 to 150',
  ],
  [{ vehicle: { ...CAR, batteryKWh: 1 } }, null],
  [
    {
      vehicle: {
        powertrain: 'EV',
        batteryKWh: 77,
        kmPerKWh: 5,
        connectors: [],
      },
    },
    'vehicle.connectors: Choose at least one',
  ],
  [{ card: { type: 'member' } }, 'card.operator: Required'],
  [
    { departAt: '2026-02-30T09:00:00Z' },
    expect.stringMatching(/^departAt: Must be a time/),
  ],
  [
    { departAt: '2026-08-01 09:00' },
    expect.stringMatching(/^departAt: Must be a time/),
  ],
  [
    { avoidStationIds: Array(5000).fill('A') },
    'avoidStationIds: Must hold at most 20 items',
  ],
])('a plan request with %j', (change, expected) => {
  expect(firstProblem(planRequestSchema, { ...TRIP, ...change })).toEqual(
    expected,
  );
});

test("a vehicle keeps its own powertrain's figures only, read from typed text", () => {
  const typed = {
    ...CAR,
    nickname: ' 출근차 ',
    modelName: 'K5',
    year: '2021',
    kmPerL: '12,5',
  };
  expect(
    vehicleSchema.validateSync({
      ...typed,
      batteryKWh: '77',
      connectors: ['nacs'],
    }),
  ).toEqual({
    ...typed,
    nickname: '출근차',
    year: 2021,
    kmPerL: 12.5,
  });
});

test('no pattern sees more of a text than its limit allows', () => {
  const seen = [];
  const field = textField(5).test(text => seen.push(text) > 0);
  expect(field.validateSync('  short  ')).toBe('short');
  expect(() =>
    field.validateSync('x'.repeat(200_000), { abortEarly: false }),
  ).toThrow();
  expect(seen).toEqual(['short', 'xxxxxx']);
  expect(parseTypedNumber('0'.repeat(200_000))).toBeNaN();
});
