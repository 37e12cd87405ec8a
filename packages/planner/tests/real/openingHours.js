import { readOpeningHours } from '../../src/stations/openingHours.js';
import { real } from './support/setUp.js';

test('nine in ten spellings of the chargers’ hours are read, and they cover 99% of the stations', () => {
  const shareRead = texts =>
    texts.filter(readOpeningHours).length / texts.length;
  const texts = real.stations.charge.map(({ hoursText }) => hoursText);
  expect(shareRead([...new Set(texts)])).toBeGreaterThan(0.9);
  expect(shareRead(texts)).toBeGreaterThan(0.99);
});
