import { describeSpot, NO_SPOT } from '#roads';
import { Corridor } from '../geometry/corridor.js';
import { encodePaths } from '../geometry/polyline.js';
import { sumOf } from '../lists.js';

/** A rest area on the route's own carriageway adds less than this; the one opposite adds more. */
const OWN_CARRIAGEWAY_DETOUR_M = 1500;
const OFF_EXPRESSWAY_SLACK_M = 50;
/** Part of a rest area's own road is sometimes mapped as a street. */
const REST_AREA_STREET_M = 500;

/** The direct route under one weighting, and the drive through any stop under the same. */
export class Course {
  #trip;
  #corridor;

  constructor(trip, weighting, direct) {
    this.#trip = trip;
    this.weighting = weighting;
    this.direct = direct;
    this.directM = Math.round(direct.metres);
    this.directS = Math.round(direct.seconds);
    this.#corridor = new Corridor(direct.path);
  }

  /** The indices of the table's stations within the corridor. */
  stationsAlong(table) {
    return this.#corridor.stationsOf(table);
  }

  /** `{ metres, seconds }` from one stop's spot to each of others. */
  between(spot, spots) {
    return this.#trip.query.between(this.weighting, spot, spots);
  }

  /** An itinerary's `{ path, expresswayMetres }`. Both options often drive the same, which is then drawn once. */
  draw({ stops, metres, driveS }) {
    const spots = stops.map(stop => stop.spot);
    const { drawings } = this.#trip;
    const key = `${spots} ${metres} ${driveS}`;
    if (!drawings.has(key)) {
      const legs = this.#legsThrough(spots);
      drawings.set(key, {
        path: encodePaths(legs.map(leg => leg.path)),
        expresswayMetres: sumOf(legs, 'expresswayMetres'),
      });
    }
    return drawings.get(key);
  }

  #legsThrough(spots) {
    if (spots.length === 0) return [this.direct];
    const { query, originSpot, destinationSpot } = this.#trip;
    return [
      query.route(this.weighting, originSpot, spots[0]),
      ...spots
        .slice(1)
        .map((spot, at) => query.routeBetween(this.weighting, spots[at], spot)),
      query.route(this.weighting, spots.at(-1), destinationSpot),
    ];
  }

  /** The toll from the origin through these stops to a spot. */
  tollWon(stops, endSpot = this.#trip.destinationSpot) {
    const { tolls, originSpot } = this.#trip;
    const spots = stops
      .filter(stop => !stop.seemsToExit)
      .map(stop => stop.spot);
    return tolls.along(this.weighting, [originSpot, ...spots, endSpot]);
  }

  /**
   * Sets the road figures of each candidate that is at most `withinM` from the start, and leaves the
   * others unrouted. Tolls cost least in the same pass, unless few of the candidates will need theirs.
   */
  measure(candidates, { withinM = Infinity, withTolls = true } = {}) {
    const { graph, query, tolls, originSpot, destinationSpot } = this.#trip;
    const { direct, weighting } = this;
    const tally = withTolls ? tolls.tally : undefined;
    const spots = new Float64Array(candidates.length);
    for (let at = 0; at < spots.length; at++) spots[at] = candidates[at].spot;
    const there = query.from(weighting, originSpot, spots, tally);
    const isTooFar = at => Math.round(there.metres[at]) > withinM;
    for (let at = 0; at < spots.length; at++)
      if (isTooFar(at)) spots[at] = NO_SPOT;
    const onward = query.to(weighting, destinationSpot, spots, tally);

    for (let at = 0; at < spots.length; at++) {
      if (isTooFar(at)) continue;
      const stop = candidates[at];
      const metres = there.metres[at] + onward.metres[at];
      stop.reachable = metres < Infinity;
      if (!stop.reachable) continue;
      const addedS = there.seconds[at] + onward.seconds[at] - direct.seconds;
      const addedStreetM =
        there.offExpresswayMetres[at] +
        onward.offExpresswayMetres[at] -
        direct.offExpresswayMetres;
      stop.toStopM = Math.round(there.metres[at]) | 0;
      stop.toStopS = Math.round(there.seconds[at]) | 0;
      stop.onwardM = Math.round(onward.metres[at]) | 0;
      stop.onwardS = Math.round(onward.seconds[at]) | 0;
      stop.detourM = Math.max(0, Math.round(metres - direct.metres) | 0);
      stop.addedTenths = Math.max(0, Math.round(addedS / 6) | 0);
      stop.staysOnHighway =
        stop.detourM < OWN_CARRIAGEWAY_DETOUR_M &&
        direct.expresswayMetres > 0 &&
        addedStreetM <=
          (stop.isRestArea ? REST_AREA_STREET_M : OFF_EXPRESSWAY_SLACK_M) &&
        describeSpot(graph, spots[at]).onExpressway;
      stop.seemsToExit = stop.staysOnHighway && addedStreetM > 0;
    }
    if (withTolls)
      this.#setTolls(
        candidates,
        tolls.through(weighting, spots, there.sums, onward.sums),
      );
  }

  /** Sets the tolls of the routed candidates that were measured without. */
  priceTolls(candidates) {
    const stops = candidates.filter(stop => stop.tollWon === null);
    if (stops.length > 0)
      this.#setTolls(
        stops,
        this.#trip.tolls.through(
          this.weighting,
          stops.map(stop => stop.spot),
        ),
      );
  }

  #setTolls(stops, { tollWon, extraTollWon }) {
    for (let at = 0; at < stops.length; at++) {
      const stop = stops[at];
      if (!stop.reachable) continue;
      stop.seemsToExit &&= extraTollWon[at] > 0;
      stop.tollWon = stop.seemsToExit ? this.tollWon([]) : tollWon[at];
      stop.extraTollWon = stop.staysOnHighway ? 0 : extraTollWon[at];
    }
  }
}
