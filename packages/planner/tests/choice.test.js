import polyline from '@googlemaps/polyline-codec';
import fc from 'fast-check';
import {
  charger,
  chargeStation,
  ELECTRIC_CAR,
  fuelStation,
  PLUG_IN_CAR,
  plannerOn,
  rate,
  slowCharger,
  straightRoad,
} from './support/scenario.js';

const EV = { vehicle: ELECTRIC_CAR };
const road = straightRoad(150);
const { km } = road;
const idsOf = stops => stops.map(stop => stop.stopStationId);

// The trip starts at km 10, so a station before that adds twice its distance from there.
const planWith = async (stations, more) =>
  (await plannerOn(road, stations))(km(10), 'z', more);

describe('equal costs', () => {
  test('go to fewer added minutes, then more free chargers, then id, in any input order', () => {
    const two = { chargers: [charger(), charger()] };
    const charge = [
      // Its lower rate exactly pays for its detour.
      chargeStation('A-slower', km(9.5), { ...two, operator: 'LO' }),
      chargeStation('B-fewer', km(20)),
      chargeStation('D', km(20), two),
      chargeStation('C', km(30), two),
    ];
    const rates = [rate('ME', 300), rate('LO', (300 * 36) / 36.2)];
    return fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(charge, { minLength: charge.length }),
        async shuffled => {
          const { recommended } = await planWith(
            { charge: shuffled, rates },
            EV,
          );
          expect(recommended.chart.map(stop => stop.costWon)).toEqual(
            Array(4).fill(10_800),
          );
          expect(idsOf(recommended.cheapest)).toEqual(['C', 'D', 'B-fewer']);
        },
      ),
      { seed: 3, numRuns: 24 },
    );
  });
});

describe('alternatives', () => {
  // Each 0.5 km further back is 20 won cheaper, which more than pays for it.
  const ladder = Array.from({ length: 9 }, (_, step) =>
    fuelStation(`L${step}`, km(10 - step / 2), 1800 - 20 * step),
  );
  const beaten = fuelStation('beaten', km(8), 1790);

  test('are at most five unbeaten stops, the quickest among them', async () => {
    const { recommended } = await planWith({ fuel: [...ladder, beaten] });
    expect(recommended).toMatchObject({
      stopStationId: 'L8',
      tags: ['cheapest'],
      eligibleCount: 10,
    });
    expect(recommended.alternatives).toHaveLength(5);
    expect(recommended.alternatives.at(-1)).toMatchObject({
      stopStationId: 'L0',
      tags: ['quickest'],
    });
    expect(idsOf(recommended.alternatives)).not.toContain('beaten');
  });

  test('a picked stop becomes the option, and the cheapest an alternative', async () => {
    const plan = await planWith(
      { fuel: [...ladder, beaten] },
      { pick: { recommended: 'beaten' } },
    );
    expect(plan.recommended).toMatchObject({
      stopStationId: 'beaten',
      picked: true,
      lowerPriceLost: { stopStationId: 'L8', reason: 'picked' },
    });
    expect(plan.recommended.alternatives[0]).toMatchObject({
      stopStationId: 'L8',
      tags: ['cheapest', 'bestValue'],
    });
    expect(plan).toMatchObject({
      highway: { stopStationId: 'L8', picked: false },
      sameOptions: false,
    });
  });

  test('a pick that is not eligible is refused in a note', async () => {
    const fuel = [...ladder, fuelStation('far', km(140), 1900)];
    const plan = await planWith(
      { fuel },
      { pick: { recommended: 'far', highway: 'unheard of' } },
    );
    expect(idsOf(plan.options)).toEqual(['L8', 'L8']);
    expect(plan.notes).toMatchObject([
      { code: 'pickNotEligible', kinds: ['recommended', 'highway'] },
    ]);
  });

  test('the chart is bounded', async () => {
    const fuel = Array.from({ length: 400 }, (_, at) =>
      fuelStation(`S${at}`, km(10 + at / 5), 1500 + ((at * 37) % 300)),
    );
    const { recommended } = await planWith({ fuel });
    expect(recommended.eligibleCount).toBe(400);
    expect(recommended.chart.length).toBeLessThanOrEqual(56);
  });

  test('a lower price out of range is explained', async () => {
    const { recommended } = await planWith({
      fuel: [
        fuelStation('near', km(20), 1700),
        fuelStation('far', km(140), 1500),
      ],
    });
    expect(recommended.lowerPriceLost).toEqual({
      stopStationId: 'far',
      name: 'far 주유소',
      unitPriceWon: 1500,
      reason: 'range',
    });
  });
});

