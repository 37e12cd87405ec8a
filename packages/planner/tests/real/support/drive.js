// Follows a reply's option on legs that are routed afresh, with the oracle's energy.
import assert from 'node:assert/strict';
import { visitsOf } from '../../support/agreement.js';
import { straightKm } from '../../support/plainRules.js';

/** What an option calls at after its start, in order: `{ place, section, atKm, pct, visit, via }`, where `pct` is the level that it tells. */
export function callsOf(trip, option) {
  return trip.ends.slice(1).flatMap((end, section) => {
    const via = option.via[section];
    const stops = visitsOf(option)
      .filter(visit => visit.section === section)
      .map(visit => ({
        place: {
          spot: trip.spotOf(visit.stop),
          heightM: trip.heightOf(visit.stop),
        },
        section,
        atKm: visit.atKm ?? visit.toStopKm,
        pct: visit.arriveLevelPct,
        visit,
      }));
    return stops.concat({
      place: end,
      section,
      atKm: via?.atKm ?? option.totalKm,
      pct: via ? via.arriveLevelPct : option.destinationLevelPct,
      via,
    });
  });
}

/** Drives a one-store car, buying what the option says. Gives its calls with the `drivenPct` on arriving, and throws if it misstates a distance. */
export function driveOption(trip, option) {
  let [from, km, pct] = [trip.ends[0], 0, trip.request.levelPct];
  return callsOf(trip, option).map((call, at) => {
    const { place, section, visit } = call;
    const [leg] = trip.drives(section, from, [place], 'between');
    km += leg.km;
    assert.ok(
      Math.abs(km - call.atKm) < 0.001 * (at + 1),
      `a leg ends at ${km} km, not ${call.atKm}`,
    );
    const drivenPct = Math.min(100, pct - leg.usedPct);
    const boughtPct = (100 * (visit?.buyAmount ?? 0)) / trip.car.capacity;
    pct = Math.max(drivenPct + boughtPct, place.leavePct ?? -Infinity);
    from = place;
    return { ...call, drivenPct };
  });
}

/** Throws unless the levels told are those of the `calls` driven, and a broken reserve is announced. */
export function checkLevels(plan, option, calls) {
  // Amounts are shown to a hundredth, and levels to a tenth.
  calls.forEach(({ pct, drivenPct }, at) =>
    assert.ok(
      pct === null
        ? !option.canFinish
        : Math.abs(pct - drivenPct) < 0.051 * (at + 1),
      `${pct}% is not ${drivenPct}%`,
    ),
  );
  const isAnnounced = plan.notes.some(
    ({ code, kinds }) => code === 'belowReserve' && kinds.includes(option.kind),
  );
  const lastStop = calls.findLastIndex(({ visit }) => visit);
  const reached = option.canFinish ? calls : calls.slice(0, lastStop + 1);
  const lowestFrom = first =>
    Math.min(...reached.slice(first).map(({ pct }) => pct));
  // With a target, the way to the first stop has rules of its own.
  const firstHeld =
    plan.targetPct === null ? 0 : 1 + calls.findIndex(({ visit }) => visit);
  assert.ok(
    isAnnounced || lowestFrom(firstHeld) >= plan.reservePct,
    'the reserve is broken unannounced',
  );
  const lowestOnTheWay = Math.min(...option.levels.map(({ pct }) => pct));
  assert.ok(
    !isAnnounced ||
      lowestFrom(0) <= plan.reservePct ||
      lowestOnTheWay <= plan.reservePct / 2 + 0.5,
    'a kept reserve is called broken',
  );
}

/** The km along a line to its point that is nearest to a place. */
function kmAlong({ lat, lng }, place) {
  let [km, nearestKm, along] = [0, Infinity, 0];
  for (let at = 1; at < lat.length; at++) {
    const point = { lat: lat[at], lng: lng[at] };
    km += straightKm({ lat: lat[at - 1], lng: lng[at - 1] }, point);
    if (straightKm(point, place) < nearestKm)
      [nearestKm, along] = [straightKm(point, place), km];
  }
  return along;
}

/** Throws if the stops of one section, whose direct route is `path`, turn back or share a site. */
export function checkOrder(stops, path) {
  const alongKm = stops.map(stop => kmAlong(path, stop));
  stops.forEach((stop, at) => {
    assert.ok(!(alongKm[at] < alongKm[at - 1]), 'it turns back to a stop');
    for (const earlier of stops.slice(0, at))
      assert.ok(straightKm(earlier, stop) > 0.3, 'a site is visited twice');
  });
}
