import { profileOf } from '#roads';
import { isoTime } from '#rules';
import { asKm, toTenth } from './rounding.js';

/** The line of levels strays from the road's own by no more than this. */
const TOLERANCE_PCT = 0.4;

/** The corners that a line of `[metres, pct]` needs between two of its points, by Douglas and Peucker's method. */
function cornersOf(points, first, last) {
  const [[fromM, fromPct], [toM, toPct]] = [points[first], points[last]];
  let [corner, mostPct] = [-1, TOLERANCE_PCT];
  for (let at = first + 1; at < last; at++) {
    const strayPct = Math.abs(
      points[at][1] -
        fromPct -
        ((toPct - fromPct) * (points[at][0] - fromM)) / (toM - fromM),
    );
    if (strayPct > mostPct) [corner, mostPct] = [at, strayPct];
  }
  return corner < 0
    ? []
    : [
        ...cornersOf(points, first, corner),
        points[corner],
        ...cornersOf(points, corner, last),
      ];
}

/** `[metres, usedPct]` wherever the use changes its pace along one part of a trip. */
function bendsOf({ car, world }, { leg, leaving }, road) {
  if (!car.isElectric) {
    const batteryPct = car.rangePct(leaving) - leaving.fuel;
    return batteryPct > 0 && batteryPct < leg.usedPct
      ? [[(leg.metres * batteryPct) / leg.usedPct, batteryPct]]
      : [];
  }
  const { metres, expresswayMetres, heightM } = profileOf(
    world.graph,
    world.heights,
    road,
  );
  const points = [[0, 0]];
  for (let at = 1; at + 1 < metres.length; at++)
    points.push([
      metres[at],
      car.usedPct(
        metres[at],
        expresswayMetres[at],
        heightM[at] - leg.from.heightM,
      ),
    ]);
  points.push([leg.metres, leg.usedPct]);
  return cornersOf(points, 0, points.length - 1);
}

/**
 * The level of the `kind` store along the trip, as the corners of a line, with the levels at its via points and its end.
 * A stop has two corners, on arriving and on leaving. If the car runs dry, the line ends there and what follows has no level.
 */
export function describeLevels({ trip, parts }, kind, roads) {
  const { car, ends } = trip;
  const corners = [];
  let dryAtM = Infinity;
  const mark = (atM, levels) => {
    if (dryAtM < Infinity) return;
    const last = corners.at(-1);
    if (car.rangePct(levels) < -1e-6) {
      const leftPct = car.rangePct(last.levels);
      dryAtM =
        last.atM +
        ((atM - last.atM) * leftPct) / (leftPct - car.rangePct(levels));
      corners.push({ atM: dryAtM, levels: { fuel: 0, charge: 0 } });
    } else if (levels !== last?.levels) {
      corners.push({ atM, levels });
    }
  };
  parts.forEach((part, at) => {
    mark(part.atM, part.leaving);
    for (const [metres, usedPct] of bendsOf(trip, part, roads[at]))
      mark(part.atM + metres, car.afterUsing(part.leaving, usedPct));
    mark(part.atM + part.leg.metres, part.arrival);
  });

  const pctOf = (levels, store = kind) => toTenth(Math.max(0, levels[store]));
  const levelAt = (atM, levels) => (atM > dryAtM ? null : pctOf(levels));
  const via = parts.flatMap(({ leg, atM, leaveAt, leaving }, at) => {
    if (at === 0 || leg.from !== leg.section.start) return [];
    const { name, lat, lng, stayMin } = ends[leg.section.index];
    const { arriveAt, arrival } = parts[at - 1];
    return {
      ...(name !== undefined && { name }),
      lat,
      lng,
      stayMin,
      atKm: asKm(atM),
      arriveAt: isoTime(arriveAt),
      arriveLevelPct: levelAt(atM, arrival),
      leaveAt: isoTime(leaveAt),
      leaveLevelPct: levelAt(atM, leaving),
    };
  });
  return {
    levels: corners.map(({ atM, levels }) => ({
      km: asKm(atM),
      pct: pctOf(levels),
      ...(car.isHybrid && {
        fuelPct: pctOf(levels, 'fuel'),
        batteryPct: pctOf(levels, 'charge'),
      }),
    })),
    via,
    destinationLevelPct: dryAtM < Infinity ? null : pctOf(parts.at(-1).arrival),
  };
}
