import { nanoid } from '@reduxjs/toolkit';
import { OPTION_KINDS } from '#rules';
import { plainFailure } from '@/api/RequestFailure';
import { fetchChargingPlan, fetchPlan } from '@/store/slices/planSlice';
import {
  replacementsAsked,
  replacementsSettled,
  selectTrip,
  stopSwitched,
} from '@/store/slices/watchSlice';
import { locate } from '../locating';
import { levelToLeaveWith } from './levelRules';
import {
  ARRIVAL_KM,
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

const STATIONS_A_SITE = 6;

const withOption = (plan, { optionKind }) => ({
  plan,
  option:
    plan.options.find(({ kind }) => kind === optionKind) ?? plan.options[0],
});

/** Plans `request`, through the station `pickedId` if that is eligible. Gives the option of the trip's kind. */
async function replan(watch, request, pickedId) {
  const pick = pickedId && { recommended: pickedId, highway: pickedId };
  return withOption(await fetchPlan({ ...request, pick }), watch);
}

async function searchFor(watch) {
  // A plug-in hybrid's driver chose to charge, so fuel is offered only when no charger is left.
  const reply = await fetchChargingPlan(
    replacementRequest(watch),
    OPTION_KINDS,
  );
  const { plan, option } = withOption(reply.plan, watch);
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

/** The stops that the driver accepted, on a new plan's road to the first. A new plan may choose other later stops. */
function withFreshLeg({ visits: [next, ...later], ...saved }, { visits, leg }) {
  const { arriveLevelPct, backup } = visits[0];
  return {
    ...saved,
    leg,
    visits: [{ ...next, arriveLevelPct, backup }, ...later],
  };
}

/** Plans from a stop that the driver is leaving. One site can be several stations, and none is the next stop. */
async function replanLeaving(watch, request, pickedId) {
  const avoidStationIds = [watch.stationId];
  for (;;) {
    const reply = await replan(
      watch,
      { ...request, avoidStationIds },
      pickedId,
    );
    const { stop, stopStationId, toStopKm } = reply.option ?? {};
    const isHere = stop && toStopKm <= ARRIVAL_KM;
    if (!isHere || avoidStationIds.length === STATIONS_A_SITE) return reply;
    avoidStationIds.push(stopStationId);
  }
}

/**
 * Plans the next leg of a trip whose watch has ended, leaving with `chargePct`. Gives `origin`, `levels`
 * and an `outcome`: asPlanned, changed or stopLost with an `itinerary`; none with the `nearest`
 * stations; failed with the `failure`; chargeMore; or noPosition.
 */
export const planOnward = chargePct => async (dispatch, getState) => {
  const watch = selectTrip(getState());
  const isAtStop = hasArrived(watch);
  const origin = isAtStop
    ? whereabouts(watch)
    : (await dispatch(locate({ ask: true }))).position;
  const levels = { ...watch.levels, chargePct };
  const found = (outcome, facts) => ({ origin, levels, outcome, ...facts });
  if (!origin) return found('noPosition');

  const saved = itineraryLeft(watch);
  const [next] = saved.visits;
  const keepsNext =
    !isAtStop ||
    Math.abs(chargePct - levelToLeaveWith(watch)) <= AS_PLANNED_PCT;
  const pickedId = keepsNext ? next?.stationId : undefined;
  try {
    const { plan, option } = await (isAtStop ? replanLeaving : replan)(
      watch,
      onwardRequest(watch, origin, levels),
      pickedId,
    );
    if (!option)
      return isAtStop
        ? found('chargeMore')
        : found('none', { nearest: plan.nearest });
    const itinerary = itineraryOf(plan, option);
    // Stations of one site often share a name, and are one stop to the driver.
    const isSame = option.stop?.name === next?.stop.name;
    if (isSame && option.canFinish) {
      const stands =
        pickedId &&
        option.stopStationId === pickedId &&
        saved.canFinish &&
        saved.plannedRangePct === watch.rangePct;
      return found('asPlanned', {
        itinerary: stands ? withFreshLeg(saved, itinerary) : itinerary,
      });
    }
    const isLost = pickedId && option.stop && !isSame;
    return found(isLost ? 'stopLost' : 'changed', { itinerary });
  } catch (error) {
    return found('failed', { failure: plainFailure(error) });
  }
};
