import { koreanDate, onKoreanClock } from '#rules';
import { meetsGate, NOTHING, STREET, toHundreds } from './passage.js';

/** A fare goes by its gates, so the few metres through a rest area must not tip it to the next step. */
const FARE_STEP_WON = 100;

function isWeekendDaytime(time) {
  const clock = onKoreanClock(time);
  const hour = clock.getUTCHours();
  return [0, 6].includes(clock.getUTCDay()) && hour >= 7 && hour < 21;
}

/** The estimated tolls of one car between two spots, in won, at the rates of its departure. Where no road leads they are 0. */
export class TripTolls {
  #query;
  #map;
  #originSpot;
  #destinationSpot;
  #weekendFactor;
  /** The share that this car pays on expressways, and on other toll roads, which give an EV no discount. */
  #expresswayShare;
  #localShare;
  #direct = new Map();
  /** A leg between stops takes a search of its own, and is part of many sums. */
  #legs = new Map();

  constructor(
    { query, tolls },
    { vehicle, departAt, originSpot, destinationSpot },
  ) {
    this.#query = query;
    this.#map = tolls.on(koreanDate(departAt));
    this.#originSpot = originSpot;
    this.#destinationSpot = destinationSpot;
    const { weekendSurchargePct, lightCarDiscountPct, evDiscountPct } =
      this.#map.rates;
    const lightPct = vehicle.isLightCar ? lightCarDiscountPct : 0;
    const evPct = vehicle.powertrain === 'EV' ? evDiscountPct : 0;
    this.#weekendFactor = isWeekendDaytime(departAt)
      ? 1 + weekendSurchargePct / 100
      : 1;
    this.#expresswayShare = 1 - Math.max(lightPct, evPct) / 100;
    this.#localShare = 1 - lightPct / 100;
  }

  /** What a query sums along its routes for `through`. */
  get tally() {
    return this.#map.tally;
  }

  /**
   * `{ tollWon, extraTollWon }` with each spot as the only stop: the whole trip's toll, and what the stop adds by
   * leaving a tolled road and entering it again. Pass the sums to the spots and on from them if they are at hand.
   */
  through(
    weighting,
    spots,
    there = this.#sum('from', weighting, this.#originSpot, spots),
    onward = this.#sum('to', weighting, this.#destinationSpot, spots),
  ) {
    const direct = this.#directUnder(weighting);
    const tollWon = new Int32Array(spots.length);
    const extraTollWon = new Int32Array(spots.length);
    for (let at = 0; at < spots.length; at++) {
      if (!there[at] || !onward[at]) continue;
      const trip = this.#finished(this.#map.join(there[at], onward[at]));
      tollWon[at] = this.#priceBeside(trip, direct, 1);
      const entersAgain =
        trip.charges > Math.max(1, direct.charges) &&
        meetsGate(there[at]) &&
        meetsGate(onward[at]);
      if (entersAgain)
        extraTollWon[at] = Math.max(0, tollWon[at] - this.#price(direct));
    }
    return { tollWon, extraTollWon };
  }

  /** The toll of driving through `spots` in order. */
  along(weighting, spots) {
    let passage = NOTHING;
    for (let at = 1; at < spots.length; at++) {
      const leg = this.#leg(weighting, spots[at - 1], spots[at]);
      if (!leg) return 0;
      passage = this.#map.join(passage, leg);
    }
    const trip = this.#finished(passage);
    const isWholeTrip =
      spots[0] === this.#originSpot && spots.at(-1) === this.#destinationSpot;
    return isWholeTrip
      ? this.#priceBeside(trip, this.#directUnder(weighting), spots.length - 2)
      : this.#price(trip);
  }

  #sum(measure, weighting, root, spots) {
    return this.#query[measure](weighting, root, spots, this.tally).sums;
  }

  #leg(weighting, from, to) {
    if (from === this.#originSpot)
      return this.#sum('from', weighting, from, [to])[0];
    if (to === this.#destinationSpot)
      return this.#sum('to', weighting, to, [from])[0];
    const key = `${weighting} ${from} ${to}`;
    if (!this.#legs.has(key))
      this.#legs.set(key, this.#sum('between', weighting, from, [to])[0]);
    return this.#legs.get(key);
  }

  #directUnder(weighting) {
    if (!this.#direct.has(weighting)) {
      const passage = this.#leg(
        weighting,
        this.#originSpot,
        this.#destinationSpot,
      );
      this.#direct.set(weighting, this.#finished(passage ?? NOTHING));
    }
    return this.#direct.get(weighting);
  }

  /** A trip that starts or ends on the expressway pays for that ride too. */
  #finished(passage) {
    const { join } = this.#map;
    return join(STREET, join(passage, STREET));
  }

  #priceBeside(trip, direct, stopCount) {
    const differenceWon =
      Math.abs(
        trip.publicWon + trip.privateWon - direct.publicWon - direct.privateWon,
      ) + Math.abs(trip.localWon - direct.localWon);
    const paysAlike =
      trip.charges === direct.charges &&
      differenceWon < FARE_STEP_WON * (stopCount + 0.5);
    return this.#price(paysAlike ? direct : trip);
  }

  #price({ charges, publicWon, privateWon, localWon }) {
    const estimateWon = toHundreds(
      publicWon * this.#weekendFactor + privateWon,
    );
    // An estimate by distance that comes to under half a gate's fare most likely passes no gate.
    const isTooShort =
      charges === 0 && estimateWon < this.#map.rates.openGateWon / 2;
    const expresswayWon = isTooShort ? 0 : estimateWon;
    return (
      10 *
      Math.round(
        (expresswayWon * this.#expresswayShare + localWon * this.#localShare) /
          10,
      )
    );
  }
}
