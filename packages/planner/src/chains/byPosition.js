import { firstOf, sortedByKey } from '../lists.js';
import { longestLegM } from '../trip/Car.js';
import { byStopsThenScore, Link, scoreOf } from './Link.js';

/** The links that no other beats on both reach and score, the farthest-reaching first. */
function frontierOf(links) {
  const frontier = [];
  for (const link of sortedByKey(links, ({ reachM }) => 2 ** 30 - reachM)) {
    const last = frontier.at(-1);
    if (last?.reachM === link.reachM) {
      if (byStopsThenScore(link, last) < 0)
        frontier[frontier.length - 1] = link;
    } else if (!last || link.score < last.score) frontier.push(link);
  }
  return frontier;
}

/** Gives the link of `frontier` from which a stop is cheapest to reach and fill up at. */
function cheapestWayFrom(frontier, economy, marginM) {
  const bestByPrice = new Map();
  const runningBest = wonPerM => {
    const worth = link => link.score - wonPerM * link.fullAtM;
    let best = frontier[0];
    return frontier.map(
      link => (best = worth(link) < worth(best) ? link : best),
    );
  };
  return ({ toStopM, offer }) => {
    const price = offer.unitPriceWon ?? 0;
    if (!bestByPrice.has(price))
      bestByPrice.set(price, runningBest(price / economy / 1000));
    let low = 0;
    for (let high = frontier.length - 1; low < high;) {
      const middle = (low + high + 1) >> 1;
      if (frontier[middle].reachM >= toStopM + marginM) low = middle;
      else high = middle - 1;
    }
    return bestByPrice.get(price)[low];
  };
}

function linkByPosition(course, previous, stop) {
  const legS = stop.toStopS + previous.stop.onwardS - course.directS;
  return previous.to(
    stop,
    Math.max(0, stop.toStopM - previous.atM),
    Math.max(0, legS),
  );
}

/**
 * Those of `stops` that straight lines allow to be the only stop after the `first` visit, each
 * as `{ stop, leastScore }`, the most promising first. Nothing is routed for this.
 */
export function promisingAsLast(trip, first, stops) {
  const { car } = trip;
  const { economy, targetKm } = car.stores[car.refillKind];
  const [here, end] = [first.stop.spot, trip.destinationSpot].map(spot =>
    trip.pointAt(spot),
  );
  const firstLegKm = longestLegM(first.leaving.km) / 1000;
  const lastLegKm =
    longestLegM(targetKm + (car.isHybrid ? first.leaving.charge : 0)) / 1000;
  const promising = [];
  for (const stop of stops) {
    const km = stop.leastKmTo(here);
    if (km > firstLegKm || stop.leastKmTo(end) > lastLegKm) continue;
    const amount =
      (targetKm - first.leaving.afterDriving(Math.max(0, km))[car.refillKind]) /
      economy;
    promising.push({
      stop,
      leastScore: Math.floor(scoreOf(stop.offer, amount)),
    });
  }
  return sortedByKey(promising, ({ leastScore }) => leastScore);
}

/**
 * The fewest stops of `pool` that finish the trip after the `first` visit, and the cheapest such
 * chain, by position along the route. Round n holds the stops that n legs reach and fewer do not.
 * Each leg between stops keeps `marginM` in hand. Gives the last Link, or undefined.
 */
export function searchByPosition(trip, course, first, pool, marginM = 0) {
  const { economy } = trip.car.stores[trip.car.refillKind];
  const start = new Link(trip, course, first);
  let frontier = [start];
  let ahead = pool.filter(
    stop => stop.toStopM >= start.atM && !stop.isAt(first.stop),
  );

  while (frontier.length > 0) {
    const cheapestWayTo = cheapestWayFrom(frontier, economy, marginM);
    const links = [];
    const beyond = [];
    for (const stop of ahead) {
      if (stop.toStopM + marginM > frontier[0].reachM) {
        beyond.push(stop);
      } else {
        const link = linkByPosition(course, cheapestWayTo(stop), stop);
        if (link) links.push(link);
      }
    }
    const last = firstOf(
      links.filter(link => link.finishes),
      byStopsThenScore,
    );
    if (last) return last;
    frontier = frontierOf(links);
    ahead = beyond;
  }
  return undefined;
}
