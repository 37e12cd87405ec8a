// Small maps that several test files plan on.
import { drawTile, packHeights } from '#roads';
import { KM_PER_DEGREE } from '#rules';
import { metreMap } from '../../../roads/tests/support/metreMap.js';
import { REST_AREA_ROAD } from './scenario.js';

/** `metreMap` with its positions in km. */
export const kmMap = (positions, ways) =>
  metreMap(
    Object.fromEntries(
      Object.entries(positions).map(([name, kms]) => [
        name,
        kms.map(km => 1000 * km),
      ]),
    ),
    ways,
  );

/** Heights for a `straightRoad` of up to 160 km, running straight between `[km, metres]` corners. */
export function groundAlong(corners) {
  const metresAt = lat => {
    const km = (36.5 - lat) * KM_PER_DEGREE;
    const next = corners.findIndex(([atKm]) => atKm >= km);
    if (next <= 0) return corners.at(next)[1];
    const [[fromKm, fromM], [toKm, toM]] = corners.slice(next - 1);
    return fromM + ((toM - fromM) * (km - fromKm)) / (toKm - fromKm);
  };
  return packHeights([35, 36].map(south => drawTile(south, 127, metresAt)));
}

/** A divided expressway of 200 km from `s` to `z`. Halfway, the rest area `E` lies on the way there and `W` on the way back. */
export const dividedExpressway = () =>
  kmMap(
    {
      s: [-1, 0],
      a: [0, 0],
      b: [99.7, -0.02],
      E: [100, -0.1],
      c: [100.3, -0.02],
      d: [200, 0],
      z: [201, 0],
      e: [100.3, 0.02],
      W: [100, 0.1],
      f: [99.7, 0.02],
    },
    {
      sa: 'primary',
      abcd: { highway: 'motorway', name: '영동고속도로' },
      defa: { highway: 'motorway', name: '영동고속도로' },
      dz: 'primary',
      bEc: REST_AREA_ROAD,
      eWf: REST_AREA_ROAD,
    },
  );

/** From `s` to `z`: an expressway of 120 km through `N`, and a straight national road of 100 km through `M`. */
export const twoRoads = () =>
  kmMap(
    {
      s: [-1, 0],
      a: [0, 0],
      b: [25, 16.5],
      N: [50, 33],
      c: [75, 16.5],
      l: [25, 0],
      M: [50, 0],
      r: [75, 0],
      d: [100, 0],
      z: [101, 0],
    },
    {
      sa: 'primary',
      abNcd: { highway: 'motorway', name: '경부고속도로', ref: '1' },
      alMrd: { highway: 'trunk', ref: '3' },
      dz: 'primary',
    },
  );
