import { stopCostWon } from '#rules';
import { asKm, asMinutes, toHundredth, toTenth } from '../rounding.js';
import { firstVisit } from '../chains/furtherStops.js';

const wonFor = (amount, unitPriceWon) =>
  unitPriceWon === null ? null : Math.round(amount * unitPriceWon);

/** What a first stop and a further stop both tell. */
function describeVisit(trip, { stop, arriveS, chargeS, arrival, leaving }) {
  const { car } = trip;
  const { market, index, offer } = stop;
  return {
    stopStationId: stop.id,
    stopKind: market.kind,
    stop: market.stopOf(index),
    unitPriceWon: offer.unitPriceWon,
    amount: toHundredth(car.amountBetween(market.kind, arrival, leaving)),
    detourKm: asKm(stop.detourM),
    addedMin: stop.addedTenths / 10,
    arriveLevelPct: toTenth(car.levelPct(market.kind, arrival)),
    leaveLevelPct: toTenth(car.levelPct(market.kind, leaving)),
    hoursUnknown: market.hoursUnknown(index, trip.timeAfter(arriveS)),
    ...(market.kind === 'charge' && {
      chargeMin: asMinutes(chargeS),
      chargerKw: offer.kw,
      chargerSpeed: offer.speed,
      freeChargers: stop.freeChargers,
      need: market.need,
    }),
  };
}

/** An eligible first stop as the API's Choice. */
export function describeChoice(trip, stop, tags) {
  const { costWon } = stop;
  const purchaseWon = wonFor(
    trip.car.stores[stop.market.kind].amount,
    stop.offer.unitPriceWon,
  );
  return {
    ...describeVisit(trip, firstVisit(trip, stop)),
    costWon,
    purchaseWon,
    detourWon: costWon === null ? null : costWon - purchaseWon,
    toStopKm: asKm(stop.toStopM),
    toStopMin: asMinutes(stop.toStopS),
    staysOnHighway: stop.staysOnHighway,
    tags,
  };
}

export function describeFurtherStop(trip, visit) {
  const { market, offer, detourM } = visit.stop;
  const amount = trip.car.amountBetween(
    market.kind,
    visit.arrival,
    visit.leaving,
  );
  const { economy } = trip.car.stores[market.kind];
  return {
    ...describeVisit(trip, visit),
    atKm: asKm(visit.atM),
    costWon:
      offer.unitPriceWon === null
        ? null
        : stopCostWon(amount, offer.unitPriceWon, detourM / 1000, economy),
  };
}

/** What reaching the target at the first stop would take, and what that purchase would cost. */
export function describeToTarget({ car }, { stop, arrival }) {
  const { kind } = stop.market;
  const amount = car.amountBetween(
    kind,
    arrival,
    car.filledToTarget(kind, arrival),
  );
  return {
    amount: toHundredth(amount),
    costWon: wonFor(amount, stop.offer.unitPriceWon),
  };
}

/** A stop in brief, for the chart and for explanations. A stop that is not eligible has no cost. */
export const describeBriefly = stop => ({
  stopStationId: stop.id,
  name: stop.market.table.placeOf(stop.index).name,
  unitPriceWon: stop.offer.unitPriceWon,
  ...(!stop.barredBy && {
    costWon: stop.costWon,
    detourKm: asKm(stop.detourM),
    addedMin: stop.addedTenths / 10,
  }),
});
