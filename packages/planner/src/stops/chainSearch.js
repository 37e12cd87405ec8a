import { firstFew, firstOf, sortedByKey } from '../lists.js';
import { longestLegM } from '../trip/Car.js';
import { compareIds } from './Candidate.js';

// Among chains of equally few stops: the fewest slow fallbacks, the fewest unknown prices, the cheapest.
const UNKNOWN_PRICE_PENALTY = 1e8;
const FALLBACK_PENALTY = 1e11;

const BRIDGE_ENDS = 5;

/**
 * A stop's position along the route is measured by road: the car arrives at `toStopM`, and leaves
 * from here. The leg between two stops is the difference, which is exact wherever it runs along
 * the direct route.
 */
export const leavesAtM = (course, stop) => course.directM - stop.onwardM;

const scoreOf = ({ unitPriceWon }, amount) =>
  unitPriceWon === null ? UNKNOWN_PRICE_PENALTY : amount * unitPriceWon;

const byScore = (a, b) =>
  a.score - b.score ||
  a.stop.addedTenths - b.stop.addedTenths ||
  compareIds(a.stop, b.stop);

/** The best way found to leave `stop`. */
class Link {
  constructor(
    { trip, course, marginM },
    previous,
    stop,
    reserves,
    clockS,
    score,
  ) {
    const { stores, refillKind, isHybrid } = trip.car;
    this.previous = previous;
    this.stop = stop;
    this.reserves = reserves;
    this.clockS = clockS;
    this.score = score;
    this.atM = leavesAtM(course, stop);
    this.reachM = this.atM + longestLegM(reserves.km) - marginM;
    this.finishes = stop.onwardM <= longestLegM(reserves.km);
    // The next stop buys what the car burns past this position.
    const burnsNothingKm =
      reserves[refillKind] -
      stores[refillKind].targetKm +
      (isHybrid ? reserves.charge : 0);
    this.fullAtM = this.atM + 1000 * burnsNothingKm;
  }

  get stops() {
    return [...(this.previous?.stops ?? []), this.stop];
  }
}

/** The links that no other beats on both reach and score, the farthest-reaching first. */
function frontierOf(links) {
  const frontier = [];
  for (const link of sortedByKey(links, ({ reachM }) => 2 ** 30 - reachM)) {
    const last = frontier.at(-1);
    if (last?.reachM === link.reachM) {
      if (byScore(link, last) < 0) frontier[frontier.length - 1] = link;
    } else if (!last || link.score < last.score) frontier.push(link);
  }
  return frontier;
}

/** Gives the link of `frontier` from which a stop is cheapest to reach and fill up at. */
function cheapestWayFrom(frontier, economy) {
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
      if (frontier[middle].reachM >= toStopM) low = middle;
      else high = middle - 1;
    }
    return bestByPrice.get(price)[low];
  };
}

/** The link to `stop` over a leg of this length and time, or null if the stop would be closed or of no use. */
function extend(search, previous, stop, legM, legS) {
  const { trip } = search;
  const { car } = trip;
  const { kind } = stop.market;
  const { chargeKw } = stop.offer;
  const arrival = previous.reserves.afterDriving(legM / 1000);
  const leaving = car.filledToTarget(kind, arrival);
  const amount = car.amountBetween(kind, arrival, leaving);
  if (
    amount <= 0 ||
    !stop.market.isOpen(stop.index, trip.timeAfter(previous.clockS + legS))
  )
    return null;

  const chargeS = chargeKw
    ? car.chargeSeconds(chargeKw, arrival.charge, leaving.charge)
    : 0;
  const burned = stop.detourM / 1000 / car.stores[kind].economy;
  const score =
    previous.score +
    scoreOf(stop.offer, amount + burned) +
    (stop.market === trip.markets[kind][0] ? 0 : FALLBACK_PENALTY);
  return new Link(
    search,
    previous,
    stop,
    leaving,
    previous.clockS + legS + chargeS,
    score,
  );
}

function extendByPosition(search, previous, stop) {
  const legS = stop.toStopS + previous.stop.onwardS - search.course.directS;
  return extend(
    search,
    previous,
    stop,
    Math.max(0, stop.toStopM - previous.atM),
    Math.max(0, legS),
  );
}

/**
 * A leg that leaves the direct route may be shorter than its positions say. So before a gap is
 * named, the first stations past it are routed to from every stop reached so far.
 */
function bridgesOver(search, reached, beyond) {
  const { trip, course, marginM } = search;
  const legLimitM = link => longestLegM(link.reserves.km) - marginM;
  return firstFew(beyond, BRIDGE_ENDS, (a, b) => a.toStopM - b.toStopM).flatMap(
    stop => {
      const point = trip.pointAt(stop.spot);
      const starts = reached.filter(
        link => 1000 * link.stop.leastKmTo(point) <= legLimitM(link),
      );
      if (starts.length === 0) return [];
      const { metres, seconds } = trip.query.to(
        course.weighting,
        stop.spot,
        starts.map(link => link.stop.spot),
      );
      const bridges = starts.map(
        (link, at) =>
          Math.round(metres[at]) <= legLimitM(link) &&
          extend(search, link, stop, metres[at], seconds[at]),
      );
      return firstFew(
        bridges.filter(Boolean),
        1,
        (a, b) => a.stops.length - b.stops.length || a.score - b.score,
      );
    },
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
 * Where none finishes, it gives the chain that gets farthest. Each leg keeps `marginM` in hand.
 */
export function searchChain(
  trip,
  course,
  first,
  pool,
  { marginM = 0, bridgeGaps = false } = {},
) {
  const search = { trip, course, marginM };
  const { economy } = trip.car.stores[trip.car.refillKind];
  const start = new Link(
    search,
    null,
    first.stop,
    first.leaving,
    first.leaveS,
    0,
  );
  let frontier = [start];
  let ahead = pool.filter(
    stop => stop.toStopM >= start.atM && !stop.isAt(first.stop),
  );

  const rounds = [frontier];

  for (;;) {
    const { reachM } = frontier[0];
    const cheapestWayTo = cheapestWayFrom(frontier, economy);
    let links = [];
    let beyond = [];
    for (const stop of ahead) {
      const link =
        stop.toStopM <= reachM &&
        extendByPosition(search, cheapestWayTo(stop), stop);
      if (link) links.push(link);
      else if (stop.toStopM > reachM) beyond.push(stop);
    }
    const getsFarther = link => link.finishes || link.reachM > reachM;
    if (bridgeGaps && !links.some(getsFarther)) {
      links = bridgesOver(search, [...rounds.flat(), ...links], beyond);
      beyond = beyond.filter(stop => !links.some(link => link.stop === stop));
    }
    if (!links.some(getsFarther))
      return { stops: frontier[0].stops.slice(1), finishes: false };

    const last = firstOf(
      links.filter(link => link.finishes),
      byScore,
    );
    if (last)
      return { stops: last.stops.slice(1), finishes: true, score: last.score };
    rounds.push(links);
    frontier = frontierOf(links);
    ahead = beyond;
  }
}
