export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Korea is nine hours ahead of UTC all year. */
export const KOREAN_OFFSET_MS = 9 * HOUR_MS;

export const isoTime = time => new Date(time).toISOString();

/** A Date whose UTC fields read as the clock in Korea. */
export const onKoreanClock = time =>
  new Date(new Date(time).getTime() + KOREAN_OFFSET_MS);

/** YYYY-MM-DD in Korea at a Date, ISO text or epoch ms. */
export const koreanDate = time =>
  onKoreanClock(time).toISOString().slice(0, 10);

export const koreanHour = time => onKoreanClock(time).getUTCHours();

/** Minutes since Sunday 00:00 in Korea. */
export function koreanMinuteOfWeek(time) {
  const clock = onKoreanClock(time);
  return (
    (clock.getUTCDay() * 24 + clock.getUTCHours()) * 60 + clock.getUTCMinutes()
  );
}
