import { LEVEL_RANGE } from '#rules';
import { fetchPlan } from '@/store/slices/planSlice';
import { isStation, legsOf } from './legRules';
import { mainKindOf } from './levelRules';
import { endsLeft, whereabouts } from './tripRules';

// The plan requests that a trip makes, and their replies as legs.

// Down, so that no plan counts on charge that the car lacks.
const toTenth = pct => Math.floor(10 * pct + 1e-6) / 10;

export const firstStationOf = ({ legs }) =>
  legs.find(({ goal }) => isStation(goal))?.goal;

/** The request's level fields. A first stop keeps the driver's target, unless the level has reached it. */
function levelFields(trip) {
  const { levels, targets, stopsMade, terms } = trip;
  const kind = firstStationOf(trip)?.kind;
  const hasTarget = stopsMade === 0 && targets[kind] > levels[kind];
  const pairOf = store => ({
    levelPct: toTenth(levels[store]),
    ...(hasTarget && {
      targetPct:
        targets[store] > levels[store] ? targets[store] : LEVEL_RANGE.max,
    }),
  });
  return terms.vehicle.powertrain === 'PHEV'
    ? { ...pairOf('fuel'), battery: pairOf('charge') }
    : pairOf(mainKindOf(terms.vehicle));
}

/** The rest of the trip from where the car is, leaving now, with the vias that are left. */
export function requestFor(trip, avoidStationIds = []) {
  const ends = endsLeft(trip);
  const avoided = [trip.left?.stationId, ...avoidStationIds].filter(Boolean);
  return {
    ...trip.terms,
    ...levelFields(trip),
    rangePct: trip.rangePct,
    origin: whereabouts(trip),
    via: ends
      .slice(0, -1)
      .map(({ place, stayMin, leavePct }) => ({ ...place, stayMin, leavePct })),
    destination: ends.at(-1).place,
    avoidStationIds: [...new Set(avoided)],
  };
}

export const optionIn = ({ options }, { optionKind }) =>
  options.find(({ kind }) => kind === optionKind) ?? options[0];

/** Plans the rest, with `pickedId` as its first stop if that is eligible. Gives `{ planId, legs }`, or null if nothing is. */
export async function fetchLegs(trip, { pickedId, avoidStationIds } = {}) {
  const plan = await fetchPlan({
    ...requestFor(trip, avoidStationIds),
    pick: pickedId && { recommended: pickedId, highway: pickedId },
  });
  const option = optionIn(plan, trip);
  return option
    ? {
        planId: plan.id,
        legs: legsOf(trip.terms, plan, option, endsLeft(trip)),
      }
    : null;
}
