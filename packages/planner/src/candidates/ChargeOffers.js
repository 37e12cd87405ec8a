import {
  CHARGER_STATUSES,
  chargerMatches,
  chargerRate,
  koreanHour,
  passesChargeFilters,
  STATUS_LIFETIME_MS,
} from '#rules';
import { isOpenAt } from '../stations/openingHours.js';
import { TOP_SPEED } from '../stations/StationTable.js';
import { expectedWaitS } from '../trip/charging.js';
import { DEFAULT_BUSY_PCT } from '../tuning.js';
import { Offer } from './Offer.js';

const [AVAILABLE, CHARGING, UNKNOWN] = ['available', 'charging', 'unknown'].map(
  status => CHARGER_STATUSES.indexOf(status),
);

// How near a station came to being of use: the higher says more.
const SHORTFALLS = ['noStations', 'connector', 'filters', 'stale', 'allBusy'];
const [RESTRICTED, CONNECTOR, FILTERS, STALE, BUSY] = SHORTFALLS.keys();

const NO_PRICE = 1e9;

/** The cheapest first, the faster on a tie. */
const bySpec = (a, b) =>
  a.isFallback - b.isFallback ||
  (a.unitPriceWon ?? NO_PRICE) - (b.unitPriceWon ?? NO_PRICE) ||
  b.charger.curve.kw - a.charger.curve.kw ||
  b.charger.kw - a.charger.kw;

/** Gives each of a station's offers the counts of all its chargers of that speed, and sorts them. */
function countTogether(offers) {
  const [fast, slow] = [
    { free: 0, working: 0 },
    { free: 0, working: 0 },
  ];
  for (const { charger, freeChargers, workingChargers } of offers) {
    const counts = charger.speed === 'fast' ? fast : slow;
    counts.free += freeChargers;
    counts.working += workingChargers;
  }
  // An insertion sort, as the built-in one takes longer to start than this to finish.
  for (let next = 0; next < offers.length; next++) {
    const offer = offers[next];
    const counts = offer.charger.speed === 'fast' ? fast : slow;
    offer.freeChargers = counts.free;
    offer.workingChargers = counts.working;
    let at = next;
    for (; at > 0 && bySpec(offer, offers[at - 1]) < 0; at--)
      offers[at] = offers[at - 1];
    offers[at] = offer;
  }
  return offers;
}

/** The charging stations as one request sees them, at the tariffs of a date. `withFallback` lets slow chargers in where fast ones were asked for. */
export class ChargeOffers {
  kind = 'charge';
  #request;
  #need;
  #withFallback;
  #leastSpeed;
  #ratesByOperator;
  #date;
  #freshSince;
  #passes;
  #curveAt;
  #makes;
  #avoided;
  /** What `at` has found, so that all routes read a station's chargers once, and its place there by station. */
  #found = [undefined, 'noStations'];
  #placeOf;
  /** One station's offers. A copy of them has none of the spare room that a growing list leaves. */
  #gathered = [];

