import { roadKey } from '#roads';
import { BUILT_IN_TOLL_RATES, BUILT_IN_TOLL_SECTIONS } from './builtIn.js';
import { TollMap } from './TollMap.js';

export const sectionKey = ({ name }) => roadKey(name);
export const fareKey = ({ road, place }) =>
  `${roadKey(road)} ${roadKey(place ?? '')}`;

const startOf = row => row.validFrom ?? '';

/** For each key, the latest row that has begun by `date`; of equals, the later in the list. */
function inForce(rows, date, keyOf) {
  const latest = new Map();
  for (const row of rows) {
    const held = latest.get(keyOf(row));
    if (startOf(row) <= date && (!held || startOf(row) >= startOf(held)))
      latest.set(keyOf(row), row);
  }
  return [...latest.values()];
}

/**
 * The tolls of one graph, for one thread. The operator's data is all optional:
 * `rates` `{ item, value, validFrom }`, `sections` as in builtIn.js, `gates` `{ name, lat, lng }` and
 * `fares` `{ road, place, won, validFrom }`. A row with no `validFrom` has always held.
 */
export class TollNetwork {
  #graph;
  #data;
  #changes;
  #maps = new Map();

  constructor(
    graph,
    { rates = [], sections = [], gates = [], fares = [] } = {},
  ) {
    this.#graph = graph;
    this.#data = {
      rates: [...BUILT_IN_TOLL_RATES, ...rates],
      sections: [...BUILT_IN_TOLL_SECTIONS, ...sections],
      gates,
      fares,
    };
    const dates = Object.values(this.#data).flat().map(startOf);
    this.#changes = [...new Set(dates)].sort();
  }

  /** The TollMap in force on a date (YYYY-MM-DD in Korea). It is built when first asked for. */
  on(date) {
    const firstRates = BUILT_IN_TOLL_RATES[0].validFrom;
    const since = this.#changes.findLast(
      change => change <= date || change <= firstRates,
    );
    if (!this.#maps.has(since)) this.#maps.set(since, this.#build(since));
    return this.#maps.get(since);
  }

  #build(date) {
    const { rates, sections, gates, fares } = this.#data;
    return new TollMap(this.#graph, {
      rates: Object.fromEntries(
        inForce(rates, date, ({ item }) => item).map(({ item, value }) => [
          item,
          value,
        ]),
      ),
      sections: inForce(sections, date, sectionKey),
      gates,
      fares: inForce(fares, date, fareKey),
    });
  }
}
