import { sql } from 'kysely';
import { FUEL_TYPES, koreanDate } from '#rules';
import { composed } from '../../importing/wording.js';
import { jsonRows, selectAsJson } from '../../platform/database/bulk.js';
import {
  doubtPrice,
  marketMoves,
  medianKey,
  medianOf,
  priceKey,
} from './priceChecks.js';

/** The current prices, by `priceKey`. */
export async function readStoredPrices(trx) {
  const rows = await selectAsJson(
    ['stationId', 'fuelType', 'won', 'previousWon', 'confirmedAtMs'],
    sql`(
      select *, (date_part('epoch', confirmed_at) * 1000)::bigint as confirmed_at_ms
      from fuel_prices where won > 0
    ) price`,
  )
    .execute(trx)
    .then(jsonRows);
  return new Map(rows.map(row => [priceKey(row.stationId, row.fuelType), row]));
}

const storedMedians = stored =>
  Object.fromEntries(
    FUEL_TYPES.map(fuel => [
      fuel,
      medianOf(
        [...stored.values()]
          .filter(({ fuelType }) => fuelType === fuel)
          .map(({ won }) => won),
      ),
    ]),
  );

const heldKey = (stationId, fuel, at) =>
  priceKey(stationId, fuel) + (at ? ` ${at}` : '');

/**
 * `screen(row)` gives a row of prices less the implausible ones, which it adds to `slips` in the
 * form that `hold` takes.
 */
export function createPriceScreen(medians, stored, compared, asOfMs) {
  const markets = marketMoves(compared);
  const usualToday = storedMedians(stored);
  const slips = [];

  function screen(row) {
    const { stationId, at } = row;
    const prices = {};
    for (const [fuel, won] of Object.entries(row.prices)) {
      const old = stored.get(priceKey(stationId, fuel));
      const isNewer = !at && old?.confirmedAtMs <= asOfMs;
      const reason = doubtPrice(fuel, won, {
        last: isNewer || old?.won === won ? old.won : undefined,
        market: markets[fuel],
        usual:
          medians[medianKey(fuel, at)] ?? (at ? undefined : usualToday[fuel]),
      });
      if (!reason) prices[fuel] = won;
      else {
        const slip = [{ stationId, prices: { [fuel]: won }, at }];
        slips.push({
          key: heldKey(stationId, fuel, at),
          stationId,
          reason: at
            ? composed(say => `${koreanDate(at)} ${say(reason)}`)
            : reason,
          data: at ? { history: slip } : { prices: slip },
        });
      }
    }
    return { ...row, prices };
  }
  return { screen, slips };
}
