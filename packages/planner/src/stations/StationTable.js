import { asBuffer, hashOfId, readSharedJson } from './columns.js';
import { readOpeningHours } from './openingHours.js';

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
    return this.#text(2 * index);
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
      name: this.#text(2 * index + 1),
      lat: lat[index],
      lng: lng[index],
    };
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
