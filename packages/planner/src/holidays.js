// Korea's public holidays, as the official almanac gives them. The library adds each year when it is published.
import * as almanac from '@hyunbinseo/holidays-kr/all';
import { DAY_MS, epochMs, KOREAN_OFFSET_MS } from '#rules';

/** The eve, the day and the day after. A substitute holiday is tolled. */
const TOLL_FREE_NAME = /^(설날|추석)/;

/** Days since 1970 in Korea. */
const dayOf = time => Math.floor((epochMs(time) + KOREAN_OFFSET_MS) / DAY_MS);

const holidays = Object.values(almanac).flatMap(Object.entries);
const daysOf = entries => new Set(entries.map(([date]) => dayOf(date)));
const HOLIDAYS = daysOf(holidays);
const TOLL_FREE_DAYS = daysOf(
  holidays.filter(([, names]) => names.some(name => TOLL_FREE_NAME.test(name))),
);

const years = holidays.map(([date]) => Number(date.slice(0, 4)));
const FIRST_DAY = dayOf(`${Math.min(...years)}-01-01`);
const LAST_DAY = dayOf(`${Math.max(...years)}-12-31`);

/** A plain Sunday is none. */
export const isHoliday = time => HOLIDAYS.has(dayOf(time));

export const isTollFreeDay = time => TOLL_FREE_DAYS.has(dayOf(time));

/** Outside the almanac's years, every day counts as an ordinary one. */
export const areHolidaysKnown = time =>
  dayOf(time) >= FIRST_DAY && dayOf(time) <= LAST_DAY;
