import { onKoreanClock } from './koreanTime.js';

/** What a minute is worth under each preference. Balanced is about the minimum wage. */
export const WON_PER_MINUTE = { cheapest: 20, balanced: 170, quickest: 2000 };
export const PREFERENCES = Object.keys(WON_PER_MINUTE);
export const DEFAULT_PREFERENCE = 'balanced';

/** The level that a plan keeps in hand at each arrival. */
export const DEFAULT_RESERVE_PCT = 10;

export const TRIP_RANGES = {
  reservePct: { min: 0, max: 50 },
  arrivePct: { min: 0, max: 100 },
  rangePct: { min: 50, max: 120 },
  homeWonPerKWh: { min: 0, max: 1000 },
  minKw: { min: 1, max: 1000 },
};

// From January. The official cold range of Korea's EVs is 80% of the warm one at the median.
const BATTERY_RANGE_PCT_BY_MONTH = [
  80, 80, 90, 100, 100, 100, 100, 100, 100, 100, 90, 80,
];

/** The share of its entered economy that a 'fuel' or 'charge' store gives on a trip that leaves at `time`. */
export const defaultRangePct = (kind, time) =>
  kind === 'charge'
    ? BATTERY_RANGE_PCT_BY_MONTH[onKoreanClock(time).getUTCMonth()]
    : 100;
