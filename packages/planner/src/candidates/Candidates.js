import { NO_SPOT } from '#roads';
import { eastScaleAt, isNearPath } from '../geometry.js';
import { ATTACHMENT_SLACK_M } from '../tuning.js';
import { Candidate } from './Candidate.js';
import { CORRIDOR_M, forStationsAlong } from './corridor.js';
import { Detour } from './Detour.js';

/** Reasons for having no stop, from the least telling to the most. */
const REASONS = [
  'noStations',
  'connector',
  'filters',
  'stale',
  'allBusy',
  'closed',
  'maxAddedMin',
];

const mostTelling = reasons =>
  REASONS.findLast(reason => reasons.includes(reason)) ?? 'noStations';

const isFree = offer => offer.isFree;

/** The stations of one kind along a route. None is routed until it is asked for. */
export class Candidates {
  #sourceOf;
  /** The Detours of those that have been routed. */
  detours = [];

  /** `sourceOf(section)` gives the FuelOffers or ChargeOffers that hold there. */
  constructor(route, kind, sourceOf) {
    this.route = route;
    this.trip = route.trip;
    this.store = route.trip.car.stores[kind];
    this.#sourceOf = sourceOf;
    this.all = this.#find(false);
    this.possibleFirsts = this.all.filter(candidate => candidate.mayBeFirst);
  }

  /** A Candidate for each usable station, or with `isUnusable` one with no offers for each of the others. */
  #find(isUnusable) {
    const found = [];
    for (const section of this.route.sections) {
      const source = this.#sourceOf(section);
      const { table } = source;
      const approach = this.route.approaches[section.index];
      const { path } = section.road;
      const start = { lat: path.lat[0], lng: path.lng[0] };
      // A degree is shortest in the north, so the straight line is never too long.
      const eastScale = eastScaleAt(Math.max(start.lat, path.lat.at(-1)) + 0.5);
      const leftM =
        approach.floorPct > -Infinity
          ? Infinity
          : this.trip.car.firstLegM - approach.metres + ATTACHMENT_SLACK_M;
      const isWanted = index => isUnusable || source.mayServe(index);
      forStationsAlong(
        table,
        path,
        isWanted,
        (index, alongM, offsetM, isSurelyInside) => {
          const said = source.at(index);
          if (
            (typeof said === 'string') !== isUnusable ||
            table.columns.spot[index] === NO_SPOT
          )
            return;
          const candidate = new Candidate(
            source,
            index,
            isUnusable ? [] : said,
            section,
          );
          candidate.likelyM = (approach.metres + alongM + offsetM) | 0;
          candidate.offsetM = offsetM | 0;
          candidate.isSurelyInCorridor = isSurelyInside;
          candidate.mayBeInRange =
            table.metresTo(index, start, eastScale) <= leftM;
          candidate.mayBeFirst =
            candidate.mayBeInRange &&
            (approach.stayS > 0 || candidate.offers.some(isFree));
          found.push(candidate);
        },
      );
    }
    return found;
  }

  /** Routes those of `candidates` that have not been, and gives their Detours. */
  measure(candidates) {
    const detours = this.#detoursOf(candidates);
    for (const detour of detours) this.detours.push(detour);
    return detours;
  }

  #detoursOf(candidates) {
    const bySection = this.route.sections.map(() => []);
    for (const candidate of candidates) {
      if (candidate.detour !== undefined) continue;
      candidate.detour = null;
      const { section, position } = candidate;
      if (
        candidate.isSurelyInCorridor ||
        isNearPath(section.road.path, position.lat, position.lng, CORRIDOR_M)
      )
        bySection[section.index].push(candidate);
    }
    const detours = [];
    for (const inside of bySection) {
      if (inside.length === 0) continue;
      const [{ section, source }] = inside;
      const spots = inside.map(({ index }) => source.table.columns.spot[index]);
      const there = section.drives('from', section.start.spot, spots);
      const onward = section.drives('to', section.end.spot, spots);
      inside.forEach((candidate, at) => {
        if (!there[at] || !onward[at]) return;
        candidate.detour = new Detour(
          this.route,
          candidate,
          there[at],
          onward[at],
        );
        detours.push(candidate.detour);
      });
    }
    return detours;
  }

  /** Those that the driver picked for either option. */
  get picked() {
    const ids = Object.values(this.trip.request.pick ?? {}).filter(Boolean);
    const indices = ids.map(id => this.all[0]?.source.table.indexOf(id));
    return ids.length > 0
      ? this.all.filter(({ index }) => indices.includes(index))
      : [];
  }

  /** With no first stop: what stopped the stations in range, or else that none is in range. */
  reasonForNone() {
    const unusable = this.#find(true);
    const shortfallOf = ({ source, index, offers, detour }) =>
      offers.length > 0 ? detour.barredBy : source.at(index);
    const near = [...this.all, ...unusable].filter(each => each.mayBeInRange);
    this.measure(this.all.filter(each => each.mayBeInRange));
    this.#detoursOf(near);
    const inRange = near
      .filter(({ detour }) => detour?.isInRange)
      .map(shortfallOf);
    if (inRange.some(reason => reason !== 'noStations'))
      return mostTelling(inRange);
    const isInside = ({ offsetM }) => offsetM <= CORRIDOR_M;
    return this.all.some(isInside)
      ? 'range'
      : mostTelling(unusable.filter(isInside).map(shortfallOf));
  }
}
