import { NO_SPOT } from '#roads';
import { WON_PER_MINUTE } from '#rules';
import { remembered } from '../lists.js';
import { LONGEST_HIGHWAY_RATIO, WORTH_ANOTHER_ROAD } from '../tuning.js';
import { Route } from './Route.js';
import { Section } from './Section.js';

/** A section's energy, toll and time, in won. A shorter road may spare a stop, so even Quickest keeps the one that Balanced would. */
function totalWon(section) {
  const { trip, direct } = section;
  const { car } = trip;
  return (
    car.usedPct(direct.metres, direct.expresswayM, 0) *
      car.mainStore.typicalWonPerPct +
    section.tollWon +
    Math.min(trip.wonPerSecond, WON_PER_MINUTE.balanced / 60) * direct.seconds
  );
}

const under = (weighting, { trip, index, leaveAt }) =>
  new Section(trip, index, weighting, leaveAt);

/** `{ reason }` for an end that no road reaches, which it names if it is a via point. */
function refusal({ ends }, at, reason) {
  const isVia = at > 0 && at < ends.length - 1;
  return {
    reason,
    ...(isVia && {
      unreachableVia: { index: at - 1, name: ends[at].name ?? null },
    }),
  };
}

function fastestSections(trip) {
  const { ends } = trip;
  const offRoad = ends.findIndex(({ spot }) => spot === NO_SPOT);
  if (offRoad >= 0) {
    const end =
      { 0: 'origin', [ends.length - 1]: 'destination' }[offRoad] ?? 'via';
    return refusal(trip, offRoad, `${end}OffRoad`);
  }
  const sections = [];
  for (let at = 0, leaveAt = trip.departAt; at + 1 < ends.length; at++) {
    const section = new Section(trip, at, 'fastest', leaveAt);
    if (!section.direct) return refusal(trip, at + 1, 'noRoad');
    sections.push(section);
    leaveAt = section.directRide.arriveAt + 60_000 * ends[at + 1].stayMin;
  }
  return { sections };
}

/**
 * The Routes to plan for each option: `{ recommended, highway, highwayTooSlow }`, or `{ reason }` when no road joins
 * two ends. Recommended has the thrifty roads after the fastest where they promise less, since stops may tip the balance.
 */
export function findRoutes(trip) {
  const { sections: fastest, ...refused } = fastestSections(trip);
  if (!fastest) return refused;

  // Options on the same roads get the same Route, and so share their work.
  const routes = new Map();
  const routeBy = choose => {
    const sections = fastest.map(choose);
    const key = sections.map(({ weighting }) => weighting).join();
    return remembered(routes, key, () => new Route(trip, sections));
  };
  const thrifty = section => {
    const other = under('thrifty', section);
    return totalWon(other) <= totalWon(section) - WORTH_ANOTHER_ROAD.won
      ? other
      : section;
  };
  let highwayTooSlow = false;
  const highway = routeBy(section => {
    const other = under('expressway', section);
    if (
      other.direct.expresswayM <
      section.direct.expresswayM + WORTH_ANOTHER_ROAD.expresswayM
    )
      return section;
    const isTooSlow =
      other.direct.seconds > LONGEST_HIGHWAY_RATIO * section.direct.seconds;
    highwayTooSlow ||= isTooSlow;
    return isTooSlow ? section : other;
  });
  const recommended = trip.request.avoidTolls
    ? [routeBy(section => under('tollFree', section))]
    : [...new Set([routeBy(section => section), routeBy(thrifty)])];
  return { recommended, highway: [highway], highwayTooSlow };
}
