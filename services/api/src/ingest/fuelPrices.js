import { sql } from 'kysely';
import { DAY_MS, KOREAN_OFFSET_MS, MINUTE_MS, koreanDate } from '#rules';
import { recordChange } from '../changes/recordChange.js';
import { batchesOf, given, isoTime } from './batches.js';
import { findDepartures } from './departures.js';

const ROWS_PER_MERGE = 20_000;

const FUELS_OF_LIST = {
  fuel: ['gasoline', 'premium', 'diesel'],
  lpg: ['lpg'],
};

const priceKey = ({ stationId, fuelType }) => `${stationId} ${fuelType}`;

function koreanClock(time) {
  const date = koreanDate(time);
  return {
    month: `${date.slice(0, 8)}01`,
    dayIndex: Number(date.slice(8)) - 1,
    minute: Math.floor(((time + KOREAN_OFFSET_MS) % DAY_MS) / MINUTE_MS),
    iso: isoTime(time),
  };
}

/** Each day keeps the price that was seen latest in it. */
async function mergeMonths(trx, months) {
  const keyOf = month => `${priceKey(month)} ${month.month}`;
  for (const batch of batchesOf(months, keyOf)) {
    await sql`
      insert into fuel_price_months as old
      select * from ${given(batch, { stationId: 'text', fuelType: 'text', month: 'date', won: 'smallint[]', minutes: 'smallint[]' })}
      on conflict (station_id, fuel_type, month) do update set (won, minute_of_day) = (
        select
          array_agg(case when new_minute >= coalesce(old_minute, 0) then new_won else old_won end),
          array_agg(greatest(new_minute, old_minute))
        from (
          select unnest(old.won) as old_won, unnest(old.minute_of_day) as old_minute,
            unnest(excluded.won) as new_won, unnest(excluded.minute_of_day) as new_minute
        ) day
      )
    `.execute(trx);
  }
}

/** Writes the history, and returns the newest price of each station and fuel. */
async function saveHistory(trx, rows, asOf) {
  const clocks = new Map();
  const newest = new Map();
  let months = new Map();
  let merged = 0;
  for (const { stationId, prices, at = asOf } of rows) {
    const time = new Date(at).getTime();
    if (!clocks.has(time)) clocks.set(time, koreanClock(time));
    const { month, dayIndex, minute, iso } = clocks.get(time);

    for (const [fuelType, won] of Object.entries(prices)) {
      const price = { stationId, fuelType, won, time, confirmedAt: iso };
      const key = priceKey(price);
      if (!(newest.get(key)?.time > time)) newest.set(key, price);

      let days = months.get(key + month);
      if (!days) {
        days = { stationId, fuelType, month, won: [], minutes: [] };
        months.set(key + month, days);
      }
      if (days.minutes[dayIndex] > minute) continue;
      days.won[dayIndex] = won;
      days.minutes[dayIndex] = minute;
    }
    if (++merged % ROWS_PER_MERGE) continue;
    await mergeMonths(trx, months.values());
    months = new Map();
  }
  await mergeMonths(trx, months.values());
  return newest.values();
}

async function saveCurrent(trx, prices) {
  const { rows } = await sql`
    with compared as (
      select given.*, old.won as from_won, coalesce(old.confirmed_at > given.confirmed_at, false) as outdated
      from ${given(prices, { stationId: 'text', fuelType: 'text', won: 'integer', confirmedAt: 'timestamptz' })}
      left join fuel_prices old using (station_id, fuel_type)
    ), saved as (
      insert into fuel_prices
      select station_id, fuel_type, won, confirmed_at from compared where not outdated
      on conflict (station_id, fuel_type) do update
      set won = excluded.won, confirmed_at = excluded.confirmed_at
    )
    select station_id, fuel_type, nullif(from_won, 0) as from_won, won as to_won, outdated
    from compared where won > 0 and (outdated or won <> from_won)
  `.execute(trx);
  return rows;
}

async function withdrawDeparted(trx, list, { spared, ...listing }) {
  const sold = sql`won > 0 and fuel_type = any (${FUELS_OF_LIST[list]}::text[])
    and station_id <> all (${spared}::text[])`;
  const { departed, gone, kept } = await findDepartures(trx, {
    ...listing,
    list,
    members: sql`
      select district as part, seen_at
      from fuel_stations
      join (select station_id as id, max(confirmed_at) as seen_at from fuel_prices where ${sold} group by 1) seller using (id)
    `,
  });
  if (gone)
    await sql`
      update fuel_prices set won = 0, confirmed_at = given.listed_at
      from fuel_stations station
      join ${given(departed, { part: 'text', listedAt: 'timestamptz' })} on given.part = station.district
      where station.id = station_id and ${sold} and confirmed_at < given.listed_at
    `.execute(trx);
  return { gone, kept };
}

/**
 * Saves `{ stationId, prices: { gasoline: won, … }, at? }`; 0 won means not sold. Every row joins
 * the history, and becomes the current price unless a newer one is stored.
 *
 * `listings` maps 'fuel' or 'lpg' to the districts that the rows cover as a full list (none for
 * history). Stations missing from that list then leave, as findDepartures decides, unless
 * their ids are `spared`.
 */
export async function saveFuelPrices(trx, rows, options) {
  const { listings = {}, replace, spared = [] } = options;
  const asOf = isoTime(options.asOf);
  const moves = [];
  const result = { outdated: 0, gone: 0, kept: 0 };

  for (const batch of batchesOf(await saveHistory(trx, rows, asOf), priceKey)) {
    for (const { outdated, ...move } of await saveCurrent(trx, batch)) {
      if (outdated) result.outdated += 1;
      else moves.push(move);
    }
  }
  for (const [list, parts] of Object.entries(listings)) {
    const listing = { parts, asOf, replace, spared };
    const { gone, kept } = await withdrawDeparted(trx, list, listing);
    result.gone += gone;
    result.kept += kept;
  }
  await recordChange(trx, { type: 'fuelPrices', moves });
  return { ...result, moved: moves.length };
}
