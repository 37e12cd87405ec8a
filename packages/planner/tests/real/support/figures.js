export {
  median,
  percentile,
} from '../../../../../tests/support/percentiles.js';

/** Prints what a check measured. */
export function report(title, figures) {
  const rounded = (_key, value) =>
    typeof value === 'number' ? Number(value.toFixed(3)) : value;
  process.stdout.write(`${title}: ${JSON.stringify(figures, rounded)}\n`);
}

export const shareOf = (items, isSo) =>
  items.filter(isSo).length / items.length;

/** As `expectNone`, but up to `most` faults pass. */
export const expectAtMost = (most, faults) =>
  expectNone(faults.length > most ? faults : []);

/** Fails with the count of the faults and the first few, each on a line that can be asked again. */
export function expectNone(faults) {
  expect({
    count: faults.length,
    first: faults.slice(0, 8).map(fault => JSON.stringify(fault)),
  }).toEqual({ count: 0, first: [] });
}
