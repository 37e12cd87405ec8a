import { sql } from 'kysely';
import {
  DAY_MS,
  isoTime,
  KOREAN_OFFSET_MS,
  koreanDate,
  MINUTE_MS,
} from '#rules';
import { findDelisted } from '../../importing/delisting.js';
import { recordChange } from '../../platform/changes/recordChange.js';
import { batchesOf, given } from '../../platform/database/batches.js';
import { jsonRows, selectAsJson } from '../../platform/database/bulk.js';
import { alertPriceMoves } from './alerts.js';

const PRICES_PER_MERGE = 50_000;

const FUELS_OF_LIST = {
  fuel: ['gasoline', 'premium', 'diesel'],
  lpg: ['lpg'],
};

function koreanClock(time) {
  const date = koreanDate(time);
  return {
    month: `${date.slice(0, 8)}01`,
    dayIndex: Number(date.slice(8)) - 1,
    minute: Math.floor(((time + KOREAN_OFFSET_MS) % DAY_MS) / MINUTE_MS),
    iso: isoTime(time),
  };
}

const PRICE_TYPES = { stationId: 'text', fuelType: 'text', won: 'smallint' };

/**
 * Prices as a table called `given`. Splitting a text for each column takes the database a third of
 * the time that JSON does, and tells its planner how many rows there are.
 */
function priceTable(prices, types) {
  const column = key =>
    sql`string_to_array(${Buffer.from(prices.map(price => price[key]).join('\n'))}::text, E'\\n')`;
  const columns = Object.entries(types);
  return sql`unnest(${sql.join(columns.map(([key, type]) => sql`${column(key)}::${sql.raw(type)}[]`))})
    as given (${sql.join(columns.map(([key]) => sql.id(key)))})`;
}

const MONTH_TYPES = {
  stationId: 'text',
  fuelType: 'text',
  month: 'date',
  won: 'smallint[]',
  minutes: 'smallint[]',
};

// Each day keeps the price that was seen latest in it.
const MERGE_EVERY_DAY = sql`(won, minute_of_day) = (
  select
    array_agg(case when new_minute >= coalesce(old_minute, 0) then new_won else old_won end),
    array_agg(greatest(new_minute, old_minute))
  from (
    select unnest(old.won) as old_won, unnest(old.minute_of_day) as old_minute,
      unnest(excluded.won) as new_won, unnest(excluded.minute_of_day) as new_minute
  ) day
)`;

const mergeMonths = (trx, months) =>
  sql`
    insert into fuel_price_months as old select * from ${given(months, MONTH_TYPES)}
    on conflict (station_id, fuel_type, month) do update set ${MERGE_EVERY_DAY}
  `.execute(trx);

/** The same merge for prices of one moment, as in the daily file, without unpacking any array. */
async function mergeMoment(trx, prices, { month, dayIndex, minute }) {
  const day = sql.lit(dayIndex + 1);
  const daysBefore = sql`${Array(dayIndex).fill(null)}::smallint[]`;
  const table = priceTable(prices, PRICE_TYPES);
  const isTheirs = sql`(old.station_id, old.fuel_type, old.month) = (given.station_id, given.fuel_type, ${month}::date)`;
  await sql`
    with given as materialized (select * from ${table}), added as (
      insert into fuel_price_months
      select station_id, fuel_type, ${month}::date, ${daysBefore} || won, ${daysBefore} || ${minute}::smallint
      from given where not exists (select from fuel_price_months old where ${isTheirs})
    )
    update fuel_price_months old set won[${day}] = given.won, minute_of_day[${day}] = ${minute}::smallint
    from given where ${isTheirs} and ${minute}::smallint >= coalesce(old.minute_of_day[${day}], 0)
  `.execute(trx);
}

function monthsOf(prices) {
  const months = new Map();
  for (const { key, stationId, fuelType, won, clock } of prices) {
    const { month, dayIndex, minute } = clock;
    if (!months.has(key + month))
      months.set(key + month, {
        stationId,
        fuelType,
        month,
        won: [],
        minutes: [],
      });
    const days = months.get(key + month);
    if (days.minutes[dayIndex] > minute) continue;
    days.won[dayIndex] = won;
    days.minutes[dayIndex] = minute;
  }
  return months.values();
}

async function saveHistory(trx, prices) {
  const sold = prices.filter(({ won }) => won > 0);
  const clock = sold[0]?.clock;
  if (sold.every(price => price.clock === clock))
    for (const batch of batchesOf(sold, ({ key }) => key, PRICES_PER_MERGE))
      await mergeMoment(trx, batch, clock);
  else
    for (const batch of batchesOf(monthsOf(sold)))
      await mergeMonths(trx, batch);
}

