import { sql } from 'kysely';
import { DAY_MS, koreanDate } from '#rules';
import { composed } from '../../importing/wording.js';
import { readColumns } from '../../platform/database/columns.js';
import {
  A_FEW,
  areAlike,
  doubtPrice,
  MANY,
  medianOf,
  priceKey,
} from './priceChecks.js';

/** A price from further off in time says nothing of this one. */
const COMPARABLE_MS = 30 * DAY_MS;

const STORED_TYPES = {
  stationId: 'text',
  fuelType: 'word',
  won: 'number',
  confirmedAt: 'time',
};

const append = (lists, key, value) => (lists[key] ??= []).push(value);

/** The stored prices: `wonOf` at any age, and `lastOf` and `usualOf` (the median) if they are from near the time `at`. */
export async function readStoredPrices(trx) {
  const { stationId, fuelType, won, confirmedAt } = await readColumns(
    trx,
    STORED_TYPES,
    sql`select station_id, fuel_type, won::float8, confirmed_at from fuel_prices where won > 0`,
  );
  const rows = new Map(
    stationId.map((id, row) => [priceKey(id, fuelType[row]), row]),
  );
  const isNear = (row, at) => Math.abs(confirmedAt[row] - at) <= COMPARABLE_MS;
  return {
    wonOf: (id, fuel) => won[rows.get(priceKey(id, fuel))],
    lastOf(id, fuel, at) {
      const row = rows.get(priceKey(id, fuel));
      return isNear(row, at) ? won[row] : undefined;
    },
    usualOf: (fuel, at) =>
      medianOf(
        won.filter((_, row) => fuelType[row] === fuel && isNear(row, at)),
        MANY,
      ),
  };
}

/** The prices that earlier files gave and that still wait, by `priceKey`. */
export async function readWaitingPrices(trx, source) {
  const { rows } = await sql`
    select key, data, as_of from held_rows
    where kind = 'fuel' and not discarded and key not like 'file %' and source is distinct from ${source}
  `.execute(trx);
  const waiting = {};
  for (const { key, data, asOf } of rows) {
    const [{ stationId, prices }] = data.prices ?? data.history;
    const [[fuel, won]] = Object.entries(prices);
    append(waiting, priceKey(stationId, fuel), {
      key,
      won,
      at: asOf.getTime(),
    });
  }
  return waiting;
}

/** For each time in `rows`: each fuel's `usual` price and `market` move, and the `moves` of single prices, as ratios. */
function surveyMarkets(rows, stored, asOfMs) {
  const times = new Map();
  for (const { stationId, prices, at = asOfMs } of rows) {
    if (!times.has(at)) times.set(at, { wons: {}, ratios: {} });
    const { wons, ratios } = times.get(at);
    for (const fuel in prices) {
      if (!prices[fuel]) continue;
      append(wons, fuel, prices[fuel]);
      const last = stored.lastOf(stationId, fuel, at);
      if (last) append(ratios, fuel, prices[fuel] / last);
    }
  }
  for (const [at, { wons, ratios }] of times) {
    const fuels = Object.entries(wons).map(([fuel, some]) => [
      fuel,
      {
        usual:
          medianOf(some, MANY) ??
          stored.usualOf(fuel, at) ??
          medianOf(some, A_FEW),
        market: medianOf(ratios[fuel], A_FEW),
      },
    ]);
    const moves = Object.values(ratios)
      .flat()
      .filter(ratio => ratio !== 1);
    times.set(at, { fuels: Object.fromEntries(fuels), moves });
  }
  return times;
}

function isShared(move, moves) {
  let count = 0;
  return moves.some(other => areAlike(other, move) && ++count === MANY);
}

const slipOf = ({ stationId, at }, fuel, won, reason) => ({
  key: priceKey(stationId, fuel) + (at ? ` ${at}` : ''),
  stationId,
  asOf: at,
  reason: at ? composed(say => `${koreanDate(at)} ${say(reason)}`) : reason,
  data: {
    [at ? 'history' : 'prices']: [{ stationId, prices: { [fuel]: won }, at }],
  },
});

/**
 * `screen(row)` gives one of `rows` less its implausible prices, which it adds to `slips` in the form that
 * `hold` takes. A price passes if many others moved as it did, or if it repeats one that is `waiting`,
 * whose key is then added to `repeated`.
 */
export function createPriceScreen(rows, { stored, waiting, asOfMs }) {
  const markets = surveyMarkets(rows, stored, asOfMs);
  const [slips, repeated] = [[], []];

  function doubt({ stationId, at = asOfMs }, fuel, won) {
    if (!won || won === stored.wonOf(stationId, fuel)) return undefined;
    const { fuels, moves } = markets.get(at);
    const last = stored.lastOf(stationId, fuel, at);
    const reason = doubtPrice(fuel, won, { last, ...fuels[fuel] });
    if (!reason || (last && isShared(won / last, moves))) return undefined;
    const earlier = waiting[priceKey(stationId, fuel)]?.find(
      held => held.at < at && areAlike(held.won, won),
    );
    if (!earlier) return reason;
    repeated.push(earlier.key);
  }

  function screen(row) {
    const prices = {};
    for (const [fuel, won] of Object.entries(row.prices)) {
      const reason = doubt(row, fuel, won);
      if (reason) slips.push(slipOf(row, fuel, won, reason));
      else prices[fuel] = won;
    }
    return { ...row, prices };
  }
  return { screen, slips, repeated };
}
