import { effectiveStatusAt } from '#rules';
import { asBuffer, hashOfId, readSharedJson } from './columns.js';
import { readOpeningHours } from './openingHours.js';

/** Cells lie in rows from south to north, and a row's centres differ by less than half of this. */
const CELL_ROW_SLACK_KM = 5;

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

  pointOf(index) {
    return this.columns.points.subarray(3 * index, 3 * index + 3);
  }

  /** `[first, end]` of the cells that may hold a station between two heights above the equator's plane. */
  cellsBetween(lowKm, highKm) {
    const { cellCentres } = this.columns;
    const firstAbove = km => {
      let [first, end] = [0, cellCentres.length / 3];
      while (first < end) {
        const middle = (first + end) >> 1;
        if (cellCentres[3 * middle + 2] < km) first = middle + 1;
        else end = middle;
      }
      return first;
    };
    return [
      firstAbove(lowKm - CELL_ROW_SLACK_KM),
      firstAbove(highKm + CELL_ROW_SLACK_KM),
    ];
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
