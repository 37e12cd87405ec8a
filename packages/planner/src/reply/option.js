import { isoTime } from '#rules';
import { asKm, asMinutes, toTenth } from '../rounding.js';
import { comesAfter, metresByPosition } from '../search/legs.js';
import { needsNoStop, wonPerKm } from '../stops/selectOption.js';
import { longestLegM, totalKm } from '../trip/Car.js';
import {
  describeBackup,
  describeChoice,
  describeFurtherStops,
  describeTotals,
  describeToTarget,
} from './choices.js';
import { describeField, tagsWhere } from './field.js';
import { describeLevels } from './levels.js';

/** What stands in an Option for the stop that it does not make. */
const NO_STOP = {
  stopStationId: null,
  stopKind: null,
  stop: null,
  unitPriceWon: null,
  amount: 0,
  costWon: 0,
  purchaseWon: 0,
  detourWon: 0,
  buyAmount: 0,
  buyWon: 0,
  detourKm: 0,
  addedMin: 0,
  extraTollWon: 0,
  waitMin: 0,
  backup: null,
  tags: [],
  eligibleCount: 0,
  medianCostWon: null,
  savingWon: null,
  saving: null,
  alternatives: [],
  cheapest: [],
  chart: [],
  lowerPriceLost: null,
  picked: false,
  noStopNeeded: true,
  leavesHighway: false,
  toTarget: null,
  furtherStops: [],
  gap: null,
};

function describeDrive({ trip, course }, itinerary) {
  const { path, expresswayMetres } = course.draw(itinerary);
  return {
    directKm: asKm(course.direct.metres),
    directMin: asMinutes(course.direct.seconds),
    totalKm: asKm(itinerary.metres),
    totalMin: asMinutes(itinerary.driveS),
    totalChargeMin: asMinutes(itinerary.chargeS),
    destinationAt: isoTime(trip.timeAfter(itinerary.seconds)),
    expresswayKm: asKm(expresswayMetres),
    path,
  };
}

function describeHybrid(context, hybrid, yardstick) {
  const { better, fuelRequired } = hybrid;
  const side = kind => {
    const { chosen, itinerary } = hybrid[kind];
    if (!chosen) return null;
    const rate = wonPerKm(hybrid[kind]);
    const tags = tagsWhere({
      better: kind === better,
      restArea: chosen.stop.isRestArea,
    });
    return {
      ...describeChoice(context, itinerary, yardstick, tags),
      wonPerKm: rate === null ? null : toTenth(rate),
    };
  };
  const missing = context.trip.car.kinds.find(kind => hybrid[kind].reason);
  return {
    fuel: side('fuel'),
    charge: side('charge'),
    better,
    fuelRequired,
    ...(missing && {
      missing: { kind: missing, reason: hybrid[missing].reason },
    }),
  };
}

/** From the last stop that the car can reach to the next one that it could use, in the trip's own km. */
function describeGap({ course }, { itinerary, search }) {
  const { waypoint, atM, leaving } = itinerary.visits.at(-1);
  const last = waypoint.stop;
  const reachM = longestLegM(totalKm(leaving));
  const gapM = search.later.stops
    .filter(stop => comesAfter(last, stop))
    .map(stop => metresByPosition(course, last, stop))
    .filter(metres => metres > reachM)
    .reduce((least, metres) => Math.min(least, metres), last.onwardM);
  return { fromKm: asKm(atM), toKm: asKm(atM + gapM) };
}

function describeStops(context, choice, yardstick) {
  const { trip, course, optionKind } = context;
  const { chosen, itinerary } = choice;
  const { hasTarget } = trip.car;
  return {
    ...describeField(context, choice, yardstick),
    backup: describeBackup(itinerary.visits[0]),
    picked: choice.picked,
    noStopNeeded: hasTarget && needsNoStop(trip, course),
    leavesHighway:
      optionKind === 'highway' &&
      course.direct.expresswayMetres > 0 &&
      !chosen.stop.staysOnHighway,
    toTarget: hasTarget ? describeToTarget(chosen) : null,
    furtherStops: describeFurtherStops(context, itinerary),
    gap: choice.anyFinishes ? null : describeGap(context, choice),
  };
}

/** The API's Option for what `selectOption` gave. */
export function describeOption(
  { context, itinerary, choice, hybrid },
  yardstick,
) {
  const { trip, optionKind } = context;
  const store = choice?.chosen.store ?? trip.car.mainStore;
  return {
    kind: optionKind,
    ...(choice
      ? describeStops(context, choice, yardstick)
      : { ...NO_STOP, ...describeTotals(itinerary, yardstick) }),
    ...describeDrive(context, itinerary),
    ...describeLevels(trip, store.kind, itinerary),
    ...(hybrid && { hybrid: describeHybrid(context, hybrid, yardstick) }),
  };
}
