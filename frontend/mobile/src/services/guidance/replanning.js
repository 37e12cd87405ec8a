import { nanoid } from '@reduxjs/toolkit';
import { plainFailure } from '@/api/RequestFailure';
import { fetchPlan } from '@/store/slices/planSlice';
import {
  replacementsAsked,
  replacementsSettled,
  selectTrip,
  stopSwitched,
} from '@/store/slices/watchSlice';
import { locate } from '../locating';
import { levelToLeaveWith } from './levelRules';
import {
  hasArrived,
  itineraryLeft,
  itineraryOf,
  needsOtherStop,
  onwardRequest,
  replacementRequest,
  visitOf,
  whereabouts,
} from './rules';

// The driver is on the road, so a slow plan of the rest must not hold back the way to the new stop.
const SWITCH_PATIENCE_MS = 5000;

// Leaving this far from the planned level, another next stop may be better, or none.
const AS_PLANNED_PCT = 3;

/** Plans `request`, through the station `pickedId` if that is eligible. Gives the option of the trip's kind. */
async function replan({ optionKind }, request, pickedId) {
  const pick = pickedId && { recommended: pickedId, highway: pickedId };
  const plan = await fetchPlan({ ...request, pick });
  const option =
    plan.options.find(({ kind }) => kind === optionKind) ?? plan.options[0];
  return { plan, option };
}

async function searchFor(watch) {
  const request = replacementRequest(watch);
  let { plan, option } = await replan(watch, request);
  // A plug-in hybrid's driver chose to charge, so fuel is offered only when no charger is left.
  const charger = option?.stopKind === 'fuel' && option.hybrid?.charge;
  if (charger)
    ({ plan, option } = await replan(watch, request, charger.stopStationId));
  return {
    choices: option?.cheapest ?? [],
    nearest: plan.nearest ?? [],
    direct: option && !option.stop ? itineraryOf(plan, option) : null,
  };
}

/** Asks for the three best other stops, if the watched one is full or out of reach. */
export const findReplacements = () => async (dispatch, getState) => {
  const watch = selectTrip(getState());
  if (!needsOtherStop(watch)) return;
  const id = nanoid();
  dispatch(replacementsAsked(id));
  const outcome = await searchFor(watch).catch(error => ({
    failure: plainFailure(error),
  }));
  dispatch(replacementsSettled({ id, ...outcome }));
};

function withinPatience(promise) {
  let timer;
  const late = new Promise(resolve => {
    timer = setTimeout(resolve, SWITCH_PATIENCE_MS);
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}

const unplannedAfter = (watch, choice) => ({
  planId: watch.planId,
  visits: [visitOf(choice)],
  leg: null,
  canFinish: choice.stopCount === 1 && choice.canFinish ? true : null,
  destinationLevelPct: null,
  plannedRangePct: watch.rangePct,
});

/** Follows `itinerary` in place of the watched stop, and gives it. */
export const switchItinerary = itinerary => (dispatch, getState) => {
  const watch = selectTrip(getState());
  if (!watch) return null;
  dispatch(stopSwitched({ origin: whereabouts(watch), itinerary }));
  return itinerary;
};

/** Plans the rest of the trip through `choice` and follows it. Gives null if that stop is no longer eligible. */
export const switchStop = choice => async (dispatch, getState) => {
  const watch = selectTrip(getState());
  const reply = await withinPatience(
    replan(watch, replacementRequest(watch), choice.stopStationId),
  ).catch(() => null);
  if (!reply) return dispatch(switchItinerary(unplannedAfter(watch, choice)));
  if (reply.option?.stopStationId === choice.stopStationId)
    return dispatch(switchItinerary(itineraryOf(reply.plan, reply.option)));
  await dispatch(findReplacements());
  return null;
};

/**
 * Plans the next leg of a trip whose watch has ended, leaving with `chargePct`. Gives `origin` and
 * `levels`, with an `itinerary` and whether it `isAsPlanned`, or else the `nearest` stations or a `failure`.
 */
export const planOnward = chargePct => async (dispatch, getState) => {
  const watch = selectTrip(getState());
  const isAtStop = hasArrived(watch);
  const origin = isAtStop
    ? whereabouts(watch)
    : (await dispatch(locate({ ask: true }))).position;
  const levels = { ...watch.levels, chargePct };
  if (!origin) return { origin, levels };

  const [next] = itineraryLeft(watch).visits;
  const keepsNext =
    !isAtStop ||
    Math.abs(chargePct - levelToLeaveWith(watch)) <= AS_PLANNED_PCT;
  try {
    const { plan, option } = await replan(
      watch,
      onwardRequest(watch, origin, levels),
      keepsNext ? next?.stationId : undefined,
    );
    if (!option) return { origin, levels, nearest: plan.nearest ?? [] };
    const itinerary = itineraryOf(plan, option);
    const isAsPlanned =
      option.canFinish && itinerary.visits[0]?.stop.name === next?.stop.name;
    return { origin, levels, itinerary, isAsPlanned };
  } catch (error) {
    return { origin, levels, failure: plainFailure(error) };
  }
};
