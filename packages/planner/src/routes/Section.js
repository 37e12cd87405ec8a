import { profileOf } from '#roads';
import { DEFAULT_CRUISE_KMH } from '#rules';
import { SectionTolls } from '../tolls/SectionTolls.js';
import { EXPRESSWAY_KMH } from '../tuning.js';
import { Leg } from './Leg.js';

const NO_DRIVE = { metres: 0, seconds: 0, expresswayM: 0, passage: null };

/**
 * The road from one end of a trip to the next under one weighting. A drive is `{ metres, seconds, expresswayM, passage }`,
 * and a place is `{ section, spot, heightM, alongM, there, onward }`, with the drives from the start and on to the end.
 */
export class Section {
  #road;
  #profile;
  #summits;

  /** `leaveAt` is about when the car sets out on it. `direct` is null where no road joins its ends. */
  constructor(trip, index, weighting, leaveAt) {
    Object.assign(this, { trip, index, weighting, leaveAt });
    const [from, to] = trip.ends.slice(index);
    this.tolls = new SectionTolls(trip.world, {
      vehicle: trip.request.vehicle,
      departAt: leaveAt,
    });
    const [direct] = this.drives('from', from.spot, [to.spot]);
    this.direct = direct;
    const placeAt = ({ spot, heightM }, there, onward) => ({
      section: this,
      spot,
      heightM,
      alongM: there?.metres,
      there,
      onward,
    });
    this.start = placeAt(from, NO_DRIVE, direct);
    this.end = placeAt(to, direct, NO_DRIVE);
    /** The direct drive, as SectionTolls takes a leg. */
    this.directRide = direct && {
      passage: direct.passage,
      leaveAt,
      arriveAt: leaveAt + 1000 * direct.seconds,
    };
  }

  /** The drives that a query's `from`, `to`, `between` or `toStop` finds, at the driver's speed; null where no road leads. */
  drives(measure, root, spots, withTolls = true) {
    const { world, cruiseKmh } = this.trip;
    const found = world.query[measure](
      this.weighting,
      root,
      spots,
      withTolls ? this.tolls.tally : undefined,
    );
    const slowerSPerM =
      (3.6 / EXPRESSWAY_KMH) * (DEFAULT_CRUISE_KMH / cruiseKmh - 1);
    return spots.map((_, at) => {
      const metres = found.metres[at];
      if (metres === Infinity) return null;
      const expresswayM = metres - found.offExpresswayMetres[at];
      return {
        metres,
        seconds: found.seconds[at] + slowerSPerM * expresswayM,
        expresswayM,
        passage: found.sums[at] ?? null,
      };
    });
  }

  /** The roads' own route between two places, with its line. */
  roadBetween(from, to) {
    const { query } = this.trip.world;
    if (from === this.start && to === this.end)
      return (this.#road ??= query.route(this.weighting, from.spot, to.spot));
    const find =
      from === this.start || to === this.end ? 'route' : 'routeBetween';
    return query[find](this.weighting, from.spot, to.spot);
  }

  get road() {
    return this.roadBetween(this.start, this.end);
  }

  get profile() {
    const { graph, heights } = this.trip.world;
    return (this.#profile ??= profileOf(graph, heights, this.road));
  }

  /** Whether the direct route is on an expressway at a distance from its start. */
  isExpresswayAt(alongM) {
    const { metres, expresswayMetres } = this.profile;
    const last = metres.length - 1;
    const at = Math.min(
      last - 1,
      Math.max(0, Math.floor((last * alongM) / metres[last])),
    );
    return expresswayMetres[at + 1] - expresswayMetres[at] > metres[1] / 2;
  }

  get tollWon() {
    return (this.directRide.tollWon ??= this.tolls.price(
      [this.directRide],
      this.directRide,
    ).tollWon);
  }

  /** The points of the direct route after which a battery gains more than it uses. */
  #findSummits() {
    const { car, world } = this.trip;
    if (!car.isElectric || !world.heights) return [];
    const { metres, expresswayMetres, heightM } = this.profile;
    const usedTo = at =>
      car.usedPct(metres[at], expresswayMetres[at], heightM[at]);
    const summits = [];
    let [before, here] = [usedTo(0), usedTo(1)];
    for (let at = 1; at + 1 < metres.length; at++) {
      const after = usedTo(at + 1);
      if (here > before && here > after)
        summits.push({
          alongM: metres[at],
          expresswayM: expresswayMetres[at],
          heightM: heightM[at],
        });
      [before, here] = [here, after];
    }
    return summits;
  }

  /** The one place where a drive becomes energy. */
  leg(from, to, drive) {
    const { car } = this.trip;
    const { direct } = this;
    const usedPct = car.usedPct(
      drive.metres,
      drive.expresswayM,
      to.heightM - from.heightM,
    );
    let peakPct = usedPct;
    for (const summit of (this.#summits ??= this.#findSummits())) {
      if (summit.alongM <= from.alongM || summit.alongM >= to.alongM) continue;
      const toSummitPct = car.usedPct(
        from.onward.metres - direct.metres + summit.alongM,
        Math.max(
          0,
          from.onward.expresswayM - direct.expresswayM + summit.expresswayM,
        ),
        summit.heightM - from.heightM,
      );
      peakPct = Math.max(peakPct, toSummitPct);
    }
    const leg = new Leg(drive.metres, drive.seconds, usedPct, peakPct);
    leg.section = this;
    leg.from = from;
    leg.to = to;
    leg.drive = drive;
    return leg;
  }

  /** The drive between two stops if it went back to the direct route, along it and off again. */
  driveByPosition({ there, onward }, to) {
    const { direct } = this;
    const metres = Math.max(
      onward.metres + to.there.metres - direct.metres,
      to.there.metres - there.metres,
      0,
    );
    const seconds = Math.max(
      onward.seconds + to.there.seconds - direct.seconds,
      to.there.seconds - there.seconds,
      0,
    );
    const expresswayM =
      onward.expresswayM + to.there.expresswayM - direct.expresswayM;
    return {
      metres,
      seconds,
      expresswayM: Math.min(metres, Math.max(0, expresswayM)),
      passage: null,
    };
  }
}
