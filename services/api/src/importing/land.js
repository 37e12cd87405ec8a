// South Korea's land, from Natural Earth's coast.
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import Flatbush from 'flatbush';
import { feature } from 'topojson-client';
import { straightKm } from '#rules';

const SOUTH_KOREA = '410';
/** About 4 km. That coast is coarse, and harbours have been built out from it. */
const SHORE_DEGREES = 0.04;

/** It also lacks the small islands, which lie within `ISLANDS_KM` of these points. */
const ISLANDS = Object.values({
  소연평도: [37.6, 125.6],
  볼음도: [37.6, 126.2],
  자월도: [37.2, 126.4],
  굴업도: [37.1, 125.9],
  난지도: [37, 126.3],
  가의도: [36.6, 126],
  삽시도: [36.3, 126.3],
  외연도: [36.2, 126],
  개야도: [36, 126.5],
  선유도: [35.8, 126.4],
  왕등도: [35.6, 126],
  안마도: [35.3, 126.1],
  임자도: [35.1, 126.1],
  증도: [34.9, 126.1],
  홍도: [34.7, 125.3],
  장산도: [34.6, 126.1],
  우이도: [34.5, 125.9],
  태도: [34.4, 125.2],
  조도: [34.3, 126],
  맹골도: [34.2, 126],
  독거도: [34.2, 126.1],
  만재도: [34.1, 125.4],
  추자도: [33.9, 126.3],
  마라도: [33.1, 126.2],
  모도: [34.2, 126.7],
  여서도: [34, 126.8],
  금당도: [34.4, 127],
  초도: [34.2, 127.3],
  백도: [34, 127.5],
  여자도: [34.7, 127.5],
  개도: [34.5, 127.7],
  두미도: [34.6, 128.2],
  한산도: [34.7, 128.4],
  매물도: [34.6, 128.5],
  독도: [37.2, 131.9],
}).map(([lat, lng]) => ({ lat, lng }));
const ISLANDS_KM = 15;

function readCoast() {
  // Read and not required, so that the rest of the world is not kept in memory.
  const file = createRequire(import.meta.url).resolve(
    'world-atlas/countries-10m.json',
  );
  const atlas = JSON.parse(readFileSync(file, 'utf8'));
  const edges = feature(
    atlas,
    atlas.objects.countries.geometries.find(({ id }) => id === SOUTH_KOREA),
  ).geometry.coordinates.flatMap(([ring]) =>
    ring.slice(1).map((to, at) => [...ring[at], ...to]),
  );
  const index = new Flatbush(edges.length);
  for (const [x1, y1, x2, y2] of edges)
    index.add(
      Math.min(x1, x2),
      Math.min(y1, y2),
      Math.max(x1, x2),
      Math.max(y1, y2),
    );
  index.finish();
  return { edges, index };
}

let coast;

/** Inland, a line to the east crosses the coast an odd number of times. */
export function isInland({ lat, lng }) {
  const { edges, index } = (coast ??= readCoast());
  const crossings = index.search(lng, lat, 180, lat, at => {
    const [x1, y1, x2, y2] = edges[at];
    return (
      y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) / (y2 - y1)) * (x2 - x1)
    );
  });
  return crossings.length % 2 === 1;
}

const isOnShore = ({ lat, lng }) =>
  coast.index.search(
    lng - SHORE_DEGREES,
    lat - SHORE_DEGREES,
    lng + SHORE_DEGREES,
    lat + SHORE_DEGREES,
  ).length > 0;

export const mayBeLand = position =>
  isInland(position) ||
  isOnShore(position) ||
  ISLANDS.some(island => straightKm(island, position) < ISLANDS_KM);
