import {
  attachEnd,
  createPlainQuery,
  createQuery,
  describeSpot,
  mainRoads,
  readGraph,
  shapePoints,
  WEIGHTINGS,
} from '#roads';
import { seededRandom } from '../../../../tests/support/random.js';
import {
  randomTrips,
  SEOUL_CITY_HALL,
} from '../../../../tests/support/trips.js';
import {
  departureBearing,
  turnAngle,
  UNITS_PER_DEGREE,
} from '../../src/geometry.js';
import { junctionAt } from '../../src/junctions.js';
import {
  CHARGED,
  CLASS_MASK,
  EDGE_SIZE,
  ENTRY,
  EXPRESSWAY,
  FLAGS,
  isCarriageway,
  MINOR,
  TRUNK,
} from '../../src/layout.js';
import { drivenMetres } from '../../src/routes/drivenMetres.js';

let graph, query, trips;
beforeAll(async () => {
  graph = await readGraph(process.env.REAL_GRAPH_FILE);
  query = createQuery(graph);
  trips = randomTrips(process.env.REAL_DATA_DIR, 3000, { seed: 2201 })
    .map(({ origin, destination }) =>
      [origin, destination].map(end => attachEnd(graph, end)),
    )
    .filter(ends => query.route('fastest', ...ends));
});

const routesBy = (weighting, count) =>
  trips.slice(0, count).map(ends => query.route(weighting, ...ends));
const flagsOf = arc => graph.edges[(arc >> 1) * EDGE_SIZE + FLAGS];
const startOf = arc =>
  junctionAt(graph, graph.edges[(arc >> 1) * EDGE_SIZE + ENTRY + (arc & 1)]);

/** Says and gives the share of the items that pass a test. */
function shareOf(what, items, passes) {
  const count = items.filter(passes).length;
  process.stdout.write(`${what}: ${count} of ${items.length}\n`);
  return count / items.length;
}

test.each(WEIGHTINGS)(
  'under 3 of 1,000 %s routes make a hairpin at a junction of an expressway, a trunk road or their ramps',
  weighting => {
    const onFastRoads = new Set();
    for (let arc = 0; arc < (2 * graph.edges.length) / EDGE_SIZE; arc++)
      if ((flagsOf(arc) & CLASS_MASK) <= TRUNK) onFastRoads.add(startOf(arc));
    const hasHairpin = route =>
      route.arcs
        .filter((_, at) => drivenMetres(graph, route, at) > 0)
        .some(
          (arc, at, arcs) =>
            at > 0 &&
            onFastRoads.has(startOf(arc)) &&
            turnAngle(graph, arcs[at - 1], arc) > 150,
        );
    expect(
      shareOf(
        `${weighting} routes with a hairpin`,
        routesBy(weighting),
        hasHairpin,
      ),
    ).toBeLessThan(0.003);
  },
);

test.each(['thrifty', 'expressway', 'tollFree'])(
  'the fastest way through the shape points of 95%% of %s routes is within 3%% of their length',
  weighting => {
    const isFollowed = route => {
      const points = shapePoints(graph, query, [route], 5);
      const spots = [
        route.from,
        ...points.map(point => attachEnd(graph, point)),
        route.to,
      ];
      const metres = spots
        .slice(1)
        .reduce(
          (sum, spot, at) =>
            sum + query.route('fastest', spots[at], spot).metres,
          0,
        );
      return Math.abs(metres / route.metres - 1) <= 0.03;
    };
    expect(
      shareOf(
        `${weighting} routes followed`,
        routesBy(weighting, 1000),
        isFollowed,
      ),
    ).toBeGreaterThanOrEqual(0.95);
  },
);

test('thrifty routes use side streets on the way no more often than the fastest ones', () => {
  const END_METRES = 3000;
  const hasRatRun = route => {
    let [driven, onSideStreets] = [0, 0];
    route.arcs.forEach((arc, at) => {
      const metres = drivenMetres(graph, route, at);
      driven += metres;
      const isSideStreet =
        (flagsOf(arc) & CLASS_MASK) >= MINOR && !(flagsOf(arc) & EXPRESSWAY);
      if (
        isSideStreet &&
        driven > END_METRES &&
        driven < route.metres - END_METRES
      )
        onSideStreets += metres;
    });
    return onSideStreets > 500;
  };
  const [fastest, thrifty] = ['fastest', 'thrifty'].map(weighting =>
    shareOf(
      `${weighting} routes on side streets`,
      routesBy(weighting, 1000),
      hasRatRun,
    ),
  );
  expect(thrifty).toBeLessThanOrEqual(fastest);
});

test('98% of toll-free routes touch no toll road', () => {
  const isFree = ({ arcs }) => arcs.every(arc => !(flagsOf(arc) & CHARGED));
  expect(
    shareOf('Toll-free routes', routesBy('tollFree', 1000), isFree),
  ).toBeGreaterThan(0.98);
});

test('a car on an expressway starts on it, with a fix up to 15 m out', () => {
  const random = seededRandom(22);
  const starts = [];
  while (starts.length < 3000) {
    const edge = Math.floor((random.next() * graph.edges.length) / EDGE_SIZE);
    if (!isCarriageway(flagsOf(2 * edge))) continue;
    const at = 2 * graph.pointStart[edge];
    const [lat, lng] = [0, 1].map(
      axis =>
        (graph.points[at + axis] + graph.points[at + 2 + axis]) /
        2 /
        UNITS_PER_DEGREE,
    );
    const heading =
      (departureBearing(graph, 2 * edge) + random.between(350, 370)) % 360;
    starts.push({ ...random.near({ lat, lng }, 0.015), heading });
  }
  const isAstray = start =>
    !describeSpot(graph, attachEnd(graph, start)).onExpressway;
  expect(
    shareOf('Moving starts off their expressway', starts, isAstray),
  ).toBeLessThan(0.002);
});

test('the main roads from Seoul to Daejeon and to Mokpo are the ones that a driver would name', () => {
  const roadsTo = (lat, lng) =>
    mainRoads(graph, [
      query.route(
        'fastest',
        attachEnd(graph, SEOUL_CITY_HALL),
        attachEnd(graph, { lat, lng }),
      ),
    ]);
  expect(roadsTo(36.3504, 127.3848)).toContain('경부고속도로');
  expect(roadsTo(34.8118, 126.3922).at(-1)).toBe('서해안고속도로');
});

test.each(WEIGHTINGS)(
  'the fast query equals the plain one under %s',
  weighting => {
    const spots = trips.slice(0, 500).flat();
    const answers = each =>
      ['from', 'to'].map(way =>
        Object.values(each[way](weighting, spots[0], spots)).join(),
      );
    expect(answers(query)).toEqual(answers(createPlainQuery(graph)));
  },
);
