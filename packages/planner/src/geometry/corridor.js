import { CORRIDOR_KM } from '#rules';
import { placeOnGlobe, segmentKm } from './globe.js';

// Distances are judged to the whole metre.
const LIMIT_KM = CORRIDOR_KM + 0.0005;
const NEARLY_STRAIGHT_KM = 0.8;

/**
 * A route halved again and again. Each stretch knows how far it can stray from its own chord,
 * so most questions of distance are settled a few halvings down.
 */
export class Corridor {
  #line;
  #last;
  #strayKm;
  /** The least and the greatest height above the equator's plane. */
  #heightsKm = [Infinity, -Infinity];
  #path;
  #stations = new Map();

  constructor(path) {
    this.#path = path;
  }

  /** Left until stations are asked for, which a trip with no stop never does. */
  #build({ lat, lng }) {
    this.#last = lat.length - 1;
    const line = (this.#line = new Float64Array(3 * lat.length));
    const heightsKm = this.#heightsKm;
    for (let at = 0; at < lat.length; at++) {
      placeOnGlobe(line, at, lat[at], lng[at]);
      heightsKm[0] = Math.min(heightsKm[0], line[3 * at + 2]);
      heightsKm[1] = Math.max(heightsKm[1], line[3 * at + 2]);
    }
    // Indexed by the point that halves the stretch.
    this.#strayKm = new Float64Array(lat.length);
    this.#measure(0, this.#last);
  }

  #measure(first, last) {
    if (last - first < 2) return 0;
    const middle = (first + last) >> 1;
    this.#strayKm[middle] =
      segmentKm(this.#line, middle, this.#line, first, last) +
      Math.max(this.#measure(first, middle), this.#measure(middle, last));
    return this.#strayKm[middle];
  }

  #isWithin(points, at, km, first, last) {
    const toChord = segmentKm(points, at, this.#line, first, last);
    if (last - first < 2) return toChord <= km;
    const middle = (first + last) >> 1;
    const stray = this.#strayKm[middle];
    if (toChord - stray > km) return false;
    return (
      toChord + stray <= km ||
      this.#isWithin(points, at, km, first, middle) ||
      this.#isWithin(points, at, km, middle, last)
    );
  }

  /** Lists, as pairs of points, the nearly straight stretches that may come within `km` of a point. */
  #gather(points, at, km, first, last, stretches) {
    const middle = (first + last) >> 1;
    const stray = last - first < 2 ? 0 : this.#strayKm[middle];
    if (segmentKm(points, at, this.#line, first, last) - stray > km) return;
    if (stray <= NEARLY_STRAIGHT_KM) {
      stretches.push(first, last);
    } else {
      this.#gather(points, at, km, first, middle, stretches);
      this.#gather(points, at, km, middle, last, stretches);
    }
  }

  #isWithinAny(points, at, km, stretches) {
    for (let next = 0; next < stretches.length; next += 2) {
      if (this.#isWithin(points, at, km, stretches[next], stretches[next + 1]))
        return true;
    }
    return false;
  }

  /** The indices of a table's stations that lie within 5 km of the route. */
  stationsOf(table) {
    if (!this.#line) this.#build(this.#path);
    if (!this.#stations.has(table))
      this.#stations.set(table, this.#find(table));
    return this.#stations.get(table);
  }

  #find(table) {
    const { points, cellStart, cellCentres, cellRadiusKm } = table.columns;
    const [lowKm, highKm] = this.#heightsKm;
    const [first, end] = table.cellsBetween(
      lowKm - LIMIT_KM,
      highKm + LIMIT_KM,
    );
    const found = [];
    let near = [];
    for (let cell = first; cell < end; cell++) {
      const radius = cellRadiusKm[cell];
      this.#gather(cellCentres, cell, LIMIT_KM + radius, 0, this.#last, near);
      if (near.length === 0) continue;
      const whole = this.#isWithinAny(
        cellCentres,
        cell,
        LIMIT_KM - radius,
        near,
      );
      for (let index = cellStart[cell]; index < cellStart[cell + 1]; index++) {
        if (whole || this.#isWithinAny(points, index, LIMIT_KM, near))
          found.push(index);
      }
      near = [];
    }
    return found;
  }
}
