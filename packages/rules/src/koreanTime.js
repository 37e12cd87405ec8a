export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea is nine hours ahead of UTC all year. */
export const KOREAN_OFFSET_MS = 9 * HOUR_MS;

export const isoTime = time => new Date(time).toISOString();

/** Of a Date, ISO text or epoch ms. A plan asks this of thousands of numbers, so it makes no Date of one. */
export const epochMs = time =>
  typeof time === 'number' ? time : new Date(time).getTime();

/** A Date whose UTC fields read as the clock in Korea. */
export const onKoreanClock = time => new Date(epochMs(time) + KOREAN_OFFSET_MS);

/** YYYY-MM-DD in Korea at a Date, ISO text or epoch ms. */
export const koreanDate = time =>
  onKoreanClock(time).toISOString().slice(0, 10);

export const koreanHour = time =>
  Math.floor((epochMs(time) + KOREAN_OFFSET_MS) / HOUR_MS) % 24;

/** 1970 began on a Thursday. */
const SUNDAY_BEFORE_EPOCH_MS = -4 * DAY_MS;

/** Minutes since Sunday 00:00 in Korea. */
export const koreanMinuteOfWeek = time =>
  Math.floor(
    (epochMs(time) + KOREAN_OFFSET_MS - SUNDAY_BEFORE_EPOCH_MS) / MINUTE_MS,
  ) %
  (7 * 24 * 60);
