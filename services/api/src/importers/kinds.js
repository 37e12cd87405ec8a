/**
 * Every kind of import, as two modules that are loaded on demand.
 *
 * The reader's `read(files, context)` runs in a process of its own. Files are `{ path, name }`, and
 * the context is `{ asOf?, workDir, report, progress(text) }`. It returns an object of plain values.
 *
 * The saver's `save(trx, data, options)` gets that object, with each array as a lazy iterable that
 * has a `length`. Options are `{ asOf, replace, whole, report, settings, progress(text) }`.
 */
export const KINDS = {
  roads: {
    reader: () => import('./read/roads.js'),
    saver: () => import('./save/roads.js'),
  },
  places: {
    reader: () => import('./read/places.js'),
    saver: () => import('./save/places.js'),
  },
  fuel: {
    reader: () => import('./read/fuel.js'),
    saver: () => import('./save/fuel.js'),
  },
  'fuel-positions': {
    reader: () => import('./read/fuelPositions.js'),
    saver: () => import('./save/fuelPositions.js'),
  },
  sanctions: {
    reader: () => import('./read/sanctions.js'),
    saver: () => import('./save/sanctions.js'),
  },
  chargers: {
    reader: () => import('./read/chargers.js'),
    saver: () => import('./save/chargers.js'),
  },
  fees: {
    reader: () => import('./read/fees.js'),
    saver: () => import('./save/fees.js'),
  },
  subsidies: {
    reader: () => import('./read/subsidies.js'),
    saver: () => import('./save/subsidies.js'),
  },
  recalls: {
    reader: () => import('./read/recalls.js'),
    saver: () => import('./save/recalls.js'),
  },
};
