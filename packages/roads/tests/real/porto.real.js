import { join } from 'node:path';
import fc from 'fast-check';
import {
  attachEnd,
  buildGraph,
  createPlainQuery,
  createQuery,
  importPbf,
  WEIGHTINGS,
} from '#roads';
import { readOsm } from '../support/readOsm.js';
import { restrictionCheck } from '../support/restrictionCheck.js';

const FILE = join(process.env.REAL_DATA_DIR, 'roads/porto_portugal.osm.pbf');

let osm, graph, check, positions;
beforeAll(async () => {
  graph = await importPbf(FILE);
  osm = await readOsm(FILE, tags => tags.highway);
  check = restrictionCheck(osm);
  positions = new Map(
    osm.nodes.map(({ id, lat, lon }) => [id, { lat, lng: lon }]),
  );
});

/** Trips that the forbidden turn would serve best: from the node before each restriction to each node after it. */
function temptingTrips() {
  return check.turns.flatMap(({ approach }) => {
    const via = approach.at(-1);
    const exits = osm.ways
      .filter(({ refs }) => refs.includes(via))
      .flatMap(({ refs }) =>
        refs.filter(
          (_, index) => refs[index - 1] === via || refs[index + 1] === via,
        ),
      );
    return exits.map(exit => [positions.get(approach[0]), positions.get(exit)]);
  });
}

function randomTrips(count) {
  const place = fc
    .nat(osm.nodes.length - 1)
    .map(index => positions.get(osm.nodes[index].id));
  return fc.sample(fc.tuple(place, place), {
    seed: 1,
    numRuns: count,
    unbiased: true,
  });
}

function brokenOn(roads, trips) {
  const query = createQuery(roads);
  const routes = WEIGHTINGS.flatMap(weighting =>
    trips.map(([from, to]) =>
      query.route(weighting, attachEnd(roads, from), attachEnd(roads, to)),
    ),
  ).filter(Boolean);
  expect(routes.length).toBeGreaterThan(
    0.98 * WEIGHTINGS.length * trips.length,
  );
  return new Set(routes.flatMap(({ path }) => check.brokenBy(path)));
}

test('no route breaks a turn restriction, though most would be broken without them', () => {
  const trips = [...temptingTrips(), ...randomTrips(1000)];
  expect(brokenOn(graph, trips)).toEqual(new Set());
  expect(
    brokenOn(buildGraph({ ...osm, relations: [] }), trips).size,
  ).toBeGreaterThan(check.turns.length / 2);
});

test('the fast query equals the plain one', () => {
  const [fast, plain] = [createQuery(graph), createPlainQuery(graph)];
  const spots = [...temptingTrips(), ...randomTrips(300)].map(([, to]) =>
    attachEnd(graph, to),
  );
  for (const [place] of randomTrips(20)) {
    const answers = query =>
      WEIGHTINGS.flatMap(weighting =>
        ['from', 'to'].map(way =>
          Object.values(
            query[way](weighting, attachEnd(graph, place), spots),
          ).join(),
        ),
      );
    expect(answers(fast)).toEqual(answers(plain));
  }
});