/** One price for each fuel of each row. Prices of the same moment share a `clock`. */
function* pricesIn(rows, asOf) {
  const clocks = new Map();
  for (const { stationId, prices, at = asOf } of rows) {
    const time = new Date(at).getTime();
    if (!clocks.has(time)) clocks.set(time, koreanClock(time));
    const clock = clocks.get(time);
    for (const [fuelType, won] of Object.entries(prices)) {
      const key = `${stationId} ${fuelType}`;
      yield { key, stationId, fuelType, won, clock, confirmedAt: clock.iso };
    }
  }
}

function saveCurrent(trx, prices) {
  // Reading a time takes the database longer than the rest of a row, and most rows share theirs.
  const times = [...new Set(prices.map(({ confirmedAt }) => confirmedAt))];
  const numbers = new Map(times.map((time, at) => [time, at + 1]));
  const numbered = prices.map(({ stationId, fuelType, won, confirmedAt }) => ({
    stationId,
    fuelType,
    won,
    time: numbers.get(confirmedAt),
  }));
  const noted = sql`(
    select station_id, fuel_type, nullif(from_won, 0) as from_won, won as to_won, outdated
    from compared where won > 0 and (outdated or won <> from_won)
  ) move`;
  return sql`
    with compared as (
      select given.*, old.ctid as place, old.won as from_won,
        coalesce(old.confirmed_at > given.confirmed_at, false) as outdated
      from (
        select station_id, fuel_type, won, (${times}::timestamptz[])[time] as confirmed_at
        from ${priceTable(numbered, { ...PRICE_TYPES, time: 'integer' })}
      ) given
      left join fuel_prices old using (station_id, fuel_type)
    ), added as (
      insert into fuel_prices select station_id, fuel_type, won, confirmed_at from compared where place is null
    ), updated as (
      update fuel_prices old set
        won = compared.won, confirmed_at = compared.confirmed_at
      from compared where old.ctid = place and not outdated
    )
    ${selectAsJson(['stationId', 'fuelType', 'fromWon', 'toWon', 'outdated'], noted)}
  `
    .execute(trx)
    .then(jsonRows);
}

async function withdrawDelisted(trx, list, { spared, ...listing }) {
  const sold = sql`won > 0 and fuel_type = any (${FUELS_OF_LIST[list]}::text[])
    and station_id <> all (${spared}::text[])`;
  const { delisted, gone, kept } = await findDelisted(trx, {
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
      join ${given(delisted, { part: 'text', listedAt: 'timestamptz' })} on given.part = station.district
      where station.id = station_id and ${sold} and confirmed_at < given.listed_at
        and confirmed_at < ${delisted
          .map(({ listedAt }) => listedAt)
          .sort()
          .at(-1)}
    `.execute(trx);
  return { gone, kept };
}

/**
 * Saves `{ stationId, prices: { gasoline: won, … }, at? }`; 0 won means not sold. Every row joins
 * the history, and becomes the current price unless a newer one is stored.
 *
 * `listings` maps 'fuel' or 'lpg' to the districts that the rows cover as a full list (none for
 * history). Stations missing from that list then leave, as findDelisted decides, unless
 * their ids are `spared`.
 */
export async function saveFuelPrices(trx, rows, options) {
  const { listings = {}, replace, spared = [] } = options;
  const asOf = isoTime(options.asOf);
  const moves = [];
  const result = { outdated: 0, gone: 0, kept: 0 };

  const newest = new Map();
  for (const prices of batchesOf(
    pricesIn(rows, asOf),
    undefined,
    PRICES_PER_MERGE,
  )) {
    await saveHistory(trx, prices);
    for (const price of prices)
      if (!(newest.get(price.key)?.confirmedAt > price.confirmedAt))
        newest.set(price.key, price);
  }
  for (const batch of batchesOf(newest.values(), undefined, PRICES_PER_MERGE)) {
    for (const { outdated, ...move } of await saveCurrent(trx, batch)) {
      if (outdated) result.outdated += 1;
      else moves.push(move);
    }
  }
  for (const [list, parts] of Object.entries(listings)) {
    const listing = { parts, asOf, replace, spared };
    const { gone, kept } = await withdrawDelisted(trx, list, listing);
    result.gone += gone;
    result.kept += kept;
  }
  await recordChange(trx, { type: 'fuelPrices', moves }, alertPriceMoves);
  return { ...result, moved: moves.length };
}

/** Takes out of the history what a clock that ran ahead put after the time `to`. */
export async function rewindHistory(trx, to) {
  const { month, dayIndex, minute } = koreanClock(to.getTime());
  const day = sql.lit(dayIndex + 1);
  await sql`delete from fuel_price_months where month > ${month}::date`.execute(
    trx,
  );
  await sql`
    update fuel_price_months set won = won[:${day}], minute_of_day = minute_of_day[:${day}]
    where month = ${month}::date and cardinality(won) > ${day}
  `.execute(trx);
  await sql`
    update fuel_price_months set minute_of_day[${day}] = ${minute}
    where month = ${month}::date and minute_of_day[${day}] > ${minute}
  `.execute(trx);
}
