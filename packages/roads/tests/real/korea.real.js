import {
  attachEnd,
  createQuery,
  namedPlaces,
  readGraph,
  roadsInBox,
} from '#roads';
import {
  KNOWN_TRIPS,
  SEOUL_CITY_HALL as SEOUL,
} from '../../../../tests/support/trips.js';

let graph, route;
beforeAll(async () => {
  graph = await readGraph(process.env.REAL_GRAPH_FILE);
  const query = createQuery(graph);
  route = (from, to) =>
    query.route('fastest', attachEnd(graph, from), attachEnd(graph, to));
});

test.each(KNOWN_TRIPS)(
  'Seoul to %s and back are within 5%% of the known km',
  (_, lat, lng, km) => {
    for (const { metres, expresswayMetres } of [
      route(SEOUL, { lat, lng }),
      route({ lat, lng }, SEOUL),
    ]) {
      expect(Math.abs(metres / 1000 / km - 1)).toBeLessThan(0.05);
      expect(expresswayMetres / metres).toBeGreaterThan(0.75);
    }
  },
);

test('Jeju has roads of its own and none from Seoul', () => {
  const [jeju, seogwipo] = [
    { lat: 33.4996, lng: 126.5312 },
    { lat: 33.2541, lng: 126.56 },
  ];
  expect(route(SEOUL, jeju)).toBeNull();
  expect(route(jeju, seogwipo).metres).toBeLessThan(50_000);
});

test('the northern ring road, parts of which are drawn backwards, is open both ways', () => {
  const [goyang, uijeongbu] = [
    { lat: 37.66, lng: 126.83 },
    { lat: 37.71, lng: 127.05 },
  ];
  for (const trip of [
    [goyang, uijeongbu],
    [uijeongbu, goyang],
  ]) {
    expect(route(...trip).expresswayMetres).toBeGreaterThan(15_000);
  }
});

test('a well-known road is named once in Seoul, where it runs', () => {
  const inSeoul = namedPlaces(graph).filter(
    ({ name, lat }) => name === '테헤란로' && lat > 37.4,
  );
  expect(inSeoul).toEqual([
    {
      name: '테헤란로',
      kind: 'road',
      lat: expect.closeTo(37.5, 1),
      lng: expect.closeTo(127.05, 1),
    },
  ]);
});

test.each([4, 1, 0.3, 0.1, 0.02])(
  'the map %d degrees round Seoul has roads and stays small',
  degrees => {
    const { lat, lng } = SEOUL;
    const roads = roadsInBox(graph, {
      west: lng - degrees,
      south: lat - degrees,
      east: lng + degrees,
      north: lat + degrees,
    });
    expect(roads.features.length).toBeGreaterThan(0);
    expect(JSON.stringify(roads).length).toBeLessThan(500_000);
  },
);
