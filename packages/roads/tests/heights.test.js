import {
  attachEnd,
  createQuery,
  drawTile,
  heightAt,
  packHeights,
  profileOf,
} from '#roads';
import { asciiMap } from './support/asciiMap.js';

test('a height is read between the samples, and is 0 where there is no tile', () => {
  const slope = (lat, lng) => 600 * (lat - 36) + 1200 * (lng - 127);
  const heights = packHeights([
    drawTile(36, 128, slope),
    drawTile(36, 127, slope),
  ]);
  for (const [lat, lng] of [
    [36, 127],
    [36.12345, 127.98765],
    [36.99999, 128],
    [36.5, 128.99999],
  ])
    expect(heightAt(heights, lat, lng)).toBeCloseTo(slope(lat, lng), 5);
  expect(heightAt(heights, 37.5, 127.5)).toBe(0);
  expect(heightAt(heights, 41.1, -8.6)).toBe(0);
  expect(heightAt(null, 36.5, 127.5)).toBe(0);
});

describe("a route's profile", () => {
  // 20 km eastward, over a ridge of 600 m at m whose feet are at b and c.
  const ridgeRoad = tags => {
    const { graph, at } = asciiMap(
      'A s a b   m   c d e Z',
      {
        Asa: 'primary',
        ab: { highway: 'motorway', oneway: 'no' },
        bm: { highway: 'motorway', oneway: 'no', ...tags },
        mc: { highway: 'motorway', oneway: 'no', ...tags },
        cd: { highway: 'motorway', oneway: 'no' },
        deZ: 'primary',
      },
      { cellMetres: 1000 },
    );
    const kmOf = lng =>
      (20 * (lng - at('A').lng)) / (at('Z').lng - at('A').lng);
    const heights = packHeights([
      drawTile(36, 127, (_, lng) => {
        const km = kmOf(lng);
        return 100 + 10 * km + Math.max(0, 400 - 100 * Math.abs(km - 10));
      }),
    ]);
    return (from, to, on = heights) => {
      const ends = [from, to].map(name => attachEnd(graph, at(name)));
      const route = createQuery(graph).route('fastest', ...ends);
      return profileOf(graph, on, route);
    };
  };
  const inTens = metres => Array.from(metres, each => Math.round(each / 10));
  const inKm = metres => Array.from(metres, each => Math.round(each / 1000));
  const overTheTop = ridgeRoad();
  const OVER = [
    12, 13, 14, 15, 16, 27, 38, 49, 60, 51, 42, 33, 24, 25, 26, 27, 28,
  ];

  test('follows the ground, a km at a time, from within one edge to within another', () => {
    const { metres, expresswayMetres, heightM } = overTheTop('s', 'e');
    expect(inKm(metres)).toEqual([...Array(17).keys()]);
    expect(inKm(expresswayMetres).join(' ')).toBe(
      '0 0 0 1 2 3 4 5 6 7 8 9 10 11 12 12 12',
    );
    expect(inTens(heightM)).toEqual(OVER);
    expect(inTens(overTheTop('e', 's').heightM)).toEqual(OVER.toReversed());
  });

  test('runs straight through a tunnel that the map cuts in two, also from a start inside it', () => {
    const through = ridgeRoad({ tunnel: 'yes' });
    expect(inTens(through('s', 'e').heightM)).toEqual(
      OVER.map((_, km) => 12 + km),
    );
    expect(inTens(through('m', 'd').heightM)).toEqual([
      20, 21, 22, 23, 24, 25, 26,
    ]);
  });

  test('is flat with no heights, and has two ends however short it is', () => {
    expect(Math.max(...overTheTop('A', 'Z', null).heightM)).toBe(0);
    expect(inTens(overTheTop('s', 's').heightM)).toEqual([12, 12]);
  });
});
