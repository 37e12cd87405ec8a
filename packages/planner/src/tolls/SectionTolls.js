import { koreanDate, koreanMinuteOfWeek } from '#rules';
import { isHoliday, isTollFreeDay } from '../holidays.js';
import { chargesOf, toHundreds } from './bill.js';
import { CLOSED, GATE, meetsGate, OPEN } from './passage.js';

/** A fare goes by its gates, so the few metres through a rest area must not tip it to the next step. */
const FARE_STEP_WON = 100;
const DAY_MIN = 24 * 60;

/** From 07:00 to 21:00 on weekends and public holidays. */
function isSurcharged(time) {
  const minute = koreanMinuteOfWeek(time);
  const hour = (minute % DAY_MIN) / 60;
  const isWeekend = minute < DAY_MIN || minute >= 6 * DAY_MIN;
  return hour >= 7 && hour < 21 && (isWeekend || isHoliday(time));
}

const isPayment = ({ kind }) => kind !== OPEN;

const differenceWon = (one, other) =>
  Math.abs(one.publicWon - other.publicWon) +
  Math.abs(one.privateWon - other.privateWon) +
  Math.abs(one.localWon - other.localWon);

/**
 * The estimated tolls of one car between two ends, in won, at the rates of its departure.
 *
 * A leg is `{ passage, leaveAt, arriveAt }`: a sum that a query gave with `tally`, and epoch ms. With `staysOnHighway`, it
 * ends in a rest area, even if the map draws a street there. `direct` is the route with no stops, as one leg.
 */
export class SectionTolls {
  #map;
  /** The share that this car pays on expressways, and on other toll roads, which give an EV no discount. */
  #expresswayShare;
  #localShare;
  #directBills = new WeakMap();

  constructor({ tolls }, { vehicle, departAt }) {
    this.#map = tolls.on(koreanDate(departAt));
    const { lightCarDiscountPct, evDiscountPct } = this.#map.rates;
    const lightPct = vehicle.isLightCar ? lightCarDiscountPct : 0;
    const evPct = vehicle.powertrain === 'EV' ? evDiscountPct : 0;
    this.#expresswayShare = 1 - Math.max(lightPct, evPct) / 100;
    this.#localShare = 1 - lightPct / 100;
  }

  /** What a query sums along its routes to give their passages. */
  get tally() {
    return this.#map.tally;
  }

  /** Whether this car pays less on expressways for being electric, which takes a registered Hi-Pass unit. */
  get needsHiPass() {
    return this.#expresswayShare < this.#localShare;
  }

  /** `{ tollWon, runningWon }` for these legs in a row. `runningWon` has the toll up to the end of each. */
  price(legs, direct) {
    const tollWon = this.#totalBeside(chargesOf(legs), direct, legs.length - 1);
    const runningWon = legs.map(() => tollWon);
    // A ride that is under way may yet turn out free, so no part is dearer than what follows it.
    for (let at = legs.length - 2; at >= 0; at--)
      runningWon[at] = Math.min(
        runningWon[at + 1],
        this.#total(chargesOf(legs.slice(0, at + 1))),
      );
    return { tollWon, runningWon };
  }

  /** What leaving a tolled road for a stop between two legs, and entering it again, adds. */
  extraWon(there, onward, direct) {
    if (!meetsGate(there.passage) || !meetsGate(onward.passage)) return 0;
    const charges = chargesOf([there, onward]);
    const { payments, tollWon } = this.#billOf(direct);
    if (charges.filter(isPayment).length <= Math.max(1, payments)) return 0;
    return Math.max(0, this.#total(charges) - tollWon);
  }

  #billOf(direct) {
    if (!this.#directBills.has(direct)) {
      const charges = chargesOf([direct]);
      this.#directBills.set(direct, {
        charges,
        payments: charges.filter(isPayment).length,
        tollWon: this.#total(charges),
      });
    }
    return this.#directBills.get(direct);
  }

  /** A trip that passes the direct route's gates pays its fares, though at its own times. */
  #totalBeside(charges, direct, stopCount) {
    const fares = this.#billOf(direct).charges;
    const paysAlike =
      charges.length === fares.length &&
      charges.every(
        (charge, at) =>
          charge.kind === fares[at].kind &&
          differenceWon(charge, fares[at]) < FARE_STEP_WON * (stopCount + 0.5),
      );
    return this.#total(charges, paysAlike ? fares : charges);
  }

  #total(charges, fares = charges) {
    const { entryWon, weekendSurchargePct, openGateWon } = this.#map.rates;
    let expresswayWon = 0;
    let estimateWon = 0;
    let localWon = 0;
    for (let at = 0; at < charges.length; at++) {
      const { kind, enterAt, exitAt } = charges[at];
      const fare = fares[at];
      const isLocalRide =
        kind === CLOSED &&
        fare.localWon > 0 &&
        fare.publicWon + fare.privateWon === 0;
      localWon +=
        kind === GATE
          ? fare.localWon
          : toHundreds(fare.localWon + (isLocalRide ? entryWon : 0));
      if (isLocalRide || isTollFreeDay(enterAt) || isTollFreeDay(exitAt))
        continue;
      const factor = isSurcharged(exitAt) ? 1 + weekendSurchargePct / 100 : 1;
      if (kind === OPEN)
        estimateWon += fare.publicWon * factor + fare.privateWon;
      else if (kind === GATE)
        expresswayWon += toHundreds(fare.publicWon * factor) + fare.privateWon;
      else
        expresswayWon +=
          toHundreds(toHundreds(entryWon + fare.publicWon) * factor) +
          toHundreds(fare.privateWon);
    }
    // An estimate that comes to under half a gate's fare, on a trip that meets no gate, most likely stands for none.
    if (estimateWon >= openGateWon / 2 || charges.some(isPayment))
      expresswayWon += toHundreds(estimateWon);
    const won =
      expresswayWon * this.#expresswayShare + localWon * this.#localShare;
    return 10 * Math.round(won / 10);
  }
}
