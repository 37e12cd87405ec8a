import {
  CARD_TYPES,
  CHARGER_SPEEDS,
  DAY_MS,
  feeRateFor,
  koreanDate,
  TREND_DAYS,
} from '#rules';
import { ApiError } from '../http/ApiError.js';
import { readChargeUsage, readPriceDays } from '../repositories/stations.js';
import { stationView } from './stationViews.js';

/** The result of a look-up in the mirror, or a 404. */
export function existing(station) {
  if (station) return station;
  throw new ApiError(404, 'stationNotFound', {
    en: 'This station is not listed.',
    ko: '목록에 없는 주유소 또는 충전소입니다.',
  });
}

/** A new tariff may cut its bands elsewhere, so a rate is in force while it prices some charger. */
function ratesInForce(allRates, operator, date) {
  const rates = allRates.filter(rate => rate.operator === operator);
  const bandEdges = new Set(
    rates.flatMap(rate => [rate.minKw ?? 0, rate.maxKw ?? 0]),
  );
  const inForce = new Set();
  for (const cardType of CARD_TYPES)
    for (const speed of CHARGER_SPEEDS)
      for (const kw of bandEdges)
        inForce.add(feeRateFor(rates, { operator, speed, kw, cardType, date }));
  return rates.filter(rate => inForce.has(rate));
}

export async function stationDetail({ db, mirror }, id, now) {
  const station = existing(mirror.station(id));
  if (station.kind === 'fuel') return stationView(station, now);
  const usage = await readChargeUsage(db, id);
  return {
    ...stationView(station, now),
    hourlyBusy: usage?.hourlyBusy ?? null,
    avgDwellMin: usage?.avgDwellMin ?? null,
    fees: ratesInForce(mirror.fees, station.operator, koreanDate(now)),
  };
}

export async function priceTrend({ db, mirror }, stationId, range, now) {
  existing(mirror.fuel.get(stationId));
  const since = koreanDate(now - (TREND_DAYS[range] - 1) * DAY_MS);
  const series = await readPriceDays(db, stationId, since);
  return { stationId, range, series };
}

export function feeTable({ fees, charge }) {
  const ids = new Set([
    ...charge.operatorNames.keys(),
    ...fees.map(rate => rate.operator),
  ]);
  const operators = [...ids]
    .map(id => ({ id, name: charge.operatorNames.get(id) ?? id }))
    .sort((a, b) => a.name.localeCompare(b.name, 'ko'));
  return { rates: fees, operators };
}
