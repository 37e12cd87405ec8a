// Runs in a worker thread. Every task names the data that it is about, as `{ version, value }` over
// shared memory, so a worker that starts late or replaces a crashed one catches up by itself.
import { gzipSync } from 'node:zlib';
import {
  attachStations,
  groupRates,
  matchTolls,
  planTrip,
  readSharedJson,
  StationTable,
  TollNetwork,
} from '#planner';
import { createQuery, openGraph, roadsInBox } from '#roads';
import { koreanDate } from '#rules';

/** Half the time of the default, for a reply that is a tenth larger. */
const GZIP_LEVEL = 3;

/** Opens a piece of shared data once for each of its versions. */
function latest(open) {
  let held;
  return ({ version, value }) => {
    if (held?.version !== version) held = { version, opened: open(value) };
    return held.opened;
  };
}

const graphOf = latest(openGraph);
const queryOf = latest(createQuery);
const networkOf = latest(
  ({ roads, tolls }) =>
    new TollNetwork(graphOf(roads), readSharedJson(tolls.value)),
);
const fuelOf = latest(columns => new StationTable(columns));
const chargeOf = latest(columns => new StationTable(columns));
const ratesOf = latest(bytes => groupRates(readSharedJson(bytes)));

const tollsOf = ({ roads, tolls }) =>
  networkOf({
    version: `${roads.version} ${tolls.version}`,
    value: { roads, tolls },
  });

function worldOf(shared) {
  const graph = graphOf(shared.roads);
  return {
    graph,
    query: queryOf({ version: shared.roads.version, value: graph }),
    heights: shared.heights ?? null,
    fuel: fuelOf(shared.fuel),
    charge: chargeOf(shared.charge),
    ratesByOperator: ratesOf(shared.rates),
    tolls: tollsOf(shared),
  };
}

let held;

/**
 * The reply as JSON, encoded here so that the main thread only passes it on. Gives null if this
 * worker lacks that `version` of the world, and it must be sent `shared` too.
 */
export function plan({ version, shared, request, now, heading, gzip }) {
  if (shared) held = { version, world: worldOf(shared) };
  if (held?.version !== version) return null;
  const json = JSON.stringify({
    ...heading,
    ...planTrip(held.world, request, now),
  });
  return gzip ? gzipSync(json, { level: GZIP_LEVEL }) : json;
}

export function prepareTolls({ shared, now }) {
  tollsOf(shared).on(koreanDate(now));
}

export const tollMatches = ({ roads, tolls }) =>
  matchTolls(graphOf(roads), readSharedJson(tolls.value));

export function attach({ roads, columns, start, end }) {
  attachStations(graphOf(roads), columns, start, end);
}

/** As JSON text, which costs the main thread nothing to pass on. */
export const backdrop = ({ roads, box }) =>
  JSON.stringify(roadsInBox(graphOf(roads), box));
