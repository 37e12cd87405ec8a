import {
  confirmChargers,
  saveChargerStatuses,
} from '#api/features/chargers/index.js';
import { saveFuelPrices } from '#api/features/fuel/index.js';
import { DAY_MS, HOUR_MS, koreanDate, MINUTE_MS, TREND_DAYS } from '#rules';
import { chargerStatus, dailyPrices } from './world/simulation.js';
import { readWorldState, writeWorldState } from './worldState.js';

const TICK_MS = MINUTE_MS;

/** The moment, a weekday morning, at which a still world's chargers stay. */
export const STILL_TIME = Date.parse('2026-09-01T10:00:00+09:00');

/** Saves each day's prices since `pricedAt`, a year at most, and today's as of `now`. */
export async function catchUpPrices(trx, fuelStations, now) {
  const state = await readWorldState(trx);
  const dayOf = time =>
    (Date.parse(koreanDate(time)) - Date.parse(state.madeOn)) / DAY_MS;
  const today = dayOf(now);
  const missedDays = Math.min(
    today - dayOf(state.pricedAt),
    TREND_DAYS['1y'] + 1,
  );
  if (missedDays <= 0 && now - state.pricedAt < HOUR_MS) return;

  const firstDay = Math.min(today - missedDays + 1, today);
  const rows = fuelStations.flatMap(station =>
    Array.from(dailyPrices(station, firstDay, today), ({ day, prices }) => ({
      stationId: station.id,
      prices: { ...prices, ...state.pinnedWon[station.id] },
      at: now - (today - day) * DAY_MS,
    })),
  );
  await saveFuelPrices(trx, rows, { asOf: new Date(now) });
  await writeWorldState(trx, { ...state, pricedAt: now });
}

async function syncChargers(trx, chargeStations, { now, simulatedTime }) {
  const { pinnedStatus } = await readWorldState(trx);
  const stored = await trx
    .selectFrom('chargers')
    .select(['stationId', 'id', 'status'])
    .execute();
  const moves = stored.flatMap(({ stationId, id, status: before }) => {
    const status =
      pinnedStatus[stationId] ??
      chargerStatus(chargeStations.get(stationId), id, simulatedTime);
    return status === before ? [] : [{ stationId, chargerId: id, status }];
  });
  const asOf = new Date(now);
  if (moves.length > 0) await saveChargerStatuses(trx, moves, { asOf });
  await confirmChargers(trx, { asOf });
}

/** Keeps prices and statuses fresh. In a `still` world a charger changes only when a control says so. */
export function startSimulatedFeed({ changes, log }, stations, { still }) {
  const chargeStations = new Map(
    stations.charge.map(station => [station.id, station]),
  );
  let latest = { at: 0, done: null };

  function refresh(now = Date.now()) {
    const done = changes.commit(async trx => {
      await catchUpPrices(trx, stations.fuel, now);
      const simulatedTime = still ? STILL_TIME : now;
      await syncChargers(trx, chargeStations, { now, simulatedTime });
    });
    latest = {
      at: now,
      done: done.catch(({ stack }) =>
        log.error('The simulated feed failed', { stack }),
      ),
    };
    return done;
  }

  const timer = setInterval(refresh, TICK_MS).unref();
  let catchingUp;
  return {
    refresh,

    /** Timers stand still while a laptop sleeps, so the first call after it must not find stale data. */
    wake() {
      if (Date.now() - latest.at > 2 * TICK_MS) catchingUp = refresh();
      return catchingUp?.finally(() => (catchingUp = undefined));
    },

    close() {
      clearInterval(timer);
      return latest.done;
    },
  };
}
