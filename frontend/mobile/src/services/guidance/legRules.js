import { decode } from '@googlemaps/polyline-codec';
import { levelAtKm, levelUsedPct, rangeKm, straightKm } from '#rules';
import { stopsOf } from '../planning/rules';
import {
  eachStore,
  mainStoreOf,
  roughNeedKm,
  totalRangeKm,
} from './levelRules';
import { ROAD_WINDING, roadsTo } from './roadRules';

// A leg is the drive to one `goal`, whose `kind` is charge, fuel, via or destination. It has its `km`,
// its `road`, its `shapePoints`, and `used`: a `{ km, pct }` line of what it has taken so far, in points
// of the main store at the entered economy. A leg that the server has not routed is not `isPlanned`.

export const isStation = ({ kind }) => kind === 'charge' || kind === 'fuel';

export const isStay = ({ kind, stayMin, leavePct }) =>
  kind === 'via' && Boolean(stayMin || leavePct);

/** Whether the car stands at this goal. It only drives through a via with no stay. */
export const isHalt = goal => goal.kind !== 'via' || isStay(goal);

export const stationGoal = planned => ({
  kind: planned.stopKind,
  place: planned.stop,
  stationId: planned.stopStationId,
  need: planned.need,
  arrivePct: planned.arriveLevelPct,
  leavePct: planned.leaveLevelPct,
  chargeMin: planned.chargeMin,
  backup: planned.backup,
});

/** The goals that the driver chose: a request's vias, then its destination. */
export const endsOf = ({ via = [], destination }) => [
  ...via.map(({ stayMin, leavePct, ...place }) => ({
    kind: 'via',
    place,
    stayMin,
    leavePct,
  })),
  { kind: 'destination', place: destination },
];

const roughPct = (terms, km) =>
  levelUsedPct(mainStoreOf(terms.vehicle), roughNeedKm(terms, km));

/** What an option takes from its start, as one line. Its `levels` jump at each purchase, and end where it runs dry. */
function usedAlong(terms, { rangePct }, { levels, totalKm }) {
  const { vehicle } = terms;
  const pctLeft = ({ pct, fuelPct = pct, batteryPct = pct }) =>
    levelUsedPct(
      mainStoreOf(vehicle),
      totalRangeKm(
        { terms, rangePct },
        eachStore(vehicle, kind => (kind === 'fuel' ? fuelPct : batteryPct)),
      ),
    );
  const line = [{ km: 0, pct: 0 }];
  levels.slice(1).forEach((point, before) => {
    const last = line.at(-1);
    if (point.km > last.km)
      line.push({
        km: point.km,
        pct: last.pct + pctLeft(levels[before]) - pctLeft(point),
      });
  });
  const { km, pct } = line.at(-1);
  return km < totalKm
    ? [...line, { km: totalKm, pct: pct + roughPct(terms, totalKm - km) }]
    : line;
}

function partOf(line, fromKm, toKm) {
  const fromPct = levelAtKm(line, fromKm);
  return [
    { km: fromKm, pct: fromPct },
    ...line.filter(({ km }) => km > fromKm && km < toKm),
    { km: toKm, pct: levelAtKm(line, toKm) },
  ].map(({ km, pct }) => ({ km: km - fromKm, pct: pct - fromPct }));
}

/** The legs of a plan's option. `ends` are the goals that it was asked to reach, in order. */
export function legsOf(terms, plan, option, ends) {
  const calls = ends.flatMap((end, section) => {
    const via = option.via?.[section];
    const arrivePct = via ? via.arriveLevelPct : option.destinationLevelPct;
    return [
      ...stopsOf(option)
        .filter(stop => (stop.section ?? 0) === section)
        .map(stop => ({ goal: stationGoal(stop), atKm: stop.atKm })),
      { goal: { arrivePct, ...end }, atKm: via?.atKm ?? option.totalKm },
    ];
  });
  const roads = roadsTo(
    decode(option.path).map(([lat, lng]) => ({ lat, lng })),
    calls.map(({ goal, atKm }) => ({ place: goal.place, atKm })),
  );
  const used = usedAlong(terms, plan, option);
  return calls.map(({ goal, atKm }, index) => {
    const fromKm = calls[index - 1]?.atKm ?? 0;
    return {
      goal,
      isPlanned: true,
      km: atKm - fromKm,
      road: roads[index],
      used: partOf(used, fromKm, atKm),
      shapePoints: (option.shapePoints ?? [])
        .filter(point => point.atKm > fromKm && point.atKm <= atKm)
        .map(({ lat, lng, atKm: km }) => ({ lat, lng, km: km - fromKm })),
    };
  });
}

/** A leg that stands in until the server has routed it. */
export function roughLeg(terms, { lat, lng, heading }, goal) {
  const km = straightKm({ lat, lng }, goal.place) * ROAD_WINDING;
  return {
    goal,
    isPlanned: false,
    km,
    road: [
      { lat, lng, heading, km: 0 },
      { lat: goal.place.lat, lng: goal.place.lng, km },
    ],
    used: [
      { km: 0, pct: 0 },
      { km, pct: roughPct(terms, km) },
    ],
    shapePoints: [],
  };
}

/** Consecutive legs as one, which calls at none of their goals but the last. */
export const joinLegs = legs =>
  legs.reduce((first, second) => {
    const later = point => ({ ...point, km: point.km + first.km });
    const usedPct = first.used.at(-1).pct;
    return {
      goal: second.goal,
      isPlanned: first.isPlanned && second.isPlanned,
      km: first.km + second.km,
      road: [...first.road, ...second.road.map(later)],
      used: [
        ...first.used,
        ...second.used
          .slice(1)
          .map(point => ({ ...later(point), pct: point.pct + usedPct })),
      ],
      shapePoints: [...first.shapePoints, ...second.shapePoints.map(later)],
    };
  });

/** A stretch of a leg: its `km`, the range that it needs, and the range needed to clear its summits. */
export function wayAlong({ vehicle }, leg, fromKm = 0, toKm = leg.km) {
  const needs = partOf(leg.used, fromKm, toKm).map(({ pct }) =>
    rangeKm(mainStoreOf(vehicle), pct),
  );
  return {
    km: toKm - fromKm,
    needKm: needs.at(-1),
    peakKm: Math.max(...needs),
    isPlanned: leg.isPlanned,
  };
}

/** The index of the first leg that ends in a halt. */
export const haltIndexOf = ({ legs }) =>
  legs.findIndex(({ goal }) => isHalt(goal));

/** The next place where the car will stand, or the one where it stands. */
export const haltOf = trip => trip.legs[haltIndexOf(trip)].goal;

/** The legs up to the next stay, or else to the destination. */
export function legsToStay({ legs }) {
  const index = legs.findIndex(({ goal }) => isStay(goal));
  return index < 0 ? legs : legs.slice(0, index + 1);
}
