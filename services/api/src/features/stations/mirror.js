import { isDeepStrictEqual } from 'node:util';
import { lastChangeId } from '../../platform/changes/changeFeed.js';
import { readFeeBook } from '../fees/index.js';
import {
  applyStatusMoves,
  loadChargeStations,
  noChargeStations,
} from './chargeStations.js';
import { readFuelStations } from './repository.js';
import { indexStations } from './stationIndex.js';

const PARTS = {
  fuel: {
    key: 'fuel',
    read: async db => indexStations(await readFuelStations(db)),
  },
  chargers: { key: 'charge', read: loadChargeStations },
  fees: { key: 'fees', read: readFeeBook },
};

/**
 * Stations, prices, statuses and fees in memory, kept current by the change feed. `fuel`, `charge`
 * and `fees` are each replaced whole by a reload, so a reader never sees half of one. They are empty
 * until `ready`. With `settings.oneTripNeeds`, `{ fuel, chargers }`, the stations that are not needed stay empty
 * until `loadRest()`.
 */
export function openMirror({ db, changes, settings }) {
  const listeners = new Set();
  const mirror = {
    fuel: indexStations([]),
    charge: noChargeStations(),
    fees: { rates: [] },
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
  const loadedUpTo = { fuel: -1, chargers: -1, fees: -1 };
  async function load(what) {
    const upTo = await lastChangeId(db);
    mirror[PARTS[what].key] = await PARTS[what].read(db, settings);
    loadedUpTo[what] = upTo;
  }

  async function announce(event) {
    for (const listener of listeners) await listener(event);
  }

  // The roaming table's names are matched to the charger list's, so fees follow a change of those.
  let operatorNamesOfFees;
  async function reload(what, id) {
    if (id > loadedUpTo[what]) await load(what);
    const { operatorNames } = mirror.charge;
    if (!isDeepStrictEqual(operatorNames, operatorNamesOfFees)) {
      await load('fees');
      operatorNamesOfFees = operatorNames;
      await announce({ what: 'fees' });
    }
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

  // One import may record several reloads, and listeners need hear of its part only once.
  const announced = new WeakSet();
  async function apply(change, id) {
    const event = await appliers[change.type]?.(change, id);
    if (!event) return;
    const part = mirror[PARTS[event.what]?.key];
    if (announced.has(part)) return;
    await announce(event);
    if (part) announced.add(part);
  }
  const loadOnce = what => apply({ type: 'reload', what }, 0);

  // The database reads fuel and fees while listeners take in the chargers.
  async function loadAll() {
    const needs = settings.oneTripNeeds ?? { fuel: true, chargers: true };
    if (needs.chargers) await load('chargers');
    await Promise.all([
      announce({ what: 'chargers' }),
      loadOnce(needs.fuel ? 'fuel' : 'fees'),
    ]);
  }

  changes.subscribe(apply);
  return Object.assign(mirror, {
    ready: loadAll(),
    async loadRest() {
      await mirror.ready;
      for (const what of ['chargers', 'fuel'])
        if (loadedUpTo[what] < 0) await loadOnce(what);
    },
  });
}
