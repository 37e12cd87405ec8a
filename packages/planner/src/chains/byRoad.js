import { firstFew, firstOf } from '../lists.js';
import { byStopsThenScore, Link } from './Link.js';

const LEADERS_OF_EACH_KIND = 2;
/** Rounds that get no farther before the search gives up. */
const MOST_IDLE_ROUNDS = 8;

const byReach = (a, b) => b.reachM - a.reachM || byStopsThenScore(a, b);

/** The links from `link` to each of `stops` that its next leg can really reach. */
function linksFrom(trip, course, link, stops) {
  const point = trip.pointAt(link.stop.spot);
  const near = stops.filter(
    stop => 1000 * stop.leastKmTo(point) <= link.longestLegM,
  );
  if (near.length === 0) return [];
  const { metres, seconds } = trip.query.from(
    course.weighting,
    link.stop.spot,
    near.map(stop => stop.spot),
  );
  return near
    .map((stop, at) => {
      const legM = Math.round(metres[at]);
      return legM <= link.longestLegM && link.to(stop, legM, seconds[at]);
    })
    .filter(Boolean);
}

/**
 * A chain after the `first` visit in which every leg is routed as it is tried, always going on from
 * the stops that reach farthest and those nearest to the destination. It serves where positions
 * mislead: short legs and side roads. Gives the last Link, which is the farthest-reaching if no chain finishes.
 */
export function searchByRoad(trip, course, first, pool) {
  const end = trip.pointAt(trip.destinationSpot);
  const byNearness = (a, b) => a.stop.leastKmTo(end) - b.stop.leastKmTo(end);
  let farthest = new Link(trip, course, first);
  let waiting = [farthest];
  let unreached = pool.filter(stop => !stop.isAt(first.stop));

  for (let idle = 0; idle < MOST_IDLE_ROUNDS && waiting.length > 0; idle++) {
    const leaders = [
      ...new Set(
        [byReach, byNearness].flatMap(order =>
          firstFew(waiting, LEADERS_OF_EACH_KIND, order),
        ),
      ),
    ];
    const bestTo = new Map();
    for (const link of leaders.flatMap(leader =>
      linksFrom(trip, course, leader, unreached),
    )) {
      const rival = bestTo.get(link.stop);
      if (!rival || byStopsThenScore(link, rival) < 0)
        bestTo.set(link.stop, link);
    }
    const links = [...bestTo.values()];
    const last = firstOf(
      links.filter(link => link.finishes),
      byStopsThenScore,
    );
    if (last) return last;

    waiting = waiting.filter(link => !leaders.includes(link)).concat(links);
    unreached = unreached.filter(stop => !bestTo.has(stop));
    const leader = firstOf(links, byReach);
    if (leader?.reachM > farthest.reachM) [farthest, idle] = [leader, -1];
  }
  return farthest;
}