describe('levels', () => {
  test('reaching the stop at 3%, 30 L is priced, the car leaves at 63%, and the rest counts from that', async () => {
    const { recommended } = await planWith({
      fuel: [fuelStation('S', km(112), 1600)],
    });
    expect(recommended).toMatchObject({
      amount: 30,
      costWon: 48_000,
      arriveLevelPct: 3,
      leaveLevelPct: 63,
      destinationLevelPct: 56.7,
      toTarget: { amount: 38.5, costWon: 61_600 },
      noStopNeeded: false,
      levels: [
        { km: 0, pct: 20 },
        { km: 102, pct: 3 },
        { km: 102, pct: 63 },
        { km: 140, pct: 56.7 },
      ],
    });
  });

  test('no stop is needed when the car would arrive with its reserve', async () => {
    const plan = await plannerOn(road, {
      fuel: [fuelStation('S', km(20), 1600)],
    });
    expect(plan('a', km(60)).recommended.noStopNeeded).toBe(true);
    expect(plan('a', km(60.001)).recommended.noStopNeeded).toBe(false);
  });
});

test('the path runs from the start through the stop to the destination', async () => {
  const { recommended } = (
    await plannerOn(road, { fuel: [fuelStation('S', km(2), 1600)] })
  )(km(4), km(15));
  const rounded = ({ lat, lng }) =>
    [lat, lng].map(degrees => Number(degrees.toFixed(5)));
  expect(polyline.decode(recommended.path)).toEqual(
    [km(4), km(2), km(10), km(15)].map(rounded),
  );
});

describe('the price of charging', () => {
  const priceAt = async (station, rates, more) =>
    (
      await planWith(
        { charge: [chargeStation('S', km(20), station)], rates },
        { ...EV, ...more },
      )
    ).recommended;

  test('changes at midnight in Korea, whatever the zone of the request', async () => {
    const rates = [
      rate('ME', 347.2),
      rate('ME', 348.4, { validFrom: '2026-08-01' }),
    ];
    expect(
      (await priceAt({}, rates, { departAt: '2026-07-31T14:59:00Z' }))
        .unitPriceWon,
    ).toBe(347.2);
    expect(
      (await priceAt({}, rates, { departAt: '2026-07-31T15:00:00Z' }))
        .unitPriceWon,
    ).toBe(348.4);
  });

  test.each([
    [undefined, 200],
    [{ type: 'ministry' }, 347],
    [{ type: 'member', operator: 'ME' }, 200],
    [{ type: 'member', operator: 'XX' }, 480],
  ])('with the card %o is %d', async (card, won) => {
    const rates = [
      rate('ME', 200),
      rate('ME', 347, { cardType: 'ministry' }),
      rate('ME', 480, { cardType: 'roaming' }),
    ];
    expect(await priceAt({}, rates, { card })).toMatchObject({
      unitPriceWon: won,
      costWon: 36 * won,
    });
  });

  test('is that of the cheapest free matching charger by kW band, the faster on a tie', async () => {
    const rates = [
      rate('ME', 290, { maxKw: 50 }),
      rate('ME', 320, { minKw: 50, maxKw: 200 }),
      rate('ME', 390, { minKw: 200 }),
    ];
    const chargers = [
      charger({ kw: 200 }),
      charger({ kw: 50 }),
      charger({ kw: 100 }),
      charger({ kw: 30, status: 'charging' }),
      charger({ kw: 40, connectors: ['nacs'] }),
    ];
    expect(await priceAt({ chargers }, rates)).toMatchObject({
      unitPriceWon: 320,
      chargerKw: 100,
      freeChargers: 3,
    });
  });

  test('when unknown is never 0: the stop can be the quickest, and is chosen only when alone', async () => {
    const unpriced = chargeStation('unpriced', km(20), { operator: 'XX' });
    const { recommended } = await planWith(
      { charge: [unpriced, chargeStation('priced', km(7))] },
      EV,
    );
    expect(recommended).toMatchObject({
      stopStationId: 'priced',
      lowerPriceLost: null,
    });
    expect(recommended.alternatives).toMatchObject([
      { stopStationId: 'unpriced', costWon: null, tags: ['quickest'] },
    ]);
    expect(
      (await planWith({ charge: [unpriced] }, EV)).recommended,
    ).toMatchObject({
      costWon: null,
      unitPriceWon: null,
      purchaseWon: null,
      savingWon: null,
      medianCostWon: null,
      toTarget: { costWon: null },
      tags: ['quickest'],
    });
  });
});

