import { koreanDate, straightKm } from '#rules';
import { unitPriceOf } from './wording';

const byDistance = (a, b) => a.distanceKm - b.distanceKm;

/**
 * Stations by 'price' or 'distance', measured from `position` when there is one. The price order
 * hides a fuel station that has no price for the fuel, and puts a charger with no known fee last.
 */
export function orderStations(stations, { sort, fuelType, position }) {
  const measured = position
    ? stations.map(station => ({
        ...station,
        distanceKm: straightKm(position, station),
      }))
    : [...stations];
  if (sort === 'distance') return measured.sort(byDistance);
  const won = station =>
    unitPriceOf(station, fuelType) ?? Number.MAX_SAFE_INTEGER;
  return measured
    .filter(station => station.kind === 'charge' || station.prices[fuelType])
    .sort((a, b) => won(a) - won(b) || byDistance(a, b));
}

/** A price history that ends on the station's own price, which is renewed more often than the history is. */
export function trendUpToNow(points, { prices, updatedAt }, fuelType) {
  const now = {
    date: koreanDate(Date.parse(updatedAt)),
    won: prices[fuelType],
  };
  const last = points.at(-1);
  if (!now.won || now.won === last.won || now.date < last.date) return points;
  return [...points.filter(({ date }) => date < now.date), now];
}
