import {
  confirmStatuses,
  detached,
  carryOver,
  packChargeStations,
  packFuelStations,
  sharedJson,
  writeCongestion,
  writeStatuses,
} from '#planner';
import { NO_SPOT } from '#roads';

/** Some tens of milliseconds of work, so that plans get their turn between slices. */
const STATIONS_PER_TASK = 2000;

const PACKERS = {
  fuel: ({ fuel }) => packFuelStations(fuel.stations, fuel.unplaced),
  async charge({ charge }) {
    const table = await packChargeStations(charge.stations);
    confirmStatuses(table, charge.confirmedAt);
    return table;
  },
};

/**
 * The roads, heights, stations and fees in the memory that workers share. A new part is made beside the one
 * in use and then swapped in, so plans go on meanwhile and never see half of one. Calls that
 * return a promise must not overlap.
 */
export function createSharedWorld(mirror, pool) {
  const tables = {};
  let shared = {};
  let lastVersion = 0;

  const versioned = value => ({ version: ++lastVersion, value });

  async function attach(roads, { columns }) {
    const { spot } = columns;
    const starts = [];
    for (let start = 0; start < spot.length; start += STATIONS_PER_TASK) {
      if (spot.subarray(start, start + STATIONS_PER_TASK).includes(NaN))
        starts.push(start);
    }
    const work = async () => {
      while (starts.length > 0) {
        const start = starts.pop();
        const end = Math.min(spot.length, start + STATIONS_PER_TASK);
        await pool.run('attach', { roads, columns, start, end });
      }
    };
    await Promise.all(Array.from({ length: pool.size }, work));
  }

  function swapIn(newTables, parts) {
    Object.assign(tables, newTables);
    shared = { ...shared, ...parts, version: ++lastVersion };
    for (const [kind, { columns }] of Object.entries(newTables))
      shared[kind] = versioned(columns);
  }

  return {
    /** What a task takes along. It has no `roads` until a graph is in use. */
    get shared() {
      return shared;
    },

    async useGraph(graph) {
      const roads = versioned(graph.buffer);
      const [fuel, charge] = [tables.fuel, tables.charge].map(detached);
      await attach(roads, fuel);
      await attach(roads, charge);
      swapIn({ fuel, charge }, { roads });
    },

    async packStations(kind) {
      const table = await PACKERS[kind](mirror);
      if (tables[kind]) await carryOver(table, tables[kind]);
      if (shared.roads) await attach(shared.roads, table);
      swapIn({ [kind]: table });
    },

    packFees: () =>
      swapIn({}, { rates: versioned(sharedJson(mirror.fees.rates)) }),

    packTolls: tolls => swapIn({}, { tolls: versioned(sharedJson(tolls)) }),

    useHeights: heights => swapIn({}, { heights }),

    writeStatuses(stations) {
      for (const station of stations) writeStatuses(tables.charge, station);
    },

    writeCongestion(stations) {
      for (const station of stations) writeCongestion(tables.charge, station);
    },

    isOnRoads: id =>
      Boolean(shared.roads) &&
      tables.fuel.columns.spot[tables.fuel.indexById.get(id)] !== NO_SPOT,

    confirmStatuses: at => confirmStatuses(tables.charge, at),
  };
}
