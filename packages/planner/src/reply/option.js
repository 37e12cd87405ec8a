import { mainRoads, shapePoints } from '#roads';
import { isoTime, MOST_VIAS } from '#rules';
import { CORRIDOR_M } from '../candidates/corridor.js';
import { wonPerKm } from '../choice/chooseOption.js';
import { gapAfter } from '../choice/comparison.js';
import { isNearPath } from '../geometry.js';
import { remembered, sumOf } from '../lists.js';
import {
  describeBackup,
  describeBriefly,
  describeChoice,
  describeFurtherStops,
  describeTotals,
  describeToTarget,
  nameAndPrice,
} from './choices.js';
import { describeLevels } from './levels.js';
import { encodePaths } from './polyline.js';
import { asKm, asMinutes, toTenth } from './rounding.js';

/** What stands in an Option for the stop that it does not make. */
const NO_STOP = {
  stopStationId: null,
  stopKind: null,
  stop: null,
  chosenBy: null,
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
  leavesHighway: false,
  toTarget: null,
  furtherStops: [],
  gap: null,
};

/** The roads that a trip drives, and what is told of them. */
function draw({ trip, parts }) {
  const { graph, query } = trip.world;
  const roads = parts.map(({ leg }) =>
    leg.section.roadBetween(leg.from, leg.to),
  );
  const room = Math.max(0, MOST_VIAS - (parts.length - 1));
  return {
    roads,
    described: {
      path: encodePaths(roads.map(road => road.path)),
      expresswayKm: asKm(sumOf(roads, road => road.expresswayMetres)),
      roads: mainRoads(graph, roads),
      shapePoints: shapePoints(graph, query, roads, room).map(
        ({ lat, lng, metres }) => ({ lat, lng, atKm: asKm(metres) }),
      ),
    },
  };
}

function describeHybrid({ better, fuelRequired, ...sides }, mostLeftWon) {
  const side = kind => {
    const { chosen } = sides[kind];
    if (!chosen) return null;
    const rate = wonPerKm(chosen);
    return {
      ...describeChoice(chosen, mostLeftWon, { better: kind === better }),
      wonPerKm: rate && toTenth(rate),
    };
  };
  const missing = Object.keys(sides).find(kind => sides[kind].reason);
  return {
    fuel: side('fuel'),
    charge: side('charge'),
    better,
    fuelRequired,
    ...(missing && {
      missing: { kind: missing, reason: sides[missing].reason },
    }),
  };
}

function describeStops({ kind, choice, comparison }, roads, mostLeftWon) {
  const { chosen, best } = choice;
  const { tagged, lost, medianCostWon } = comparison;
  const [visit] = chosen.visits;
  const choiceOf = itinerary =>
    describeChoice(itinerary, mostLeftWon, {
      cheapest: itinerary.first === tagged.cheapest,
      quickest: itinerary.first === tagged.quickest,
      bestValue: itinerary.first === tagged.bestValue,
    });
  // The way through the chosen stop may take other roads than the direct route does.
  const saving = comparison.savings.find(({ stop }) => {
    const { lat, lng } = stop.candidate.position;
    return roads.some(({ path }) => isNearPath(path, lat, lng, CORRIDOR_M));
  });
  const gap =
    !chosen.finishes && !best.finishes && gapAfter(chosen, choice.candidates);
  return Object.assign(choiceOf(chosen), {
    chosenBy: choice.chosenBy,
    eligibleCount: comparison.eligibleCount,
    medianCostWon,
    savingWon:
      chosen.costWon && medianCostWon && medianCostWon - chosen.costWon,
    saving:
      saving && !saving.isSameSite
        ? { won: saving.won, ...nameAndPrice(saving.stop) }
        : null,
    alternatives: comparison.alternatives.map(choiceOf),
    cheapest: comparison.replacements.map(choiceOf),
    chart: comparison.chart.map(stop => describeBriefly(stop, visit.amount)),
    lowerPriceLost: lost && {
      ...(lost.stop
        ? describeBriefly(lost.stop, visit.amount)
        : nameAndPrice(lost)),
      reason: lost.reason,
    },
    backup: describeBackup(visit),
    picked: choice.isPicked,
    leavesHighway: kind === 'highway' && chosen.first.detour.leavesHighway,
    toTarget: chosen.trip.car.hasTarget ? describeToTarget(visit) : null,
    furtherStops: describeFurtherStops(chosen),
    gap: gap ? { fromKm: asKm(gap.fromM), toKm: asKm(gap.toM) } : null,
  });
}

/** Every trip that an option shows. */
const tripsOf = ({ itinerary, comparison, hybrid }) =>
  [
    itinerary,
    comparison?.alternatives,
    comparison?.replacements,
    hybrid?.fuel.chosen,
    hybrid?.charge.chosen,
  ]
    .flat()
    .filter(each => each?.finishes);

/** The API's Options for what `chooseOption` gave, each with its `comparison`. */
export function describeOptions({ car }, options) {
  const mostLeftWon = Math.max(
    ...options.flatMap(tripsOf).map(({ levels }) => car.worthWon(levels)),
  );
  // Both options often drive the same roads, which are then drawn once.
  const drawings = new Map();
  return options.map(option => {
    const { kind, itinerary, choice, hybrid } = option;
    const { route, parts, visits } = itinerary;
    const key = parts
      .map(({ leg }) => `${leg.to.spot} ${leg.metres} ${leg.seconds}`)
      .join();
    const { roads, described } = remembered(drawings, key, () =>
      draw(itinerary),
    );
    return Object.assign(
      { kind },
      choice
        ? describeStops(option, roads, mostLeftWon)
        : { ...NO_STOP, ...describeTotals(itinerary, mostLeftWon) },
      {
        noStopNeeded: option.needsNoStop,
        directKm: asKm(route.direct.metres),
        directMin: asMinutes(route.direct.seconds),
        totalKm: asKm(itinerary.metres),
        totalMin: asMinutes(itinerary.driveS),
        totalChargeMin: asMinutes(sumOf(visits, visit => visit.chargeS)),
        destinationAt: isoTime(itinerary.time),
      },
      described,
      describeLevels(
        itinerary,
        (itinerary.first?.store ?? car.mainStore).kind,
        roads,
      ),
      hybrid && { hybrid: describeHybrid(hybrid, mostLeftWon) },
    );
  });
}
