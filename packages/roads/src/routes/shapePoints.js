// A navigation app plans its own way, so a route that is not the fastest is handed over as points to pass.
import { attachEnd } from '../attach.js';
import {
  EDGE_SIZE,
  EXPRESSWAY,
  FLAGS,
  LINK,
  OFF_GROUND,
  REST_AREA,
} from '../layout.js';
import { describeSpot, edgeOf, middleOf } from '../spots.js';
import { WEIGHTING_BY_NAME } from '../weightings.js';
import { drivenMetres } from './drivenMetres.js';

/** The fastest way follows a route if its length, and its length off the expressway, differ by no more than this share of the drive. */
const SLACK_SHARE = 0.01;
const LEAST_SLACK_METRES = 100;
const MOST_SLACK_METRES = 1000;
/** A point is the middle of an edge at least this long, so it is clear of junctions. */
const LEAST_EDGE_METRES = 80;
/** How many places are tried for one that no neighbouring road could be taken for. */
const TRIES = 8;
/** With too few points, each is the best of these shares of an even step. A change of length upsets the plan's levels, so it counts most. */
const STEP_SHARES = [0.3, 0.45, 0.6, 0.75, 0.9, 1.05, 1.2, 1.35, 1.5, 1.65];
const LENGTH_WEIGHT = 10;

/** `{ spot, metres, offMetres }` for a route's start, each place where a point may lie, and its end. */
function placesOn(graph, route) {
  const places = [{ spot: route.from, metres: 0, offMetres: 0 }];
  let [metres, offMetres] = [0, 0];
  route.arcs.forEach((arc, at) => {
    const flags = graph.edges[(arc >> 1) * EDGE_SIZE + FLAGS];
    const length = drivenMetres(graph, route, at);
    const offLength = flags & EXPRESSWAY ? 0 : length;
    const isWhole = at > 0 && at < route.arcs.length - 1;
    if (
      isWhole &&
      length >= LEAST_EDGE_METRES &&
      !(flags & (LINK | REST_AREA | OFF_GROUND))
    )
      places.push({
        spot: middleOf(arc >> 1, flags),
        metres: metres + length / 2,
        offMetres: offMetres + offLength / 2,
      });
    metres += length;
    offMetres += offLength;
  });
  places.push({ spot: route.to, metres, offMetres });
  return places;
}

/** The last whole number from `good` towards `bad` that passes a test, by bisection. */
function lastPassing(good, bad, passes) {
  while (Math.abs(bad - good) > 1) {
    const middle = (good + bad) >> 1;
    if (passes(middle)) good = middle;
    else bad = middle;
  }
  return good;
}

/** Compares the fastest way between a route's places, which are known by their indices, with the route. */
class Shaper {
  #graph;
  #query;
  #places;
  #end;

  constructor(graph, query, route) {
    this.#graph = graph;
    this.#query = query;
    this.#places = placesOn(graph, route);
    this.#end = this.#places.length - 1;
  }

  /** How much longer the fastest way is than the route, in all and off the expressway. */
  #excess(first, last) {
    const [from, to] = [this.#places[first], this.#places[last]];
    const { metres, offExpresswayMetres } =
      last === this.#end && first > 0
        ? this.#query.toStop('fastest', to.spot, [from.spot])
        : this.#query.between('fastest', from.spot, [to.spot]);
    return {
      metres: metres[0] - (to.metres - from.metres),
      offMetres: offExpresswayMetres[0] - (to.offMetres - from.offMetres),
    };
  }

