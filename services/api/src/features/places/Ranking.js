import { KM_PER_DEGREE } from '#rules';
import {
  INSIDE_NAME,
  matchQuality,
  qualityCeiling,
  UNDER_WHOLE,
  WHOLE_NAME,
  WHOLE_STEM,
} from './matchQuality.js';
import { candidates } from './placeIndex.js';
import { isSamePlace, levelOf } from './placeKinds.js';

/** For a place beside the driver. It decides between alike kinds, and never puts a village above a city. */
const NEAR_POINTS = 12;
const NEAR_KM = 3;
const ACROSS_COUNTRY = Math.log1p(500 / NEAR_KM);
const EAST_SCALE = 0.81; // at 36° north

/** What one search may spend, in entries looked at. Each typed character costs some for each pattern, and for each entry that it is compared with. */
const WORK = { most: 1_500_000, pattern: 500, character: 12 };

function nearPoints(near, lat, lng) {
  const [north, east] = [lat - near.lat, (lng - near.lng) * EAST_SCALE];
  const km = KM_PER_DEGREE * Math.sqrt(north * north + east * east);
  const share = 1 - Math.log1p(km / NEAR_KM) / ACROSS_COUNTRY;
  return NEAR_POINTS * Math.max(0, share);
}

/** The best `limit` places of several indexes, over all the patterns tried. `near` is a position, or undefined. */
export class Ranking {
  /** `{ place, match, score, quality }`, best first. */
  best = [];
  #budget = { left: WORK.most };

  constructor(indexes, limit, near) {
    Object.assign(this, { indexes, limit, near });
  }

  get places() {
    return this.best.map(({ place, match }) => ({ ...place, match }));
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
  add(slots, { match = 'partial', penalty = 0, floor = 0, weight = 1 } = {}) {
    const [near, budget] = [this.near, this.#budget];
    if ((budget.left -= WORK.pattern * slots.length) <= 0) return;
    const extra = (near ? NEAR_POINTS : 0) - penalty;
    const longest = floor < UNDER_WHOLE ? Infinity : slots.length;
    const ceilingOf = qualityCeiling(slots);
    let toBeat = this.#toBeat();
    for (const index of this.indexes) {
      const { importances, lats, lngs, firstCodes, initials, shortest } = index;
      const mayBeat = (id, quality) =>
        weight * importances[id] + extra + quality > toBeat;
      if (!mayBeat(0, WHOLE_NAME)) continue;
      const alsoInside = () => floor < INSIDE_NAME && mayBeat(0, INSIDE_NAME);
      for (const ids of candidates(index, slots, alsoInside, budget)) {
        for (let at = 0; at < ids.length && --budget.left > 0; at++) {
          const id = ids[at];
          if (!mayBeat(id, WHOLE_NAME)) break;
          if (shortest[id] > longest) continue;
          const ceiling = ceilingOf(firstCodes[id], initials[id]);
          if (ceiling <= floor || !mayBeat(id, ceiling)) continue;
          const nearness = near ? nearPoints(near, lats[id], lngs[id]) : 0;
          const base = weight * importances[id] - penalty + nearness;
          if (base + ceiling <= toBeat) continue;
          budget.left -= WORK.character * slots.length;
          const { place } = index.entries[id];
          const quality = matchQuality(slots, index.entries[id]);
          if (quality <= floor || base + quality <= toBeat) continue;
          // A town less its 동 or 리 is only a guess: 용평 is seldom 용평리.
          const isStem =
            quality === WHOLE_STEM && levelOf(place).name === 'town';
          if (isStem && match === 'whole') continue;
          this.#offer({ place, match, score: base + quality, quality });
          toBeat = this.#toBeat();
        }
      }
    }
  }
}
