// Runs in a worker thread. Every task names the data that it is about, as `{ version, value }` over
// shared memory, so a worker that starts late or replaces a crashed one needs no catching up.
import {
  attachStations,
  groupRates,
  planTrip,
  readSharedJson,
  StationTable,
  TollNetwork,
} from '#planner';
import { createQuery, openGraph, roadsInBox } from '#roads';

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
const tollsOf = latest(graph => new TollNetwork(graph));
const fuelOf = latest(columns => new StationTable(columns));
const chargeOf = latest(columns => new StationTable(columns));
const ratesOf = latest(bytes => groupRates(readSharedJson(bytes)));

export function plan({ shared, request, now }) {
  const graph = graphOf(shared.roads);
  const world = {
    graph,
    query: queryOf({ version: shared.roads.version, value: graph }),
    fuel: fuelOf(shared.fuel),
    charge: chargeOf(shared.charge),
    ratesByOperator: ratesOf(shared.rates),
    tolls: tollsOf({ version: shared.roads.version, value: graph }),
  };
  return planTrip(world, request, now);
}

export function attach({ roads, columns, start, end }) {
  attachStations(graphOf(roads), columns, start, end);
}

/** As JSON text, which costs the main thread nothing to pass on. */
export const backdrop = ({ roads, box }) =>
  JSON.stringify(roadsInBox(graphOf(roads), box));
