// When the charger sync calls, and for what. Its state is `{ day, calls, confirmedAt, reloadAt,
// listPages, deltaPages, pageRows }`, with times in epoch ms.
import { DAY_MS, koreanDate, MINUTE_MS } from '#rules';

/** getChargerStatus looks back this far at most. */
const LONGEST_PERIOD_MIN = 10;
/** Asked for on top of the time that has passed, for the two clocks and the request itself. */
const OVERLAP_MS = 30_000;
const SHORTEST_INTERVAL_MS = MINUTE_MS;
/** Leaves time for one retry before the period runs out. */
const LONGEST_INTERVAL_MS = 8 * MINUTE_MS;
/** The day's own full list, and one more after a gap. */
const LISTS_A_DAY = 2;

export const callsToday = (state, now) =>
  state.day === koreanDate(now) ? state.calls : 0;

export function countCall(state, now) {
  state.calls = callsToday(state, now) + 1;
  state.day = koreanDate(now);
}

/** Quotas start again at midnight in Korea. */
export const untilTomorrowMs = now =>
  Date.parse(`${koreanDate(now)}T00:01+09:00`) + DAY_MS - now;

/** The `period` in minutes that covers every change since `confirmedAt`, or null after a longer gap or a clock that was ahead. */
export function periodSince(confirmedAt, now) {
  const minutes = Math.ceil((now - confirmedAt + OVERLAP_MS) / MINUTE_MS);
  return minutes >= 1 && minutes <= LONGEST_PERIOD_MIN ? minutes : null;
}

/** The wait between runs that fits the budget. One too small for unbroken deltas goes on full lists. */
export function intervalMs({ listPages = 1, deltaPages = 1 }, dailyCallBudget) {
  const deltasADay = (dailyCallBudget - LISTS_A_DAY * listPages) / deltaPages;
  if (deltasADay >= DAY_MS / LONGEST_INTERVAL_MS)
    return Math.max(SHORTEST_INTERVAL_MS, Math.ceil(DAY_MS / deltasADay));
  const listsADay = Math.max(1, Math.floor(dailyCallBudget / listPages));
  return Math.max(
    LONGEST_PERIOD_MIN * MINUTE_MS,
    Math.ceil(DAY_MS / listsADay),
  );
}
