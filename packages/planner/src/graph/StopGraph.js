import { SITE_KM } from '#rules';
import { eastScaleAt } from '../geometry.js';
import { remembered } from '../lists.js';
import { CLOSE_STOPS_M, SESSION_S } from '../tuning.js';
import { routeLikeliest } from './likeliest.js';
import { unbeaten } from './prune.js';
import { stopsAt } from './Stop.js';
import { discomfortWeight, leastPctFor } from './weights.js';

/** A trip never turns back within a section: each stop is farther from its start, and nearer its end, than the one before. */
const comesAfter = (from, to) =>
  to.section === from.section
    ? to.there.metres > from.there.metres &&
      to.onward.metres < from.onward.metres
    : to.section.index > from.section.index;

const inRouteOrder = ({ detour: a }, { detour: b }) =>
  a.section.index - b.section.index || a.there.metres - b.there.metres;

/** What stopping weighs after an earlier stop, at about the time that the car would come; Infinity if it is shut then. */
function laterWeightOf(stop) {
  const { trip, detour, candidate, store, offer } = stop;
  const { firstAt } = detour;
  const time =
    firstAt + 1000 * SESSION_S.fast * Math.max(1, stop.stopsAround.before);
  const { source, index } = candidate;
  if (!source.isOpen(index, time) && !source.isOpen(index, firstAt))
    return Infinity;
  // No stop is made only to take a shorter or quicker road, or so that a charger that is busy now counts as a later one.
  const sparedWon =
    -detour.addedM *
    detour.route.pctPerM *
    offer.assumedWon *
    store.unitsPerPct;
  const isBusyInReach = !detour.isOnOffer(offer) && detour.isInRange;
  return (
    stop.callWeight(time, false) +
    Math.max(0, sparedWon) +
    Math.max(0, -detour.addedS) * trip.wonPerSecond +
    (isBusyInReach ? discomfortWeight(trip) : 0)
  );
}

/** False where the trip can finish from one stop, and buying the rest at the next could not repay stopping there. */
function mayRepay(from, to) {
  const { enoughPct, trip } = from;
  if (!from.fillsMainStore || enoughPct > from.store.capPct) return true;
  const restPct = Math.min(
    enoughPct,
    Math.max(0, to.enoughPct - trip.reservePct),
  );
  const savedWeight =
    from.fillWeight(enoughPct) -
    from.fillWeight(enoughPct - restPct) -
    to.fillWeight(restPct);
  return savedWeight > to.laterWeight;
}

/**
 * The stops worth weighing along a route, in order, and the edges between them. An edge is
 * `{ to, leg, weight, leastPct, safePct }`, where `to` is a stop's index. Within a section its leg is estimated until it is routed.
 */
export class StopGraph {
  #edges = new Map();

  /** A stop gives way to better ones within this `share` of the usual distances. */
  constructor(candidates, share = 1) {
    this.candidates = candidates;
    this.share = share;
    routeLikeliest(candidates);
    const stops = stopsAt(
      candidates.detours.filter(detour => !detour.addsTooMuch),
    ).sort(inRouteOrder);
    for (const stop of stops) stop.laterWeight = laterWeightOf(stop);
    this.stops = unbeaten(stops, candidates, share);
    this.firsts = this.stops.filter(stop => stop.asFirst);
  }

  #edge({ detour, trip }, to, drive) {
    const leg = detour.route.leg(detour, this.stops[to].detour, drive);
    const isClose = leg.metres < CLOSE_STOPS_M && leg.stayS === 0;
    return {
      to,
      leg,
      weight:
        trip.wonPerSecond * leg.seconds +
        (isClose ? discomfortWeight(trip) : 0),
      leastPct: leastPctFor(trip, leg),
      safePct: leg.safePct(trip.reservePct),
    };
  }

  #estimateFrom(from) {
    const { detour, candidate } = from;
    const { position } = candidate;
    const eastScale = eastScaleAt(position.lat);
    const isFilledLater = detour.lastLeg.floorPct > -Infinity;
    const reachM = isFilledLater ? Infinity : 100 / detour.route.pctPerM;
    const edges = [];
    this.stops.forEach((next, to) => {
      if (
        next.laterWeight === Infinity ||
        !comesAfter(detour, next.detour) ||
        !mayRepay(from, next)
      )
        return;
      const isInSection = next.detour.section === detour.section;
      const straightM = next.candidate.metresTo(position, eastScale);
      // A leg that is too long by its estimate may yet be in reach by a side road.
      if (straightM > reachM || (isInSection && straightM <= 1000 * SITE_KM))
        return;
      edges.push(
        this.#edge(
          from,
          to,
          isInSection && detour.section.driveByPosition(detour, next.detour),
        ),
      );
    });
    return edges;
  }

  edgesFrom(stop) {
    return remembered(this.#edges, stop, () => this.#estimateFrom(stop));
  }

  /** Routes those of `[from, edge]` that are estimates, by one search from or to `root`. */
  #route(measure, root, pairs) {
    const { section, spot } = root.detour;
    const open = pairs.filter(
      ([, edge]) =>
        edge?.leg.section &&
        edge.leastPct < Infinity &&
        !edge.leg.drive.passage,
    );
    if (open.length === 0) return false;
    const spots = open.map(
      ([, { leg }]) => (measure === 'between' ? leg.to : leg.from).spot,
    );
    section.drives(measure, spot, spots).forEach((drive, at) => {
      const [from, edge] = open[at];
      Object.assign(
        edge,
        drive ? this.#edge(from, edge.to, drive) : { leastPct: Infinity },
      );
    });
    return true;
  }

  /** Routes the legs from a stop. Gives whether any was still an estimate. */
  routeFrom(stop) {
    return this.#route(
      'between',
      stop,
      this.edgesFrom(stop).map(edge => [stop, edge]),
    );
  }

  /** The same for the legs to it. */
  routeTo(stop) {
    const index = this.stops.indexOf(stop);
    const edgeOf = from => this.edgesFrom(from).find(({ to }) => to === index);
    return this.#route(
      'toStop',
      stop,
      this.stops.slice(0, index).map(from => [from, edgeOf(from)]),
    );
  }
}
