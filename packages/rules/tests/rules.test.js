import fc from 'fast-check';
import {
  amountToBuy,
  cardTypeAt,
  countChargers,
  dayChangeWon,
  feeRateFor,
  koreanDate,
  MINUTE_MS,
  parseTypedNumber,
  passesFuelFilters,
  rangeKm,
  stopCostWon,
  straightKm,
} from '#rules';

test('the amount, range and cost formulas', () => {
  const tank = { capacity: 50, economy: 12 };
  expect(amountToBuy(tank, 20, 80)).toBe(30);
  expect(rangeKm(tank, 20)).toBe(120);
  expect(stopCostWon(10, 1670, 6, 12)).toBe(17535);
  expect(stopCostWon(50, 1670, 6, 12)).toBe(84335);
});

test('a degree of latitude is 111.2 km', () => {
  expect(straightKm({ lat: 36, lng: 127 }, { lat: 37, lng: 127 })).toBeCloseTo(
    111.2,
    1,
  );
});

test('the day changes at midnight in Korea', () => {
  expect(koreanDate('2026-07-31T14:59:59Z')).toBe('2026-07-31');
  expect(koreanDate('2026-07-31T15:00:00Z')).toBe('2026-08-01');
});

test('a day-over-day change needs both days', () => {
  const station = {
    prices: { gasoline: 1620, diesel: 1500 },
    prevPrices: { gasoline: 1630 },
  };
  expect(dayChangeWon(station, 'gasoline')).toBe(-10);
  expect(dayChangeWon(station, 'diesel')).toBeNull();
});

test('an unknown amenity does not pass its filter', () => {
  expect(passesFuelFilters({ hasCarWash: null }, { carWash: true })).toBe(
    false,
  );
  expect(passesFuelFilters({ hasCarWash: null }, {})).toBe(true);
});

test('only fresh, unrestricted chargers with the right connector count as available', () => {
  const now = Date.parse('2026-09-01T00:00:00Z');
  const charger = (ageMin, more) => ({
    connectors: ['dcCombo'],
    status: 'available',
    statusAt: now - ageMin * MINUTE_MS,
    ...more,
  });
  const chargers = [
    charger(29),
    charger(31),
    charger(0, { restricted: true }),
    charger(0, { connectors: ['chademo'] }),
  ];
  expect(
    countChargers(chargers, { connectors: ['dcCombo'] }, now),
  ).toMatchObject({
    total: 2,
    available: 1,
    unknown: 1,
  });
});

describe('fees', () => {
  const rate = (validFrom, minKw, maxKw, wonPerKWh) => ({
    operator: 'XX',
    cardType: 'member',
    speed: null,
    validFrom,
    minKw,
    maxKw,
    wonPerKWh,
  });
  const rates = [
    rate('2026-08-01', 100, null, 350),
    rate('2026-08-01', null, 100, 320),
    rate('2024-01-01', 100, null, 340),
  ];
  const won = (kw, date) =>
    feeRateFor(rates, {
      operator: 'XX',
      cardType: 'member',
      speed: 'fast',
      kw,
      date,
    })?.wonPerKWh;

  test('the band and the date choose the rate, and none is guessed', () => {
    expect(won(100, '2026-07-31')).toBe(340);
    expect(won(100, '2026-08-01')).toBe(350);
    expect(won(99, '2026-08-01')).toBe(320);
    expect(won(99, '2026-07-31')).toBeUndefined();
    expect(won(null, '2026-08-01')).toBeUndefined();
  });

  test('a member card roams at other operators', () => {
    const card = { type: 'member', operator: 'XX' };
    expect([cardTypeAt('XX', card), cardTypeAt('YY', card)]).toEqual([
      'member',
      'roaming',
    ]);
    expect([cardTypeAt('YY'), cardTypeAt('YY', { type: 'ministry' })]).toEqual([
      'member',
      'ministry',
    ]);
  });
});

describe('typed numbers', () => {
  test.each([
    ['12,5', 12.5],
    [' 77 ', 77],
    ['1,600', 1600],
    ['７７', 77],
    ['1 2', NaN],
    ['0,125', NaN],
    ['1,6,0', NaN],
    ['1e3', NaN],
    ['0x20', NaN],
    ['50L', NaN],
  ])('%j is %d', (typed, meant) => {
    expect(parseTypedNumber(typed)).toBe(meant);
  });

  test('a number reads back from its Korean spelling, and from a decimal comma', () => {
    fc.assert(
      fc.property(fc.nat(9_999_999), hundredths => {
        const value = hundredths / 100;
        expect(parseTypedNumber(value.toLocaleString('ko-KR'))).toBe(value);
        expect(parseTypedNumber(String(value).replace('.', ','))).toBe(value);
      }),
      { seed: 1 },
    );
  });
});
