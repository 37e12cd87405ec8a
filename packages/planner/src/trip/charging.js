import { hasFastConnector } from '#rules';
import { remembered } from '../lists.js';
import {
  DEFAULT_AC_KW,
  DEFAULT_FAST_CHARGE_MIN,
  SESSION_S,
  SLOWER_THAN_PEAK,
  UNRATED_CHARGER_KW,
} from '../tuning.js';

/** The share of its top power that a battery takes at a level: the median shape of 874 cars in Open EV Data. */
const shapeAt = pct => (pct <= 50 ? 1 : 1 - (0.8 * (pct - 50)) / 50);

/** How long a battery takes to charge, when the usual shape starts at `topKw` and no more than `kw` flows. */
class ChargeCurve {
  /** From empty to each whole percent, and once more so that 100 can be read like any other. */
  #seconds = [0];

  constructor(batteryKWh, topKw, kw) {
    this.kw = Math.min(kw, topKw);
    for (let pct = 0; pct <= 100; pct++)
      this.#seconds.push(
        this.#seconds[pct] +
          (36 * batteryKWh) / Math.min(kw, topKw * shapeAt(pct + 0.5)),
      );
  }

  secondsTo(pct) {
    const whole = pct | 0;
    const below = this.#seconds[whole];
    return below + (pct - whole) * (this.#seconds[whole + 1] - below);
  }
}

/** The top of the usual shape at which a car takes its own minutes from 10 to 80%, under its peak. */
function topKwOf({ batteryKWh, maxDcKw, fastChargeMin }) {
  if (maxDcKw && !fastChargeMin) return maxDcKw / SLOWER_THAN_PEAK;
  const seconds = 60 * (fastChargeMin ?? DEFAULT_FAST_CHARGE_MIN);
  let topKw = batteryKWh;
  // One step is exact below the peak. Above it the curve flattens, and more are needed.
  for (let step = 0; step < 8; step++) {
    const curve = new ChargeCurve(batteryKWh, topKw, maxDcKw ?? Infinity);
    topKw *= (curve.secondsTo(80) - curve.secondsTo(10)) / seconds;
  }
  return topKw;
}

/** Gives a vehicle's ChargeCurve at a charger of `kw` with the `connectors` that fit it. */
export function chargeCurves(vehicle) {
  const topKw = topKwOf(vehicle);
  const curves = new Map();
  return charger => {
    const kw = hasFastConnector(charger)
      ? Math.min(charger.kw || UNRATED_CHARGER_KW.dc, vehicle.maxDcKw ?? topKw)
      : Math.min(
          charger.kw || UNRATED_CHARGER_KW.ac,
          vehicle.maxAcKw ?? DEFAULT_AC_KW,
        );
    // A small battery's curve is for direct current, and must not slow its on-board charger.
    const top = hasFastConnector(charger) ? topKw : Infinity;
    return remembered(
      curves,
      `${kw} ${top}`,
      () => new ChargeCurve(vehicle.batteryKWh, top, kw),
    );
  };
}

/** The formula has no answer for a station that is always full. */
const MOST_BUSY_PCT = 90;

/** The mean wait for one of `chargers`: Erlang's C formula, halved because sessions are alike in length. */
export function expectedWaitS(chargers, busyPct, speed) {
  const load = (chargers * Math.min(busyPct, MOST_BUSY_PCT)) / 100;
  let blocked = 1;
  for (let count = 1; count <= chargers; count++)
    blocked = (load * blocked) / (count + load * blocked);
  const queueChance = (chargers * blocked) / (chargers - load * (1 - blocked));
  return (queueChance * SESSION_S[speed]) / (chargers - load) / 2;
}
