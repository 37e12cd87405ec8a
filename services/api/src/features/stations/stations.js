import { DAY_MS, koreanDate, TREND_DAYS } from '#rules';
import { ApiError } from '../../platform/http/ApiError.js';
import { ratesInForce } from '../fees/index.js';
import { readChargeUsage, readPriceDays } from './repository.js';
import { stationView } from './stationViews.js';

/** The result of a look-up in the mirror, or a 404. */
export function stationOr404(station) {
  if (station) return station;
  throw new ApiError(404, 'stationNotFound', {
    en: 'This station is not listed.',
    ko: '목록에 없는 주유소 또는 충전소입니다.',
  });
}

export async function stationDetail({ db, mirror }, id, now) {
  const station = stationOr404(mirror.station(id));
  if (station.kind === 'fuel') return stationView(station, now);
  const usage = await readChargeUsage(db, id);
  return {
    ...stationView(station, now),
    hourlyBusy: usage?.hourlyBusy ?? null,
    avgDwellMin: usage?.avgDwellMin ?? null,
    fees: ratesInForce(mirror.fees, station, koreanDate(now)),
  };
}

export async function priceTrend({ db, mirror }, stationId, range, now) {
  stationOr404(mirror.fuel.get(stationId));
  const since = koreanDate(now - (TREND_DAYS[range] - 1) * DAY_MS);
  const series = await readPriceDays(db, stationId, since);
  return { stationId, range, series };
}
