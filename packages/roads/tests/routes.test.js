import { attachEnd, createQuery, mainRoads, shapePoints } from '#roads';
import { straightKm } from '#rules';
import { asciiMap } from './support/asciiMap.js';

/** The routes through a map's points, such as 'AsZ'. */
function routesOn({ graph, at }, weighting, points) {
  const query = createQuery(graph);
  const spots = [...points].map(name => attachEnd(graph, at(name)));
  return spots
    .slice(1)
    .map((spot, index) => query.route(weighting, spots[index], spot));
}

describe('the main roads', () => {
  const namesOf = (ways, points = 'az') => {
    const map = asciiMap(
      `
      ab                  c   d                   e                   z
                          s`,
      {
        ab: { highway: 'residential', name: '골목길' },
        cs: { highway: 'motorway_link', name: '휴게소길' },
        ...ways,
      },
      { cellMetres: 1000 },
    );
    return mainRoads(map.graph, routesOn(map, 'fastest', points));
  };
  const road = (highway, name, ref) => ({ highway, oneway: 'no', name, ref });

  test('are in order, without side streets, bridges or a break for a stop', () => {
    const ways = {
      bc: road('motorway', '경부 고속도로 (Gyeongbu)', '1'),
      cd: road('motorway', '금강교', '1'),
      de: road('motorway', '경부고속도로', '1;30'),
      ez: road('trunk', '경상대로', '3'),
    };
    expect(namesOf(ways)).toEqual(['경부고속도로', '국도 3호선']);
    expect(namesOf(ways, 'asz')).toEqual(['경부고속도로', '국도 3호선']);
    expect(namesOf(ways, 'aza')).toEqual([
      '경부고속도로',
      '국도 3호선',
      '경부고속도로',
    ]);
  });

  test('keep the number that shared stretches have in common, and over a stretch that lacks it', () => {
    expect(
      namesOf({
        bc: road('primary', '계백로', '1;4'),
        cd: road('primary', '영남대로', '4;35'),
        de: road('primary', '영남대로'),
        ez: road('trunk', '대경로', '4'),
      }),
    ).toEqual(['국도 4호선']);
  });

  test.each([
    [road('trunk', '올림픽대로', '88'), ['올림픽대로']],
    [road('trunk', '내부순환로', '30'), ['내부순환로']],
    [road('secondary', '신수로', '23'), ['신수로']],
    [road('primary', '일주동로', '1132'), ['일주동로']],
    [road('secondary', undefined, '1034'), ['지방도 1034호선']],
    [road('primary', 'Avenida da Boavista'), ['Avenida da Boavista']],
    [road('primary'), []],
  ])('call %j %j', (tags, names) => {
    expect(namesOf({ bcdez: tags })).toEqual(names);
  });
});

describe('shape points', () => {
  // Two separate expressways, each quicker than the road below it.
  const expressway = {
    highway: 'motorway',
    oneway: 'no',
    name: '달빛고속도로',
  };
  const map = asciiMap(
    `
      B             C      D             E
    Aab   c   d   e fg  h  ij   k   l   mn zZ`,
    {
      bBCf: expressway,
      iDEn: expressway,
      ...Object.fromEntries(
        [...'Aabcdefghijklmnz'].map((name, at) => [
          name + 'abcdefghijklmnzZ'[at],
          'primary',
        ]),
      ),
    },
    { cellMetres: 1000 },
  );
  const { graph, at } = map;
  const shape = (routes, most) =>
    shapePoints(graph, createQuery(graph), routes, most);
  function fastestThrough(points) {
    const through = new Map(
      [at('A'), ...points, at('Z')].map((point, index) => [`${index}`, point]),
    );
    const routes = routesOn(
      { graph, at: name => through.get(name) },
      'fastest',
      through.keys(),
    );
    const sum = figure =>
      routes.reduce((total, route) => total + route[figure], 0);
    return { metres: sum('metres'), expresswayMetres: sum('expresswayMetres') };
  }

  test('are none for a route that is the fastest, by whatever weighting', () => {
    expect(shape(routesOn(map, 'fastest', 'AZ'), 5)).toEqual([]);
    expect(shape(routesOn(map, 'expressway', 'AZ'), 5)).toEqual([]);
  });

  test('are the fewest that keep the fastest route on it, and say how far along they lie', () => {
    const routes = routesOn(map, 'tollFree', 'AZ');
    const points = shape(routes, 5);
    expect(points).toHaveLength(2);
    expect(fastestThrough([]).expresswayMetres).toBeGreaterThan(30_000);
    expect(fastestThrough(points)).toEqual({
      metres: expect.closeTo(routes[0].metres, -1),
      expresswayMetres: 0,
    });
    for (const point of points)
      expect(point.metres / 1000).toBeCloseTo(straightKm(at('A'), point), 1);
  });

  test('leave out what a stop already settles, and count from the first route', () => {
    const points = shape(routesOn(map, 'tollFree', 'AdZ'), 5);
    expect(points).toHaveLength(1);
    expect(points[0].lng).toBeGreaterThan(at('i').lng);
    expect(points[0].metres / 1000).toBeCloseTo(
      straightKm(at('A'), points[0]),
      1,
    );
  });

  test('are never more than asked for', () => {
    const routes = routesOn(map, 'tollFree', 'AZ');
    expect(shape(routes, 0)).toEqual([]);
    expect(shape(routes, 1)).toHaveLength(1);
    expect(shape(routesOn(map, 'tollFree', 'AZA'), 3)).toHaveLength(3);
  });
});
