import { levelsFor } from '../planning/rules';
import { placedAnew } from './drivingRules';
import { roughLeg } from './legRules';
import { eachStore } from './levelRules';
import { newTrip, termsOf } from './tripRules';

// Versions 1.0 and 1.1 saved a watch of one charger, with the places of the stops after it.

function goalsOf(watch) {
  const { request, furtherStops } = watch;
  const usualPct = levelsFor(request, 'charge').targetPct ?? 80;
  const laterKind = request.vehicle.powertrain === 'EV' ? 'charge' : 'fuel';
  const visits = [
    { ...watch, kind: 'charge' },
    ...furtherStops.map(visit => (visit.stop ? visit : { stop: visit })),
  ];
  return [
    ...visits.map(visit => ({
      kind: visit.kind ?? laterKind,
      place: visit.stop,
      stationId: visit.stationId,
      need: visit.need,
      arrivePct: visit.arriveLevelPct,
      leavePct: visit.leaveLevelPct ?? usualPct,
      chargeMin: visit.chargeMin,
      backup: visit.backup,
    })),
    { kind: 'destination', place: request.destination },
  ];
}

/** Version 1.1 kept the road to its stop, as points with the `kmLeft`. */
function alongSavedRoad(leg, points) {
  const km = points[0].kmLeft;
  const [start, end] = leg.used;
  return {
    ...leg,
    isPlanned: true,
    km,
    road: points.map(({ kmLeft, ...point }) => ({ ...point, km: km - kmLeft })),
    used: [start, { km, pct: leg.km && (end.pct * km) / leg.km }],
  };
}

/** The trip of a watch that an earlier version saved, or null if that was over. It is out of date, so it is planned again. */
export function tripFromWatch(watch) {
  if (!watch?.request) return null;
  const { request, planId, optionKind, rangePct = 100, endedBy } = watch;
  const terms = termsOf(request);
  const goals = goalsOf(watch);
  const start = request.origin ?? watch.approach ?? watch.stop;
  const legs = goals.map((goal, at) =>
    roughLeg(terms, goals[at - 1]?.place ?? start, goal),
  );
  if (watch.leg) legs[0] = alongSavedRoad(legs[0], watch.leg);
  if (endedBy === 'arrived') legs[0].isPlanned = true;

  const at = watch.endedAt ?? watch.startedAt;
  const trip = newTrip({ request, planId, optionKind, rangePct, legs }, at);
  const levels = eachStore(request.vehicle, kind => watch.levels[`${kind}Pct`]);
  return placedAnew(
    {
      ...trip,
      phase: { arrived: 'arrived', expired: 'unwatched' }[endedBy] ?? 'driving',
      stopsMade: watch.stopsMade ?? 0,
      levels,
      readings: [{ ...levels, usedKm: 0 }],
      fullSince: watch.alertedAt,
      troubles: {
        passed: null,
        outOfReach: watch.outOfReachAt ?? null,
        full: watch.alertedAt,
      },
      revision: 1,
    },
    watch.position,
  );
}
