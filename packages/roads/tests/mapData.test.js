import { buildGraph, namedPlaces, roadsInBox } from '#roads';
import { asciiMap } from './support/asciiMap.js';

test('names hold places, outlines, and one point for each road of a name', () => {
  const named = name => ({ highway: 'residential', name });
  const { graph, at } = asciiMap(
    `
    a b c            d e
    T  S   p q
           s r`,
    {
      ab: named('중앙로'),
      bc: named('중앙로'),
      de: named('중앙로'),
      cd: 'primary',
      pqrsp: { amenity: 'university', name: '달빛대학교' },
    },
    {
      cellMetres: 1000,
      nodes: {
        T: { place: 'town', name: 'Byeol', 'name:ko': '별읍' },
        S: { railway: 'station', name: '별' },
        a: { name: '가게' },
      },
    },
  );
  const places = namedPlaces(graph);
  expect(places.map(({ name, kind }) => `${name} ${kind}`)).toEqual([
    '별읍 town',
    '별 station',
    '달빛대학교 landmark',
    '중앙로 road',
    '중앙로 road',
  ]);
  expect(places[2].lat).toBeCloseTo((at('p').lat + at('r').lat) / 2, 5);
  expect(places[2].lng).toBeCloseTo((at('p').lng + at('r').lng) / 2, 5);
});

describe('roads in a box', () => {
  const { graph, at } = asciiMap(
    `
    a    b    c    d

         e    f`,
    {
      ab: 'motorway',
      bc: 'motorway',
      cd: 'motorway',
      be: 'secondary',
      ef: 'residential',
    },
  );
  const around = ({ lat, lng }, degrees) => ({
    west: lng - degrees,
    south: lat - degrees,
    east: lng + degrees,
    north: lat + degrees,
  });
  const linesByClass = (box, on = graph) =>
    Object.fromEntries(
      roadsInBox(on, box).features.map(({ properties, geometry }) => [
        properties.class,
        geometry.coordinates,
      ]),
    );

  test('join a straight road into one line of two points', () => {
    const position = name => [
      expect.closeTo(at(name).lng, 4),
      expect.closeTo(at(name).lat, 4),
    ];
    expect(linesByClass(around(at('b'), 0.02)).motorway).toEqual([
      [position('a'), position('d')],
    ]);
  });

  test('lose their lesser classes as the box grows, and are none far away', () => {
    const classesAt = degrees =>
      Object.keys(linesByClass(around(at('b'), degrees)));
    expect([0.02, 0.1, 1].map(classesAt)).toEqual([
      ['motorway', 'secondary', 'minor'],
      ['motorway', 'secondary'],
      ['motorway'],
    ]);
    expect(linesByClass(around({ lat: 10, lng: 10 }, 1))).toEqual({});
  });

  test('leave out a class that would make the reply too large', () => {
    const nodes = Array.from({ length: 24_000 }, (_, id) => ({
      id,
      lat: 36 + (id % 2) / 1000,
      lon: 127 + id / 1e6,
    }));
    const ways = nodes
      .filter(({ id }) => id % 2 === 0)
      .map(({ id }) => ({
        id,
        refs: [id, id + 1],
        tags: { highway: id ? 'residential' : 'primary' },
      }));
    expect(
      Object.keys(
        linesByClass(
          around({ lat: 36, lng: 127.012 }, 0.02),
          buildGraph({ nodes, ways }),
        ),
      ),
    ).toEqual(['primary']);
  });
});
