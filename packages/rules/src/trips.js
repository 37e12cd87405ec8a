import { onKoreanClock } from './koreanTime.js';
import { plugsIn } from './vocabulary.js';

/** What a minute is worth under each preference. Balanced is about the minimum wage. */
export const WON_PER_MINUTE = { cheapest: 20, balanced: 170, quickest: 2000 };
export const PREFERENCES = Object.keys(WON_PER_MINUTE);
export const DEFAULT_PREFERENCE = 'balanced';

/** The level that a plan keeps in hand at each arrival. */
export const DEFAULT_RESERVE_PCT = 10;

/** Stations this near each other are one site, which a trip visits once. */
export const SITE_KM = 0.3;

/** As many as Naver Map and Kakao Map take. */
export const MOST_VIAS = 5;

export const TRIP_RANGES = {
  cruiseKmh: { min: 80, max: 130 },
  stayMin: { min: 0, max: 7 * 24 * 60 },
  leavePct: { min: 0, max: 100 },
  departYear: { min: 2020, max: 2099 },
  reservePct: { min: 0, max: 50 },
  arrivePct: { min: 0, max: 100 },
  rangePct: { min: 50, max: 120 },
  homeWonPerKWh: { min: 0, max: 1000 },
  minKw: { min: 1, max: 1000 },
};

/** The official cold range of Korea's EVs is 80% of the warm one at the median. */
export const DEFAULT_COLD_RANGE_PCT = 80;

// From January: how much of the loss to the cold a month brings.
const COLD_BY_MONTH = [1, 1, 0.5, 0, 0, 0, 0, 0, 0, 0, 0.5, 1];

const batteryRangePct = (time, coldRangePct = DEFAULT_COLD_RANGE_PCT) =>
  Math.round(
    100 -
      (100 - coldRangePct) * COLD_BY_MONTH[onKoreanClock(time).getUTCMonth()],
  );

/** The share of its entered economy that a 'fuel' or 'charge' store gives on a trip that leaves at `time`. */
export const defaultRangePct = (kind, time) =>
  kind === 'charge' ? batteryRangePct(time) : 100;

/** A plan's `rangePct` for this vehicle: the battery's where it has one, by its own `coldRangePct` if known. */
export const vehicleRangePct = (vehicle, time) =>
  plugsIn(vehicle) ? batteryRangePct(time, vehicle.coldRangePct) : 100;
