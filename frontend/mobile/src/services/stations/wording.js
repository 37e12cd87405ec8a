import {
  countChargers,
  currentStatus,
  DAY_MS,
  dayChangeWon,
  FUEL_TYPES,
} from '#rules';
import { i18n } from '@/i18n';
import { formatDay, formatNumber, formatWon } from '@/utils/format';
import { isOwnOperator } from '../fees/rules';

export const brandOf = station =>
  station.kind === 'charge'
    ? station.operatorName
    : (station.brand === 'other' && station.brandName) ||
      i18n.t(`terms.brand.${station.brand}`);

export const unitPriceOf = (station, fuelType) =>
  (station.kind === 'fuel' ? station.prices[fuelType] : station.wonPerKWh) ??
  null;

/** `{ total, available }` of a station with counts or with its chargers. Each is null when unknown. */
export function availabilityOf(station, now, need = {}) {
  if (!station.counts && !station.chargers)
    return { total: null, available: null };
  const counts = station.counts ?? countChargers(station.chargers, need, now);
  const hasAged =
    station.counts &&
    currentStatus({ status: 'available', statusAt: station.statusAt }, now) ===
      'unknown';
  const isUnknown =
    hasAged || (counts.total > 0 && counts.unknown === counts.total);
  return {
    total: counts.total,
    available: isUnknown ? null : counts.available,
  };
}

export function describeAvailability({ total, available }) {
  if (total === 0) return i18n.t('station.noneUsable');
  return available === null
    ? i18n.t('station.statusUnknown')
    : i18n.t('station.freeOf', { available, total });
}

/** A null price is the backend's answer that there is no rate. Offline, it may not have been asked. */
function whyUnpriced(station, card) {
  if (station.wonPerKWh === undefined) return 'station.priceNotSaved';
  return card && !isOwnOperator(card, station)
    ? 'fees.mayNotWorkShort'
    : 'station.noPrice';
}

/** What a list row and a map marker say of a station. */
export function summarize(station, { fuelType, need, card, now }) {
  const won = unitPriceOf(station, fuelType);
  if (station.kind === 'fuel')
    return {
      price: won === null ? i18n.t('station.noPrice') : formatWon(won),
      hasPrice: won !== null,
      changeWon: dayChangeWon(station, fuelType),
      age:
        now - Date.parse(station.updatedAt) > DAY_MS &&
        i18n.t('station.asOf', { time: formatDay(station.updatedAt) }),
      markerLabel: won === null ? '–' : formatNumber(won),
      isUsable: won !== null && !station.sanctionListed,
    };
  const availability = availabilityOf(station, now, need);
  return {
    price:
      won === null ? i18n.t(whyUnpriced(station, card)) : formatWon(won, 1),
    hasPrice: won !== null,
    // A station is priced by its cheapest charger, which is seldom its fastest.
    pricePrefix: station.speeds?.length > 1 && i18n.t('station.from'),
    availability: describeAvailability(availability),
    markerLabel:
      availability.total === null
        ? '?'
        : `${availability.available ?? '?'}/${availability.total}`,
    isUsable: availability.available > 0,
  };
}

export const fuelsSoldAt = ({ prices }) =>
  FUEL_TYPES.filter(fuelType => prices[fuelType]);

/** The driver's fuel if the station sells it, or else the first that it does. */
export const fuelToShow = (station, preferred) =>
  station.prices[preferred]
    ? preferred
    : (fuelsSoldAt(station)[0] ?? preferred);

const formatKw = kw => `${formatNumber(kw, 1)} kW`;

export const describePower = ({ speed, kw }) =>
  `${i18n.t(`terms.speed.${speed}`)}${kw ? ` ${formatKw(kw)}` : ''}`;

/** A list row's chargers, as "Fast 100 kW" or "Fast/Slow up to 200 kW". */
export function describeSpeeds({ speeds, maxKw }) {
  const names = speeds.map(speed => i18n.t(`terms.speed.${speed}`)).join('/');
  if (!maxKw) return names;
  const power = formatKw(maxKw);
  return `${names} ${speeds.length > 1 ? i18n.t('station.upTo', { power }) : power}`;
}
