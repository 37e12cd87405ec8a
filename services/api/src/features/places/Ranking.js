import { KM_PER_DEGREE } from '#rules';
import {
  INSIDE_NAME,
  matchQuality,
  qualityCeiling,
  WHOLE_NAME,
} from './matchQuality.js';
import { candidates } from './placeIndex.js';
import { isSamePlace } from './placeKinds.js';

/** For a place beside the driver. It decides between alike kinds, and never puts a village above a city. */
const NEAR_POINTS = 12;
const NEAR_KM = 3;
const ACROSS_COUNTRY = Math.log1p(500 / NEAR_KM);
const EAST_SCALE = 0.81; // at 36° north

function nearPoints(near, lat, lng) {
  const [north, east] = [lat - near.lat, (lng - near.lng) * EAST_SCALE];
  const km = KM_PER_DEGREE * Math.sqrt(north * north + east * east);
  return (
    NEAR_POINTS * Math.max(0, 1 - Math.log1p(km / NEAR_KM) / ACROSS_COUNTRY)
  );
}

/** The best `limit` places of several indexes, over all the patterns tried. `near` is a position, or undefined. */
export class Ranking {
  /** `{ place, score, quality }`, best first. */
  best = [];

  constructor(indexes, limit, near) {
    Object.assign(this, { indexes, limit, near });
  }

  get places() {
    return this.best.map(({ place }) => place);
  }

  hasQualityOver(floor) {
    return this.best.some(({ quality }) => quality > floor);
  }

  #toBeat() {
    return this.best[this.limit - 1]?.score ?? -Infinity;
  }

  #offer(found) {
    const { best } = this;
    const twin = best.findIndex(({ place }) => isSamePlace(place, found.place));
    if (twin >= 0 && best[twin].score >= found.score) return;
    if (twin >= 0) best.splice(twin, 1);
    best.push(found);
    best.sort((one, other) => other.score - one.score).splice(this.limit);
  }

  /** Ranks what fits the slots with a quality over `floor`, less `penalty`. Importance counts by `weight`. */
  add({ slots, penalty = 0, floor = 0, weight = 1 }) {
    const most = WHOLE_NAME - penalty + (this.near ? NEAR_POINTS : 0);
    const pattern = {
      slots,
      penalty,
      floor,
      weight,
      most,
      ceilingOf: qualityCeiling(slots),
    };
    for (const index of this.indexes) {
      if (weight * index.importances[0] + most <= this.#toBeat()) continue;
      const alsoInside = () =>
        floor < INSIDE_NAME &&
        weight * index.importances[0] + most - WHOLE_NAME + INSIDE_NAME >
          this.#toBeat();
      for (const ids of candidates(index, slots, alsoInside))
        this.#rank(index, ids, pattern);
    }
    return this;
  }

  #rank(index, ids, { slots, penalty, floor, weight, most, ceilingOf }) {
    const { entries, importances, lats, lngs, firstCodes, initials } = index;
    const { near } = this;
    let toBeat = this.#toBeat();
    for (let at = 0; at < ids.length; at++) {
      const id = ids[at];
      const importance = weight * importances[id];
      if (importance + most <= toBeat) break;
      const ceiling = ceilingOf(firstCodes[id], initials[id]);
      if (
        ceiling <= floor ||
        importance + most - WHOLE_NAME + ceiling <= toBeat
      )
        continue;
      const base =
        importance -
        penalty +
        (near ? nearPoints(near, lats[id], lngs[id]) : 0);
      const needed = Math.max(floor, toBeat - base);
      if (ceiling <= needed) continue;
      const quality = matchQuality(slots, entries[id]);
      if (quality <= needed) continue;
      this.#offer({ place: entries[id].place, score: base + quality, quality });
      toBeat = this.#toBeat();
    }
  }
}
