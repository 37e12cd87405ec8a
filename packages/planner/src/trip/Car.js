import {
  amountToBuy,
  defaultRangePct,
  energyStore,
  rangeKm,
  stopKindsOf,
  USABLE_RANGE_SHARE,
} from '#rules';

/** Above this a battery charges slowly, so a plan goes past it only for the target or to cross a gap. */
const USUAL_BATTERY_CAP_PCT = 80;

/** The longest leg, in whole metres, that the 90% rule allows on this much range. */
export const longestLegM = km =>
  Math.floor(km * USABLE_RANGE_SHARE * 1000 + 1e-6);

/** The km in both stores of a `{ fuel, charge }` range. */
export const totalKm = range => range.fuel + range.charge;

function storeOf(vehicle, kind, { levelPct, targetPct }, rangePct) {
  const store = energyStore(vehicle, kind);
  return {
    ...store,
    kind,
    levelPct,
    targetPct,
    rangePct,
    /** The target less the level, in L or kWh. */
    amount: targetPct && amountToBuy(store, levelPct, targetPct),
    unitsPerPct: store.capacity / 100,
    /** On this trip, as against the entered economy. */
    kmPerPct: (rangeKm(store, 1) * rangePct) / 100,
    capPct:
      kind === 'fuel' ? 100 : Math.max(USUAL_BATTERY_CAP_PCT, targetPct ?? 0),
  };
}

/** A vehicle with the levels of one request. */
export class Car {
  constructor(request, departAt) {
    const { vehicle } = request;
    this.kinds = stopKindsOf(vehicle);
    this.isHybrid = this.kinds.length === 2;
    const levelsOf = kind =>
      (this.isHybrid && kind === 'charge' && request.battery) || request;
    this.hasTarget = this.kinds.some(kind => levelsOf(kind).targetPct);

    this.stores = {};
    /** The km in each store. */
    this.start = { fuel: 0, charge: 0 };
    for (const kind of this.kinds) {
      // To be compared, a plug-in hybrid's store needs an amount: with no target of its own it is filled.
      const isFilled = this.isHybrid && (this.hasTarget || kind === 'charge');
      const { levelPct, targetPct = isFilled ? 100 : undefined } =
        levelsOf(kind);
      this.stores[kind] = storeOf(
        vehicle,
        kind,
        { levelPct, targetPct },
        // A plug-in hybrid's figure is its battery's, since the cold spares its tank.
        (kind === this.kinds.at(-1) && request.rangePct) ||
          defaultRangePct(kind, departAt),
      );
      this.start[kind] = levelPct * this.stores[kind].kmPerPct;
    }
    this.firstLegM = longestLegM(totalKm(this.start));
    /** The store that the stops after the first fill. The reserve is a share of it. */
    this.mainStore = this.stores[this.kinds[0]];
  }

  levelPct(kind, range) {
    return range[kind] / this.stores[kind].kmPerPct;
  }

  /** A distance as a share of the main store. */
  pctOfMetres(metres) {
    return metres / 1000 / this.mainStore.kmPerPct;
  }
}
