import {
  amountToBuy,
  defaultRangePct,
  energyStore,
  legKWh,
  rangeKm,
  stopKindsOf,
  USABLE_RANGE_SHARE,
} from '#rules';
import { sumOf } from '../lists.js';
import { BATTERY_CAP_PCT, LEAST_PURCHASE } from '../tuning.js';
import { chargeCurves } from './charging.js';

/** A tank or a battery on this trip. */
function storeOf(vehicle, kind, { levelPct, targetPct, rangePct, typicalWon }) {
  const store = energyStore(vehicle, kind);
  const unitsPerPct = store.capacity / 100;
  const isFuel = kind === 'fuel';
  return {
    ...store,
    kind,
    levelPct,
    targetPct,
    rangePct,
    unitsPerPct,
    /** The target less the level, in L or kWh. It is undefined with no target. */
    amount: targetPct && amountToBuy(store, levelPct, targetPct),
    amountPct: targetPct ? targetPct - levelPct : 0,
    metresPerPct: 10 * rangeKm(store, 1) * rangePct,
    typicalWonPerPct: typicalWon * unitsPerPct,
    capPct: isFuel ? 100 : Math.max(BATTERY_CAP_PCT, targetPct ?? 0),
    leastBuyPct: isFuel
      ? LEAST_PURCHASE.litres / unitsPerPct
      : LEAST_PURCHASE.batteryPct,
  };
}

/**
 * A vehicle on one trip. Its `levels` are `{ fuel, charge }`, each in percent of its own store. Its range is one
 * figure, in percent of the main store, so a plug-in hybrid's counts the battery in with the tank.
 */
export class Car {
  #vehicle;
  #conditions;

  constructor(request, { departAt, cruiseKmh, typicalWon }) {
    const { vehicle } = request;
    this.#vehicle = vehicle;
    this.kinds = stopKindsOf(vehicle);
    this.isHybrid = this.kinds.length === 2;
    // A driver who can fill to the target at a via point has no need of a stop for it.
    const isMetAtVia =
      !this.isHybrid &&
      request.via?.some(({ leavePct }) => leavePct >= request.targetPct);
    const asked = isMetAtVia ? { levelPct: request.levelPct } : request;
    const askedOf = kind =>
      (this.isHybrid && kind === 'charge' && request.battery) || asked;
    this.hasTarget = this.kinds.some(kind => askedOf(kind).targetPct);

    this.stores = {};
    this.start = { fuel: 0, charge: 0 };
    for (const kind of this.kinds) {
      // To be compared, a plug-in hybrid's store needs an amount: with no target of its own it is filled.
      const isFilled = this.isHybrid && (this.hasTarget || kind === 'charge');
      const { levelPct, targetPct = isFilled ? 100 : undefined } =
        askedOf(kind);
      this.start[kind] = levelPct;
      this.stores[kind] = storeOf(vehicle, kind, {
        levelPct,
        targetPct,
        // A plug-in hybrid's figure is its battery's, since the cold spares its tank.
        rangePct:
          (kind === this.kinds.at(-1) && request.rangePct) ||
          defaultRangePct(kind, departAt),
        typicalWon: typicalWon[kind],
      });
    }
    /** The store that the stops after the first fill. The reserve is a share of it. */
    this.mainStore = this.stores[this.kinds[0]];
    /** Only a car that a battery alone drives is planned by speed and height. */
    this.isElectric = this.mainStore.kind === 'charge';
    this.#conditions = { cruiseKmh, rangePct: this.mainStore.rangePct };
    this.curveAt = this.stores.charge && chargeCurves(vehicle);
    this.startPct = this.rangePct(this.start);

    const enteredKm = sumOf(this.kinds, kind =>
      rangeKm(this.stores[kind], this.start[kind]),
    );
    /** The spec's 90% rule, on the entered economy. */
    this.firstLegM = Math.floor(1000 * USABLE_RANGE_SHARE * enteredKm + 1e-6);
  }

  /** The range that a drive takes. `climbM` is the height of its end above its start. */
  usedPct(metres, expresswayM, climbM) {
    const { mainStore } = this;
    if (!this.isElectric) return metres / mainStore.metresPerPct;
    const leg = { km: metres / 1000, expresswayKm: expresswayM / 1000, climbM };
    return legKWh(this.#vehicle, leg, this.#conditions) / mainStore.unitsPerPct;
  }

  /** What a percent of a store adds to the range. */
  shareOf(kind) {
    return this.stores[kind].metresPerPct / this.mainStore.metresPerPct;
  }

  rangePct(levels) {
    return this.isHybrid
      ? levels.fuel + levels.charge * this.shareOf('charge')
      : levels[this.mainStore.kind];
  }

  /** A plug-in hybrid uses its battery first. A car that runs dry goes below 0. */
  afterUsing({ fuel, charge }, usedPct) {
    if (this.isElectric)
      return { fuel, charge: Math.min(100, charge - usedPct) };
    const share = this.isHybrid ? this.shareOf('charge') : 1;
    const electricPct = Math.min(charge, usedPct / share);
    return {
      fuel: fuel - usedPct + electricPct * share,
      charge: charge - electricPct,
    };
  }

  /** On leaving a via point. A car that plugs in charges there, and any other fills its tank. */
  afterVia(levels, { leavePct = 0 }) {
    const kind = this.kinds.at(-1);
    return leavePct > Math.max(0, levels[kind])
      ? { ...levels, [kind]: leavePct }
      : levels;
  }

  /** What the energy in the car is worth at typical prices. */
  worthWon(levels) {
    return sumOf(
      this.kinds,
      kind => levels[kind] * this.stores[kind].typicalWonPerPct,
    );
  }
}
