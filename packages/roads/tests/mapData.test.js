import {
  addressesOn,
  attachEnd,
  buildGraph,
  linesOfRoad,
  namedPlaces,
  roadAt,
  roadNamesStartingWith,
  roadsInBox,
  tollBooths,
} from '#roads';
import { namedPlace } from '../src/osm/placeRules.js';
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

test('homes, hotels, schools, large shops, campsites and car parks are places, if their names tell which', () => {
  const kindOf = (name, tags) => namedPlace({ name, ...tags })?.kind;
  expect([
    kindOf('달빛아파트', { landuse: 'residential' }),
    kindOf('달빛타워', { building: 'apartments' }),
    kindOf('달빛호텔', { tourism: 'hotel' }),
    kindOf('달빛초등학교', { amenity: 'school' }),
    kindOf('달빛마트', { shop: 'supermarket' }),
    kindOf('달빛야영장', { tourism: 'camp_site' }),
    kindOf('달빛공영주차장', { amenity: 'parking' }),
    kindOf('달빛2동', { place: 'quarter' }),
  ]).toEqual([
    'apartments',
    'apartments',
    'hotel',
    'school',
    'shop',
    'camp_site',
    'parking',
    'quarter',
  ]);
  for (const name of ['101동', '달빛아파트 102동', '가동', '103', '주차장'])
    expect(
      kindOf(name, { building: 'apartments', amenity: 'parking' }),
    ).toBeUndefined();
});

describe('streets', () => {
  const named = (name, more) => ({ highway: 'primary', name, ...more });
  const address = (street, number) => ({
    'addr:street': street,
    'addr:housenumber': number,
  });
  const { graph, at } = asciiMap(
    `
    a  b  c      e  f
    H  pq
       sr d      g  h
    i  j  k  l`,
    {
      cd: named('달빛로 7길 (Dalbit-ro 7-gil)'),
      ba: named('달빛로7길', { ref: '23' }),
      bc: named('달빛로7길'),
      ef: named('달빛로7길', { oneway: 'yes' }),
      gh: named('달빛로'),
      ijkl: 'motorway',
      pqrsp: { building: 'yes', ...address('달빛로 7길', '12-3') },
    },
    {
      nodes: {
        H: address('달빛로7길', '2'),
        i: { highway: 'motorway_junction', name: '별빛IC' },
        j: { highway: 'motorway_junction', name: '별빛IC' },
        k: { barrier: 'toll_booth', name: '별빛요금소' },
        l: { barrier: 'toll_booth' },
      },
    },
  );
  const near = ({ lat, lng }) => ({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  });

  test('of one name are lines in order, however the name is spaced', () => {
    const lines = linesOfRoad(graph, '달빛로 7길');
    expect(
      lines
        .map(({ metres, isOneWay }) => [
          metres.length,
          Math.round(metres.at(-1)),
          isOneWay,
        ])
        .sort(),
    ).toEqual([
      [2, 300, true],
      [4, 800, false],
    ]);
    const { lat, lng } = lines.find(({ isOneWay }) => !isOneWay);
    const line = Array.from(lat, (_, index) => ({
      lat: lat[index],
      lng: lng[index],
    }));
    expect(line[0].lng < line[3].lng ? line : line.reverse()).toEqual(
      [...'abcd'].map(name => near(at(name))),
    );
  });

  test.each(['달빛', '달빛로8길', '힣', '', '23'])('%j names no road', name => {
    expect(linesOfRoad(graph, name)).toEqual([]);
    expect(addressesOn(graph, name)).toEqual([]);
  });

  test('are listed by the start of their names', () => {
    expect(
      ['달빛', '달빛로 7', '별빛'].map(start =>
        roadNamesStartingWith(graph, start),
      ),
    ).toEqual([['달빛로', '달빛로7길'], ['달빛로7길'], []]);
  });

  test('have the addresses of points and buildings', () => {
    const middle = axis => (at('p')[axis] + at('r')[axis]) / 2;
    expect(addressesOn(graph, '달빛로7길')).toEqual([
      { number: '2', ...near(at('H')) },
      { number: '12-3', ...near({ lat: middle('lat'), lng: middle('lng') }) },
    ]);
  });

  test('tell their name and ref at a spot', () => {
    expect(
      [...'ai'].map(name => roadAt(graph, attachEnd(graph, at(name)))),
    ).toEqual([
      { name: '달빛로7길', ref: '23' },
      { name: '', ref: '' },
    ]);
  });

  test('keep their toll booths, and name each interchange once', () => {
    expect(tollBooths(graph)).toEqual([
      { name: '별빛요금소', ...near(at('k')) },
      { name: '', ...near(at('l')) },
    ]);
    expect(
      namedPlaces(graph)
        .filter(({ kind }) => kind !== 'road')
        .map(({ name, kind }) => `${name} ${kind}`),
    ).toEqual(['별빛IC interchange', '별빛요금소 toll_booth']);
  });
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
