import { LEVEL_RANGE } from '#rules';
import { ignoreFailedRequest } from '@/api/RequestFailure';
import { selectTrip, tripReplanned } from '@/store/slices/watchSlice';
import { forecastAtHalt } from './forecastRules';
import { haltIndexOf, haltOf, isStation } from './legRules';
import { eachStore } from './levelRules';
import { fetchLegs, firstStationOf } from './requests';
import {
  continued,
  isOutOfDate,
  isSameSite,
  stageOf,
  withPlan,
} from './tripRules';

const STATIONS_A_SITE = 6;

export const isSameHalt = (a, b) =>
  a.kind === b.kind && a.stationId === b.stationId;

/** Plans the rest without the site that the car has left, which can be several stations. */
export async function planOn(trip, pickedId) {
  const avoidStationIds = [];
  for (;;) {
    const plan = await fetchLegs(trip, { pickedId, avoidStationIds });
    const next = plan && haltOf(plan);
    const isBack =
      next?.stationId && trip.left && isSameSite(next.place, trip.left.place);
    if (!isBack || avoidStationIds.length === STATIONS_A_SITE) return plan;
    avoidStationIds.push(next.stationId);
  }
}

/** The road to the next halt, asked for as a drive there that needs no stop. */
async function legsToHalt(trip) {
  const legs = trip.legs.slice(0, haltIndexOf(trip) + 1);
  if (trip.phase === 'arrived') return legs;
  const { goal } = legs.at(-1);
  const drive = await fetchLegs({
    ...trip,
    terms: { ...trip.terms, reservePct: 0, arrivePct: 0 },
    levels: eachStore(trip.terms.vehicle, () => LEVEL_RANGE.max),
    legs: [
      ...legs.slice(0, -1),
      { ...legs.at(-1), goal: { kind: 'destination', place: goal.place } },
    ],
  });
  return drive?.legs.length === legs.length
    ? drive.legs.map((leg, at) => ({ ...leg, goal: legs[at].goal }))
    : legs;
}

/** Plans through a halt that the planner would not choose, such as a full one: the road there, then the rest from there. */
async function planInTwoParts(trip) {
  const { planId } = trip;
  const there = await legsToHalt(trip);
  const later = trip.legs.slice(there.length);
  if (later.length === 0) return { planId, legs: there };
  const routed = withPlan(trip, { planId, legs: [...there, ...later] });
  const { goal, leaving } = forecastAtHalt(routed);
  const { lat, lng } = goal.place;
  const rest = await planOn(
    continued(
      { ...trip, phase: 'arrived', legs: [there.at(-1), ...later] },
      { levels: leaving, position: { lat, lng } },
      trip.since,
    ),
  );
  return {
    planId: rest?.planId ?? planId,
    legs: [...there, ...(rest?.legs ?? later)],
  };
}

/** Plans the rest through the next halt. The navigation app is leading there, so only the driver may change it. */
async function planThroughHalt(trip) {
  const halt = haltOf(trip);
  if (trip.phase === 'arrived' && !isStation(halt)) return planInTwoParts(trip);
  const plan = await planOn(trip, firstStationOf(trip)?.stationId);
  return plan && isSameHalt(haltOf(plan), halt) ? plan : planInTwoParts(trip);
}

/** Plans the rest with any stops. Where none is in reach, the next halt stands. */
export const planFreely = async trip =>
  (await planOn(trip)) ?? planInTwoParts(trip);

/** Plans the rest again if it is out of date. A failure changes nothing, so the next call tries again. */
export const replan =
  (planRest = planThroughHalt) =>
  async (dispatch, getState) => {
    const trip = selectTrip(getState());
    if (!trip || !isOutOfDate(trip)) return;
    const plan = await planRest(trip).catch(ignoreFailedRequest);
    if (plan) dispatch(tripReplanned({ stage: stageOf(trip), plan }));
  };
