import { isoTime } from '#rules';
import { asKm, asMinutes, toHundredth, toTenth } from '../rounding.js';
import { stopCost } from '../trip/Itinerary.js';

/** What a first stop and a further stop both tell. */
function describeVisit(trip, visit) {
  const { stop, offer } = visit.waypoint;
  const { market, index } = stop;
  const arriveAt = trip.timeAfter(visit.arriveS);
  const described = {
    stopStationId: stop.id,
    stopKind: market.kind,
    stop: market.stopOf(index),
    unitPriceWon: offer.unitPriceWon,
    amount: toHundredth(visit.amount),
    costWon: visit.cost.costWon,
    buyAmount: toHundredth(visit.buyAmount),
    buyWon: visit.buyWon,
    detourKm: asKm(stop.detourM),
    addedMin: stop.addedTenths / 10,
    extraTollWon: stop.extraTollWon,
    staysOnHighway: stop.staysOnHighway,
    arriveAt: isoTime(arriveAt),
    arriveLevelPct: toTenth(trip.car.levelPct(market.kind, visit.arrival)),
    leaveLevelPct: toTenth(trip.car.levelPct(market.kind, visit.leaving)),
    hoursUnknown: market.hoursUnknown(index, arriveAt),
    waitMin: asMinutes(visit.waitS),
  };
  if (!offer.charger) return described;
  return Object.assign(described, {
    chargeMin: asMinutes(visit.chargeS),
    chargerKw: offer.charger.kw,
    chargerSpeed: offer.charger.speed,
    freeChargers: offer.freeChargers,
    workingChargers: offer.workingChargers,
    need: market.needAt(offer),
  });
}

/** What a whole trip comes to. */
export const describeTotals = (itinerary, yardstick) => ({
  stopCount: itinerary.visits.length,
  canFinish: itinerary.finishes,
  keepsReserve: itinerary.keepsReserve,
  tripWon: itinerary.tripWon,
  tollWon: itinerary.tollWon,
  tripMin: asMinutes(itinerary.seconds),
  comparedWon: yardstick.comparedWon(itinerary),
});

/** A first stop and its trip as the API's Choice. */
export function describeChoice(context, itinerary, yardstick, tags) {
  const [visit] = itinerary.visits;
  const { stop } = visit.waypoint;
  // Spreading objects of this size costs several times as much.
  return Object.assign(
    describeVisit(context.trip, visit),
    describeTotals(itinerary, yardstick),
    {
      purchaseWon: visit.cost.purchaseWon,
      detourWon: visit.cost.detourWon,
      toStopKm: asKm(stop.toStopM),
      toStopMin: asMinutes(stop.toStopS),
      tags,
    },
  );
}

/** The site that can stand in for a stop, if the car can get there on what it arrives with. */
export function describeBackup({ waypoint, arrivePct }) {
  if (!waypoint.backup || waypoint.backupPct > arrivePct) return null;
  const { index, metres, workingChargers } = waypoint.backup;
  const { table } = waypoint.stop.market;
  return {
    stopStationId: table.idOf(index),
    stop: table.placeOf(index),
    km: asKm(metres),
    workingChargers,
  };
}

export const describeFurtherStops = ({ trip, course }, { visits, stops }) =>
  visits.slice(1).map((visit, at) => ({
    ...describeVisit(trip, visit),
    atKm: asKm(visit.atM),
    tollWon: course.tollWon(stops.slice(0, at + 1), stops[at + 1].spot),
    backup: describeBackup(visit),
  }));

/** What reaching the target at the first stop would take, and what that purchase would cost. */
export function describeToTarget(first) {
  const { targetPct, unitsPerPct } = first.store;
  const amount = (targetPct - first.arrivePct) * unitsPerPct;
  return {
    amount: toHundredth(amount),
    costWon: stopCost(first, amount).purchaseWon,
  };
}

export const nameAndPrice = ({ stop, offer }) => ({
  stopStationId: stop.id,
  name: stop.market.table.placeOf(stop.index).name,
  unitPriceWon: offer.unitPriceWon,
});

/** A stop in brief, for the chart and for explanations. A stop that is not eligible has no cost. */
export function describeBriefly(first) {
  const brief = nameAndPrice(first);
  if (first.stop.barredBy) return brief;
  brief.costWon = first.costWon;
  brief.detourKm = asKm(first.stop.detourM);
  brief.addedMin = first.stop.addedTenths / 10;
  return brief;
}
