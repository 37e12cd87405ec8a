import {
  amountToBuy,
  energyStore,
  levelUsedPct,
  plugsIn,
  rangeKm,
  USABLE_RANGE_SHARE,
  usesFuel,
} from '#rules';

const TAPER_FROM_PCT = 80;
const TAPERED_POWER_SHARE = 0.5;

function storeOf(vehicle, kind, { levelPct, targetPct }) {
  const store = energyStore(vehicle, kind);
  return {
    ...store,
    amount: amountToBuy(store, levelPct, targetPct),
    startKm: rangeKm(store, levelPct),
    targetKm: rangeKm(store, targetPct),
  };
}

/** The longest leg, in whole metres, that the 90% rule allows on this much range. */
export const longestLegM = km =>
  Math.floor(km * USABLE_RANGE_SHARE * 1000 + 1e-6);

/** The km of range in the tank and in the battery at one moment. The battery is used first. */
export class Reserves {
  constructor(fuel, charge) {
    this.fuel = fuel;
    this.charge = charge;
  }

  get km() {
    return this.fuel + this.charge;
  }

  afterDriving(km) {
    const electricKm = Math.min(km, this.charge);
    return new Reserves(
      Math.max(0, this.fuel - (km - electricKm)),
      this.charge - electricKm,
    );
  }

  withKm(kind, km) {
    return kind === 'fuel'
      ? new Reserves(km, this.charge)
      : new Reserves(this.fuel, km);
  }
}

/** A vehicle with the levels of one request. */
export class Car {
  constructor(request) {
    const { vehicle } = request;
    this.stores = {};
    if (usesFuel(vehicle)) this.stores.fuel = storeOf(vehicle, 'fuel', request);
    if (plugsIn(vehicle)) {
      const levels = (usesFuel(vehicle) && request.battery) || request;
      this.stores.charge = storeOf(vehicle, 'charge', levels);
    }
    this.kinds = Object.keys(this.stores);
    this.isHybrid = this.kinds.length === 2;
    /** What the stops after the first sell. */
    this.refillKind = this.kinds[0];
    this.start = new Reserves(
      this.stores.fuel?.startKm ?? 0,
      this.stores.charge?.startKm ?? 0,
    );
  }

  levelPct(kind, reserves) {
    return levelUsedPct(this.stores[kind], reserves[kind]);
  }

  /** The spec's amount counts from the level at the start, so this is below the target. */
  leavingFirstStop(kind, arrival) {
    const { startKm, targetKm } = this.stores[kind];
    return arrival.withKm(kind, arrival[kind] + targetKm - startKm);
  }

  filledToTarget(kind, arrival) {
    return arrival.withKm(kind, this.stores[kind].targetKm);
  }

  /** Litres or kWh. */
  amountBetween(kind, arrival, leaving) {
    return (leaving[kind] - arrival[kind]) / this.stores[kind].economy;
  }

  /** An estimate, for taking an offer from one battery range to another. Fuelling counts as no time. */
  chargeSeconds({ chargeKw }, fromKm, toKm) {
    if (!chargeKw) return 0;
    const store = this.stores.charge;
    const taperedKm = Math.max(
      0,
      toKm - Math.max(fromKm, rangeKm(store, TAPER_FROM_PCT)),
    );
    const fullPowerKm =
      toKm - fromKm - taperedKm + taperedKm / TAPERED_POWER_SHARE;
    return (3600 * fullPowerKm) / store.economy / chargeKw;
  }
}
