import {
  discomfortWeight,
  shortfallWeight,
  VIOLATION,
} from '../graph/weights.js';
import { leastBy } from '../lists.js';
import { SLACK_PCT } from '../routes/Leg.js';
import { STAYING_ON_HIGHWAY_MIN } from '../tuning.js';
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
  #trip;
  #offHighwayWeight;
  /** By stop: what stopping there after another weighs. */
  #laterWeights;
  /** By stop and percent: its `fillWeight`, the least weight when leaving with that much or more, and the level that gives it. */
  #fills;
  #weights;
  #levels;
  /** The rows up to this one must be filled again. */
  #staleUpTo;
  /** What `#weighEdges` last found, by its step in level: the least weight onward, and the edge that gives it. */
  #onward = new Float64Array(ROW);
  #onwardEdges = new Int32Array(ROW);

  constructor(graph, keepsToHighway) {
    const { stops, candidates } = graph;
    this.#graph = graph;
    this.#trip = candidates.trip;
    this.#offHighwayWeight = keepsToHighway
      ? STAYING_ON_HIGHWAY_MIN * this.#trip.comfortWonPerMinute
      : 0;
    this.#laterWeights = stops.map(
      stop => stop.laterWeight + this.#exitWeight(stop),
    );
    this.#fills = new Float64Array(ROW * stops.length);
    stops.forEach((stop, at) => {
      for (let pct = 0; pct <= 100; pct++)
        this.#fills[ROW * at + pct] = stop.fillWeight(pct);
    });
    this.#weights = new Float64Array(ROW * stops.length);
    this.#levels = new Uint8Array(ROW * stops.length);
    this.#staleUpTo = stops.length - 1;
  }

  #exitWeight({ detour }) {
    return this.#offHighwayWeight > 0 && detour.leavesHighway
      ? this.#offHighwayWeight
      : 0;
  }

  /** Finds the best edge on from a stop for `count` levels, a percent apart from `lowestPct`. Most of the search's time is here. */
  #weighEdges(edges, lowestPct, count) {
    const [trip, fills, weights, onward] = [
      this.#trip,
      this.#fills,
      this.#weights,
      this.#onward,
    ];
    const noBackupWeight = discomfortWeight(trip);
    onward.fill(Infinity, 0, count);
    for (let at = 0; at < edges.length; at++) {
      const { to, leg, weight, leastPct, safePct } = edges[at];
      const { backupPct, store } = this.#graph.stops[to];
      const callWeight = weight + this.#laterWeights[to];
      const row = ROW * to;
      for (
        let step =
          Math.min(count, Math.max(0, Math.ceil(leastPct - lowestPct))) | 0;
        step < count;
        step++
      ) {
        const pct = lowestPct + step;
        const arrivePct = leg.arrivalPct(pct);
        const whole = row + (arrivePct | 0);
        let total =
          callWeight -
          fills[whole] -
          (arrivePct - (arrivePct | 0)) * (fills[whole + 1] - fills[whole]) +
          weights[row + placeOf(arrivePct + store.leastBuyPct)];
        if (arrivePct < backupPct) total += noBackupWeight;
        if (pct < safePct) total += shortfallWeight(trip, safePct - pct);
        if (total >= onward[step]) continue;
        onward[step] = total;
        this.#onwardEdges[step] = at;
      }
    }
  }

  #fillRow(at) {
    const stop = this.#graph.stops[at];
    // With enough to finish, no further stop can help.
    const enoughPct = Math.min(CRAMPED, Math.ceil(stop.enoughPct));
    this.#weighEdges(this.#graph.edgesFrom(stop), 0, enoughPct);
    const justEnough = stop.lastStopWeight(0);
    const lastLeg = stop.lastStopWeight(100) - stop.leaveWeight(100);
    const row = ROW * at;
    let [least, level] = [Infinity, 100];
    for (let pct = 100; pct >= 0; pct--) {
      const leaving = stop.leaveWeight(pct);
      const weight =
        pct >= enoughPct
          ? leaving + lastLeg
          : Math.min(justEnough, leaving + this.#onward[pct]);
      if (weight <= least) {
        least = weight;
        level = pct;
      }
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
    const edges = pct < stop.enoughPct ? this.#graph.edgesFrom(stop) : [];
    this.#weighEdges(edges, pct, 1);
    const weight = stop.leaveWeight(pct) + this.#onward[0];
    const lastWeight = stop.lastStopWeight(pct);
    return weight < lastWeight
      ? { leavePct: pct, edge: edges[this.#onwardEdges[0]], weight }
      : { leavePct: stop.lastLeavePct(pct), edge: null, weight: lastWeight };
  }

  #moveAt(at, leastPct) {
    return this.#moveFrom(
      this.#graph.stops[at],
      this.#levels[ROW * at + placeOf(leastPct)],
    );
  }

  /** The best start from a first stop, with the whole trip's weight. One that is not in the graph buys its least. */
  #firstMove(first) {
    const { leastPct } = first.asFirst;
    const at = this.#graph.stops.indexOf(first);
    let move =
      at < 0
        ? this.#moveFrom(first, leastPct)
        : this.#moveAt(at, Math.min(100, leastPct));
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
      const stop = this.#graph.stops[to];
      move = this.#moveAt(
        to,
        leg.arrivalPct(move.leavePct) + stop.store.leastBuyPct,
      );
      moves.push({ leg, stop, leavePct: move.leavePct });
    }
    return new Itinerary(first.detour.route, moves, weight);
  }

  /**
   * Routes the legs to and from a trip's stops, so that the table is exact wherever one of them is replaced. Then it
   * checks their hours and finds their backups. Gives whether the trip must be weighed again.
   */
  #verify({ visits, finishes }) {
    const graph = this.#graph;
    const learnAt = test => {
      const changed = visits
        .filter(test)
        .map(({ stop }) => graph.stops.indexOf(stop));
      this.#staleUpTo = Math.max(this.#staleUpTo, ...changed);
      return changed.length > 0;
    };
    const hadEstimates = ({ stop }, at) => {
      const from =
        (at + 1 < visits.length || !finishes) && graph.routeFrom(stop);
      return (at > 0 && graph.routeTo(stop)) || from;
    };
    const isShut = ({ stop, arriveAt }, at) => {
      if (
        at === 0 ||
        stop.candidate.source.isOpen(stop.candidate.index, arriveAt)
      )
        return false;
      this.#laterWeights[graph.stops.indexOf(stop)] = Infinity;
      return true;
    };
    const lacksBackup = ({ stop, arriveAt, arrivePct }) => {
      const wasBacked = arrivePct >= stop.backupPct;
      stop.backupAt(arriveAt);
      return wasBacked && arrivePct < stop.backupPct;
    };
    return learnAt(isShut) || learnAt(lacksBackup) || learnAt(hadEstimates);
  }

  /** The best trip that starts with one of `firsts`, on routed legs. */
  bestTrip(firsts) {
    for (;;) {
      this.#refresh();
      const trip = this.tripFrom(
        leastBy(firsts, first => this.#firstMove(first).weight),
      );
      if (!this.#verify(trip)) return trip;
    }
  }
}
