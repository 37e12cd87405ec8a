import { lastChangeId } from '../../platform/changes/changeFeed.js';
import { readFeeRates } from '../fees/index.js';
import { applyStatusMoves, loadChargeStations } from './chargeStations.js';
import { readFuelStations } from './repository.js';
import { indexStations } from './stationIndex.js';

const PARTS = {
  fuel: {
    key: 'fuel',
    read: async db => indexStations(await readFuelStations(db)),
  },
  chargers: { key: 'charge', read: loadChargeStations },
  fees: { key: 'fees', read: readFeeRates },
};

/**
 * Stations, prices, statuses and fees in memory, kept current by the change feed. `fuel`, `charge`
 * and `fees` are each replaced whole by a reload, so a reader never sees half of one.
 */
export async function openMirror({ db, changes }) {
  const listeners = new Set();
  const mirror = {
    station: id => mirror.fuel.get(id) ?? mirror.charge.get(id),

    /**
     * `listener` may be async, and gets `{ what: 'fuel' | 'chargers' | 'fees' }` after a reload,
     * `{ what: 'statuses', stations }` or `{ what: 'confirmed', at }`.
     */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  // The last change that each part already held when it was read. A run of imports then costs one reload.
  const loadedUpTo = {};
  async function load(what) {
    const upTo = await lastChangeId(db);
    mirror[PARTS[what].key] = await PARTS[what].read(db);
    loadedUpTo[what] = upTo;
  }

  async function reload(what, id) {
    if (id > loadedUpTo[what]) await load(what);
    return { what };
  }

  const appliers = {
    fuelPrices: (_change, id) => reload('fuel', id),
    reload: ({ what }, id) => what in PARTS && reload(what, id),
    chargerStatuses({ moves }, id) {
      if (id > loadedUpTo.chargers) applyStatusMoves(mirror.charge, moves);
      const ids = new Set(moves.map(move => move.stationId));
      const stations = [...ids].map(mirror.charge.get).filter(Boolean);
      return { what: 'statuses', stations };
    },
    chargersConfirmed({ at }) {
      const { charge } = mirror;
      charge.confirmedAt = Math.max(charge.confirmedAt, new Date(at).getTime());
      return { what: 'confirmed', at: charge.confirmedAt };
    },
  };

  for (const what of Object.keys(PARTS)) await load(what);
  changes.subscribe(async (change, id) => {
    const event = await appliers[change.type]?.(change, id);
    if (event) for (const listener of listeners) await listener(event);
  });
  return mirror;
}
