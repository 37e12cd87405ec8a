import { SITE_KM } from '#rules';
import { CLOSE_STOPS_M, SESSION_S } from '../tuning.js';
import { likeliest, unbeaten } from './prune.js';
import { stopsAt } from './Stop.js';
import { discomfortWeight, leastPctFor } from './weights.js';

/** A trip never turns back within a section: each stop is farther from its start, and nearer its end, than the one before. */
export const comesAfter = (from, to) =>
  to.section === from.section
    ? to.there.metres > from.there.metres &&
      to.onward.metres < from.onward.metres
    : to.section.index > from.section.index;

const inRouteOrder = ({ stop: { detour: a } }, { stop: { detour: b } }) =>
  a.section.index - b.section.index || a.there.metres - b.there.metres;

/** What stopping weighs after an earlier stop, at about the time that the car would come; Infinity if it is shut then. */
function laterWeightOf(stop) {
  const { trip, detour, candidate, store, offer } = stop;
  const { firstLeg, firstAt } = detour;
  const stopsBefore =
    (firstLeg.safePct(trip.reservePct) - trip.car.startPct) /
    (store.capPct - trip.reservePct);
  const time =
    firstAt + 1000 * SESSION_S.fast * Math.max(1, Math.ceil(stopsBefore));
  if (
    ![time, firstAt].some(each =>
      candidate.source.isOpen(candidate.index, each),
    )
  )
    return Infinity;
  // No stop is made only to take a shorter road, or so that a charger that is busy now counts as a later one.
  const sparedWon =
    -detour.addedM *
    detour.route.pctPerM *
    offer.assumedWon *
    store.unitsPerPct;
  const isBusyInReach = !detour.isOnOffer(offer) && detour.isInRange;
  return (
    stop.callWeight(time, false) +
    Math.max(0, sparedWon) +
    (isBusyInReach ? discomfortWeight(trip) : 0)
  );
}

/**
 * The stops worth weighing along a route, as nodes `{ stop, laterWeight }` in order, and the edges between them. An edge is
 * `{ to, leg, weight, leastPct, safePct }`, where `to` is a node's index. Within a section its leg is estimated until it is routed.
 */
export class StopGraph {
  #routed = new Map();
  #estimated = [new Map(), new Map()];

  constructor(candidates) {
    this.candidates = candidates;
    candidates.measure([...likeliest(candidates), ...candidates.picked]);
    if (candidates.detours.every(detour => detour.barredBy))
      candidates.measure(candidates.possibleFirsts);
    const nodes = stopsAt(
      candidates.detours.filter(detour => !detour.addsTooMuch),
    )
      .map(stop => ({ stop, laterWeight: laterWeightOf(stop) }))
      .sort(inRouteOrder);
    this.nodes = unbeaten(nodes, candidates);
    this.firsts = this.nodes
      .map(({ stop }) => stop)
      .filter(stop => stop.asFirst);
  }

  get routedCount() {
    return this.#routed.size;
  }

  /** The edges from a stop that a full store can drive, the easiest first. `driveTo` gives those within its section. */
  #edges({ detour, trip, candidate }, targets, driveTo) {
    const edges = [];
    const { position } = candidate;
    targets.forEach((to, at) => {
      const next = this.nodes[to].stop.detour;
      const isInSection = next.section === detour.section;
      const drive = isInSection ? driveTo(next, at) : undefined;
      if (drive === null) return;
      const leg = detour.route.leg(detour, next, drive);
      const leastPct = leastPctFor(trip, leg);
      const isClose = leg.metres < CLOSE_STOPS_M && leg.stayS === 0;
      if (
        leastPct > 100 ||
        (isClose &&
          isInSection &&
          next.candidate.metresTo(position) <= 1000 * SITE_KM)
      )
        return;
      const weight =
        trip.wonPerSecond * leg.seconds +
        (isClose ? discomfortWeight(trip) : 0);
      edges.push({
        to,
        leg,
        weight,
        leastPct,
        safePct: leg.safePct(trip.reservePct),
      });
    });
    return edges.sort((a, b) => a.leastPct - b.leastPct);
  }

  edgesFrom(stop, isHopeful) {
    const estimated = this.#estimated[Number(isHopeful)];
    let edges = this.#routed.get(stop) ?? estimated.get(stop);
    if (edges) return edges;
    const { detour } = stop;
    const targets = [];
    this.nodes.forEach((node, to) => {
      if (node.laterWeight < Infinity && comesAfter(detour, node.stop.detour))
        targets.push(to);
    });
    edges = this.#edges(stop, targets, next =>
      detour.section.driveByPosition(detour, next, isHopeful),
    );
    estimated.set(stop, edges);
    return edges;
  }

  /** Routes the legs from a stop, and gives whether that was still to do. */
  route(stop) {
    if (this.#routed.has(stop)) return false;
    const { section, spot } = stop.detour;
    const detourOf = to => this.nodes[to].stop.detour;
    // Those of its own section come first.
    const targets = this.edgesFrom(stop, true)
      .map(({ to }) => to)
      .sort((a, b) => a - b);
    const spots = targets
      .map(detourOf)
      .filter(next => next.section === section)
      .map(next => next.spot);
    const drives = section.drives('between', spot, spots);
    this.#routed.set(
      stop,
      this.#edges(stop, targets, (_, at) => drives[at]),
    );
    return true;
  }
}
