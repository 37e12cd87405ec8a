import { chargerRate, groupRates } from '#rules';

const rate = (wonPerKWh, terms) => ({
  operator: 'XX',
  cardType: 'member',
  speed: null,
  minKw: null,
  maxKw: null,
  validFrom: '2026-08-01',
  wonPerKWh,
  ...terms,
});

const wonAt = (rates, { kw = 50, card, date = '2026-09-01' } = {}) =>
  chargerRate(
    groupRates(rates),
    { operator: 'XX', speed: kw < 30 ? 'slow' : 'fast', kw },
    card,
    date,
  )?.wonPerKWh;

const orders = items =>
  items.length < 2
    ? [items]
    : items.flatMap((item, at) =>
        orders(items.toSpliced(at, 1)).map(rest => [item, ...rest]),
      );

test('overlapping rates of one date resolve to the narrowest, in whatever order they come', () => {
  const rates = [
    rate(410),
    rate(450, { speed: 'fast' }),
    rate(500, { speed: 'fast', minKw: 50, maxKw: 100 }),
    rate(380, { minKw: 200 }),
  ];
  for (const order of orders(rates))
    expect([7, 30, 50, 100, 200].map(kw => wonAt(order, { kw }))).toEqual([
      410, 450, 500, 450, 380,
    ]);
});

test('a later rate outranks a narrower one, and any dated rate an undated one', () => {
  const rates = [
    rate(300, { minKw: 50, maxKw: 51, validFrom: null }),
    rate(310, { minKw: 50, maxKw: 100, validFrom: '2024-01-01' }),
    rate(320),
  ];
  expect(
    ['2023-12-31', '2026-07-31', '2026-08-01'].map(date =>
      wonAt(rates, { date }),
    ),
  ).toEqual([300, 310, 320]);
});

describe('a card', () => {
  const roaming = { cardType: 'roaming', validFrom: null };
  const rates = [
    rate(300),
    rate(347, { cardType: 'ministry' }),
    rate(360, { ...roaming, issuer: 'AA', issuerName: 'Alpha', maxKw: 100 }),
    rate(370, { ...roaming, issuer: 'Beta' }),
  ];
  const member = operator => ({ type: 'member', operator });

  test.each([
    [undefined, 300],
    [member('XX'), 300],
    [{ type: 'ministry' }, 347],
    [member('AA'), 360],
    [member('Alpha'), 360],
    [member('Beta'), 370],
    [member('CC'), undefined],
  ])('%j pays %s', (card, won) => {
    expect(wonAt(rates, { card })).toBe(won);
  });

  test('pays the general roaming rate only where its issuer has none', () => {
    const all = [...rates, rate(480, { cardType: 'roaming' })];
    expect(wonAt(all, { card: member('AA') })).toBe(360);
    expect(wonAt(all, { card: member('AA'), kw: 100 })).toBe(480);
    expect(wonAt(all, { card: member('CC') })).toBe(480);
  });
});

test('the ministry’s tariff outranks the workbook for every card that the workbook admits', () => {
  const rates = [
    rate(393.1, { operator: 'ME', cardType: 'ministry' }),
    rate(347.2, {
      operator: 'ME',
      cardType: 'roaming',
      issuer: 'AA',
      validFrom: null,
    }),
    rate(400, { operator: 'ME', cardType: 'roaming', issuer: 'BB' }),
  ];
  const wonWith = operator =>
    chargerRate(
      groupRates(rates),
      { operator: 'ME', speed: 'fast', kw: 200 },
      { type: 'member', operator },
      '2026-08-01',
    )?.wonPerKWh;
  expect(['AA', 'BB', 'CC'].map(wonWith)).toEqual([393.1, 400, undefined]);
});
