import i18next from 'i18next';
import { DAY_MS, HOUR_MS, KOREAN_OFFSET_MS, MINUTE_MS } from '#rules';

export const NONE = '–';

export const formatNumber = number =>
  number == null ? NONE : number.toLocaleString(i18next.resolvedLanguage);

/** YYYY-MM-DD hh:mm in Korea, wherever the operator sits. */
export const formatTime = time =>
  time
    ? new Date(Date.parse(time) + KOREAN_OFFSET_MS)
        .toISOString()
        .slice(0, 16)
        .replace('T', ' ')
    : NONE;

const UNITS = [
  ['day', DAY_MS],
  ['hour', HOUR_MS],
  ['minute', MINUTE_MS],
];

/** "3 hours ago" or "in 5 minutes". */
export function formatFromNow(time) {
  const ms = Date.parse(time) - Date.now();
  const [unit, unitMs] = UNITS.find(([, size]) => Math.abs(ms) >= size) ?? [
    'second',
    1000,
  ];
  return new Intl.RelativeTimeFormat(i18next.resolvedLanguage).format(
    Math.trunc(ms / unitMs),
    unit,
  );
}
