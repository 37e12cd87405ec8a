import { USABLE_RANGE_SHARE } from '#rules';
import { sumOf } from '../lists.js';

/** A trip's sections in order, and the legs that run across them. */
export class Route {
  /** What each via point does to the clock and to the range, as `Leg.then` takes it. */
  #vias = [];
  #directLegs;

  constructor(trip, sections) {
    this.trip = trip;
    this.sections = sections;
    this.#directLegs = sections.map(section =>
      section.leg(section.start, section.end, section.direct),
    );

    const { car, ends } = trip;
    let levels = car.start;
    for (const [at, via] of ends.slice(1, -1).entries()) {
      const arrival = car.afterUsing(levels, this.#directLegs[at].usedPct);
      levels = car.afterVia(arrival, via);
      // What a plug-in hybrid charges there adds to its range, whatever its tank holds.
      this.#vias.push({
        stayS: 60 * via.stayMin,
        floorPct: (!car.isHybrid && via.leavePct) || -Infinity,
        gainPct: car.isHybrid
          ? car.rangePct(levels) - car.rangePct(arrival)
          : 0,
      });
    }
    this.origin = sections[0].start;
    this.destination = sections.at(-1).end;
    this.direct = this.leg(this.origin, this.destination);
    /** The legs from the origin to the start of each section. */
    this.approaches = sections.map(({ start }) => this.leg(this.origin, start));
    this.expresswayM = sumOf(sections, ({ direct }) => direct.expresswayM);
    this.pctPerM =
      car.usedPct(this.direct.metres, this.expresswayM, 0) /
        this.direct.metres || car.usedPct(1, 0, 0);
  }

  /** About how far from the origin a first stop can lie, if the car is to get there with `reservePct`. */
  likelyReachM(reservePct) {
    const { startPct, firstLegM } = this.trip.car;
    const usablePct = Math.min(
      USABLE_RANGE_SHARE * startPct,
      startPct - reservePct,
    );
    return Math.min(firstLegM, usablePct / this.pctPerM);
  }

  /** The leg between two places. Between two stops of one section it needs their `drive`. */
  leg(from, to, drive) {
    const [first, last] = [from.section, to.section];
    if (first === last)
      return first.leg(
        from,
        to,
        drive ?? (from === first.start ? to.there : from.onward),
      );
    let leg = first.leg(from, first.end, from.onward);
    for (let at = first.index + 1; at <= last.index; at++) {
      const next =
        at === last.index
          ? last.leg(last.start, to, to.there)
          : this.#directLegs[at];
      leg = leg.then(this.#vias[at - 1], next, this.trip.reservePct);
    }
    return leg;
  }

  /** The levels at the end of a leg. `visit(part, leaving, arrival)` is told of each of its parts. */
  levelsAfter(levels, leg, visit) {
    const { car, ends } = this.trip;
    for (const part of leg.parts) {
      const { section } = part;
      const isFromVia = section.index > 0 && part.from === section.start;
      const leaving = isFromVia
        ? car.afterVia(levels, ends[section.index])
        : levels;
      levels = car.afterUsing(leaving, part.usedPct);
      visit?.(part, leaving, levels);
    }
    return levels;
  }
}
