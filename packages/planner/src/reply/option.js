import { encodePaths } from '../geometry/polyline.js';
import { asKm, asMinutes, toTenth } from '../rounding.js';
import {
  bestRestArea,
  lowerPriceLost,
  Standings,
} from '../stops/comparisons.js';
import { needsNoStop, wonPerKm } from '../stops/firstStop.js';
import { planOnward } from '../chains/furtherStops.js';
import {
  describeBriefly,
  describeChoice,
  describeFurtherStop,
  describeToTarget,
} from './choices.js';
import { describeLevels } from './levels.js';

const REPLACEMENTS = 3;

const sumOf = (items, figure) =>
  items.reduce((sum, item) => sum + item[figure], 0);

const tagsWhere = flags => Object.keys(flags).filter(tag => flags[tag]);

function describeDrive(trip, course, { visits, legs }) {
  const allLegs = [
    course.leg(trip.originSpot, visits[0].stop.spot),
    ...legs,
    course.leg(visits.at(-1).stop.spot, trip.destinationSpot),
  ];
  return {
    directKm: asKm(course.direct.metres),
    directMin: asMinutes(course.direct.seconds),
    totalKm: asKm(visits.at(-1).atM + visits.at(-1).stop.onwardM),
    totalMin: asMinutes(sumOf(allLegs, 'seconds')),
    totalChargeMin: asMinutes(sumOf(visits, 'chargeS')),
    expresswayKm: asKm(sumOf(allLegs, 'expresswayMetres')),
    path: encodePaths(allLegs.map(leg => leg.path)),
  };
}

function describeHybrid(trip, hybrid) {
  const { better, fuelRequired } = hybrid;
  const side = kind => {
    const { stop } = hybrid[kind];
    if (!stop) return null;
    const rate = wonPerKm(trip, stop);
    const tags = tagsWhere({
      better: kind === better,
      restArea: stop.isRestArea,
    });
    return {
      ...describeChoice(trip, stop, tags),
      wonPerKm: rate === null ? null : toTenth(rate),
    };
  };
  const missing = trip.car.kinds.find(kind => hybrid[kind].reason);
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

/** The chosen stop as a Choice, with the other eligible stops set beside it. */
function describeField(trip, selection, fewer) {
  const { survey, stop, best } = selection;
  const standings = new Standings(survey.eligible);
  const choiceOf = each => ({
    ...describeChoice(
      trip,
      each,
      tagsWhere({
        cheapest: each === standings.cheapest && each.costWon !== null,
        quickest: each === standings.quickest,
        restArea: each.isRestArea,
        fewerStops: each === fewer?.stop,
      }),
    ),
    ...(each === fewer?.stop && { furtherStopCount: fewer.furtherStopCount }),
  });

  const chosen = choiceOf(stop);
  const mayBeShut =
    chosen.stopKind === 'fuel' && chosen.hoursUnknown && !stop.isRestArea;
  const alternatives = standings.alternativesTo(stop, [
    best,
    fewer?.stop,
    mayBeShut && bestRestArea(survey.eligible),
  ]);
  const lost = lowerPriceLost(survey, selection);
  const { medianCostWon } = standings;
  return {
    ...chosen,
    eligibleCount: survey.eligible.length,
    medianCostWon,
    savingWon: stop.costWon === null ? null : medianCostWon - stop.costWon,
    alternatives: alternatives.map(choiceOf),
    cheapest: standings.best(REPLACEMENTS).map(choiceOf),
    chart: standings.chartStops([stop, ...alternatives]).map(describeBriefly),
    lowerPriceLost: lost && {
      ...describeBriefly(lost.stop),
      reason: lost.reason,
    },
  };
}

/** The API's Option for a course and its first stop. */
export function describeOption(trip, course, kind, { selection, hybrid }) {
  const { stop } = selection;
  const onward = planOnward(trip, course, selection);
  const { visits, gap } = onward;
  return {
    kind,
    ...describeField(trip, selection, onward.fewer),
    ...describeDrive(trip, course, onward),
    ...describeLevels(trip, stop.market.kind, visits),
    picked: selection.picked,
    noStopNeeded: needsNoStop(trip, course),
    leavesHighway:
      kind === 'highway' &&
      course.direct.expresswayMetres > 0 &&
      !stop.staysOnHighway,
    toTarget: describeToTarget(trip, visits[0]),
    canFinish: onward.finishes,
    furtherStops: visits
      .slice(1)
      .map(visit => describeFurtherStop(trip, visit)),
    gap: gap ? { fromKm: asKm(gap.fromM), toKm: asKm(gap.toM) } : null,
    ...(hybrid && { hybrid: describeHybrid(trip, hybrid) }),
  };
}
