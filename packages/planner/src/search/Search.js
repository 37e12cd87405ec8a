import { shortfallWeight, VIOLATION } from '../graph/weights.js';
import { leastBy } from '../lists.js';
import { SLACK_PCT } from '../routes/Leg.js';
import { HOPEFUL_STOPS, STAYING_ON_HIGHWAY_MIN } from '../tuning.js';
import { Itinerary } from './Itinerary.js';

/** A row has each whole percent, and one more place for a purchase that does not fit. */
const ROW = 102;
const CRAMPED = 101;

const placeOf = pct => Math.min(CRAMPED, Math.ceil(pct - SLACK_PCT));

/**
 * The search for a trip's stops and amounts: the gas station problem (Khuller, Malekian and Mestre) with a charging
 * curve. Working back from the destination, it fills a table with the least weight from each stop, for every whole
 * percent that the car could leave it with. The best trip's legs are then routed and its backups found, until that
 * no longer changes the answer.
 */
export class Search {
  #graph;
  #stops;
  #offHighwayWeight;
  /** By node: what stopping there after another stop weighs. */
  #laterWeights;
  /** By node and percent: the least weight when leaving with that much or more, and the level that gives it. */
  #weights;
  #levels;
  /** The rows up to this one must be filled again. */
  #staleUpTo;
  #isHopeful = false;
  /** The edge that the last `#onwardWeight` chose. */
  #edge = null;

