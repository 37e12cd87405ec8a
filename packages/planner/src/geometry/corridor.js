import { CORRIDOR_KM } from '#rules';
import { placeOnGlobe, segmentKm } from './globe.js';

// Distances are judged to the whole metre.
const LIMIT_KM = CORRIDOR_KM + 0.0005;

/**
 * A route halved again and again. Each stretch knows how far it can stray from its own chord,
 * so most questions of distance are settled a few halvings down.
 */
export class Corridor {
  #line;
  #last;
  #strayKm;

  constructor({ lat, lng }) {
    this.#last = lat.length - 1;
    this.#line = new Float64Array(3 * lat.length);
    for (let at = 0; at < lat.length; at++)
      placeOnGlobe(this.#line, at, lat[at], lng[at]);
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

  /** The indices of a table's stations that lie within 5 km of the route. */
  stationsOf({ points, cellStart, cellCentres, cellRadiusKm }) {
    const found = [];
    const end = this.#last;
    for (let cell = 0; cell < cellRadiusKm.length; cell++) {
      const radius = cellRadiusKm[cell];
      if (!this.#isWithin(cellCentres, cell, LIMIT_KM + radius, 0, end))
        continue;
      const whole = this.#isWithin(
        cellCentres,
        cell,
        LIMIT_KM - radius,
        0,
        end,
      );
      for (let index = cellStart[cell]; index < cellStart[cell + 1]; index++) {
        if (whole || this.#isWithin(points, index, LIMIT_KM, 0, end))
          found.push(index);
      }
    }
    return found;
  }
}
