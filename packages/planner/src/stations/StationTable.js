import { effectiveStatusAt } from '#rules';
import { eastScaleAt, lengthOf, M_PER_DEGREE } from '../geometry.js';
import { lowest } from '../lists.js';
import { asBuffer, hashOfId, readSharedJson } from './columns.js';
import { readOpeningHours } from './openingHours.js';

/** Stations are stored by the cells of a grid, in rows from south to north. */
export const CELL_DEGREES = 0.02;
const CELLS_IN_ROW = 2 ** 15;

export const cellKeyAt = (lat, lng) =>
  Math.floor((lat + 90) / CELL_DEGREES) * CELLS_IN_ROW +
  Math.floor((lng + 180) / CELL_DEGREES);

/** A search for the nearest stations widens from this. */
const FIRST_RADIUS_M = 2000;

/** In `columns.topSpeed`, the quickest of a station's chargers that anyone may use. It is 0 with none. */
export const TOP_SPEED = { slow: 1, fast: 2 };

/** In `columns.busyPct`, an hour that was never observed. */
export const NOT_OBSERVED = 255;

/** One thread's view of packed stations. Open it once for each packing. */
export class StationTable {
  #texts;
  #traits;
  #hours;
  #hoursByText = new Map();

  constructor(columns) {
    this.columns = columns;
    this.#texts = asBuffer(columns.texts);
    this.#traits = readSharedJson(columns.traits);
    this.#hours = new Array(this.#traits.length).fill(undefined);
    /** The distinct makes of charger, by `columns.modelNumber`. */
    this.models = columns.models && readSharedJson(columns.models);
  }

  get count() {
    return this.columns.lat.length;
  }

  #text(at) {
    const { textStart } = this.columns;
    return this.#texts.toString('utf8', textStart[at], textStart[at + 1]);
  }

  idOf(index) {
    return this.#text(3 * index);
  }

  /** -1 for an id that is not here. */
  indexOf(id) {
    const hash = hashOfId(id);
    let index = this.columns.idHash.indexOf(hash);
    while (index >= 0 && this.idOf(index) !== id)
      index = this.columns.idHash.indexOf(hash, index + 1);
    return index;
  }

  placeOf(index) {
    const { lat, lng } = this.columns;
    return {
      name: this.#text(3 * index + 1),
      lat: lat[index],
      lng: lng[index],
    };
  }

  /** Kept only where the position is an estimate. */
  addressOf(index) {
    return this.#text(3 * index + 2);
  }

  /** From a station to a place, in a straight line. */
  metresTo(index, { lat, lng }, eastScale = eastScaleAt(lat)) {
    return lengthOf(
      (this.columns.lat[index] - lat) * M_PER_DEGREE,
      (this.columns.lng[index] - lng) * eastScale,
    );
  }

  /** Calls `visit(cell)` for each cell with stations in the square that reaches `metres` from a place. */
  forCellsNear(lat, lng, metres, visit) {
    const { cellKey } = this.columns;
    const north = metres / M_PER_DEGREE;
    const east = Math.min(90, metres / eastScaleAt(lat));
    const first = cellKeyAt(lat - north, lng - east);
    const width = cellKeyAt(lat - north, lng + east) - first;
    const last = cellKeyAt(lat + north, lng - east);
    for (let key = first, cell = 0; key <= last; key += CELLS_IN_ROW) {
      for (let end = cellKey.length; cell < end;) {
        const middle = (cell + end) >> 1;
        if (cellKey[middle] < key) cell = middle + 1;
        else end = middle;
      }
      for (; cell < cellKey.length && cellKey[cell] <= key + width; cell++)
        visit(cell);
    }
  }

  /** The indices of the `count` stations nearest to a place that are within `withinM` and `wanted`. */
  nearest(place, count, withinM, wanted) {
    const { cellStart } = this.columns;
    const eastScale = eastScaleAt(place.lat);
    const metresOf = index => this.metresTo(index, place, eastScale);
    for (let widened = FIRST_RADIUS_M; ; widened *= 3) {
      const radiusM = Math.min(widened, withinM);
      const found = [];
      this.forCellsNear(place.lat, place.lng, radiusM, cell => {
        for (let index = cellStart[cell]; index < cellStart[cell + 1]; index++)
          if (metresOf(index) <= radiusM && wanted(index)) found.push(index);
      });
      if (found.length >= count || radiusM === withinM)
        return lowest(found, count, metresOf);
    }
  }

  /** When the status of charger `at` was last known to hold. */
  statusTime(at) {
    const { statusAt, synced, syncConfirmedAt } = this.columns;
    return effectiveStatusAt(statusAt[at], synced[at], syncConfirmedAt[0]);
  }

  /** The share of a station's chargers in use at an hour in Korea; null if it was never observed. */
  busyPct(index, hour) {
    const pct = this.columns.busyPct[24 * index + hour];
    return pct === NOT_OBSERVED ? null : pct;
  }

  /** What the filters look at: brand and amenities, or operator, type, parking and hours. */
  traitsOf(index) {
    return this.#traits[this.columns.traitsNumber[index]];
  }

  /** null when the station's hours are not known. */
  hoursOf(index) {
    const number = this.columns.traitsNumber[index];
    if (this.#hours[number] === undefined) {
      const { hoursText } = this.#traits[number];
      if (!this.#hoursByText.has(hoursText))
        this.#hoursByText.set(hoursText, readOpeningHours(hoursText));
      this.#hours[number] = this.#hoursByText.get(hoursText);
    }
    return this.#hours[number];
  }

  /** Whether a station passes `test`, which is asked once for all that have the same traits. */
  filter(test) {
    const passed = new Int8Array(this.#traits.length);
    return index => {
      const number = this.columns.traitsNumber[index];
      passed[number] ||= test(this.#traits[number]) ? 1 : -1;
      return passed[number] === 1;
    };
  }
}
