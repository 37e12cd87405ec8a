import fc from 'fast-check';
import { isInland } from '#api/importing/land.js';
import { TollNetwork } from '#planner';
import {
  attachEnd,
  attachStop,
  buildGraph,
  createQuery,
  describeSpot,
  packHeights,
  profileOf,
} from '#roads';
import { straightKm } from '#rules';
import { sampleRecalls } from '#stand-in/world/announcements.js';
import { placeChargeStations } from '#stand-in/world/chargeStations.js';
import { placeFuelStations } from '#stand-in/world/fuelStations.js';
import { sampleHeightTiles } from '#stand-in/world/mountain.js';
import { samplePlaces } from '#stand-in/world/places.js';
import { drawRoadNetwork } from '#stand-in/world/roadNetwork.js';
import { chargerStatus, dailyPrices } from '#stand-in/world/simulation.js';
import { sampleTolls } from '#stand-in/world/tolls.js';
import { SUBSIDY_REGIONS, TOWNS } from '#stand-in/world/towns.js';
import { priceDrive } from '../../../packages/planner/tests/support/sectionTolls.js';

const SEOUL = { lat: 37.5663, lng: 126.9779 };
const JEJU = { lat: 33.49, lng: 126.531 };

const network = drawRoadNetwork();
const fuel = placeFuelStations(network);
const charge = placeChargeStations(network);
const graph = buildGraph(network.osm);
const isOnJeju = ({ lat }) => lat < 34;
const namesOf = things => things.map(({ name }) => name);

test('the world is the same each time', () => {
  const again = drawRoadNetwork();
  expect(JSON.stringify(again.osm)).toBe(JSON.stringify(network.osm));
  expect(placeFuelStations(again)).toEqual(fuel);
});

test('streets, places and stations are on land', () => {
  const corners = network.towns.flatMap(town => town.corners);
  const all = [...corners, ...samplePlaces(), ...fuel, ...charge];
  expect(all.filter(point => !isInland(point))).toEqual([]);
});

test.each([
  ['Seoul', SEOUL, point => !isOnJeju(point)],
  ['Jeju', JEJU, isOnJeju],
])(
  'every place and station on its own land, and no other, is a round trip from %s',
  (_name, start, isNear) => {
    const stations = [...fuel, ...charge];
    const points = [...samplePlaces(), ...stations];
    const spots = Float64Array.from(points, point =>
      (point.id ? attachStop : attachEnd)(graph, point),
    );
    const query = createQuery(graph);
    const there = query.from('fastest', attachEnd(graph, start), spots).metres;
    const back = query.to('fastest', attachEnd(graph, start), spots).metres;
    const wrong = points.filter(
      (point, index) =>
        Number.isFinite(there[index] + back[index]) !== isNear(point),
    );
    expect(namesOf(wrong)).toEqual([]);
  },
);

test('a rest area is on the expressway, and its twin across the road is a long way round', () => {
  const restAreas = fuel.filter(({ isHighway }) => isHighway);
  const query = createQuery(graph);
  expect(restAreas.length).toBeGreaterThan(100);
  for (const station of restAreas) {
    const spot = attachStop(graph, station);
    const twin = restAreas.find(
      other => other !== station && straightKm(other, station) < 0.5,
    );
    expect(describeSpot(graph, spot).onExpressway).toBe(true);
    expect(
      query.route('fastest', spot, attachStop(graph, twin)).metres,
    ).toBeGreaterThan(5000);
  }
});

describe('the trips that the manual names', () => {
  const world = {
    query: createQuery(graph),
    tolls: new TollNetwork(graph, sampleTolls(network.osm)),
  };
  function drive(weighting, ...towns) {
    const ends = towns.map(name =>
      attachEnd(
        graph,
        TOWNS.find(({ label }) => label === name),
      ),
    );
    const route = world.query.route(weighting, ...ends);
    const departAt = Date.parse('2027-01-06T12:00+09:00');
    const { tollWon } = priceDrive(world, ends, { weighting, departAt });
    return {
      route,
      tollWon,
      km: route.metres / 1000,
      minutes: route.seconds / 60,
    };
  }

  test('공주 to 대구 has a shorter, cheaper road that is hardly slower', () => {
    const [fastest, thrifty] = ['fastest', 'thrifty'].map(way =>
      drive(way, '공주', '대구'),
    );
    expect(fastest.km - thrifty.km).toBeGreaterThan(15);
    expect(fastest.tollWon - thrifty.tollWon).toBeGreaterThanOrEqual(2000);
    expect(thrifty.minutes - fastest.minutes).toBeLessThan(7);
  });

  test('부산 to 통영 saves its whole toll for under twenty minutes', () => {
    const [thrifty, tollFree] = ['thrifty', 'tollFree'].map(way =>
      drive(way, '부산', '통영'),
    );
    expect(thrifty.tollWon).toBeGreaterThan(3000);
    expect(tollFree.tollWon).toBe(0);
    expect(tollFree.minutes - thrifty.minutes).toBeLessThan(20);
  });

  test('서울 to 강릉 crosses the mountain, and 서울 to 부산 is flat', () => {
    const heights = packHeights(sampleHeightTiles());
    const heightsTo = town =>
      profileOf(graph, heights, drive('fastest', '서울', town).route).heightM;
    expect(Math.max(...heightsTo('강릉'))).toBeGreaterThan(750);
    expect(heightsTo('강릉').at(-1)).toBe(0);
    expect(Math.max(...heightsTo('부산'))).toBe(0);
  });
});

test('names and addresses tell stations apart, and say that they are samples', () => {
  for (const stations of [fuel, charge]) {
    expect(new Set(stations.map(({ address }) => address)).size).toBe(
      stations.length,
    );
    expect(
      stations.filter(
        ({ address, name }) =>
          !address.includes('샘플로') || name.includes('undefined'),
      ),
    ).toEqual([]);
  }
  expect(fuel.some(station => station.qualityCertified)).toBe(true);
  expect(
    new Set(
      fuel.filter(station => station.sanctionListed).map(({ brand }) => brand),
    ),
  ).toEqual(new Set(['other']));
  for (const recall of sampleRecalls(Date.now())) {
    expect(recall.title).toContain('Sample');
    expect(recall.defect).toContain('not a real recall');
  }
});

test('there are 161 subsidy regions', () => {
  expect(
    new Set(SUBSIDY_REGIONS.map(({ regionCode }) => regionCode)).size,
  ).toBe(161);
});

test('a day has one plausible price, whichever range it is asked in', () => {
  const day = fc.integer({ min: -400, max: 5000 });
  fc.assert(
    fc.property(
      fc.constantFrom(...fuel),
      day,
      fc.nat(20),
      (station, today, earlier) => {
        const [alone] = dailyPrices(station, today, today);
        expect(
          [...dailyPrices(station, today - earlier, today)].at(-1),
        ).toEqual(alone);
        for (const won of Object.values(alone.prices)) {
          expect(won).toBeGreaterThan(800);
          expect(won).toBeLessThan(2200);
        }
      },
    ),
    { seed: 1 },
  );
});

test('chargers are busier in the afternoon than at night', () => {
  const busyAt = time =>
    charge.filter(
      station =>
        station.isHighway &&
        chargerStatus(station, '01', Date.parse(time)) === 'charging',
    ).length;
  expect(busyAt('2026-03-02T14:30+09:00')).toBeGreaterThan(
    3 * busyAt('2026-03-02T03:00+09:00'),
  );
});