  constructor(graph, keepsToHighway) {
    const { nodes, candidates } = graph;
    this.#graph = graph;
    this.#stops = nodes.map(({ stop }) => stop);
    this.#offHighwayWeight = keepsToHighway
      ? STAYING_ON_HIGHWAY_MIN * candidates.trip.comfortWonPerMinute
      : 0;
    this.#laterWeights = nodes.map(
      ({ stop, laterWeight }) => laterWeight + this.#exitWeight(stop),
    );
    this.#weights = new Float64Array(ROW * nodes.length);
    this.#levels = new Uint8Array(ROW * nodes.length);
    this.#staleUpTo = nodes.length - 1;
  }

  #exitWeight({ detour }) {
    return this.#offHighwayWeight > 0 && detour.leavesHighway
      ? this.#offHighwayWeight
      : 0;
  }

  /** The least weight by one of `edges` on to the destination, leaving with `pct`. */
  #onwardWeight(edges, pct) {
    let least = Infinity;
    for (let at = 0; at < edges.length && edges[at].leastPct <= pct; at++) {
      const edge = edges[at];
      const stop = this.#stops[edge.to];
      const arrivePct = edge.leg.arrivalPct(pct);
      const weight =
        edge.weight +
        (pct < edge.safePct
          ? shortfallWeight(stop.trip, edge.safePct - pct)
          : 0) +
        this.#laterWeights[edge.to] +
        stop.arriveWeight(arrivePct) +
        this.#weights[
          ROW * edge.to + placeOf(arrivePct + stop.store.leastBuyPct)
        ];
      if (weight < least) {
        least = weight;
        this.#edge = edge;
      }
    }
    return least;
  }

  #fillRow(node) {
    const stop = this.#stops[node];
    const edges = this.#graph.edgesFrom(stop, this.#isHopeful);
    const justEnough = stop.lastStopWeight(0);
    const row = ROW * node;
    let [least, level] = [Infinity, 100];
    for (let pct = 100; pct >= 0; pct--) {
      // With enough to finish, no further stop can help.
      const weight =
        pct >= stop.enoughPct
          ? stop.lastStopWeight(pct)
          : Math.min(
              justEnough,
              stop.leaveWeight(pct) + this.#onwardWeight(edges, pct),
            );
      if (weight <= least) [least, level] = [weight, pct];
      this.#weights[row + pct] = least;
      this.#levels[row + pct] = level;
    }
    this.#weights[row + CRAMPED] = this.#weights[row + 100] + VIOLATION.pastCap;
    this.#levels[row + CRAMPED] = 100;
  }

  #refresh() {
    for (; this.#staleUpTo >= 0; this.#staleUpTo--)
      this.#fillRow(this.#staleUpTo);
  }

  /** The way on from a stop that leaves with `pct` or, as the last, with enough: `{ leavePct, edge, weight }`. */
  #moveFrom(stop, pct) {
    const edges =
      pct < stop.enoughPct ? this.#graph.edgesFrom(stop, this.#isHopeful) : [];
    const weight = stop.leaveWeight(pct) + this.#onwardWeight(edges, pct);
    const lastWeight = stop.lastStopWeight(pct);
    return weight < lastWeight
      ? { leavePct: pct, edge: this.#edge, weight }
      : { leavePct: stop.lastLeavePct(pct), edge: null, weight: lastWeight };
  }

  #moveAt(node, leastPct) {
    return this.#moveFrom(
      this.#stops[node],
      this.#levels[ROW * node + placeOf(leastPct)],
    );
  }

  /** The best start from a first stop, with the whole trip's weight. One that is no node of the graph buys its least. */
  #firstMove(first) {
    const { leastPct } = first.asFirst;
    const node = this.#stops.indexOf(first);
    let move =
      node < 0
        ? this.#moveFrom(first, leastPct)
        : this.#moveAt(node, Math.min(100, leastPct));
    const { aloneWeight } = first;
    if (!move.edge || aloneWeight <= move.weight)
      move = {
        leavePct: first.lastLeavePct(leastPct),
        edge: null,
        weight: aloneWeight,
      };
    move.leavePct = Math.max(move.leavePct, leastPct);
    move.weight += first.startWeight + this.#exitWeight(first);
    return move;
  }

  /** The best trip from a first stop, as the table has it. Legs that were never routed are estimates. */
  tripFrom(first) {
    this.#refresh();
    let move = this.#firstMove(first);
    const { weight } = move;
    const moves = [
      { leg: first.detour.firstLeg, stop: first, leavePct: move.leavePct },
    ];
    while (move.edge) {
      const { to, leg } = move.edge;
      const stop = this.#stops[to];
      move = this.#moveAt(
        to,
        leg.arrivalPct(move.leavePct) + stop.store.leastBuyPct,
      );
      moves.push({ leg, stop, leavePct: move.leavePct });
    }
    return new Itinerary(first.detour.route, moves, weight);
  }

  /** Routes a trip's legs, then checks its stops' hours and finds their backups. Gives whether it must be weighed again. */
  #verify({ visits }) {
    const learnAt = test => {
      const changed = visits
        .filter(test)
        .map(({ stop }) => this.#stops.indexOf(stop));
      this.#staleUpTo = Math.max(this.#staleUpTo, ...changed);
      return changed.length > 0;
    };
    const isUnrouted = ({ stop }, at) =>
      stop.detour.section === visits[at + 1]?.stop.detour.section &&
      this.#graph.route(stop);
    const isShut = ({ stop, arriveAt }, at) => {
      if (
        at === 0 ||
        stop.candidate.source.isOpen(stop.candidate.index, arriveAt)
      )
        return false;
      this.#laterWeights[this.#stops.indexOf(stop)] = Infinity;
      return true;
    };
    const lacksBackup = ({ stop, arriveAt, arrivePct }) => {
      const wasBacked = arrivePct >= stop.backupPct;
      stop.backupAt(arriveAt);
      return wasBacked && arrivePct < stop.backupPct;
    };
    return learnAt(isUnrouted) || learnAt(isShut) || learnAt(lacksBackup);
  }

  #setHopeful(isHopeful) {
    if (isHopeful !== this.#isHopeful) this.#staleUpTo = this.#stops.length - 1;
    this.#isHopeful = isHopeful;
  }

  /**
   * The best trip that starts with one of `firsts`, on routed legs. While legs are taken at the least that they can be,
   * a trip that stands is the best of the graph. That takes many rounds, so after a few they are taken as they are likely to be.
   */
  bestTrip(firsts) {
    const isWorthHoping = () => this.#graph.routedCount < HOPEFUL_STOPS;
    for (;;) {
      this.#setHopeful(isWorthHoping());
      this.#refresh();
      const trip = this.tripFrom(
        leastBy(firsts, first => this.#firstMove(first).weight),
      );
      if (this.#verify(trip)) continue;
      this.#setHopeful(false);
      return trip;
    }
  }
}
