import { sql } from 'kysely';
import { FUEL_PRICE_LIFETIME_MS } from '#rules';
import { recordChange } from '../../platform/changes/recordChange.js';
import { inBatches, rowsAsTable } from '../../platform/database/bulk.js';
import { isStillWanted } from '../favorites/index.js';

const MOVE = {
  stationId: 'text',
  fuelType: 'text',
  fromWon: 'int',
  toWon: 'int',
};

/**
 * One alert for each favorite whose price moved: `targetPrice` when the move reaches an armed target,
 * which a rise never does, and otherwise `priceChange`. A price above the target arms it again.
 */
export async function alertPriceMoves(trx, { moves }) {
  for (const batch of inBatches(moves))
    await sql`
      WITH watched AS (
        SELECT moved.*, f.user_id, f.target_id, f.target_price,
          coalesce(moved.to_won <= f.target_price, false) AS at_target,
          reached.target_id IS NULL AS armed,
          reached.target_id IS NULL AND coalesce(moved.to_won <= least(f.target_price, moved.from_won), false)
            AND f.target_price IS NOT NULL AS reaches
        FROM ${rowsAsTable(batch, MOVE, 'moved')}
        JOIN favorites f ON (f.station_id, f.fuel_type) = (moved.station_id, moved.fuel_type)
        LEFT JOIN reached_targets reached USING (target_id)
      ), disarmed AS (
        INSERT INTO reached_targets SELECT target_id FROM watched WHERE reaches
      ), rearmed AS (
        DELETE FROM reached_targets
        WHERE target_id IN (SELECT target_id FROM watched WHERE NOT at_target AND NOT armed)
      )
      INSERT INTO alerts (user_id, type, target_id, data)
      SELECT user_id, CASE WHEN reaches THEN 'targetPrice' ELSE 'priceChange' END, station_id,
        jsonb_build_object(
          'stationName', station.name, 'fuelType', fuel_type, 'fromWon', from_won, 'toWon', to_won,
          'targetWon', target_price, 'underTarget', at_target AND NOT armed AND coalesce(to_won < from_won, false))
      FROM watched JOIN fuel_stations station ON station.id = watched.station_id
      WHERE from_won <> to_won OR reaches`.execute(trx);
}

const metTargets = userId => sql`
  SELECT f.*, station.name, price.won
  FROM favorites f
  JOIN fuel_stations station ON station.id = f.station_id
  JOIN fuel_prices price ON (price.station_id, price.fuel_type) = (f.station_id, f.fuel_type)
  WHERE f.user_id = ${userId} AND price.won BETWEEN 1 AND f.target_price
    AND price.confirmed_at > ${new Date(Date.now() - FUEL_PRICE_LIFETIME_MS)}
    AND NOT EXISTS (SELECT FROM reached_targets WHERE target_id = f.target_id)`;

const alertMetTargets = (trx, userId) =>
  sql`
    WITH met AS (${metTargets(userId)}), disarmed AS (INSERT INTO reached_targets SELECT target_id FROM met)
    INSERT INTO alerts (user_id, type, target_id, data)
    SELECT user_id, 'targetPrice', station_id, jsonb_build_object(
      'stationName', name, 'fuelType', fuel_type, 'fromWon', won, 'toWon', won,
      'targetWon', target_price, 'underTarget', false)
    FROM met`.execute(trx);

export const openPriceTargets = ({ db, changes }) => ({
  /** Alerts for each target that the user has just set at or above the price. */
  async alertIfMet(userId) {
    // Most edits have none, and so need not wait for the write lock, which an import may hold.
    const { rows } = await metTargets(userId).execute(db);
    if (rows.length === 0) return;
    await changes.commit(trx =>
      recordChange(trx, { type: 'targetsMet' }, () =>
        alertMetTargets(trx, userId),
      ),
    );
  },
});

/** The price now, while `holds(won, data)`. */
const priceWhile =
  holds =>
  (mirror, { targetId, data }) => {
    const toWon = mirror.fuel.get(targetId)?.prices[data.fuelType];
    return holds(toWon, data) && { toWon };
  };

const IS_SAME_FUEL = sql`fuel_type = a.data ->> 'fuelType'`;

export const priceAlerts = {
  priceChange: {
    raisedBy: 'fuelPrices',
    stands: isStillWanted(IS_SAME_FUEL),
    liveFigures: priceWhile((won, { toWon }) => won === toWon),
  },
  targetPrice: {
    raisedBy: ['fuelPrices', 'targetsMet'],
    stands: isStillWanted(
      sql`${IS_SAME_FUEL} AND target_price::text = a.data ->> 'targetWon'`,
    ),
    liveFigures: priceWhile((won, { targetWon }) => won <= targetWon),
  },
};