  constructor({ world, request, car, now }, date, withFallback) {
    const { charge: table, ratesByOperator } = world;
    const { vehicle, filters = {}, avoidStationIds = [] } = request;
    this.table = table;
    this.#need = {
      connectors: vehicle.connectors.filter(
        connector =>
          !filters.connectors?.length || filters.connectors.includes(connector),
      ),
      speed: filters.speed ?? null,
      ...(filters.minKw && { minKw: filters.minKw }),
    };
    this.#withFallback = withFallback;
    this.#leastSpeed =
      TOP_SPEED[filters.speed === 'fast' && !withFallback ? 'fast' : 'slow'];
    this.#request = request;
    this.#ratesByOperator = ratesByOperator;
    this.#date = date;
    this.#freshSince = now - STATUS_LIFETIME_MS;
    this.#passes = table.filter(traits => passesChargeFilters(traits, filters));
    this.#curveAt = car.curveAt;
    this.#makes = new Array(table.models.length).fill(undefined);
    this.#avoided = avoidStationIds;
  }

  /** Which of a station's chargers a driver who was sent to an offer can use. */
  needAt({ charger }) {
    return { ...this.#need, speed: charger.speed };
  }

  /** What a make of charger is to this car, or its shortfall. */
  #makeOf(model) {
    const { vehicle, card } = this.#request;
    if (model.restricted) return RESTRICTED;
    if (!chargerMatches(model, { connectors: vehicle.connectors }))
      return CONNECTOR;
    const isFallback = !chargerMatches(model, this.#need);
    const canFallBack =
      this.#withFallback &&
      chargerMatches(model, { ...this.#need, speed: null });
    if (isFallback && !canFallBack) return FILTERS;

    const { speed, kw = null } = model;
    const connectors = model.connectors.filter(plug =>
      this.#need.connectors.includes(plug),
    );
    return {
      unitPriceWon:
        chargerRate(this.#ratesByOperator, model, card, this.#date)
          ?.wonPerKWh ?? null,
      speed,
      kw,
      curve: this.#curveAt({ kw, connectors }),
      isFallback,
    };
  }

  #readOffers(index) {
    if (this.table.hoursOf(index)?.never) return 'noStations';
    if (!this.#passes(index)) return 'filters';

    const { table } = this;
    const { chargerStart, modelNumber, status } = table.columns;
    let shortfall = RESTRICTED;
    const offers = this.#gathered;
    let count = 0;
    for (let at = chargerStart[index]; at < chargerStart[index + 1]; at++) {
      const make = (this.#makes[modelNumber[at]] ??= this.#makeOf(
        table.models[modelNumber[at]],
      ));
      if (typeof make === 'number') {
        shortfall = Math.max(shortfall, make);
        continue;
      }
      const now =
        table.statusTime(at) >= this.#freshSince ? status[at] : UNKNOWN;
      if (now !== AVAILABLE && now !== CHARGING) {
        shortfall = Math.max(shortfall, now === UNKNOWN ? STALE : BUSY);
        continue;
      }
      let place = 0;
      while (place < count && offers[place].charger !== make) place++;
      if (place === count) offers[count++] = new Offer(make.unitPriceWon, make);
      const offer = offers[place];
      offer.workingChargers += 1;
      if (now === AVAILABLE) {
        offer.freeChargers += 1;
        offer.isFree = true;
      }
    }
    if (count === 0) return SHORTFALLS[shortfall];
    return count === 1 ? [offers[0]] : countTogether(offers.slice(0, count));
  }

  /** False where `at` is sure to give no offer. It is much the quicker. */
  mayServe(index) {
    return this.table.columns.topSpeed[index] >= this.#leastSpeed;
  }

  /** An Offer for each make of a station's matching chargers that is in order, or the reason why there is none. */
  at(index) {
    if (!this.#placeOf) {
      this.#placeOf = new Int32Array(this.table.count);
      for (const id of this.#avoided) this.#placeOf[this.table.indexOf(id)] = 1;
    }
    this.#placeOf[index] ||= this.#found.push(this.#readOffers(index)) - 1;
    return this.#found[this.#placeOf[index]];
  }

  isOpen(index, time) {
    return isOpenAt(this.table.hoursOf(index), time);
  }

  isAlwaysOpen(index) {
    return this.table.hoursOf(index)?.always ?? true;
  }

  hoursUnknown(index) {
    return this.table.hoursOf(index) === null;
  }

  waitS(index, { workingChargers, charger }, time) {
    return expectedWaitS(
      workingChargers,
      this.table.busyPct(index, koreanHour(time)) ?? DEFAULT_BUSY_PCT,
      charger.speed,
    );
  }

  stopOf(index) {
    const { operator, operatorName, isHighway, hoursText } =
      this.table.traitsOf(index);
    return {
      ...this.table.placeOf(index),
      operator,
      operatorName,
      isHighway,
      hoursText,
    };
  }
}
