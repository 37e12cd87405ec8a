import { buildGraph } from '#roads';
import { asciiMap } from './support/asciiMap.js';
import { driverOn, oneWay } from './support/driving.js';

/** The way under test joins b and c. The long way round is always open. */
function shortCut(tags, nodes) {
  const drawing = `
    a b m c d

      e   f`;
  const ways = {
    ab: 'primary',
    cd: 'primary',
    befc: 'residential',
    bmc: { highway: 'primary', ...tags },
  };
  return driverOn(asciiMap(drawing, ways, { nodes }));
}
const usedDirections = driver => [
  driver.passes('a', 'd').includes('m'),
  driver.passes('d', 'a').includes('m'),
];

const [BOTH, ALONG, AGAINST, NEITHER] = [
  [true, true],
  [true, false],
  [false, true],
  [false, false],
];

test.each([
  [{}, BOTH],
  [{ oneway: 'yes' }, ALONG],
  [{ oneway: 'true' }, ALONG],
  [{ oneway: '1' }, ALONG],
  [{ oneway: '-1' }, AGAINST],
  [{ oneway: 'reversible' }, NEITHER],
  [{ oneway: 'alternating' }, BOTH],
  [{ oneway: 'yes', 'oneway:bicycle': 'no' }, ALONG],
  [{ oneway: 'yes', 'oneway:motor_vehicle': 'no' }, BOTH],
  [{ junction: 'roundabout' }, ALONG],
  [{ junction: 'circular' }, ALONG],
  [{ junction: 'roundabout', oneway: '-1' }, AGAINST],
  [{ highway: 'motorway' }, ALONG],
  [{ highway: 'motorway', oneway: 'no' }, BOTH],
  [{ highway: 'motorway_link' }, BOTH],
  [{ 'motor_vehicle:forward': 'no' }, AGAINST],
  [{ highway: 'footway' }, NEITHER],
  [{ highway: 'track' }, NEITHER],
  [{ highway: 'construction' }, NEITHER],
  [{ highway: 'constructor' }, NEITHER],
  [{ area: 'yes' }, NEITHER],
  [{ access: 'no' }, NEITHER],
  [{ access: 'no', bus: 'yes' }, NEITHER],
  [{ access: 'no', motor_vehicle: 'yes' }, BOTH],
  [{ motor_vehicle: 'yes', motorcar: 'no' }, NEITHER],
  [{ vehicle: 'agricultural;forestry' }, NEITHER],
  [{ access: 'unknown' }, BOTH],
  [{ service: 'emergency_access' }, NEITHER],
  [{ access: 'private' }, NEITHER],
  [{ motor_vehicle: 'destination' }, NEITHER],
])(
  'through traffic on a way tagged %j goes [along, against] = %j',
  (tags, directions) => {
    expect(usedDirections(shortCut(tags))).toEqual(directions);
  },
);

test.each([
  [{ barrier: 'bollard' }, NEITHER],
  [{ barrier: 'bollard', bollard: 'rising' }, BOTH],
  [{ barrier: 'block', motor_vehicle: 'yes' }, BOTH],
  [{ barrier: 'toll_booth' }, BOTH],
  [{ barrier: 'lift_gate' }, BOTH],
  [{ barrier: 'gate', access: 'no' }, NEITHER],
  [{ barrier: 'gate', access: 'private' }, NEITHER],
  [{ barrier: 'gate', locked: 'yes' }, NEITHER],
])('through traffic passes a node tagged %j in %j', (tags, directions) => {
  expect(usedDirections(shortCut({}, { m: tags }))).toEqual(directions);
});

test('a private road takes a trip to its own addresses, and its penalty is not driving time', () => {
  const [open, closed] = [shortCut({}), shortCut({ access: 'private' })];
  expect([closed.passes('a', 'm'), closed.passes('m', 'a')]).toEqual([
    'abm',
    'mba',
  ]);
  expect(closed.route('a', 'm').seconds).toBe(open.route('a', 'm').seconds);
});

test('a private gate lets a trip in to what lies behind it, and a bollard does not', () => {
  const through = g =>
    driverOn(
      asciiMap('a   g   b', { agb: 'residential' }, { nodes: { g } }),
    ).passes('a', 'b');
  expect(through({ barrier: 'gate', access: 'private' })).toBe('agb');
  expect(through({ barrier: 'bollard' })).toBeNull();
});

