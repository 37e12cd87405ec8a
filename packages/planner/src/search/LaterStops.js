import { firstOf } from '../lists.js';
import { longestLegM, totalKm } from '../trip/Car.js';
import { shortlist } from './shortlist.js';
import { Stages } from './Stages.js';
import { byFarthest, Waypoint } from './Waypoint.js';

/** Up to this many stations are all weighed, with every leg between them routed, so the search is exact. */
const EXACT_STATIONS = 16;

// The shortlist has a group for each stretch of the route. A stretch is the shorter of these shares.
const STRETCHES_IN_ROUTE = 24;
const STRETCHES_IN_LEG = 5;
const STRETCHES_IN_FIRST_LEG = 8;

/** For hours and congestion, before the trip is known: how long each earlier stop takes. */
const ABOUT_A_STOP_S = 30 * 60;

/** The waypoints that a search weighs as stops after the first, in their order along the route. */
export class LaterStops {
  #context;
  #stretchM;

  constructor(context, stops) {
    const { trip, course, weights } = context;
    const { capPct, kmPerPct } = trip.car.mainStore;
    const metres = pct => Math.floor(1000 * pct * kmPerPct + 1e-6);
    const startKm = totalKm(trip.car.start);
    const fullLegM = longestLegM(100 * kmPerPct);
    const legM = metres(capPct - weights.reservePct);
    this.#context = context;
    this.stops = stops;
    this.#stretchM = Math.min(
      course.directM / STRETCHES_IN_ROUTE,
      legM / STRETCHES_IN_LEG,
    );

    /** Of a trip with no flaw. */
    this.stages = new Stages(course, stops, {
      firstLegM: trip.car.hasTarget
        ? trip.car.firstLegM
        : 1000 * startKm - metres(weights.reservePct),
      legM,
      lastLegM: metres(capPct - weights.arrivePct),
    });
    const atFullStretch = new Stages(course, stops, {
      firstLegM: trip.car.firstLegM,
      legM: fullLegM,
      lastLegM: fullLegM,
    });
    this.links = new Set([...this.stages.links, ...atFullStretch.links]);

    const all = [];
    for (const stop of stops) {
      const aboutS =
        stop.toStopS +
        ABOUT_A_STOP_S * Math.max(1, this.stages.stopsBefore(stop));
      const { market, index } = stop;
      if (
        market.isOpen(index, trip.timeAfter(aboutS)) ||
        market.isOpen(index, trip.timeAfter(stop.toStopS))
      ) {
        for (const offer of stop.offers)
          all.push(new Waypoint(context, stop, offer, aboutS));
      }
    }
    this.isExact = stops.length <= EXACT_STATIONS;
    this.waypoints = this.#pick(all, this.#stretchM).sort(
      (a, b) => a.stop.toStopM - b.stop.toStopM,
    );
  }

  /** The first stops that are worth weighing with further stops. */
  pickFirsts(firsts) {
    const stretchM = Math.min(
      this.#stretchM,
      this.#context.trip.car.firstLegM / STRETCHES_IN_FIRST_LEG,
    );
    return [
      ...new Set([
        firstOf(firsts, byFarthest),
        ...this.#pick(firsts, stretchM),
      ]),
    ];
  }

  #pick(waypoints, stretchM) {
    if (this.isExact && waypoints.length <= 4 * EXACT_STATIONS)
      return waypoints;
    const { stages, links } = this;
    // A group never spans two stages, whose stops could not stand in for each other.
    const groupOf = stop =>
      (Math.floor(stop.toStopM / stretchM) * 128 + stages.stopsBefore(stop)) *
        128 +
      stages.stopsAfter(stop);
    return [
      ...new Set([
        ...shortlist(this.#context, waypoints, groupOf),
        ...waypoints.filter(({ stop }) => links.has(stop)),
      ]),
    ];
  }
}
