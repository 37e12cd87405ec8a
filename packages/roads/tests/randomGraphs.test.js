import fc from 'fast-check';
import {
  attachEnd,
  attachStop,
  buildGraph,
  createPlainQuery,
  createQuery,
  WEIGHTINGS,
} from '#roads';
import { straightKm } from '#rules';
import { restrictionCheck } from './support/restrictionCheck.js';

const SIDE = 7;
const STEP_DEGREES = 0.002;
const RUNS = { seed: 20270106, numRuns: 80 };

// On the equator a grid has many paths of exactly equal cost, which is what tie-breaking has to survive.
const position = (row, column) => ({
  lat: (row - SIDE / 2) * STEP_DEGREES,
  lng: column * STEP_DEGREES,
});
const nodes = Array.from({ length: SIDE * SIDE }, (_, index) => {
  const { lat, lng } = position(Math.floor(index / SIDE), index % SIDE);
  return { id: index + 1, lat, lon: lng };
});
const neighbours = nodes.flatMap(({ id }) =>
  [
    id % SIDE > 0 && id + 1,
    id + SIDE,
    id % SIDE > 0 && id % 3 === 0 && id + SIDE + 1,
  ]
    .filter(other => other && other <= nodes.length)
    .map(other => [id, other]),
);

const tagsOf = highways =>
  fc.record({
    highway: fc.constantFrom(...highways),
    oneway: fc.constantFrom('no', 'no', 'no', 'no', 'yes', '-1'),
    access: fc.constantFrom(...Array(15).fill('yes'), 'private', 'no'),
    toll: fc.constantFrom(undefined, undefined, undefined, 'yes', 'no'),
    'toll:forward': fc.constantFrom(...Array(7).fill(undefined), 'yes'),
    'maxspeed:backward': fc.constantFrom(undefined, undefined, '30'),
  });

/** A walk along ways that makes a restriction: two ways with a via node, or more with via ways. */
function restrictionFrom(ways, { first, choices, only }, id) {
  const walk = [ways[first % ways.length]];
  let [node, via] = [walk[0].refs[1]];
  for (const choice of choices) {
    const onward = ways.filter(
      way =>
        way.refs.includes(node) &&
        (choices.length === 1 || !walk.includes(way)),
    );
    if (onward.length === 0) return [];
    walk.push(onward[choice % onward.length]);
    [via, node] = [node, walk.at(-1).refs.find(other => other !== node)];
  }
  const isDrivable = ({ tags }) => tags.oneway === 'no' && tags.access !== 'no';
  const nodesMet = new Set(walk.flatMap(({ refs }) => refs)).size;
  if (!walk.every(isDrivable) || nodesMet <= new Set(walk).size) return [];
  const member = role => way => ({ type: 'way', ref: way.id, role });
  const vias =
    walk.length === 2
      ? [{ type: 'node', ref: via, role: 'via' }]
      : walk.slice(1, -1).map(member('via'));
  const tags = {
    type: 'restriction',
    restriction: only ? 'only_straight_on' : 'no_left_turn',
  };
  return [
    {
      id,
      tags,
      members: [member('from')(walk[0]), ...vias, member('to')(walk.at(-1))],
    },
  ];
}

const mapOf = highways =>
  fc
    .tuple(
      fc.array(tagsOf(highways), {
        minLength: neighbours.length,
        maxLength: neighbours.length,
      }),
      fc.array(
        fc.record({
          first: fc.nat(),
          choices: fc.array(fc.nat(), { minLength: 1, maxLength: 3 }),
          only: fc.boolean(),
        }),
        { minLength: 10, maxLength: 60 },
      ),
    )
    .map(([tags, walks]) => {
      const ways = neighbours.map((refs, index) => ({
        id: index + 1,
        refs,
        tags: tags[index],
      }));
      return {
        nodes,
        ways,
        relations: walks.flatMap((walk, id) => restrictionFrom(ways, walk, id)),
      };
    });

const streets = mapOf(['residential']);
const mixedRoads = mapOf([
  'motorway',
  'motorway_link',
  'trunk',
  'primary',
  'primary',
  'residential',
  'service',
]);
const coordinate = fc
  .integer({ min: 0, max: 4 * (SIDE - 1) })
  .map(quarters => quarters / 4);
const points = fc.array(
  fc
    .tuple(
      coordinate,
      coordinate,
      fc.option(fc.nat(359), { freq: 2 }),
      fc.boolean(),
    )
    .map(([row, column, heading, isHighway]) => ({
      ...position(row, column),
      heading,
      isHighway,
    })),
  { minLength: 12, maxLength: 12 },
);

const figuresOf = route =>
  route && [
    route.weight,
    route.seconds,
    route.metres,
    route.offExpresswayMetres,
  ];
const columnsOf = costs => Object.values(costs).map(column => column.join());

test('the fast query gives exactly the figures of the plain one', () => {
  fc.assert(
    fc.property(fc.oneof(streets, mixedRoads), points, (osm, places) => {
      const graph = buildGraph(osm);
      const [fast, plain] = [createQuery(graph), createPlainQuery(graph)];
      const ends = places.slice(0, 4).map(place => attachEnd(graph, place));
      const stops = [...ends, ...places.map(place => attachStop(graph, place))];
      const answers = query =>
        WEIGHTINGS.flatMap(weighting =>
          ends.map(end => [
            columnsOf(query.from(weighting, end, stops)),
            columnsOf(query.to(weighting, end, stops)),
            stops
              .map(stop => figuresOf(query.route(weighting, stop, end)))
              .join(),
          ]),
        );
      expect(answers(fast)).toEqual(answers(plain));
    }),
    RUNS,
  );
});

test('searching backward gives the same figures as searching forward', () => {
  fc.assert(
    fc.property(mixedRoads, points, (osm, places) => {
      const graph = buildGraph(osm);
      const query = createQuery(graph);
      const spots = places.map(place => attachEnd(graph, place));
      const forward = spots.map(
        from => query.from('expressway', from, spots).metres,
      );
      const backward = spots.map(
        to => query.to('expressway', to, spots).metres,
      );
      expect(forward.map(row => [...row])).toEqual(
        spots.map((_, from) => backward.map(column => column[from])),
      );
    }),
    RUNS,
  );
});

test('a route breaks no restriction, and its line is as long as its metres', () => {
  let routeCount = 0;
  fc.assert(
    fc.property(streets, points, (osm, places) => {
      const graph = buildGraph(osm);
      const { brokenBy } = restrictionCheck(osm);
      const query = createQuery(graph);
      const [hub, ...others] = places.map(place => attachEnd(graph, place));
      query.to('fastest', hub, []);
      const routes = [
        ...others.map(other => [other, hub]),
        ...others.map(other => [hub, other]),
      ]
        .map(([from, to]) => query.route('fastest', from, to))
        .filter(Boolean);
      routeCount += routes.length;
      for (const { path, metres } of routes) {
        const point = index => ({ lat: path.lat[index], lng: path.lng[index] });
        const drawnKm = path.lat
          .slice(1)
          .reduce(
            (km, _, index) => km + straightKm(point(index), point(index + 1)),
            0,
          );
        expect(1000 * drawnKm).toBeCloseTo(metres, -1);
        expect(brokenBy(path)).toEqual([]);
      }
    }),
    RUNS,
  );
  expect(routeCount).toBeGreaterThan(1000);
});