describe('charging speed', () => {
  const fast = chargeStation('fast', km(10));
  const slow = chargeStation('slow', km(10), { chargers: [slowCharger()] });
  const rates = [
    rate('ME', 340, { speed: 'fast' }),
    rate('ME', 290, { speed: 'slow' }),
  ];
  const FAST = { ...EV, filters: { speed: 'fast' } };

  test('on Any the cheaper slow charger loses, since it takes five hours', async () => {
    const { recommended } = await planWith({ charge: [fast, slow], rates }, EV);
    expect(recommended).toMatchObject({
      stopStationId: 'fast',
      chargeMin: 25.5,
      need: { speed: 'fast' },
      lowerPriceLost: { stopStationId: 'slow', reason: 'slower' },
    });
  });

  test('Fast keeps to fast chargers, and falls back to slow ones with a note', async () => {
    expect(await planWith({ charge: [fast, slow], rates }, FAST)).toMatchObject(
      {
        notes: [{ code: 'noBackup' }],
        recommended: {
          stopStationId: 'fast',
          eligibleCount: 1,
          need: { speed: 'fast', connectors: ['dcCombo', 'acSlow'] },
        },
      },
    );
    expect(
      await planWith({ charge: [{ ...fast, ...km(140) }, slow], rates }, FAST),
    ).toMatchObject({
      notes: [{ code: 'slowFallback' }, { code: 'noBackup' }],
      recommended: { stopStationId: 'slow', chargerSpeed: 'slow' },
    });
  });

  // From 20%. At the peak, 20% to 50% of 60 kWh takes 10.8 minutes at 100 kW, and 50% to 80% takes 14.7.
  test.each([
    [
      "the car's 100 kW on a 350 kW charger",
      charger({ kw: 350 }),
      {},
      80,
      25.5,
    ],
    ["the charger's 50 kW", charger({ kw: 50 }), {}, 80, 43.2],
    [
      'the peak of 230 kW that the car is said to take, less the usual 15%',
      charger({ kw: 350 }),
      { maxDcKw: 230 },
      80,
      12.8,
    ],
    [
      "the car's 7 kW on a 22 kW AC charger",
      slowCharger({ kw: 22 }),
      {},
      80,
      308.6,
    ],
    ['the curve down to a fifth of the peak', charger(), {}, 100, 47],
  ])('the time follows %s', async (_name, only, car, targetPct, chargeMin) => {
    const plan = await planWith(
      { charge: [{ ...fast, chargers: [only] }] },
      { vehicle: { ...ELECTRIC_CAR, ...car }, targetPct },
    );
    expect(plan.recommended).toMatchObject({
      chargeMin,
      totalChargeMin: chargeMin,
    });
  });
});

describe('a plug-in hybrid', () => {
  const fuel = [fuelStation('F', km(30), 1600)];
  const charge = [chargeStation('C', km(15), { chargers: [slowCharger()] })];
  const planTo = async (toKm, stations, more) =>
    (await plannerOn(road, stations))(km(10), km(toKm), {
      vehicle: PLUG_IN_CAR,
      ...more,
    }).recommended;

  test('gets a stop of each kind, and the lower cost per km is the better', async () => {
    expect(await planTo(60, { fuel, charge })).toMatchObject({
      hybrid: {
        better: 'charge',
        fuelRequired: false,
        fuel: { amount: 24, costWon: 38_400, wonPerKm: 160, tags: [] },
        charge: { amount: 6, costWon: 1800, wonPerKm: 60, tags: ['better'] },
      },
    });
    expect(
      await planTo(60, { fuel, charge, rates: [rate('ME', 900)] }),
    ).toMatchObject({ stopStationId: 'F', hybrid: { better: 'fuel' } });
  });

  test('stops for fuel when the trip cannot finish without it, and uses the battery first', async () => {
    const option = await planTo(150, { fuel, charge });
    expect(option).toMatchObject({
      stopStationId: 'F',
      arriveLevelPct: 17.5,
      hybrid: { better: 'charge', fuelRequired: true },
    });
    expect(option.levels.slice(0, 3)).toEqual([
      { km: 0, pct: 20, fuelPct: 20, batteryPct: 20 },
      { km: 10, pct: 20, fuelPct: 20, batteryPct: 0 },
      { km: 20, pct: 17.5, fuelPct: 17.5, batteryPct: 0 },
    ]);
  });

  test('can start the other kind, and then its further stops are fuel', async () => {
    expect(
      await planTo(150, { fuel, charge }, { pick: { recommended: 'C' } }),
    ).toMatchObject({
      stopStationId: 'C',
      picked: true,
      furtherStops: [
        {
          stopStationId: 'F',
          stopKind: 'fuel',
          arriveLevelPct: 20,
          amount: 10,
        },
      ],
    });
  });

  test('has the range of tank and battery together, and the battery may have its own levels', async () => {
    const distant = {
      fuel: [fuelStation('F', km(10 + 0.9 * (80 + 45)), 1600)],
      charge,
    };
    expect((await planTo(150, distant)).hybrid).toMatchObject({
      fuel: null,
      better: null,
      missing: { kind: 'fuel', reason: 'range' },
    });
    const option = await planTo(150, distant, {
      battery: { levelPct: 90, targetPct: 100 },
    });
    expect(option.hybrid).toMatchObject({
      fuel: { amount: 24 },
      charge: { amount: 1 },
    });
  });

  test('stops for priced fuel rather than for charge at an unknown price', async () => {
    expect(await planTo(60, { fuel, charge, rates: [] })).toMatchObject({
      stopStationId: 'F',
      hybrid: { better: null, charge: { wonPerKm: null } },
    });
  });
});