describe('speed', () => {
  const kmh = (tags, from = 'a', to = 'b') => {
    const map = asciiMap('a         b', {
      ab: { highway: 'primary', ...tags },
    });
    const { metres, seconds } = driverOn(map).route(from, to);
    return (3.6 * metres) / seconds;
  };

  test.each([
    ['40', 30],
    ['40 km/h', 30],
    ['40kph', 30],
    ['25 mph', 30.2],
    ['60;40', 30],
    ['60|40', 30],
    ['DE:zone40', 30],
    ['KR:urban', 37.5],
    ['walk', 4.5],
    ['120', 62.5],
    ['none', 62.5],
    ['signals', 50],
    ['0', 50],
    ['', 50],
  ])('maxspeed=%s on a primary road gives %d km/h', (maxspeed, expected) => {
    expect(kmh({ maxspeed })).toBeCloseTo(expected, 0);
  });

  test('each direction has its own limit, also on a reversed one-way', () => {
    const tags = { maxspeed: '60', 'maxspeed:backward': '40' };
    expect(kmh(tags)).toBeCloseTo(45, 0);
    expect(kmh(tags, 'b', 'a')).toBeCloseTo(30, 0);
    expect(kmh({ ...tags, oneway: '-1' }, 'b', 'a')).toBeCloseTo(30, 0);
  });

  test('a main road is slower where side streets are dense, and a trunk road is not', () => {
    const kmhInTown = highway => {
      const nodes = Array.from({ length: 400 }, (_, id) => ({
        id,
        lat: 36.001 + (id % 2) / 1000,
        lon: 127.001 + (id >> 1) / 25_000,
      }));
      const main = nodes.filter(({ id }) => id % 2 === 0).map(({ id }) => id);
      const sideStreets = main.map(id => ({
        id,
        refs: [id, id + 1],
        tags: { highway: 'residential' },
      }));
      const graph = buildGraph({
        nodes,
        ways: [{ id: 999, refs: main, tags: { highway } }, ...sideStreets],
      });
      const { metres, seconds } = driverOn({
        graph,
        at: id => ({ lat: nodes[id].lat, lng: nodes[id].lon }),
      }).route(0, 398);
      return (3.6 * metres) / seconds;
    };
    expect(kmhInTown('primary')).toBeCloseTo(50 / 1.6, 0);
    expect(kmhInTown('trunk')).toBeCloseTo(70, -1);
  });

  test('an unpaved road is slow', () => {
    expect(kmh({ surface: 'gravel' })).toBeCloseTo(20, 0);
  });
});

test('a roundabout is driven one way round', () => {
  const drawing = `
         n
     a w   e b
         s`;
  const driver = driverOn(
    asciiMap(drawing, {
      aw: 'primary',
      eb: 'primary',
      wsenw: { highway: 'primary', junction: 'roundabout' },
    }),
  );
  expect([driver.passes('a', 'b'), driver.passes('b', 'a')]).toEqual([
    'awseb',
    'benwa',
  ]);
});

test('an untagged motorway stretch that is drawn backwards follows the carriageway it is part of', () => {
  const ways = {
    ab: oneWay('motorway'),
    dxc: 'motorway',
    bc: 'motorway',
    de: oneWay('motorway'),
  };
  const driver = driverOn(asciiMap('a   b   c x d   e', ways));
  expect([driver.passes('a', 'e'), driver.passes('e', 'a')]).toEqual([
    'abcxde',
    null,
  ]);
});

test('a way whose outer nodes are missing from the extract keeps the stretches that remain', () => {
  const map = asciiMap('a  b  c  d  e', { abbcde: 'primary' });
  const nodes = map.osm.nodes.filter(({ lon }) => lon !== map.at('c').lng);
  const driver = driverOn({ ...map, graph: buildGraph({ ...map.osm, nodes }) });
  expect([
    driver.passes('a', 'b'),
    driver.passes('e', 'd'),
    driver.passes('a', 'e'),
  ]).toEqual(['ab', 'ed', null]);
});
