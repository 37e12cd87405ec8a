import dayjs from 'dayjs';
import { i18n } from '@/i18n';

/** Grouped thousands and at most `digits` decimals: 1,620 or 12.5. Both languages write it alike. */
export function formatNumber(value, digits = 0) {
  const [whole, fraction] = String(Number(value.toFixed(digits))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

/** Whole won, or with `digits` for a charging rate such as 324.4. */
export const formatWon = (won, digits = 0) =>
  i18n.t('common.won', { amount: formatNumber(won, digits) });

export const formatKm = km =>
  `${formatNumber(km, Math.abs(km) < 100 ? 1 : 0)} km`;

export function formatMinutes(duration) {
  const total = Math.round(duration);
  if (total < 60) return i18n.t('common.minutes', { minutes: total });
  const hours = i18n.t('common.hours', { hours: Math.floor(total / 60) });
  const minutes = total % 60;
  return minutes ? `${hours} ${i18n.t('common.minutes', { minutes })}` : hours;
}

export const formatDate = time =>
  dayjs(time).format(i18n.t('common.dateFormat'));

export const formatDay = time => dayjs(time).format(i18n.t('common.dayFormat'));

/** hh:mm, led by the date unless it is today, so that old data never reads as fresh. */
export function formatTime(time) {
  const moment = dayjs(time);
  const clock = moment.format('HH:mm');
  if (moment.isSame(dayjs(), 'day')) return clock;
  const date = moment.isSame(dayjs(), 'year')
    ? formatDay(time)
    : formatDate(time);
  return `${date} ${clock}`;
}

/** Joins the parts that are present with a middle dot. */
export const joinFacts = (...facts) => facts.filter(Boolean).join(' · ');
