import {
  cardTypeAt,
  CHARGER_STATUSES,
  chargerMatches,
  feeRateFor,
  hasFastConnector,
  koreanDate,
  passesChargeFilters,
  STATUS_LIFETIME_MS,
} from '#rules';
import { isOpenAt } from '../stations/openingHours.js';
import { Candidate } from './Candidate.js';

const AVAILABLE = CHARGER_STATUSES.indexOf('available');
const UNKNOWN = CHARGER_STATUSES.indexOf('unknown');

/** What a car takes unless its driver says otherwise, and what an unrated charger is taken to give. */
const DEFAULT_CAR_KW = { dc: 100, ac: 7 };
const UNRATED_CHARGER_KW = { dc: 50, ac: 7 };

// How near a station came to being of use: the higher says more.
const SHORTFALLS = ['noStations', 'connector', 'filters', 'stale', 'allBusy'];
const [RESTRICTED, CONNECTOR, FILTERS, STALE, BUSY] = SHORTFALLS.keys();

const priceOrder = offer => offer.unitPriceWon ?? Infinity;

const isBetterOffer = (offer, than) =>
  offer.unitPriceWon === than.unitPriceWon
    ? (offer.chargeKw - than.chargeKw || offer.kw - than.kw) > 0
    : priceOrder(offer) < priceOrder(than);

/** The charging stations as one request sees them, at one `speed` or at any. */
export class ChargeMarket {
  kind = 'charge';
  #request;
  #ratesByOperator;
  #date;
  #freshSince;
  #passes;
  #offers;
  /** By station, so that both options read its chargers once. 0: not read; below 0: a shortfall; else 1 + its best model. */
  #verdicts;
  #freeChargers;

  constructor(table, request, { ratesByOperator, speed, now, departAt }) {
    const { vehicle, filters, avoidStationIds = [] } = request;
    this.table = table;
    this.need = {
      connectors: vehicle.connectors.filter(
        connector =>
          !filters?.connectors?.length ||
          filters.connectors.includes(connector),
      ),
      speed: speed ?? null,
    };
    this.#request = request;
    this.#ratesByOperator = ratesByOperator;
    this.#date = koreanDate(departAt);
    this.#freshSince = now - STATUS_LIFETIME_MS;
    this.#passes = table.filter(traits => passesChargeFilters(traits, filters));
    this.#offers = new Array(table.models.length).fill(undefined);
    this.#verdicts = new Int32Array(table.count);
    this.#freeChargers = new Uint16Array(table.count);
    for (const id of avoidStationIds)
      this.#verdicts[table.indexOf(id)] = ~RESTRICTED;
  }

  /** What a make of charger offers this car, or its shortfall. */
  #offerOf(model) {
    const { vehicle, card } = this.#request;
    if (model.restricted) return RESTRICTED;
    if (!chargerMatches(model, { connectors: vehicle.connectors }))
      return CONNECTOR;
    if (!chargerMatches(model, this.need)) return FILTERS;

    const { operator, speed, kw } = model;
    const rate = feeRateFor(this.#ratesByOperator.get(operator) ?? [], {
      operator,
      speed,
      kw,
      cardType: cardTypeAt(operator, card),
      date: this.#date,
    });
    const connectors = model.connectors.filter(plug =>
      this.need.connectors.includes(plug),
    );
    const current = hasFastConnector({ connectors }) ? 'dc' : 'ac';
    const carKw =
      (current === 'dc' ? vehicle.maxDcKw : vehicle.maxAcKw) ??
      DEFAULT_CAR_KW[current];
    return {
      unitPriceWon: rate?.wonPerKWh ?? null,
      speed,
      kw: kw ?? null,
      chargeKw: Math.min(kw || UNRATED_CHARGER_KW[current], carKw),
    };
  }

  #verdictOn(index) {
    if (this.table.hoursOf(index)?.never) return ~RESTRICTED;
    if (!this.#passes(index)) return ~FILTERS;

    const {
      chargerStart,
      modelNumber,
      status,
      statusAt,
      synced,
      syncConfirmedAt,
    } = this.table.columns;
    const syncIsFresh = syncConfirmedAt[0] >= this.#freshSince;
    let shortfall = RESTRICTED;
    let best = null;
    let bestModel = 0;
    let free = 0;
    for (let at = chargerStart[index]; at < chargerStart[index + 1]; at++) {
      const offer = (this.#offers[modelNumber[at]] ??= this.#offerOf(
        this.table.models[modelNumber[at]],
      ));
      if (typeof offer === 'number') {
        shortfall = Math.max(shortfall, offer);
        continue;
      }
      const fresh =
        (syncIsFresh && synced[at] === 1) || statusAt[at] >= this.#freshSince;
      if (fresh && status[at] === AVAILABLE) {
        free += 1;
        if (best === null || (offer !== best && isBetterOffer(offer, best))) {
          best = offer;
          bestModel = modelNumber[at];
        }
      } else {
        shortfall = Math.max(
          shortfall,
          fresh && status[at] !== UNKNOWN ? BUSY : STALE,
        );
      }
    }
    this.#freeChargers[index] = free;
    return best === null ? ~shortfall : 1 + bestModel;
  }

  /** A Candidate at the price of its cheapest free charger, or the reason why it is of no use. */
  consider(index) {
    const verdict = (this.#verdicts[index] ||= this.#verdictOn(index));
    return verdict < 0
      ? SHORTFALLS[~verdict]
      : new Candidate(
          this,
          index,
          this.#offers[verdict - 1],
          this.#freeChargers[index],
        );
  }

  isOpen(index, time) {
    return isOpenAt(this.table.hoursOf(index), time);
  }

  hoursUnknown(index) {
    return this.table.hoursOf(index) === null;
  }

  stopOf(index) {
    const { operatorName, isHighway, hoursText } = this.table.traitsOf(index);
    return { ...this.table.placeOf(index), operatorName, isHighway, hoursText };
  }
}
