import { isoTime } from '#rules';
import { sumOf } from '../lists.js';
import { asKm, asMinutes, toHundredth, toTenth } from './rounding.js';

/** What a first stop and a further stop both tell. */
function describeVisit(visit) {
  const { stop, amount, buyAmount, arriveAt } = visit;
  const { candidate, detour, offer } = stop;
  const { source, index } = candidate;
  const described = {
    stopStationId: candidate.id,
    stopKind: source.kind,
    stop: source.stopOf(index),
    section: detour.section.index,
    unitPriceWon: offer.unitPriceWon,
    amount: toHundredth(amount),
    costWon: stop.costWon(amount),
    buyAmount: toHundredth(buyAmount),
    buyWon: stop.costWon(buyAmount, 0),
    detourKm: asKm(detour.detourM),
    addedMin: detour.addedMin,
    extraTollWon: detour.tolls.extraWon,
    staysOnHighway: detour.staysOnHighway,
    arriveAt: isoTime(arriveAt),
    arriveLevelPct: toTenth(visit.fromPct),
    leaveLevelPct: toTenth(visit.toPct),
    hoursUnknown: source.hoursUnknown(index, arriveAt),
    waitMin: asMinutes(visit.waitS),
  };
  if (!offer.charger) return described;
  return Object.assign(described, {
    chargeMin: asMinutes(visit.chargeS),
    chargerKw: offer.charger.kw,
    chargerSpeed: offer.charger.speed,
    freeChargers: offer.freeChargers,
    workingChargers: offer.workingChargers,
    need: source.needAt(offer),
  });
}

/** What a whole trip comes to. `mostLeftWon` is the worth of the most energy that any trip of the plan ends with. */
export function describeTotals(itinerary, mostLeftWon) {
  const { visits, finishes, tollWon, trip } = itinerary;
  const purchases = visits.map(({ stop, buyAmount }) =>
    stop.costWon(buyAmount, 0),
  );
  const tripWon =
    finishes && !purchases.includes(null)
      ? tollWon + sumOf(purchases, won => won)
      : null;
  return {
    stopCount: visits.length,
    canFinish: finishes,
    keepsReserve: itinerary.keepsReserve,
    tripWon,
    tollWon,
    tripMin: asMinutes(itinerary.seconds),
    comparedWon:
      tripWon === null
        ? null
        : Math.round(
            tripWon + mostLeftWon - trip.car.worthWon(itinerary.levels),
          ),
  };
}

/** A first stop and its trip as the API's Choice. `flags` says which tags it has. */
export function describeChoice(itinerary, mostLeftWon, flags) {
  const { first, costWon, visits } = itinerary;
  const purchaseWon = first.costWon(visits[0].amount, 0);
  const tags = { ...flags, restArea: first.candidate.isRestArea };
  // Spreading objects of this size costs several times as much.
  return Object.assign(
    describeVisit(visits[0]),
    describeTotals(itinerary, mostLeftWon),
    {
      purchaseWon,
      detourWon: costWon && costWon - purchaseWon,
      toStopKm: asKm(first.detour.firstLeg.metres),
      toStopMin: asMinutes(first.detour.firstLeg.seconds),
      tags: Object.keys(tags).filter(tag => tags[tag]),
    },
  );
}

/** The site that can stand in for a stop, if the car can get there on what it arrives with. */
export function describeBackup({ stop, arriveAt, arrivePct }) {
  const backup = stop.backupAt(arriveAt);
  if (!backup || backup.needPct > arrivePct) return null;
  const { table } = stop.candidate.source;
  return {
    stopStationId: table.idOf(backup.index),
    stop: table.placeOf(backup.index),
    km: asKm(backup.metres),
    workingChargers: backup.workingChargers,
  };
}

export const describeFurtherStops = ({ visits, parts, runningTollWon }) =>
  visits.slice(1).map(visit => ({
    ...describeVisit(visit),
    atKm: asKm(visit.atM),
    tollWon:
      runningTollWon[
        parts.findIndex(({ leg }) => leg.to === visit.stop.detour)
      ],
    backup: describeBackup(visit),
  }));

/** What reaching the target at the first stop would take, and what that purchase would cost. */
export function describeToTarget({ stop, fromPct }) {
  const { targetPct, unitsPerPct } = stop.store;
  const amount = Math.max(0, targetPct - fromPct) * unitsPerPct;
  return { amount: toHundredth(amount), costWon: stop.costWon(amount, 0) };
}

export const nameAndPrice = ({ candidate, offer }) => ({
  stopStationId: candidate.id,
  name: candidate.source.table.placeOf(candidate.index).name,
  unitPriceWon: offer.unitPriceWon,
});

/** An eligible stop in brief, priced for `amount`. */
export const describeBriefly = (stop, amount) =>
  Object.assign(nameAndPrice(stop), {
    costWon: stop.costWon(amount),
    detourKm: asKm(stop.detour.detourM),
    addedMin: stop.detour.addedMin,
  });

export const describeNearest = ({
  source,
  index,
  offer,
  straightM,
  roadM,
  inReach,
  state,
}) => ({
  id: source.table.idOf(index),
  kind: source.kind,
  ...source.stopOf(index),
  straightKm: toHundredth(straightM / 1000),
  roadKm: roadM && asKm(roadM),
  inReach,
  state,
  unitPriceWon: offer?.unitPriceWon ?? null,
  ...(source.kind === 'charge' && { available: offer?.freeChargers ?? 0 }),
});