  #isUnmistakable(at) {
    const { spot } = this.#places[at];
    const point = describeSpot(this.#graph, spot);
    return edgeOf(attachEnd(this.#graph, point)) === edgeOf(spot);
  }

  /** The fewest places that make the fastest way follow the route, or null if that takes more than `most`. */
  exactly(most, slackMetres) {
    const end = this.#end;
    const follows = (first, last) => {
      const { metres, offMetres } = this.#excess(first, last);
      return Math.max(Math.abs(metres), Math.abs(offMetres)) <= slackMetres;
    };
    if (end === 1 || follows(0, end)) return [];
    const firstToEnd = Math.min(
      end - 1,
      lastPassing(end, 0, at => follows(at, end)),
    );
    const next = from => {
      const furthest = Math.max(
        from + 1,
        lastPassing(from, end, at => follows(from, at)),
      );
      const isLast = furthest >= firstToEnd;
      // Another map has its ties elsewhere, so the last point keeps away from both ends of the stretch that would do.
      const nearest = Math.max(from + 1, isLast ? firstToEnd : 0);
      const best = isLast ? (nearest + furthest) >> 1 : furthest;
      for (let at = best; at >= nearest && at > best - TRIES; at--) {
        if (
          this.#isUnmistakable(at) &&
          follows(from, at) &&
          (!isLast || follows(at, end))
        )
          return at;
      }
      return furthest;
    };
    const passed = [];
    while (passed.length < most) {
      const at = next(passed.at(-1) ?? 0);
      passed.push(at);
      if (at === end - 1 || follows(at, end)) return passed;
    }
    return null;
  }

  /** Up to `count` places, spread along the route, between which the fastest way keeps as near to it as it will. */
  loosely(count) {
    const [places, end] = [this.#places, this.#end];
    const passed = [];
    let excessSoFar = 0;
    for (let left = count; left > 0; left--) {
      const from = passed.at(-1) ?? 0;
      if (from === end - 1) break;
      const step = (places[end].metres - places[from].metres) / (left + 1);
      const choices = STEP_SHARES.map(share => {
        const metres = places[from].metres + share * step;
        const at = lastPassing(
          from + 1,
          end,
          each => places[each].metres <= metres,
        );
        const there = this.#excess(from, at);
        const onward =
          left === 1 ? this.#excess(at, end) : { metres: 0, offMetres: 0 };
        const excess = excessSoFar + there.metres + onward.metres;
        const strays = Math.abs(there.offMetres) + Math.abs(onward.offMetres);
        const miss = LENGTH_WEIGHT * Math.abs(excess) + strays;
        return { at, excess, miss: left === 1 ? miss : miss / share };
      }).sort((one, other) => one.miss - other.miss);
      const best =
        choices.find(({ at }) => this.#isUnmistakable(at)) ?? choices[0];
      excessSoFar = best.excess;
      passed.push(best.at);
    }
    return passed;
  }

  pointAt(at, startMetres) {
    const { spot, metres } = this.#places[at];
    const { lat, lng } = describeSpot(this.#graph, spot);
    return { lat, lng, metres: startMetres + metres };
  }
}

/** Gives each point in turn to the route that still needs one and has the longest stretches without. */
function shareOut(legs, most) {
  const gap = ({ metres, count }) => metres / (count + 1);
  for (let left = most; left > 0; left--) {
    const [neediest] = legs
      .filter(({ exact, count }) => !exact || count < exact.length)
      .sort((one, other) => gap(other) - gap(one));
    if (neediest) neediest.count++;
  }
}

/**
 * The fewest `{ lat, lng, metres }`, at most `most`, that make the fastest way follow routes that come one after another
 * and whose own ends it passes anyway. `metres` counts from the start of the first. With too few, it follows them loosely.
 */
export function shapePoints(graph, query, routes, most) {
  const totalMetres = routes.reduce((sum, { metres }) => sum + metres, 0);
  const slackMetres = Math.max(
    LEAST_SLACK_METRES,
    Math.min(MOST_SLACK_METRES, SLACK_SHARE * totalMetres),
  );
  const legs = [];
  let startMetres = 0;
  for (const route of routes) {
    const { weighting } = graph.hierarchies.get(route.weighting);
    if (most > 0 && weighting !== WEIGHTING_BY_NAME.fastest) {
      const shaper = new Shaper(graph, query, route);
      const exact = shaper.exactly(most, slackMetres);
      legs.push({ shaper, exact, startMetres, metres: route.metres, count: 0 });
    }
    startMetres += route.metres;
  }
  shareOut(legs, most);
  return legs.flatMap(({ shaper, exact, count, startMetres }) =>
    (exact?.length === count ? exact : shaper.loosely(count)).map(at =>
      shaper.pointAt(at, startMetres),
    ),
  );
}
