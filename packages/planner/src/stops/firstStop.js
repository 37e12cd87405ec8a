import { firstOf } from '../lists.js';
import { longestLegM } from '../trip/Car.js';
import { byChoiceRule } from './Candidate.js';

/** The longest leg that the car may drive after buying the spec's amount at `stop`. */
export function legAfterM({ car }, stop) {
  const { amount, economy } = car.stores[stop.market.kind];
  return longestLegM(car.start.km - stop.toStopM / 1000 + amount * economy);
}

export const finishesTrip = (trip, stop) =>
  stop.onwardM <= legAfterM(trip, stop);

export const needsNoStop = ({ car }, course) =>
  course.directM <= longestLegM(car.start.km);

/** The option's own order of stops. Highway-first puts its carriageway before a lower cost. */
function orderFor(optionKind) {
  if (optionKind !== 'highway') return byChoiceRule;
  return (a, b) =>
    (a.costWon === null) - (b.costWon === null) ||
    b.staysOnHighway - a.staysOnHighway ||
    byChoiceRule(a, b);
}

/** The option's stop of one kind: `{ survey, best, stop, picked }`, or `{ reason }`. */
function selectOfKind(trip, course, optionKind, kind) {
  let survey;
  for (const market of trip.markets[kind]) {
    survey = trip.survey(course, market);
    if (survey.eligible.length === 0) continue;

    const best = firstOf(survey.eligible, orderFor(optionKind));
    const pickedId = trip.request.pick?.[optionKind];
    const pickedIndex = pickedId ? market.table.indexOf(pickedId) : -1;
    const picked =
      pickedIndex >= 0 &&
      survey.eligible.find(stop => stop.index === pickedIndex);
    return {
      survey,
      best,
      stop: picked || best,
      picked: Boolean(picked),
    };
  }
  return { reason: survey.reasonForNone() };
}

/** null when the price is unknown. */
export function wonPerKm({ car }, stop) {
  const { amount, economy } = car.stores[stop.market.kind];
  return stop.costWon === null ? null : stop.costWon / (amount * economy);
}

function weighHybrid(trip, course, { fuel, charge }) {
  const [fuelRate, chargeRate] = [fuel, charge].map(({ stop }) =>
    stop ? wonPerKm(trip, stop) : null,
  );
  const cheaper = chargeRate < fuelRate ? 'charge' : 'fuel';
  const better = fuelRate === null || chargeRate === null ? null : cheaper;
  const fuelRequired =
    !needsNoStop(trip, course) &&
    !charge.survey?.eligible.some(stop => finishesTrip(trip, stop));

  const preferred = [
    [fuel, charge].find(selection => selection.picked),
    better === 'charge' && !fuelRequired && charge,
    fuel,
    charge,
  ];
  return {
    selection: preferred.find(selection => selection?.stop),
    better,
    fuelRequired,
  };
}

/**
 * An option's first stop: `{ selection, hybrid? }`, or `{ reason }` when none is eligible.
 * `hybrid` holds a plug-in's selection of each kind and the verdict between them.
 */
export function selectFirstStop(trip, course, optionKind) {
  const { kinds, isHybrid, refillKind } = trip.car;
  const byKind = Object.fromEntries(
    kinds.map(kind => [kind, selectOfKind(trip, course, optionKind, kind)]),
  );
  if (kinds.every(kind => byKind[kind].reason)) {
    const reasons = kinds.map(kind => byKind[kind].reason);
    return {
      reason: reasons.find(reason => reason !== 'noStations') ?? 'noStations',
    };
  }
  if (!isHybrid) return { selection: byKind[refillKind] };
  const { selection, ...verdict } = weighHybrid(trip, course, byKind);
  return { selection, hybrid: { ...byKind, ...verdict } };
}
