import { hasFastConnector } from '#rules';

/** What a car takes unless its driver says otherwise, and what an unrated charger is taken to give. */
const DEFAULT_CAR_KW = { dc: 100, ac: 7 };
const UNRATED_CHARGER_KW = { dc: 50, ac: 7 };

/** The share of its peak that a battery takes at a level: the median shape of 874 cars in Open EV Data. */
const peakShare = pct => (pct <= 50 ? 1 : 1 - (0.8 * (pct - 50)) / 50);

/** How long one car takes to charge at one power. */
class ChargeCurve {
  /** From empty to each whole percent, and once more so that 100 can be read like any other. */
  #seconds = new Float64Array(102);

  constructor(kw, peakKw, batteryKWh) {
    this.kw = kw;
    for (let pct = 0; pct <= 100; pct++)
      this.#seconds[pct + 1] =
        this.#seconds[pct] +
        (36 * batteryKWh) / Math.min(kw, peakKw * peakShare(pct + 0.5));
  }

  secondsTo(pct) {
    const whole = pct | 0;
    const below = this.#seconds[whole];
    return below + (pct - whole) * (this.#seconds[whole + 1] - below);
  }
}

/** Gives a vehicle's ChargeCurve at a charger of `kw` with the `connectors` that fit it. */
export function chargeCurves({ batteryKWh, maxDcKw, maxAcKw }) {
  const carKw = {
    dc: maxDcKw ?? DEFAULT_CAR_KW.dc,
    ac: maxAcKw ?? DEFAULT_CAR_KW.ac,
  };
  const curves = new Map();
  return charger => {
    const current = hasFastConnector(charger) ? 'dc' : 'ac';
    const kw = Math.min(
      charger.kw || UNRATED_CHARGER_KW[current],
      carKw[current],
    );
    if (!curves.has(kw))
      curves.set(kw, new ChargeCurve(kw, carKw.dc, batteryKWh));
    return curves.get(kw);
  };
}

/** The share of chargers in use at a station and hour that was never observed. */
export const DEFAULT_BUSY_PCT = 30;
const MOST_BUSY_PCT = 90;
const SESSION_S = { fast: 30 * 60, slow: 4 * 60 * 60 };

/** The mean wait for one of `chargers`: Erlang's C formula, halved because sessions are alike in length. */
export function expectedWaitS(chargers, busyPct, speed) {
  const load = (chargers * Math.min(busyPct, MOST_BUSY_PCT)) / 100;
  let blocked = 1;
  for (let count = 1; count <= chargers; count++)
    blocked = (load * blocked) / (count + load * blocked);
  const queueChance = (chargers * blocked) / (chargers - load * (1 - blocked));
  return (queueChance * SESSION_S[speed]) / (chargers - load) / 2;
}
