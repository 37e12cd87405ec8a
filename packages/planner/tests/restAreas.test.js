import { asciiMap } from '../../roads/tests/support/asciiMap.js';
import {
  fuelStation,
  moved,
  plannerOn,
  RAMP,
  REST_AREA_ROAD,
} from './support/scenario.js';

const NO_TARGET = { targetPct: undefined };

describe('an expressway with a rest area, and a town beside it', () => {
  const gap = ' '.repeat(40);
  const map = asciiMap(
    `
    s a${gap}b c${gap}d e${gap}f z
       ${gap} R ${gap} j
       ${gap}   ${gap}
       ${gap}   ${gap}
       ${gap}   ${gap} T`,
    {
      sa: 'primary',
      abcdef: 'motorway',
      fz: 'primary',
      bRc: REST_AREA_ROAD,
      dj: RAMP,
      je: RAMP,
      jT: 'residential',
    },
    { cellMetres: 1000 },
  );
  const planWithTownAt = async won =>
    (
      await plannerOn(map, {
        fuel: [
          fuelStation('R', map.at('R'), 1650, { isHighway: true }),
          fuelStation('T', map.at('T'), won),
        ],
      })
    )('s', 'z');

  test('a town stop that saves a little is Recommended, has an extra toll, and Highway-first is suggested', async () => {
    const plan = await planWithTownAt(1617);
    const { recommended, highway } = plan;
    expect(highway.costWon - recommended.costWon).toBeGreaterThan(150);
    expect(highway.costWon - recommended.costWon).toBeLessThan(250);
    expect(recommended).toMatchObject({
      stopStationId: 'T',
      tollWon: highway.tollWon + 800,
    });
    // A new base fare, less the 2 km of expressway that the ramps skip.
    expect(recommended.extraTollWon).toBe(800);
    expect(recommended.addedMin).toBeGreaterThan(17);
    expect(recommended.tripWon).toBe(recommended.buyWon + recommended.tollWon);
    expect(highway).toMatchObject({ stopStationId: 'R', extraTollWon: 0 });
    expect(plan.suggested).toBe('highway');
    expect(recommended.saving).toMatchObject({
      stopStationId: 'R',
      won: highway.costWon - recommended.costWon - 800,
    });
    expect(recommended.alternatives).toMatchObject([
      {
        stopStationId: 'R',
        tags: expect.arrayContaining(['bestValue']),
        tollWon: highway.tollWon,
      },
    ]);
  });

  test('a town stop that saves more than its toll and its time is suggested', async () => {
    expect((await planWithTownAt(1400)).suggested).toBe('recommended');
  });

  test('with no target the toll alone turns the search from the town', async () => {
    const plan = await plannerOn(map, {
      fuel: [
        fuelStation('R', map.at('R'), 1650, { isHighway: true }),
        fuelStation('j', map.at('j'), 1600),
      ],
    });
    const request = { levelPct: 25, prefer: 'cheapest', ...NO_TARGET };
    const { recommended } = plan('s', 'z', request);
    expect(recommended).toMatchObject({
      stopStationId: 'R',
      lowerPriceLost: { stopStationId: 'j', reason: 'wholeTrip' },
    });
  });
});

test('a rest area whose road is partly mapped as a street is on the carriageway, and adds no toll', async () => {
  const gap = ' '.repeat(60);
  const map = asciiMap(
    `
    s a${gap}b      c${gap}f z
       ${gap} R m n`,
    {
      sa: 'primary',
      abcf: 'motorway',
      fz: 'primary',
      bRm: RAMP,
      mn: { highway: 'tertiary', oneway: 'yes' },
      nc: RAMP,
    },
  );
  const plan = await plannerOn(map, {
    fuel: [fuelStation('R', map.at('R'), 1650, { isHighway: true })],
  });
  const { tollWon } = plan('s', 'z', NO_TARGET).highway;
  expect(tollWon).toBeGreaterThan(900);
  expect(plan('s', 'z').highway).toMatchObject({
    staysOnHighway: true,
    extraTollWon: 0,
    tollWon,
  });
});

test('a car parked at a rest area with no mapped roads starts on its carriageway, not on the lane behind', async () => {
  const map = asciiMap(
    `
    a                   b                   z
                        R
    l                   m`,
    { abz: 'motorway', ml: 'residential', la: RAMP },
  );
  const pumps = moved(map.at('R'), 20);
  const plan = await plannerOn(map, {
    fuel: [fuelStation('R', pumps, 1650, { isHighway: true })],
  });
  const kmFrom = origin => plan(origin, 'z', NO_TARGET).recommended.directKm;
  expect(kmFrom(moved(pumps, -50))).toBeCloseTo(2, 1);
  expect(kmFrom(moved(map.at('m'), 0, -500))).toBeCloseTo(5.7, 1);
});

test('a car standing in a rest area can use a station a few metres behind it on the one-way road', async () => {
  const map = asciiMap(
    `
    a   b     c      z
         P Q`,
    { abcz: 'motorway', bPQc: REST_AREA_ROAD },
  );
  const plan = await plannerOn(map, {
    fuel: ['P', 'Q'].map(id =>
      fuelStation(id, map.at(id), 1650, { isHighway: true }),
    ),
  });
  expect(plan('Q', 'z', { avoidStationIds: ['Q'] }).recommended).toMatchObject({
    stopStationId: 'P',
    detourKm: 0,
  });
});

test('in a crowd of stations, every stop that is shown still has its tolls', async () => {
  const gap = ' '.repeat(40);
  const map = asciiMap(
    `
    s a${gap}d e${gap}f z
       ${gap} j
       ${gap} T`,
    {
      sa: 'primary',
      adef: 'motorway',
      fz: 'primary',
      dj: RAMP,
      je: RAMP,
      jT: 'primary',
    },
    { cellMetres: 1000 },
  );
  const fuel = Array.from({ length: 1200 }, (_, at) =>
    fuelStation(`T${at}`, moved(map.at('T'), at * 0.7), 1500 + (at % 97)),
  );
  const { recommended } = (await plannerOn(map, { fuel }))('s', 'z');
  expect(recommended.eligibleCount).toBe(1200);
  for (const stop of [
    recommended,
    ...recommended.alternatives,
    ...recommended.cheapest,
  ])
    expect(stop).toMatchObject({
      extraTollWon: 800,
      tripWon: stop.buyWon + recommended.tollWon,
    });
});
