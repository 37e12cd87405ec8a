import { ignoreFailedRequest } from '@/api/RequestFailure';
import {
  selectTrip,
  stopSkipped,
  stopSwitched,
} from '@/store/slices/watchSlice';
import { locate } from '../locating';
import {
  forecastAtHalt,
  forecastAtRefill,
  isOutOfReach,
  isPlaced,
  isShort,
} from './forecastRules';
import { haltOf, stationGoal } from './legRules';
import { isSameHalt, planFreely, planOn, replan } from './replanning';
import { firstStationOf } from './requests';
import {
  continued,
  hasLeftHalt,
  isSameSite,
  stageOf,
  withPlan,
} from './tripRules';

// What the driver decides. Each holds at once and offline; the plan catches up when it can.

// The driver is waiting to leave, so a slow plan must not hold back the way on.
const PATIENCE_MS = 5000;

// Leaving this far from the level shown, another next stop may be better, or none.
const AS_PLANNED_PCT = 3;

// What a station that no plan has chosen is filled to, until a plan says otherwise.
const USUAL_FILL_PCT = 80;

/** The promise's value, or undefined if it fails or takes too long. */
function withinPatience(promise) {
  let timer;
  const late = new Promise(resolve => {
    timer = setTimeout(resolve, PATIENCE_MS);
  });
  return Promise.race([promise, late])
    .catch(ignoreFailedRequest)
    .finally(() => clearTimeout(timer));
}

/** Makes a change and plans the rest. Gives whether to set off, which the driver may have called off meanwhile. */
const reroute = (change, planRest) => async (dispatch, getState) => {
  dispatch(change);
  const since = selectTrip(getState())?.since;
  await withinPatience(dispatch(replan(planRest)));
  const trip = selectTrip(getState());
  return Boolean(trip) && trip.since === since && !trip.troubles.full;
};

/** Makes one of the offered `choices` the next stop. */
export const switchToChoice = choice =>
  reroute(stopSwitched({ goal: stationGoal(choice), section: choice.section }));

/** Makes one of the `nearest` stations the next stop, wherever it lies. */
export const switchToNearest = station => (dispatch, getState) => {
  const { id, kind, name, lat, lng, address, approximate } = station;
  const { connectors } = selectTrip(getState()).terms.vehicle;
  const goal = {
    kind,
    place: { name, lat, lng, address, approximate },
    stationId: id,
    need: { connectors },
    leavePct: USUAL_FILL_PCT,
  };
  const isBusy = station.state === 'allBusy';
  return dispatch(reroute(stopSwitched({ goal, isBusy })));
};

/** Turns back to a stop that was passed. */
export const turnBack = () => (dispatch, getState) =>
  dispatch(reroute(stopSwitched({ goal: haltOf(selectTrip(getState())) })));

/** Leaves out the next stop, and lets the planner choose the rest. Nobody is sent off on too little. */
export const skipStop = () => async (dispatch, getState) =>
  (await dispatch(reroute(stopSkipped(), planFreely))) &&
  !selectTrip(getState()).troubles.outOfReach;

function outcomeOf(onward, plan, { pickedId, isEarlierShort }) {
  if (plan === undefined) return isEarlierShort ? 'short' : 'asPlanned';
  if (plan === null) return 'none';
  const [earlier, next] = [haltOf(onward), haltOf(plan)];
  if (isShort(forecastAtRefill(withPlan(onward, plan)))) return 'none';
  // Stations of one site are one stop to the driver.
  const isSame =
    isSameHalt(earlier, next) ||
    (earlier.kind === next.kind && isSameSite(earlier.place, next.place));
  if (isSame) return 'asPlanned';
  const isLost = pickedId && pickedId === earlier.stationId && !isEarlierShort;
  return isLost ? 'stopLost' : 'changed';
}

/**
 * Looks at going on with `levels`, and changes nothing. Gives null if the trip has changed meanwhile.
 * Otherwise it gives the `departure`, the trip `onward` on its earlier legs, whether it `isShort` on them, any new `plan`, and an `outcome`:
 * asPlanned, changed, stopLost (the next stop is no longer eligible), none (nothing is in reach), or short
 * (there was no answer, and the earlier legs need more).
 */
export const considerGoingOn = levels => async (dispatch, getState) => {
  const trip = selectTrip(getState());
  const isAtHalt = trip.phase === 'arrived';
  const { position } = await dispatch(locate({ ask: !isAtHalt }));
  const { lat, lng } = haltOf(trip).place;
  // A fix at a rest area may fall on the wrong carriageway, so the station's own position is the better one.
  const isThere = isAtHalt && position && !hasLeftHalt(trip, position);
  const departure = { levels, position: isThere ? { lat, lng } : position };
  const onward = continued(trip, departure, Date.now());

  const { leaving } = forecastAtHalt(trip);
  const keepsNext =
    !isAtHalt ||
    Object.keys(levels).every(
      kind => Math.abs(levels[kind] - leaving[kind]) <= AS_PLANNED_PCT,
    );
  const pickedId = keepsNext ? firstStationOf(onward)?.stationId : undefined;
  const plan = isPlaced(onward)
    ? await withinPatience(planOn(onward, pickedId))
    : undefined;
  if (stageOf(selectTrip(getState())) !== stageOf(trip)) return null;
  const isEarlierShort = isOutOfReach(onward);
  const outcome = outcomeOf(onward, plan, { pickedId, isEarlierShort });
  return {
    outcome,
    departure,
    onward,
    isShort: isEarlierShort,
    plan: outcome === 'none' ? null : plan,
  };
};
